/** A number with the language's decimal mark. */
export const decimalText = (number, language) => String(number).replace(".", language === "it" ? "," : ".");

/** A typed number with a comma or a point and no thousands, such as a line: "9,5", "-0.25", "+1". Else null. */
export function parseDecimal(text) {
    const plain = text.trim().replace("−", "-").replace(",", ".");
    return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}
