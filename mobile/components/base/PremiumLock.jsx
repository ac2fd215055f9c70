import { useTranslation } from "react-i18next";
import { useGo } from "@/hooks/useGo";
import Button from "./Button";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Panel from "./Panel";

/** What a free account sees in place of a Premium part. */
export default function PremiumLock({ title, subtitle, style }) {
    const { t } = useTranslation();
    const go = useGo();
    return (
        <Panel style={style}>
            <ListRow
                leading={<Icon name="lock" size={22} tone="attention" />}
                title={title}
                subtitle={subtitle ?? t("premium.partOf")}
                trailing={
                    <Button
                        compact
                        label={t("premium.seePlans")}
                        onPress={() => go("Paywall", { reason: "premium_required" })}
                    />
                }
            />
        </Panel>
    );
}
