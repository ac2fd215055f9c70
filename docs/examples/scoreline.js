// Converts a game from Scoreline, an invented provider, to a snapshot.
const STATUSES = { upcoming: "scheduled", playing: "live", interval: "ht", ended: "ft" };
const CALLED_OFF = { Postponed: "postponed", Abandoned: "abandoned" };
const EVENT_TYPES = { G: "goal", OG: "own_goal", CK: "corner" };

export function toSnapshot(game) {
    // The order of a list says nothing of who is at home.
    const [home, away] = ["home", "away"].map((side) => game.teams.find(({ venue }) => venue === side));
    // Scoreline calls a postponed game "ended", with a score of 0-0.
    const status = CALLED_OFF[game.detail] ?? STATUSES[game.state];
    const fixture = {
        id: game.key,
        seq: Date.parse(game.changedAt),
        kickoff: game.startsAt,
        league: { id: game.competition.key, name: game.competition.title, country: game.competition.nation },
        home: { id: home.key, name: home.title },
        away: { id: away.key, name: away.title },
        status,
    };
    if (status === "scheduled" || status === "postponed") return fixture;

    const events = game.incidents
        .filter(({ code, overturned }) => EVENT_TYPES[code] && !overturned)
        .map(({ code, team, half, minute }) => ({
            type: EVENT_TYPES[code],
            side: team === home.key ? "home" : "away",
            period: half,
            minute,
        }));
    const { half: period, minute } = game.clock;
    return { ...fixture, period, minute, score: [home.goals, away.goals], covers: ["goals", "corners"], events };
}
