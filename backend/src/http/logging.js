/** Logs name routes and faults, and never a URL, header or row: those can hold codes, tokens and addresses. */
export function loggerOptions({ LOG_LEVEL }) {
    return {
        level: LOG_LEVEL,
        serializers: {
            err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
        },
    };
}

export async function logResponse(request, reply) {
    const { method, routeOptions } = request;
    const entry = { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log[reply.statusCode >= 400 ? "info" : "debug"](entry, "answered");
}
