import { useTranslation } from "react-i18next";
import { SignInPrompt } from "@/components/base";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import Chat from "./Chat";

export default function AssistantScreen() {
    const { t } = useTranslation("assistant");
    const { profile } = useAccount();
    if (profile) return <Chat profile={profile} />;
    return (
        <Page title={t("title")} close actions={null}>
            <SignInPrompt icon="creation" message={t("signIn")} />
        </Page>
    );
}
