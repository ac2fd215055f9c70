import { matchIdsOfPlayer } from "../../stats/digest-store.js";
import { clarify } from "./parts.js";

const MAX_CHOICES = 6;
const WEIGHED_NAMESAKES = 24;
/** A player who has played this many times as often as any namesake is the one that people mean. */
const DOMINANCE = 5;

async function byAppearances(db, name) {
    if (name.options.length === 1) return name;
    const withCount = async (option) => ({ option, played: (await matchIdsOfPlayer(db, option.id)).length });
    const ranked = await Promise.all(name.options.slice(0, WEIGHED_NAMESAKES).map(withCount));
    const [first, second] = ranked.sort((one, other) => other.played - one.played);
    const isClear = first.played >= DOMINANCE * Math.max(second.played, 1) && name.options.length <= WEIGHED_NAMESAKES;
    return { ...name, options: ranked.slice(0, isClear ? 1 : MAX_CHOICES).map(({ option }) => option) };
}

/** Orders the players that each name can mean by how often they play, and keeps only one where he stands out. */
export async function weighNamesakes({ db }, question) {
    return { ...question, players: await Promise.all(question.players.map((name) => byAppearances(db, name))) };
}

/** Each choice is the same question with the name written out. */
export async function offerChoices({ ctx, say, text }, { typed, start, end, options }) {
    const { teams } = await ctx.names.current();
    const isInText = text.slice(start, end) === typed;
    const choices = options.slice(0, MAX_CHOICES).map(({ id, name, teamId }) => ({
        id,
        label: teamId ? `${name} (${teams.get(teamId).name})` : name,
        text: isInText ? text.slice(0, start) + name + text.slice(end) : name,
    }));
    return clarify(say.whichOne(typed), choices);
}
