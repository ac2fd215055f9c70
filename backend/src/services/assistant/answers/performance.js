import { reportsOf } from "@novanta/rules/performance/report.js";
import { findEntries } from "../../performance/filter.js";
import { daysAsked } from "./match-list.js";
import { answer, cite, missing, tiles } from "./parts.js";

export const PERFORMANCE_LINK = { kind: "performance", id: "all" };

/** A report's figures as `[label, value, text]`, rounded as the Performance screen shows them. */
function figuresOf(say, { currency, total: { profit, roi, hitRate } }, isOneOfSeveral) {
    const label = (name) => (isOneOfSeveral ? `${say.labels[name]} (${currency})` : say.labels[name]);
    const rate = (name, value, digits) => {
        const shown = Number(value.toFixed(digits));
        return [label(name), shown, `${say.number(shown)}%`];
    };
    return [
        [label("profit"), profit, say.money(profit, currency, "exceptZero")],
        roi !== null && rate("roi", roi, 1),
        hitRate !== null && rate("legsWon", hitRate, 0),
    ].filter(Boolean);
}

/** Profit, ROI and hit rate over the days asked about, or else over the whole history. */
export async function answerPerformance(turn) {
    const { ctx, user, say, question } = turn;
    const entries = await findEntries(ctx, user.id, { ...question.period });
    if (entries.length === 0) return missing(turn, "settledSlips", daysAsked(turn));

    const reports = reportsOf(entries).map((report, _index, all) => figuresOf(say, report, all.length > 1));
    const balance = reports.map(([[, , text]]) => text);
    const rates = reports.flatMap((figures) => figures.slice(1)).map(([label, , text]) => `${label}: ${text}.`);
    const won = entries.filter(({ status }) => status === "won").length;
    const days = entries.map(({ day }) => day).sort();
    const source = { sample: entries.length, from: days[0], to: days.at(-1) };
    const cited = [[say.labels.settled, entries.length], [say.labels.slipsWon, won], ...reports.flat()];

    return answer([say.settledSlips(entries.length, won, balance, daysAsked(turn) ?? say.allTime), ...rates], {
        emphasis: balance[0],
        citations: cited.map(([label, value]) => cite(label, value, source)),
        cards: reports.map((figures) =>
            tiles(
                say,
                figures.map(([label, , text]) => [label, text]),
            ),
        ),
        link: PERFORMANCE_LINK,
    });
}
