import { KNOWN_TEAMS, clubProfile } from "../../names/clubs.js";
import { fold, foldedWords } from "../../names/fold.js";
import { KNOWN_LEAGUE_NAMES } from "../../names/leagues.js";
import { DERBIES, LEAGUE_NICKNAMES, PLACES, PLAYER_NICKNAMES, TEAM_NICKNAMES } from "../vocabulary/nicknames.js";
import { LEXICON } from "./lexicon.js";
import { createSpeller } from "./spelling.js";

/** Where a phrase can mean several things, only those of the lowest rank count. */
export const RANK = { name: 0, surname: 1, withoutData: 2, part: 3, firstName: 4 };

const PARTICLE = /^(van|von|der|den|del|dos|das|ben|ter|san|junior|jr|.{1,2})$/;
const GROUND_WORD = /^(stadio|stadium|stadion|stade|estadio|estadi|arena|comunale|municipal|the)$/;
const listed = (list) => list.split(", ");
const isTelling = (word) => word.length >= 4 && !LEXICON.has(word) && !GROUND_WORD.test(word) && !/^\d/.test(word);

function createPhraseBook(speller) {
    const phrases = new Map();
    return {
        phrases,
        find: (phrase, kind) => phrases.get(fold(phrase))?.entities.filter((entity) => entity.kind === kind) ?? [],
        add(words, entity, rank) {
            const phrase = words.join(" ");
            const held = phrases.get(phrase);
            if (!held) phrase.split(" ").forEach((word) => speller.learn(word, entity.kind));
            if (!held || rank < held.rank) phrases.set(phrase, { rank, entities: [entity] });
            else if (rank === held.rank && !held.entities.includes(entity)) held.entities.push(entity);
        },
    };
}

function addTeam(book, entity, names, rank) {
    for (const { words, allWords, compact, squad } of names.map((name) => clubProfile(name).spellings[0])) {
        // "Juventus" alone means the first team, not the women's or the youth side.
        if (squad) continue;
        [allWords, words, [compact]].forEach((spelling) => book.add(spelling, entity, rank));
    }
    names.forEach((name) => book.add(foldedWords(name), entity, rank));
    if (entity.id)
        foldedWords(entity.name)
            .filter(isTelling)
            .forEach((word) => book.add([word], entity, RANK.part));
}

function addTeams(book, teams) {
    for (const { id, name, aliases } of teams) addTeam(book, { kind: "team", id, name }, [name, ...aliases], RANK.name);
    for (const { names, nicknames } of KNOWN_TEAMS) {
        addTeam(book, { kind: "team", id: null, name: names[0] }, [...names, ...nicknames], RANK.withoutData);
    }
    addNicknames(book, TEAM_NICKNAMES, "team");
    for (const [names, clubs] of Object.entries(DERBIES)) {
        const sides = listed(clubs).map((club) => book.find(club, "team"));
        listed(names).forEach((name) => book.add([name], { kind: "derby", sides }, RANK.name));
    }
}

function addLeagues(book, leagues) {
    for (const { id, name, aliases } of leagues) {
        const entity = { kind: "league", id, name };
        aliases.forEach((alias) => book.add([alias], entity, RANK.name));
    }
    KNOWN_LEAGUE_NAMES.forEach((name) => book.add([name], { kind: "league", id: null, name }, RANK.withoutData));
    addNicknames(book, LEAGUE_NICKNAMES, "league");
}

function addNicknames(book, nicknames, kind) {
    for (const [name, list] of Object.entries(nicknames)) {
        const found = book.find(name, kind);
        for (const entity of found.length ? found : [{ kind, id: null, name }]) {
            listed(list).forEach((nickname) =>
                book.add([nickname], entity, entity.id ? RANK.surname : RANK.withoutData),
            );
        }
    }
}

function addPerson(book, entity) {
    const words = foldedWords(entity.name);
    const [first, ...rest] = words;
    book.add(words, entity, RANK.surname);
    for (const [at, word] of rest.entries()) {
        const surname = rest.slice(at);
        if (surname.every((part) => PARTICLE.test(part))) break;
        [surname, [surname.join("")], [first, ...surname], [...surname, first]].forEach((form) =>
            book.add(form, entity, RANK.surname),
        );
        if (!PARTICLE.test(word)) [[word], [first, word]].forEach((form) => book.add(form, entity, RANK.part));
    }
    if (rest.length && !PARTICLE.test(first)) book.add([first], entity, RANK.firstName);
}

function addPlaces(book) {
    for (const [names, clubs] of Object.entries(PLACES)) {
        const teamIds = listed(clubs).flatMap((club) => book.find(club, "team").flatMap(({ id }) => id ?? []));
        listed(names).forEach((name) => book.add([name], { kind: "stadium", name, teamIds }, RANK.surname));
    }
}

function addStadium(book, entity) {
    const words = foldedWords(entity.name);
    const shortName = words.filter((word) => !GROUND_WORD.test(word));
    [words, shortName].forEach((form) => book.add(form, entity, RANK.withoutData));
    words.filter(isTelling).forEach((word) => book.add([word], entity, RANK.part));
}

/**
 * Every phrase that names a team or a league, and a speller that knows their words.
 * `learn` adds players, referees and stadiums, and may be given the same ones again.
 */
export function createGazetteer({ teams, leagues }) {
    const speller = createSpeller();
    const book = createPhraseBook(speller);
    const learnt = new Map();
    addTeams(book, teams);
    addLeagues(book, leagues);
    addPlaces(book);

    function remember(entity, add) {
        const key = `${entity.kind} ${entity.id} ${entity.name}`;
        if (learnt.has(key)) return Object.assign(learnt.get(key), entity);
        learnt.set(key, entity);
        add(book, entity);
    }

    function learn({ players = [], referees = [], stadiums = [] }) {
        players.forEach(({ id, name, teamId }) => remember({ kind: "player", id, name, teamId }, addPerson));
        referees.forEach(({ id, name }) => remember({ kind: "referee", id, name }, addPerson));
        stadiums.forEach(({ name, teamIds }) => remember({ kind: "stadium", name, teamIds }, addStadium));
        addNicknames(book, PLAYER_NICKNAMES, "player");
    }

    return { phrases: book.phrases, respell: speller.respell, learn };
}
