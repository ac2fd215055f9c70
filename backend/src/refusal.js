/** An expected "no". The app words it from `reason`; `details` travel beside it. */
export class Refusal extends Error {
    constructor(status, reason, message, details = {}) {
        super(message);
        this.status = status;
        this.reason = reason;
        this.details = details;
    }
}

export function notFound(what) {
    return new Refusal(404, "not_found", `No such ${what}.`);
}
