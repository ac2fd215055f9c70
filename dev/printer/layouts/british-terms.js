// Dates, amounts and bet types as UK and Irish receipts print them.
export const DAY_AND_MONTH = { weekday: "short", day: "numeric", month: "short" };
export const TIME_OF_DAY = { hour: "numeric", minute: "2-digit" };

export function formatKickoff({ kickoff }, options, locale = "en-GB") {
    return new Date(kickoff).toLocaleString(locale, { timeZone: "Europe/London", ...options }).replace(/\s/g, " ");
}

export const formatEuros = (amount) => `€${amount.toFixed(2)}`;

export const getFoldName = (legCount) => ["Single", "Double", "Treble"][legCount - 1] ?? `${legCount}-Fold`;

/** The bet type, its number of lines, the stake per line and the maximum return. */
export function getBetTerms({ legs, stake, system, amounts }) {
    if (!system) return { name: getFoldName(legs.length), lineCount: 1, unitStake: stake, maxReturn: amounts.payout };
    const { k, n, combinationCount, unitStake, maxReturn } = system;
    return { name: `${getFoldName(k)}s (${k} from ${n})`, lineCount: combinationCount, unitStake, maxReturn };
}
