import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useRooms } from "@/hooks/useRooms";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { COMMUNITY, MOST_POST_IDS, POSTS, readPosts } from "@/interfaces/routes/community";
import { storeMatches, storeSlips } from "@/utils/slipCache";

const MOST_MATCHES = 80;

// A finished match is still watched: its results follow the whistle, and may be corrected.
const URGENCY = { live: 0, ht: 0, scheduled: 1, ft: 2, postponed: 3, abandoned: 3 };

function roomsOf(posts) {
    const matches = posts.flatMap(({ selections }) => selections.map(({ match }) => match));
    const rooms = matches.sort((a, b) => URGENCY[a.status] - URGENCY[b.status]).map(({ id }) => `match:${id}`);
    return [...new Set(rooms)].slice(0, MOST_MATCHES);
}

/** When a post settles, records change with it, so all of Community is read again. */
async function reread(client, posts) {
    if (posts.length > MOST_POST_IDS) return client.invalidateQueries(COMMUNITY);
    const statuses = new Map(posts.map(({ id, status }) => [id, status]));
    const fresh = await readPosts([...statuses.keys()]);
    storeSlips(client, fresh, POSTS);
    // A page that is being read may have been answered before the change.
    const outdated = client.isFetching(POSTS) || fresh.some(({ id, status }) => status !== statuses.get(id));
    if (outdated) await client.invalidateQueries(COMMUNITY);
}

/** Reads Community again whenever the screen comes back into view. */
export function useRereadOnFocus() {
    const client = useQueryClient();
    const navigation = useNavigation();
    useEffect(
        () => navigation.addListener("focus", () => client.invalidateQueries(COMMUNITY, { cancelRefetch: false })),
        [client, navigation],
    );
}

/** Keeps the posts' minutes, scores and outcomes moving while their screen is in view. */
export function useLivePosts(posts) {
    const client = useQueryClient();
    const watched = useIsFocused() ? posts : [];
    const lastRead = useRef(Promise.resolve());
    useRooms(roomsOf(watched));
    useRereadOnFocus();

    useSocketEvent("matches", (matches) => storeMatches(client, matches, POSTS));
    useSocketEvent("outcomes", ({ matchIds }) => {
        const moved = watched.filter(({ selections }) => selections.some(({ matchId }) => matchIds.includes(matchId)));
        if (moved.length === 0) return;
        // One read at a time, so that an older answer never lands on a newer one.
        lastRead.current = lastRead.current
            .then(() => reread(client, moved))
            .catch(() => client.invalidateQueries(POSTS));
    });
}
