import { romeDay } from "@novanta/rules/days.js";
import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { needLabel } from "@novanta/rules/markets/needs.js";
import { isInPlay } from "@novanta/rules/match/clock.js";
import { sumAmounts } from "@novanta/rules/money/amounts.js";
import { listSlips } from "../../slips/read.js";
import { idsOf } from "../understanding/names.js";
import { daysAsked } from "./match-list.js";
import { answer, cite, linkTo, mentions, missing, tiles } from "./parts.js";
import { PERFORMANCE_LINK, answerPerformance } from "./performance.js";

const READ_SLIPS = 50;
const LISTED_SLIPS = 4;

const wonLegs = ({ selections }) => selections.filter(({ state }) => state === "won").length;
const openLegs = ({ selections }) => selections.filter(({ state }) => !["won", "lost", "void"].includes(state)).length;
const eventOf = (say, { match, eventName }) => (match ? say.fixture(match) : eventName);

function slipList({ say }, slips, valueOf) {
    const items = slips.slice(0, LISTED_SLIPS).map((slip) => ({
        label: `${say.slipTypes[slip.type]} · ${say.money(slip.stake, slip.currency)}`,
        note: [...new Set(slip.selections.map((selection) => eventOf(say, selection)))].join(", "),
        value: valueOf(slip),
        link: linkTo("slip", slip),
    }));
    return { type: "slips", items };
}

function describeOpen(turn, slips, total) {
    const { say, question } = turn;
    const [latest] = slips;
    const leg = slips
        .flatMap(({ selections }) => selections)
        .find(({ deciding, match }) => deciding && match && isInPlay(match));
    const legLabel = leg && selectionLabel(leg, question.language);
    const need = leg && needLabel(leg, question.language);
    const sentences = [
        say.openSlips(total),
        say.legs(wonLegs(latest), openLegs(latest), total === 1),
        leg && say.deciding(`${legLabel} (${eventOf(say, leg)})`, need),
    ];
    return answer(sentences, {
        emphasis: legLabel,
        citations: [
            cite(say.labels.open, total),
            cite(say.labels.legsWon, wonLegs(latest)),
            cite(say.labels.legsOpen, openLegs(latest)),
            ...(leg ? [cite(legLabel, leg.liveValue ?? eventOf(say, leg))] : []),
            ...(need ? [cite(legLabel, need)] : []),
        ],
        cards: [slipList(turn, slips, (slip) => `${wonLegs(slip)}/${slip.selections.length}`)],
    });
}

/** Amounts in two currencies are never added. */
function profitsOf(slips) {
    const currencies = [...new Set(slips.map(({ currency }) => currency))];
    return currencies.map((currency) => [
        sumAmounts(slips.filter((slip) => slip.currency === currency).map(({ profit }) => profit)),
        currency,
    ]);
}

function describeSettled(turn, slips, opening) {
    const { say } = turn;
    const won = slips.filter(({ status }) => status === "won").length;
    const profits = profitsOf(slips);
    const signed = (amount, currency) => say.money(amount, currency, "exceptZero");
    const balance = profits.map((profit) => signed(...profit));
    const source = { sample: slips.length, from: slips.at(-1).settledAt, to: slips[0].settledAt };
    return answer([opening, say.settledSlips(slips.length, won, balance, daysAsked(turn))], {
        emphasis: balance[0],
        citations: [
            cite(say.labels.settled, slips.length, source),
            cite(say.labels.slipsWon, won, source),
            ...profits.map(([amount, currency]) => cite(`${say.labels.profit} (${currency})`, amount, source)),
        ],
        cards: [
            tiles(say, [
                [say.labels.settled, slips.length],
                [say.labels.slipsWon, won],
            ]),
            slipList(turn, slips, ({ profit, currency }) => signed(profit, currency)),
        ],
    });
}

export async function answerSlips(turn) {
    const { ctx, user, say, question } = turn;
    if (mentions(question, "slipBreakdown")) return missing(turn, "slipBreakdown", null, { link: PERFORMANCE_LINK });
    const { period } = question;
    const teamIds = idsOf(question.teams);
    const isOnTeams = ({ selections }) =>
        !teamIds.length ||
        selections.some(({ match }) => teamIds.includes(match?.homeId) || teamIds.includes(match?.awayId));
    const looksBack = mentions(question, "balance") || question.isPast;
    if (mentions(question, "balance") && !teamIds.length) return answerPerformance(turn);

    if (!looksBack) {
        const { items, openCount } = await listSlips(ctx, user.id, { status: "open", limit: READ_SLIPS });
        const open = items.filter(isOnTeams);
        if (open.length > 0) return describeOpen(turn, open, teamIds.length ? open.length : openCount);
    }
    const isInPeriod = ({ settledAt }) =>
        !period || (romeDay(settledAt) >= period.from && romeDay(settledAt) <= period.to);
    const { items } = await listSlips(ctx, user.id, { status: "settled", limit: READ_SLIPS });
    const settled = items.filter(isOnTeams).filter(isInPeriod);
    if (settled.length > 0) return describeSettled(turn, settled, !looksBack && !teamIds.length && say.noOpenSlips);
    return missing(turn, looksBack ? "settledSlips" : "slips", daysAsked(turn));
}
