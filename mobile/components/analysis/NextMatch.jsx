import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Panel } from "@/components/base";
import MatchRow from "@/components/match/MatchRow";

export default function NextMatch({ match, style }) {
    const { t } = useTranslation("analysis");
    if (!match) return null;
    return (
        <Panel title={t("nextMatch")} note={match.league.name} style={style}>
            <MatchRow withDate match={match} style={styles.row} />
        </Panel>
    );
}

const styles = StyleSheet.create({ row: { marginVertical: -spacing.sm } });
