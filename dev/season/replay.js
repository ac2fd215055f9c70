import { hash } from "node:crypto";
import { statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { listFiles } from "@novanta/backend/services/import/files.js";
import { readWyscout } from "@novanta/backend/services/import/wyscout/read.js";
import { stateFile } from "./state.js";

const FIVE_MINUTES_MS = 5 * 60_000;
const LATE_IN_THE_SEASON = [0.8, 0.92];

async function readSeason(folder, { stateFolder, onProgress }) {
    const files = (await listFiles(resolve(folder))).map((path) => [path, statSync(path).size, statSync(path).mtimeMs]);
    const cache = stateFile(stateFolder, `matches-${hash("sha1", JSON.stringify(files)).slice(0, 12)}`);
    const cached = await cache.read();
    if (cached) return cached;

    const snapshots = await readWyscout(folder, (path) => onProgress?.(`Reading ${basename(path)}`));
    const played = snapshots.filter(({ covers }) => covers);
    if (played.length === 0) throw new Error(`${folder} holds no Wyscout matches with their events.`);
    await cache.write(played);
    return played;
}

/** The late kick-off time that most matches share. */
function busiestLateKickoff(kickoffs) {
    const [from, to] = LATE_IN_THE_SEASON.map((share) => Math.floor(share * kickoffs.length));
    const sharing = (kickoff) => kickoffs.filter((other) => other === kickoff).length;
    return kickoffs.slice(from, to + 1).reduce((best, kickoff) => (sharing(kickoff) > sharing(best) ? kickoff : best));
}

/** A real season, which opens ten to fifteen minutes into a late round. */
export async function replaySeason(folder, options) {
    const fixtures = (await readSeason(folder, options)).map((snapshot) => {
        const { id, season, kickoff, league, home, away, stadium, referee, covers, lineups, events } = snapshot;
        return {
            startsAt: Date.parse(kickoff),
            billing: { id, season, league, home, away, stadium, referee },
            play: () => ({ covers, lineups, events }),
        };
    });
    return {
        source: "replay",
        // Kick-offs then fall on round times.
        openingTime: (now) =>
            busiestLateKickoff(fixtures.map(({ startsAt }) => startsAt)) +
            2 * FIVE_MINUTES_MS +
            (now % FIVE_MINUTES_MS),
        fixtures: () => fixtures,
    };
}
