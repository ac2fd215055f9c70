import { addDays } from "@novanta/rules/days.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import FiguresSkeleton from "@/components/analysis/FiguresSkeleton";
import { Chip, ChipRow, EmptyState, QueryView, SignInPrompt } from "@/components/base";
import RangeChip from "@/components/history/RangeChip";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useClock } from "@/context/clock";
import { usePerformance } from "@/hooks/usePerformance";
import Report from "./Report";
import TransferPanel from "./TransferPanel";

const DAYS_OF_PERIOD = { week: 7, month: 30, all: null };

const lastDays = (count, today) => (count ? { from: addDays(today, 1 - count), to: today } : {});

function OwnPerformance({ route, navigation }) {
    const { t } = useTranslation("performance");
    const { today } = useClock();
    const [dates, setDates] = useState(null);
    const requestedPeriod = route.params?.period;
    const period = Object.keys(DAYS_OF_PERIOD).find((name) => name === requestedPeriod) ?? (dates ? null : "month");
    const query = usePerformance(period ? lastDays(DAYS_OF_PERIOD[period], today) : dates);

    function selectPeriod(name, days = null) {
        navigation.setParams({ period: name });
        setDates(days);
    }

    const chips = (
        <ChipRow>
            {Object.keys(DAYS_OF_PERIOD).map((name) => (
                <Chip
                    key={name}
                    label={t(`range.${name}`)}
                    selected={name === period}
                    onPress={() => selectPeriod(name)}
                />
            ))}
            <RangeChip range={period ? null : dates} onChoose={(days) => selectPeriod(undefined, days)} />
        </ChipRow>
    );
    const emptyStateProps =
        period === "all"
            ? { title: t("empty.all") }
            : {
                  title: t("empty.range"),
                  action: { label: t("empty.showAll"), variant: "tonal", onPress: () => selectPeriod("all") },
              };

    return (
        <Page title={t("title")} header={chips}>
            <QueryView query={query} skeleton={<FiguresSkeleton />}>
                {({ currencies, range }) =>
                    currencies.length > 0 ? (
                        <Report reports={currencies} range={range} style={query.isPlaceholderData && styles.outdated} />
                    ) : (
                        <EmptyState icon="chart-line" message={t("empty.allHint")} {...emptyStateProps} />
                    )
                }
            </QueryView>
            <TransferPanel />
        </Page>
    );
}

export default function PerformanceScreen(props) {
    const { t } = useTranslation("performance");
    if (useAccount().signedIn) return <OwnPerformance {...props} />;
    return (
        <Page title={t("title")}>
            <SignInPrompt icon="chart-line" title={t("empty.guest")} />
        </Page>
    );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
