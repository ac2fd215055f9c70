import { notFound } from "@novanta/backend/refusal.js";
import { findMatches } from "@novanta/backend/services/matches/matches.js";
import { romeDay } from "@novanta/rules/days.js";
import { inventCommonBet } from "./invent.js";
import { ODDS_FORMATS } from "./odds.js";
import { seededRandom } from "../random.js";

const LEGS = 4;
const BLURRED_ROW = 2;

function nextMatches(ctx) {
    return findMatches(ctx, (query) =>
        query
            .where("day", ">=", romeDay(ctx.clock.now()))
            .where("status", "in", ["scheduled", "live", "ht"])
            .orderBy("kickoff")
            .limit(LEGS),
    );
}

/** `GET /printer` gives a photo of a slip on the next matches. `/printer?blur` blurs its third row. */
export function addPrinterPage(app) {
    app.get("/printer", { config: { access: "public" }, schema: { hide: true } }, async (request, reply) => {
        const random = seededRandom(request.id);
        const selections = (await nextMatches(app.ctx)).map(({ home, away, league, kickoff }) => ({
            home: home.name,
            away: away.name,
            league: league.name,
            kickoff,
            ...inventCommonBet(random),
            odds: ODDS_FORMATS.point.invent(random),
        }));
        if (selections.length === 0) throw notFound("match to bet on");

        // Drawing needs a large library, which need not slow every start.
        const { printSlip } = await import("./print.js");
        const blur = "blur" in request.query ? { row: BLURRED_ROW } : undefined;
        const { image } = await printSlip({ selections }, { seed: request.id, damage: ["tilt", "creases"], blur });
        return reply.type("image/jpeg").header("content-disposition", 'inline; filename="slip.jpg"').send(image);
    });
}
