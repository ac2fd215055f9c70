const MIN_MODERATE_POINTS = 5;
const MIN_STRONG_POINTS = 10;

/** Grades a signal by the difference between its `estimate` and `leagueRate`, each rounded as it is displayed. */
export function getSignalLevel({ estimate, leagueRate }) {
    const points = Math.round(estimate) - Math.round(leagueRate);
    if (points >= MIN_STRONG_POINTS) return "strong";
    return points >= MIN_MODERATE_POINTS ? "moderate" : "weak";
}
