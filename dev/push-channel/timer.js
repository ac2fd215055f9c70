// A PushChannel that needs no match: every two minutes it plays a corners slip from 6 to 10, with a penalty on the way.
import { createChannel } from "../../adapters/push-channel/create-channel.js";

const STEP_MS = 15_000;
const STEPS = 8;
const PENALTY_STEP = 1;
const WINNING_STEP = 4;

const slipId = "00000000-0000-4000-8000-000000000090";
const [home, away] = ["Aurelia", "Portonovo"];
const minuteAt = (step) => 80 + step;

function slipAt(step) {
    const missing = WINNING_STEP - step;
    const match = { id: "timer", home: { name: home }, away: { name: away }, status: "live", scoreH: 1, scoreA: 0 };
    const selection = {
        match: { ...match, minute: minuteAt(step) },
        market: "corners",
        pick: "over",
        line: 9.5,
        liveValue: 10 - missing,
        ...(missing
            ? { state: "live_losing", need: { kind: "more", count: missing } }
            : { state: "won", result: "won" }),
    };
    return { id: slipId, type: "single", status: missing ? "open" : "won", selections: [selection] };
}

const onTimer = (eventAt) => (emit) => {
    let ticks = 0;
    const timer = setInterval(() => {
        const event = eventAt(ticks++ % STEPS);
        if (event) emit(event);
    }, STEP_MS);
    return () => clearInterval(timer);
};

const penalty = { slipId, home, away, side: "home", minute: minuteAt(PENALTY_STEP), added: null, result: "pending" };
const settled = { slipId, type: "single", status: "won", returnAmount: 19, currency: "EUR" };

export default createChannel({
    penalty: onTimer((step) => step === PENALTY_STEP && { id: `timer:${Date.now()}`, ...penalty }),
    settled: onTimer((step) => step === WINNING_STEP && settled),
    activity: onTimer((step) => step <= WINNING_STEP && { slip: slipAt(step), updatedAt: Date.now() }),
});
