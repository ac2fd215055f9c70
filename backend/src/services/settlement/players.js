import { SIDES } from "@novanta/rules/match/timeline.js";
import { sql } from "kysely";
import { foldedWords } from "../names/fold.js";
import { playerProfile, playerScore } from "../names/players.js";
import { LIKELY, frontRunners } from "../names/words.js";

/** A Map by id of those among these players whom a line-up has listed. */
export async function playersById({ db }, ids) {
    if (ids.length === 0) return new Map();
    const { rows } = await sql`select id, name, role, team_id from players where id = any(${ids})`.execute(db);
    return new Map(rows.map((player) => [player.id, player]));
}

/** What a bet keeps of a known player, since the match's own source may list him under another id. */
export function identityOf(player, snapshot) {
    return player && { playerName: player.name, side: SIDES.find((side) => snapshot[side].id === player.teamId) };
}

/** Strict, because a known player may simply be absent, and must not be taken for a team-mate with a like name. */
function namesakesOf({ playerName, side }, listed) {
    const [first, ...rest] = foldedWords(playerName);
    return listed.filter((player) => {
        const [otherFirst, ...otherRest] = foldedWords(player.name);
        const isInitial = rest.length > 0 && (first === otherFirst?.[0] || first[0] === otherFirst);
        const sameName = (first === otherFirst || isInitial) && String(rest) === String(otherRest);
        return Boolean(first) && sameName && player.side === (side ?? player.side);
    });
}

function bestFitsFor({ playerName }, listed) {
    const given = playerProfile(playerName);
    const ranked = listed
        .map(({ id, name }) => ({ id, score: playerScore(given, playerProfile(name)) }))
        .sort((first, second) => second.score - first.score);
    return ranked[0]?.score >= LIKELY ? frontRunners(ranked) : [];
}

/** For a bet whose player has no id in the line-ups, the one listed player whom his name fits. Between two, we do not choose. */
export function listedIdOf(bet, { players }) {
    if (!bet.playerName || players.has(bet.playerId)) return null;
    const listed = [...players.values()].filter(({ name }) => name);
    const fits = (bet.playerId ? namesakesOf : bestFitsFor)(bet, listed);
    return fits.length === 1 ? fits[0].id : null;
}
