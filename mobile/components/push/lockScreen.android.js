import { dismissNotificationAsync } from "expo-notifications";
import { showNotification } from "@/utils/notifications";

const ID = "activity";

// A notification's text has one colour, so a mark carries the state: the tick is green.
const MARKS = { won: "✅", lost: "❌", void: "➖", live_winning: "↗️", live_losing: "⚡", pending: "🕒" };

const lineOf = ({ state, label, value, detail }) =>
    `${MARKS[state]} ${[label, value, detail].filter(Boolean).join(" · ")}`;

/** One silent notification, rewritten in place. It is ongoing until the slip settles. */
export async function setLockScreen(content) {
    if (!content) return dismissNotificationAsync(ID);
    const { slipId, settled, title, progress, updated, rows } = content;
    return showNotification({
        id: ID,
        topic: "activity",
        slipId,
        title: `${title} · ${progress}`,
        subtitle: updated,
        body: rows.map(lineOf).join("\n"),
        sound: false,
        sticky: !settled,
        autoDismiss: settled,
    });
}
