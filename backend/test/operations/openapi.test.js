import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { collectRoutes } from "../support/routes.js";

const routes = [];
let api, paths;
beforeAll(async () => {
    api = await startTestApi({ extend: collectRoutes(routes) });
    ({ paths } = (await api.get("/openapi.json")).body);
});
afterAll(() => api.close());

const jsonOf = ({ content }) => content["application/json"].schema;

test("every route is described, with a summary", () => {
    const isDescribed = ({ method, url }) => paths[url.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()]?.summary;
    expect(routes.filter((route) => !isDescribed(route)).map(({ url }) => url)).toEqual(["/openapi.json"]);
});

test("a route shows what it takes, gives and refuses with", () => {
    const { requestBody, responses } = paths["/slips"].post;
    expect(jsonOf(requestBody).properties.selections.maxItems).toBeGreaterThan(1);
    expect(jsonOf(responses[201]).properties.createdAt).toEqual({ type: "string", format: "date-time" });
    expect(jsonOf(responses.default).required).toEqual(["reason", "message"]);
    expect(paths["/slips/scan"].post.requestBody.content).toHaveProperty(["multipart/form-data"]);
});

test("a route names the token that it needs", () => {
    expect(paths["/matches"].get.security).toEqual([]);
    expect(paths["/leaderboards"].get).toMatchObject({ security: [{ session: [] }], "x-access": "leaderboards" });
    expect(paths["/feed/matches"].post.security).toEqual([{ feed: [] }]);
});
