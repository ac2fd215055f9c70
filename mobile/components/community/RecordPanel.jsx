import { useTranslation } from "react-i18next";
import { Icon, NumberTile, Panel, Row, Text } from "@/components/base";
import { STATE_LOOKS } from "@/components/slip/describe";
import { useFormat } from "@/hooks/useFormat";

const LOOKS = { ...STATE_LOOKS, partial: { icon: "circle-half-full", tone: "info" } };

/** The record of an author, or of the curated picks. `rule` says what counts in it. */
export default function RecordPanel({ title, record, rule, style }) {
    const { t } = useTranslation("community");
    const format = useFormat();
    const { won, settled, hitRate, medianOdds, recent, notShown } = record;
    const figures = { won: format.number(won), hitRate: format.percent(hitRate), medianOdds: format.odds(medianOdds) };

    return (
        <Panel icon="shield-check" title={title} note={t("record.settled", { count: settled })} style={style}>
            {settled > 0 && (
                <>
                    <Row align="stretch">
                        {Object.entries(figures).map(([name, value]) => (
                            <NumberTile
                                key={name}
                                variant="heading"
                                value={value}
                                label={t(`record.${name}.label`)}
                                explanation={t(`record.${name}.help`)}
                            />
                        ))}
                    </Row>
                    <Row spread wrap gap="xs">
                        <Text variant="label" tone="muted">
                            {t("record.recent")}
                        </Text>
                        <Row gap="xxs">
                            {recent.map((status, index) => (
                                <Icon
                                    key={index}
                                    name={LOOKS[status].icon}
                                    tone={LOOKS[status].tone}
                                    label={t(`slips:status.${status}`)}
                                />
                            ))}
                        </Row>
                    </Row>
                </>
            )}
            <Text variant="small" tone="muted">
                {notShown > 0 ? `${rule} ${t("record.notShown", { count: notShown })}` : rule}
            </Text>
        </Panel>
    );
}
