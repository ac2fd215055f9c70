import { MOST_SELECTIONS } from "@novanta/rules/slips/input.js";
import { savedTwinOf } from "../slips/twins.js";
import { linkRows } from "./fixtures/link-rows.js";
import { pageOfText } from "./text/pasted.js";
import { tooLong } from "./workers/text-pool.js";

/** In the order in which the editor asks for them. */
const FIELDS = ["matchId", "home", "away", "market", "playerId", "player", "pick", "line", "odds", "groupOdds"];

function listCauses(row, { matchCause, player, playerCause, playerCandidates, isPickMisread }) {
    const unread = !row.home && matchCause && (row.causes.market === "not_shown" ? "not_shown" : matchCause);
    const teamsCause =
        unread ||
        (row.home && row.isPairingUnclear && "ambiguous") ||
        (matchCause && row.areTeamsDamaged && "unreadable");
    const isSought = row.player && !player && row.market !== "other";
    const playerIdCause = row.causes.player ?? (isSought && (playerCause ?? (row.isPlayerUnclear && "unreadable")));
    const causes = {
        // Stray words that name no player would turn a team's market into a player's.
        market: playerIdCause && row.mayBeTeamMarket && playerCandidates.length === 0 && "ambiguous",
        pick: isPickMisread && "unreadable",
        ...row.causes,
        matchId: unread || matchCause,
        home: teamsCause,
        away: teamsCause,
        playerId: playerIdCause,
    };
    return Object.fromEntries(FIELDS.filter((field) => causes[field]).map((field) => [field, causes[field]]));
}

function buildSelection(row, link) {
    const { home, away, market, pick, line, player, withSubstitute, odds, banker, group, groupOdds } = row;
    const causes = listCauses(row, link);
    const missing = Object.keys(causes);
    return {
        ...{ home, away, market, pick, line, player, withSubstitute, odds, banker, group, groupOdds },
        ...(link.isAwayWin && { home: away, away: home, pick: pick && "2" }),
        ...(causes.home && { home: null, away: null }),
        ...(causes.market && { market: null }),
        ...(causes.pick && { pick: null }),
        matchId: link.match?.id ?? null,
        match: link.match,
        playerId: link.player?.id ?? null,
        playerName: causes.playerId ? null : (link.player?.name ?? player),
        words: row.words,
        state: missing.length ? "incomplete" : "pending",
        missing,
        causes,
        offers: {
            ...row.offers,
            ...(causes.home && home && { home, away }),
            ...(causes.market && market && { market }),
            ...(causes.pick && pick && { pick }),
        },
        inNormalTime: row.inNormalTime,
        candidates: { matches: link.matchCandidates, players: link.playerCandidates },
        region: missing.length ? row.region : null,
    };
}

function missingOfSlip({ type, stake, systemK, totalOdds }) {
    const lacks = {
        stake: stake === null,
        systemK: type === "system" && !systemK,
        totalOdds: type === "builder" && !totalOdds,
    };
    return Object.keys(lacks).filter((field) => lacks[field]);
}

/** The unsaved slip on some pages. It has no selections when they hold no slip. */
export async function draftFromPages(ctx, user, pages) {
    const slip = await ctx.textPool.read(pages, await ctx.names.current());
    if (!slip || slip.rows.length > MOST_SELECTIONS) throw tooLong();
    const { rows, printed, placed, ...terms } = slip;
    const links = await linkRows(ctx, slip);
    const { stake, totalOdds, bonus, potentialReturn, legCount, currency, freeBet } = printed;
    const draft = {
        ...terms,
        currency,
        freeBet,
        missing: missingOfSlip(terms),
        printed: { stake, totalOdds, bonus, potentialReturn, legCount },
        selections: rows.map((row, index) => buildSelection(row, links[index])),
    };
    return { ...draft, savedSlipId: rows.length ? await savedTwinOf(ctx, user.id, draft) : null };
}

export const draftFromText = (ctx, user, text) => draftFromPages(ctx, user, [pageOfText(text)]);
