import { z } from "zod";
import { instant } from "../../../schemas.js";
import { leagueSchema, matchSchema } from "../../matches/schema.js";
import * as part from "./parts.js";

const number = z.number().nullable();
const moment = z.object({ minute: number, added: number });
const person = part.named.nullable();

const incident = moment.extend({
    key: z.string(),
    type: z.string(),
    side: part.side,
    period: z.number(),
    player: person,
    assist: person,
    off: person,
    penalty: z.boolean(),
    score: part.pair.nullable(),
});

const scorer = z.object({
    key: z.string(),
    side: part.side,
    player: person,
    ownGoal: z.boolean(),
    goals: z.array(moment.extend({ period: z.number(), penalty: z.boolean() })),
});

const players = z.array(
    part.named.extend({
        side: part.side,
        role: part.role.nullable(),
        starter: z.boolean(),
        minutes: number,
        rating: number,
        goals: z.number(),
        ownGoals: z.number(),
        assists: z.number(),
        card: z.enum(["yellow", "second_yellow", "red"]).nullable(),
        cameOn: moment.nullable(),
        wentOff: moment.nullable(),
    }),
);
const squad = z.object({ starters: players, bench: players });
const besideLeague = part.figure.extend({ league: number });

export const matchDetailSchema = matchSchema.extend({
    halfTimeScore: part.pair.nullable(),
    regularScore: part.pair.nullable(),
    referee: part.named.extend({ cardAverage: number, cards: besideLeague.nullable() }).nullable(),
    stats: part.byKey(part.pair),
    scorers: z.array(scorer),
    booked: z.array(incident),
    bestPlayers: players,
    worstPlayers: players,
    timeline: z.array(incident),
    lineups: z.object({ home: squad, away: squad }).nullable(),
    form: part.forms,
    hasAnalysis: z.boolean(),
});

const comparedSide = z.object({
    team: part.named,
    league: leagueSchema.nullable(),
    season: z.string().nullable(),
    split: part.split,
    matches: z.number(),
    form: part.form,
    formPoints: z.number(),
    figures: part.byKey(besideLeague),
    goalBands: part.goalBands,
});

export const analysisSchema = z.object({
    matchId: z.string(),
    available: z.boolean(),
    reading: z.object({ metric: z.string(), en: z.string(), it: z.string() }).nullable(),
    home: comparedSide,
    away: comparedSide,
    comparison: z.array(
        z.object({
            metric: z.string(),
            home: besideLeague.nullable(),
            away: besideLeague.nullable(),
            selection: part.selection.nullable(),
        }),
    ),
    headToHead: z.object({
        teams: z.array(part.named),
        matches: z.number(),
        ...part.period,
        wins: part.pair,
        draws: z.number(),
        goals: part.pair,
        figures: part.byKey(part.figure),
        lastMatches: z.array(part.result),
    }),
    signals: z.array(part.signal).nullable(),
    playerSignals: z
        .array(part.figure.extend({ key: z.string(), side: part.side, player: part.named, selection: part.selection }))
        .nullable(),
    locked: part.locked,
    unlocks: z.object({ limit: number, left: number, resetsAt: instant }),
});
