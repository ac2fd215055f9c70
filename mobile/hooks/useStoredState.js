import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";

/** A preference of this phone that outlives the app: `[value, setValue, loading]`. */
export function useStoredState(name, initial) {
    const client = useQueryClient();
    const key = `novanta.${name}`;
    const queryKey = ["stored", key];
    const { data, isPending } = useQuery({
        queryKey,
        queryFn: async () => JSON.parse(await AsyncStorage.getItem(key)),
        staleTime: "static",
        meta: { public: true, persist: false },
    });

    function setValue(value) {
        client.setQueryData(queryKey, value);
        AsyncStorage.setItem(key, JSON.stringify(value));
    }

    return [data ?? initial, setValue, isPending];
}
