/** Sends changed matches to this instance's sockets that watch their day or the match itself. */
export function emitMatches(io, matches) {
    const { rooms } = io.sockets.adapter;
    const byRoom = new Map();
    for (const match of matches) {
        for (const room of [`day:${match.day}`, `match:${match.id}`].filter((name) => rooms.has(name))) {
            if (!byRoom.has(room)) byRoom.set(room, []);
            byRoom.get(room).push(match);
        }
    }
    for (const [room, list] of byRoom) io.to(room).emit("matches", list);
}
