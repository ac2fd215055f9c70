import { ROME } from "@novanta/rules/days.js";
import { exact, toNumber } from "@novanta/rules/money/exact.js";
import { combinationSums, possibleSizes } from "@novanta/rules/slips/systems.js";
import { ODDS_FORMATS } from "./odds.js";

const WORDS = {
    it: {
        single: "Singola",
        multiple: "Multipla",
        system: "Sistema",
        builder: "My Combo",
        banker: "F",
        stake: "Puntata",
        odds: "Quota totale",
        payout: "Vincita potenziale",
        versus: "-",
        betsAt: "comb. x",
        columns: ["Ora", "Evento", "Scommessa", "Esito", "Quota"],
        warning: "Il gioco è vietato ai minori di 18 anni",
    },
    en: {
        single: "Single",
        multiple: "Accumulator",
        system: "System",
        builder: "Bet Builder",
        banker: "Banker",
        stake: "Total Stake",
        odds: "Total Odds",
        payout: "To Return",
        versus: "v",
        betsAt: "bets @",
        columns: ["Time", "Event", "Market", "Pick", "Odds"],
        warning: "Please gamble responsibly. 18+",
    },
};

function inRome(instant, options) {
    return new Date(instant).toLocaleString("en-GB", { timeZone: ROME, ...options });
}

/** A leg is one priced line of a slip: a selection, or all the selections of one bet builder. */
function legsOf(selections) {
    const legs = new Map();
    selections.forEach((selection, row) => {
        const key = selection.group ?? selection;
        legs.set(key, [...(legs.get(key) ?? []), { ...selection, row }]);
    });
    return [...legs.values()];
}

const multiplyOdds = (legs) => legs.reduce((product, { odds }) => product * odds, 1);

/** The size, unit stake and return range of a system whose size `k` excludes its bankers. */
function getSystemTerms({ stake, systemK, selections }, legs) {
    const combinationCount = possibleSizes(selections).find(({ k }) => k === systemK).combinations;
    const unitStake = stake / combinationCount;
    const freeLegs = legs.filter(({ banker }) => !banker).sort((first, second) => first.odds - second.odds);
    const bankerReturn = unitStake * multiplyOdds(legs.filter(({ banker }) => banker));
    const oddsSum = toNumber(combinationSums(freeLegs.map(({ odds }) => exact(odds)))[systemK]);
    return {
        k: systemK,
        n: freeLegs.length,
        combinationCount,
        unitStake,
        minReturn: bankerReturn * multiplyOdds(freeLegs.slice(0, systemK)),
        maxReturn: bankerReturn * oddsSum,
    };
}

/** The content that a layout prints: formatted text, and the `amounts` or `system` terms behind `totals`. */
export function writeTicket(slip, { language, oddsFormat }) {
    const { type, stake, selections, bonusPercent = 0 } = slip;
    const words = WORDS[language];
    const { write: formatOdds } = ODDS_FORMATS[oddsFormat];
    const currency = oddsFormat === "american" ? "$" : "£";
    const formatMoney = (amount) =>
        language === "it" ? `${ODDS_FORMATS.comma.write(amount)} €` : currency + amount.toFixed(2);

    const legs = legsOf(selections).map((bets) => {
        const [{ home, away, kickoff, league = "", banker, odds, groupOdds, row }] = bets;
        return {
            bets,
            row,
            home,
            away,
            league,
            kickoff,
            banker,
            odds: odds ?? groupOdds,
            price: formatOdds(odds ?? groupOdds),
            match: `${banker ? `${words.banker}  ` : ""}${home} ${words.versus} ${away}`,
            date: kickoff ? inRome(kickoff, { day: "2-digit", month: "2-digit", year: "2-digit" }) : "",
            time: kickoff ? inRome(kickoff, { hour: "2-digit", minute: "2-digit" }) : "",
        };
    });
    const ticket = { language, words, type, stake, legs, formatMoney };
    const stakeTotal = [words.stake, formatMoney(stake)];

    if (type === "system") {
        const system = getSystemTerms(slip, legs);
        const size = `${system.k}/${system.n}`;
        const sizeTotal = [size, `${system.combinationCount} ${words.betsAt} ${formatMoney(system.unitStake)}`];
        return { ...ticket, system, title: `${words.system} ${size}`, totals: [stakeTotal, sizeTotal] };
    }

    const product = multiplyOdds(legs);
    const bonus = (stake * product * bonusPercent) / 100;
    const amounts = { totalOdds: Math.floor(product * 100 + 1e-6) / 100, bonus, payout: stake * product + bonus };
    const totals = [
        stakeTotal,
        [words.odds, formatOdds(amounts.totalOdds)],
        ...(bonus ? [["Bonus", formatMoney(bonus)]] : []),
        [words.payout, formatMoney(amounts.payout)],
    ];
    return { ...ticket, amounts, title: words[type], totals };
}
