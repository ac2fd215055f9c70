import { FILTER_RANGES } from "@novanta/rules/stats/filters.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import Threshold from "./Threshold";

export default function Thresholds({ thresholds, onChange, style }) {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const active = Object.entries(thresholds);
    const unused = Object.keys(FILTER_RANGES).filter((key) => !(key in thresholds));
    const set = (key, amount) => onChange((latest) => ({ ...latest, [key]: amount }));
    const remove = (key) => onChange(Object.fromEntries(active.filter(([other]) => other !== key)));

    return (
        <Panel title={t("filters.thresholds")} style={style}>
            <ChipRow>
                {unused.map((key) => (
                    <Chip
                        key={key}
                        icon="plus"
                        iconTone="primary"
                        label={label(teamMetric(key))}
                        onPress={() => set(key, FILTER_RANGES[key].start)}
                    />
                ))}
            </ChipRow>
            {active.map(([key, amount]) => (
                <Threshold
                    key={key}
                    metricKey={key}
                    amount={amount}
                    onChange={(next) => set(key, next)}
                    onRemove={() => remove(key)}
                />
            ))}
        </Panel>
    );
}
