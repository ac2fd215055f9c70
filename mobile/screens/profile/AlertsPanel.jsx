import { useTranslation } from "react-i18next";
import { Button, Callout, Panel, SwitchRow } from "@/components/base";
import { useAccount } from "@/context/account";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useWrite } from "@/hooks/useWrite";
import { openPermissionSettings } from "@/utils/notifications";

const ALERT_ICONS = { penaltyNotif: "whistle", settledNotif: "flag-checkered", liveActivity: "cellphone-text" };

function AlertSwitch({ name, onEnable }) {
    const { t } = useTranslation("account");
    const { profile, updateProfile } = useAccount();
    const write = useWrite({ mutationFn: (enabled) => updateProfile({ [name]: enabled }), scope: { id: "alerts" } });

    function change(enabled) {
        write.mutate(enabled);
        if (enabled) onEnable();
    }

    return (
        <SwitchRow
            icon={ALERT_ICONS[name]}
            title={t(`alerts.${name}.title`)}
            subtitle={t(`alerts.${name}.detail`)}
            value={write.isPending ? write.variables : profile[name]}
            onValueChange={change}
        />
    );
}

export default function AlertsPanel({ style }) {
    const { t } = useTranslation("account");
    const { permission, ask } = useNotificationPermission();
    const mayAsk = permission === "prompt";

    if (permission === "denied") {
        return (
            <Panel title={t("alerts.title")} style={style}>
                <Callout tone="attention" icon="bell-off-outline" text={t("alerts.denied")} />
                {openPermissionSettings && (
                    <Button compact variant="tonal" label={t("alerts.openSettings")} onPress={openPermissionSettings} />
                )}
            </Panel>
        );
    }
    return (
        <Panel title={t("alerts.title")} style={style}>
            {Object.keys(ALERT_ICONS).map((name) => (
                <AlertSwitch key={name} name={name} onEnable={() => mayAsk && ask()} />
            ))}
            {mayAsk && (
                <Button compact variant="tonal" icon="bell-ring-outline" label={t("alerts.allow")} onPress={ask} />
            )}
        </Panel>
    );
}
