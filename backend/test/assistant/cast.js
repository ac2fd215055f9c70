import { createGazetteer } from "../../src/services/assistant/understanding/gazetteer.js";
import { KNOWN_TEAMS } from "../../src/services/names/clubs.js";
import { leagueNames } from "../../src/services/names/leagues.js";

const LEAGUES = ["Serie A", "Premier League", "La Liga", "Bundesliga", "Ligue 1"];
const REFEREES = [
    "Daniele Orsato",
    "Gianluca Rocchi",
    "Michael Oliver",
    "Mike Dean",
    "Kevin Friend",
    "Davide Massa",
    "Massimiliano Irrati",
    "Luca Banti",
    "Daniele Doveri",
    "Martin Atkinson",
    "Anthony Taylor",
    "Jonathan Moss",
    "Craig Pawson",
];

// The last ones have surnames that are also everyday words.
const PLAYERS = `Mauro Icardi, Paulo Dybala, Gonzalo Higuaín, Dries Mertens, Lorenzo Insigne, Cristiano Ronaldo,
    Kevin De Bruyne, Gianluigi Donnarumma, Radja Nainggolan, Andrea Belotti, Edin Džeko, Robert Lewandowski,
    Sergej Milinković-Savić, Alejandro Gómez, Fabio Quagliarella, David Silva, André Silva, Harry Kane, Mohamed Salah,
    Sergio Agüero, Granit Xhaka, David de Gea, Jamie Vardy, Romelu Lukaku, Jordan Lukaku, Neymar, Virgil van Dijk,
    Pierre-Emerick Aubameyang, Roberto Firmino, N'Golo Kanté, Giovanni Simeone, Marek Hamšík, Paul Pogba, Mesut Özil, Dele Alli,
    Alexandre Lacazette, Leroy Sané, Lionel Messi, Ciro Immobile, Federico Chiesa,
    Daniele De Rossi, Kevin Lasagna, Son Heung-Min, Raheem Sterling, Ashley Young, Eden Hazard, Shane Long,
    Joshua King, Emre Can, Danny Rose, Cengiz Ünder, Andrea Consigli, Christian Maggio, Diego Costa, Dušan Basta`;

/** A gazetteer of well-known names, in which each id is the name itself. */
export function castGazetteer() {
    const named = (name) => ({ id: name, name });
    const gazetteer = createGazetteer({
        teams: KNOWN_TEAMS.map(({ names, nicknames }) => ({ ...named(names[0]), aliases: [...names, ...nicknames] })),
        leagues: LEAGUES.map((name) => ({ ...named(name), aliases: leagueNames({ name }) })),
    });
    gazetteer.learn({
        players: PLAYERS.split(/,\s+/).map(named),
        referees: REFEREES.map(named),
        stadiums: [{ name: "Turf Moor", teamIds: ["Burnley"] }],
    });
    return gazetteer;
}
