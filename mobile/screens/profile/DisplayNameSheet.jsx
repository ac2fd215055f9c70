import { NAME_LENGTH, isDisplayName, tidyDisplayName } from "@novanta/rules/account.js";
import { useTranslation } from "react-i18next";
import NameSheet from "@/components/modals/NameSheet";
import { useAccount } from "@/context/account";

export default function DisplayNameSheet({ current, onClose }) {
    const { t } = useTranslation("account");
    const { updateProfile } = useAccount();

    return (
        <NameSheet
            title={t("name.change")}
            label={t("name.label")}
            hint={t("name.hint")}
            tidy={tidyDisplayName}
            faultOf={(name) => !isDisplayName(name) && t("name.invalid", NAME_LENGTH)}
            onSave={(displayName) => updateProfile({ displayName })}
            maxLength={NAME_LENGTH.max}
            autoCapitalize="words"
            {...{ current, onClose }}
        />
    );
}
