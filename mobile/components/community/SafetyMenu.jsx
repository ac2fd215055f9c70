import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, ListRow } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useAccount } from "@/context/account";
import { useDialog } from "@/context/dialog";
import { reportAuthor, reportPost, setBlocked } from "@/interfaces/routes/community";
import ReportForm from "./ReportForm";
import { useCommunityWrite } from "./useCommunityWrite";

function BlockRow({ author: { id, displayName: name }, onDone }) {
    const { t } = useTranslation("community");
    const { confirm } = useDialog();
    const block = useCommunityWrite(() => setBlocked(id, true), { done: t("block.done", { name }), onDone });

    async function ask() {
        const question = { title: t("block.question", { name }), message: t("block.consequence") };
        if (await confirm({ ...question, confirmLabel: t("block.confirm"), destructive: true })) block.mutate();
    }

    return <ListRow icon="cancel" tone="lost" title={t("block.action", { name })} trailing={null} onPress={ask} />;
}

/** Report and block, for a post, its author or both. `onHidden` follows whatever takes them out of the reader's view. */
export default function SafetyMenu({ post, author, variant, onHidden, style }) {
    const { t } = useTranslation("community");
    const { profile } = useAccount();
    const [step, setStep] = useState(null);
    if ((author?.id ?? post.curatorId) === profile?.id) return null;

    const close = () => setStep(null);
    function hide() {
        close();
        onHidden?.();
    }

    const steps = {
        menu: (
            <>
                {post && <ListRow icon="flag-outline" title={t("safety.post")} onPress={() => setStep("post")} />}
                {author && (
                    <>
                        <ListRow
                            icon="account-alert-outline"
                            title={t("safety.author")}
                            onPress={() => setStep("author")}
                        />
                        <BlockRow author={author} onDone={hide} />
                    </>
                )}
            </>
        ),
        post: <ReportForm hint={t("report.postHint")} send={(reason) => reportPost(post.id, reason)} onDone={hide} />,
        author: (
            <ReportForm
                hint={t("report.authorHint")}
                send={(reason) => reportAuthor(author.id, reason)}
                onDone={close}
            />
        ),
    };

    return (
        <>
            <IconButton
                variant={variant}
                icon="dots-horizontal"
                label={t("safety.menu")}
                onPress={() => setStep("menu")}
                style={style}
            />
            {step && (
                <Sheet visible title={t(`safety.${step}`)} onClose={close}>
                    {steps[step]}
                </Sheet>
            )}
        </>
    );
}
