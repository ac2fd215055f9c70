/** The sources of match data, most trusted first. */
const SOURCES = ["feed", "snapshots", "wyscout", "openfootball", "results"];

/** Lower is more trusted. A source that is not listed comes last. */
export function trustRank(source) {
    return SOURCES.includes(source) ? SOURCES.indexOf(source) : SOURCES.length;
}

/** These files have no ids or sequence numbers: a club's id is made from its name, and a row may be corrected. */
export const isListing = (source) => source === "results" || source === "openfootball";
