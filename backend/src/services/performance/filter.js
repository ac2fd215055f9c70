import { marketLabel, pickLabel } from "@novanta/rules/markets/labels.js";
import { isCounted } from "@novanta/rules/performance/shares.js";
import { fold } from "../names/fold.js";
import { remembered } from "../scan/text/remembered.js";

const SLIP_FIELDS = ["status", "type", "currency"];
const SHARE_FIELDS = ["market", "band", "league"];

/** Each word follows a space. A line stays one word, whichever decimal mark it has. */
const searchable = (text) => ` ${fold(text.replace(/(?<=\d)[.,](?=\d)/g, "p"))}`;

const betWords = ({ market, pick, line }) =>
    ["en", "it"]
        .map((language) => `${marketLabel(market, language)} ${pickLabel(market, pick, language, line)}`)
        .join(" ");

/** Every word typed must begin a word of the slip's teams, players, leagues or bets, in either language. */
function searchFor(query) {
    const words = searchable(query).match(/ \S+/g);
    const ofName = remembered(searchable);
    const ofBet = remembered((_key, bet) => searchable(betWords(bet)));
    const textOf = ({ bets, leagues }) =>
        bets.map((bet) => ofName(bet.names) + ofBet(`${bet.market} ${bet.pick} ${bet.line}`, bet)).join("") +
        leagues.map(({ name }) => ofName(name ?? "")).join("");

    return (entry) => {
        entry.searchText ??= textOf(entry);
        return words?.every((word) => entry.searchText.includes(word));
    };
}

/** The owner's entries that pass a filter. Its `market`, `band` and `league` must all hold for one selection. */
export async function findEntries(ctx, ownerId, filter) {
    const { from, to, q } = filter;
    const given = (fields) => fields.filter((field) => filter[field] !== undefined);
    const [ofSlip, ofShare] = [given(SLIP_FIELDS), given(SHARE_FIELDS)];
    const agrees = (item, fields) => fields.every((field) => item[field] === filter[field]);
    const tests = [
        from && (({ day }) => day >= from),
        to && (({ day }) => day <= to),
        ofSlip.length > 0 && ((entry) => agrees(entry, ofSlip)),
        ofShare.length > 0 && (({ shares }) => shares.some((share) => isCounted(share) && agrees(share, ofShare))),
        q && searchFor(q),
    ].filter(Boolean);
    return (await ctx.books.entriesOf(ownerId)).filter((entry) => tests.every((passes) => passes(entry)));
}
