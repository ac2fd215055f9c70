import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryView, Tabs } from "@/components/base";
import CuratedRecord from "@/components/community/CuratedRecord";
import PostList from "@/components/community/PostList";
import { useRereadOnFocus } from "@/components/community/useLivePosts";
import Page from "@/components/navigation/Page";
import { useGo } from "@/hooks/useGo";
import { casesQuery, postsQuery } from "@/interfaces/routes/community";
import CaseCard from "./CaseCard";
import PickActions from "./PickActions";

function Picks() {
    const { t } = useTranslation("community");
    const query = useInfiniteQuery(postsQuery({ filter: "curated" }));
    const empty = (
        <EmptyState icon="star-circle-outline" title={t("feed.curated.empty")} message={t("curator.picksHint")} />
    );
    return <PostList floating query={query} Actions={PickActions} header={<CuratedRecord />} empty={empty} />;
}

function Cases({ cases }) {
    const { t } = useTranslation("community");
    if (cases.length > 0) return cases.map((each) => <CaseCard key={each.id} report={each} />);
    return <EmptyState icon="shield-check-outline" title={t("cases.empty")} message={t("cases.hint")} />;
}

export default function CuratorScreen() {
    const { t } = useTranslation("community");
    const go = useGo();
    const [tab, setTab] = useState("picks");
    const cases = useQuery(casesQuery);
    useRereadOnFocus();

    const onPicks = tab === "picks";
    const tabs = [
        { key: "picks", label: t("curator.picks") },
        { key: "reports", label: [t("curator.reports"), cases.data?.total].filter(Boolean).join(" · ") },
    ];
    const add = <Button variant="floating" icon="plus" label={t("compose.new")} onPress={() => go("PickEditor")} />;

    return (
        <Page
            title={t("tabs.Curator")}
            header={<Tabs tabs={tabs} value={tab} onChange={setTab} />}
            floating={onPicks && add}
            scroll={!onPicks}
        >
            {onPicks ? <Picks /> : <QueryView query={cases}>{({ items }) => <Cases cases={items} />}</QueryView>}
        </Page>
    );
}
