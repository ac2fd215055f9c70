import { setImmediate as breathe } from "node:timers/promises";
import { HOUR_MS } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { listReferees } from "../stats/referees.js";
import { createGazetteer } from "./understanding/gazetteer.js";

const PLAYERS_PER_TURN = 1_000;
/** Nothing announces a new stadium, so they are read again this often. */
const STADIUMS_MS = HOUR_MS;

async function readStadiums(db) {
    const { rows } = await sql`
        select summary ->> 'stadium' as name, jsonb_agg(distinct home_id) as team_ids
        from matches where summary ->> 'stadium' is not null group by 1`.execute(db);
    return rows;
}

/** Keeps a gazetteer of the names in the database. New people are added to it; only new teams make it start again. */
export function openGazetteer(ctx) {
    let held = {};
    let refreshing = Promise.resolve();

    async function refresh() {
        const [{ version, teams, leagues, players }, referees] = await Promise.all([
            ctx.names.current(),
            listReferees(ctx),
        ]);
        const stamp = [version, referees.length, Math.floor(ctx.clock.now() / STADIUMS_MS)].join();
        if (stamp === held.stamp) return held.gazetteer;

        const gazetteer =
            teams === held.teams
                ? held.gazetteer
                : createGazetteer({ teams: teams.values(), leagues: leagues.values() });
        const everyone = [...players.values()];
        for (let from = 0; from < everyone.length; from += PLAYERS_PER_TURN) {
            gazetteer.learn({ players: everyone.slice(from, from + PLAYERS_PER_TURN) });
            await breathe();
        }
        gazetteer.learn({ referees, stadiums: await readStadiums(ctx.db) });
        held = { stamp, teams, gazetteer };
        return gazetteer;
    }

    return { current: () => (refreshing = refreshing.then(refresh, refresh)) };
}
