import { useTranslation } from "react-i18next";
import { Button, Icon, IconButton, Row, Text } from "@/components/base";
import { useCommunityWrite } from "@/components/community/useCommunityWrite";
import { useKickedOff } from "@/components/community/useKickedOff";
import { useDialog } from "@/context/dialog";
import { useGo } from "@/hooks/useGo";
import { deletePick } from "@/interfaces/routes/community";

export default function PickActions({ post, style }) {
    const { t } = useTranslation("community");
    const { confirm } = useDialog();
    const go = useGo();
    const locked = useKickedOff(post);
    const deletion = useCommunityWrite(deletePick, { done: t("curator.deleted") });

    async function askToDelete() {
        const question = { title: t("curator.deleteQuestion"), message: t("curator.deleteConsequence") };
        if (await confirm({ ...question, confirmLabel: t("actions.delete"), destructive: true }))
            deletion.mutate(post.id);
    }

    return locked ? (
        <Row gap="xs" style={style}>
            <Icon name="lock-outline" size={16} tone="muted" />
            <Text variant="small" tone="muted">
                {t("curator.locked")}
            </Text>
        </Row>
    ) : (
        <Row spread style={style}>
            <Button
                compact
                variant="tonal"
                icon="pencil-outline"
                label={t("actions.edit")}
                onPress={() => go("PickEditor", { pickId: post.id })}
            />
            <IconButton
                variant="plain"
                icon="trash-can-outline"
                tone="lost"
                label={t("actions.delete")}
                disabled={deletion.isPending}
                onPress={askToDelete}
            />
        </Row>
    );
}
