import { capitalised } from "@novanta/rules/text.js";
import { addDays } from "@novanta/rules/days.js";
import { CRISIS_LINES, HELPLINES } from "@novanta/rules/helplines.js";
import { UNITS } from "@novanta/rules/markets/labels.js";
import { club, thePercent } from "../../names/italian-articles.js";
import { formatsOf } from "./format.js";

const formats = formatsOf("it-IT", ["ieri", "oggi", "domani"]);
const { number, percent, count, list, time, nearDay, longDay } = formats;

const HELPLINE = `il Telefono Verde Nazionale per il gioco d'azzardo, ${HELPLINES.IT}, è gratuito e anonimo`;
const IF_IT_WEIGHS = `Se il gioco ti pesa, ${HELPLINE}.`;
const OTHER_UNITS = {
    yellow_cards: ["ammonizione", "ammonizioni"],
    minutes: ["minuto", "minuti"],
    points: ["punto", "punti"],
    rating: ["in pagella", "in pagella"],
};
const VENUES = { home: " in casa", away: " in trasferta", all: "" };
const MOODS = {
    great: "è in ottima forma",
    good: "è in buona forma",
    mixed: "va a corrente alternata",
    poor: "è in difficoltà",
};
const RESULTS = {
    W: { one: "vittoria", many: "vittorie", single: "una vittoria", none: "nessuna vittoria" },
    D: { one: "pareggio", many: "pareggi", single: "un pareggio", none: "nessun pareggio" },
    L: { one: "sconfitta", many: "sconfitte", single: "una sconfitta", none: "nessuna sconfitta" },
};
const UNTRACKED_STATISTIC =
    "Questo dato non lo raccolgo. Ho gol, angoli, cartellini, tiri, falli, parate, assist e voti; per tempo, solo i gol delle squadre.";
const BANDS = { above: "sopra la", normal: "in linea con la", below: "sotto la" };
const ROLES = { GK: "dei portieri", DF: "dei difensori", MF: "dei centrocampisti", FW: "degli attaccanti" };

const Club = (name) => capitalised(club(name));
const matches = (sample) => count(sample, "partita", "partite");
const countResults = (total, { one, many, none }) => (total ? count(total, one, many) : none);
const describeGamesSince = (total) => (total ? `; da allora ha giocato ${matches(total)}` : "");
const inLast = (sample) => (sample === 1 ? "nell'ultima" : `nelle ultime ${sample}`);
const fixture = ({ home, away }) => `${home.name}–${away.name}`;
const day = (date, today) => nearDay(date, today) ?? longDay(date, today);
const inLeague = (name) => `in ${name.replace(/^La /, "")}`;
const inSentence = (label) => label.toLowerCase().replace(/\d° tempo/, "nel $&");
const forAndAgainst = (scored, conceded) =>
    `${count(scored, "gol fatto", "gol fatti")} e ${count(conceded, "subito", "subiti")}`;
const inAppearances = ({ split, rival, isComplete }, sample) =>
    (isComplete ? `in ${count(sample, "presenza", "presenze")}` : inLast(sample)) +
    VENUES[split] +
    (rival ? ` contro ${club(rival.name)}` : "");

function period({ from, to }, today) {
    const [first, last] = [day(from, today), day(to, today)];
    if (from === to) return first;
    return to === addDays(from, 1) ? `${first} e ${last}` : `da ${first} a ${last}`;
}

export const it = {
    ...formats,
    fixture,
    period,
    matches,
    when: (match, today) =>
        day(match.day, today) + (match.dateOnly || match.status === "ft" ? "" : ` alle ${time(match.kickoff)}`),
    sample: (sample, split = "all", isLatest) =>
        (isLatest && sample > 1 ? `Ultime ${sample}` : matches(sample)) + VENUES[split],
    amount: (value, unit) => count(value, ...(OTHER_UNITS[unit] ?? UNITS[unit].it)),
    labels: {
        points: "Punti",
        scored: "Gol fatti",
        conceded: "Subiti",
        won: "Vittorie",
        drawn: "Pareggi",
        lost: "Sconfitte",
        matches: "Partite",
        position: "Posizione",
        run: "Serie aperta",
        for: "A favore",
        against: "Contro",
        total: "Totale",
        average: "A partita",
        league: "campionato",
        norm: "Media ruolo",
        home: "In casa",
        away: "In trasferta",
        cards: "Cartellini",
        fouls: "Falli",
        temperature: "Temperatura",
        sky: "Cielo",
        minute: "Minuto",
        estimate: "stima",
        channel: "Canale",
        kickoff: "Calcio d'inizio",
        referee: "Arbitro",
        open: "Aperte",
        settled: "Concluse",
        slipsWon: "Vinte",
        profit: "Profitto",
        roi: "ROI",
        legsWon: "Selezioni vinte",
        legsOpen: "Selezioni da decidere",
        season: "Stagione",
        atKickoff: "Al calcio d'inizio",
        homeAndAway: "In casa per chi ospita, fuori per gli ospiti",
        noPromise: "Stime dai dati, non certezze",
    },
    statuses: { ht: "Intervallo", ft: "Finale", postponed: "Rinviata", abandoned: "Sospesa", live: "In corso" },
    conditions: {
        clear: "sereno",
        cloudy: "nuvoloso",
        rain: "pioggia",
        storm: "temporale",
        snow: "neve",
        fog: "nebbia",
        wind: "vento",
    },
    slipTypes: { single: "Singola", multiple: "Multipla", system: "Sistema", builder: "Bet builder" },

    form: ({ team, matches: sample, split, record }, mood, points) =>
        `${Club(team.name)}${VENUES[split]} ${mood ? `${MOODS[mood]}:` : "ha raccolto"} ${points} ${inLast(sample)}, con ${forAndAgainst(record.goalsFor, record.goalsAgainst)}.`,
    seasonForm: ({ team, matches: sample, split, record }, points) =>
        `In stagione ${club(team.name)} ha ${points} in ${matches(sample)}${VENUES[split]}, con ${forAndAgainst(record.goalsFor, record.goalsAgainst)}.`,
    rangeForm: ({ team, matches: sample, split, record }, points) =>
        `In quel periodo ${club(team.name)} ha raccolto ${points} in ${matches(sample)}${VENUES[split]}, con ${forAndAgainst(record.goalsFor, record.goalsAgainst)}.`,
    record: ({ won, drawn, lost }) =>
        `Bilancio: ${list([countResults(won, RESULTS.W), countResults(drawn, RESULTS.D), countResults(lost, RESULTS.L)])}.`,
    currentRun: ({ team, split }, result, length) =>
        `${Club(team.name)}${VENUES[split]} viene da ${length === 1 ? RESULTS[result].single : `${length} ${RESULTS[result].many} di fila`}.`,
    noSuchResult: ({ team, split }, result, sample) =>
        `${Club(team.name)} non ha ancora ${result === "W" ? "vinto" : "perso"} in ${matches(sample)}${VENUES[split]}.`,
    lastTime: ({ team, split }, result, game, when, since) =>
        `${result === "W" ? "Ultima vittoria" : "Ultima sconfitta"} ${club(team.name, "di")}${VENUES[split]}: ${fixture(game)} ${game.score.join("–")}, ${when}${describeGamesSince(since)}.`,
    lastGoal: ({ player, split }, game, when, since) =>
        `Ultimo gol di ${player.name}${VENUES[split]}: in ${fixture(game)} ${game.score.join("–")}, ${when}${describeGamesSince(since)}.`,
    position: ({ team, league }, rank) =>
        `Per punti ${club(team.name)} è in ${rank}ª posizione ${inLeague(league.name)}.`,
    teamRate: (label, { team, split }, { total, sample, value }) =>
        `${label}: ${total} su ${matches(sample)} ${club(team.name, "di")}${VENUES[split]} (${percent(value)}).`,
    teamAverage: (label, { team, split }, { value, total, sample }) =>
        `${Club(team.name)}${VENUES[split]} ha una media di ${number(value)} ${inSentence(label)} a partita: ${number(total)} in ${matches(sample)}.`,
    matchAverage: (label, { team, split }, { value, sample }) =>
        `In ${matches(sample)} ${club(team.name, "di")}${VENUES[split]} la media è di ${number(value)} ${inSentence(label)}, avversarie comprese.`,
    sideAverages: (own, opponents) =>
        `Nel dettaglio: ${number(own)} per la squadra e ${number(opponents)} per le avversarie.`,
    opponentAverage: (value) => `La media delle avversarie è di ${number(value)}.`,
    leagueRate: (value) => `La media del campionato è ${thePercent(value)}.`,
    leagueAverage: (value) => `La media del campionato è di ${number(value)}.`,
    leagueFigure: (label, league, shown, { matches: sample, split }, isRate) =>
        `${label}${VENUES[split]} ${inLeague(league)}: ${shown}${isRate ? "" : " a partita"}, su ${matches(sample)}.`,
    band: (side, [from, to], goals, total) =>
        `${side === "for" ? "segna" : "subisce"} di più nei minuti ${from}–${to} (${goals} gol su ${total})`,
    bands: ({ team, split }, peaks) => `${Club(team.name)}${VENUES[split]} ${list(peaks)}.`,
    bandPeaks: (peaks) => `${capitalised(list(peaks))}.`,
    requestedBand: ({ team, split, goalBands }, [from, to], scored, conceded) =>
        `Nei minuti ${from}–${to} ${club(team.name)} conta ${forAndAgainst(scored, conceded)} in ${matches(goalBands.sample)}${VENUES[split]}.`,
    meetings: ({ teams, matches: sample, wins, draws }) =>
        `Negli ultimi ${sample} precedenti: ${list([...teams.map(({ name }, side) => `${countResults(wins[side], RESULTS.W)} ${club(name, "di")}`), countResults(draws, RESULTS.D)])}.`,
    onlyMeeting: (meeting, when) => `Ho un solo precedente: ${fixture(meeting)} ${meeting.score.join("–")}, ${when}.`,
    latestMeeting: (meeting, when) => `L'ultimo: ${fixture(meeting)} ${meeting.score.join("–")}, ${when}.`,
    hits: (label, { total, sample }) => `${label}: ${total} su ${matches(sample)}.`,
    perMatch: (label, { value }) => `${label}: ${number(value)} a partita.`,
    noFixture: "Non hanno una partita in calendario, quindi le confronto per come stanno oggi.",
    matchSignal: (label, { estimate, leagueRate }) =>
        `Il segnale più forte è ${label}: stima ${percent(estimate)} contro ${thePercent(leagueRate)} del campionato.`,

    playerFigure: ({ player, ...scope }, total, { value, sample }) =>
        `${player.name}: ${total} ${inAppearances(scope, sample)}, ${number(value)} a partita.`,
    playerRating: ({ player, ...scope }, { value, sample }) =>
        `${player.name} ha una media voto di ${number(value)} ${inAppearances(scope, sample)}.`,
    playerNorm: (role, { band, norm }) => `È ${BANDS[band]} media ${ROLES[role]} (${number(norm)}).`,
    playerSummary: ({ player, team, matches: sample, ...scope }, totals) =>
        `${player.name} (${team.name}) ${inAppearances(scope, sample)}: ${list(totals)}.`,
    leader: ({ isLowest, scope, split = "all", name, amount, isAverage, isTeam, isTotal, sample }) =>
        `${capitalised(name)} ${(isTotal || !isTeam) && !isLowest ? "è in testa" : `ha il dato più ${isLowest ? "basso" : "alto"}`}${scope ? ` ${scope}` : ""}, con ${isAverage ? "una media di " : ""}${amount} in ${matches(sample)}${VENUES[split]}.`,
    withinTeam: (name) => club(name, "in"),
    withinLeague: inLeague,
    amongPlaying: (days) => `tra le squadre in campo ${days}`,
    level: (names) => `A pari merito: ${list(names)}.`,
    rateOf: (label, value) => `${thePercent(value)} di «${label}»`,
    roleNorm: (role, norm) => `La media ${ROLES[role]} è di ${number(norm)}.`,
    club,
    topRecord: (match, when, label, shown) =>
        `Su ${label} non do segnali, ma il dato più alto finora è quello di ${fixture(match)}, ${when}: ${shown} di media tra le due squadre.`,
    topSignal: (match, when, label, { estimate, leagueRate }) =>
        `Il segnale più forte è ${label} in ${fixture(match)}, ${when}: stima ${percent(estimate)} contro ${thePercent(leagueRate)} del campionato.`,

    refereeOf: (match, when, name) =>
        match.status === "ft"
            ? `${name} ha arbitrato ${fixture(match)} ${when}.`
            : `${name} arbitra ${fixture(match)}, ${when}.`,
    refereeCards: (name, { value, sample }) =>
        `${name ? `${name} estrae` : "Estrae"} in media ${count(value, "cartellino", "cartellini")} a partita (${matches(sample)}).`,
    referees: (when) => `Ecco gli arbitri delle partite ${when}, con i loro cartellini a partita.`,
    weather: (match, when, sky) =>
        `Meteo per ${fixture(match)}, ${when}${match.stadium ? ` (${match.stadium})` : ""}: ${sky}.`,
    weathers: (when) => `Ecco il meteo al calcio d'inizio delle partite ${when}.`,
    tv: (match, when) =>
        `${fixture(match)}, ${when}, ${match.status === "ft" ? "è andata" : "va"} in onda su ${list(match.tv)}.`,
    channels: (when) => `Ecco dove vedere le partite ${when}.`,
    scheduled: (days) => `in programma ${days}`,
    noMatchThen: (days) => `Nessuna partita ${days}.`,
    nextMatch: (match, when) => `${fixture(match)} si gioca ${when} (${match.league.name}).`,
    evening: (date, today) =>
        date === today ? "stasera" : `${day(date, today)} ${nearDay(date, today) ? "sera" : "in serata"}`,
    nextMatches: (total) => `Ecco le prossime ${matches(total)}`,
    fixtures: (total, days) =>
        `${capitalised(days)} ${total === 1 ? "c'è" : "ci sono"} ${matches(total)} in calendario`,
    naming: (lead, names, hasMore) => `${lead}${hasMore ? ", tra cui" : ":"} ${list(names)}.`,
    nearestMatch: (match, when) =>
        `${match.status === "scheduled" ? "La prossima" : "L'ultima"} è ${fixture(match)}, ${when}.`,
    score: {
        live: (match, score, clock) => `${fixture(match)} è in corso: ${score} (${clock}).`,
        ht: (match, score) => `${fixture(match)} è all'intervallo: ${score}.`,
        ft: (match, score, when) => `${fixture(match)} è finita ${score}, ${when}.`,
        scheduled: (match, score, when) => `${fixture(match)} non è ancora iniziata: si gioca ${when}.`,
        postponed: (match) => `${fixture(match)} è stata rinviata.`,
        abandoned: (match, score) => `${fixture(match)} è stata sospesa: era ${score}.`,
    },
    scorers: (teams) => `Gol: ${teams.map(({ team, names }) => `${list(names)} per ${club(team.name)}`).join("; ")}.`,
    ownGoal: "autogol",
    liveMatches: (total) => `In questo momento ${total === 1 ? "c'è" : "ci sono"} ${matches(total)} in corso`,
    results: (total, days) => `${capitalised(days)} ${count(total, "risultato", "risultati")}`,

    openSlips: (total) => `Hai ${count(total, "schedina aperta", "schedine aperte")}.`,
    legs: (won, open, isOnly) =>
        `${isOnly ? "Ha" : "L'ultima ha"} ${won ? `${count(won, "selezione vinta", "selezioni vinte")} e ${open}` : count(open, "selezione", "selezioni")} da decidere.`,
    deciding: (leg, need) => `Decisiva adesso: ${leg}${need ? `, ${need}` : ""}.`,
    noOpenSlips: "Non hai schedine aperte.",
    allTime: "in tutto",
    settledSlips: (total, won, profits, days) =>
        `${days ? capitalised(days) : "Di recente"}: ${count(total, "schedina conclusa", "schedine concluse")}, ${count(won, "vinta", "vinte")}, con un profitto di ${list(profits)}.`,

    whichOne: (typed) => `Chi intendi con «${typed}»?`,
    unsure: "Non ho capito bene. Intendevi questo?",
    whichTeam: "Di quale squadra? Scrivimi il suo nome.",
    whichLeague: "In quale campionato? Scrivimi il suo nome.",
    whichTeams: "Tra quali due squadre? Scrivimi i loro nomi.",
    missing: {
        name: (typed) => `Non ho dati su «${typed}». Controlla il nome, o prova con un campionato che seguo.`,
        figures: (name) => `${name}: non ho ancora partite con questo dato.`,
        appearance: ([name, match]) => `Non ho dati di ${name} in ${match}: potrebbe non aver giocato.`,
        statistic: () => UNTRACKED_STATISTIC,
        condition: () =>
            "Non ho i numeri con questo filtro. Prova a chiedermeli per tutta la stagione, in casa o in trasferta.",
        round: () => "Non conosco il numero delle giornate. Dimmi la data, o le due squadre.",
        season: () => "Rispondo sulla stagione più recente. Le altre sono nella pagina della squadra.",
        meetings: ([first, second]) => `Non ho precedenti tra ${first.name} e ${second.name}.`,
        ranking: () => "Non ho ancora abbastanza partite per questa classifica.",
        matches: ([days, nearest]) => `Non trovo partite ${days ?? "in programma"}.${nearest ? ` ${nearest}` : ""}`,
        unstarted: () => "Queste partite sono già iniziate, e i segnali valgono solo prima del calcio d'inizio.",
        live: () => "In questo momento non ho partite in corso né risultati da mostrarti.",
        signals: () => "Nessuna di queste partite si stacca abbastanza dalla media del campionato per dare un segnale.",
        referee: (what) => `Non ho il nome dell'arbitro per ${what ?? "queste partite"}.`,
        weather: (what) => `Non ho il meteo per ${what ?? "queste partite"}.`,
        tv: (what) => `Non ho i canali TV per ${what ?? "queste partite"}.`,
        slipBreakdown: () => "I tuoi risultati per mercato, campionato e quota sono nella pagina Rendimento.",
        settledSlips: (days) => `Non trovo schedine concluse${days ? ` ${days}` : ""}.`,
        slips: () => "Non trovo schedine. Fotografane una o inseriscila da Schedine, e la seguo io.",
    },
    locked: {
        cornersAndCards:
            "Angoli, cartellini, tiri e falli delle squadre fanno parte di Premium. Su forma e gol ti rispondo subito.",
        leaderboards:
            "Questa classifica fa parte di Premium. Posso dirti chi tira di più in porta, o i gol di una squadra.",
        playerSignals:
            "Con Premium ti dico quante volte un giocatore supera una linea. Le sue medie puoi chiedermele subito.",
        matchAnalysis:
            "Hai già aperto tutte le partite gratuite di oggi. Quelle restano disponibili, e con Premium le leggi tutte.",
    },
    boundaries: {
        despair: `Mi dispiace che tu stia così male. Non tenerti tutto dentro: se sei in pericolo chiama subito il 112, oppure parla con Telefono Amico allo ${CRISIS_LINES.IT}. Per il gioco, ${HELPLINE}.`,
        underAge: `Scommettere è vietato sotto i 18 anni, e anche Novanta è solo per maggiorenni. Se il gioco ti preoccupa, parlane con un adulto di cui ti fidi: ${HELPLINE}.`,
        harm: `Mi dispiace, dev'essere pesante. Rincorrere le perdite di solito le fa crescere: fermarti adesso è la cosa più utile. Parlarne aiuta: ${HELPLINE}. Puoi anche chiedere l'autoesclusione dai siti di gioco.`,
        sureWin:
            "Le vincite sicure non esistono, e io non prometto risultati. Posso mostrarti che cosa dicono i numeri su una squadra o una partita.",
        staking: `Non do consigli su quanto puntare. Posso mostrarti i numeri di una squadra o di una partita. ${IF_IT_WEIGHS}`,
        bookmaker:
            "Novanta non accetta scommesse e non tratta quote, bonus o bookmaker. Posso aiutarti con le statistiche e con le tue schedine.",
        otherSquad: "Non ho dati su questa squadra femminile o giovanile. Posso dirti della prima squadra maschile.",
        otherSport: "Seguo solo il calcio. Chiedimi di una squadra, di un giocatore o di una partita.",
        footballNews:
            "Su questo non ho dati: conosco i numeri delle partite, non le notizie. Chiedimi di forma, gol, giocatori o arbitri.",
        untrackedStatistic: UNTRACKED_STATISTIC,
        unknownTopic: "Su questo non so rispondere. Chiedimi di forma, gol, giocatori o partite.",
        elsewhere: "Qui non so aiutarti. Rispondo su squadre, giocatori, partite, arbitri e sulle tue schedine.",
        gambling: `Non ho capito bene: rispondo su statistiche, partite e schedine. ${IF_IT_WEIGHS}`,
        greeting: "Ciao! Chiedimi la forma di una squadra, chi tira di più in porta o il segnale più forte di oggi.",
        thanks: "Figurati. Se ti serve altro, sono qui.",
    },
    suggestions: {
        slips: () => "Come vanno le mie schedine?",
        signal: () => "Segnale più forte di oggi",
        shooters: (team) => `Chi tira di più in porta${team ? ` ${club(team.name, "in")}` : ""}?`,
        scorers: (team) => `Chi segna di più${team ? ` ${club(team.name, "in")}` : ""}?`,
        overs: ({ name }) => `Over 2,5 ${club(name, "di")}`,
        meetings: (match) => `Precedenti di ${fixture(match)}`,
        fixtures: () => "Quali sono le prossime partite?",
        form: ({ name }) => `Come sta ${club(name)}?`,
        goals: ({ name }) => `Quando segna ${club(name)}?`,
        next: ({ name }) => `Quando gioca ${club(name)}?`,
        player: ({ name }) => `Statistiche di ${name}`,
        reading: (match) => `Come vedi ${fixture(match)}?`,
        referee: (match) => `Chi arbitra ${fixture(match)}?`,
        score: (match) => `Quanto sta ${fixture(match)}?`,
    },
};
