import { useTranslation } from "react-i18next";
import { useGo } from "@/hooks/useGo";
import EmptyState from "./EmptyState";

/** What a guest sees in place of a part that needs an account. */
export default function SignInPrompt({ icon = "account-lock-outline", title, message, style }) {
    const { t } = useTranslation();
    const go = useGo();
    return (
        <EmptyState
            icon={icon}
            title={title ?? t("guest.title")}
            message={message ?? t("guest.message")}
            action={{ label: t("actions.signIn"), onPress: () => go("SignIn") }}
            style={style}
        />
    );
}
