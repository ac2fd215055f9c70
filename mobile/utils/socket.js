import { io } from "socket.io-client";
import { backendUrl } from "./backendUrl";
import { rejectToken } from "./session";

const RETRY_MS = 5000;

/** The app's one socket. Its listeners outlive reconnections and changes of account. */
export const socket = io(backendUrl, { transports: ["websocket"], autoConnect: false });

const watcherCounts = new Map();

/** Joins rooms until the returned function is called. A room is left when its last watcher is done. */
export function watchRooms(rooms) {
    rooms.forEach((room) => watcherCounts.set(room, (watcherCounts.get(room) ?? 0) + 1));
    if (socket.connected) socket.emit("watch", rooms);

    return () => {
        rooms.forEach((room) => watcherCounts.set(room, watcherCounts.get(room) - 1));
        const unwatched = rooms.filter((room) => watcherCounts.get(room) === 0);
        unwatched.forEach((room) => watcherCounts.delete(room));
        if (socket.connected && unwatched.length > 0) socket.emit("unwatch", unwatched);
    };
}

/** Keeps the socket connected until the returned function is called. `onJoined` follows every connection. */
export function connectSocket(token, onJoined) {
    let retry;
    const rejoin = () => socket.emit("watch", [...watcherCounts.keys()], onJoined);

    // socket.io retries a lost connection by itself, but not one that the backend closed or turned down.
    function retryLater() {
        if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
    }
    const recover = (error) => (error.message === "sign_in_required" ? rejectToken(token) : retryLater());

    socket.auth = { token };
    socket.on("connect", rejoin).on("connect_error", recover).on("disconnect", retryLater).connect();

    return () => {
        clearTimeout(retry);
        socket.off("connect", rejoin).off("connect_error", recover).off("disconnect", retryLater).disconnect();
    };
}
