import { club } from "../names/italian-articles.js";

const one = (count, singular, plural) => (count === 1 ? singular : plural);
const counted = (count, [none, singular, plural]) => (count === 0 ? none : `${count} ${one(count, singular, plural)}`);
const countedInEnglish = (count, noun) => counted(count, [`no ${noun}s`, noun, `${noun}s`]);
const possessive = (name) => (name.endsWith("s") ? `${name}'` : `${name}'s`);

const matchesAt = (split, count) => `${count} ${split === "all" ? "" : `${split} `}${one(count, "match", "matches")}`;

const ENGLISH = {
    themes: {
        over_2_5: ["Goals stand out.", "Over 2.5 came in"],
        under_2_5: ["Goals have been scarce.", "Under 2.5 came in"],
        btts: ["Goals at both ends stand out.", "Both teams scored in"],
        no_btts: ["One side often draws a blank.", "At least one team failed to score in"],
        over_0_5_1h: ["Early goals stand out.", "There was a first-half goal in"],
    },
    level: "No goal market stands out.",
    opposed: "Two opposite records meet.",
    thin: "There are few matches to go on.",
    hits: ({ team, split }, { total, sample }) =>
        `${total || "none"} of ${possessive(team.name)} ${matchesAt(split, sample)}`,
    market: (lead, hits, league) =>
        `${lead} ${hits.join(" and ")}${league ? `, against ${league} in the league` : ""}.`,
    goals: ({ team, split, matches }, scored, conceded) =>
        `${team.name} scored ${scored} and conceded ${conceded} in ${matchesAt(split, matches)}`,
    points: ({ team, form, formPoints }) =>
        `${team.name} took ${countedInEnglish(formPoints, "point")} from their last ${one(form.length, "match", form.length)}`,
    form: (points) => `${points.join("; ")}.`,
    meetings({ teams, matches, wins, draws }) {
        const winner = teams[wins.indexOf(1)];
        if (matches === 1) return winner ? `${winner.name} won their last meeting.` : "Their last meeting was a draw.";
        const won = teams.map(({ name }, side) => `${countedInEnglish(wins[side], "win")} for ${name}`);
        return `Their last ${matches} meetings: ${won.join(", ")}, ${countedInEnglish(draws, "draw")}.`;
    },
};

const VENUES = { home: " in casa", away: " in trasferta", all: "" };
const MATCHES = ["nessuna partita", "partita", "partite"];
const POINTS = ["nessun punto", "punto", "punti"];
const WINS = ["nessuna vittoria", "vittoria", "vittorie"];
const DRAWS = ["nessun pareggio", "pareggio", "pareggi"];

const ITALIAN = {
    themes: {
        over_2_5: ["Spiccano i gol.", "L'Over 2,5 è uscito"],
        under_2_5: ["Si segna poco.", "L'Under 2,5 è uscito"],
        btts: ["Spesso segnano entrambe.", "Il Goal è uscito"],
        no_btts: ["Spesso una squadra resta a secco.", "Il No Goal è uscito"],
        over_0_5_1h: ["Si segna presto.", "C'è stato un gol nel primo tempo"],
    },
    level: "Sui gol non spicca nessun mercato.",
    opposed: "Si incontrano due tendenze opposte.",
    thin: "Le partite giocate sono ancora poche.",
    hits: ({ team, split }, { total, sample }) =>
        `in ${total} ${one(total, "partita", "partite")} su ${sample} ${club(team.name, "di")}${VENUES[split]}`,
    market: (lead, hits, league) => `${lead} ${hits.join(" e ")}${league ? ` (media del campionato: ${league})` : ""}.`,
    goals: ({ team, split, matches }, scored, conceded) =>
        `${team.name}${VENUES[split]}: ${scored} gol ${one(scored, "fatto", "fatti")} e ` +
        `${conceded} ${one(conceded, "subito", "subiti")} in ${counted(matches, MATCHES)}`,
    points: ({ team, form, formPoints }) =>
        `${counted(formPoints, POINTS)} in ${counted(form.length, MATCHES)} per ${club(team.name)}`,
    form: (points) => `Forma recente: ${points.join(", ")}.`,
    meetings({ teams, matches, wins, draws }) {
        const winner = teams[wins.indexOf(1)];
        if (matches === 1) return `Ultimo precedente: ${winner ? `vittoria ${club(winner.name, "di")}` : "pareggio"}.`;
        const won = teams.map(({ name }, side) => `${counted(wins[side], WINS)} ${club(name, "di")}`);
        return `Ultimi ${matches} precedenti: ${won.join(", ")}, ${counted(draws, DRAWS)}.`;
    },
};

export const READING_WORDS = { en: ENGLISH, it: ITALIAN };
