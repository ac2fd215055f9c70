const NEGATIONS_EN = "not|never|dont|doesnt|didnt|hasnt|havent";
const NEGATABLE_MARKETS = "over|under|OVER|UNDER|BTTS";

/** Words that are no topic of their own, but tell one reading of a question from another. */
export const CLUE_WORDS = {
    balance: {
        any: `roi, yield`,
        it: `bilancio, profitto, guadagn(ato|ando), attivo, passivo, sono sotto, perdita,
            quant(o|e) ... (vinto|perso|speso), vinte,
            perse, chiuse, mi(o|a|e) (rendimento|statistiche|percentuale)`,
        en: `profit, winnings, (hit|strike|win) rate, am i (up|down), how (much|many) ... (won|lost|made), settled,
            pnl, my p vs l, my (record|stats|performance)`,
    },
    /** A breakdown of the user's own results, which the Performance screen shows. */
    slipBreakdown: {
        it: `(mercat(o|i)|campionat(o|i)|quote) ... (vado|vinco|perdo|guadagno)`,
        en: `(market|markets|league|leagues) (am|do) i, my (best|worst) (market|markets|league|leagues)`,
    },
    slipAside: {
        it: `(serve|buon(o|a|e|i)|consigli|consiglio|idee|qualcosa|partit(a|e)) per (la|una) [mia] (schedina|
            bolletta|multipla),
            (metto|mettere|metterlo|metterla|inserire) ... (schedina|bolletta|multipla),
            (facendo|preparando|compilando|preparo) (la|una) (schedina|bolletta|multipla)`,
        en: `(for|to|into) (my|an|a) (acca|slip|accumulator|bet builder|builder),
            (building|doing|making) (a|an) (acca|slip|accumulator|bet builder), goes in`,
    },
    need: {
        it: `(cosa|quanto|quanti|quante) ... (manca|mancano|serve|servono)`,
        en: `do i [still] need, happened to my`,
    },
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
        it: `minut(o|i), moment(o|i) (della|di|in cui|dei), fas(e|i), frangent(e|i), presto, tardi, alla fine,
            START [il|la|l|lo] [TEAM] quando, che UNKNOWN (di|della) (gara|partita)`,
        en: `minute(|s), mins, what time, time of, stage(|s), phase(|s), early, late, START when,
            at the (start|end), half hour,
            (which|what) UNKNOWN of [the] (game|match)`,
    },
    betNoun: {
        it: `giocat(a|e), scommess(a|e), puntat(a|e), sistema, biglietto`,
        en: `bet, bets, wager(|s), treble, double, ticket`,
    },
    streak: {
        it: `non (vince|perde), imbattut(o|a), ultima (vittoria|sconfitta), senza (vincere|perdere)`,
        en: `last (win|won|lose|lost|loss|defeat), unbeaten, winless, without (a win|winning|losing)`,
    },
    goalsAndAssists: {
        it: `(gol|goal|reti) (e|ed|plus) assist`,
        en: `goals (and|vs|plus) assists, goal (involvements|contributions)`,
    },
    lastGoal: {
        it: `ultimo gol, da (quanto|quando|quante) ... BLANK, IDIOM BLANK`,
        en: `last (score|scored|goal), goal drought, since PLAYER scored`,
    },
    consecutive: {
        it: `di fila, consecutiv(e|i), striscia, (viene|vengono) da quante, serie di (vittorie|sconfitte|pareggi)`,
        en: `in a row, on the (bounce|trot|spin), streak, (winning|losing) run, consecutive,
            straight (wins|defeats|losses|draws)`,
    },
    negatedMarket: {
        it: `non [ha|hanno|e|sono] [mai] [fa|fanno|fatto|esce|uscito|finisce|finiscono|finite|chiuso|andate] [mai]
            [in|il|l] (${NEGATABLE_MARKETS}), senza [il|l] (${NEGATABLE_MARKETS}),
            (${NEGATABLE_MARKETS}) [#] non (esce|e uscito)`,
        en: `(${NEGATIONS_EN}|without|fail to|failed to) [go|gone|going|hit|land|have|had|see|seen|end|finish]
            (${NEGATABLE_MARKETS}), (${NEGATABLE_MARKETS}) [#] (${NEGATIONS_EN}) (land|landed|hit)`,
    },
    negatedResult: {
        it: `non [ha|hanno] (vinto|vince|vincono|perso|perde|perdono|pareggiato|pareggia)`,
        en: `(${NEGATIONS_EN}|fail to|failed to) (win|won|lose|lost|draw|drawn), avoid(|ed) defeat`,
    },
    negatedSubject: {
        it: `(chi|squadra|squadre|giocatore|giocatori) [che] non`,
        en: `(who|team|teams|side|sides|player|players) [that] [has|have|do|does] (${NEGATIONS_EN}|rarely)`,
    },
    /** Subsets of matches, and combined outcomes, that the engine cannot select. */
    unsupportedCondition: {
        it: `REFEREE ... (con|contro|arbitrato) [il|la|l|lo] TEAM,
            senza PLAYER, con PLAYER in campo, contro le (piccole|grandi|big|prime|ultime|neopromosse),
            (quando|se|dopo essere) ... in (vantaggio|svantaggio) ... (vince|perde|pareggia), rimont(a|e),
            di scarto, (vittoria|sconfitta) piu (larga|netta|pesante), girone [di|d] (andata|ritorno),
            prime # (giornate|partite), dopo (la sosta|le coppe|una sconfitta|una vittoria),
            (vince|vinto|vittoria) [e|con|plus] (${NEGATABLE_MARKETS}|CLEANSHEET)`,
        en: `REFEREE ... (with|against|reffed|refereed) TEAM,
            without PLAYER, when PLAYER (plays|starts), (against|vs) [the] (top|bottom|big) (#|half|teams|sides),
            (when|after|if) ... (go|going) (behind|ahead), (come|came|comes) from behind, comeback(|s),
            (win|wins|won|lose|lost) by #, winning margin, (biggest|heaviest) (win|defeat|loss),
            first # (games|matches), after (a defeat|a loss|a win|the international break),
            (win|wins|won) [and|with|plus] (${NEGATABLE_MARKETS}|CLEANSHEET), BTTS (and|plus) win`,
    },
    roundNumber: { it: `# giornata, giornata [numero] # (END|di|del|della)`, en: `(matchday|gameweek|round) #` },
    scoreline: {
        it: `(vinto|vince|perso|perde|finite|quanti) [per] (1|2|3|4) [a] (0|1|2|3)`,
        en: `(win|wins|won|lose|lost|end|ended|many) (1|2|3|4) (0|1|2|3|nil)`,
    },
    about: {
        any: `info`,
        it: `parlami, raccont(i|ami), stato, dimmi, situazione, informazioni, riepilogo, il punto, (che|cosa) sai,
            come ha giocato`,
        en: `about, summary, overview, recap, information, details, look up, story, state, (up|wrong) with, like,
            how did PLAYER play`,
    },
    openQuestion: { it: `dove, quando, (chi|qual) e`, en: `where, when, who is` },
    opensWithWho: { it: `START chi`, en: `START who` },
    why: { it: `START [ma] (perche|come mai)`, en: `START [but] (why|how come)` },
    scheduleQuestion: {
        it: `che ora, orari(|o), calendario, in campo, (con|contro) chi, avversari(o|a), (quando|dove) ... gioca`,
        en: `what (time|day|date), schedule, in action, up against, (when|where|who) ... (play|playing)`,
    },
    mine: { it: `mi(o|a|e|ei)`, en: `my, mine, am i` },
    either: {
        it: `(tra|fra) [il|la|l|lo] TEAM, TEAM (e|ed|o|oppure) [il|la|l|lo|del|della|dell] TEAM,
            TEAM ... (piu|meno) ... (del|dello|della|dell) TEAM`,
        en: `TEAM (and|or) [the] TEAM, than [the] TEAM`,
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
