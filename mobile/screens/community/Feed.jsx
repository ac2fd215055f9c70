import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/base";
import CuratedRecord from "@/components/community/CuratedRecord";
import PostList from "@/components/community/PostList";
import Disclaimer from "@/components/entities/Disclaimer";
import { useGo } from "@/hooks/useGo";
import { postsQuery } from "@/interfaces/routes/community";

const ICONS = { all: "account-group-outline", following: "account-plus-outline", curated: "star-circle-outline" };

export default function Feed({ filter, onBrowse, style }) {
    const { t } = useTranslation("community");
    const go = useGo();
    const query = useInfiniteQuery(postsQuery({ filter }));
    const action =
        filter === "all"
            ? { label: t("feed.toSlips"), onPress: () => go("Slips") }
            : { label: t("feed.browse"), variant: "tonal", onPress: onBrowse };

    // The feed has no end, so its small print comes first.
    const header = (
        <>
            <Disclaimer />
            {filter === "curated" && <CuratedRecord />}
        </>
    );
    const empty = (
        <EmptyState
            icon={ICONS[filter]}
            title={t(`feed.${filter}.empty`)}
            message={t(`feed.${filter}.hint`)}
            action={action}
        />
    );
    return <PostList {...{ query, header, empty, style }} />;
}
