import { TRIAL_DAYS } from "@novanta/rules/access.js";
import { EMAIL_MAX_LENGTH, isEmail, tidyEmail } from "@novanta/rules/account.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, CheckRow, Field, ListRow, Panel, Text } from "@/components/base";
import BrandHeading from "@/components/entities/BrandHeading";
import Disclaimer from "@/components/entities/Disclaimer";
import Page from "@/components/navigation/Page";
import { wordError } from "@/utils/i18n";
import Problem from "./Problem";
import { useCodeRequest } from "./useCodeRequest";

const PERK_ICONS = { scan: "line-scan", live: "lightning-bolt", trial: "creation" };

export default function AddressStep({ lastEmail, linkError, onSent }) {
    const { t } = useTranslation("account");
    const [typed, setTyped] = useState(lastEmail);
    const [adult, setAdult] = useState(Boolean(lastEmail));
    const [tried, setTried] = useState(false);
    const { send, sending, failure } = useCodeRequest(onSent);
    const email = tidyEmail(typed);

    function submit() {
        setTried(true);
        if (isEmail(email) && adult && !sending) send(email);
    }

    return (
        <Page close actions={null}>
            <BrandHeading title={t("signIn.title")}>
                <Text tone="muted" align="center">
                    {t("signIn.subtitle")}
                </Text>
            </BrandHeading>
            <Panel style={styles.form}>
                <Field
                    label={t("signIn.email")}
                    placeholder={t("signIn.emailExample")}
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={submit}
                    error={tried && !isEmail(email) ? t("signIn.emailInvalid") : null}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                    maxLength={EMAIL_MAX_LENGTH}
                />
                <CheckRow title={t("signIn.adult")} checked={adult} onChange={setAdult} style={styles.adult} />
                <Problem text={tried && !adult && t("signIn.adultsOnly")} />
                <Problem text={failure ?? (linkError && wordError(linkError))} />
                <Button label={t("signIn.send")} loading={sending} onPress={submit} />
            </Panel>
            {Object.entries(PERK_ICONS).map(([perk, icon]) => (
                <ListRow
                    key={perk}
                    icon={icon}
                    title={t(`signIn.perks.${perk}.title`, { days: TRIAL_DAYS })}
                    subtitle={t(`signIn.perks.${perk}.detail`)}
                    style={styles.perk}
                />
            ))}
            <Disclaimer lead={t("signIn.agreement")} style={styles.smallPrint} />
        </Page>
    );
}

const styles = StyleSheet.create({
    form: { marginVertical: spacing.sm },
    adult: { paddingHorizontal: spacing.xs },
    perk: { paddingHorizontal: spacing.lg },
    smallPrint: { marginTop: "auto", paddingTop: spacing.sm },
});
