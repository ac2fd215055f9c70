import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/components/base";
import { useGo } from "@/hooks/useGo";
import { slipsQuery } from "@/interfaces/routes/slips";
import { slipsIn } from "@/utils/slipCache";

export default function NoOpenSlips({ style }) {
    const { t } = useTranslation("slips");
    const go = useGo();
    const settled = useInfiniteQuery(slipsQuery({ status: "settled" }));
    if (settled.isPending) return null;
    const kind = slipsIn(settled.data).length > 0 ? "open" : "first";

    return (
        <EmptyState
            icon="receipt-text-outline"
            title={t(`empty.${kind}`)}
            message={t(`empty.${kind}Hint`)}
            action={{ icon: "line-scan", label: t("empty.scan"), onPress: () => go("Scan") }}
            style={style}
        >
            <Button variant="text" label={t("empty.type")} onPress={() => go("SlipEditor")} />
        </EmptyState>
    );
}
