import { bet } from "../../../rules/test/support/bets.js";
import { snapshot } from "./snapshots.js";

let matchCount = 0;

/** A scheduled match of its own. `send(fields)` feeds its next snapshot, and `bet("goals over 2.5")` is a selection on it. */
export async function openMatch(api, fixed = {}) {
    const id = `match-${++matchCount}`;
    const identity = {
        id,
        kickoff: api.clock.now().toISOString(),
        home: { id: `${id}-home`, name: `Aurelia ${matchCount}` },
        away: { id: `${id}-away`, name: `Portonovo ${matchCount}` },
        ...fixed,
    };
    const next = (fields) => snapshot({ ...identity, ...fields });
    await api.feed(next());
    return {
        ...identity,
        next,
        send: (fields) => api.feed(next(fields)),
        bet: (text, fields) => bet(text, { matchId: identity.id, ...fields }),
    };
}

/** Saves a slip of 10 for a signed-in client. `read()` fetches it again. */
export async function placeSlip(client, selections, terms = {}) {
    const type = selections.length > 1 ? "multiple" : "single";
    const { status, body } = await client.post("/slips", { type, stake: 10, selections, ...terms });
    if (status !== 201) throw new Error(`The slip was refused: ${JSON.stringify(body)}`);
    return { ...body, read: async () => (await client.get(`/slips/${body.id}`)).body };
}
