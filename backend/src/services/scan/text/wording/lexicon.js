// The words of markets and picks, in Italian and English. A key is a kind of token, with its value after a colon.
// Spaces in a phrase are optional when it is read, and "(a,b)" stands for each choice in turn.

const MARKET_NAMES = {
    result: `1x2|1/x/2|esito finale|ef|risultato finale|risultato|result|results|ftr|mr|(esito,) fisso
        |esito (gara,incontro,partita)|outright match (result,betting)|scommesse sulla partita
        |match (result,odds,prices,bet,betting,winner,outcome)|match odds 90 (min,mins,minutes,)|money line|ml
        |win (/,) draw (/,) win|w/d/w|(90 minute,90 min) (betting,market)|home (/,) draw (/,) away|h/d/a|hda|w/d/l|win market
        |(who,which team) (will win,wins)|chi (vince,vincera)|wdw|winner
        |(vincente,vincitore) (dell,della,del,) (incontro,partita,match)|final result|quote partita|squadra vincente
        |winning team|head to head|h2h`,
    doubleChance:
        "doppia (chance,possibilita,opportunita,)|chance doppia|doppio esito|double chance|dc|d/c|d/chance|d ch",
    unbeaten: "(not to,to not,will not,won t) lose|to avoid defeat|unbeaten|non (perde,perdera)|imbattuta",
    "doubleChance:1X": "(dc,doppia,doppia chance) (in,interna)",
    "doubleChance:X2": "(dc,doppia,doppia chance) (out,esterna)",
    "doubleChance:12": "(dc,doppia,doppia chance) in (/,) out",
    drawNoBet: `(draw,tie,pareggio,x) no bet|dnb|(rimborso,rimborso puntata,rimborsata) (in caso di,se,se finisce,con,) (parita,pareggio,pari,x)
        |(pareggio,x) (nessuna scommessa,no scommessa,rimborso,rimborsato,escluso)
        |(senza,escluso,nulla in caso di,annullata in caso di) (pareggio,x)
        |1 2 (rimborso x,con rimborso,dnb)|(money,stake) (back,refunded,returned) (if,on) (a,) draw|void if draw|draw (refund,void,money back,stake back)`,
    bothScore: `(goal,gol) (/,) no (goal,gol)|(g,gg,gol,goal)/ng|gg ng|btts|b/t/t/s|bts|goals at both ends
        |both (teams,team,sides,) (to,) (score,net,find the net)|(both teams will,will both teams,each team to) score
        |both teams scoring|each team scores|goals for both teams|goals galore|goal rush|both teams (get,) on the score sheet|gng|no (goal,gol)/(goal,gol)
        |(entrambe,ambedue,tutte e due,tutte e 2,le due,entrambi i team) (le squadre,squadre,) (segnano,segneranno,realizzano)
        |(entrambe,ambedue,ambo,tutte e due) (le squadre,squadre,) (vanno,) (a segno,in gol,in goal,in rete)
        |(segnano,segneranno,a segno,gol di,goal di,rete di,gol,goal) (entrambe,tutte e due) (le squadre,squadre,)`,
    overUnder: `u/o|o/u|uo|ou|(under,un) (/,and,e,) (over,ov)|(over,ov) (/,or,and,e,) (under,un)|overs/unders|unders/overs
        |under (&,o) over|over (&,o) under|piu (di,) (/,) meno (di,)|sopra/sotto|more/(less,fewer)
        |above/below|higher/lower|hi/lo`,
    range: `multi (gol,goal,goals,reti)|multig|mg|(m,mlt) (gol,goal)|(fascia,fasce,intervallo,range) (di,) (gol,goal)
        |(goal,goals) (range,band,bands,bounds,bracket)`,
    exactScore: `(risultato,punteggio) (esatto,corretto)|risultato finale esatto|punteggio (finale,)|scoreline
        |(correct,exact,final,final correct) (score,scores,scoreline)|(correct,exact) result|score betting|match to finish|cs|c/s|c (/,) score|r (e,es)`,
    halfFull: `(parziale,intervallo) (/,) finale|(fine,) (1,primo) tempo (/,e,) (finale,fine partita,fine gara,tempo pieno)
        |(1,primo) tempo (/,e,ed) (esito,risultato) finale|(pt,1t)/(finale,ft,f)|p/f|ht (/,) ft|h/t (/,) f/t|45/90
        |half time (/,&,and,) full time|half/full (time,)
        |tempo/finale|double result|doppio risultato|(1st,first) half/match
        |(ht/ft,half/full,half time/full time) double`,
    oddEven: "pari (/,o,) dispari|dispari (/,o) pari|p/d|o/e|odd (/,or,) even|even (/,or,) odd",
    handicap: "handicap|handicaps|hand|hc|hcp|hcap|hnd|hdp|handicap betting",
    "handicap:european": "1x2 h|handicap europeo|(european,euro) handicap|eh",
    asian: "asian|(h,handicap,) asiatico|asiatic(a,i)|ah|ahc|(point,) spread|testa a testa (con,) handicap|t/t handicap",
    twoWay: "(2,two) (way,outcomes)|(a,) (2,due) (vie,opzioni,scelte)",
    threeWay: "(3,three) (way,outcomes)|(a,) (3,tre) (vie,opzioni,scelte)",
    scorer: `marcatore|marcatori|marc|goleador|ags|atgs|(goal,g,g/,multi,) (scorer,scorers)|g/s|any time gs
        |(any time,anytime,any) (goal,) (scorer,scorers)|to score (at,) any time`,
    anyTime: "(at,) any (time,point)|a/t|(in,) (qualsiasi,qualunque) momento|sempre",
    "scorer:2": "(una,) doppietta (o piu,)|brace",
    "scorer:3": "(una,) tripletta (o piu,)|hat trick",
    firstScorer: `(primo,1,1o) (marcatore,marc)|(first,1st,opening) (goal,g,g/,) (scorer,scorers)|(first,1st) player to score
        |(to score,goal scorers) first|scorer of the (first,1st) goal|fgs|to score (the,) (first,1st) goal
        |segna per primo|(segna il,autore,autore del,marcatore,marcatore del) (1,primo) (gol,goal)
        |primo giocatore a segnare|sblocca (la partita,il match)|to open the scoring|(first,1st) (g/s,gs)`,
    firstGoal: `(primo,first,1st,opening) (goal,gol)|(first,1st) to score|primo a segnare
        |chi (segna,segnera) (per primo,il primo gol,il primo goal)|who (scores,will score) first`,
    scores: "segna|segnano|segnera|a segnare|(va,) a segno|to get on the score sheet|va in (gol,goal,rete)|(to,will) score|to (find the,) net|scores|score",
    scored: "(will,to) be scored",
    concedes: "to concede|conceded|concedes",
    receives: "to receive|received|riceve|ricevera|ricevuti",
    blank: "(not to,to not,to fail to,fail to) score|non (segna,segnera)",
    booked: `(sara,verra,viene,) ammonito|ammonito o espulso|sanzionato|(to be,to get,) (booked,carded,cautioned)
        |(to be,) (shown,given) a card|(to get,gets,to receive,to pick up) a (card,booking)
        |(riceve,ricevera,prende) (un,) cartellino`,
    wins: "to win|to be winning|leader|win|wins|vince|vincera|vincente|vincitore|vittoria|victory",
};

const STATISTICS = {
    goal: "goal|gol",
    "count:goals": `(combined,) goals|total goals both teams|how many goals will|sum of goals|reti|rete|marcature|goal line|(somma,total,totale,totale di,numero,numero di) (goal,gol)
        |(goal,gol) (totali,nell incontro)`,
    "count:corners": `corner|corners|corner kicks|angoli|angolo|(calci,calcio,c) (d,di,) angolo
        |tiri dalla bandierina|corners won`,
    "count:cards": `card|cards|booking|bookings|cartellini|cartellino|punti cartellini|ammonizioni (ed espulsioni,e espulsioni,+ espulsioni,)
        |ammoniti|ammonizione|sanzioni`,
    "count:shots": "shot|shots|(shot,goal) attempts|shots attempted|tiri|tiro|conclusioni",
    "count:shots_on_target": `(shot,shots,attempts) on (target,goal)|sot|sog|on target shots
        |(tiri,tiro,conclusioni) (in porta,porta,specchio,nello specchio,nello specchio della porta)`,
    "count:saves": "save|saves|parate|parata",
    "count:fouls": "(foul,fouls) (committed,conceded,)|(falli,fallo) (commessi,commesso,fatti,)",
    "count:assists": `assist|assists|to (give an,) assist|to (assist,set up) a goal|any time assist|uomo assist
        |assist man`,
};

const SCOPES = {
    "half:1h": `(1,1o,i,pr,primo) tempo|al primo tempo|(alla,) fine (del,) (1,primo) tempo|(tempo,half) 1
        |(esito,1x2,) parziale|1t|(primo,1o) t|pt|(1st,first) (half,period)|1h|h1|fh|ht|h/t|(all,) intervallo
        |(to lead at,lead at,to be leading at,leading at,ahead at,at,) half time|prima frazione|al 45|i t
        |in vantaggio all intervallo|meta partita|(primi,first) 45 (minuti,minutes,mins,)|interval|at the break`,
    "half:2h": `(2,2o,ii,secondo) tempo|(tempo,half) 2|2t|(secondo,2o) t|st|(2nd,second) (half,period)|2h|h2|sh
        |ii t|seconda frazione|ripresa`,
    fullTime: `finale|(a,) fine (partita,gara)|full time|ft|f/t|t (r,reg)|(tempi,tempo) (regolamentari,regolamentare,reg,pieno)
        |(escl,esclusi) (t s,suppl,supplementari,tempi supplementari)|(excl,excluding) (extra time,overtime)
        |(regular,normal,reg) time|regulation (time,)|(full,whole,entire) (match,game)
        |(after,) 90 (min,mins,minute,minutes,minuti) (only,)
        |(+,plus,inc,incl,including) (injury,stoppage) time|(+,incl,incluso,compreso) recupero`,
    "side:home": `(squadra,sq,squadra di,squadra in,padroni di,) casa|(squadra,sq,team) 1|home (team,side,)|w1|hosts
        |(squadra,) (ospitante,interna)|locali|squadra a|individual total 1`,
    "side:away": `(squadra,sq,) (ospite,ospiti,trasferta,in trasferta,fuori casa,esterna)|(squadra,sq,team) 2
        |away (team,side,)|(squadra,team) b|w2|visitors|visiting team|individual total 2`,
    team: "team|squadra|sq",
    player: "player|players|giocatore (che,)|calciatore|giocatori",
    keeper: "goal keeper|keeper|goalie|gk|portiere|portieri",
    substitute: `(o,e,+,incl,incluso,) (il suo,suo,) (sostituto,sost)|(sostituto,sost) (incl,incluso)|duo|super sub
        |sub on play on|or (his,) (substitute,sub,replacement)|(safe,impact,power) sub`,
    extraTime: `(inc,incl,inclusi) (t s,suppl,supplementari,tempi supplementari)
        |(inc,incl,including) (extra time,overtime,ot)|incl et`,
};

const NUMERALS =
    "one|uno two|due three|tre four|quattro five|cinque six|sei seven|sette eight|otto nine|nove ten|dieci".split(" ");

const PICKS = {
    "sign:X": "x|draw|the draw|match drawn|to be drawn|to end in a draw|to draw|tie|pareggio|pareggia|parita|ics",
    "sign:1X": "1x",
    "sign:X2": "x2",
    "sign:12": "(either,any) team to win|either team|no draw|nessun pareggio",
    "bound:over": "over|overs|ov|sopra",
    "bound:under": "under|unders|un|u|sotto",
    "beyond:over": "piu di|(superiore,superiori) a|maggiore di|(more,greater,higher) than|oltre|above|>",
    "beyond:under": "meno di|(inferiore,inferiori) a|minore di|(less,fewer,lower) than|below|<",
    "answer:yes": "si|yes",
    "answer:no": "no",
    "both:gg":
        "gg|goal (/,) goal|gol (/,) gol|teams to score both (teams,)|both teams teams to score|squadre a segno entrambe",
    "both:ng": `ng|nog|no (goal,gol)|(both teams,at least one team) (not to,to not) score
        |non segnano entrambe|almeno una squadra non segna`,
    "parity:odd": "dispari|odd",
    "parity:even": "pari|even",
    leastOf: "almeno|minimo|at least",
    mostOf: "(al,) massimo|fino a|up to|at most|(no,not) more than|non piu di",
    "atLeast:1": "almeno (un,uno,una)|at least once|to (have,commit) a",
    "atLeast:2": "(at least,) twice",
    "atMost:0": "nessun (gol,goal)|no (goal,goals) in",
    ...Object.fromEntries(NUMERALS.map((phrases, index) => [`numeral:${index + 1}`, phrases])),
    orMore: "o piu|or more",
    orFewer: "o meno|or (fewer,less)",
    between: "between|(compresi,) (tra,fra)",
    plus: "+",
    slash: "/",
    and: "&|and|with|e|ed",
    or: "or|oppure",
    overOrOr: "o",
};

const FILLER = `esito|pick|tip|market|markets|opzioni aggiuntive|selection|mercato|pronostico|selezione|scommessa
    |segno|multi esiti|(doppia,tripla,) combo|combo chance|(escl,esclusa) panchina|chance mix|multi chance|settled using opta data
    |si (/,o) no|s/n|yes (/,or) no|no/yes|y/n|info (agg,aggiuntiva)|dall arbitro|9 way|(player,) must start
    |own goals (do not,don t) count|autogol esclusi|total|totals|totale|totali|tot|somma|numero|num|nr|complessivi|number|no of
    |(for,) both teams combined|match|game|partita|incontro|(l,nell,dell) incontro|alternative|altre linee|alternate|alt|line
    |max 2 per giocatore|to (have,make,record,commit,take,provide,register,attempt,get)|inclusive|starts|taken|made
    |scored|how many|shown|betting|prices|times|volte|battuti|battute|dal|dalla|delle|dei|degli|durante|live|realizza
    |effettua|effettuati|effettuate|commette|fornisce|fa|nel|nella|in|the|of|for|by|con|a|an|(inizia,) da|di|del|della
    |il|la|le|al|gara|linea|combinata|quanti|nel corso|(verranno,saranno,) (segnati,segnate,realizzati)|estratti
    |mostrati|fischiati|assegnati|calciati|tentati|commessi|a favore|soglia|coupon|(long,short,) list|esito (scelto,giocato)|mix|serve|compie|effettuera|commettera
    |realizzera|fara|gialli (e,+) rossi|yellow (and,or,&) red|count|awarded|issued|then|to bag|to give away|has`;

/** Offers that change a bet's price or pay it sooner, and leave its market as it is. */
const OFFERS = `2 up (& win,)|instant win|early payout|pagamento anticipato
    |(vip,enhanced,boosted,super,top) (price,prices,odds)
    |(quota,quote) (top,maggiorata,maggiorate)|price boost|senza margine`;

/** Words of bets that we do not settle, or that change the rule of one that we do. */
const FOREIGN = `plus|piu|ultra|extra|quasi|vantaggio|1up|altro|altri|other|any other|nessuno|nessuna|nessun|none
    |neither|no (goal,) scorer|ultimo|ultima|assisted|outscore|with his head|last|next|(2nd,second) goal scorer|secondo marcatore|prossimo|prima|primi
    |entra|calcia|(segna goal,segna gol) 1|(to score,score,segna,goal,gol) (or,and,o,e) (fa,) assist|race|rest of
    |resto|remaining|(primo,first,1st) (corner,card,team)|tempi|halves|either|each
    |both teams to (receive,be,have,get)|for both teams|entrambi (i,)|ogni|minuto|minuti|min|mins|minute|minutes|fascia
    |recupero|rigore|rigori|penalty|penalties|espulso|espulsione|espulsioni|(sent,sending) off
    |(red,yellow) (card,cards)|(cartellino,cartellini) (rosso,rossi)|gialli|giallo|booking (points,pts)|points|pts|punti
    |fuorigioco|offside|offsides|rimesse (laterali,dal fondo,)|in ogni momento|throw (in,ins)|(goal,free) (kick,kicks)|(su,) punizione (diretta,)|punizioni|tackle|tackles
    |contrasti|passes|passaggi|dribbling|subiti|subisce|(senza,) subire|(to be,) fouled|fouls (won,drawn,suffered)|palo|pali|traversa
    |traverse|legni|woodwork|di testa|testa a testa|header|headed|destro|sinistro|(left,right) foot|fuori area|outside
    |inside|blocked|off target|fuori|autogol|autogoal|autorete|own (goal,goals)|(goals,fouls) (against,allowed)
    |expected goals|annullati|respinti|crosses|substituted|supplementari|sostituzione|sostituzioni|sostituti
    |substitution|panchina|allenatore|manager|coach|mister|(terzo,ter) posto|tecnico|staff|multi corners|aggregate
    |shoot out|never down|(player,man) of the match|any player|a substitute|per tempo|goal involvements|chances created
    |any time correct score|team (first,1st,) goal scorer|(first,1st) player (booked,carded)|primo ammonito|arbitro|var
    |margine|(winning,) margin|scarto (di gol,)|after|to nil|(vince,vincente) a (0,zero)|clean sheet|porta inviolata|ribaltone|rimonta
    |to (lift,lead,trail,lose,keep,finish,miss,hit,advance,progress,reach,go through)|(come,) from behind|qualify
    |qualificazione|qualificata|passaggio turno|passa il turno|trophy|metodo|modalita|method|exact|exactly|esatti
    |esatto|esatta|esattamente|most|highest|maggior|migliore (in campo,)|loro|combinazione|gruppi|cluster|multiplo|scorecast
    |wincast|(home,away,) no bet|overtime|consecutivi|in a row|non|not|only|teams to score|early goals|(2nd,3rd) goal
    |goal interval|(to,will) win the (tie,final)|vince la finale|(meta,) campo|possesso (palla,)|pen|to qualify|possession|interceptions|clearances|dribbles|duels|intercetti|duelli|rinvii|cross|legno|infortunio|injury|stoppage
    |penalita|highest scoring|best half|first to (2,3,4,5,7,9)|or (be,get) (carded,booked)|(entrambe le,) squadre ammonite
    |half time or full time
    |team to score first|almeno un tempo
    |miglior tempo|lowest|half with|time of|minuto del|to come from|comeback|reverse|vincera con
    |(calcio d,calcio di) inizio|calcio piazzato|rete inviolata|miglior (marcatore,giocatore)|si qualifica|chi passa
    |(alza la,vincente) coppa|differenza (reti,gol)|distacco|di misura|sorpasso|corsa a|t/t|on field review|rosso (diretto,nel)
    |rovesciata|solo (casa,ospite)|mvp|shut out|(early,late) goal|goal (before,after,difference)|hit the (post,bar)
    |corners (range,bands)|to kick off|fail to win|score group|unquoted|excluded number
    |(doppietta,tripletta) nel match|hat trick in (the,) match
    |sets|games|rebounds|yards|touchdown|runs|>|<`;

/** Also foreign, unless they are what is left of one of our phrases after a misreading. */
const FRAGMENTS = "primo|first|1st|tempo|half|both|entrambe (le squadre,)";

const OUTRIGHT = `manif|manifestazione|antepost|outright|accoppiata|capocannoniere|top (goal,) scorer|retrocessione
    |relegated|to be promoted|retrocede|golden boot|top 4 finish
    |vincente (scudetto,gruppo,girone,torneo,campionato)|(group,tournament,league) winner
    |to win (the,) (group,tournament,league)|(prima e ultima,passaggio turno) (nel,del,) (girone,gruppo)
    |ultima classificata|to finish (top,bottom)|to reach the (semi,quarter,) (final,finals)|(straight,dual) forecast`;

/** Never taken out of a longer word, as "MARCO", "MARCHAND" and "CASADEI" are names. */
const STAND_ALONE = [
    ...NUMERALS.flatMap((phrases) => phrases.split("|")),
    ...`ou nr dal dei delle degli mister nog hnd hdp vince fallo st ags fgs not ef tra fra marc hand del di da la le il a
    an min var con by ml live campo sotto sopra dalla resto al ed gara man mr cs fh sh gk sog ftr ahc pts count with serve
    o/e c/s t/t cross list g/s a/t h/t f/t d/c interna esterna altri locali pen hc overs unders ics mix has then fara`.split(
        /\s+/,
    ),
];

/** A phrase with a lone letter at one end, such as "r e", would also be found inside other words. */
const isStandalone = (phrase) => STAND_ALONE.includes(phrase) || /^[cdhir] | [abt]$|^no bet$/.test(phrase);

function expand(phrase) {
    const choice = /\(([^)]*)\)/.exec(phrase);
    if (!choice) return [phrase.replace(/\s+/g, " ").trim()];
    return choice[1].split(",").flatMap((option) => expand(phrase.replace(choice[0], option)));
}

const groups = {
    ...MARKET_NAMES,
    ...STATISTICS,
    ...SCOPES,
    ...PICKS,
    filler: `${FILLER}|${OFFERS}`,
    foreign: FOREIGN,
    fragment: FRAGMENTS,
    outright: OUTRIGHT,
    // Listed so that "van de Ven" is not split into "v", "and" and "even", nor Cacciatore corrected to "calciatore",
    // nor a payment card taken for a booking.
    word: "van de|cacciatore|(debit,credit,bank,gift,loyalty,club,member,connect,rewards,plus) card",
};

const NUMERIC_KINDS = ["atLeast", "atMost", "numeral"];

export const LEXICON = Object.entries(groups).flatMap(([key, text]) => {
    const [kind, suffix] = key.split(":");
    const value = NUMERIC_KINDS.includes(kind) ? Number(suffix) : suffix;
    return text
        .split("|")
        .flatMap(expand)
        .map((phrase) => ({ phrase, kind, value, standsAlone: isStandalone(phrase) }));
});

export const LEXICON_WORDS = new Set(LEXICON.flatMap(({ phrase }) => phrase.split(/[ /]/)));

/** The words of the markets that we settle. */
export const SUPPORTED_WORDS = new Set(
    LEXICON.flatMap(({ kind, phrase }) =>
        ["foreign", "outright", "filler", "word"].includes(kind) ? [] : phrase.split(/[ /]/),
    ),
);
