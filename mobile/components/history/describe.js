import { DAY_MS } from "@novanta/rules/days.js";
import { marketLabel } from "@novanta/rules/markets/labels.js";
import { ODDS_BANDS } from "@novanta/rules/performance/bands.js";

/** Each table of a report, under the name of the filter that its keys are for. */
export const TABLES = { market: "byMarket", band: "byOdds", league: "byLeague" };

const BAND_NAMES = ["short", "oddsOn", "oddsAgainst", "long"];

function leagueLabel({ key, name, country }, rows, { t, format }) {
    const hasNamesake = country && rows.some((other) => other.name === name && other.key !== key);
    return hasNamesake ? `${name} (${format.country(country)})` : (name ?? t("performance:table.noLeague"));
}

const LABELS = {
    market: ({ key }, _rows, { format }) => marketLabel(key, format.language),
    band: ({ key }, _rows, { t }) => t(`performance:bands.${BAND_NAMES[ODDS_BANDS.indexOf(key)]}`),
    league: leagueLabel,
};

/** The rows of one table of a report, each with its `label`. */
export const labelledRows = (report, table, words) =>
    report[TABLES[table]].map((row, _index, rows) => ({ ...row, label: LABELS[table](row, rows, words) }));

export function profitTone(profit) {
    if (!profit) return "muted";
    return profit > 0 ? "won" : "lost";
}

/** A day, with its year unless it is within the last eleven months. */
export const dayText = (day, { format, today }) =>
    format.date(day, Date.parse(today) - Date.parse(day) < 330 * DAY_MS ? "short" : "year");

/** "12 Dec – 10 Jan". */
export const rangeText = ({ from, to }, words) =>
    [...new Set([from, to])].map((day) => dayText(day, words)).join(" – ");
