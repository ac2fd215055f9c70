import { STATISTICS, matchFacts } from "@novanta/rules/match/facts.js";
import { SPANS } from "@novanta/rules/match/timeline.js";
import { readArchive } from "../stats/names.js";
import { refereeStats } from "../stats/referees.js";
import { formsBefore, hasAnalysis } from "./comparison.js";
import { lineupsOf, standoutsOf } from "./match-lineups.js";
import { bookedOf, incidentsOf, scorersOf } from "./match-story.js";
import { requireMatch, snapshotOf } from "./lookups.js";

/** `[home, away]` by market code: corners, corners_1h, corners_2h. What is unknown has no key. */
function statsByMarket(facts) {
    const entries = STATISTICS.flatMap((code) =>
        Object.keys(SPANS)
            .map((span) => [span === "match" ? code : `${code}_${span}`, facts.stats[code][span]])
            .filter(([market, pair]) => pair && (facts.begun["2h"] || !market.endsWith("_2h"))),
    );
    return Object.fromEntries(entries);
}

async function refereeOf(ctx, { referee, kickoff }) {
    if (!referee) return null;
    const record = await refereeStats(ctx, referee.id, { before: Date.parse(kickoff) });
    return { ...referee, cardAverage: record?.cards?.value ?? null, cards: record?.cards ?? null };
}

/** A Match with all that its Overview, Stats and Line-ups show. */
export async function matchDetail(ctx, id) {
    const match = await requireMatch(ctx, id);
    const snapshot = await snapshotOf(ctx, match.id);
    const { archive, names } = await readArchive(ctx);
    const facts = matchFacts(snapshot);

    function personOf(playerId) {
        const name = facts.players.get(playerId)?.name ?? names.players.get(playerId)?.name;
        return name ? { id: playerId, name } : null;
    }
    const timeline = incidentsOf(snapshot, facts, personOf);
    const lineups = lineupsOf(snapshot, facts, timeline);
    return {
        ...match,
        halfTimeScore: facts.ended["1h"] ? facts.score["1h"] : null,
        regularScore: facts.extraTime ? facts.score.match : null,
        referee: await refereeOf(ctx, snapshot),
        stats: statsByMarket(facts),
        scorers: scorersOf(facts, personOf),
        booked: bookedOf(timeline),
        ...standoutsOf(lineups),
        timeline,
        lineups,
        form: formsBefore(archive, match),
        hasAnalysis: hasAnalysis(archive, match),
    };
}
