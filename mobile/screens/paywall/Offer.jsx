import { savingPercent } from "@novanta/rules/products.js";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout, Row, Skeleton } from "@/components/base";
import { useOnline } from "@/hooks/useOnline";
import { billing } from "@/interfaces/Billing";
import PlanCard from "./PlanCard";
import { usePurchases } from "./usePurchases";

const plansQuery = { queryKey: ["plans"], queryFn: () => billing.plans(), meta: { public: true, persist: false } };

function Checkout({ plans, style }) {
    const { t } = useTranslation("billing");
    const online = useOnline();
    const [period, setPeriod] = useState("yearly");
    const { buy, restore, buying, restoring, awaitingApproval } = usePurchases();
    const chosen = plans.find((plan) => plan.period === period) ?? plans[0];

    return (
        <View style={[styles.checkout, style]}>
            <Row role="radiogroup" aria-label={t("plans.title")} align="stretch">
                {plans.map((plan) => (
                    <PlanCard
                        key={plan.period}
                        plan={plan}
                        saving={savingPercent(plan, plans)}
                        selected={plan === chosen}
                        disabled={buying}
                        onPress={() => setPeriod(plan.period)}
                    />
                ))}
            </Row>
            {awaitingApproval && <Callout tone="attention" icon="clock-outline" text={t("outcomes.pending")} />}
            {!online && <Callout tone="attention" icon="wifi-off" text={t("offline")} />}
            <View>
                <Button
                    label={t(`plans.${chosen.period}.subscribe`)}
                    loading={buying}
                    disabled={restoring || !online}
                    onPress={() => buy(chosen)}
                />
                <Button
                    variant="text"
                    label={t("restore")}
                    loading={restoring}
                    disabled={buying || !online}
                    onPress={restore}
                />
            </View>
        </View>
    );
}

export default function Offer({ style }) {
    const { t } = useTranslation("billing");
    const { data: plans, isError, refetch } = useQuery({ ...plansQuery, enabled: Boolean(billing) });

    if (!billing || plans?.length === 0)
        return <Callout icon="store-off-outline" text={t("reasons.purchases_unavailable")} style={style} />;
    if (plans) return <Checkout plans={plans} style={style} />;
    if (!isError) return <Skeleton height={156} style={style} />;
    return (
        <Callout tone="lost" icon="alert-circle" text={t("noPrices")} style={style}>
            <Button compact variant="text" label={t("actions.retry")} onPress={() => refetch()} />
        </Callout>
    );
}

const styles = StyleSheet.create({ checkout: { gap: spacing.md, marginBottom: -spacing.sm } });
