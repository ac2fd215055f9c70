import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import SignalRow from "@/components/analysis/SignalRow";
import { Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useSlipAdder } from "@/hooks/useSlipAdder";

const STRONGEST = 3;

function Signal({ match, signal }) {
    const { t } = useTranslation("analysis");
    const { label, value, account } = useFigures();
    const adderOf = useSlipAdder(match);
    const metric = teamMetric(signal.metric);
    const [estimate, league] = [signal.estimate, signal.leagueRate].map((rate) => value(metric, rate));

    return (
        <SignalRow
            title={label(metric)}
            note={t("signals.note", { league })}
            percent={signal.estimate}
            baseline={signal.leagueRate}
            explanation={[
                t("signals.help", { estimate, league, matches: t("matches", { count: signal.leagueSample }) }),
                account(match.home.name, metric, signal.home),
                account(match.away.name, metric, signal.away),
                t("noPromise"),
            ]}
            onAdd={adderOf(signal.selection)}
        />
    );
}

export default function Signals({ match, signals, style }) {
    const { t } = useTranslation("analysis");
    if (!signals?.length) return null;
    return (
        <Panel title={t("signals.title")} style={style}>
            {signals.slice(0, STRONGEST).map((signal) => (
                <Signal key={signal.metric} match={match} signal={signal} />
            ))}
        </Panel>
    );
}
