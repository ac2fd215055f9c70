import { SIDES } from "../match/timeline.js";
import { MARKETS } from "./table.js";

/** A scope is a suffix, team before half: `corners_home_1h`. */
export const marketCode = ({ base, team, half }) => [base, team, half].filter(Boolean).join("_");

function withScopes([base, market]) {
    const teams = market.byTeam ? [null, ...SIDES] : [null];
    const halves = market.byHalf ? [null, "1h", "2h"] : [null];
    return teams.flatMap((team) => halves.map((half) => ({ ...market, base, team, half, span: half ?? "match" })));
}

const SCOPED_MARKETS = new Map(
    Object.entries(MARKETS)
        .flatMap(withScopes)
        .map((market) => [marketCode(market), market]),
);

/** The table's entry with `{ base, team, half, span }`, or null for a code that names no market. */
export const parseMarket = (code) => SCOPED_MARKETS.get(code) ?? null;
