const FRACTIONS =
    "1/5 2/7 1/3 4/9 1/2 4/7 8/13 4/6 8/11 4/5 10/11 1/1 11/10 6/5 5/4 11/8 6/4 13/8 7/4 2/1 9/4 5/2 3/1 7/2 9/2 6/1 11/1".split(
        " ",
    );

const valueOf = (fraction) => Number((1 + fraction.split("/").reduce((a, b) => a / b)).toFixed(4));

/** Each way of writing odds: `invent` gives a price that it can write exactly, and `write` writes one. */
export const ODDS_FORMATS = {
    point: { invent: inventDecimal, write: (odds) => odds.toFixed(2) },
    comma: { invent: inventDecimal, write: (odds) => odds.toFixed(2).replace(".", ",") },
    fraction: {
        invent: (random) => valueOf(random.pick(FRACTIONS)),
        write: (odds) =>
            odds === 2 ? "EVS" : (FRACTIONS.find((fraction) => valueOf(fraction) === odds) ?? odds.toFixed(2)),
    },
    american: {
        invent: (random) => valueOf(random.pick([`${random.int(21, 90) * 5}/100`, `100/${random.int(21, 60) * 5}`])),
        write: (odds) => (odds >= 2 ? `+${Math.round((odds - 1) * 100)}` : `-${Math.round(100 / (odds - 1))}`),
    },
};

function inventDecimal(random) {
    return random.int(108, random.chance(0.85) ? 360 : 1400) / 100;
}
