// The traffic of a match day: a feed that pushes, a provider that is pulled, bettors who save, and phones that watch.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as pause } from "node:timers/promises";
import { romeDay } from "@novanta/rules/days.js";
import { onTestFinished } from "vitest";
import { snapshot } from "../../../backend/test/support/snapshots.js";
import { bet } from "../../../rules/test/support/bets.js";
import { freePort } from "./backend.js";
import { nextEvent, openSocket } from "./client.js";

const KICKOFF = new Date();
const STAGES = [
    { status: "live", score: [0, 0] },
    { status: "live", score: [1, 0] },
    { status: "ft", score: [1, 0] },
];
const BETTORS = 3;
const PAUSE_MS = 200;
const MOST_TRIES = 300;

function snapshotOf(id, stage) {
    const team = (name) => ({ id: `${id}-${name}`, name: `${name} ${id}` });
    return snapshot({ id, kickoff: KICKOFF.toISOString(), home: team("Aurelia"), away: team("Portonovo"), ...stage });
}

/** Repeats a call through an outage, as clients do. Any other failure is a fault. */
async function acknowledged(call) {
    for (let tries = 1; ; tries++) {
        const { status, body } = await call();
        if (status < 300) return body;
        if (body.reason !== "unavailable" || tries === MOST_TRIES)
            throw new Error(`${status}: ${JSON.stringify(body)}`);
        await pause(PAUSE_MS);
    }
}

/** Plays one home win after another while bettors back them. `acks` holds what the backend has acknowledged. */
export async function startLoad({ feeder, bettor }) {
    const acks = { slipIds: [], snapshots: [] };
    let running = true;

    async function pushNext() {
        const count = acks.snapshots.length;
        const next = snapshotOf(`m${Math.floor(count / STAGES.length)}`, STAGES[count % STAGES.length]);
        await acknowledged(() => feeder.post("/feed/matches", { matches: [next] }));
        acks.snapshots.push(next);
    }

    async function saveSlip() {
        const selections = [bet("result 1", { matchId: acks.snapshots.at(-1).id })];
        const slip = { type: "single", stake: 10, clientKey: randomUUID(), selections };
        const { id } = await acknowledged(() => bettor.post("/slips", slip));
        acks.slipIds.push(id);
    }

    async function repeat(step) {
        while (running) await step().then(() => pause(PAUSE_MS));
    }

    await pushNext();
    const loops = Promise.all([pushNext, ...Array(BETTORS).fill(saveSlip)].map(repeat));
    onTestFinished(() => void (running = false));

    async function finish() {
        running = false;
        await loops;
        while (acks.snapshots.at(-1).status !== "ft") await pushNext();
    }

    return { acks, finish };
}

/** The server behind FEED_URL. `callers` lists the Authorization header of each request. */
export async function startProvider() {
    const port = await freePort();
    const callers = [];
    let stage = STAGES[0];
    const server = createServer(({ headers }, response) => {
        callers.push(headers.authorization);
        response.setHeader("connection", "close").end(JSON.stringify([snapshotOf("pulled", stage)]));
    });
    const start = () => once(server.listen(port, "127.0.0.1"), "listening");
    const stop = () => void server.close();

    await start();
    onTestFinished(stop);
    return { url: `http://127.0.0.1:${port}`, callers, start, stop, endMatch: () => (stage = STAGES.at(-1)) };
}

/** What a phone shows. Like the app it reads on connecting and when its socket says so, and never polls. */
export async function openPhone(url, bettor) {
    const day = romeDay(KICKOFF);
    const phone = { matches: new Map(), openSlips: null, settledIds: [], connections: 0 };
    let lastRead = Promise.resolve();
    const read = (path, show) => (lastRead = lastRead.then(() => acknowledged(() => bettor.get(path))).then(show));

    function showMatches(matches) {
        const news = matches.filter(({ id, version }) => version > (phone.matches.get(id)?.version ?? 0));
        for (const match of news) phone.matches.set(match.id, match);
    }
    const readSlips = () => read("/slips?status=open&limit=1", ({ openCount }) => (phone.openSlips = openCount));

    const socket = openSocket(url, bettor.token);
    socket.on("matches", showMatches).on("slips", readSlips);
    socket.on("settled", ({ slipId }) => phone.settledIds.push(slipId));
    socket.on("connect", () => {
        phone.connections += 1;
        socket.emit("watch", [`day:${day}`], () => read(`/matches?date=${day}`, ({ items }) => showMatches(items)));
        readSlips();
    });
    await nextEvent(socket, "connect");
    onTestFinished(async () => {
        socket.close();
        await lastRead;
    });
    await lastRead;
    return phone;
}
