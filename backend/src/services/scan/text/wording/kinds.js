/** What a player can be backed to do. */
export const PLAYER_KINDS = ["scorer", "firstScorer", "scores", "booked", "count"];

export const PICK_KINDS = ["answer", "bound", "beyond", "sign", "side", "both", "parity", "pair", "atLeast", "atMost"];

export const isWhole = (token) => token?.kind === "number" && !/[.,]/.test(token.text);

export const isGoals = (token) => token?.kind === "goal" || token?.value === "goals";

export const holds = (tokens, ...kinds) => tokens.some(({ kind }) => kinds.includes(kind));

/** A following token, unless it opens another line or follows a colon. */
export const inSamePart = (token) => (token?.opensPart ? undefined : token);
