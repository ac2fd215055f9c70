import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import FiguresSkeleton from "@/components/analysis/FiguresSkeleton";
import NextMatch from "@/components/analysis/NextMatch";
import ProfileHeading from "@/components/analysis/ProfileHeading";
import { Chip, ChipRow, EmptyState, QueryView, Tabs } from "@/components/base";
import FormStrip from "@/components/entities/FormStrip";
import Monogram from "@/components/entities/Monogram";
import Page from "@/components/navigation/Page";
import { teamQuery } from "@/interfaces/routes/analysis";
import SeasonFigures from "./SeasonFigures";

const SPLITS = ["all", "home", "away"];
const LATEST = { split: "all" };

function Seasons({ stats: { seasons, leagueId, season: shown }, onChoose }) {
    if (seasons.length < 2) return null;
    return (
        <ChipRow>
            {seasons.map(({ league, season }) => (
                <Chip
                    key={`${league.id} ${season}`}
                    label={`${league.name} ${season}`}
                    selected={league.id === leagueId && season === shown}
                    onPress={() => onChoose({ league: league.id, season })}
                />
            ))}
        </ChipRow>
    );
}

export default function TeamProfile({ teamId }) {
    const { t } = useTranslation("analysis");
    const [scope, setScope] = useState(LATEST);
    const query = useQuery(teamQuery(teamId, scope));
    const updateScope = (change) => setScope({ ...scope, ...change });
    // Fallback data, so that the header stays rendered when the selected split fails to load.
    const { data: latestStats } = useQuery(teamQuery(teamId, LATEST));
    const headerStats = query.data ?? latestStats;

    const header = headerStats && (
        <>
            <ProfileHeading
                picture={<Monogram id={headerStats.team.id} name={headerStats.team.name} size={56} />}
                name={headerStats.team.name}
                notes={[headerStats.league?.name, t("matches", { count: headerStats.matches })]}
            >
                <FormStrip form={headerStats.form} />
            </ProfileHeading>
            <Tabs
                tabs={SPLITS.map((key) => ({ key, label: t(`splits.${key}`) }))}
                value={scope.split}
                onChange={(split) => updateScope({ split })}
            />
        </>
    );

    return (
        <Page title={t("team.title")} header={header}>
            <QueryView query={query} skeleton={<FiguresSkeleton />}>
                {(stats) => (
                    <>
                        <Seasons stats={stats} onChoose={updateScope} />
                        {stats.matches > 0 ? (
                            <SeasonFigures stats={stats} />
                        ) : (
                            <>
                                <EmptyState
                                    icon="chart-box-outline"
                                    title={t("team.none")}
                                    message={t("team.noneHint")}
                                />
                                <NextMatch match={stats.nextMatch} />
                            </>
                        )}
                    </>
                )}
            </QueryView>
        </Page>
    );
}
