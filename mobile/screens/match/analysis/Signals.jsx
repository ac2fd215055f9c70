import { getSignalLevel } from "@novanta/rules/stats/signal-levels.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import SignalMeter from "@/components/analysis/SignalMeter";
import SignalRow from "@/components/analysis/SignalRow";
import { Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useSlipAdder } from "@/hooks/useSlipAdder";

const MAX_SIGNAL_COUNT = 3;

function Signal({ match, signal }) {
    const { t } = useTranslation("analysis");
    const { label, value, account } = useFigures();
    const adderOf = useSlipAdder(match);
    const metric = teamMetric(signal.metric);
    const [estimate, league] = [signal.estimate, signal.leagueRate].map((rate) => value(metric, rate));

    return (
        <SignalRow
            title={label(metric)}
            badge={<SignalMeter signal={signal} />}
            note={`${t(`signals.levels.${getSignalLevel(signal)}`)} · ${t("inLeague", { value: league })}`}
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
        <Panel title={t("signals.title")} note={t("signals.note")} style={style}>
            {signals.slice(0, MAX_SIGNAL_COUNT).map((signal) => (
                <Signal key={signal.metric} match={match} signal={signal} />
            ))}
        </Panel>
    );
}
