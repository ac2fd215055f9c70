import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { curatedRecordQuery } from "@/interfaces/routes/community";
import RecordPanel from "./RecordPanel";

/** Heads a list of picks, once one of them has settled. */
export default function CuratedRecord({ style }) {
    const { t } = useTranslation("community");
    const { data: record } = useQuery(curatedRecordQuery);
    if (!record?.settled) return null;
    return (
        <RecordPanel
            title={t("record.title")}
            record={record}
            rule={t("record.pickRule")}
            style={[styles.panel, style]}
        />
    );
}

const styles = StyleSheet.create({ panel: { marginBottom: spacing.md } });
