import { NOW, sampleMatch } from "./samples";

/** Corners Over 9.5 with nine taken, in stoppage time. */
export const sampleSelection = (fields) => ({
    id: "r1",
    slipId: "s1",
    matchId: "m1",
    match: sampleMatch({ status: "live", period: 2, minute: 90, stoppage: 4, scoreH: 2, scoreA: 1 }),
    market: "corners",
    pick: "over",
    line: 9.5,
    odds: 1.9,
    banker: false,
    group: null,
    state: "live_losing",
    result: null,
    liveValue: 9,
    need: { kind: "more", count: 1 },
    waiting: null,
    deciding: true,
    manualResult: null,
    computed: { state: "live_losing", result: null },
    ...fields,
});

export const wonSelection = (fields) =>
    sampleSelection({ state: "won", result: "won", liveValue: 10, need: null, deciding: false, ...fields });

export const sampleSlip = (fields) => ({
    id: "s1",
    type: "single",
    stake: 10,
    currency: "EUR",
    totalOdds: 1.9,
    status: "open",
    potentialReturn: 19,
    returnAmount: null,
    profit: null,
    cashOut: null,
    manualReturn: null,
    manualBonus: null,
    source: "manual",
    published: false,
    createdAt: NOW,
    settledAt: null,
    selections: [sampleSelection()],
    ...fields,
});

export const wonSlip = (fields) =>
    sampleSlip({ status: "won", returnAmount: 19, profit: 9, settledAt: NOW, selections: [wonSelection()], ...fields });

/** An answer for "GET /slips" that filters as the backend does. */
export const slipsRoute =
    (...slips) =>
    ({ params: { status, ids } }) => ({
        items: slips.filter((slip) => (ids ? ids.includes(slip.id) : (slip.status === "open") === (status === "open"))),
        next: null,
        openCount: slips.filter((slip) => slip.status === "open").length,
    });
