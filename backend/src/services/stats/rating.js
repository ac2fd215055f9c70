const START = 6;
const [LOWEST, HIGHEST] = [3, 10];
const FULL_MATCH = 90;

const POINTS_OF_COUNT = {
    goals: 0.9,
    assists: 0.7,
    shots_on_target: 0.15,
    saves: 0.2,
    fouls: -0.05,
    yellows: -0.3,
    reds: -1.5,
};
const OWN_GOAL = -1;

// What the team did is shared by minutes played.
const RESULT = 0.4;
const DEFENCE = { GK: { cleanSheet: 0.5, conceded: -0.3 }, DF: { cleanSheet: 0.6, conceded: -0.1 } };

function teamPoints({ side, role }, score) {
    const [scored, conceded] = side === "home" ? score : score.toReversed();
    const defence = DEFENCE[role] ?? { cleanSheet: 0, conceded: 0 };
    return Math.sign(scored - conceded) * RESULT + (conceded === 0 ? defence.cleanSheet : conceded * defence.conceded);
}

/** A player's mark out of 10: the feed's, else our own. Null if he has not played or the scorers are unknown. */
export function ratingOf(player, facts) {
    if (!player.played) return null;
    if (player.rating !== null) return player.rating;
    if (player.counts.goals === null || !facts.score.match) return null;

    const ownGoals = facts.goals.filter(({ ownGoal, playerId }) => ownGoal && playerId === player.id).length;
    let mark = START + ownGoals * OWN_GOAL + (teamPoints(player, facts.score.match) * player.minutes) / FULL_MATCH;
    for (const [count, points] of Object.entries(POINTS_OF_COUNT)) mark += (player.counts[count] ?? 0) * points;
    return Math.round(Math.min(HIGHEST, Math.max(LOWEST, mark)) * 10) / 10;
}
