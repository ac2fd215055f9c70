import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import Callout from "./Callout";
import IconButton from "./IconButton";

/** "Offline · updated 20:45", on the phone's clock. `cause` replaces the first words while the phone is online. */
export default function StaleBanner({ updatedAt, cause, onRetry, style }) {
    const { t } = useTranslation();
    const format = useFormat();
    const online = useOnline();
    const why = online ? (cause ?? t("stale.unreachable")) : t("stale.offline");

    return (
        <Callout
            icon={online ? "clock-alert-outline" : "wifi-off"}
            tone="attention"
            text={`${why} · ${t("stale.updated", { time: format.recent(updatedAt) })}`}
            style={style}
        >
            {onRetry ? (
                <IconButton
                    icon="refresh"
                    variant="plain"
                    tone="attention"
                    label={t("actions.refresh")}
                    onPress={() => onRetry()}
                    style={styles.retry}
                />
            ) : null}
        </Callout>
    );
}

const styles = StyleSheet.create({ retry: { marginRight: -spacing.md } });
