import { Server } from "socket.io";
import { z } from "zod";
import { userOfToken } from "../services/accounts/sessions.js";

const MAX_ROOMS = 200;
const GOODBYE_MS = 1_000;
const publicRooms = z.array(z.string().regex(/^(day|match):.{1,200}$/)).max(MAX_ROOMS);

export const userRoom = (userId) => `user:${userId}`;

async function identify(ctx, socket) {
    const { token } = socket.handshake.auth;
    if (!token) return;
    const user = await userOfToken(ctx, String(token)).catch(() => {
        throw new Error("unavailable");
    });
    if (!user) throw new Error("sign_in_required");
    socket.data.userId = user.id;
}

function serve(socket) {
    if (socket.data.userId) socket.join(userRoom(socket.data.userId));

    const onRooms = (event, change) =>
        socket.on(event, (input, acknowledge) => {
            const { success, data: rooms } = publicRooms.safeParse(input);
            if (success) rooms.forEach(change);
            if (typeof acknowledge === "function") acknowledge(success);
        });
    onRooms("watch", (room) => socket.rooms.size < MAX_ROOMS && socket.join(room));
    onRooms("unwatch", (room) => socket.leave(room));
}

/** Each instance emits to its own sockets, prompted by the bus, so a proxy needs no sticky connections. */
export function openSockets(ctx, httpServer) {
    const io = new Server(httpServer, { transports: ["websocket"], serveClient: false, maxHttpBufferSize: 64 * 1024 });
    io.use((socket, next) => identify(ctx, socket).then(next, next));
    io.on("connection", serve);
    ctx.bus.subscribe("user", ({ userId, event, payload }) => io.to(userRoom(userId)).emit(event, payload));

    const connections = new Set();
    httpServer.on("upgrade", (request, connection) => {
        connections.add(connection.once("close", () => connections.delete(connection)));
    });

    function close() {
        // Closing the transport, unlike a disconnect, makes clients reconnect by themselves.
        io.engine.close();
        // A phone that has lost its signal never answers the goodbye.
        setTimeout(() => connections.forEach((connection) => connection.destroy()), GOODBYE_MS).unref();
    }

    return {
        io,
        toUser: (userId, event, payload) => ctx.bus.publish("user", { userId, event, payload }),
        close,
    };
}
