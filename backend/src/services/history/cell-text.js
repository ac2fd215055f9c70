// Opened with another separator, the file's cells would also begin after each separator inside a text.
const BEFORE_FORMULA = /(?<=^|[,;\t\r\n])(?=[ "]*[=+\-@'＝＋－＠])/g;
const GUARD = /(?<=^|[,;\t\r\n])'/g;
const READS_AS_VALUE = /^([\d\s.,:/()%€£$+-]+|\d+e[+-]?\d+|true|false|vero|falso)$/i;

/** A spreadsheet would run "=1+1" and make a date of "2-1". After an apostrophe, both stay text. */
export const guardText = (text) => text?.replace(BEFORE_FORMULA, "'").replace(READS_AS_VALUE, "'$&");

export const unguardText = (cell) => cell.replace(GUARD, "");

const SUBSTITUTE = "sub";

/** A bet in no language, such as "corners_1h over 4.5". The words of a market that is not ours have their own cell. */
export function betCode({ market, pick, line, withSubstitute }) {
    if (market === "other") return market;
    return [market, pick, line, withSubstitute ? SUBSTITUTE : null].filter((part) => part !== null).join(" ");
}

export function readBetCode(code, words) {
    const [market, pick = words, ...rest] = code.split(" ");
    return { market, pick, line: rest.find((part) => part !== SUBSTITUTE), withSubstitute: rest.includes(SUBSTITUTE) };
}

export const fixtureName = ({ home, away }) => `${home.name} – ${away.name}`;
