import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/** Calls routes over HTTP. Each call gives `{ status, body, headers }`. */
export function clientOf(url, token) {
    const call = (method) => async (path, payload, extraHeaders) => {
        const isJson = payload && !(payload instanceof FormData);
        const response = await fetch(url + path, {
            method,
            body: isJson ? JSON.stringify(payload) : payload,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { "content-type": "application/json" }),
                ...extraHeaders,
            },
        });
        const { status, headers } = response;
        return {
            status,
            headers,
            body: await (headers.get("content-type")?.includes("json") ? response.json() : response.text()),
        };
    };
    return { token, get: call("GET"), post: call("POST") };
}

export async function signInByMail(url, inbox, email = "ada@novanta.example") {
    const guest = clientOf(url);
    await guest.post("/auth/request", { email });
    const { body } = await guest.post("/auth/verify", { email, code: inbox.lastCodeFor(email) });
    if (!body.token) throw new Error(`Signing in failed: ${JSON.stringify(body)}`);
    return clientOf(url, body.token);
}

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** A socket that, like the app's, also tries again when the backend turns it down. */
export function openSocket(url, token) {
    const socket = io(url, { transports: ["websocket"], auth: { token }, forceNew: true });
    let retry;
    socket.on("connect_error", () => {
        if (!socket.active) retry = setTimeout(() => socket.connect(), 1_000);
    });
    onTestFinished(() => {
        clearTimeout(retry);
        socket.close();
    });
    return socket;
}

export function formOf(field, ...files) {
    const form = new FormData();
    for (const file of files) form.append(field, new Blob([file]));
    return form;
}
