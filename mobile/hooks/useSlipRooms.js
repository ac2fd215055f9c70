import { useRooms } from "./useRooms";

// The backend lets a socket into 200 rooms, which other screens need too.
const MOST_MATCHES = 80;

/** Follows the minute and score of the slips' unfinished matches, the earliest first. */
export function useSlipRooms(slips) {
    const ids = slips
        .flatMap(({ selections }) => selections.flatMap(({ match }) => (match && match.status !== "ft" ? match : [])))
        .sort((a, b) => Date.parse(a.kickoff) - Date.parse(b.kickoff))
        .map(({ id }) => id);
    useRooms([...new Set(ids)].slice(0, MOST_MATCHES).map((id) => `match:${id}`));
}
