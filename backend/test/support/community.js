import { openMatch, placeSlip } from "./slips.js";

const HOUR_MS = 3_600_000;

export const comingMatch = (api, fields) =>
    openMatch(api, { kickoff: new Date(api.clock.now().getTime() + HOUR_MS).toISOString(), ...fields });

export async function publishedSlip(client, selections, terms) {
    const slip = await placeSlip(client, selections, terms);
    const { status, body } = await client.post(`/slips/${slip.id}/publish`);
    if (status !== 200) throw new Error(`The slip was not published: ${JSON.stringify(body)}`);
    return { ...slip, ...body };
}

export const feedIds = async (client, query = "") =>
    (await client.get(`/community?${query}`)).body.items.map(({ id }) => id);

export const readPost = async (client, { id }) => (await client.get(`/community/posts/${id}`)).body;

export const authorUrl = ({ user }) => `/community/authors/${user.id}`;
