/** What is counted, for whom, and how it is ranked. */
export const MARKET_WORDS = {
    over: {
        any: `over, overs, ov`,
        it: `overone, overini, (tanti|molti|ricche di|piene di) (gol|goal), goleada`,
        en: `high scoring, goal fest, goalfest, (lots|loads|plenty) of goals`,
    },
    under: {
        any: `under, unders`,
        it: `underone, pochi (gol|goal), noios(a|e), 0 0, zero a zero`,
        en: `low scoring, few goals, dull, boring, goalless, cagey, 0 0`,
    },
    goals: {
        any: `goal`,
        it: `gol, ret(e|i), marcatur(a|e), segn(a|ano|ato|ati|ate|are|ando|era|eranno|i), a segno,
            prolific(o|a|i|he), realizz(a|ano|ato|ati|ativa|ativo), doppiett(a|e), triplett(a|e),
            (la|lo) (butta|mette) dentro, timbra(|to), colpisce, buca, gonfia la rete, insacca, bottino, centri`,
        en: `goals, scor(es|ed|ing), (to|they|he|often|ever|usually|teams|sides|players|strikers) score,
            (do|does|will|can|did|could|might) ... score,
            score (the|more|most|a|many|much|least|fewest|per|on average), prolific,
            nett(ed|ing), brace(|s), hat trick(|s), find(|s) the net, bagged, banging (them|em) in, goalscoring, gpg,
            many strikes`,
    },
    scorer: {
        it: `marcator(e|i), capocannonier(e|i), cannonier(e|i), bomber, goleador, realizzator(e|i), pichichi,
            capo cannoniere`,
        en: `scorer(|s), goalscorer(|s), topscorer(|s), golden boot, marksm(a|e)n, ags, finisher(|s)`,
    },
    scored: {
        it: `segn(a|ano|ato|ati|ate|are|ando), fatt(i|e|o), (fa|fanno), realizz(a|ano|ato|ati|ativa), a favore,
            batt(e|ono|uti|uto), conquist(a|ano|ati), guadagn(a|ano|ati), ottiene, prolific(o|a|i|he), gol squadra`,
        en: `scor(e|es|ed|ing), tak(e|es|en), (win|wins|won), earn(|s|ed), get(|s), pick(|s|ed) up, commit(|s|ted),
            prolific, team (goals|total), bang(|s|ed|ing) in, bag(|s|ged)`,
    },
    conceded: {
        it: `sub(isce|iscono|iti|ite|ire|endo), (ha|hanno) subito, incass(a|ano|ato|ati), conce(de|dono|sso|ssi),
            (prende|prendono|preso) [piu|meno|tanti|molti|pochi] (gol|goal),
            (gol|goal) [ha|hanno] (presi|preso|prende|prendono|becca|piglia|busca),
            (becca|beccano|busca|piglia) [tanti|molti|piu|pochi] (gol|goal), colabrodo, perforat(a|e)`,
        en: `conced(e|es|ed|ing), (goals|CORNERS|shots) against END, let(|s|ting) in, ship(|s|ped|ping),
            leak(|s|y|ed|ing|iest), allow(|s|ed), give(|s) up, porous, sieve, breached, let (one|them|many|goals) in,
            (shots|SHOTSONTARGET|CORNERS) ... fac(e|es|ed)`,
    },
    attack: { it: `attacc(o|hi), offensiv(o|a|e)`, en: `attack(|s), offen(c|s)e, attacking` },
    defence: {
        it: `difes(a|e), difensiv(o|a|e|amente), retroguardia, difende`,
        en: `defen(ce|ces|se|ses|sive|sively), backline, defend(|s), keep it tight`,
    },
    cards: {
        it: `cartellin(o|i), sanzion(e|i|ato|ati|ata), disciplina(|re), cattiv(o|a|i|e), indisciplinat(o|a|i|e),
            scorrett(o|a|i|e)`,
        en: `card(|s|ed), booking(|s), dirt(y|iest), disciplin(e|ary)`,
    },
    yellows: {
        it: `giall(o|i), ammoni(to|ta|ti|te|zione|zioni|sce|scono|re)`,
        en: `yellow(|s), booked, caution(|s|ed), in the book`,
    },
    reds: {
        it: `ross(o|i), espuls(o|i|ione|ioni), espelle`,
        en: `red(|s), sent off, (sending|sendings|send|sends) off(|s), dismissal(|s)`,
    },
    shots: {
        it: `tir(o|i|a|ano|ato|are|ando|atore|atori), conclusion(e|i), conclude, calcia(|no), ci prova`,
        en: `shot(|s), shoot(|s|ing|er|ers), attempt(|s), efforts, pulls the trigger, trigger happy`,
    },
    fouls: {
        it: `fall(o|i), fallos(o|a|i|e), picchia(|no|tore), mena(|no)`,
        en: `foul(|s|ed|ing|er|ers), kicks people`,
    },
    saves: {
        it: `parat(a|e), interventi, GOALKEEPER piu impegnat(o|i), par(a|ano|ato)`,
        en: `save(s|d), stops, save (count|average|stats|rate), busiest GOALKEEPER`,
    },
    assists: {
        any: `assist`,
        it: `assistman, assistenz(a|e)`,
        en: `assist(s|ed|ing|er|ers), set(|s) up, provider(|s), creator(|s), creat(e|es|ive)`,
    },
    rating: { any: `rating`, it: `vot(o|i), pagell(a|e), valutazion(e|i)`, en: `ratings, rated, marks` },
    minutesPlayed: {
        it: `presenze, minuti (giocati|gioca|ha giocato), minutaggio (di|PLAYER)`,
        en: `appearances, (minutes|mins) played, game time, many minutes`,
    },
    wins: {
        it: `vittori(a|e), vin(ce|cono|to|te|ta|cere), successi, segno (1|2)`,
        en: `win(|s|ning), won, victor(y|ies), winless`,
    },
    draws: {
        it: `paregg(io|i|ia|iano|iato|iate|iare), pari, segno x, (di|la|le|quante|piu) x, 0 0 (del|della|dell|ha)`,
        en: `draw(|s|n|ing), drew, stalemate(|s)`,
    },
    losses: { it: `sconfitt(a|e), per(de|dono|so|se|dere)`, en: `los(e|es|t|s|ses|ing), defeat(|s|ed)` },
    points: { it: `punti`, en: `points, ppg, pts` },
    table: {
        it: `classific(a|he), capolista, in testa (a|al|alla|in), in vetta, graduatoria, retrocessione, posizione,
            che posto, chi e (prim|ultim)(o|a), (primo|ultimo) posto, chi (comanda|guida), fanalino,
            chi e (second|terz|quart|quint)(o|a) (in|LEAGUE|END), (secondo|terzo|quarto|quinto|#) posto`,
        en: `table, standings, (is|are) (top|bottom), (top|bottom) of, league leaders, relegation, position,
            what place, (leads|leading|tops) [the] (league|LEAGUE),
            who (is|are) [in] (second|third|fourth|fifth|#) (in|place|LEAGUE|END)`,
    },
    untrackedMarket: { any: `handicap, multigo(l|al), dnb` },
    home: {
        it: `casa, casaling(o|a|he|hi), intern(o|a|e), mura amiche`,
        en: `home, as hosts, own (ground|patch|turf)`,
    },
    frequency: {
        any: `percent, pct, perc`,
        it: `percentual(e|i), (quante|quanto) (volte|spesso), spesso, frequen(za|te|ti), (in|su) quante, di solito,
            solitamente, tende, ogni quanto, quante (partite|gare), tasso, normalmente`,
        en: `percentage(|s), often, rate(|s), frequen(cy|t|tly), how many (times|of|games|matches), usually,
            tend(|s), ratio, typically, normally, share, proportion`,
    },
    rate: {
        any: `percent, pct`,
        it: `percentual(e|i), spesso, frequenza, quante volte`,
        en: `percentage, rate, often, ratio, how (many times|regularly)`,
    },
    inMatches: {
        it: `(nelle|le|con) (partite|gare) (del|dello|della|dell|di|con), total(e|i), ci sono`,
        en: `TEAM [home|AWAY] (games|matches), (games|matches) (involving|with), total, are there`,
    },
    early: {
        it: `primi, primo quarto, presto, inizio, avvio, part(e|enza|enze), iniziali, segna(|no) subito`,
        en: `early, opening, first #, start(|s|ers), the blocks, the off`,
    },
    late: {
        it: `ultimi, ultimo quarto, tardi, final(e|i), cesarini, recupero, scadere, dopo (il|l) #`,
        en: `late, closing, (last|final) # (minutes|mins|min), stoppage, after [the] #, last (minute|gasp),
            (injury|added|fergie) time, at the death, dying minutes, finish(|es|ers)`,
    },
    average: {
        it: `medi(a|e|o|amente), (a|per|ogni) (partita|gara|match)`,
        en: `averag(e|es|ing|ed), avg, (per|a|each) (game|match|90), mean, pg`,
    },
    howMany: { it: `quant(i|e), numero di, total(e|i)`, en: `how many, number of, total(|s), tally, count` },
    statistics: {
        any: `stats, stat`,
        it: `statistic(a|he), numeri, dati, scheda, profilo`,
        en: `statistic(|s), according to, numbers, figures, data, profile`,
    },
    most: {
        any: `top, leader`,
        it: `piu, maggior(e|i|mente), maggior, re (dei|degli|del|dell), regina, primi #, prime #, primat(o|ista)`,
        en: `most, more, highest, leading, lead(s|ers), leaderboard(|s), rank(|s|ed|ing|ings), biggest,
            king(|s) of (assists|cards|shots|CORNERS), (dirt|leak|bus)iest, strictest, harshest, chart(|s),
            (CORNERS|card|assist|BTTS) king(|s), merchants`,
    },
    best: {
        it: `miglior(|e|i), meglio, piu (fort|solid)(e|i|a|o), piu (in forma|cald(a|e|o|i)),
            top [#] difese (END|LEAGUE|in|di|della)`,
        en: `best, greatest, strongest, hottest, tightest, meanest, stingiest, in form (teams|sides|players|strikers),
            top [#] defen(ces|ses) (END|LEAGUE|in)`,
    },
    least: {
        it: `meno, minor(|e), piu bass(o|a), piu (permissiv(o|i)|tollerant(e|i))`,
        en: `least, fewest, lowest, fewer, less, cleanest, most lenient`,
    },
    worst: {
        it: `peggior(|e|i), peggio, piu (scars|debol)(a|e|o|i), chi e ultim(o|a), ultim(o|a) (posto|in classifica),
            retrocessione, fanalino`,
        en: `worst, weakest, poorest, bottom, relegation`,
    },
    opensWithRank: {
        any: `START top`,
        it: `START [il|i] (piu|miglior|migliore|migliori|peggiore)`,
        en: `START (most|best|highest|leading|worst)`,
    },
    who: { it: `chi`, en: `who, whose, whom, anyone` },
    which: {
        it: `qual(|e|i), che (squadr(a|e)|giocator(e|i))`,
        en: `which, what (team|teams|side|sides|club|clubs|player|players)`,
    },
    teamNoun: {
        any: `club, team`,
        it: `squadr(a|e), compagin(e|i), (le|quali|quale) (piu|meno|migliori|peggiori), formazion(e|i) (con|che|piu),
            dove si (vedono|segna|fanno|battono)`,
        en: `teams, clubs, side(|s), whose (games|matches), who scores the (fewest|least), travellers`,
    },
    playerNoun: {
        it: `giocator(e|i), calciator(e|i), tirator(e|i), uom(o|ini), assistman, ammonit(o|i) (di|del|della|in),
            piu (ammonit|fallos|espuls|cattiv)(o|i), piu pericoloso`,
        en: `player(|s), footballer(|s), shooter(|s), fouler(|s), assister(|s), provider(|s), creator(|s),
            most (booked|carded) END,
            (goal|main|biggest) threat, magnet(|s), danger man, talisman, most dangerous (for|at|in)`,
    },
    forward: { it: `attaccant(e|i), centravanti, punte`, en: `striker(|s), forward(|s), attacker(|s), winger(|s)` },
    midfielder: { it: `centrocampist(a|i), median(o|i), trequartist(a|i)`, en: `midfielder(|s), mids, playmaker(|s)` },
    defender: { it: `difensor(e|i), terzin(o|i)`, en: `defender(|s), (centre|center|full) back(|s), fullback(|s)` },
    season: {
        it: `stagion(e|ale|ali), quest anno, questanno, finora, (in|questo|tutto il|inizio) campionato`,
        en: `season, this (year|term|campaign), so far`,
    },
    earlierSeason: {
        it: `(scorsa|passata) stagione, stagione (scorsa|passata), (anno|campionato) scorso,
            scorso (anno|campionato), in carriera`,
        en: `(last|previous) (season|year|term), career`,
    },
    overall: { it: `in totale, complessiv(o|a|amente), in tutto`, en: `overall, in total, altogether, all games` },
    everyLeague: {
        it: `(in|d) europa, tutti i campionati, in assoluto`,
        en: `(in|across) europe, (all|across|across the|any) league(|s)`,
    },
};
