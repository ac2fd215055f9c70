import { AxiosError } from "axios";
import { http } from "@/utils/request";

/** An answer for `routes` that the backend refuses. */
export const refusal = (status, reason, details) => () => {
    throw new AxiosError(reason, "ERR_BAD_RESPONSE", {}, {}, { status, data: { reason, message: reason, ...details } });
};

/** An answer for `routes` that never reaches the backend. */
export function offline() {
    throw new AxiosError("Network Error", "ERR_NETWORK");
}

/**
 * Answers the app's calls from `{ "GET /slips": body }`; a function gets `{ params, body }` and gives the body.
 * The object is read at each call, so a test may change it. Returns the list of calls made.
 */
export function fakeRoutes(routes) {
    const calls = [];
    http.defaults.adapter = async (config) => {
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const call = {
            route,
            params: config.params,
            body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
        };
        calls.push(call);
        const answer = routes[route] ?? refusal(404, "not_found");
        return { status: 200, headers: {}, config, data: typeof answer === "function" ? await answer(call) : answer };
    };
    return calls;
}
