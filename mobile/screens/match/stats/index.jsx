import { SCOPE_LABELS } from "@novanta/rules/markets/labels.js";
import { hasStarted } from "@novanta/rules/match/clock.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Choices, EmptyState, Panel, Row } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import StatBars from "../StatBars";
import { statRows } from "../statRows";
import Timeline from "./Timeline";

export default function Stats({ match }) {
    const { t } = useTranslation("match");
    const { language } = useFormat();
    const [chosen, setChosen] = useState(null);
    const spans = ["match", "1h", "2h"].filter((span) => statRows(match, span).length > 0);
    const shown = spans.includes(chosen) ? chosen : spans[0];

    if (!hasStarted(match))
        return <EmptyState icon="timer-sand" title={t("stats.early")} message={t("stats.earlyHint")} />;
    if (!shown && match.timeline.length === 0) {
        return <EmptyState icon="scoreboard-outline" title={t("stats.none")} message={t("stats.noneHint")} />;
    }
    return (
        <>
            {shown && (
                <Panel>
                    {spans.length > 1 && (
                        <Row wrap>
                            <Choices
                                options={spans}
                                value={shown}
                                labelOf={(span) => SCOPE_LABELS[span][language]}
                                onChange={setChosen}
                            />
                        </Row>
                    )}
                    <StatBars match={match} rows={statRows(match, shown)} />
                </Panel>
            )}
            {match.timeline.length > 0 && <Timeline match={match} />}
        </>
    );
}
