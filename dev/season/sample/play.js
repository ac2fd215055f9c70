import { momentAt } from "@novanta/backend/services/import/wyscout/events.js";
import { EVENTS_OF_STATISTIC } from "@novanta/rules/match/snapshot.js";
import { seededRandom } from "../../random.js";

const FORMATION = { GK: 1, DF: 4, MF: 4, FW: 2 };
const HOME_EDGE = { home: 1.1, away: 0.9 };
const MINUTES_OF_PLAY = 96;
const PENALTY_WAIT_MINUTES = 2;

// An average side's counts in a match, and how often one thing leads to the next.
const PER_MATCH = { shots: 12, corners: 5, fouls: 12.5, penalties: 0.19, ownGoals: 0.04 };
const SHARE = {
    onTarget: 0.35,
    goal: 0.28,
    assisted: 0.7,
    yellow: 0.165,
    red: 0.003,
    overturned: 0.17,
    converted: 0.75,
};

function takeField(side, club, random) {
    const byForm = club.squad
        .map((player) => ({ player, form: player.standing + random.between(0, 0.6) }))
        .sort((one, other) => other.form - one.form)
        .map(({ player }) => player);
    const onPitch = Object.entries(FORMATION).flatMap(([role, count]) =>
        byForm.filter((player) => player.role === role).slice(0, count),
    );
    const bench = club.squad.filter((player) => !onPitch.includes(player));
    const changeMinutes = Array.from({ length: random.int(3, 5) }, () => random.int(55, 88)).sort();
    return { side, club, onPitch, bench, changeMinutes, cameOn: [], booked: new Set() };
}

function lineupOf({ onPitch, bench }) {
    return [...onPitch, ...bench].map(({ id, name, role }, index) => ({
        id,
        name,
        role,
        starter: index < onPitch.length,
    }));
}

function choose({ random }, players, habit) {
    let left = random.between(
        0,
        players.reduce((sum, player) => sum + player[habit], 0),
    );
    return players.find((player) => (left -= player[habit]) < 0) ?? players.at(-1);
}

function record(game, type, { side }, player, details) {
    game.events.push({
        id: `e${game.events.length + 1}`,
        type,
        side,
        ...game.moment,
        playerId: player?.id,
        ...details,
    });
}

function failedShot(game, team, opponent, shooter, onTarget) {
    record(game, onTarget ? "shot_on" : "shot_off", team, shooter);
    if (onTarget) record(game, "save", opponent, opponent.onPitch[0]);
}

function shoot(game, team, opponent) {
    const { random } = game;
    const shooter = choose(game, team.onPitch, "shoots");
    const onTarget = random.chance(SHARE.onTarget);
    if (!onTarget || !random.chance(SHARE.goal * team.club.attack))
        return failedShot(game, team, opponent, shooter, onTarget);
    const provider = choose(
        game,
        team.onPitch.filter((player) => player !== shooter),
        "creates",
    );
    record(game, "goal", team, shooter, random.chance(SHARE.assisted) && { assistId: provider.id });
}

function foul(game, team) {
    const player = choose(game, team.onPitch, "fouls");
    record(game, "foul", team, player);
    // A booked player holds back, and a referee thinks twice before sending him off.
    const leniency = team.booked.has(player) ? 0.2 : 1;
    const cautioned = game.random.chance(SHARE.yellow * game.referee.strictness * leniency);
    if (cautioned && !team.booked.has(player)) {
        team.booked.add(player);
        record(game, "yellow", team, player);
    } else if ((cautioned || game.random.chance(SHARE.red)) && player.role !== "GK") {
        team.onPitch = team.onPitch.filter((other) => other !== player);
        record(game, cautioned ? "second_yellow" : "red", team, player);
    }
}

function takePenalty(game, { team, opponent }) {
    if (game.random.chance(SHARE.overturned)) return record(game, "penalty_cancelled", team);
    const [taker] = team.onPitch.toSorted((one, other) => other.shoots - one.shoots);
    if (game.random.chance(SHARE.converted)) return record(game, "goal", team, taker, { penalty: true });
    record(game, "penalty_missed", team, taker);
    failedShot(game, team, opponent, taker, game.random.chance(0.75));
}

function substitute(game, team) {
    const starters = team.onPitch.filter((player) => player.role !== "GK" && !team.cameOn.includes(player));
    const off = game.random.pick(starters);
    const on = team.bench.find(({ role }) => role === off.role);
    if (!on) return;
    team.bench = team.bench.filter((player) => player !== on);
    team.onPitch = team.onPitch.map((player) => (player === off ? on : player));
    team.cameOn.push(on);
    record(game, "substitution", team, on, { offId: off.id });
}

function playMinute(game, team, opponent, { minute, lastMinute }) {
    const pressure = team.club.attack * opponent.club.leakiness * HOME_EDGE[team.side];
    const happens = (perMatch) => game.random.chance(perMatch / MINUTES_OF_PLAY);
    if (happens(PER_MATCH.corners * Math.sqrt(pressure) * team.club.width)) {
        record(game, "corner", team, choose(game, team.onPitch, "creates"));
    }
    if (happens(PER_MATCH.shots * pressure)) shoot(game, team, opponent);
    if (happens(PER_MATCH.fouls * team.club.aggression)) foul(game, team);
    if (happens(PER_MATCH.ownGoals)) record(game, "own_goal", team, choose(game, team.onPitch, "fouls"));
    if (minute >= team.changeMinutes[0]) {
        team.changeMinutes.shift();
        substitute(game, team);
    }
    const takenAt = minute + PENALTY_WAIT_MINUTES;
    if (takenAt <= lastMinute && happens(PER_MATCH.penalties * pressure)) {
        record(game, "penalty_awarded", team);
        game.penalty = { team, opponent, takenAt };
    }
}

function playHalf(game, [home, away], period, stoppage) {
    const lastMinute = 45 * period + stoppage;
    for (let minute = 45 * period - 44; minute <= lastMinute; minute++) {
        game.moment = momentAt(period, minute);
        if (!game.penalty) playMinute(game, home, away, { minute, lastMinute });
        if (!game.penalty) playMinute(game, away, home, { minute, lastMinute });
        if (game.penalty?.takenAt === minute) {
            takePenalty(game, game.penalty);
            game.penalty = null;
        }
    }
}

/** Plays a whole match, the same way each time for one id. */
export function playMatch({ id, home, away, referee }) {
    const random = seededRandom(id);
    const teams = [takeField("home", home, random), takeField("away", away, random)];
    const lineups = { home: lineupOf(teams[0]), away: lineupOf(teams[1]) };
    const stoppages = [random.int(1, 3), random.int(3, 6)];
    const game = { random, referee, events: [], penalty: null };
    stoppages.forEach((stoppage, index) => playHalf(game, teams, index + 1, stoppage));
    return { covers: Object.keys(EVENTS_OF_STATISTIC), lineups, events: game.events, stoppages };
}
