import { useSyncExternalStore } from "react";

/** A value that lives outside React and that components can follow with `useStore`. */
export function createStore(value) {
    const listeners = new Set();
    return {
        get: () => value,
        set(next) {
            value = next;
            listeners.forEach((listener) => listener(next));
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

export const useStore = (store) => useSyncExternalStore(store.subscribe, store.get);
