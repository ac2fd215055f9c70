const column = (en, it, others = "") => ({ en, it, headings: [en, it, ...others.split("|")].filter(Boolean) });

/**
 * Every column of a history: its heading in an export, and the others that people give it. A heading listed under
 * several columns is the first of them that its cells fit.
 */
export const COLUMNS = {
    slipId: column(
        "Slip ID",
        "ID schedina",
        "id|n|no|nr|num|numero|ref|slip|schedina|bolletta|ticket|bet id|n schedina",
    ),
    placed: column(
        "Placed",
        "Giocata il",
        "date|data|day|giorno|date placed|bet date|data giocata|data e ora|data ora|date time",
    ),
    settled: column("Settled", "Conclusa il", "date settled|settled on|settled date|data chiusura|data esito"),
    type: column("Type", "Tipo", "bet type|tipologia|tipo scommessa|tipo di scommessa|tipo giocata"),
    system: column("System", "Sistema"),
    stake: column(
        "Stake",
        "Puntata",
        "staked|amount|wager|bet amount|total stake|importo|importo giocato|importo scommesso|puntato|giocato|posta|bet|giocata|scommessa",
    ),
    currency: column("Currency", "Valuta"),
    freeBet: column("Free bet", "Free bet", "giocata gratis|scommessa gratuita"),
    totalOdds: column("Total odds", "Quota totale", "quota tot|combined odds"),
    bonus: column("Multiple bonus", "Bonus multipla", "acca bonus"),
    result: column(
        "Result",
        "Esito",
        "outcome|risultato|w/l|win/loss|win/lose|won/lost|won|win|v/p|vinta/persa|vinta|vinto",
    ),
    status: column("Status", "Stato", "esito schedina|esito scommessa|esito giocata|bet result|bet status"),
    returned: column("Return", "Incasso", "returns|returned|payout|paid|ritorno|incassato|pagato|vincita lorda"),
    profit: column(
        "Profit",
        "Profitto",
        "p/l|pnl|profit/loss|profit and loss|net|net profit|win/loss|utile|netto|guadagno|vincita netta|profitto netto|profitto/perdita|utile/perdita",
    ),
    winnings: column("Winnings", "Vincita", "vincite|won|win|vinto"),
    league: column("League", "Campionato", "competition|tournament|competizione|lega|torneo|manifestazione"),
    event: column("Match", "Partita", "event|fixture|game|teams|evento|incontro|avvenimento|partite|squadre|gara"),
    home: column("Home", "Casa", "home team|squadra casa|squadra di casa"),
    away: column("Away", "Ospite", "away team|trasferta|squadra ospite"),
    bet: column(
        "Selection",
        "Pronostico",
        "bet|pick|tip|description|outcome|scommessa|giocata|selezione|segno|descrizione|esito",
    ),
    market: column(
        "Market",
        "Mercato",
        "type|bet type|bet|tipo|tipologia|tipo scommessa|tipo di scommessa|tipo giocata|scommessa",
    ),
    odds: column("Odds", "Quota", "price|odd|decimal odds|odds taken|quote"),
    banker: column("Banker", "Fissa"),
    group: column("Bet builder", "Bet builder"),
    groupOdds: column("Bet builder odds", "Quota bet builder"),
    player: column("Player", "Giocatore"),
    code: column("Novanta code", "Codice Novanta"),
    matchId: column("Match ID", "ID partita"),
    playerId: column("Player ID", "ID giocatore"),
    score: column("Score", "Risultato", "result"),
};
