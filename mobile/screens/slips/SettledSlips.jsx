import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Row, Text } from "@/components/base";
import { useDebounced } from "@/hooks/useDebounced";
import { useGo } from "@/hooks/useGo";
import { usePerformance } from "@/hooks/usePerformance";
import { historyQuery } from "@/interfaces/routes/performance";
import { slipsQuery } from "@/interfaces/routes/slips";
import { slipsIn } from "@/utils/slipCache";
import HistorySearch from "./HistorySearch";
import PerformanceLink from "./PerformanceLink";
import SlipList from "./SlipList";

function NothingSettled() {
    const { t } = useTranslation("slips");
    const go = useGo();
    const action = {
        label: t("performance:import.title"),
        icon: "tray-arrow-down",
        variant: "tonal",
        onPress: () => go("Import"),
    };
    return (
        <EmptyState icon="flag-checkered" title={t("empty.settled")} message={t("empty.settledHint")} action={action} />
    );
}

function Found({ count, onClear }) {
    const { t } = useTranslation("performance");
    return (
        <Row spread>
            <Text variant="label" tone="muted" aria-live="polite">
                {count === undefined ? t("states.loading") : t("slips", { count })}
            </Text>
            <Button compact variant="text" label={t("search.clear")} onPress={onClear} />
        </Row>
    );
}

export default function SettledSlips({ style }) {
    const { t } = useTranslation("performance");
    const [filter, setFilter] = useState({});
    const applied = { ...filter, q: useDebounced(filter.q?.trim() || undefined) };
    const isFiltered = Object.values(applied).some(Boolean);
    const query = useInfiniteQuery(isFiltered ? historyQuery(applied) : slipsQuery({ status: "settled" }));
    const reports = usePerformance().data?.currencies ?? [];
    const count = query.data?.pages[0].count;
    const hasNone = !isFiltered && query.data && slipsIn(query.data).length === 0;

    const list = isFiltered
        ? {
              header: <Found count={count} onClear={() => setFilter({})} />,
              empty: <EmptyState icon="magnify" title={t("search.none")} message={t("search.noneHint")} />,
          }
        : { header: hasNone ? null : <PerformanceLink reports={reports} />, empty: <NothingSettled /> };

    return (
        <>
            {!hasNone && (
                <HistorySearch
                    {...{ filter, reports, count }}
                    onChange={(change) => setFilter({ ...filter, ...change })}
                />
            )}
            {/* A new search starts at the top of its list. */}
            <SlipList key={JSON.stringify(applied)} {...{ query, style }} {...list} />
        </>
    );
}
