import { setImmediate as breathe } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { clubProfile, clubScore } from "./clubs.js";
import { leagueNames } from "./leagues.js";
import { createNameIndex } from "./name-index.js";
import { playerProfile, playerScore } from "./players.js";

const MAX_PENDING_MATCHES = 5_000;
const PLAYERS_PER_TURN = 2_000;

const createPlayerIndex = () =>
    createNameIndex({ profileOf: playerProfile, wordsOf: ({ words }) => words, scoreOf: playerScore });

/** The leagues, teams and players of some matches, or all of them. */
async function readNames(db, matchIds) {
    const column = (name) => db.selectFrom("matches").select(name).where("id", "in", matchIds);
    const teamIds = () => column("homeId").union(column("awayId"));
    const read = (table, columns, key, ids) =>
        db
            .selectFrom(table)
            .select(columns)
            .$if(Boolean(matchIds), (query) => query.where(key, "in", ids()))
            .execute();
    return {
        leagues: await read("leagues", ["id", "name", "country"], "id", () => column("leagueId")),
        teams: await read("teams", ["id", "name", "aliases as ownAliases"], "id", teamIds),
        players: await read("players", ["id", "name", "role", "teamId"], "teamId", teamIds),
    };
}

const withLeagueNames = (league) => ({ ...league, aliases: leagueNames(league) });

function withTeamNames(row) {
    const profile = clubProfile(row.name, row.ownAliases);
    const { names = [], nicknames = [] } = profile.known ?? {};
    return { team: { ...row, aliases: [...new Set([...row.ownAliases, ...names, ...nicknames])] }, profile };
}

export function indexTeams(rows) {
    const index = createNameIndex({
        profileOf: clubProfile,
        wordsOf: ({ spellings, nicknames }) =>
            [...spellings, ...nicknames].flatMap(({ words, compact }) => [...words, compact]),
        scoreOf: clubScore,
    });
    for (const { team, profile } of rows.map(withTeamNames)) index.put(team, profile);
    return index;
}

const isNews = (entries, entry) => !isDeepStrictEqual(entries.get(entry.id), entry);

/**
 * Every league, team and player, in memory. The bus only notes what changed, and `current()` reads it when someone
 * asks, so a busy feed costs nothing here. `version` rises when a name, or a player's club, has changed.
 */
export function openDirectory({ db, bus }) {
    const pending = new Set();
    let needsReload = true;
    let version = 0;
    let leagues, teams, players;
    let refreshing = Promise.resolve();

    bus.subscribe("resync", () => (needsReload = true));
    bus.subscribe("matches", ({ ids }) => {
        if (!needsReload) ids.forEach((id) => pending.add(id));
        needsReload ||= pending.size > MAX_PENDING_MATCHES;
    });

    async function reload() {
        const rows = await readNames(db);
        const fresh = { teams: indexTeams(rows.teams), players: createPlayerIndex() };
        for (const [count, player] of rows.players.entries()) {
            fresh.players.put(player);
            if (count % PLAYERS_PER_TURN === 0) await breathe();
        }
        leagues = new Map(rows.leagues.map((league) => [league.id, withLeagueNames(league)]));
        ({ teams, players } = fresh);
        version++;
    }

    async function catchUp(matchIds) {
        const rows = await readNames(db, matchIds);
        // A new team or league may be an old one under another id, which only a reload would remove.
        const hasNewTeam = rows.teams.some((row) => isNews(teams.entries, withTeamNames(row).team));
        if (hasNewTeam || rows.leagues.some((row) => isNews(leagues, withLeagueNames(row)))) return reload();
        const changed = rows.players.filter((player) => isNews(players.entries, player));
        changed.forEach((player) => players.put(player));
        if (changed.length) version++;
    }

    async function refresh() {
        const matchIds = [...pending];
        const work = needsReload ? reload : matchIds.length && catchUp;
        pending.clear();
        needsReload = false;
        try {
            if (work) await work(matchIds);
        } catch (error) {
            needsReload = true;
            throw error;
        }
    }

    return {
        async current() {
            refreshing = refreshing.then(refresh, refresh);
            await refreshing;
            return {
                version,
                leagues,
                teams: teams.entries,
                players: players.entries,
                findTeams: teams.find,
                findPlayers: players.find,
            };
        },
    };
}
