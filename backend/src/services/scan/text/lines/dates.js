import { carveAll, holds, loosely } from "./cells.js";

const MONTHS = [
    "jan(?:uary)?|gen(?:naio)?",
    "feb(?:ruary|braio)?",
    "mar(?:ch|zo)?",
    "apr(?:ile?)?",
    "may|mag(?:gio)?",
    "june?|giu(?:gno)?",
    "july?|lug(?:lio)?",
    "aug(?:ust)?|ago(?:sto)?",
    "sep(?:t|tember)?|set(?:t|tembre)?",
    "oct(?:ober)?|ott(?:obre)?",
    "nov(?:ember|embre)?",
    "dec(?:ember)?|dic(?:embre)?",
];
const DAYS_AWAY = { ieri: -1, yesterday: -1, oggi: 0, stasera: 0, today: 0, tonight: 0, domani: 1, tomorrow: 1 };

const MONTH = `(?<name>${MONTHS.map(loosely).join("|")})(?!\\p{L})\\.?`;
const WEEKDAY = `(?<!\\p{L}|sheff\\w*\\.? )(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|(?:lune|marte|mercole|giove|vener)d[iì]'?|sabato|domenica|lun|mar|mer|gio|ven|sab|dom)(?!\\p{L})`;
const CLOCK = "(?:[01]?\\d|2[0-3])";
const AFTER_MINUTES =
    "(?<seconds>(?::|(?<=\\.\\d\\d)\\.)[0-5]\\d)?(?:\\s?[ap]\\.?m\\.?)?(?:\\s?(?:[ecp][sd]?t|ces?t|gmt|bst|utc|ae[sd]t|(?<=\\d)z)(?!\\p{L}))?";
const THEN_TIME = `(?:[\\s,.;_-]*(?:(?:(?:alle )?ore|alle|at|h\\.?|t)\\s?)?${CLOCK}(?:(?::|(?<=(?:ore|alle|h\\.?)\\s?\\d+)\\.|\\.(?=\\d\\d(?:\\.\\d\\d|\\s?[ap]m)))(?<minutes>[0-5]\\d)|(?<=[12]\\d)\\.(?:00|15|30|45)|(?=\\s?[ap]m\\b))${AFTER_MINUTES})?(?![.,]?\\d)`;
const PLACED = loosely(
    `(?:giocat|emess|piazzat|vendut|accettat|stampat|registrat)[oa](?: il| del)?|data(?: giocata| e ora)?|date
    |(?:data )?emissione|(?:bet )?(?:placed|issued|printed|struck)(?: on| at)?|time of bet|created`,
);
/** The labels of a date that is neither a kick-off nor the placement: an expiry, or that of a licence. */
const UNRELATED = loosely(
    `(?:valid[oa]|pagabile|riscuotibile)? (?:fino al|entro il)|scadenza|scade|valid (?:until|till|to)|expir(?:es|y)(?: date)?
    |(?:collect|claim|redeem) by|licenza|decreto|d m`,
);
const BEFORE = `(?<unrelated>(?<!\\p{L})${UNRELATED}[\\s.:]*)?(?<placed>(?<!\\p{L})${PLACED}[\\s:]*)?(?:\\b(?:on|il|del) )?(?:${WEEKDAY}[\\s.,]*)?`;
const YEAR = "(?:[\\s,/'-]*(?<year>20\\d\\d|(?<=\\p{L}[/-]?|')\\d\\d|[23]\\d(?=,? \\d\\d?:|$))(?!:\\d\\d(?!:)))?";

const DATES = [
    "(?<!\\d)(?<year>20\\d\\d)[-/.](?<month>\\d\\d)[-/.](?<day>\\d\\d)",
    "(?<![\\d/])(?<day>\\d\\d?)(?<mark>[/.-])(?<month>\\d\\d?)\\k<mark>(?<year>20\\d\\d|\\d\\d(?!:\\d\\d(?!:)))",
    // In "l6 gen" the letter is a misread digit, so the day is not 6.
    `(?<![\\d.,/]|\\S-|\\b[li])(?<day>\\d\\d?)(?:(?:st|nd|rd|th)(?: of)?|°)?[\\s/-]?${MONTH}${YEAR}`,
    `(?<!\\p{L})${MONTH}\\s?(?<day>\\d\\d|\\d(?!\\d:))(?![/:]|\\s?[+-]\\d?)(?:st|nd|rd|th)?${YEAR}`,
    "(?<![\\d/])(?<day>\\d\\d?)(?<mark>/|(?<=\\d\\d)[.-])(?<month>\\d\\d?)\\.?(?=[\\s,-]*(?:(?:ore|alle|h\\.?)\\s?\\d|\\d\\d?:\\d\\d))",
    // No fractional price has a leading zero.
    "(?<![\\d/])(?<day>\\d\\d)(?<mark>/)(?<month>0\\d)(?= [12]\\d\\.\\d[05])",
    `(?<!\\p{L})(?<relative>${Object.keys(DAYS_AWAY).join("|")})(?!\\p{L})`,
].map((date) => new RegExp(BEFORE + date + THEN_TIME, "giu"));

const DAY_AND_MONTH = new RegExp(`${BEFORE}(?<![\\d/])(?<day>\\d\\d)(?<mark>/)(?<month>\\d\\d)${THEN_TIME}`, "giu");

const WEEKDAY_AT = `(?:\\bon )?${WEEKDAY}[\\s.,]*(?:(?:alle(?: ore)?|ore|at) )?`;
// "12:12" is a double chance and its pick.
const TIME = new RegExp(
    `(?:${WEEKDAY_AT}|(?:time|ora|ore|kick.?off|k[o0])[\\s:]*)?(?<![\\dx.,])${CLOCK}:(?!12(?!:))[0-5]\\d${AFTER_MINUTES}(?![.,]?\\d)|(?:${WEEKDAY_AT})?(?<![\\d.,/])${CLOCK}(?:\\.[0-5]\\d)?\\s?[ap]m\\b|(?:\\b(?:ore|h\\.?|k\\.?[o0]\\.?|kick.?off)\\s?|${WEEKDAY} (?=[12]\\d\\.))${CLOCK}[.,][0-5]\\d(?!\\d)|^${WEEKDAY}\\.?$`,
    "giu",
);

const TWELVE_PAST = new RegExp(`^${CLOCK}:12$`, "g");

/** "00:00-09:59" is the part of the match that a bet covers. */
const PLAY_INTERVAL = /\d:0[01] ?- ?\d\d?:(?:59|00)/;

/** `{ day, month, year }` for each way to read the date. Even in London a slip may put the month first. */
function readingsOf({ name, mark, ...fields }) {
    const day = Number(fields.day);
    const month = name
        ? MONTHS.findIndex((names) => new RegExp(`^${loosely(names)}$`, "i").test(name)) + 1
        : Number(fields.month);
    const year = fields.year ? 2000 + (fields.year % 100) : null;
    const readings = [
        { day, month, year },
        ...(["/", "-"].includes(mark) && day !== month ? [{ day: month, month: day, year }] : []),
    ];
    return readings.filter((date) => date.day >= 1 && date.day <= 31 && date.month >= 1 && date.month <= 12);
}

function describeDate({ groups }) {
    if (groups.unrelated) return { role: "noise" };
    const readings = groups.relative ? [{ daysAway: DAYS_AWAY[groups.relative.toLowerCase()] }] : readingsOf(groups);
    return (
        readings.length > 0 && {
            role: "date",
            readings,
            isPlacing: Boolean(groups.placed),
            // Matches start at round times, and tills stamp any time.
            isStamp: /[1-9]/.test(groups.seconds ?? "") || groups.minutes % 5 > 0,
            isRound: groups.minutes % 15 === 0,
        }
    );
}

export function markDates(lines) {
    const dated = DATES.reduce((marked, pattern) => carveAll(marked, pattern, describeDate), lines);
    return dated.flatMap((line, row) => {
        const continuesSheffield = /sheff\w*\.?$/i.test(
            dated[row - 1]?.cells.findLast(({ role }) => !role)?.text ?? "",
        );
        const isTime = ({ input }) => !PLAY_INTERVAL.test(input) && !(continuesSheffield && /^wed\w*$/i.test(input));
        const timedLines = carveAll([line], TIME, (match) => isTime(match) && { role: "time" });
        const isHeader = row === 0 || holds(line, "date");
        return isHeader ? carveAll(timedLines, TWELVE_PAST, () => ({ role: "time" })) : timedLines;
    });
}

/** Whether "10/11" counts the legs beside a full date, or repeats the decimal price beside it. */
const isOtherFraction = ({ groups: { day, month } }, line) =>
    line.cells.some(
        ({ role, value }) =>
            role === "date" || (role === "price" && Math.abs(1 + day / month - value) < 0.01 && month !== "01"),
    );

/** "17/10" alone may be a price, so it is a date only once the prices are taken. */
export const markBareDates = (lines) =>
    lines.flatMap((line) =>
        carveAll([line], DAY_AND_MONTH, (match) =>
            isOtherFraction(match, line) ? { role: "noise" } : describeDate(match),
        ),
    );
