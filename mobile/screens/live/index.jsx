import { isInPlay } from "@novanta/rules/match/clock.js";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryView, Row } from "@/components/base";
import SilentFeedBanner from "@/components/match/SilentFeedBanner";
import Sheet from "@/components/modals/Sheet";
import AccountActions from "@/components/navigation/AccountActions";
import Page from "@/components/navigation/Page";
import { useHasBeenShown } from "@/hooks/useHasBeenShown";
import { statusQuery } from "@/interfaces/routes/status";
import { toggled } from "@/utils/lists";
import DayStrip from "./DayStrip";
import Filters from "./Filters";
import ListSkeleton from "./ListSkeleton";
import MatchList from "./MatchList";
import MonthPicker from "@/components/calendar/MonthPicker";
import NoMatches from "@/components/calendar/NoMatches";
import OriginLabel from "./OriginLabel";
import { useChosenDay } from "./useChosenDay";
import { useDayMatches } from "./useDayMatches";
import { useFilters } from "./useFilters";
import { useSlipMarks } from "@/hooks/useSlipMarks";

function Calendar({ day, days, slipDays, onChoose }) {
    const { t } = useTranslation("live");
    const [open, setOpen] = useState(false);

    function chooseAndClose(next) {
        setOpen(false);
        onChoose(next);
    }

    return (
        <Row>
            <DayStrip {...{ day, days, slipDays, onChoose }} />
            <IconButton icon="calendar-month" label={t("calendar.title")} onPress={() => setOpen(true)} />
            <Sheet visible={open} title={t("calendar.title")} onClose={() => setOpen(false)}>
                <MonthPicker day={day} onChoose={chooseAndClose} />
            </Sheet>
        </Row>
    );
}

export default function LiveScreen() {
    const { t } = useTranslation("live");
    const { day, days, choose: chooseDay } = useChosenDay();
    const query = useDayMatches(day);
    const { data: status } = useQuery(statusQuery);
    const { slipDays, slipCounts } = useSlipMarks({ from: days[0], to: days.at(-1) });
    const filters = useFilters();
    // A hidden list measures every row as empty, and so would draw them all.
    const shown = useHasBeenShown();
    const [collapsedKeys, setCollapsedKeys] = useState([]);
    const toggleLeague = useCallback((key) => setCollapsedKeys((keys) => toggled(keys, key)), []);
    const matches = filters.apply(query.data ?? [], slipCounts);

    const { setLive } = filters;
    const choose = useCallback(
        (next) => {
            setLive(false);
            chooseDay(next);
        },
        [chooseDay, setLive],
    );

    const actions = (
        <>
            <OriginLabel origin={status?.data} />
            <AccountActions />
        </>
    );
    const header = (
        <>
            <Calendar {...{ day, days, slipDays }} onChoose={choose} />
            <Filters filters={filters} inPlay={matches.filter(isInPlay).length} />
            <SilentFeedBanner query={query} />
        </>
    );
    const empty = query.data?.length ? (
        <EmptyState
            icon="filter-variant"
            title={t("empty.filtered")}
            message={t("empty.filteredHint", { count: query.data.length })}
            action={{ label: t("empty.showAll"), variant: "tonal", onPress: filters.clear }}
        />
    ) : (
        <NoMatches day={day} onChoose={choose} />
    );

    // Another day or filter is another list, which starts from its top.
    const listKey = [day, filters.live, filters.onSlips, ...filters.leagueIds].join();
    return (
        <Page title={t("tabs.Live")} actions={actions} header={header} scroll={false}>
            <QueryView inset query={query} skeleton={<ListSkeleton />}>
                {() =>
                    shown &&
                    !filters.loading && (
                        <MatchList
                            key={listKey}
                            {...{ matches, slipCounts, collapsedKeys, empty }}
                            onToggleLeague={toggleLeague}
                            onRefresh={query.refetch}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
}
