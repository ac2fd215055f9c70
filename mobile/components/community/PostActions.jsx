import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, IconButton, Row } from "@/components/base";
import { useNotice } from "@/context/notice";
import { useGo } from "@/hooks/useGo";
import { useWrite } from "@/hooks/useWrite";
import { copyPost } from "@/interfaces/routes/community";
import { SLIPS_KEY } from "@/interfaces/routes/slips";
import SafetyMenu from "./SafetyMenu";
import { useSharePost } from "./useSharePost";

/** Copy, share, report and block. `prominent` makes Copy the main action of the screen. */
export default function PostActions({ post, prominent = false, onHidden, style }) {
    const { t } = useTranslation("community");
    const client = useQueryClient();
    const notice = useNotice();
    const share = useSharePost();
    const go = useGo();
    const copy = useWrite({
        mutationFn: copyPost,
        onSuccess({ id }) {
            client.invalidateQueries({ queryKey: SLIPS_KEY });
            go("SlipEditor", { slipId: id });
            notice.show({ text: t("post.copied"), icon: "content-copy" });
        },
    });
    const variant = prominent ? "glass" : "plain";

    return (
        <Row gap={prominent ? "sm" : "xxs"} style={style}>
            <Button
                compact={!prominent}
                variant={prominent ? "filled" : "tonal"}
                icon="content-copy"
                label={t("post.copy")}
                loading={copy.isPending}
                onPress={() => copy.mutate(post.id)}
                style={prominent ? styles.wide : styles.apart}
            />
            <IconButton
                variant={variant}
                icon="share-variant-outline"
                label={t("share.action")}
                onPress={() => share(post)}
            />
            <SafetyMenu variant={variant} post={post} author={post.author} onHidden={onHidden} />
        </Row>
    );
}

const styles = StyleSheet.create({ wide: { flex: 1 }, apart: { marginRight: "auto" } });
