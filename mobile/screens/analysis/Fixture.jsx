import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import FixtureCard from "@/components/analysis/FixtureCard";
import FixtureFigure from "@/components/analysis/FixtureFigure";
import SignalMeter from "@/components/analysis/SignalMeter";
import { Badge } from "@/components/base";
import { useAccount } from "@/context/account";
import { useFormat } from "@/hooks/useFormat";

export default function Fixture({ fixture: { match, form, hasAnalysis, signal }, style }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { premium, usage } = useAccount().profile;
    const unlocked = !premium && usage.unlockedMatchIds.includes(match.id);

    return (
        <FixtureCard
            tab={hasAnalysis ? "analysis" : "overview"}
            corner={unlocked && <Badge icon="lock-open-variant" tone="primary" label={t("fixtures.unlocked")} />}
            {...{ match, form, style }}
        >
            {signal && (
                <FixtureFigure
                    leading={<SignalMeter signal={signal} />}
                    metric={teamMetric(signal.metric)}
                    amount={signal.estimate}
                    note={t("inLeague", { value: format.percent(signal.leagueRate) })}
                />
            )}
        </FixtureCard>
    );
}
