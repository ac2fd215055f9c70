import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import { NumberTile } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";

/** The tile of a team metric, if its figure is known. `who` names the sample in its explanation. */
export default function MetricTile({ metricKey, figure, who, style }) {
    const { t } = useTranslation("analysis");
    const { help, value, account, paragraphs } = useFigures();
    if (!figure) return null;
    const metric = teamMetric(metricKey);

    return (
        <NumberTile
            value={value(metric, figure.value)}
            label={t(`tiles.${metricKey}`)}
            explanation={paragraphs(help(metric), account(who, metric, figure))}
            style={style}
        />
    );
}
