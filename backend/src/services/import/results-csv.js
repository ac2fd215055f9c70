import { DAY_MS } from "@novanta/rules/days.js";
import { seasonOf } from "@novanta/rules/match/snapshot.js";
import Papa from "papaparse";
import { findCountry } from "../feed/countries.js";
import { foldedWords } from "../names/fold.js";
import { convertEach } from "./convert.js";
import { createDayReader, readTime } from "./dates.js";
import { listedKickoff, listedLeague, listedTeam, matchIdOf, slugOf, zoneOf } from "./listing.js";

const DIVISIONS = {
    E0: "English Premier League",
    E1: "English Championship",
    E2: "English League One",
    E3: "English League Two",
    EC: "English National League",
    SC0: "Scottish Premiership",
    SC1: "Scottish Championship",
    SC2: "Scottish League One",
    SC3: "Scottish League Two",
    I1: "Italian Serie A",
    I2: "Italian Serie B",
    SP1: "Spanish La Liga",
    SP2: "Spanish Segunda División",
    D1: "German Bundesliga",
    D2: "German 2. Bundesliga",
    F1: "French Ligue 1",
    F2: "French Ligue 2",
    N1: "Dutch Eredivisie",
    B1: "Belgian Pro League",
    P1: "Portuguese Primeira Liga",
    T1: "Turkish Süper Lig",
    G1: "Greek Super League",
};
// Files that use these codes give every kick-off in British time.
const DIVISIONS_ZONE = "Europe/London";

const COLUMNS =
    "Div Country Date Time HomeTeam AwayTeam FTHG FTAG HTHG HTAG Referee HS AS HST AST HF AF HC AC HY AY HR AR";
const COLUMN_OF_HEADING = new Map([
    ...COLUMNS.split(" ").map((column) => [column.toLowerCase(), column]),
    ...Object.entries({ league: "Div", division: "Div", home: "HomeTeam", away: "AwayTeam", hg: "FTHG", ag: "FTAG" }),
]);
const REQUIRED = ["Div", "Date", "HomeTeam", "AwayTeam"];
const SEPARATORS = [",", ";", "\t", "|"];
const BLANK = /^(|[-–—?.]+|#?n\/?a|nan|null|none)$/i;
const SUMMER_BREAK_MS = 21 * DAY_MS;

const columnOf = (heading) => COLUMN_OF_HEADING.get(foldedWords(heading).join(""));
const isHeader = (cells) =>
    ["HomeTeam", "AwayTeam"].some((column) => cells.map(columnOf).includes(column)) &&
    cells.filter(columnOf).length > 2;

/** The separator of the line that holds this format's headings, or undefined where there is none. */
export function resultsSeparatorOf(text) {
    const lines = text.split(/[\r\n]+/, 50);
    return SEPARATORS.find((separator) => lines.some((line) => isHeader(line.split(separator))));
}

function readRows(text) {
    const { data, errors } = Papa.parse(text.replace(/\r\n?/g, "\n"), {
        delimiter: resultsSeparatorOf(text),
        transform: (cell) => (BLANK.test(cell.trim()) ? "" : cell.trim()),
    });
    if (errors.length > 0) throw new Error(`line ${errors[0].row + 1}: ${errors[0].message}`);
    const start = data.findIndex(isHeader);
    const columns = data[start].map(columnOf);
    const missing = REQUIRED.filter((column) => !columns.includes(column));
    if (missing.length > 0) throw new Error(`It has no ${missing.join(" or ")} column.`);
    const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
    if (repeated) throw new Error(`It has two ${repeated} columns.`);

    return data
        .map((cells, index) => ({ cells, line: index + 1 }))
        .filter(({ cells }, index) => index > start && cells.filter(Boolean).length > 1 && !isHeader(cells))
        .map(({ cells, line }) => ({
            ...Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? ""])),
            line,
            overflows: cells.slice(columns.length).some(Boolean),
        }))
        .filter((row) => row.Date || row.HomeTeam || row.AwayTeam);
}

/** `[home, away]`, or undefined where both are blank. */
function pairOf(row, ...columns) {
    if (columns.every((column) => !row[column])) return undefined;
    return columns.map((column) => {
        if (!/^\d{1,3}([.,]0{1,2})?$/.test(row[column]))
            throw new Error(`${column} "${row[column] ?? ""}" is not a whole number`);
        return parseInt(row[column], 10);
    });
}

function totalsOf(row) {
    const count = (code) => (row[`H${code}`] && row[`A${code}`] ? pairOf(row, `H${code}`, `A${code}`) : undefined);
    const [yellows, reds] = [count("Y"), count("R")];
    const cards = reds && yellows?.map((booked, side) => booked + reds[side]);
    const totals = { shots: count("S"), shots_on_target: count("ST"), fouls: count("F"), corners: count("C"), cards };
    return Object.fromEntries(Object.entries(totals).filter(([, pair]) => pair));
}

function resultOf(row) {
    const score = pairOf(row, "FTHG", "FTAG");
    if (!score) return { status: "scheduled" };
    const halfTimeScore = pairOf(row, "HTHG", "HTAG");
    if (halfTimeScore?.some((goals, side) => goals > score[side]))
        throw new Error("the half-time score is above the final one");
    return { status: "ft", score, halfTimeScore, totals: totalsOf(row) };
}

function snapshotOf(row, readDay) {
    if (row.overflows) throw new Error("it has more cells than the heading");
    const blank = REQUIRED.find((column) => !row[column]);
    if (blank) throw new Error(`${blank} is empty`);
    const coded = DIVISIONS[row.Div.toUpperCase()];
    const league = listedLeague(
        coded ?? row.Div,
        row.Country ? (findCountry(row.Country)?.code ?? row.Country) : undefined,
    );
    const [home, away] = [row.HomeTeam, row.AwayTeam].map((name) => listedTeam(name, league));
    const day = readDay(row.Date);
    return {
        id: matchIdOf("results", league.id, day, home.id, away.id),
        seq: 0,
        ...listedKickoff(day, row.Time && readTime(row.Time), coded || row.Country ? DIVISIONS_ZONE : zoneOf(league)),
        league,
        home,
        away,
        referee: row.Referee ? { id: slugOf("referee", league.country, row.Referee), name: row.Referee } : undefined,
        ...resultOf(row),
    };
}

/** A league's season turns at its first break from July on, so one that runs late stays whole. */
function withSeasons(snapshots) {
    const latest = new Map();
    return snapshots
        .toSorted((one, other) => Date.parse(one.kickoff) - Date.parse(other.kickoff))
        .map((snapshot) => {
            const last = latest.get(snapshot.league.id);
            const runsOn = last && Date.parse(snapshot.kickoff) - Date.parse(last.kickoff) < SUMMER_BREAK_MS;
            const dated = { ...snapshot, season: runsOn ? last.season : seasonOf(snapshot.kickoff) };
            latest.set(snapshot.league.id, dated);
            return dated;
        });
}

/** A table of results with the columns that football-data.co.uk made usual. */
export function readResults(text) {
    const rows = readRows(text);
    const readDay = createDayReader(rows.map((row) => row.Date));
    const { snapshots, faults } = convertEach(
        rows,
        ({ line }) => `line ${line}`,
        (row) => snapshotOf(row, readDay),
    );
    return { snapshots: withSeasons(snapshots), faults };
}
