import { parseOdds } from "@novanta/rules/money/odds.js";
import { amountInput } from "@novanta/rules/slips/input.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "@/components/base";
import NumberField from "@/components/editor/NumberField";
import Sheet from "@/components/modals/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { useSlipWrite } from "./useSlipWrite";

const PARSERS = { amount: (text) => amountInput.safeParse(text).data ?? null, odds: parseOdds };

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
        const figure = PARSERS[kind](text);
        if (figure === null) setInvalid(true);
        else send(figure);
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
            <NumberField
                autoFocus
                kind={kind}
                label={t(`figures.${kind}`, { currency })}
                value={text}
                error={invalid ? t(`figures.${kind}Invalid`) : null}
                onChangeText={change}
                onSubmitEditing={submit}
            />
        </Sheet>
    );
}
