import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Callout, QueryView } from "@/components/base";
import Gone from "@/components/community/Gone";
import PostActions from "@/components/community/PostActions";
import PostCard from "@/components/community/PostCard";
import RecordPanel from "@/components/community/RecordPanel";
import { useLivePosts } from "@/components/community/useLivePosts";
import Disclaimer from "@/components/entities/Disclaimer";
import Page from "@/components/navigation/Page";
import { useGo } from "@/hooks/useGo";
import { POSTS, authorQuery, postQuery } from "@/interfaces/routes/community";
import { cachedSlip, slipsIn } from "@/utils/slipCache";
import Matches from "./Matches";

function AuthorRecord({ id }) {
    const { t } = useTranslation("community");
    const { data: author } = useQuery(authorQuery(id));
    if (!author) return null;
    return <RecordPanel title={t("record.ofAuthor")} record={author.record} rule={t("record.slipRule")} />;
}

function Post({ post }) {
    const { t } = useTranslation("community");
    return (
        <>
            {post.moderation && (
                <Callout icon="eye-off-outline" tone="lost" text={t(`moderation.${post.moderation}`)} />
            )}
            <PostCard whole post={post} />
            {post.author && <AuthorRecord id={post.author.id} />}
            <Matches post={post} />
            <Disclaimer lead={t(post.author ? "post.smallPrint" : "pick.smallPrint")} />
        </>
    );
}

export default function PostScreen({ route }) {
    const { t } = useTranslation("community");
    const { postId } = route.params;
    const client = useQueryClient();
    const go = useGo();
    const query = useQuery({ ...postQuery(postId), ...cachedSlip(client, postId, POSTS) });
    const gone = query.error?.status === 404;
    const post = gone ? undefined : query.data;
    useLivePosts(slipsIn(post));

    return (
        <Page
            title={t(post?.kind === "curated" ? "pick.title" : "post.title")}
            actions={null}
            footer={post && <PostActions prominent post={post} onHidden={() => go("Community")} />}
        >
            {gone ? <Gone what="post" /> : <QueryView query={query}>{(data) => <Post post={data} />}</QueryView>}
        </Page>
    );
}
