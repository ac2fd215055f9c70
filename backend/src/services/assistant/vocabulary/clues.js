/** Words that are no topic of their own, but tell one reading of a question from another. */
export const CLUE_WORDS = {
    balance: {
        any: `roi, yield`,
        it: `bilancio, profitto, guadagn(ato|ando), attivo, passivo, perdita, quant(o|e) ... (vinto|perso|speso), vinte,
            perse, chiuse, mi(o|a|e) (rendimento|statistiche|percentuale)`,
        en: `profit, winnings, (hit|strike|win) rate, am i (up|down), how (much|many) ... (won|lost|made), settled,
            pnl, my (record|stats|performance)`,
    },
    slipAside: {
        it: `(serve|buono|buona|consigli|consiglio|idee|qualcosa) per (la|una) [mia] (schedina|bolletta|multipla),
            (metto|mettere|metterlo|metterla|inserire) ... (schedina|bolletta|multipla)`,
        en: `(for|to|into) (my|an|a) (acca|slip|accumulator|bet builder|builder),
            (building|doing|making) (a|an) (acca|slip|accumulator|bet builder), goes in`,
    },
    need: { it: `(cosa|quanto|quanti|quante) ... (manca|mancano|serve|servono)`, en: `do i [still] need` },
    signalWord: { it: `segnal(e|i)`, en: `signal(|s)` },
    showsCards: {
        it: `estra(e|tti|tto), sventola, ammonisce, espelle, quanti (cartellini|gialli|rossi|rigori) da,
            (cartellini|gialli|rossi|rigori) (dati|mostra|assegna|tira), sever(o|i)`,
        en: `(give|gives|show|shows|hand|hands|dish|dishes) out,
            (cards|yellows|reds|bookings) ... (give|gives|show|shows|issue), strict, lenient, card happy`,
    },
    forecast: { it: `previsioni`, en: `outlook` },
    clock: {
        it: `che minuto (e|sono|siamo|stanno|sta)`,
        en: `what minute (is|are) (it|we|they|the|TEAM vs|TEAM TEAM)`,
    },
    latestOnly: { it: `ultima (partita|gara)`, en: `(last|latest) (game|match|time out)` },
    nextMatch: { it: `prossim(a|o)`, en: `next` },
    whenPlays: {
        it: `(quando|ora|chi|dove) gioca, prossima partita, risultato, ha (vinto|perso), quanto (sta|ha fatto)`,
        en: `when ... play, next (game|match), UNKNOWN (score|result|fixtures), did UNKNOWN (win|lose),
            (has|have) UNKNOWN (won|lost)`,
    },
    manyMatches: {
        it: `partite, gare, risultati, arbitri, programma`,
        en: `games, matches, fixtures, scores, SCORE, results, referees, refs`,
    },
    unknownTeam: {
        it: `(il|lo|la|l|del|dello|della|dell) UNKNOWN`,
        en: `(do|are|have) UNKNOWN, UNKNOWN (games|matches)`,
    },
    unknownPair: { any: `UNKNOWN vs UNKNOWN`, it: `UNKNOWN contro [il|la|l] UNKNOWN` },
    between: { it: `tra, fra`, en: `between` },
    addressee: { it: `tu, ti, fai, stai, sei`, en: `are you, do you` },
    timeWord: {
        it: `minut(o|i), moment(o|i) (della|di|in cui|dei), fas(e|i), frangent(e|i), presto, tardi`,
        en: `minute(|s), mins, what time, time of, stage(|s), phase(|s), early, late`,
    },
    betNoun: {
        it: `giocat(a|e), scommess(a|e), puntat(a|e), sistema, biglietto`,
        en: `bet, bets, wager(|s), treble, double, ticket`,
    },
    streak: {
        it: `non (vince|perde), imbattut(o|a), ultima (vittoria|sconfitta), senza (vincere|perdere)`,
        en: `last (win|won|lose|lost|loss|defeat), unbeaten, winless, without (a win|winning|losing)`,
    },
    about: {
        any: `info`,
        it: `parlami, raccontami, dimmi, situazione, informazioni, riepilogo, il punto, (che|cosa) sai`,
        en: `about, summary, overview, recap, information, details, look up, story, up with, like`,
    },
    mine: { it: `mi(o|a|e|ei)`, en: `my, mine` },
    either: {
        it: `(tra|fra) [il|la|l|lo] TEAM, TEAM (e|ed|o|oppure) [il|la|l|lo|del|della|dell] TEAM`,
        en: `TEAM (and|or) [the] TEAM`,
    },
    versus: { any: `vs`, it: `contro, (con|col) (il|la|l|lo|TEAM)`, en: `against, with TEAM` },
    connector: {
        it: `START [ok|si|va bene|grazie] (e|ed|ma|anche|invece|solo|pure), invece, stessa (cosa|domanda), lo stesso,
            idem`,
        en: `START [ok|okay|thanks|cool] (and|but|also|now|just|only), (what|how) about, instead,
            same (for|but|thing|question|with), (then|too|as well) END`,
    },
    pronoun: {
        it: `loro, lui, su(o|a|oi|e), (quest|quell)a (squadra|partita|gara),
            (la|lo) (danno|vedo|trasmette|trasmettono|arbitra), (della|in) (squadra|rosa)`,
        en: `they, them, their(|s), he, him, his, (that|this|the) (game|match|one), (in|for) the (team|squad),
            these 2, there END, (refs|referees|reffing|refereeing|showing|watch) it`,
    },
};
