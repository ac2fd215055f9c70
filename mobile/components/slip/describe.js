import { hasStarted, isInPlay } from "@novanta/rules/match/clock.js";
import { legsOf } from "@novanta/rules/slips/legs.js";
import { coverName, systemShape } from "@novanta/rules/slips/systems.js";
import { matchClock } from "@/utils/matchClock";

export const STATE_LOOKS = {
    pending: { icon: "clock-outline", tone: "muted" },
    unverified: { icon: "help-circle-outline", tone: "muted" },
    live_winning: { icon: "trending-up", tone: "info" },
    live_losing: { icon: "trending-down", tone: "lost" },
    won: { icon: "check-circle", tone: "won" },
    lost: { icon: "close-circle", tone: "lost" },
    void: { icon: "minus-circle-outline", tone: "muted" },
};

export const isPlaying = ({ match }) => Boolean(match) && isInPlay(match);

export const isLive = ({ status, selections }) => status === "open" && selections.some(isPlaying);

export const wonCount = ({ selections }) => selections.filter(({ state }) => state === "won").length;

/** "Multiple", "System 2/3", "Yankee". */
export function slipTitle(slip, t) {
    if (slip.type !== "system") return t(`slips:types.${slip.type}`);
    const sizes = (slip.systemSizes ?? [{ k: slip.systemK }]).map(({ k }) => k).join("+");
    const cover = slip.stake == null ? null : coverName(slip);
    return cover ?? `${t("slips:types.system")} ${sizes}/${slip.systemN ?? systemShape(slip).systemN}`;
}

/** "Inter 2–1 Milan", or "Inter – Milan" before kick-off. */
export function fixtureText(match) {
    const score = hasStarted(match) ? `${match.scoreH}–${match.scoreA}` : "–";
    return `${match.home.name} ${score} ${match.away.name}`;
}

/** A slip spans days, so a kick-off comes with its date. */
export function whenText(match, { t, format }) {
    if (match.status !== "scheduled") return matchClock(match, { t, format });
    return match.dateOnly ? format.day(match.day) : format.dateTime(match.kickoff);
}

// A leg is placed by its match, so that it stays where it is at the moment it is won.
function urgencyOf({ selections, result }) {
    if (selections.some(isPlaying)) return 0;
    if (result === "lost") return 1;
    return result ? 3 : 2;
}

/** The legs in play, then those that lost, those still to come, and the rest. */
export const legsByUrgency = (slip) => legsOf(slip).sort((a, b) => urgencyOf(a) - urgencyOf(b));
