import { romeDay } from "@novanta/rules/days.js";
import { sql } from "kysely";

const MINUTE_MS = 60_000;
const SILENCE_MS = 5 * MINUTE_MS;
const LONGEST_PAUSE_MS = 20 * MINUTE_MS;
const LONGEST_MATCH_MS = 180 * MINUTE_MS;
const FORGOTTEN_AFTER_MS = 48 * 60 * MINUTE_MS;

const WYSCOUT = {
    source: "wyscout",
    title: "Soccer match event dataset",
    authors: "Luca Pappalardo, Emanuele Massucco, Wyscout",
    url: "https://doi.org/10.6084/m9.figshare.c.4415000",
    licence: "CC BY 4.0",
    licenceUrl: "https://creativecommons.org/licenses/by/4.0/",
};

const CREDITS = {
    wyscout: {
        ...WYSCOUT,
        changes: {
            en: "Statistics derived from the events; names shortened; one missing goal added.",
            it: "Statistiche ricavate dagli eventi; nomi abbreviati; aggiunto un gol mancante.",
        },
    },
    replay: {
        ...WYSCOUT,
        changes: {
            en: "Dates moved; statistics derived from the events; names shortened; one missing goal added.",
            it: "Date spostate; statistiche ricavate dagli eventi; nomi abbreviati; aggiunto un gol mancante.",
        },
    },
    openfootball: {
        source: "openfootball",
        title: "football.json",
        authors: "openfootball",
        url: "https://github.com/openfootball",
        licence: "CC0 1.0",
        licenceUrl: "https://creativecommons.org/publicdomain/zero/1.0/",
        changes: null,
    },
};

/** The feed is silent when news is due, because a match is in play or should have started, and none has come. */
export async function statusOf({ db, clock }) {
    const now = clock.now();
    const ago = (ms) => new Date(now - ms);
    const { rows } = await sql`
        select
            (select updated_at from matches order by version desc limit 1) as updated_at,
            (select coalesce(jsonb_agg(distinct source), '[]') from league_ids) as sources,
            exists (
                select from matches
                where status in ('live', 'ht') and updated_at > ${ago(FORGOTTEN_AFTER_MS)}
                    and (status = 'live' or updated_at < ${ago(LONGEST_PAUSE_MS)})
            ) or exists (
                select from matches
                where status = 'scheduled' and kickoff between ${ago(LONGEST_MATCH_MS)} and ${ago(LONGEST_PAUSE_MS)}
                    and summary ->> 'dateOnly' = 'false'
            ) as news_due`.execute(db);
    const [{ updatedAt, sources, newsDue }] = rows;
    return {
        now,
        today: romeDay(now),
        data: ["sample", "replay"].find((source) => sources.includes(source)) ?? "real",
        credits: sources.map((source) => CREDITS[source]).filter(Boolean),
        feed: { updatedAt, silent: newsDue && updatedAt < ago(SILENCE_MS) },
    };
}
