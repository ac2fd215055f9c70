import { progressOf, selectionLabel } from "@novanta/rules/markets/labels.js";
import { minuteText } from "@novanta/rules/match/clock.js";
import { fixtureText, legsByUrgency, slipTitle, whenText, wonCount } from "@/components/slip/describe";

// A Live Activity is at most 160 points high, and holds 4 KB.
const ACTIVITY_ROWS = 3;
const LONGEST_LINE = 80;

export function penaltyAlert(penalty, { t }) {
    const { id, slipId, home, away, side, minute, added, result } = penalty;
    return {
        id: `penalty:${id}`,
        topic: "penalty",
        slipId,
        title: t(`alerts.penalty.${result}`, { team: penalty[side] }),
        body: `${home} – ${away} · ${minuteText({ minute, stoppage: added })}`,
    };
}

export function settledAlert({ slipId, type, status, returnAmount, currency }, { t, format }) {
    const kind = t(`types.${type}`);
    return {
        id: `settled:${slipId}`,
        topic: "settled",
        slipId,
        title: t(`alerts.settled.${status}`),
        body:
            returnAmount > 0
                ? t("alerts.returned", { type: kind, amount: format.money(returnAmount, currency) })
                : kind,
    };
}

function activityRow(selection, { t, format }) {
    const { match, eventName, state } = selection;
    const detail = match ? `${whenText(match, { t, format })} · ${fixtureText(match)}` : eventName;
    return {
        state,
        label: selectionLabel(selection, format.language).slice(0, LONGEST_LINE),
        detail: detail.slice(0, LONGEST_LINE),
        value: progressOf(selection, format.language)?.text ?? "",
    };
}

/** A slip for the lock screen. Anyone can read that, so it holds no amount. */
export function activityContent({ slip, updatedAt }, { t, format }) {
    const settled = slip.status !== "open";
    const selections = legsByUrgency(slip).flatMap((leg) => leg.selections);
    return {
        slipId: slip.id,
        settled,
        title: settled ? t(`alerts.settled.${slip.status}`) : slipTitle(slip, t),
        progress: `${wonCount(slip)}/${selections.length}`,
        updated: t("stale.updated", { time: format.time(updatedAt) }),
        rows: selections.slice(0, ACTIVITY_ROWS).map((selection) => activityRow(selection, { t, format })),
    };
}
