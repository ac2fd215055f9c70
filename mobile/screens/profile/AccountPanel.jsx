import { useTranslation } from "react-i18next";
import { Divider, ListRow, Panel, Spinner } from "@/components/base";
import { useAccount } from "@/context/account";
import { useDialog } from "@/context/dialog";
import { useNotice } from "@/context/notice";
import { eraseDrafts } from "@/hooks/useDraft";
import { useWrite } from "@/hooks/useWrite";
import { deleteAccount, endSession } from "@/interfaces/routes/account";

export default function AccountPanel({ style }) {
    const { t } = useTranslation("account");
    const { profile, signOut } = useAccount();
    const { confirm } = useDialog();
    const notice = useNotice();

    const deletion = useWrite({
        mutationFn: deleteAccount,
        async onSuccess(_answer, accountId) {
            await signOut();
            await eraseDrafts(accountId);
            notice.show({ tone: "won", text: t("deletion.done") });
        },
    });

    const ask = (subject, options) =>
        confirm({
            title: t(`${subject}.question`),
            message: t(`${subject}.consequence`),
            confirmLabel: t(`${subject}.confirm`),
            ...options,
        });

    async function leave() {
        if (!(await ask("signOut"))) return;
        // The phone forgets its token even when the backend cannot be told.
        endSession().catch(() => {});
        await signOut();
    }

    async function erase() {
        if (await ask("deletion", { destructive: true })) deletion.mutate(profile.id);
    }

    return (
        <Panel style={style}>
            <ListRow icon="logout" title={t("signOut.action")} trailing={null} onPress={leave} />
            <Divider />
            <ListRow
                icon="trash-can-outline"
                tone="lost"
                title={t("deletion.action")}
                trailing={deletion.isPending && <Spinner tone="lost" />}
                disabled={deletion.isPending}
                onPress={erase}
            />
        </Panel>
    );
}
