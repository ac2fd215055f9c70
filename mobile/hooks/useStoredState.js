import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";

const getStorageKey = (name) => `novanta.${name}`;

const createStoredQuery = (name) => ({
    queryKey: ["stored", getStorageKey(name)],
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(getStorageKey(name))),
    staleTime: "static",
    meta: { public: true, persist: false },
});

/** Reads a value in advance, so that `useStoredState(name)` returns it in its first render. */
export const prefetchStoredState = (client, name) => client.prefetchQuery(createStoredQuery(name));

/** A preference of this phone that outlives the app: `[value, setValue, loading]`. */
export function useStoredState(name, initial) {
    const client = useQueryClient();
    const query = createStoredQuery(name);
    const { data, isPending } = useQuery(query);

    function setValue(value) {
        client.setQueryData(query.queryKey, value);
        AsyncStorage.setItem(getStorageKey(name), JSON.stringify(value));
    }

    return [data ?? initial, setValue, isPending];
}
