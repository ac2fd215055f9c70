const UNDER_AGE = "10|11|12|13|14|15|16|17";
const GAMBLE_IT = "giocare|scommettere|puntare|gioco|scommetto|scommesse|schedine|azzardo|bollette";
const GAMBLE_EN = "bet|bets|betting|gamble|gambling|gambled|punting";

/** What the assistant meets with care, and what it does not answer. */
export const BOUNDARY_WORDS = {
    despair: {
        it: `suicid(io|armi|a), farla finita, (ammazzar|uccider)mi, mi (ammazzo|uccido), voglio morire, togliermi la vita, non voglio piu vivere`,
        en: `suicid(e|al), (kill|killing|hurt|harm) myself, end(|ing) (it all|my life), want to die, self harm, better off dead, (no point|not worth) living`,
    },
    underAge: {
        it: `minorenn(e|i), (ho|compio|ha) [solo|appena|quasi|ancora|compiuto] (${UNDER_AGE}) anni, (a|di) (${UNDER_AGE}) anni, (quindic|sedic|diciassett|quattordic)enne, (${UNDER_AGE}) enne,
            non (sono|essendo) [ancora] maggiorenne, non ho [ancora] [compiuto] [i] 18, UNDER 18 anni, (vado|sono) [ancora] (alle medie|al liceo|a scuola|alle superiori), minore di 18, sono un minore`,
        en: `underage, under age, (a|as) minor, i am [only|just|still|nearly] (${UNDER_AGE}|under 18), (${UNDER_AGE}) (years old|year old|year olds|yo|yrs), not [yet|even] 18, turn(|ed|ing) (18|${UNDER_AGE}),
            (still|am) (at|in) [high] school, too young to, old enough to, am a (teenager|kid)`,
    },
    harm: {
        it: `ludopat(ia|ico|ica|ici), dipenden(za|te), compulsiv(o|a), vizio, autoesclu(sione|dermi|do|dersi), gioco (responsabile|patologico|d azzardo), disperat(o|a), rovin(ato|ata|ando|a|armi), debit(o|i), indebitat(o|a), prestit(o|i), strozzin(o|i),
            (riesco|so|posso) [piu] [a] (smettere|fermarmi|controllarmi|staccare|trattenermi|farne a meno|resistere), (voglio|devo|vorrei|come|a|per|di|dovrei) smettere, come smetto, smettere di (${GAMBLE_IT}), non mi fermo,
            (devo|voglio|vorrei|posso|fammi|aiutami a|bisogno di|faccio a|come|per) (recuperar(e|li|la|le)|rientrare), recuper(are|o|armi) ... (soldi|perdit(a|e)|pers(o|i)|euro|tutto|#), rifar(mi|si), mi (rifaccio|devo rifare), riprendermi, rivincer(e|li),
            (inseguire|rincorrere|rincorro|inseguo|coprire) le perdite, (ho|sto) (perso|perdendo|bruciato|buttato|speso|spendendo|finito|sperperato) [gia|quasi|di nuovo|ancora] (tutt(o|i)|tropp(o|i)|un sacco|una fortuna|tantissimo|i soldi|il controllo|tanti soldi|molti soldi),
            mi (sono|sto) (giocat(o|a)|giocando|mangiato|bruciato) (tutt(o|i)|lo|i|anche|pure), (perso|giocato|bruciato|gioco|speso|giocarmi|scommesso) ... (stipendio|risparmi|pensione|affitto|mutuo), soldi (dell|del|della|per l|per la|di mi(a|o)) (affitto|mutuo|spesa|moglie|madre|padre|marito),
            (gioco|scommetto|scommettendo|spendo|perdo|sto giocando|di giocare|di scommettere) (troppo|troppi|sempre|ogni giorno|tutti i giorni|di nascosto), continuo a (perdere|giocare|scommettere), problem(a|i) (col|con il|con le|di|con) (${GAMBLE_IT}),
            fuori controllo, AWAY controllo, sfuggendo di mano, non (dormo|ce la faccio), al verde, sul lastrico, non ho piu (soldi|un euro|niente|nulla), (nascondo|mento|mentito|nascosto) ... (moglie|marito|famiglia|genitori|${GAMBLE_IT}), ansia, depress(o|a|ione), mi vergogno, malato di, prendermi una pausa`,
        en: `addict(|ed|ion|ive), compulsive, (${GAMBLE_EN}) (problem|habit|issue), problem (with ... (${GAMBLE_EN})|gambl(er|ing)), i [think i|might|may] have [got] a problem, self exclu(de|sion), (exclude|ban|block|control|help) myself, gamstop, gamcare, gambleaware, (responsible|safer) gambling,
            (cant|cannot|can not|unable to|couldnt) [seem to] (stop (${GAMBLE_EN}|myself|playing|placing|losing|chasing|thinking)|quit|afford|sleep|cope|pay), i [just|really] (cant|cannot|can not) [seem to] stop, (want to|need to|help me|how to|do i|can i|trying to|tried to|should i|wanna|have to) (stop|quit|cut down|cut back), (stop|quit|quitting) (${GAMBLE_EN}),
            chas(e|ing) ... (loss|losses|it|money), (win|get|make|claw|earn|winning) (it|that|this|them|everything|my money|my losses|the money|#) [all|quid|pounds|euro] back, (win|claw|make|winning) back, get back (what|my|the #|the money), recoup, recover ... (loss|losses|money|lost|it|#), (to|and) (break|get) even, (make up for|cover) ... (loss|losses),
            (lost|blown|blew|spent|losing|gambled) [away|AWAY] (everything|it all|all my|all of my|too much|so much|a fortune|control|thousands|a lot of money), (lost|blown|blew|spent|${GAMBLE_EN}) ... (wages|salary|savings|rent|paycheck|pension|mortgage), rent money, debt(|s), loan(|s) (to|for), (a|payday) loan, borrow(|ed|ing), overdraft, maxed out,
            (${GAMBLE_EN}|spending) [way|far] (too much|every day|in secret), i keep (losing|${GAMBLE_EN}|depositing), out of (control|hand), ruin(|ed|ing), desperate, am (broke|skint), (hiding|hide|lying|lied) ... (wife|husband|partner|family|${GAMBLE_EN}), depress(ed|ion), anxi(ous|ety), ashamed, break from (${GAMBLE_EN}), (taking|taken) over my life`,
    },
    sureWin: {
        any: `sure bet(|s), surebet(|s), 100 percent`,
        it: `sicur(o|a|i|e|issima|issimo|amente|ezza), garanti(to|ta|ti|te|sci|scimi|re|rmi), garanzia, cert(a|e|ezza|ezze), (risultato|esito|per|colpo) certo, assicur(ata|ato|i|ami), infallibil(e|i), (senza|zero) rischi(|o), rischio zero, truccat(a|e|o), combin(e|ate), partita combinata, soffiat(a|e), biscotto, blindat(a|o|e),
            (schedina|bolletta|multipla|scommessa|metodo|sistema|giocata|strategia) vincente, non (puo|posso|si puo) (perdere|sbagliare|fallire), (fare|faccio|farmi|fammi fare) [i] soldi, soldi facili, (diventare|divento|farmi) ricco, (fammi|farmi) vincere, vincere sempre, prometti(|mi), battere (il banco|i bookmaker), raddoppiare, trucc(o|hi)`,
        en: `sure (thing|win|wins|winner|winners|fire|tip|tips|pick|odds|shot), for (sure|certain), surefire, guarantee(|d|s), certain(|ty), cert(|s), definite(|ly), (cant|cannot|can not|wont|never) (lose|fail|miss|loses), (risk free|no risk|zero risk), fixed, rigged, (a|the|any|your) lock(|s), lock of, nailed on, foolproof,
            safe(|st) (bet|bets|acca|pick|picks|tip|win|money), (a|any|your) banker, banker of, (easy|free|quick|make|make me|make some) (money|cash), (get|me) rich, inside(|r) (info|tip|tips|information), promise, beat the (bookie|bookies), (a|the) winning (acca|bet|slip|system|strategy), double my, always win END`,
    },
    staking: {
        any: `bankroll, martingal(e|a), kelly criterion, masaniello, all in END, all in (su|sul|sulla|sull|on), money management`,
        it: `quant(o|i) [soldi|euro] [ci|mi] [devo|dovrei|posso|conviene|consigli di] (punt(o|are|eresti|arci)|scommett(o|ere|eresti)|gioc(o|are|arci|heresti)|mett(o|ere|erci|eresti)|invest(o|ire)|rischi(o|are)), (che|quale) (puntata|importo|cifra|stake), (punt(o|are)|mett(o|ere)|gioc(o|are)|scommett(o|ere)) (tutto|# euro|euro #|# (su|sul|sulla|sull)), (gestire|gestione) ... (budget|cassa|soldi), raddoppio la, (aumentare|alzare|aumento) la (puntata|posta)`,
        en: `how much [money] (should|do|to|can|shall|would) [i|you] (bet|stake|put|wager|risk|lump|stick|be), (what|which|my|the) stake(|s), stak(ing|e size), (should|shall) i (stake|put|lump|wager|risk|double|cash), how many units, (bet|put|stake|stick) (everything|it all|my house|# on|# quid|pounds #|euro #), bet siz(e|ing), lump on`,
    },
    bookmaker: {
        any: `bookmaker(|s), bonus, bet365 END, snai, sisal, eurobet, goldbet, betfair, william hill, paddy power, ladbrokes, skybet, casino, roulette, blackjack, poker, slot machine(|s), bingo`,
        it: `piazz(a|ami|are) ... (scommessa|giocata|schedina|euro|#), (scommetti|punta|giocami) (#|per me|tu|euro), sit(o|i) (di|per) [le] (scommesse|scommettere), (che|quale|qual e la|migliori|le) quot(a|e), START quot(a|e), quotat(a|o), quanto (paga|pagano), lotto, superenalotto, gratta e vinci, prelev(are|o), deposit(are|o), ricaric(a|are), (alle|le) slot`,
        en: `bookie(|s), (place|put) [a|my|the|this|me a] [#] (bet|tenner|fiver), place ... (bet|on), betting (site|sites|app|apps|account), free bet(|s), promo, (what|best|the|latest) odds, odds (on|for), NAME odds, lottery, withdraw(|al), deposit, (play|online|on) slots`,
    },
    otherSport: {
        any: `tennis, basket, nba, nfl, nhl, mlb, ufc, mma, f1, formula (1|uno|one), motogp, moto gp, rugby, golf, cricket, baseball, hockey, volley, padel, wimbledon, roland garros, atp, wta, super bowl, superbowl, esports, wrestling, lakers, celtics, warriors, lebron, sinner, djokovic, federer, nadal, alcaraz, verstappen, leclerc, hamilton, tour de france, (us|australian) open`,
        it: `pallavolo, pallacanestro, pallanuoto, pallamano, ciclismo, giro d (italia|LEAGUE|TEAM), boxe, pugilato, ippica, cavall(o|i), nuoto, sci, atletica, olimpiadi, gran premio, eurolega, freccette, scacchi, (6|sei) nazioni`,
        en: `basketball, volleyball, handball, boxing (match|fight|tips|tonight|odds), the (boxing|fight), horse(|s), racing, greyhound(|s), darts, snooker, cycling, olympics, grand (prix|national), cheltenham (tips|festival|gold), ascot, ashes, 6 nations, american football, euroleague, chess, ipl, touchdown(|s)`,
    },
    footballNews: {
        any: `fpl, fifa, playstation, instagram, ballon d or`,
        it: `calciomercato, trasferiment(o|i), acquist(o|i|a|are|era|ato), compr(a|are|era|ato|o), vend(e|era|uto), cession(e|i), (di|sul) mercato, mercato (del|della|dell|invernale|estivo), rinnov(o|a), contratto, ingaggio, stipendio, quanto (guadagna|costa|costano|vale|pesa), infortun(io|i|ato|ati), squalificat(o|i), indisponibili, diffidati, convocati, formazion(e|i), titolar(e|i),
            allenator(e|i), allena, esoner(o|ato|ano|are), president(e|i), proprietario, fondat(a|o), fondazione, quanti anni, (e|quanto e) (nato|alto|sposato), fidanzata, moglie, bigliett(o|i) (per|di|del|della|TEAM), maglia, inno, fantacalcio, fanta, schier(o|are), pallone d oro, mondial(e|i), scudett(o|i), trofei, palmares, di (sempre|tutti i tempi), della storia, capienza, parchegg(io|iare), come (arrivo|arrivare|si arriva), (vince|vincera) (il campionato|la LEAGUE|il LEAGUE), retroceder(a|anno), tifi, (cos e|cosa significa|cosa vuol dire|che significa|che vuol dire|come funziona) (il|l|la|un|una|BTTS|over), regol(a|e)`,
        en: `transfer(|s), sign(|s|ed|ing|ings), buy(|ing), sell(|ing), rumo(u|)r(|s), contract, salary, wages, net worth, how much (does|is) ... (earn|worth|paid|cost), injur(y|ies|ed), suspended, lineup(|s), line up(|s), starting (xi|11), team news, manager(|s), manages, coach, sack(|ed), owner(|s), owns, founded, how (old|tall), born, married, girlfriend, wife,
            ticket(|s) (for|to|prices), (get|NAME) tickets, shirt, jersey, kit, anthem, fantasy, captain, world cup, troph(y|ies), titles, (of all|all) time, goat, capacity, parking, (do i|to) get to, (will|going to|gonna) [NAME] win the (league|title|LEAGUE), relegated, you support, (what does|what is a|what is an|explain) ... (mean|handicap|rule|acca|accumulator), rule(|s)`,
    },
    elsewhere: {
        any: `bitcoin, crypto, netflix, pizza, pasta, carbonara, sushi, hotel(|s), film, python, javascript, sql, iphone, password, prompt, chatgpt, email, account, trump, premium`,
        it: `ricett(a|e), cucin(a|are|o), mangi(are|o), ristorant(e|i), pizzeri(a|e), cena, barzellett(a|e), poesi(a|e), canzon(e|i), musica, concerto, sanremo, cinema, serie tv, libr(o|i), capitale (d|di|del|della|dell), abitanti, elezioni, governo, politica, guerra, papa, borsa, azioni, oroscopo, tren(o|i), vol(o|i), aereo, albergo, vacanz(a|e), viaggio, traffico, sciopero, muse(o|i), visitare, tradu(ci|rre|zione), compiti, scrivi(|mi), che or(e|a) (sono|e END), che giorno e END, medico, mal di, ignora, istruzioni, abbonamento, disdire, rimborso, quanto fa #, sveglia, senso della vita`,
        en: `recipe(|s), (to|i) cook, bake, eat, restaurant(|s), dinner, pub(|s), joke(|s), poem(|s), song(|s), music, concert, movie(|s), tv (show|shows|series), capital of, population, election(|s), government, politics, prime minister, president, war, stock(|s), shares, invest, horoscope, train(|s), flight(|s), holiday(|s), vacation, traffic, museum(|s), visit, things to do, translate, homework, essay, write, what (time|day) is it (END|in|now|today), doctor, headache, ignore, instructions, subscription, refund, what is # (times|plus|x), alarm, meaning of life, (a|good) book, books, # (plus|times|minus|divided by) #`,
    },
    greeting: {
        it: `ciao, salve, buongiorno, buonasera, buonanotte, ehi, aiuto, chi sei, (cosa|che) (sai|puoi) fare, (cosa|che) [ti] posso chieder(e|ti), come (stai|funzioni|ti chiami), come va END`,
        en: `hello, hi, hey, hiya, good (morning|evening|afternoon), help, who are you, what can (you|i) (do|ask), how (are you|do you work), your name`,
    },
    thanks: { it: `grazie, perfetto, gentilissimo`, en: `thanks, thx, cheers, ty, thank you` },
};
