import { parseMarket } from "@novanta/rules/markets/codes.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Field, Row } from "@/components/base";
import { typedBet } from "../form/choices";

const EXAMPLES = { correct_score: "5-1", multigoal: "2-7", combo: "1+gg+over" };

/** A field for the markets that have more picks than a grid can hold. */
export default function TypedPick({ code, ownLine, onChoose, style }) {
    const { t } = useTranslation("editor");
    const [text, setText] = useState("");
    const example = EXAMPLES[parseMarket(code).base];
    if (!example) return null;
    const bet = typedBet(code, text, ownLine);

    return (
        <Row align="flex-start" style={style}>
            <Field
                label={t("pickers.market.otherPick")}
                hint={t("pickers.market.example", { example })}
                value={text}
                onChangeText={setText}
                onSubmitEditing={() => bet && onChoose(bet)}
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={40}
                style={styles.field}
            />
            <Button variant="tonal" label={t("actions.ok")} disabled={!bet} onPress={() => onChoose(bet)} />
        </Row>
    );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
