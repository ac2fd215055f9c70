import { printSlip } from "@novanta/dev/printer/print.js";
import { expect } from "vitest";
import { snapshot } from "../../../backend/test/support/snapshots.js";
import { clientOf, formOf, nextEvent, openSocket, signInByMail } from "./client.js";

const kickoff = new Date(Date.now() + 3_600_000).toISOString();

export async function slipImage() {
    const selections = [{ home: "Inter", away: "Milan", kickoff, market: "result", pick: "1", odds: 1.85 }];
    return (await printSlip({ stake: 10, selections }, { layout: "shareCard" })).image;
}

/** Signs in, scans a slip, saves it and hears it settle. Gives the bettor's client and socket. */
export async function scanSaveAndSettle(url, { inbox, settings }) {
    const feed = (fields) =>
        clientOf(url, settings.FEED_TOKEN).post("/feed/matches", { matches: [snapshot({ kickoff, ...fields })] });
    expect((await feed()).body).toMatchObject({ stored: 1 });
    const bettor = await signInByMail(url, inbox);
    const socket = openSocket(url, bettor.token);
    await nextEvent(socket, "connect");

    const { body: draft } = await bettor.post("/slips/scan", formOf("image", await slipImage()));
    expect(draft).toMatchObject({
        stake: 10,
        selections: [{ matchId: "m1", market: "result", pick: "1", odds: 1.85 }],
    });
    const { body: slip } = await bettor.post("/slips", draft);
    expect(slip).toMatchObject({ status: "open" });

    const [notice] = await Promise.all([nextEvent(socket, "settled"), feed({ status: "ft", score: [2, 0] })]);
    expect(notice).toMatchObject({ slipId: slip.id, status: "won", returnAmount: 18.5 });
    return { bettor, socket };
}
