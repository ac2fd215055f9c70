// PushChannel over the backend's own socket. It delivers while the app is running.
import { socket } from "@/utils/socket";
import { createChannel } from "./create-channel.js";
import { followSlipInPlay } from "./slip-in-play.js";

const socketEvent = (name) => (emit) => {
    socket.on(name, emit);
    return () => socket.off(name, emit);
};

export default createChannel({
    penalty: socketEvent("penalty"),
    settled: socketEvent("settled"),
    activity: followSlipInPlay,
});
