import { readdir } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { convertEach } from "../convert.js";
import { listFiles, readHead, readJson, readJsonObjects, readText } from "../files.js";
import { logEvent } from "./events.js";
import { snapshotOf } from "./match.js";

// Each file of the set is an array of records, known by the first of these keys that it has.
const TABLE_OF_KEY = {
    teamsData: "matches",
    eventSec: "events",
    playerankScore: "ratings",
    officialName: "teams",
    role: "players",
    currentTeamId: "coaches",
    shortName: "referees",
    format: "competitions",
};

/** Which table of the Wyscout set a file holds, going by its first text. */
export function wyscoutTableOf(head) {
    if (/^(Tag,Label|event,subevent)/.test(head)) return "labels";
    if (!/^\s*\[/.test(head) || !/"(wyId|matchId)"/.test(head)) return undefined;
    return Object.entries(TABLE_OF_KEY).find(([key]) => head.includes(`"${key}"`))?.[1];
}

const withFileName = (path) => (error) => {
    throw new Error(`${basename(path)}: ${error.message}`);
};

async function describeFile(path) {
    const head = await readHead(path).catch(withFileName(path));
    return { path, table: wyscoutTableOf(head), firstMatchId: Number(head.match(/"matchId"\s*:\s*"?(\d+)/)?.[1]) };
}

/** The published list of referees stops inside its last record, after the name. */
async function readReferees(path) {
    const text = await readText(path);
    return JSON.parse(text.trimEnd().endsWith("]") ? text : text.replace(/^(.*"lastName"\s*:\s*"[^"]*").*$/s, "$1}]"));
}

async function readTable(files, name) {
    const read = name === "referees" ? readReferees : readJson;
    const records = new Map();
    for (const { path } of files.filter(({ table }) => table === name)) {
        for (const record of await read(path).catch(withFileName(path))) records.set(record.wyId, record);
    }
    return records;
}

async function logEvents(logs, path) {
    for await (const events of readJsonObjects(path)) for (const event of events) logEvent(logs, event);
}

async function filesBeside(paths) {
    const folders = [...new Set(paths.map((path) => dirname(path)))];
    const entries = (await Promise.all(folders.map((folder) => readdir(folder, { withFileTypes: true })))).flat();
    const files = entries.filter((entry) => !entry.isDirectory()).map((entry) => join(entry.parentPath, entry.name));
    return Promise.all(files.map((path) => describeFile(path).catch(() => ({ path }))));
}

const stemOf = (path) =>
    basename(path)
        .toLowerCase()
        .replace(/(\.json)?(\.gz)?$/, "");

/**
 * The events files of these matches that are empty or broken. With no content to go by, such a file is known
 * by its name: events_Italy belongs to matches_Italy.
 */
function unreadableEvents(matchFiles, files) {
    return matchFiles.flatMap((matches) => {
        const stem = stemOf(matches.path).replace("matches", "events");
        const named = files.filter(({ path }) => stemOf(path) === stem);
        return named.length > 0 && !named.some(({ table }) => table) ? named[0] : [];
    });
}

/**
 * `{ snapshots, faults }` for some Wyscout files, in order of kick-off. A league's matches or events are enough:
 * the rest of the set is found beside them. `onFile` hears of each events file, as those take some seconds.
 */
export async function readWyscoutFiles(paths, onFile) {
    const given = await Promise.all(paths.map(describeFile));
    const beside = await filesBeside(paths);
    const tables = {};
    for (const name of ["matches", "competitions", "teams", "players", "referees"])
        tables[name] = await readTable(beside, name);

    const [broken] = unreadableEvents(
        given.filter(({ table }) => table === "matches"),
        [...given, ...beside],
    );
    if (broken) throw new Error(`${basename(broken.path)}: no events can be read. The file is empty or broken.`);

    const asked = await readTable(given, "matches");
    const eventFiles = [...given, ...beside.filter(({ firstMatchId }) => asked.has(firstMatchId))];
    const logs = new Map();
    for (const path of new Set(eventFiles.filter(({ table }) => table === "events").map((file) => join(file.path)))) {
        onFile?.(path);
        await logEvents(logs, path).catch(withFileName(path));
    }
    const matches = [...tables.matches.values()].filter(({ wyId }) => asked.has(wyId) || logs.has(wyId));
    if (matches.length === 0) throw new Error("Name a file of matches, or one of events with its matches beside it.");
    if (tables.teams.size === 0) throw new Error("The teams have no names: put teams.json beside the matches.");
    matches.sort((one, other) => (one.dateutc < other.dateutc ? -1 : 1));
    return convertEach(
        matches,
        ({ wyId }) => `match ${wyId}`,
        (match) => snapshotOf(match, logs.get(match.wyId), tables),
    );
}

/** The snapshots in a folder or a file, which must all be sound. */
export async function readWyscout(path, onFile) {
    const { snapshots, faults } = await readWyscoutFiles(await listFiles(path), onFile);
    if (faults.length > 0) throw new Error(faults[0]);
    return snapshots;
}
