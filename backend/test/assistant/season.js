import { fixture, smallSeason } from "../stats/league.js";

const STRIKERS = { inter9: "Luca Sartori", milan9: "Marco Okafor", roma9: "Paolo Ferri", lazio9: "Dario Ferri" };

function withStrikers(match) {
    const named = (players) => players.map((player) => ({ ...player, name: STRIKERS[player.id] ?? player.name }));
    return { ...match, lineups: { home: named(match.lineups.home), away: named(match.lineups.away) } };
}

/** The small season with its strikers named, and this evening's Inter v Milan and Roma v Lazio. */
export const assistantSeason = () => [
    ...smallSeason().map(withStrikers),
    fixture("derby", "inter", "milan", {
        stadium: "Stadio Giuseppe Meazza",
        referee: { id: "r1", name: "Paolo Neri" },
        weather: { tempC: 6.5, condition: "rain" },
        tv: ["Canale Sport"],
    }),
    fixture("capital", "roma", "lazio"),
];
