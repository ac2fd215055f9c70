import axios from "axios";
import { backendUrl } from "./backendUrl";
import { rejectToken, sessionToken } from "./session";

const TIMEOUT_MS = 12_000;

/** A call that failed. `reason` is the backend's, or "offline" or "timeout" with a `status` of 0. */
export class RequestError extends Error {
    constructor(status, { reason, message, ...details }) {
        super(message ?? reason);
        Object.assign(this, { name: "RequestError", status, reason, details });
    }
}

function asRequestError({ response, code }) {
    if (!response) return new RequestError(0, { reason: code === "ETIMEDOUT" ? "timeout" : "offline" });
    if (response.data?.reason) return new RequestError(response.status, response.data);
    // A proxy in front of the backend answers with a page of its own.
    return new RequestError(response.status, { reason: response.status === 413 ? "too_large" : "unavailable" });
}

export const http = axios.create({
    baseURL: backendUrl,
    timeout: TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
});

async function send({ headers, ...options }) {
    const token = sessionToken.get();
    const bearer = token && { Authorization: `Bearer ${token}` };
    try {
        const response = await http.request({ ...options, headers: { ...bearer, ...headers } });
        return response.data;
    } catch (error) {
        if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
        if (error.response?.status === 401) rejectToken(token);
        throw asRequestError(error);
    }
}

/** Each call gives the answer's body or throws a RequestError. `options` are axios's. */
export const api = {
    get: (url, params, options) => send({ method: "GET", url, params, ...options }),
    post: (url, data = {}, options) => send({ method: "POST", url, data, ...options }),
    put: (url, data = {}, options) => send({ method: "PUT", url, data, ...options }),
    patch: (url, data, options) => send({ method: "PATCH", url, data, ...options }),
    delete: (url, options) => send({ method: "DELETE", url, ...options }),
};
