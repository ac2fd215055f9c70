import { after, createLiveActivity } from "expo-widgets";
import { colors } from "@/assets/themes/theme";
import { STATE_LOOKS } from "@/components/slip/describe";
import SlipActivity from "./SlipActivity";

const FRESH_MS = 3 * 60_000;
const LINGER_MS = 15 * 60_000;

const SYMBOLS = {
    pending: "clock",
    live_winning: "arrow.up.right",
    live_losing: "arrow.down.right",
    won: "checkmark.circle.fill",
    lost: "xmark.circle.fill",
    void: "minus.circle",
};

const activities = createLiveActivity("SlipActivity", SlipActivity);

let startedFor = null;

const fromNow = (ms) => new Date(Date.now() + ms);

function propsOf({ title, progress, updated, rows }) {
    const { surface, text, muted, primary, attention } = colors;
    return {
        title,
        progress,
        updated,
        palette: { surface, text, muted, primary, attention },
        rows: rows.map((row) => ({ ...row, symbol: SYMBOLS[row.state], color: colors[STATE_LOOKS[row.state].tone] })),
    };
}

// An activity's link is fixed when it starts, so each slip gets its own.
function replaceWith(content) {
    const ending = activities.getInstances().map((activity) => activity.end("immediate"));
    startedFor = null;
    if (content && !content.settled) {
        activities.start(propsOf(content), `novanta://app/slip/${content.slipId}`, fromNow(FRESH_MS));
        startedFor = content.slipId;
    }
    return Promise.all(ending);
}

/** One Live Activity. It lingers once its slip has settled, and stays away if the user swipes it off. */
export async function setLockScreen(content) {
    if (!content || content.slipId !== startedFor) return replaceWith(content);
    const [activity] = activities.getInstances();
    if (!content.settled) return activity?.update(propsOf(content), fromNow(FRESH_MS));
    startedFor = null;
    return activity?.end(after(fromNow(LINGER_MS)), propsOf(content));
}
