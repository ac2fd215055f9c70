import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useNotice } from "@/context/notice";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";
import { pushChannel } from "@/interfaces/PushChannel";
import {
    dismissNotifications,
    onNotificationTap,
    prepareNotifications,
    readPermission,
    showNotification,
} from "@/utils/notifications";
import { sessionToken } from "@/utils/session";
import { penaltyAlert, settledAlert } from "./wording";

const SETTLED_TONES = { won: "won", lost: "lost" };

/** A notification for each penalty and settled slip. Until the system may show them, the app's banner does. */
export function useAlerts() {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const notice = useNotice();
    const go = useGo();
    const open = (slipId) => go("SlipDetail", { slipId });

    async function announce(alert, look) {
        const action = { label: t("alerts.open"), onPress: () => open(alert.slipId) };
        const showInApp = () => notice.show({ text: `${alert.title}\n${alert.body}`, action, ...look });
        const permission = await readPermission();
        if (permission === "granted") await showNotification(alert).catch(showInApp);
        if (permission === "prompt") showInApp();
    }

    const onPenalty = useEffectEvent((penalty) =>
        announce(penaltyAlert(penalty, { t }), { icon: "whistle", tone: "attention" }),
    );
    const onSettled = useEffectEvent((slip) =>
        announce(settledAlert(slip, { t, format }), { icon: "flag-checkered", tone: SETTLED_TONES[slip.status] }),
    );
    const onTap = useEffectEvent(open);

    useEffect(() => prepareNotifications((topic) => t(`alerts.channels.${topic}`)), [t]);
    useEffect(() => pushChannel.onPenalty((penalty) => onPenalty(penalty)), []);
    useEffect(() => pushChannel.onSettled((slip) => onSettled(slip)), []);
    useEffect(() => onNotificationTap((slipId) => onTap(slipId)), []);
    useEffect(() => sessionToken.subscribe((token) => !token && dismissNotifications()), []);
}
