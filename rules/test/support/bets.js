/** A selection from "market pick line player", such as "scorer yes 2 h9". A dash stands for no line. */
export function bet(text, fields = {}) {
    const [market, pick, line = "-", playerId = null] = text.split(" ");
    return { matchId: "m1", market, pick, line: line === "-" ? null : Number(line), playerId, odds: 2, ...fields };
}
