import { Refusal, notFound } from "../refusal.js";

const REASON_OF_STATUS = { 413: "too_large", 414: "too_large", 415: "unsupported_type", 429: "too_many_requests" };

// PostgreSQL's error classes: 22 is a value that it cannot hold, such as a NUL; 08, 53 and 57 are outages.
const UNSTORABLE_VALUE = /^22\w{3}$/;
const MISSING_PARENT = "23503";
const OUTAGE_CODE = /^((08|53|57)\w{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

function invalidInput({ validation, validationContext }) {
    if (validationContext === "params") return notFound("item");
    const fields = validation.slice(0, 10).map(({ instancePath, message }) => ({
        field: instancePath.slice(1).replaceAll("/", ".") || validationContext,
        message,
    }));
    const summary = fields.map(({ field, message }) => `${field}: ${message}`).join("; ");
    return new Refusal(400, "invalid_input", summary, { fields });
}

function asRefusal(error) {
    if (error instanceof Refusal) return error;
    if (error.validation) return invalidInput(error);
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new Refusal(error.statusCode, REASON_OF_STATUS[error.statusCode] ?? "invalid_input", error.message);
    }
    return null;
}

function asFailure(error) {
    if (UNSTORABLE_VALUE.test(error.code)) {
        return new Refusal(400, "invalid_input", "The request holds a character or a number that cannot be stored.");
    }
    if (error.code === MISSING_PARENT)
        return new Refusal(404, "not_found", "What this refers to has just been deleted.");
    if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) {
        return new Refusal(503, "unavailable", "Novanta cannot reach its database. Try again shortly.");
    }
    return new Refusal(500, "server_error", "Something went wrong on our side.");
}

/** Every error leaves as `{ reason, message }`. */
export function sendError(error, request, reply) {
    const refusal = asRefusal(error);
    if (!refusal) request.log.error({ err: error }, "a request failed");
    const { status, reason, message, details } = refusal ?? asFailure(error);
    return reply.code(status).send({ reason, message, ...details });
}
