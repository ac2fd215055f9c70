import { fold } from "../names/fold.js";

// Code, time zone, then what data files call the country: FIFA's code, names and the adjective.
const COUNTRIES = [
    ["IT", "Europe/Rome", "ITA Italy Italia Italian"],
    ["GB-ENG", "Europe/London", "ENG EN GB UK England English"],
    ["GB-SCT", "Europe/London", "SCO Scotland Scottish"],
    ["GB-WLS", "Europe/London", "WAL Wales Welsh"],
    ["ES", "Europe/Madrid", "ESP Spain España Spanish"],
    ["DE", "Europe/Berlin", "GER DEU Germany Deutschland German Deutsche"],
    ["FR", "Europe/Paris", "FRA France French"],
    ["MC", "Europe/Monaco", "MCO Monaco"],
    ["NL", "Europe/Amsterdam", "NED NLD Netherlands Dutch"],
    ["BE", "Europe/Brussels", "BEL Belgium Belgian"],
    ["PT", "Europe/Lisbon", "POR PRT Portugal Portuguese"],
    ["AT", "Europe/Vienna", "AUT Austria Austrian Österr Österreich"],
    ["CH", "Europe/Zurich", "SUI CHE Switzerland Swiss"],
    ["TR", "Europe/Istanbul", "TUR Turkey Türkiye Turkish"],
    ["GR", "Europe/Athens", "GRE GRC Greece Greek"],
    ["CZ", "Europe/Prague", "CZE Czechia Czech"],
    ["HU", "Europe/Budapest", "HUN Hungary Hungarian"],
    ["HR", "Europe/Zagreb", "CRO HRV Croatia Croatian"],
    ["RS", "Europe/Belgrade", "SRB Serbia Serbian"],
    ["SK", "Europe/Bratislava", "SVK Slovakia Slovak"],
    ["SI", "Europe/Ljubljana", "SVN Slovenia Slovenian"],
    ["PL", "Europe/Warsaw", "POL Poland Polish"],
    ["DK", "Europe/Copenhagen", "DEN DNK Denmark Danish"],
    ["NO", "Europe/Oslo", "NOR Norway Norwegian"],
    ["SE", "Europe/Stockholm", "SWE Sweden Swedish"],
    ["UA", "Europe/Kyiv", "UKR Ukraine Ukrainian"],
    ["RU", "Europe/Moscow", "RUS Russia Russian"],
    ["BR", "America/Sao_Paulo", "BRA Brazil Brasil Brazilian Brasileiro"],
    ["AR", "America/Argentina/Buenos_Aires", "ARG Argentina Argentine"],
    ["MX", "America/Mexico_City", "MEX Mexico Mexican"],
    ["US", "America/New_York", "USA American"],
    ["JP", "Asia/Tokyo", "JPN Japan Japanese"],
    ["CN", "Asia/Shanghai", "CHN China Chinese"],
    ["AU", "Australia/Sydney", "AUS Australia Australian"],
];

const byName = new Map(
    COUNTRIES.flatMap(([code, zone, names]) => [code, ...names.split(" ")].map((name) => [fold(name), { code, zone }])),
);

const INTERNATIONAL = /^(eu|eur|europe|uefa|int|international|world|ww)$/i;

/** `{ code, zone }` for a country's code or name, or undefined. */
export const findCountry = (name) => byName.get(fold(name));

/**
 * What two records of one club or league must agree on; null for an international competition. Welsh clubs play in
 * England and Monaco plays in France.
 */
export function homeNation(country) {
    if (!country || INTERNATIONAL.test(country)) return null;
    const code = findCountry(country)?.code ?? country.toUpperCase();
    return code === "MC" ? "FR" : code.replace(/^GB-.*/, "GB");
}
