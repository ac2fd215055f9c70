import { parseAmount } from "@novanta/rules/money/amounts.js";
import { parseDecimal } from "@novanta/rules/money/numbers.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Field } from "@/components/base";

const DECIMAL_KEYS = { inputMode: "decimal" };

// The decimal pad has no slash for 17/20 and no minus for a handicap.
const SIGN_KEYS = Platform.select({ ios: { keyboardType: "numbers-and-punctuation" }, android: { inputMode: "tel" } });

const KINDS = {
    odds: { parse: parseOdds, keys: SIGN_KEYS },
    line: { parse: parseDecimal, keys: SIGN_KEYS },
    amount: { parse: parseAmount, keys: DECIMAL_KEYS },
    percent: { parse: parseDecimal, keys: DECIMAL_KEYS },
};

/** A Field for a `kind` of number: odds, line, amount or percent. It objects only once the user has left it. */
export default function NumberField({ kind, value, invalid = false, onFocus, ...field }) {
    const { t } = useTranslation("editor");
    const [typing, setTyping] = useState(false);
    const { parse, keys } = KINDS[kind];
    const isWrong = !typing && value.trim() !== "" && (invalid || parse(value) === null);

    function focus() {
        setTyping(true);
        onFocus?.();
    }

    return (
        <Field
            value={value}
            error={isWrong ? t(`invalid.${kind}`) : null}
            onFocus={focus}
            onBlur={() => setTyping(false)}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="done"
            inputAccessoryViewButtonLabel={t("actions.done")}
            selectTextOnFocus
            maxLength={14}
            {...keys}
            {...field}
        />
    );
}
