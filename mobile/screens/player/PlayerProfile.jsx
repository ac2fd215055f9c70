import { RECENT_MATCHES, ROLES } from "@novanta/rules/stats/player-metrics.js";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import FiguresSkeleton from "@/components/analysis/FiguresSkeleton";
import NextMatch from "@/components/analysis/NextMatch";
import ProfileHeading from "@/components/analysis/ProfileHeading";
import { EmptyState, IconButton, QueryView, Tabs } from "@/components/base";
import Avatar from "@/components/entities/Avatar";
import Page from "@/components/navigation/Page";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";
import { playerQuery } from "@/interfaces/routes/analysis";
import RecentFigures from "./RecentFigures";

const SPANS = [5, RECENT_MATCHES.default, 20];

export default function PlayerProfile({ playerId }) {
    const { t } = useTranslation("analysis");
    const { label } = useFigures();
    const go = useGo();
    const [last, setLast] = useState(RECENT_MATCHES.default);
    const query = useQuery(playerQuery(playerId, { last }));
    // Fallback data, so that the header stays rendered when the selected span fails to load.
    const { data: defaultStats } = useQuery(playerQuery(playerId, { last: RECENT_MATCHES.default }));
    const { player, team, role, matches } = query.data ?? defaultStats ?? {};

    const header = player && (
        <>
            <ProfileHeading
                picture={<Avatar playerId={player.id} name={player.name} size={56} />}
                name={player.name}
                notes={[role ? `${label(ROLES[role])} · ${team.name}` : team.name, t("matches", { count: matches })]}
                trailing={
                    <IconButton
                        icon="shield-half-full"
                        label={team.name}
                        onPress={() => go("Team", { teamId: team.id })}
                    />
                }
            />
            {matches > 0 && (
                <Tabs
                    tabs={SPANS.map((key) => ({ key, label: t("player.last", { matches: key }) }))}
                    value={last}
                    onChange={setLast}
                />
            )}
        </>
    );

    return (
        <Page title={t("player.title")} header={header}>
            <QueryView query={query} skeleton={<FiguresSkeleton />}>
                {(stats) =>
                    stats.matches > 0 ? (
                        <RecentFigures stats={stats} />
                    ) : (
                        <>
                            <EmptyState icon="run" title={t("player.none")} message={t("player.noneHint")} />
                            <NextMatch match={stats.nextMatch} />
                        </>
                    )
                }
            </QueryView>
        </Page>
    );
}
