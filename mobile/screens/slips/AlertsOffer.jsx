import { useTranslation } from "react-i18next";
import { Button, Panel, Row, Text } from "@/components/base";
import { useAccount } from "@/context/account";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useStoredState } from "@/hooks/useStoredState";

/** A phone asks for permission only once, so the user first reads what it is for, when there is a slip to follow. */
export default function AlertsOffer({ style }) {
    const { t } = useTranslation("slips");
    const { profile } = useAccount();
    const { permission, ask } = useNotificationPermission();
    const [answered, setAnswered, loading] = useStoredState("alertsOffered", false);
    const wanted = profile.penaltyNotif || profile.settledNotif;
    if (permission !== "prompt" || !wanted || answered || loading) return null;

    function accept() {
        setAnswered(true);
        ask();
    }

    return (
        <Panel highlight icon="bell-ring-outline" title={t("offer.title")} style={style}>
            <Text variant="small">{t("offer.message")}</Text>
            <Row wrap>
                <Button compact label={t("offer.accept")} onPress={accept} />
                <Button compact variant="text" label={t("offer.decline")} onPress={() => setAnswered(true)} />
            </Row>
        </Panel>
    );
}
