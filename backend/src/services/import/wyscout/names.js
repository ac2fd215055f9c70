import { findCountry } from "../../feed/countries.js";

const LEAGUES = {
    524: { name: "Serie A", country: "IT" },
    364: { name: "Premier League", country: "GB-ENG" },
    795: { name: "La Liga", country: "ES" },
    426: { name: "Bundesliga", country: "DE" },
    412: { name: "Ligue 1", country: "FR" },
};

const EVERYDAY_CLUB_NAMES = {
    Internazionale: "Inter",
    "AFC Bournemouth": "Bournemouth",
    "Brighton & Hove Albion": "Brighton",
    "Huddersfield Town": "Huddersfield",
    "Newcastle United": "Newcastle",
    "Tottenham Hotspur": "Tottenham",
    "West Bromwich Albion": "West Brom",
    "West Ham United": "West Ham",
    "Athletic Club": "Athletic Bilbao",
    "Celta de Vigo": "Celta Vigo",
    "Deportivo Alavés": "Alavés",
    "Hertha BSC": "Hertha Berlin",
    "Amiens SC": "Amiens",
    "Olympique Lyonnais": "Lyon",
    "Olympique Marseille": "Marseille",
};

const ROLES = { GK: "GK", DF: "DF", MD: "MF", FW: "FW" };

/** Prefixed, since a feed may use the same numbers for other things. 0 stands for nobody. */
export const wyscoutId = (number) => (number ? `wy${number}` : undefined);

/** Names are escaped twice, and one holds a soft hyphen. */
export function unescapeName(text = "") {
    return text
        .replace(/\\u([0-9a-f]{4})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
        .replaceAll("\u00ad", "")
        .trim();
}

/** "A. Guardado", whose first names are "José Andrés", is "Andrés Guardado". "Suso" stays as he is. */
export function personName({ shortName, firstName }) {
    const firstNames = unescapeName(firstName).split(" ");
    const spellOut = (initial, letter) => firstNames.find((name) => name.startsWith(letter)) ?? initial;
    return unescapeName(shortName).replace(/^(\p{L})\.(?= )/u, spellOut);
}

export function leagueOf(number, record) {
    const listed = record && { name: unescapeName(record.name), country: findCountry(record.area.name)?.code };
    return { id: wyscoutId(number), ...(LEAGUES[number] ?? listed) };
}

export function teamOf(number, record) {
    if (!record) throw new Error(`team ${number} is not in the list of teams`);
    const given = unescapeName(record.name);
    const name = EVERYDAY_CLUB_NAMES[given] ?? given;
    const aliases = [...new Set([given, unescapeName(record.officialName)])].filter((alias) => alias && alias !== name);
    return { id: wyscoutId(number), name, aliases };
}

export function playerOf(record) {
    return { id: wyscoutId(record.wyId), name: personName(record), role: ROLES[record.role?.code2] };
}
