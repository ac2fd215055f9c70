const bet = (market, pick, line, odds) => ({ market, pick, line, odds });

const GOALS = [bet("goals", "over", 1.5, 1.3), bet("goals", "over", 2.5, 1.85), bet("btts", "yes", null, 1.8)];
const RESULTS = [bet("result", "1", null, 2.1), bet("result", "2", null, 3.1), bet("double_chance", "1X", null, 1.35)];
const COUNTS = [bet("corners", "over", 8.5, 1.6), bet("corners", "over", 9.5, 1.9), bet("cards", "over", 3.5, 1.7)];
const CAUTIOUS = [GOALS[0], RESULTS[2], bet("goals", "under", 3.5, 1.35)];

/** Each has a taste of their own. They choose at random within it, so their records are what chance gives. */
export const SAMPLE_AUTHORS = [
    { name: "Giulia Demo", bets: GOALS, legs: 2, terms: { type: "multiple" } },
    { name: "Marco Demo", bets: COUNTS, legs: 1, terms: { type: "single" } },
    { name: "Harriet Demo", bets: CAUTIOUS, legs: 3, terms: { type: "multiple" } },
    { name: "Salvo Demo", bets: RESULTS, legs: 3, terms: { type: "system", systemK: 2 } },
];

export const SAMPLE_CURATOR = {
    name: "Redazione Demo",
    bets: GOALS,
    legs: 2,
    words: {
        title: "Demo: two for the goals",
        note: "A sample pick on invented matches. Una proposta di esempio su partite inventate.",
    },
};

export function chooseSelections({ bets, legs }, matches, random) {
    return random
        .shuffle(matches)
        .slice(0, legs)
        .map(({ id }) => {
            const { odds, ...choice } = random.pick(bets);
            return { ...choice, matchId: id, odds: Number((odds * random.between(0.93, 1.07)).toFixed(2)) };
        });
}
