import { readFileSync } from "node:fs";

/**
 * Reads questions/<file>.txt. Under a "# intent" heading each line is `question before >> question | names`,
 * where a name is a team, an @player or a =league, and "?" is one that we hold no data for.
 */
export function readQuestions(language, file = language) {
    const sections = readFileSync(new URL(`questions/${file}.txt`, import.meta.url), "utf8").split(/^# /m);
    return sections.flatMap((section) => {
        const [intent, ...lines] = section.trim().split("\n");
        return lines.map((line) => {
            const [asked, labels] = line.split(" | ");
            const [text, after] = asked.split(" >> ").reverse();
            const marked = (mark) =>
                (labels?.split(", ") ?? []).filter((name) => mark.test(name)).map((name) => name.replace(/^[@=]/, ""));
            return {
                text,
                after,
                language,
                intent,
                teams: marked(/^[^@=]/),
                players: marked(/^@/),
                league: marked(/^=/)[0],
            };
        });
    });
}
