import { cellsOf } from "./lines/cells.js";

const FIELDS = ["market", "pick", "line", "player", "odds", "groupOdds"];

/** A value in doubt leaves its field and becomes an offer. An implausible one is not even offered. */
function withhold(values, causes) {
    const doubted = FIELDS.filter((field) => causes[field]);
    const offered = doubted.filter((field) => values[field] !== null && causes[field] !== "implausible");
    return {
        ...values,
        ...Object.fromEntries(doubted.map((field) => [field, null])),
        causes,
        offers: Object.fromEntries(offered.map((field) => [field, values[field]])),
    };
}

function createRow(leg, bet, pricing) {
    const { market, pick, line, player, withSubstitute, words } = bet;
    const { field, group } = pricing;
    const price = { odds: null, groupOdds: null, ...(field && { [field]: leg.price.value }) };
    const causes = { ...bet.doubts, ...(field && leg.price.doubt && { [field]: leg.price.doubt }) };
    const teams = bet.isOutright ? null : leg.teams;
    const row = withhold({ market, pick, line, player, ...price }, causes);
    const normal = !bet.doubts.market && bet.inNormalTime;
    return {
        home: teams?.home ?? null,
        away: teams?.away ?? null,
        ...row,
        withSubstitute,
        words,
        group,
        inNormalTime: normal
            ? { market: normal.market, pick: normal.pick, line: normal.line, withSubstitute: normal.withSubstitute }
            : null,
        banker: Boolean(leg.banker),
        date: leg.date?.readings ?? null,
        region: leg.region ?? null,
        isOutright: Boolean(bet.isOutright && !bet.doubts.market),
        mayBeTeamMarket: Boolean(bet.mayBeTeamMarket),
        isWinnerFirst: cellsOf(leg.lines, "match").some((match) => match.isWinnerFirst),
        areTeamsDamaged: Boolean(leg.areTeamsDamaged),
        isPairingUnclear: Boolean(leg.isPairingUnclear),
        isPlayerUnclear: Boolean(bet.isPlayerUnclear || (player && bet.doubts.market)),
    };
}

/** One row for each bet. A builder alone has its price on the slip, and one among other legs has it on its group. */
export function rowsOf(legs, type) {
    return legs.flatMap((leg, index) => {
        const isGroup = leg.bets.length > 1 && type !== "builder";
        const field = type === "builder" ? null : isGroup ? "groupOdds" : "odds";
        return leg.bets.map((bet) => createRow(leg, bet, { field, group: isGroup ? `builder-${index + 1}` : null }));
    });
}
