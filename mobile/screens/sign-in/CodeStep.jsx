import { CODE_LENGTH, CODE_MINUTES } from "@novanta/rules/account.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Text } from "@/components/base";
import BrandHeading from "@/components/entities/BrandHeading";
import Page from "@/components/navigation/Page";
import { useNotice } from "@/context/notice";
import { haptics } from "@/utils/haptics";
import { wordError } from "@/utils/i18n";
import CodeBoxes from "./CodeBoxes";
import Problem from "./Problem";
import { useCodeRequest } from "./useCodeRequest";
import { useVerification } from "./useVerification";

// A new code replaces the last, so the first mail gets time to arrive.
const RESEND_SECONDS = 30;

function useCountdown(from) {
    const [left, setLeft] = useState(from);
    useEffect(() => {
        if (left === 0) return;
        const timer = setTimeout(() => setLeft(left - 1), 1000);
        return () => clearTimeout(timer);
    }, [left]);
    return [left, setLeft];
}

export default function CodeStep({ email, linkError, onChangeAddress }) {
    const { t } = useTranslation("account");
    const notice = useNotice();
    const [code, setCode] = useState("");
    const [wait, setWait] = useCountdown(RESEND_SECONDS);

    const verification = useVerification({
        onError({ status, reason }) {
            haptics.failure();
            const refused = status >= 400 && status < 500;
            if (refused) setCode("");
            if (refused && reason !== "wrong_code") setWait(0);
        },
    });

    const resend = useCodeRequest(() => {
        verification.reset();
        setCode("");
        setWait(RESEND_SECONDS);
        notice.show({ tone: "won", text: t("code.resent") });
    });

    function enter(digits) {
        if (verification.isPending) return;
        setCode(digits);
        verification.reset();
        if (digits.length === CODE_LENGTH) verification.mutate({ email, code: digits });
    }

    const error = verification.error ?? linkError;
    return (
        <Page actions={null} onBack={onChangeAddress}>
            <BrandHeading title={t("code.title")}>
                <View style={styles.sentTo}>
                    <Text tone="muted" align="center">
                        {t("code.sentTo", { digits: CODE_LENGTH })}
                    </Text>
                    <Text variant="strong" align="center">
                        {email}
                    </Text>
                </View>
            </BrandHeading>
            <CodeBoxes
                label={t("code.label")}
                value={code}
                onChange={enter}
                invalid={verification.isError && !code}
                style={styles.boxes}
            />
            <Problem text={resend.failure ?? (error && wordError(error))} />
            <Button
                label={t("code.confirm")}
                disabled={code.length < CODE_LENGTH}
                loading={verification.isPending}
                onPress={() => enter(code)}
            />
            <View>
                <Button
                    variant="text"
                    label={wait > 0 ? t("code.resendIn", { seconds: wait }) : t("code.resend")}
                    disabled={wait > 0}
                    loading={resend.sending}
                    onPress={() => resend.send(email)}
                />
                <Button variant="text" label={t("code.changeAddress")} onPress={onChangeAddress} />
            </View>
            <Text variant="small" tone="muted" align="center">
                {t("code.hint", { minutes: CODE_MINUTES })}
            </Text>
        </Page>
    );
}

const styles = StyleSheet.create({ sentTo: { alignSelf: "stretch" }, boxes: { marginVertical: spacing.sm } });
