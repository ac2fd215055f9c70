import { notFound } from "@novanta/backend/refusal.js";
import { findMatches } from "@novanta/backend/services/matches/matches.js";
import { romeDay } from "@novanta/rules/days.js";
import { seededRandom } from "../random.js";

// Each has a count to watch, and none can be lost before the final whistle.
const BETS = [
    { market: "corners", pick: "over", line: 7.5, odds: 1.4 },
    { market: "shots_on_target", pick: "over", line: 6.5, odds: 1.45 },
    { market: "cards", pick: "over", line: 3.5, odds: 1.7 },
    { market: "goals", pick: "over", line: 2.5, odds: 1.85 },
];
const MATCHES_TO_CHOOSE_FROM = 40;
const BLURRED_ROW = 2;

/** The next matches that have at least their second half to come. */
async function nextMatches(ctx) {
    const matches = await findMatches(ctx, (query) =>
        query
            .where("day", ">=", romeDay(ctx.clock.now()))
            .where("status", "in", ["scheduled", "live"])
            .orderBy("kickoff")
            .limit(MATCHES_TO_CHOOSE_FROM),
    );
    return matches.filter(({ status, period }) => status === "scheduled" || period === 1).slice(0, BETS.length);
}

/** `GET /printer` gives a photo of a slip on the next matches. `/printer?blur` blurs its third row. */
export function addPrinterPage(app) {
    app.get("/printer", { config: { access: "public" }, schema: { hide: true } }, async (request, reply) => {
        const random = seededRandom(request.id);
        const selections = (await nextMatches(app.ctx)).map(({ home, away, league, kickoff }, index) => ({
            home: home.name,
            away: away.name,
            league: league.name,
            kickoff,
            ...BETS[index],
            odds: Number((BETS[index].odds * random.between(0.93, 1.07)).toFixed(2)),
        }));
        if (selections.length === 0) throw notFound("match to bet on");

        // Drawing needs a large library, which need not slow every start.
        const { printSlip } = await import("./print.js");
        const blur = "blur" in request.query ? { row: BLURRED_ROW } : undefined;
        const { image } = await printSlip({ selections }, { seed: request.id, damage: ["tilt", "creases"], blur });
        return reply.type("image/jpeg").header("content-disposition", 'inline; filename="slip.jpg"').send(image);
    });
}
