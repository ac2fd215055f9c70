import { bonusLapsed } from "@novanta/rules/slips/returns.js";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider, ListRow, Panel } from "@/components/base";
import { useDialog } from "@/context/dialog";
import { useNotice } from "@/context/notice";
import { useFormat } from "@/hooks/useFormat";
import { useWrite } from "@/hooks/useWrite";
import { cashOutSlip, correctSlip, deleteSlip } from "@/interfaces/routes/slips";
import FigureSheet from "./FigureSheet";
import { rereadAccount } from "./useSlipWrite";

const AMOUNTS = [
    { name: "cashOut", icon: "cash-fast", offered: () => true },
    { name: "manualReturn", icon: "cash-edit", offered: (slip) => slip.status !== "open" && slip.cashOut === null },
    { name: "manualBonus", icon: "gift-outline", offered: (slip) => slip.manualBonus !== null && bonusLapsed(slip) },
];

function useDeletion(slip) {
    const { t } = useTranslation("slips");
    const client = useQueryClient();
    const navigation = useNavigation();
    const dialog = useDialog();
    const notice = useNotice();
    const write = useWrite({
        mutationFn: () => deleteSlip(slip.id),
        onSuccess() {
            if (navigation.isFocused()) navigation.goBack();
            notice.show({ text: t("deletion.done"), icon: "trash-can-outline" });
            rereadAccount(client);
        },
    });

    return async () => {
        const question = {
            title: t("deletion.title"),
            message: t("deletion.message"),
            confirmLabel: t("actions.delete"),
        };
        if (await dialog.confirm({ ...question, destructive: true })) write.mutate();
    };
}

/** The amounts that the owner may set, and deletion. */
export default function Actions({ slip, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const [asking, setAsking] = useState(null);
    const askToDelete = useDeletion(slip);
    const { id, currency } = slip;
    const save = (amount) => (asking === "cashOut" ? cashOutSlip(id, amount) : correctSlip(id, { [asking]: amount }));

    return (
        <Panel style={style}>
            {AMOUNTS.filter(({ offered }) => offered(slip)).map(({ name, icon }) => (
                <ListRow
                    key={name}
                    icon={icon}
                    title={t(`figures.${name}.title`)}
                    subtitle={slip[name] === null ? t(`figures.${name}.hint`) : format.money(slip[name], currency)}
                    onPress={() => setAsking(name)}
                />
            ))}
            <Divider />
            <ListRow
                icon="trash-can-outline"
                tone="lost"
                title={t("deletion.action")}
                trailing={null}
                onPress={askToDelete}
            />
            {asking && (
                <FigureSheet
                    name={asking}
                    value={slip[asking]}
                    {...{ currency, save }}
                    onClose={() => setAsking(null)}
                />
            )}
        </Panel>
    );
}
