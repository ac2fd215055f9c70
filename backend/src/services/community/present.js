import { isInPlay } from "@novanta/rules/match/clock.js";
import { sql } from "kysely";
import { isDecentName } from "../accounts/display-names.js";
import { presentBets } from "./bets.js";
import { isFollowedBy } from "./relations.js";

const lacksData = ({ match, waiting }) => match.status === "ft" && waiting !== null;

/** A typed player's name is the only text of its author's that a slip can show. */
const fitToShow = (name) => (name === null || isDecentName(name) ? name : "***");

function presentPost({ config }, { displayName, following, ...post }, bet) {
    const { id, kind, authorId } = post;
    const unsettled = bet.selections.filter(({ result }) => result === null);
    return {
        ...bet,
        ...post,
        author: kind === "slip" ? { id: authorId, displayName, following } : null,
        curatorId: kind === "curated" ? authorId : null,
        link: `${config.APP_URL.replace(/\/$/, "")}/post/${id}`,
        unverified: bet.status === "open" && unsettled.every(lacksData),
        selections: bet.selections.map((selection, position) => ({
            ...selection,
            id: `${id}:${position}`,
            deciding: selection.deciding && isInPlay(selection.match),
            playerName: fitToShow(selection.playerName),
            waiting: lacksData(selection) ? "unverified" : selection.waiting,
        })),
    };
}

export async function presentPosts(ctx, rows) {
    const bets = await presentBets(
        ctx,
        rows.map(({ bet }) => bet),
    );
    return rows.map((row, index) => presentPost(ctx, row, bets[index]));
}

/** These posts as one reader sees them, newest first. Whether they may is for the caller to know. */
export async function postsByIds(ctx, readerId, ids) {
    if (ids.length === 0) return [];
    const rows = await ctx.db
        .selectFrom("posts")
        .innerJoin("users", "users.id", "posts.authorId")
        .select(["posts.id", "kind", "authorId", "publishedAt", "title", "note", "bet", "late", "moderation"])
        .select(["displayName", isFollowedBy(readerId).as("following")])
        .where("posts.id", "=", sql`any(${ids})`)
        .orderBy("number", "desc")
        .execute();
    return presentPosts(ctx, rows);
}
