import { addDays, romeDay } from "@novanta/rules/days.js";
import { z } from "zod";
import { day, instant, language, listOf } from "../../schemas.js";
import { calendarOf, listLeagues } from "../../services/matches/calendar.js";
import { leagueSchema, matchSchema } from "../../services/matches/schema.js";
import { statusOf } from "../../services/matches/status.js";

const MAX_CALENDAR_DAYS = 800;

const dayList = {
    summary: "Every match of a Rome day, today by default",
    querystring: z.object({ date: day.optional() }),
    response: { 200: listOf(matchSchema) },
};

const calendar = {
    summary: "The days that have matches",
    querystring: z
        .object({ from: day, to: day })
        .refine(({ from, to }) => from <= to && addDays(to, -MAX_CALENDAR_DAYS) <= from, {
            path: ["to"],
            error: `must be 0 to ${MAX_CALENDAR_DAYS} days after from`,
            when: ({ issues }) => issues.length === 0,
        }),
    response: {
        200: z.object({
            days: z.array(z.object({ day, matches: z.number() })),
            before: day.nullable(),
            after: day.nullable(),
        }),
    },
};

const credit = z.object({
    source: z.string(),
    title: z.string(),
    authors: z.string(),
    url: z.string(),
    licence: z.string(),
    licenceUrl: z.string(),
    changes: z.record(language, z.string()).nullable(),
});

const status = {
    summary: "The server's time, and the state and origin of its match data",
    response: {
        200: z.object({
            now: instant,
            today: day,
            data: z.enum(["real", "sample", "replay"]),
            credits: z.array(credit),
            feed: z.object({ updatedAt: instant.nullable(), silent: z.boolean() }),
        }),
    },
};

const leagues = { summary: "Every league that has matches", response: { 200: listOf(leagueSchema) } };

export default async function (app) {
    const { ctx } = app;
    const config = { access: "scores" };

    app.get("/matches", { config, schema: dayList }, async (request, reply) => {
        const { body, etag } = await ctx.dayLists.page(request.query.date ?? romeDay(ctx.clock.now()));
        reply.header("etag", etag).header("cache-control", "no-cache");
        if (request.headers["if-none-match"]?.includes(etag)) return reply.code(304).send();
        return reply.type("application/json; charset=utf-8").send(body);
    });
    app.get("/calendar", { config, schema: calendar }, (request) => calendarOf(ctx, request.query));
    app.get("/leagues", { config, schema: leagues }, () => listLeagues(ctx));
    app.get("/status", { config, schema: status }, () => statusOf(ctx));
}
