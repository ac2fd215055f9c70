const CHAR = { width: 10, height: 20 };
const LINE_PITCH = 26;

/** A chat message may hold a whole slip on one line: "Inter-Milan 1 @1.85, Roma-Lazio X @3.10". */
const ROW_END = /\r\n|[\r\n\u2028]|(?<=\d[.,]\d\d)[,;] (?=\p{L}[^,;\n]*(?:-| vs? ))/u;

/** A row from a spreadsheet that writes decimal points, and so can part its columns with commas. */
const isCommaSeparated = (row) => /\d\.\d/.test(row) && /\p{L}"?,\S/u.test(row);

function cellsOf(typed, y) {
    const row = (isCommaSeparated(typed) ? typed.replaceAll(",", ";") : typed).replace(/["*_]/g, "");
    return [...row.replaceAll("\t", "    ").matchAll(/[^\s;]+(?:(?:\s|;\s(?=\d-))[^\s;]+)*/g)].map(
        ({ 0: text, index }) => ({
            text,
            box: { x: index * CHAR.width, y, width: text.length * CHAR.width, height: CHAR.height },
        }),
    );
}

/** Pasted text as a page, set in a fixed-width font. Two spaces, a tab or a semicolon part its cells. */
export function pageOfText(text) {
    const rows = text.split(ROW_END).filter((row, index, all) => row.trim() || all[index - 1]?.trim());
    const lines = rows.map((row, index) => {
        const y = index * LINE_PITCH;
        return { box: { x: 0, y, width: row.length * CHAR.width, height: CHAR.height }, cells: cellsOf(row, y) };
    });
    return { lines, smudges: [], isTyped: true };
}
