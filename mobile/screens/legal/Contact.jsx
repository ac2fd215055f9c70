import { useQuery } from "@tanstack/react-query";
import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ListRow, Panel, QueryView, Skeleton, Text } from "@/components/base";
import { useNotice } from "@/context/notice";
import { operatorQuery } from "@/interfaces/routes/account";

export default function Contact({ style }) {
    const { t } = useTranslation("account");
    const notice = useNotice();

    async function copy(email) {
        await Clipboard.setStringAsync(email);
        notice.show({ text: t("legal.contact.copied") });
    }

    // A phone may have no mail app.
    const writeTo = (email) => Linking.openURL(`mailto:${email}`).catch(() => copy(email));

    return (
        <Panel title={t("legal.contact.title")} style={style}>
            <QueryView query={useQuery(operatorQuery)} skeleton={<Skeleton height={92} />}>
                {({ name, email }) => (
                    <>
                        <Text selectable tone="muted">
                            {t("legal.contact.text", { name })}
                        </Text>
                        <ListRow role="link" icon="email-outline" title={email} onPress={() => writeTo(email)} />
                    </>
                )}
            </QueryView>
        </Panel>
    );
}
