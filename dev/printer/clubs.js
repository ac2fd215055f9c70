// Each club is "name in the feed | on Italian slips | on English slips | an invented player". A blank repeats the name.
const LEAGUES = [
    [
        "Serie A",
        "IT",
        [
            "Inter||Inter Milan|Matteo Ferraris",
            "Milan||AC Milan|Luca Zanetti",
            "Juventus|||Dario Colombo",
            "Napoli|||Ciro Esposito",
            "Roma|||Paolo Mancuso",
            "Lazio|||Enzo Quaranta",
            "Atalanta|||Marco Villa",
            "Fiorentina|||Niccolò Bardi",
            "Torino|||Ivan Jurkic",
            "Udinese|||Tomas Kovar",
            "Bologna|||Remo Guidi",
            "Hellas Verona|Verona|Verona|Ugo Tessari",
            "Lecce|||Pietro Greco",
            "Como|||Nico Pavan",
        ],
    ],
    [
        "Premier League",
        "GB",
        [
            "Manchester United|Manchester Utd|Man Utd|Jack Whitlock",
            "Manchester City||Man City|Erik Lindqvist",
            "Arsenal|||Kofi Mensah",
            "Liverpool|||Owen Hughes",
            "Tottenham Hotspur|Tottenham|Tottenham|Harry Baxter",
            "Wolverhampton Wanderers|Wolverhampton|Wolves|Rui Teixeira",
            "Everton|||Liam Doyle",
            "Fulham|||Sam Ashby",
            "Nottingham Forest|Nottingham|Nottm Forest|Ben Wright",
            "Aston Villa|||Ollie Marsh",
        ],
    ],
    [
        "La Liga",
        "ES",
        [
            "Real Madrid|||Hugo Serrano",
            "Barcelona|Barcellona||Pau Ribera",
            "Sevilla|Siviglia||Iker Muñoz",
            "Atlético Madrid|Atl. Madrid|Atletico Madrid|Diego Vargas",
            "Valencia|||Raúl Ortega",
            "Girona|||Marc Puig",
            "Real Sociedad|||Jon Etxeberria",
            "Villarreal|||Gerard Soler",
        ],
    ],
    [
        "Bundesliga",
        "DE",
        [
            "Bayern München|Bayern Monaco|Bayern Munich|Jonas Keller",
            "RB Leipzig|Lipsia||Timo Brandt",
            "Borussia Dortmund|Dortmund||Felix Vogel",
            "VfB Stuttgart|Stoccarda|Stuttgart|Deniz Aydin",
            "SC Freiburg|Friburgo|Freiburg|Lukas Roth",
            "Bayer Leverkusen|Leverkusen||Max Winkler",
            "Werder Bremen|Werder Brema||Nils Jansen",
            "Wolfsburg|||Tom Berger",
        ],
    ],
];

function toClub(row) {
    const [name, it, en, player] = row.split("|");
    return { name, printed: { it: it || name, en: en || name }, player };
}

export const leagues = LEAGUES.map(([name, country, clubs]) => ({ name, country, clubs: clubs.map(toClub) }));
