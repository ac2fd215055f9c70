import { FEATURES } from "@novanta/rules/access.js";
import { useTranslation } from "react-i18next";
import { Button, Panel, Row, Text } from "@/components/base";
import { useGate } from "@/hooks/useGate";
import { callHelpline } from "@/utils/helpline";

/** With the input closed nobody can write for help, so the helpline stays within reach here. */
export default function LimitPrompt({ profile: { premium, usage }, style }) {
    const { t } = useTranslation("assistant");
    const gate = useGate();

    return (
        <Panel highlight icon="creation" title={t("limit.title")} style={style}>
            <Text variant="small">
                {t(premium ? "limit.premium" : "limit.free", { limit: FEATURES.assistant.premium })}
            </Text>
            <Row spread wrap gap="xs">
                {!premium && (
                    <Button
                        compact
                        label={t("seePlans")}
                        onPress={() => gate.follow({ reason: "question_limit", details: usage })}
                    />
                )}
                <Button compact variant="text" label={t("helpline")} onPress={callHelpline} />
            </Row>
        </Panel>
    );
}
