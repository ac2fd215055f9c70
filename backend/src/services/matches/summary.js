import { matchFacts } from "@novanta/rules/match/facts.js";
import { tally } from "@novanta/rules/match/timeline.js";

/** The fields of a Match that come from its snapshot. They are stored beside it, so that lists never read events. */
export function summaryOf(snapshot) {
    const { goals, penalty } = matchFacts(snapshot);
    const [scoreH, scoreA] = snapshot.score ?? snapshot.regularScore ?? tally(goals);
    return {
        dateOnly: snapshot.dateOnly ?? false,
        period: snapshot.period ?? null,
        minute: snapshot.minute ?? null,
        stoppage: snapshot.stoppage ?? null,
        scoreH,
        scoreA,
        penalty,
        stadium: snapshot.stadium ?? null,
        refereeId: snapshot.referee?.id ?? null,
        weather: snapshot.weather ?? null,
        tv: snapshot.tv ?? [],
    };
}
