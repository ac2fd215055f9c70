import { hash } from "node:crypto";
import { romeDay } from "@novanta/rules/days.js";
import { groupsOf, legsOf } from "@novanta/rules/slips/legs.js";
import { fold } from "../../names/fold.js";
import { wholeHistory } from "../whole-history.js";

/** What makes two slips the same bet. Results are left out: they can change between one file and the next. */
function likenessOf(slip, createdAt) {
    const bets = legsOf(slip).flatMap(({ odds, selections }) =>
        selections.map(({ eventName, market, pick, line, playerName }) => {
            const words = fold([eventName, pick, playerName].join(" ")).replace(/ vs? /, " ");
            return [words, market, line, odds.toFixed(2)].join();
        }),
    );
    return hash("sha1", [romeDay(createdAt), slip.stake, ...bets.sort()].join("\n"), "base64url");
}

/** The key that a reading is saved under finds its slip again after any edit. Identical bets are numbered. */
function withKeys(readings) {
    const counts = new Map();
    return readings.map((reading) => {
        const likeness = likenessOf(reading.slip, reading.createdAt);
        const bet = likeness + (reading.slip.currency ?? "");
        counts.set(bet, (counts.get(bet) ?? 0) + 1);
        return { ...reading, likeness, clientKey: `import:${reading.exportedId ?? `${bet}:${counts.get(bet)}`}` };
    });
}

async function savedSlips(ctx, ownerId) {
    const saved = [];
    for await (const slips of wholeHistory(ctx, ownerId)) {
        for (const slip of slips) {
            const { id, clientKey, currency, createdAt } = slip;
            saved.push({ keys: [`import:${id}`, clientKey], currency, likeness: likenessOf(slip, createdAt) });
        }
    }
    return saved;
}

/** The readings that the owner does not have yet, each with its `clientKey`. A saved slip stands for one reading. */
export async function newReadings(ctx, ownerId, readings) {
    const [keyed, saved] = [withKeys(readings), await savedSlips(ctx, ownerId)];
    const keysRead = new Set(keyed.map(({ clientKey }) => clientKey));
    const keysSaved = new Set(saved.flatMap(({ keys }) => keys));
    const unclaimed = saved.filter(({ keys }) => !keys.some((key) => keysRead.has(key)));
    const alike = new Map(groupsOf(unclaimed, ({ likeness }) => likeness).map((group) => [group[0].likeness, group]));

    function claimsSaved({ likeness, slip }) {
        const candidates = alike.get(likeness) ?? [];
        const index = candidates.findIndex(({ currency }) => currency === (slip.currency ?? currency));
        if (index >= 0) candidates.splice(index, 1);
        return index >= 0;
    }
    return keyed.filter((reading) => !keysSaved.has(reading.clientKey) && !claimsSaved(reading));
}
