import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useGate } from "@/hooks/useGate";
import Teaser from "./Teaser";

/** The teaser of a `feature` that this visitor lacks: it leads a guest to sign in, and a free account to the plans. */
export default function AccessTeaser({ feature, subject = feature, picture, style }) {
    const { t } = useTranslation();
    const { signedIn } = useAccount();
    const { demand } = useGate();
    const [label, note] = signedIn
        ? [t("premium.seePlans"), t("premium.partOf")]
        : [t("actions.signIn"), t("guest.message")];

    return <Teaser action={{ label, onPress: () => demand(feature) }} {...{ subject, note, picture, style }} />;
}
