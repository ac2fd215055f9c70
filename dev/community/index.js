import { createJobs } from "@novanta/backend/jobs.js";
import { savePick } from "@novanta/backend/services/community/picks.js";
import { publishSlip } from "@novanta/backend/services/community/publishing.js";
import { findMatches } from "@novanta/backend/services/matches/matches.js";
import { createSlip } from "@novanta/backend/services/slips/save.js";
import { slipInput } from "@novanta/rules/slips/input.js";
import { seededRandom } from "../random.js";
import { createTestAccount } from "../test-accounts.js";
import { SAMPLE_AUTHORS, SAMPLE_CURATOR, chooseSelections } from "./authors.js";

const TICK_MS = 60_000;
const TURN_MS = 30 * 60_000;
const TURNS_BETWEEN_PICKS = 12;
const MATCHES_TO_CHOOSE_FROM = 4;

// Of the last three days, the latest turns are all taken and the older ones thinned out, to keep a start quick.
const PAST = { turns: 144, dense: 6, oneIn: 7 };

async function signUp(ctx, persona, kind) {
    const email = `${persona.name.toLowerCase().replace(" ", ".")}@novanta.example`;
    const { id } = await createTestAccount(ctx, { kind, email });
    await ctx.db.updateTable("users").set({ displayName: persona.name }).where("id", "=", id).execute();
    return { ...persona, id };
}

const turnOf = (instant) => Math.floor(instant / TURN_MS);

async function lastTurnOf({ db }, personas) {
    const { latest } = await db
        .selectFrom("posts")
        .select(db.fn.max("publishedAt").as("latest"))
        .where(
            "authorId",
            "in",
            personas.map(({ id }) => id),
        )
        .executeTakeFirst();
    return turnOf(latest ?? 0);
}

async function selectionsAfter(ctx, persona, instant) {
    const matches = await findMatches(ctx, (query) =>
        query.where("kickoff", ">", instant).limit(MATCHES_TO_CHOOSE_FROM),
    );
    return chooseSelections(persona, matches, seededRandom(instant.toISOString()));
}

async function takeTurn(ctx, author, turn) {
    const instant = new Date(turn * TURN_MS);
    const then = { ...ctx, clock: { now: () => instant } };
    const slip = slipInput.parse({
        ...author.terms,
        stake: 10,
        selections: await selectionsAfter(ctx, author, instant),
    });
    const { id } = await createSlip(ctx, author.id, slip, {
        source: "manual",
        createdAt: instant,
        clientKey: `turn-${turn}`,
    });
    await publishSlip(then, author.id, id);
    // The season's past was stored first, so the backend takes a backdated slip for a late one.
    await ctx.db.updateTable("posts").set({ late: null, inRecord: true }).where("id", "=", id).execute();
}

async function publishDue(ctx, authors, curator) {
    const now = turnOf(ctx.clock.now());
    const first = Math.max((await lastTurnOf(ctx, authors)) + 1, now - PAST.turns);
    for (let turn = first; turn <= now; turn++) {
        if (now - turn < PAST.dense || turn % PAST.oneIn === 0)
            await takeTurn(ctx, authors[turn % authors.length], turn);
    }
    if (now - (await lastTurnOf(ctx, [curator])) < TURNS_BETWEEN_PICKS) return;
    const selections = await selectionsAfter(ctx, curator, new Date(ctx.clock.now().getTime() + TICK_MS));
    await savePick(ctx, curator.id, { ...curator.words, selections });
}

/** Sample authors take turns to publish a slip on the sample season every half hour, carrying on from the last one. */
export async function startSampleAuthors(ctx) {
    const authors = await Promise.all(SAMPLE_AUTHORS.map((author) => signUp(ctx, author, "free")));
    const curator = await signUp(ctx, SAMPLE_CURATOR, "curator");
    const jobs = createJobs(ctx.log);
    jobs.every("sample authors", TICK_MS, () => publishDue(ctx, authors, curator));
    jobs.start();
    return { stop: jobs.stop };
}
