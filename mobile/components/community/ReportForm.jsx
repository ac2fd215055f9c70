import { REPORT_REASONS } from "@novanta/rules/community.js";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, CheckRow, Text } from "@/components/base";
import { operatorQuery } from "@/interfaces/routes/account";
import { useCommunityWrite } from "./useCommunityWrite";

export default function ReportForm({ hint, send, onDone, style }) {
    const { t } = useTranslation("community");
    const [chosen, setChosen] = useState(null);
    const { data: operator } = useQuery(operatorQuery);
    const report = useCommunityWrite(send, { done: t("report.done"), onDone });

    return (
        <View style={[styles.form, style]}>
            <Text tone="muted">{hint}</Text>
            <View role="radiogroup" aria-label={t("report.why")}>
                {REPORT_REASONS.map((reason) => (
                    <CheckRow
                        key={reason}
                        role="radio"
                        title={t(`report.reasons.${reason}`)}
                        checked={reason === chosen}
                        onChange={() => setChosen(reason)}
                    />
                ))}
            </View>
            <Button
                label={t("report.send")}
                disabled={!chosen}
                loading={report.isPending}
                onPress={() => report.mutate(chosen)}
            />
            {operator && (
                <Text selectable variant="caption" tone="muted" align="center">
                    {t("report.contact", { email: operator.email })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
