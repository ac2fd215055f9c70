import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import FixtureCard from "@/components/analysis/FixtureCard";
import FixtureFigure from "@/components/analysis/FixtureFigure";
import { Icon, Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

const CHECK_ICON = <Icon name="check" size={16} tone="primary" />;

/** A fixture that meets the thresholds, with each metric's average and its home and away values. */
export default function FoundFixture({ fixture: { match, numbers }, style }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { value } = useFigures();
    const day = (
        <Text variant="small" tone="muted">
            {format.day(match.day)}
        </Text>
    );

    return (
        <FixtureCard match={match} corner={day} style={style}>
            {numbers.length > 0 &&
                numbers.map(({ metric: key, value: amount, home, away }) => {
                    const metric = teamMetric(key);
                    const note = t("filters.sides", {
                        home: value(metric, home.value),
                        away: value(metric, away.value),
                    });
                    return <FixtureFigure key={key} leading={CHECK_ICON} {...{ metric, amount, note }} />;
                })}
        </FixtureCard>
    );
}
