// Codes, amounts and bet types as Italian receipts print them.
import { ODDS_FORMATS } from "../odds.js";

export const PROGRAMME_CODE = 37021;
export const COUNTRIES_BY_LEAGUE = {
    "Serie A": "Italia",
    "Premier League": "Inghilterra",
    "La Liga": "Spagna",
    Bundesliga: "Germania",
};

export const formatDecimal = ODDS_FORMATS.comma.write;
export const generateEventCode = (random) => String(random.int(100, 9999));
export const getCountryCode = ({ league }) => COUNTRIES_BY_LEAGUE[league].slice(0, 3).toUpperCase();

/** An agency sells a standalone builder as a single. */
export const getTypeName = ({ type, words }) => words[type === "builder" ? "single" : type];
