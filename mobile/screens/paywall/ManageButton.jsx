import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/base";

const STORE_PAGES = {
    app_store: "https://apps.apple.com/account/subscriptions",
    google_play: "https://play.google.com/store/account/subscriptions",
};

/** Only the store that sold a subscription can change or cancel it. */
export default function ManageButton({ subscription, ...button }) {
    const { t } = useTranslation("billing");
    if (!subscription) return null;
    const open = () => Linking.openURL(STORE_PAGES[subscription.store]);
    return (
        <Button
            variant="outlined"
            role="link"
            icon="open-in-new"
            label={t(`manage.${subscription.store}`)}
            onPress={open}
            {...button}
        />
    );
}
