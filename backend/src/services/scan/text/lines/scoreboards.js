// Marks the scores beside two stacked team names, which would otherwise read as picks or prices.
import { rightOf } from "../../image/boxes.js";
import { gapBetween } from "../legs/spacing.js";
import { mapFreeCells, overlap } from "./cells.js";

const SCORE = /^[\dO](?: \d){0,2}$/;
const MATCH_SEPARATOR = / (?:-|vs?\.?|[@:]) |\p{L}{3}-\p{L}{3}/iu;
const MAX_STATUS_LENGTH = 3;

function readScoreRow({ cells }, { isTeam, roleOf }) {
    const freeCells = cells.filter(({ role }) => !role);
    const scores = freeCells.filter(({ text }) => SCORE.test(text));
    const isName = ({ text }) => isTeam(text) || (!MATCH_SEPARATOR.test(text) && roleOf(text).role === "plain");
    const name = scores.length > 0 && freeCells.find(isName);
    return name ? { name, scores } : null;
}

/** Marks as noise each column of scores, and a status such as "FT" between its two rows. */
export function markScoreboards(lines, knowledge) {
    const rows = lines.map((line) => readScoreRow(line, knowledge));
    const noiseCells = rows.flatMap((home, index) => {
        const awayIndex = rows[index + 1] ? index + 1 : index + 2;
        const away = rows[awayIndex];
        if (!home || !away || !overlap(home.name, away.name) || gapBetween(home.name, away.name) > 1.5) return [];
        const filterAligned = (cells, others) => cells.filter((cell) => others.some((other) => overlap(cell, other)));
        const scores = [...filterAligned(home.scores, away.scores), ...filterAligned(away.scores, home.scores)];
        const statuses = lines
            .slice(index + 1, awayIndex)
            .flatMap(({ cells }) => cells)
            .filter(
                ({ text, box }) =>
                    text.length <= MAX_STATUS_LENGTH && !/\d|evs/i.test(text) && box.x > rightOf(home.name.box),
            );
        return scores.length > 0 ? [...scores, ...statuses] : [];
    });
    return mapFreeCells(lines, (cell) => (noiseCells.includes(cell) ? { ...cell, role: "noise" } : cell));
}
