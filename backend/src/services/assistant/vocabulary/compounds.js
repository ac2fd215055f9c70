/**
 * Phrases whose words mean something else alone: "primo tempo" is not the weather, "over the last" is no market.
 * They are read first and in this order, and later patterns see their words as the concept's name in capitals.
 */
export const COMPOUNDS = {
    idiom: {
        it: `per favore, per piacere, piu o meno, a che punto (e|sono), in (grado|generale), ci vediamo,
            piu (recent(e|i)|tardi), da quanto tempo, punt(o|i) debol(e|i), aria tira, (fare|far|fara) risultato,
            tira fuori, mi sento (fortunat|ispirat|fiducios)(o|a), stuf(o|a) di aspettare, lasciato a piedi,
            le cifre (del|della|delle|dei|di)`,
        en: `over (the|their|his|its|this|last|past|recent), under (the|pressure), most recent, most recently,
            on the cards, (today|tonight|tomorrow|weekend|saturday|sunday|full|football) card,
            LEAGUE card (for|on|this|today|tonight|tomorrow),
            (player|players|one|ones) to watch, into account,
            turn(|ed|ing) (a|the) corner, get a result, slip(|s|ped) up, red hot, sick of waiting,
            i feel (lucky|good|confident), i feel like a (bet|flutter|punt)`,
    },
    slip: { en: `(acca|slip|bet|leg|treble)(|s) in trouble, have i lost (a|my|the|that) (bet|leg)` },
    conceded: { en: `(give|gives|giving|gave) away` },
    kickOff: {
        it: `(calcio|fischio) (d|di) inizio, (calcio|fischio) (dinizio|iniziale)`,
        en: `kick(|s|ing) off, kick offs, kickoff(|s), ko time, (is|time) [the] ko, NAME ko`,
    },
    tv: { it: `(che|quale) rete` },
    reading: { it: `analisi tattica` },
    unsupportedCondition: { it: `in (primavera|estate|autunno|inverno)` },
    score: { en: `(latest|current|final|the|all|football|footy) scores, LEAGUE scores END` },
    realTime: { it: `tempo reale`, en: `real time, in play, (game|match|it) over [yet|now] END` },
    halves: {
        it: `(primo|1) [tempo] (o|e|oppure|vs|che) [nel|il|al|nella] (secondo tempo|2 tempo|secondo|ripresa),
            (secondo tempo|ripresa) (o|che) nel primo, in (quale|che) tempo, (quale|quali) dei 2 tempi, per tempo`,
        en: `(first|1st) [half] (or|and|vs|than) [in] [the] (second|2nd) half,
            (first|1st) half or [the] (second|2nd), (second|2nd) half (or|than) [in] [the] first,
            (which|what|by|per) half, before or after (the break|half time)`,
    },
    form: { it: `in ripresa, fuori forma, (serie|striscia) (positiva|negativa|aperta), si e ripresa` },
    goalTiming: {
        it: `(prima|dopo|a ridosso) (dell|l) intervallo,
            (fine|inizio|finale|avvio) [del|di|della] (primo tempo|secondo tempo|ripresa)`,
        en: `(just before|just after|around) (half time|halftime|ht|the break|the interval),
            (start|end) of [the] (first|second) half, (first|last|final|opening) half hour`,
    },
    untrackedMarket: {
        it: `risultat(o|i) esatt(o|i), parziale finale, pari [o] dispari, prim(o|i) marcator(e|i),
            segna(|no) per prim(a|o|i|e), segna prima [il|la|l|lo] TEAM, (quale|che) campionato (ha|fa)`,
        en: `(correct|exact) score(|s|line), half time full time, odd [or] even, first (goalscorer|scorer|goal scorer),
            scor(e|es|ed|ing) first END, (which|what) league (has|gets)`,
        any: `ht ft`,
    },
    untrackedStatistic: {
        it: `gol attesi, fuori gioco, (gol|goal|colpi|colpo|segna) di (testa|destro|sinistro), [da] fuori area,
            (gol|goal|tiri) da fuori, (gol|goal|segna) (su|da) (corner|angolo|calcio d angolo), calci piazzati,
            (palla|palle) inattiv(a|e), calci(|o) di (rigore|punizione)`,
        en: `expected (goals|assists), throw in(|s), (free|goal|spot) kick(|s), own goal(|s),
            (goals|score) from corners`,
    },
    footballNews: { it: `(gioca|giochera|chi c e|chi va) in porta`, en: `(is|plays|starts|playing|be) in goal` },
    assists: { it: `passaggi (vincenti|decisivi)` },
    foulsWon: {
        it: `falli subiti, (subisce|subiscono|subito) [piu|meno] falli, falli [ha] (subisce|subito)`,
        en: `fouls (won|drawn|suffered), (get|gets|is|been|most) fouled`,
    },
    bothHalves: { it: `(entrambi i|tutti e 2 i|ambo i|nei 2) tempi, ogni tempo`, en: `both halves, (each|every) half` },
    firstHalf: {
        it: `(primo|1|1o) tempo, primi tempi, prima frazione, primi 45 [minuti], (all|entro l) intervallo, 1t, pt,
            1 t, al riposo`,
        en: `(first|1st|opening) (half|halves), first 45, half time, halftime, at the break, fh, fhg,
            before (the break|half time|halftime)`,
        any: `1h, ht`,
    },
    secondHalf: {
        it: `(secondo|2|2o) tempo, secondi tempi, seconda frazione, ripresa, 2t, 2 t`,
        en: `(second|2nd) (half|halves), shg, after (the break|the interval)`,
        any: `2h`,
    },
    noBtts: { any: `no (gol|goal|gg|btts), nogol, nogoal, ng, btts no`, en: `both teams (not to|to not|dont) score` },
    btts: {
        it: `(gol|goal) (gol|goal), golgol, goalgoal, (segno|esito|il|da|mercato) goal, (segno|esito) gol, (entrambe|
            tutte e 2|ambedue) [le] [squadre] [che|vanno|sono|hanno] [spesso|sempre]
            (a segno|segn(ano|ino|ato|eranno|are)|in (gol|
            goal|rete)),
            (segn(ano|ino|ato|eranno|are)|a segno|gol di|in gol) [spesso|sempre|mai|di solito] (entrambe|tutte e 2|
            ambedue) [le] [squadre],
            (segna|segnano|segnato|fa gol) e [lo|ne] (subisce|subiscono|subito|prende) [gol]`,
        en: `both [teams|team|sides] [tend|usually|often|normally|always|likely|going] [to|have|will]
            (scor(e|ed|es|ing)|net|find the net),
            both (teams|sides) on the scoresheet, scor(e|es|ed|ing) and conced(e|es|ed|ing), goals at both ends`,
        any: `gg, btts, bts`,
    },
    cleanSheet: {
        it: `(porta|porte|rete|reti) (inviolat(a|e)|imbattuta|chiusa),
            senza (subire|prendere|incassare) [gol|goal|reti],
            non [ha|hanno] (subisce|subiscono|subito|prende|prendono|preso) (gol|goal|reti), inviolata,
            non (prende|subisce) mai (gol|END)`,
        en: `shutout(|s), shut outs, without conceding, to nil, never concede(|s)`,
        any: `clean sheet(|s), cleansheet(|s)`,
    },
    blank: {
        it: `a secco, senza (segnare|fare gol), non [ha|hanno] (segna|segnano|segnato), non riesce a segnare,
            non segna(|no) mai`,
        en: `fail(|s|ed|ing) to score, without scoring, (not|dont|didnt|doesnt) scor(e|ed), blank(|s|ed), fts,
            get shut out`,
    },
    shotsOnTarget: {
        it: `(in|nella|verso la) porta, (nello|lo) specchio [della porta],
            (centra|inquadra)(|no) [di] [piu] [spesso] la porta`,
        en: `on (target|goal|frame|net), (hit|hits|hitting|finds) the target, (test|tests|works) the keeper, sot(|s)`,
    },
    goalkeeper: {
        it: `portier(e|i), estremo difensore`,
        en: `goalkeeper(|s), goal keeper(|s), keeper(|s), goalie(|s), shot stopper(|s), gk`,
    },
    corners: {
        it: `(calci|calcio|tiri|tiro) (d|di|dalla) (angolo|bandierina), angol(o|i), dangolo`,
        en: `corner kick(|s), flag kicks`,
        any: `corner(|s)`,
    },
    atLeast: {
        it: `almeno (#|un|una|uno), # o piu, minimo #`,
        en: `at least (#|a|one|once), # or more`,
        any: `# plus`,
    },
    over: {
        it: `pioggia di gol,
            (piu di|oltre|sopra|sopra i|sopra gli|sopra il|supera i|superano i|superato i|supera gli) #`,
        en: `(more than|above) #`,
    },
    under: { it: `(meno di|sotto|sotto i|sotto gli|sotto il) #`, en: `(less than|fewer than|below) #` },
    homeAndAway: {
        it: `casa [e|o|vs|che|oppure] [in] (trasferta|fuori casa|fuori), (trasferta|fuori) (e|o|che) in casa`,
        en: `home [and|or|vs|than] (away|on the road), away (and|or|than) [at] home`,
    },
    away: {
        it: `fuori casa, fuoricasa, trasfert(a|e), lontano da(|l|ll|llo) (casa|STADIUM), estern(o|a|e), da ospite,
            fuori`,
        en: `away from (home|STADIUM), away, on the road, on their travels, as visitors, road (games|form|record)`,
    },
};
