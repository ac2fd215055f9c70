import { z } from "zod";

export const MATCH_STATUSES = ["scheduled", "live", "ht", "ft", "postponed", "abandoned"];

/** The statistics that a snapshot may cover, each with the events that record it. Assists ride on goals. */
export const EVENTS_OF_STATISTIC = {
    goals: ["goal", "own_goal"],
    corners: ["corner"],
    cards: ["yellow", "second_yellow", "red"],
    shots: ["shot_on", "shot_off"],
    saves: ["save"],
    fouls: ["foul"],
    assists: [],
};

export const PENALTY_EVENTS = ["penalty_awarded", "penalty_missed", "penalty_cancelled"];

const EVENT_TYPES = [...Object.values(EVENTS_OF_STATISTIC).flat(), "substitution", ...PENALTY_EVENTS];

const optional = (schema) => schema.nullish().transform((value) => value ?? undefined);
const count = (max) => z.int().min(0).max(max);
const pair = (max) => z.tuple([count(max), count(max)]);

// PostgreSQL holds neither a NUL nor half a surrogate pair.
const text = (max) =>
    z
        .string()
        .overwrite((value) => value.replace(/\s+/g, " ").trim())
        .max(max)
        .regex(/^[^\0\ud800-\udfff]*$/u, "holds a character that cannot be stored");
const optionalText = (max) =>
    text(max)
        .nullish()
        .transform((value) => value || undefined);
const name = text(200).min(1);
const id = z.preprocess((value) => (Number.isInteger(value) ? String(value) : value), text(200).min(1));

const ZONED = { offset: true, error: "must be a date and time with its zone, as in 2027-01-10T19:45:00Z" };
const instant = text(40)
    .overwrite((value) => value.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
    .pipe(z.iso.datetime(ZONED).regex(/^(19|2\d)/, "must be in 1900 or later"))
    .transform((value) => new Date(value).toISOString());

const team = z.object({ id, name, aliases: optional(z.array(name).max(50)), country: optionalText(60) });

const player = z.object({
    id,
    name,
    role: optional(z.enum(["GK", "DF", "MF", "FW"])),
    starter: optional(z.boolean()),
    rating: optional(z.number().min(0).max(10)),
});
const lineup = z.array(player).max(60).default([]);

const event = z
    .object({
        id: optional(id),
        type: z.enum(EVENT_TYPES),
        side: z.enum(["home", "away"]),
        period: optional(z.int().min(1).max(5)),
        minute: optional(count(200)),
        added: optional(count(60)),
        playerId: optional(id),
        assistId: optional(id),
        offId: optional(id),
        penalty: optional(z.boolean()),
        afterWhistle: optional(z.boolean()),
    })
    .refine(({ period, minute }) => period || minute !== undefined, "needs a period or a minute");

/** An event with an id that is listed twice happened once. */
function withoutRepeats(events) {
    return [...new Map(events.map((item, index) => [item.id ? JSON.stringify(item) : index, item])).values()];
}

const records = (statistic, types) => (item) => (statistic === "assists" ? item.assistId : types.includes(item.type));

/** A statistic that has a total but not one event is covered by that total, and must not be counted as zero. */
function withTrueCovers(snapshot) {
    const { covers, totals, events = [] } = snapshot;
    if (!covers || !totals) return snapshot;
    const hasTotal = (statistic) =>
        Object.entries(totals).some(([code, total]) => code.startsWith(statistic) && total.some(Boolean));
    const inTotalsAlone = Object.entries(EVENTS_OF_STATISTIC)
        .filter(([statistic, types]) => hasTotal(statistic) && !events.some(records(statistic, types)))
        .map(([statistic]) => statistic);
    return { ...snapshot, covers: covers.filter((statistic) => !inTotalsAlone.includes(statistic)) };
}

/** The whole known state of one match, as a source gives it. */
export const snapshotSchema = z
    .object({
        id,
        seq: z.int().min(0),
        season: optional(id),
        kickoff: instant,
        dateOnly: optional(z.boolean()),
        league: z.object({ id, name, country: optionalText(60) }),
        home: team,
        away: team,
        status: z.enum(MATCH_STATUSES),
        period: optional(count(5)),
        minute: optional(count(200)),
        stoppage: optional(count(60)),
        score: optional(pair(200)),
        halfTimeScore: optional(pair(200)),
        regularScore: optional(pair(200)),
        stadium: optionalText(200),
        referee: optional(z.object({ id, name })),
        weather: optional(z.object({ tempC: z.number().min(-60).max(60), condition: text(60) })),
        tv: optional(z.array(name).max(30)),
        covers: optional(z.array(text(40)).max(40)),
        totals: optional(
            z
                .record(z.string().regex(/^[a-z][a-z0-9_]{0,39}$/), pair(1000))
                .refine((totals) => Object.keys(totals).length <= 40, "holds more than 40 statistics"),
        ),
        lineups: optional(z.object({ home: lineup, away: lineup })),
        events: optional(z.array(event).max(2000).transform(withoutRepeats)),
    })
    .refine(({ home, away }) => home.id !== away.id, { path: ["away", "id"], error: "a team cannot play itself" })
    .overwrite(withTrueCovers);

/** The season of a match whose source names none. Seasons turn on 1 July. */
export function seasonOf(kickoff) {
    const date = new Date(kickoff);
    const firstYear = date.getUTCFullYear() - (date.getUTCMonth() < 6 ? 1 : 0);
    return `${firstYear}/${String(firstYear + 1).slice(2)}`;
}
