/** The national gambling helplines, by country. */
export const HELPLINES = { IT: "800 558822", GB: "0808 8020 133" };

/** Who listens to someone in despair: Telefono Amico and the Samaritans. */
export const CRISIS_LINES = { IT: "02 2327 2327", GB: "116 123" };
