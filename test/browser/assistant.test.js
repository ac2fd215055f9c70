import { beforeAll, expect, it } from "vitest";
import { assistantSeason } from "../../backend/test/assistant/season.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();
beforeAll(() => app.api.feed(assistantSeason()));

const WORDS = {
    en: {
        open: "Ask the assistant",
        left: "left today",
        plans: "See Premium",
        questions: {
            "how are inter doing": "Inter are in good form",
            "who shoots on target most": "tops the list",
            "weather at san siro": "6.5 °C",
        },
    },
    it: {
        open: "Chiedi all'assistente",
        left: "rimaste oggi",
        plans: "Scopri Premium",
        questions: {
            "come sta l'inter": "L'Inter è in buona forma",
            "chi tira di più in porta": "è in testa",
            "meteo a san siro": "6,5 °C",
        },
    },
};

async function ask({ page }, text) {
    await page.getByRole("textbox").fill(text);
    await page.keyboard.press("Enter");
}

it.each(["en", "it"])("disables the input at 0/3 after a free account's third question, in %s", async (language) => {
    const { open, left, plans, questions } = WORDS[language];
    const phone = await app.open({ kind: "free", language });
    const { page, tap, see, audit } = phone;
    await tap(open);
    await see(`3/3 ${left}`);
    expect(await audit()).toEqual([]);

    for (const [count, [question, answer]] of Object.entries(questions).entries()) {
        await ask(phone, question);
        await see(answer);
        await see(`${2 - count}/3 ${left}`);
    }
    expect(await page.getByRole("textbox").isDisabled()).toBe(true);
    expect(await audit()).toEqual([]);

    await page.reload();
    await see(Object.values(questions)[0]);
    await see(`0/3 ${left}`);
    await tap(plans);
    await page.waitForURL(/question_limit/);
});

it("keeps a question that could not be sent, and asks it again", async () => {
    const phone = await app.open({ kind: "free", path: "assistant" });
    await phone.see("3/3 left today");
    await phone.page.route("**/assistant", (route) => route.abort(), { times: 1 });
    await ask(phone, "how are lazio doing");
    await phone.tap("Ask again");
    await phone.see("Lazio are struggling");
    await phone.see("2/3 left today");
});

it("offers namesakes to tap, and counts only the answer", async () => {
    const phone = await app.open({ kind: "free", path: "assistant" });
    await ask(phone, "how many goals has ferri scored");
    await phone.tap("Paolo Ferri (Roma)");
    await phone.see("Paolo Ferri has 5 goals");
    await phone.see("2/3 left today");
});
