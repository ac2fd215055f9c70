const MAX_NAMES = 3;

/** The name with only the options that fit, if any does. */
export function narrowed(name, fits) {
    const options = name.options.filter(fits);
    return options.length > 0 ? { ...name, options } : name;
}

/** Torino is the town, not the opponent, in "i bianconeri di Torino" and in "nevica a Torino per la Juve?". */
export function withoutTowns(mentions, tokens, isAboutWeather) {
    function isTown({ kind, from, to }, at) {
        const before = kind === "team" && tokens[from - 1]?.word;
        if (before === "di") return mentions[at - 1]?.kind === "team" && mentions[at - 1].to === from - 1;
        const opensFixture = mentions[at + 1]?.from === to || tokens[to]?.word === "vs";
        return isAboutWeather && ["a", "ad", "in"].includes(before) && !opensFixture;
    }
    const rest = mentions.filter((mention, at) => !isTown(mention, at));
    return rest.some(({ kind }) => kind === "team") ? rest : mentions;
}

function namesOfKind(mentions, kind, text) {
    const byMeaning = new Map();
    for (const { options, start, end, doubtful } of mentions.filter((mention) => mention.kind === kind)) {
        byMeaning.set(options.length === 1 ? options[0] : start, {
            typed: text.slice(start, end),
            options,
            start,
            end,
            doubtful,
        });
    }
    return [...byMeaning.values()].slice(0, MAX_NAMES);
}

/** The mentions by kind, each once. "Silva del City" is City's Silva. */
export function groupNames(mentions, text) {
    const [teams, players, leagues, referees, stadiums] = ["team", "player", "league", "referee", "stadium"].map(
        (kind) => namesOfKind(mentions, kind, text),
    );
    const playsForOne = ({ teamId }) => idsOf(teams).includes(teamId);
    return { teams, players: players.map((player) => narrowed(player, playsForOne)), leagues, referees, stadiums };
}

export const idsOf = (names) => names.flatMap(({ options }) => options.map(({ id }) => id));

/** "Liverpool at Anfield" is Liverpool at home. */
export function isAtOwnGround({ teams, stadiums }) {
    return teams.length === 1 && stadiums.some(({ options }) => options[0].teamIds.includes(idsOf(teams)[0]));
}
