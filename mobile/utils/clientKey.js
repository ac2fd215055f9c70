import { getRandomValues } from "expo-crypto";

/** A key that makes a retried write count once. Browsers have no randomUUID on plain http. */
export const newClientKey = () => getRandomValues(new Uint32Array(4)).join("-");
