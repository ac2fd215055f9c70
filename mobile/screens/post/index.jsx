import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Callout, QueryView } from "@/components/base";
import CommunityTeaser from "@/components/community/CommunityTeaser";
import Gone from "@/components/community/Gone";
import PostActions from "@/components/community/PostActions";
import PostCard from "@/components/community/PostCard";
import RecordPanel from "@/components/community/RecordPanel";
import { useLivePosts } from "@/components/community/useLivePosts";
import Disclaimer from "@/components/entities/Disclaimer";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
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
    const { signedIn } = useAccount();
    const client = useQueryClient();
    const go = useGo();
    const query = useQuery({ ...postQuery(postId), ...cachedSlip(client, postId, POSTS) });
    const isNotFound = query.error?.status === 404;
    const post = isNotFound ? undefined : query.data;
    useLivePosts(slipsIn(post));

    if (!signedIn) {
        return (
            <Page title={t("post.title")} actions={null}>
                <Callout icon="link-variant" text={t("post.signInToView")} />
                <CommunityTeaser />
            </Page>
        );
    }

    return (
        <Page
            title={t(post?.kind === "curated" ? "pick.title" : "post.title")}
            actions={null}
            footer={post && <PostActions prominent post={post} onHidden={() => go("Community")} />}
        >
            {isNotFound ? <Gone what="post" /> : <QueryView query={query}>{(data) => <Post post={data} />}</QueryView>}
        </Page>
    );
}
