import { structureOf } from "@novanta/rules/slips/legs.js";
import { possibleSizes } from "@novanta/rules/slips/systems.js";
import { useTranslation } from "react-i18next";
import { Badge, ListRow, Panel, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

/** A system's sizes, each with its combinations and its share of the stake. */
export default function SystemSizes({ slip, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const { sizes, fixed } = structureOf(slip);
    const counts = possibleSizes(slip.selections);
    const note = sizes.length > 1 ? t("system.combinations", { count: slip.combinations }) : undefined;

    return (
        <Panel title={t("types.system")} note={note} style={style}>
            {sizes.map(({ k, stake }) => (
                <ListRow
                    key={k}
                    leading={<Badge tone="primary" label={`${k}/${slip.systemN}`} />}
                    title={t([`system.sizes.${k}`, "system.sizes.more"], { k })}
                    subtitle={t("system.combinations", { count: counts[k - 1].combinations })}
                    trailing={<Text variant="strong">{format.money(stake, slip.currency)}</Text>}
                />
            ))}
            {fixed.length > 0 && (
                <Text variant="small" tone="muted">
                    {t("system.bankers", { count: fixed.length })}
                </Text>
            )}
        </Panel>
    );
}
