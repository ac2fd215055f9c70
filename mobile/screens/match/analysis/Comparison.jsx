import { METRIC_GROUPS } from "@novanta/rules/stats/metric-kinds.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SideKey from "@/components/analysis/SideKey";
import VersusRow from "@/components/analysis/VersusRow";
import { Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useSlipAdder } from "@/hooks/useSlipAdder";
import { barScale } from "@/utils/barScale";

function Market({ match, analysis, row }) {
    const { t } = useTranslation("analysis");
    const { label, help, value, account, explain } = useFigures();
    const onAdd = useSlipAdder(match)(row.selection);
    const metric = teamMetric(row.metric);
    const values = [row.home?.value, row.away?.value];

    function accountOf(side) {
        const { team, split } = analysis[side];
        const figure = row[side];
        if (!figure) return null;
        const league = t(`leagueAt.${split}`, { value: value(metric, figure.league, 2) });
        return `${account(t(`teamAt.${split}`, { name: team.name }), metric, figure)}\n${league}`;
    }

    return (
        <VersusRow
            label={label(metric)}
            values={values}
            write={(amount) => value(metric, amount)}
            max={barScale(metric, values)}
            addable={Boolean(onAdd)}
            onPress={() => explain(label(metric), [help(metric), accountOf("home"), accountOf("away")], onAdd)}
        />
    );
}

/** The home side at home against the away side away, a panel for each group of markets that has figures. */
export default function Comparison({ match, analysis, style }) {
    const { t } = useTranslation("match");
    const { label } = useFigures();
    const sampleOf = ({ split, matches }) => t(`analysis.sample.${split}`, { count: matches });

    return Object.entries(METRIC_GROUPS).map(([key, group]) => {
        const rows = analysis.comparison.filter(({ metric }) => teamMetric(metric).group === key);
        if (rows.length === 0) return null;
        return (
            <Panel key={key} title={label(group)} style={style}>
                <View>
                    <SideKey home={sampleOf(analysis.home)} away={sampleOf(analysis.away)} />
                    {rows.map((row) => (
                        <Market key={row.metric} {...{ match, analysis, row }} />
                    ))}
                </View>
            </Panel>
        );
    });
}
