import { ROME } from "@novanta/rules/days.js";
import { possibleSizes } from "@novanta/rules/slips/systems.js";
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

/** Everything that a layout prints, as text. */
export function writeTicket({ type, stake, systemK, selections, bonusPercent = 0 }, { language, oddsFormat }) {
    const words = WORDS[language];
    const { write } = ODDS_FORMATS[oddsFormat];
    const currency = oddsFormat === "american" ? "$" : "£";
    const money = (sum) => (language === "it" ? `${ODDS_FORMATS.comma.write(sum)} €` : currency + sum.toFixed(2));

    const legs = legsOf(selections).map((bets) => {
        const [{ home, away, kickoff, league = "", banker, odds, groupOdds, row }] = bets;
        return {
            bets,
            row,
            home,
            away,
            league,
            odds: odds ?? groupOdds,
            price: write(odds ?? groupOdds),
            match: `${banker ? `${words.banker}  ` : ""}${home} ${words.versus} ${away}`,
            date: kickoff ? inRome(kickoff, { day: "2-digit", month: "2-digit", year: "2-digit" }) : "",
            time: kickoff ? inRome(kickoff, { hour: "2-digit", minute: "2-digit" }) : "",
        };
    });

    const product = legs.reduce((total, { odds }) => total * odds, 1);
    const bonus = (stake * product * bonusPercent) / 100;
    const totals = [
        [words.stake, money(stake)],
        [words.odds, write(Math.floor(product * 100 + 1e-6) / 100)],
        ...(bonus ? [["Bonus", money(bonus)]] : []),
        [words.payout, money(stake * product + bonus)],
    ];
    if (type !== "system") return { language, words, legs, title: words[type], totals };

    const free = selections.filter(({ banker }) => !banker).length;
    const bets = possibleSizes(selections).find(({ k }) => k === systemK).combinations;
    const size = `${systemK}/${free}`;
    return {
        language,
        words,
        legs,
        title: `${words.system} ${size}`,
        totals: [totals[0], [size, `${bets} ${words.betsAt} ${money(stake / bets)}`]],
    };
}
