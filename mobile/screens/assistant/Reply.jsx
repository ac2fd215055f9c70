import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Chip, Row, Text } from "@/components/base";
import { useGate } from "@/hooks/useGate";
import { callHelpline } from "@/utils/helpline";
import Bubble from "./Bubble";
import ReplyFooter from "./ReplyFooter";
import ReplyCard from "./cards/ReplyCard";

const TONES = { care: "info" };

function ReplyText({ text, emphasis }) {
    const at = emphasis ? text.indexOf(emphasis) : -1;
    if (at < 0) return <Text selectable>{text}</Text>;
    return (
        <Text selectable>
            {text.slice(0, at)}
            <Text variant="strong">{emphasis}</Text>
            {text.slice(at + emphasis.length)}
        </Text>
    );
}

/** A reply's controls speak its own language. Its choices can be tapped only while `onAsk` is given. */
export default function Reply({ reply, onAsk, style }) {
    const { kind, language, cards, choices, lock } = reply;
    const { t } = useTranslation("assistant", { lng: language });
    const gate = useGate();

    return (
        <Bubble tone={TONES[kind]} highlight={kind === "locked"} lang={language} style={style}>
            <ReplyText {...reply} />
            {cards.map((card, at) => (
                <ReplyCard key={at} card={card} language={language} />
            ))}
            {choices.length > 0 && (
                <Row wrap style={styles.choices}>
                    {choices.map(({ id, label, text }) => (
                        <Chip
                            key={id ?? label}
                            label={label}
                            disabled={!onAsk}
                            onPress={() => onAsk(text, id)}
                            style={styles.choice}
                        />
                    ))}
                </Row>
            )}
            {lock && !gate.allows("leaderboards") ? (
                <Button
                    compact
                    icon="crown-outline"
                    label={t("seePlans")}
                    onPress={() => gate.follow({ reason: lock.reason, details: lock })}
                    style={styles.action}
                />
            ) : null}
            {kind === "care" && (
                <Button
                    compact
                    variant="outlined"
                    icon="phone-outline"
                    label={t("callHelpline")}
                    onPress={callHelpline}
                    style={styles.action}
                />
            )}
            <ReplyFooter reply={reply} />
        </Bubble>
    );
}

const styles = StyleSheet.create({
    choices: { rowGap: 0 },
    choice: { maxWidth: "100%" },
    action: { alignSelf: "flex-start" },
});
