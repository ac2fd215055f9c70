/** The national gambling helplines, by country. */
export const HELPLINES = { IT: "800 558822", GB: "0808 8020 133" };
