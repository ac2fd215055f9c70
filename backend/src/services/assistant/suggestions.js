import { romeDay } from "@novanta/rules/days.js";
import { isInPlay } from "@novanta/rules/match/clock.js";
import { findMatches } from "../matches/matches.js";
import { listSlips } from "../slips/read.js";
import { WORDING } from "./wording/index.js";

const MAX_SUGGESTIONS = 6;
const CONSIDERED = { slips: 3, matches: 20 };

const isScheduled = ({ status }) => status === "scheduled";

/** Questions worth asking now: on the matches of the user's open slips first, then on today's. */
export async function suggestQuestions(ctx, user, language = user.language) {
    const say = WORDING[language].suggestions;
    const [{ items: slips }, todays] = await Promise.all([
        listSlips(ctx, user.id, { status: "open", limit: CONSIDERED.slips }),
        findMatches(ctx, (query) =>
            query
                .where("day", "=", romeDay(ctx.clock.now()))
                .where("status", "in", ["scheduled", "live", "ht"])
                .limit(CONSIDERED.matches),
        ),
    ]);
    const matches = [...slips.flatMap(({ selections }) => selections.flatMap(({ match }) => match ?? [])), ...todays];
    const [live, next] = [matches.find(isInPlay), matches.find(isScheduled)];
    const featured = next ?? live;
    const questions = [
        slips.length > 0 && say.slips(),
        todays.some(isScheduled) ? say.signal() : say.fixtures(),
        featured && say.form(featured.home),
        say.shooters(),
        next && say.reading(next),
        live && say.score(live),
        next?.refereeId && say.referee(next),
        featured && say.goals(featured.away),
    ];
    return { items: questions.filter(Boolean).slice(0, MAX_SUGGESTIONS), next: null };
}
