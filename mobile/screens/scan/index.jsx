import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SignInPrompt } from "@/components/base";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useDiscardQuestion } from "@/hooks/useDiscardQuestion";
import PasteForm from "./PasteForm";
import Problem from "./Problem";
import Sources from "./Sources";
import Tray from "./Tray";
import { useOpenScan } from "./useOpenScan";
import { useScan } from "./useScan";
import Waiting from "./Waiting";

export default function ScanScreen() {
    const { t } = useTranslation("editor");
    const { signedIn } = useAccount();
    const scan = useScan(useOpenScan());
    const [text, setText] = useState(null);
    const isUnread = scan.images.length > 0 || Boolean(text?.trim());
    useDiscardQuestion(isUnread, { title: t("scan.discardQuestion"), confirmLabel: t("scan.discard") });

    /** Opens the paste form with `nextText`, or closes it with null, and clears the last error. */
    function resetText(nextText) {
        setText(nextText);
        scan.setImages([]);
    }

    function drawStep() {
        if (!signedIn) return <SignInPrompt icon="line-scan" />;
        if (scan.isReading) return <Waiting image={scan.images[0]} onCancel={scan.cancel} />;
        if (scan.images.length > 0) return <Tray scan={scan} />;
        if (text === null)
            return <Sources hasError={Boolean(scan.error)} onPick={scan.pickImages} onPaste={() => resetText("")} />;
        return (
            <PasteForm
                text={text}
                onChange={setText}
                onRead={() => scan.send({ text })}
                onLeave={() => resetText(null)}
            />
        );
    }

    return (
        <Page title={t("scan.title")} actions={null}>
            <Problem error={scan.error} hasPhoto={scan.images.length > 0} />
            {drawStep()}
        </Page>
    );
}
