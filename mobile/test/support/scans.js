import { sampleMatch } from "./samples";

/** A row as a scan gives it: a clear home win, unless `causes` names what could not be read. */
export function scannedRow({ id = "m1", ...fields } = {}) {
    return {
        match: sampleMatch({ id }),
        home: "INTER",
        away: "MILAN",
        market: "result",
        pick: "1",
        odds: 2,
        words: "ESITO FINALE 1",
        causes: {},
        offers: {},
        candidates: { matches: [], players: [] },
        crop: null,
        ...fields,
    };
}

export function sampleScan(fields) {
    return {
        type: "multiple",
        stake: 10,
        currency: "EUR",
        selections: ["m1", "m2", "m3"].map((id) => scannedRow({ id })),
        printed: {},
        offers: {},
        warnings: [],
        savedSlipId: null,
        ...fields,
    };
}
