import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView } from "@/components/base";
import Gone from "@/components/community/Gone";
import PostList from "@/components/community/PostList";
import PostedAt from "@/components/community/PostedAt";
import SafetyMenu from "@/components/community/SafetyMenu";
import Page from "@/components/navigation/Page";
import { useGo } from "@/hooks/useGo";
import { authorQuery, postsQuery } from "@/interfaces/routes/community";
import AuthorHeader from "./AuthorHeader";

export default function AuthorScreen({ route }) {
    const { t } = useTranslation("community");
    const { authorId } = route.params;
    const go = useGo();
    const query = useQuery(authorQuery(authorId));
    const posts = useInfiniteQuery(postsQuery({ author: authorId }));
    const gone = query.error?.status === 404;
    const author = query.data;

    if (gone || !author) {
        return (
            <Page title={t("author.title")} actions={null}>
                {gone ? <Gone what="author" /> : <QueryView query={query} />}
            </Page>
        );
    }

    const menu = <SafetyMenu author={author} onHidden={() => go("Community")} />;
    return (
        <Page title={t("author.title")} actions={menu} scroll={false}>
            <PostList
                query={posts}
                Heading={PostedAt}
                header={<AuthorHeader author={author} />}
                empty={<EmptyState icon="receipt-text-outline" title={t("author.empty")} />}
            />
        </Page>
    );
}
