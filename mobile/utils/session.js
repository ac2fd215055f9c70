import { createStore } from "./store";
import { readToken, writeToken } from "./tokenStore";

/** The bearer token, or null for a guest. */
export const sessionToken = createStore(null);

export async function restoreSession() {
    sessionToken.set(await readToken());
}

export async function changeSession(token) {
    sessionToken.set(token);
    await writeToken(token);
}

/** The backend no longer accepts this token. A late answer about an older one signs nobody out. */
export function rejectToken(token) {
    if (token && token === sessionToken.get()) changeSession(null);
}
