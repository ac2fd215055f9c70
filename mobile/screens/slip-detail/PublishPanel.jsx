import { isPublishable } from "@novanta/rules/community.js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Button, Callout, Panel, Row, Text } from "@/components/base";
import { useKickedOff } from "@/components/community/useKickedOff";
import { useSharePost } from "@/components/community/useSharePost";
import { useAccount } from "@/context/account";
import { useDialog } from "@/context/dialog";
import { postQuery, setPublished } from "@/interfaces/routes/community";
import { useSlipWrite } from "./useSlipWrite";

function Published({ slip, kickedOff, write }) {
    const { t } = useTranslation("community");
    const { confirm } = useDialog();
    const share = useSharePost();
    const { data: post } = useQuery(postQuery(slip.id));

    async function unpublish() {
        const question = {
            title: t("publish.undoQuestion"),
            message: t("publish.staysInRecord"),
            confirmLabel: t("publish.undo"),
        };
        if (!kickedOff || (await confirm(question))) write.mutate(false);
    }

    return (
        <>
            {post?.moderation && (
                <Callout icon="eye-off-outline" tone="lost" text={t(`moderation.${post.moderation}`)} />
            )}
            {post?.late && <Callout icon="clock-alert-outline" tone="attention" text={t(`late.${post.late}`)} />}
            <Row wrap>
                <Button
                    compact
                    variant="tonal"
                    icon="share-variant-outline"
                    label={t("share.action")}
                    disabled={!post || Boolean(post.moderation)}
                    onPress={() => share(post)}
                    style={styles.half}
                />
                <Button
                    compact
                    variant="outlined"
                    label={t("publish.undo")}
                    loading={write.isPending}
                    onPress={unpublish}
                    style={styles.half}
                />
            </Row>
        </>
    );
}

function Private({ kickedOff, write }) {
    const { t } = useTranslation("community");
    return (
        <>
            {kickedOff && <Callout icon="clock-alert-outline" text={t("publish.lateWarning")} />}
            <Button
                compact
                variant="tonal"
                icon="earth"
                label={t("publish.action")}
                loading={write.isPending}
                onPress={() => write.mutate(true)}
            />
        </>
    );
}

/** Publishes a slip to Community, shares it, or takes it back. */
export default function PublishPanel({ slip, style }) {
    const { t } = useTranslation("community");
    const { profile } = useAccount();
    const kickedOff = useKickedOff(slip);
    const write = useSlipWrite((published) => setPublished(slip.id, published));
    const publishable = isPublishable(slip);
    const whyNot = t(slip.source === "import" ? "publish.imported" : "reasons.not_publishable");
    const State = slip.published ? Published : Private;
    const badge = slip.published ? (
        <Badge icon="earth" tone="primary" label={t("publish.published")} />
    ) : (
        <Badge icon="lock-outline" tone="muted" label={t("publish.private")} />
    );

    return (
        <Panel icon="account-group" title={t("tabs.Community")} note={badge} style={style}>
            <Text variant="small" tone="muted">
                {publishable ? t("publish.whatShows", { name: profile?.displayName }) : whyNot}
            </Text>
            {publishable && <State {...{ slip, kickedOff, write }} />}
        </Panel>
    );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
