import { EventEmitter } from "node:events";

/** Stands in for socket.io's client. It never connects, and `receive` delivers an event as the backend would. */
export function io() {
    const socket = new EventEmitter().setMaxListeners(0);
    return Object.assign(socket, {
        connected: false,
        receive: socket.emit.bind(socket),
        emit: jest.fn(),
        connect: () => socket,
        disconnect: () => socket,
    });
}
