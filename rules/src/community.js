// What the app's forms and the backend's schemas both know of Community.
import { isAutomatic } from "./markets/selection.js";
import { hasStarted } from "./match/clock.js";

export const FEED_FILTERS = ["all", "following", "curated"];
export const REPORT_REASONS = ["spam", "offensive", "misleading", "other"];
export const PICK_LENGTH = { title: 80, note: 600 };

/** Community shows computed results alone, so it takes no imported slip, and none that only its owner can settle. */
export const isPublishable = ({ source, selections }) => source !== "import" && selections.every(isAutomatic);

/** Whether a slip's first kick-off has passed. The clock counts too, since a feed can be late. */
export const isUnderWay = ({ selections }, now) =>
    selections.some(({ match }) => Boolean(match) && (hasStarted(match) || new Date(match.kickoff) <= now));
