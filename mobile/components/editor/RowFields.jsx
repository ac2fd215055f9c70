import { parseMarket } from "@novanta/rules/markets/codes.js";
import { marketLabel, pickLabel } from "@novanta/rules/markets/labels.js";
import { needsLine } from "@novanta/rules/markets/lines.js";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { PickerField, Row } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { eventWords } from "./matchWords";
import NumberField from "./NumberField";

// A phone raises no keyboard while a sheet or a screen is still moving.
const FOCUS_DELAY_MS = Platform.OS === "web" ? 0 : 400;

function useFocusOn(field, request) {
    const input = useRef(null);
    useEffect(() => {
        if (request?.field !== field) return;
        const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
        return () => clearTimeout(timer);
    }, [field, request]);
    return input;
}

function marketWords({ market: code, pick }, language) {
    const market = parseMarket(code);
    if (!market?.settle) return market && pick;
    const picked = pick && market.picks.length > 1 && pickLabel(code, pick, language);
    return [marketLabel(code, language), picked].filter(Boolean).join(" · ");
}

/** A row's fields, with the `missing` ones outlined. `focus` is `{ field }`, and each new one moves the caret. */
export default function RowFields({ row, missing, priced, focus, onPick, onChange, onFocus, onSubmit, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const lineInput = useFocusOn("line", focus);
    const oddsInput = useFocusOn("odds", focus);
    const market = parseMarket(row.market);
    const lineName = market?.base === "scorer" ? t("fields.goals") : t("fields.line");
    const hasLine = needsLine(row.market, row.pick);

    const picker = (field, ...others) => ({
        label: t(`fields.${field}`),
        placeholder: t("fields.choose"),
        flagged: [field, ...others].some((each) => missing.includes(each)),
        onPress: () => onPick(field),
    });
    const number = (field) => ({
        kind: field,
        label: t(`fields.${field}`),
        value: row[field],
        flagged: missing.includes(field),
        invalid: missing.includes(field),
        onChangeText: (text) => onChange({ [field]: text }),
        onSubmitEditing: onSubmit,
        onFocus,
        style: styles.number,
    });

    return (
        <View style={[styles.fields, style]}>
            <PickerField {...picker("matchId")} value={eventWords(row, format)} />
            {market?.player && <PickerField {...picker("playerId")} value={row.playerName} />}
            <Row wrap align="flex-start">
                <PickerField
                    {...picker("market", "pick")}
                    value={marketWords(row, format.language)}
                    style={styles.market}
                />
                {(hasLine || priced) && (
                    <Row align="flex-start" style={hasLine && priced ? styles.twoNumbers : styles.oneNumber}>
                        {hasLine && <NumberField ref={lineInput} {...number("line")} label={lineName} />}
                        {priced && <NumberField ref={oddsInput} {...number("odds")} />}
                    </Row>
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.sm },
    market: { flexGrow: 20, flexBasis: 160 },
    oneNumber: { flexGrow: 1, flexBasis: 92 },
    twoNumbers: { flexGrow: 1, flexBasis: 156 },
    number: { flex: 1 },
});
