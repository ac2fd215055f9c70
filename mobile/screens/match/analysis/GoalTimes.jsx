import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, Panel } from "@/components/base";
import GoalBands from "@/components/entities/GoalBands";

export default function GoalTimes({ sides, style }) {
    const { t } = useTranslation("match");
    const [teamId, setTeamId] = useState(null);
    const known = sides.filter(({ goalBands }) => goalBands);
    const shown = known.find(({ team }) => team.id === teamId) ?? known[0];
    if (!shown) return null;

    return (
        <Panel
            title={t("analysis:goalTimes")}
            note={t(`analysis.sample.${shown.split}`, { count: shown.goalBands.sample })}
            style={style}
        >
            <ChipRow>
                {known.map(({ team }) => (
                    <Chip
                        key={team.id}
                        label={team.name}
                        selected={team === shown.team}
                        onPress={() => setTeamId(team.id)}
                    />
                ))}
            </ChipRow>
            <GoalBands bands={shown.goalBands} />
        </Panel>
    );
}
