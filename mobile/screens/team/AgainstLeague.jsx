import { METRIC_GROUPS } from "@novanta/rules/stats/metric-kinds.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import NormRow from "@/components/analysis/NormRow";
import { ChipRow, Choices, Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";
import { marketGroups } from "./marketGroups";

function Market({ metric, figure, who }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { value, account } = useFigures();
    const { league, leagueSample, delta, standsOut } = figure;
    const highlight = delta > 0 ? "won" : "lost";
    // The gap is that of the two numbers as they are written, so that the row adds up.
    const gapAt = (scale) => (Math.round(figure.value * scale) - Math.round(league * scale)) / scale;
    const gap =
        metric.kind === "pct" ? t("team.points", { gap: format.signed(gapAt(1), 0) }) : format.signed(gapAt(10), 1);

    return (
        <NormRow
            metric={metric}
            amount={figure.value}
            norm={league}
            note={t("inLeague", { value: value(metric, league) })}
            verdict={{ label: gap, tone: standsOut ? highlight : "muted" }}
            explanation={[
                account(who, metric, figure),
                `${t("leagueAt.all", { value: value(metric, league, 2) })} (${t("matches", { count: leagueSample })})`,
            ]}
        />
    );
}

export default function AgainstLeague({ figures, who, style }) {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const [chosen, setChosen] = useState(null);
    const groups = marketGroups(figures);
    const names = [...groups.keys()];
    const shown = groups.has(chosen) ? chosen : names[0];
    const labelOf = (group) => (METRIC_GROUPS[group] ? label(METRIC_GROUPS[group]) : t(`team.${group}`));

    return (
        <Panel title={t("team.againstLeague")} style={style}>
            <ChipRow>
                <Choices options={names} value={shown} labelOf={labelOf} onChange={setChosen} />
            </ChipRow>
            {groups.get(shown)?.map((key) => (
                <Market key={key} metric={teamMetric(key)} figure={figures[key]} who={who} />
            ))}
        </Panel>
    );
}
