import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/base";
import { slipsQuery } from "@/interfaces/routes/slips";
import SlipList from "./SlipList";

export default function SettledSlips({ style }) {
    const { t } = useTranslation("slips");
    const query = useInfiniteQuery(slipsQuery({ status: "settled" }));
    const empty = <EmptyState icon="flag-checkered" title={t("empty.settled")} message={t("empty.settledHint")} />;
    return <SlipList {...{ query, empty, style }} />;
}
