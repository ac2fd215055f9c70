import { DAY_MS } from "@novanta/rules/days.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, onlineManager } from "@tanstack/react-query";
import {
    persistQueryClientRestore,
    persistQueryClientSave,
    persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { sessionToken } from "./session";

const WEEK_MS = 7 * DAY_MS;

// Android cannot read back a stored value above 2 MB.
const MAX_STORED_CHARACTERS = 1_700_000;

const mayPass = ({ reason, status }) => reason === "offline" || status >= 500;

// With networkMode "always", a call made offline fails at once instead of waiting for the network.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: "always",
            staleTime: 30_000,
            gcTime: WEEK_MS,
            refetchOnReconnect: true,
            retry: (failures, error) => failures < 1 && mayPass(error) && onlineManager.isOnline(),
        },
        mutations: { networkMode: "always" },
    },
});

/** The cache as text, with the most recently updated queries that fit. */
export function serializeWithin(limit, cache) {
    const newestFirst = [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    let room = limit;
    const texts = newestFirst.flatMap((query) => {
        const text = JSON.stringify(query);
        if (text.length > room) return [];
        room -= text.length;
        return text;
    });
    // A busy day is a megabyte, so the texts that were measured are also the ones stored.
    const shell = JSON.stringify({ ...cache, clientState: { mutations: [], queries: [] } });
    return shell.replace('"queries":[]', () => `"queries":[${texts.join()}]`);
}

export const persistOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: "novanta.cache",
        throttleTime: 2000,
        serialize: (cache) => serializeWithin(MAX_STORED_CHARACTERS, cache),
    }),
    maxAge: WEEK_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
        // A query whose refresh failed still holds what the user should see offline. Asking for a token keeps a
        // write that races a sign-out from putting the account's data back.
        shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && meta?.persist !== false && Boolean(meta?.public || sessionToken.get()),
    },
};

export const restoreQueryCache = () => persistQueryClientRestore(persistOptions);

/** Writes the cache to storage now and after each change, until the returned function is called. */
export function persistQueryCache() {
    persistQueryClientSave(persistOptions);
    return persistQueryClientSubscribe(persistOptions);
}

/** Forgets every query that is not marked `meta: { public: true }`, in memory and on disk. */
export function forgetAccountData(client) {
    client.removeQueries({ predicate: ({ meta }) => !meta?.public });
    client.getMutationCache().clear();
    persistOptions.persister.removeClient();
}
