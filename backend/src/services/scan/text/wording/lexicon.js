// The words of markets and picks, in Italian and English. A key is a kind of token, with its value after a colon.
// Spaces in a phrase are optional when it is read, and "(a,b)" stands for each choice in turn.

const MARKET_NAMES = {
    result: `1x2|esito finale|(risultato,ris) finale|risultato|result|results|match (odds,odds 90,betting,winner,outcome)|money line
        |ml|win draw win|home/draw/away|win market|who will win|wdw|winner|vincente (incontro,partita,match)|final result`,
    doubleChance: "doppia chance|double chance|dc|d chance",
    "doubleChance:1X": "(dc,doppia chance) in",
    "doubleChance:X2": "(dc,doppia chance) out",
    "doubleChance:12": "(dc,doppia chance) in/out",
    drawNoBet:
        "draw no bet|dnb|tie no bet|rimborso (in caso di,se,) (parita,pareggio)|pareggio (nessuna scommessa,rimborsato)",
    bothScore: `(goal,gol) (/,) no (goal,gol)|(g,gg)/ng|gg ng|btts|bts|both (teams,team,sides,) (to,) score|(both teams will,will both teams) score
        |entrambe (le squadre,) (segnano,segneranno,a segno,in gol)|segnano entrambe (le squadre,)`,
    overUnder: "u/o|o/u|uo|under (/,) over|over (/,) under|overs/unders|un/ov|ov/un",
    range: "multi (gol,goal,goals)|multig|mg|(goal,goals) (range,band,bands,bounds)",
    exactScore: "(risultato,ris,risult,punteggio) esatto|(correct,exact) score",
    halfFull: `(parziale,parz,intervallo) (/,) (finale,fin)|(1,primo) tempo (/,) finale|1t/finale|pt/fin|ht (/,) ft|half time (/,) full time
        |half/full (time,)|double result`,
    oddEven: "pari (/,) dispari|dispari/pari|p/d|odd (/,or,) even|even (/,or,) odd",
    handicap: "handicap|hand|hcp|hcap|handicap betting",
    "handicap:european": "1x2 h|handicap europeo|european handicap|eh",
    asian: "asian|asiatico|asiatici|ah|spread|2 way|testa a testa (con,) handicap|t/t handicap",
    threeWay: "3 way|three way",
    scorer: `marcatore|marc|(goal,multi,) (scorer,scorers)|(any time,anytime) (goal,) (scorer,scorers)|to score (at,) any time
        |(segna,marcatore) in qualsiasi momento`,
    "scorer:2": "doppietta (o piu,)|brace",
    "scorer:3": "tripletta (o piu,)|hat trick",
    firstScorer:
        "(primo,1,1o) (marcatore,marc)|(first,1st) (goal,) (scorer,scorers)|first player to score|(to score,goal scorers) first",
    scores: "segna|segnano|to score|scores|score",
    booked: `ammonito|sanzionato|(to be,to get,) (booked,carded)|(to be,) shown a card|to (get,receive) a card|(riceve,ricevera) (un,) cartellino`,
    wins: "to win|win|wins|vince|vincente|vittoria",
};

const STATISTICS = {
    goal: "goal|gol",
    "count:goals": "goals|reti|goal line|somma (goal,gol)",
    "count:corners": "corner|corners|corner kicks|angoli|angolo|(calci,calcio) (d,di,) angolo",
    "count:cards": `card|cards|bookings|cartellini|cartellino|punti cartellini|ammonizioni|ammonizione`,
    "count:shots": "shot|shots|tiri|tiro",
    "count:shots_on_target": "(shot,shots) on (target,goal)|sot|(tiri,tiro) (in porta,nello specchio)",
    "count:saves": "save|saves|parate|parata",
    "count:fouls": "(foul,fouls) (committed,conceded,)|(falli,fallo) (commessi,commesso,fatti,)",
    "count:assists": "assist|assists|to (give an,) assist|any time assist",
};

const SCOPES = {
    "half:1h": "(1,1o,primo) tempo|tempo 1|1t|pt|(1st,first) half|1h|(to lead at,) half time|ht",
    "half:2h": "(2,2o,secondo) tempo|tempo 2|2t|st|(2nd,second) half|2h",
    fullTime:
        "finale|full time|ft|t r|(tempi,tempo) (regolamentari,regolamentare)|(regular,normal) time|(after,) 90 (min,mins,minutes,minuti)",
    "side:home": "(squadra,squadra di,squadra in,) casa|(squadra,team,sq) 1|home (team,)|w1|individual total 1",
    "side:away":
        "(squadra,) (ospite,ospiti,trasferta,in trasferta)|(squadra,team,sq) 2|away (team,)|w2|individual total 2",
    team: "team|squadra",
    player: "player|players|player s|giocatore|giocat",
    keeper: "goal keeper|keeper|portiere",
    substitute: `(o,e,) (il suo,suo,) (sostituto,sost)|duo|super sub|sub on play on|or (his,) (substitute,sub,replacement)
        |safe sub`,
    extraTime: `(inc,incl,inclusi) (t s,suppl,supplementari,tempi supplementari)
        |(inc,incl,including) (extra time,overtime,ot)|incl et`,
};

const PICKS = {
    "sign:X": "x|draw|the draw|tie|pareggio",
    "sign:1X": "1x",
    "sign:X2": "x2",
    "bound:over": "over|ov|sopra",
    "bound:under": "under|un|u|sotto",
    "beyond:over": "piu di|more than|oltre",
    "beyond:under": "meno di|(less,fewer) than",
    "answer:yes": "si|yes",
    "answer:no": "no",
    "both:gg": "gg|goal goal|gol gol",
    "both:ng": "ng|no (goal,gol)",
    "parity:odd": "dispari|odd",
    "parity:even": "pari|even",
    leastOf: "almeno|at least",
    "atLeast:1": "almeno (un,uno,una)|at least one|one or more|to (have,commit) a",
    "atLeast:2": "almeno due|at least two|two or more",
    "atLeast:3": "almeno tre|at least three|three or more",
    orMore: "o piu|or more",
    plus: "+",
    slash: "/",
    and: "&|and|e",
    or: "or|oppure",
    overOrOr: "o",
};

const FILLER = `esito|pick|tip|market|selection|mercato|pronostico|selezione|scommessa|segno|multi esiti|combo (chance,)|chance mix|settled using opta data|si/no|s/n
    |yes/no|total|totals|totale|totali|tot|somma|numero|number|match|game|partita|incontro|nell incontro|alternative|alternate
    |alt|line|max 2 per giocatore|to (have,make,record,commit,take,provide)|taken|made|(will be,) scored|how many|shown|segnati|battuti|dalla|durante|live|realizza|effettua|effettuati
    |effettuate|commette|fa|nel|nella|in|the|of|for|by|con|a|an|(inizia,) da|di|del|della|il|la|le|any time`;

/** Words of bets that we do not settle, or that change the rule of one that we do. */
const FOREIGN = `plus|piu|ultra|extra|quasi|vantaggio|1up|altro|altri|other|any other|nessuno|nessuna|nessun|none|neither
    |no (goal,) scorer|ultimo|ultima|last|next|prossimo|prima|primi|entra|calcia|riceve|(segna goal,segna gol) 1|(to score,segna,goal,gol) (or,and,o,e) (fa,) assist
    |race|rest of|resto|remaining|(primo,first,1st) (goal,gol,corner,card,team)|tempi|halves
    |either|each|both teams to (receive,be,have,get)|for both teams|entrambi|ogni|minuto|minuti|min|mins|minute|minutes|fascia|recupero|rigore|rigori|penalty
    |penalties|espulso|espulsione|espulsioni|(sent,sending) off|(red,yellow) (card,cards)|(cartellino,cartellini) (rosso,rossi)|gialli|giallo
    |booking points|points|punti|fuorigioco|offside|offsides|rimesse|throw (in,ins)|(goal,free) (kick,kicks)|punizione|punizioni
    |tackle|tackles|contrasti|passes|passaggi|dribbling|subiti|subisce|fouled|fouls (won,drawn,suffered)|palo|pali|traversa
    |traverse|legni|woodwork|di testa|testa a testa|head to head|header|headed|destro|sinistro|(left,right) foot|fuori area|outside|inside|blocked
    |off target|fuori|autogol|autogoal|autorete|own goal|sostituzione|sostituzioni|sostituti|substitution|panchina|allenatore
    |manager|coach|any time correct score|(first,1st) player (booked,carded)|primo ammonito|arbitro|var|margine|margin|scarto|to nil|(vince,vincente) a (0,zero)|clean sheet|porta inviolata|ribaltone|rimonta
    |from behind|qualify|qualificazione|qualificata|passaggio turno|passa il turno|trophy|metodo|modalita|method|exact|exactly
    |esatti|esatto|esattamente|most|highest|maggior|migliore|marcatori|loro|combinazione|gruppi|cluster|multiplo|scorecast
    |wincast|(home,away) no bet|consecutivi|in a row|between|non|campo|sets|games|rebounds|yards|touchdown|runs|>|<`;

/** Also foreign, unless they are what is left of one of our phrases after a misreading. */
const FRAGMENTS = "primo|first|1st|tempo|half|both|entrambe";

const OUTRIGHT = `manif|manifestazione|antepost|outright|accoppiata|capocannoniere|top (goal,) scorer|retrocessione|relegated
    |vincente (gruppo,girone,torneo,campionato)|(group,tournament,league) winner`;

/** Never taken out of a longer word, as "MARCO", "MARCHAND" and "CASADEI" are names. */
const STAND_ALONE = "marc hand del di da la le il a an min var con by ml live campo sotto sopra dalla resto".split(" ");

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
    filler: FILLER,
    foreign: FOREIGN,
    fragment: FRAGMENTS,
    outright: OUTRIGHT,
};

export const LEXICON = Object.entries(groups).flatMap(([key, phrases]) => {
    const [kind, value] = key.split(":");
    return phrases
        .split("|")
        .flatMap(expand)
        .map((phrase) => ({ phrase, kind, value, standsAlone: STAND_ALONE.includes(phrase) }));
});
