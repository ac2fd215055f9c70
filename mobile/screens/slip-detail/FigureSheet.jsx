import { isAmount, parseAmount } from "@novanta/rules/money/amounts.js";
import { isOdds, parseOdds } from "@novanta/rules/money/odds.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field, Text } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { useSlipWrite } from "./useSlipWrite";

const KINDS = {
    amount: { parse: parseAmount, accepts: isAmount },
    odds: { parse: parseOdds, accepts: isOdds },
};

/**
 * Asks for one figure that only the bookmaker knows, worded under `figures.<name>`. `save(figure)` gives the changed
 * slip; where there is a `value` already, it may be called with null to take that back.
 */
export default function FigureSheet({ name, kind = "amount", currency, value = null, save, onClose, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const [text, setText] = useState(value === null ? "" : format.number(value, 2));
    const [invalid, setInvalid] = useState(false);
    const write = useSlipWrite(save);
    const send = (figure) => write.mutate(figure, { onSuccess: onClose });

    function submit() {
        const figure = KINDS[kind].parse(text);
        if (KINDS[kind].accepts(figure)) send(figure);
        else setInvalid(true);
    }

    function change(next) {
        setText(next);
        setInvalid(false);
    }

    const footer = (
        <>
            <Button label={t("actions.save")} loading={write.isPending} onPress={submit} />
            {value !== null && (
                <Button
                    variant="text"
                    label={t(`figures.${name}.undo`)}
                    disabled={write.isPending}
                    onPress={() => send(null)}
                />
            )}
        </>
    );

    return (
        <Sheet visible title={t(`figures.${name}.title`)} {...{ footer, onClose, style }}>
            <Text tone="muted">{t(`figures.${name}.message`)}</Text>
            <Field
                autoFocus
                selectTextOnFocus
                label={t(`figures.${kind}`, { currency })}
                inputMode="decimal"
                maxLength={16}
                value={text}
                error={invalid ? t(`figures.${kind}Invalid`) : undefined}
                onChangeText={change}
                onSubmitEditing={submit}
            />
        </Sheet>
    );
}
