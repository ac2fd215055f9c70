import { strToU8, zipSync } from "fflate";
import { openMatch, placeSlip } from "./slips.js";

/** Sends a file to `/slips/import`, or to a path under it. */
export function upload(client, content, path = "") {
    const form = new FormData();
    form.append("file", new Blob([content]), "history");
    return client.post(`/slips/import${path}`, form);
}

/**
 * Three slips of 10 on Atlético Nord 2–1 Bellavista (Serie A) and Kingsport 0–0 Redcliffe (Premier League): a home win
 * at 1.40 and an Over at 1.80 that win, and a double of a home win at 2.00 and an Over at 3.50 that loses.
 */
export async function settleThreeSlips(api, client) {
    const run = client.user.id;
    const club = (name) => ({ id: `${name}-${run}`, name });
    const first = await openMatch(api, { home: club("Atlético Nord"), away: club("Bellavista") });
    const league = { id: "premier", name: "Premier League", country: "GB-ENG" };
    const second = await openMatch(api, { league, home: club("Kingsport"), away: club("Redcliffe") });
    const slips = [
        await placeSlip(client, [first.bet("result 1", { odds: 1.4 })]),
        await placeSlip(client, [first.bet("goals over 2.5", { odds: 1.8 })]),
        await placeSlip(client, [first.bet("result 1"), second.bet("goals over 1.5", { odds: 3.5 })]),
    ];
    await first.send({ status: "ft", score: [2, 1] });
    await second.send({ status: "ft", score: [0, 0] });
    return { slips, first, second };
}

function cellXml(value, place, row) {
    const address = `${String.fromCharCode(65 + place)}${row}`;
    if (typeof value === "string") return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    const isDate = value instanceof Date;
    return `<c r="${address}" s="${Number(isDate)}"><v>${isDate ? value / 86_400_000 + 25_569 : value}</v></c>`;
}

/** An .xlsx file from `{ sheet name: rows }`, whose cells are text, numbers or dates. */
export function workbook(sheets) {
    const each = (write) =>
        Object.keys(sheets)
            .map((name, index) => write(index + 1, name))
            .join("");
    const relation = (id, type, target) =>
        `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
    const rowXml = (cells, index) =>
        `<row r="${index + 1}">${cells.map((cell, place) => cellXml(cell, place, index + 1)).join("")}</row>`;
    const files = [
        [
            "workbook.xml",
            `<workbook xmlns:r="r"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`)}</sheets></workbook>`,
        ],
        [
            "_rels/workbook.xml.rels",
            `<Relationships>${each((n) => relation(`s${n}`, "worksheet", `worksheets/sheet${n}.xml`))}${relation("styles", "styles", "styles.xml")}</Relationships>`,
        ],
        ["styles.xml", `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`],
        ...Object.values(sheets).map((rows, index) => [
            `worksheets/sheet${index + 1}.xml`,
            `<worksheet><sheetData>${rows.map(rowXml).join("")}</sheetData></worksheet>`,
        ]),
    ];
    return zipSync(Object.fromEntries(files.map(([path, xml]) => [`xl/${path}`, strToU8(xml)])));
}
