import { ROLES } from "@novanta/rules/stats/player-metrics.js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { EmptyState, ListRow, Panel, QueryView } from "@/components/base";
import Avatar from "@/components/entities/Avatar";
import Monogram from "@/components/entities/Monogram";
import { useDebounced } from "@/hooks/useDebounced";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";
import { usePageInsets } from "@/hooks/usePageInsets";
import { nameSearchQuery } from "@/interfaces/routes/analysis";

function Found({ teams, players }) {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const go = useGo();

    if (teams.length + players.length === 0) {
        return <EmptyState icon="magnify" title={t("search.none")} message={t("search.noneHint")} />;
    }
    return (
        <>
            {teams.length > 0 && (
                <Panel title={t("of.teams")} style={styles.group}>
                    {teams.map(({ id, name, league }) => (
                        <ListRow
                            key={id}
                            leading={<Monogram id={id} name={name} size={36} />}
                            title={name}
                            subtitle={league?.name}
                            onPress={() => go("Team", { teamId: id })}
                        />
                    ))}
                </Panel>
            )}
            {players.length > 0 && (
                <Panel title={t("of.players")} style={styles.group}>
                    {players.map(({ id, name, role, team }) => (
                        <ListRow
                            key={id}
                            leading={<Avatar playerId={id} name={name} size={36} />}
                            title={name}
                            subtitle={role ? `${label(ROLES[role])} · ${team.name}` : team.name}
                            onPress={() => go("Player", { playerId: id })}
                        />
                    ))}
                </Panel>
            )}
        </>
    );
}

export default function SearchResults({ text, style }) {
    const { content } = usePageInsets();
    const query = useQuery(nameSearchQuery(useDebounced(text)));

    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.results, content, style]}>
            <QueryView query={query}>{(found) => <Found {...found} />}</QueryView>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ results: { gap: spacing.md }, group: { gap: spacing.xxs } });
