import { parseAmount } from "@novanta/rules/money/amounts.js";
import { parseDecimal } from "@novanta/rules/money/numbers.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Field } from "@/components/base";

// react-native-web implements `selectTextOnFocus` with a timer, which also selects digits typed before it fires.
const HAS_NATIVE_SELECT_ON_FOCUS = Platform.OS !== "web";

const DECIMAL_KEYS = { inputMode: "decimal" };

// The decimal pad has no slash for 17/20 and no minus for a handicap.
const SIGN_KEYS = Platform.select({ ios: { keyboardType: "numbers-and-punctuation" }, android: { inputMode: "tel" } });

const KINDS = {
    odds: { parse: parseOdds, keys: SIGN_KEYS },
    line: { parse: parseDecimal, keys: SIGN_KEYS },
    amount: { parse: parseAmount, keys: DECIMAL_KEYS },
    percent: { parse: parseDecimal, keys: DECIMAL_KEYS },
};

/** A Field for a `kind` of number: odds, line, amount or percent. It shows a validation error only after blur. */
export default function NumberField({ kind, value, invalid = false, onFocus, ...field }) {
    const { t } = useTranslation("editor");
    const [typing, setTyping] = useState(false);
    const { parse, keys } = KINDS[kind];
    const hasError = !typing && value.trim() !== "" && (invalid || parse(value) === null);

    function handleFocus(event) {
        if (!HAS_NATIVE_SELECT_ON_FOCUS) event.target.select();
        setTyping(true);
        onFocus?.();
    }

    return (
        <Field
            value={value}
            error={hasError ? t(`invalid.${kind}`) : null}
            onFocus={handleFocus}
            onBlur={() => setTyping(false)}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="done"
            inputAccessoryViewButtonLabel={t("actions.done")}
            selectTextOnFocus={HAS_NATIVE_SELECT_ON_FOCUS}
            maxLength={14}
            {...keys}
            {...field}
        />
    );
}
