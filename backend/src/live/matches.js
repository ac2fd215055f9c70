const ownRooms = ({ id, day }) => [`day:${day}`, `match:${id}`];

/** Sends changed matches to this instance's sockets: by default, those that watch their day or the match itself. */
export function emitMatches(io, matches, roomsOf = ownRooms) {
    const { rooms } = io.sockets.adapter;
    const byRoom = new Map();
    for (const match of matches) {
        for (const room of roomsOf(match).filter((name) => rooms.has(name))) {
            if (!byRoom.has(room)) byRoom.set(room, []);
            byRoom.get(room).push(match);
        }
    }
    for (const [room, list] of byRoom) io.to(room).emit("matches", list);
}
