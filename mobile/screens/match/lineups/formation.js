import { ROLES } from "@novanta/rules/stats/player-metrics.js";

const ELEVEN = 11;
const WIDEST_LINE = 5;

function narrowed(line) {
    const half = Math.ceil(line.length / 2);
    return line.length > WIDEST_LINE ? [line.slice(0, half), line.slice(half)] : [line];
}

/** The starters in lines by role, from the goalkeeper forwards. Null unless all eleven are known with their roles. */
export function formationOf(starters) {
    if (starters.length !== ELEVEN || starters.some(({ role }) => !role)) return null;
    return Object.keys(ROLES)
        .map((role) => starters.filter((player) => player.role === role))
        .filter((line) => line.length > 0)
        .flatMap(narrowed);
}
