import { possibleSizes } from "@novanta/rules/slips/systems.js";
import { leagues } from "./clubs.js";
import { ODDS_FORMATS } from "./odds.js";
import { seededRandom } from "../random.js";

const SIGNS = ["1", "X", "2"];
const TOTALS = ["over", "under"];

// [markets, picks, lines]
const COMMON_BETS = [
    [["result"], SIGNS],
    [["goals"], TOTALS, [1.5, 2.5, 3.5]],
    [["btts"], ["yes", "no"]],
    [["double_chance"], ["1X", "12", "X2"]],
];
const RARER_BETS = [
    [["result_1h"], SIGNS],
    [
        ["btts_1h", "btts_2h"],
        ["yes", "no"],
    ],
    [["draw_no_bet"], ["1", "2"]],
    [["goals_1h", "goals_2h", "goals_home", "goals_away"], TOTALS, [0.5, 1.5]],
    [["corners", "shots_on_target"], TOTALS, [7.5, 8.5, 9.5, 10.5]],
    [["cards", "saves", "corners_home", "corners_1h", "saves_away"], TOTALS, [3.5, 4.5, 5.5]],
    [["shots", "fouls"], TOTALS, [21.5, 24.5, 26.5]],
    [
        ["multigoal", "multigoal_home", "multigoal_away"],
        ["1-2", "1-3", "2-4", "2-5"],
    ],
    [["correct_score"], ["1-0", "2-1", "1-1", "0-2", "3-1"]],
    [["ht_ft"], ["1/1", "X/1", "X/2", "2/2"]],
    [["odd_even"], ["odd", "even"]],
    [["handicap"], SIGNS, [-1, 1, -2]],
    [["asian_handicap"], ["1", "2"], [-1.5, -0.5, 0.5, 1.25]],
    [["combo"], ["1+over", "X2+under", "1X+over", "gg+over", "1_or_over"], [1.5, 2.5, 3.5]],
    [["combo"], ["1+gg", "2+ng", "1X+1-3"]],
    [["scorer"], ["yes"], [1, 1, 2]],
    [["first_scorer", "player_card", "other"], ["yes"]],
    [
        ["player_shots", "player_shots_on_target", "player_fouls", "player_assists", "player_saves"],
        ["over"],
        [0.5, 1.5],
    ],
];

/** One invented round of each league, as feed snapshots, with the `clubs` that play each match. */
export function inventFixtures(day) {
    const random = seededRandom(day);
    const team = ({ name }) => ({ id: name, name });
    const lineup = ({ player }) => [{ id: player, name: player, role: "FW", starter: true }];
    return leagues.flatMap(({ name, country, clubs }) => {
        const drawn = random.shuffle(clubs);
        return drawn.splice(0, clubs.length / 2).map((home, at) => ({
            clubs: [home, drawn[at]],
            snapshot: {
                id: `${country}-${at}`,
                seq: 1,
                status: "scheduled",
                kickoff: `${day}T${random.pick(["14:00", "17:30", "19:45"])}:00Z`,
                league: { id: name, name, country },
                home: team(home),
                away: team(drawn[at]),
                lineups: { home: lineup(home), away: lineup(drawn[at]) },
            },
        }));
    });
}

function betFrom([markets, picks, lines], random) {
    return { market: random.pick(markets), pick: random.pick(picks), line: lines ? random.pick(lines) : null };
}

/** A system of one size, from 2 to `maxSize`, that has more than one combination. */
function inventSystem(selections, maxSize, random) {
    const sizes = possibleSizes(selections).filter(({ k, combinations }) => k > 1 && k <= maxSize && combinations > 1);
    const { k, combinations } = random.pick(sizes);
    return { type: "system", stake: combinations * random.pick([0.5, 1, 2]), systemK: k, selections };
}

/** A slip of one of the given `types` on some of the fixtures, in any market or only in some common `markets`. */
export function inventSlip(fixtures, { language, oddsFormat, types, markets, maxSystemSize = 2 }, random) {
    const price = () => ODDS_FORMATS[oddsFormat].invent(random);

    function selectionOn({ snapshot, clubs }, bets) {
        const bet = betFrom(bets, random);
        const [home, away] = clubs.map(({ printed }) => printed[language]);
        const player = /scorer|player/.test(bet.market) ? random.pick(clubs).player : null;
        const { id: matchId, kickoff, league } = snapshot;
        const withSubstitute = bet.market === "scorer" && random.chance(0.25);
        return { matchId, kickoff, league: league.name, home, away, ...bet, player, playerId: player, withSubstitute };
    }

    function plainOn(fixture) {
        const allowed = markets && COMMON_BETS.filter(([[market]]) => markets.includes(market));
        return {
            ...selectionOn(fixture, random.pick(allowed ?? (random.chance(0.55) ? COMMON_BETS : RARER_BETS))),
            odds: price(),
        };
    }

    function builderOn(fixture) {
        const bets = [random.pick(COMMON_BETS), ...random.shuffle(RARER_BETS).slice(0, random.int(1, 3))];
        const shared = { odds: null, group: 1, groupOdds: price() };
        return bets.map((bet) => ({ ...selectionOn(fixture, bet), ...shared }));
    }

    const type = random.pick(types);
    const stake = random.pick([2, 3, 5, 7.5, 10, 20, 50]);
    const [first, ...others] = random.shuffle(fixtures).slice(0, random.int(3, random.chance(0.85) ? 6 : 12));
    const plain = [first, ...others].map(plainOn);
    const withBanker = [{ ...plain[0], banker: plain.length > 3 && random.chance(0.5) }, ...plain.slice(1, 6)];
    return {
        single: () => ({ type, stake, selections: plain.slice(0, 1) }),
        multiple: () => ({ type, stake, selections: plain, bonusPercent: plain.length > 5 ? 10 : 0 }),
        system: () => inventSystem(withBanker, maxSystemSize, random),
        builder: () => ({ type, stake, selections: builderOn(first) }),
        mixed: () => ({ type: "multiple", stake, selections: [plain[1], ...builderOn(first), ...plain.slice(2, 4)] }),
    }[type]();
}
