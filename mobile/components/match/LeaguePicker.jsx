import { foldText } from "@novanta/rules/text.js";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow, Divider, EmptyState, QueryView, SearchField } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { leaguesQuery } from "@/interfaces/routes/live";
import { toggled } from "@/utils/lists";

/** Chooses the leagues to show. With none chosen, all are shown. */
export default function LeaguePicker({ leagueIds, onChange }) {
    const { t } = useTranslation("live");
    const format = useFormat();
    const query = useQuery(leaguesQuery);
    const [search, setSearch] = useState("");
    const matchesSearch = ({ name, country }) =>
        foldText(`${name} ${format.country(country)}`).includes(foldText(search));

    const renderLeague = ({ item: { id, name, country } }) => (
        <CheckRow
            title={name}
            subtitle={format.country(country)}
            checked={leagueIds.includes(id)}
            onChange={() => onChange(toggled(leagueIds, id))}
        />
    );

    return (
        <>
            <SearchField label={t("leagues.search")} value={search} onChangeText={setSearch} />
            <CheckRow title={t("leagues.all")} checked={leagueIds.length === 0} onChange={() => onChange([])} />
            <Divider />
            <QueryView query={query}>
                {(leagues) => (
                    <FlashList
                        data={leagues.filter(matchesSearch)}
                        keyExtractor={({ id }) => id}
                        renderItem={renderLeague}
                        keyboardShouldPersistTaps="handled"
                        maintainVisibleContentPosition={{ disabled: true }}
                        ListEmptyComponent={
                            <EmptyState icon="magnify" title={t("leagues.none")} message={t("leagues.noneHint")} />
                        }
                    />
                )}
            </QueryView>
        </>
    );
}
