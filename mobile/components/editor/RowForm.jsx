import { parseMarket } from "@novanta/rules/markets/codes.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Badge, Button, Chip, IconButton, Panel, Row } from "@/components/base";
import ChipWrap from "./ChipWrap";
import Flag from "./Flag";
import { hasNormalTimeOffer } from "./form/suggestions";
import PrintedRow from "./PrintedRow";
import RowFields from "./RowFields";
import Suggestions from "./Suggestions";

/** An open row. `actions` are those that `useRowEditing` gives for it. */
export default function RowForm({ row, missing, slipType, crop, focus, actions, onViewPhoto, style }) {
    const { t } = useTranslation("editor");
    const [needed] = missing;
    const priced = slipType !== "builder" && !row.group;
    // The offered price stays while the user types another, so that the odds field below it does not move.
    const suggestedField = needed ?? (priced && row.reading?.offers.odds && !hasNormalTimeOffer(row) ? "odds" : null);

    const toggle = (field) => ({ selected: row[field], onPress: () => actions.change({ [field]: !row[field] }) });
    const options = [
        parseMarket(row.market)?.player && {
            label: t("row.substitute"),
            icon: "swap-vertical",
            ...toggle("withSubstitute"),
        },
        slipType === "system" && { label: t("row.banker"), icon: "pin-outline", ...toggle("banker") },
        actions.toggleBuilder && {
            label: t("row.inBuilder"),
            icon: "link-variant",
            selected: Boolean(row.group),
            onPress: actions.toggleBuilder,
        },
    ].filter(Boolean);

    return (
        <Panel tone={needed && "attention"} style={style}>
            <Row gap="xxs" style={styles.head}>
                {needed ? (
                    <Flag row={row} field={needed} style={styles.state} />
                ) : (
                    <Row spread style={styles.state}>
                        <Badge icon="check" tone="won" label={t("row.ready")} />
                        <Button compact variant="text" label={t("actions.done")} onPress={actions.fold} />
                    </Row>
                )}
                <IconButton
                    icon="trash-can-outline"
                    variant="plain"
                    tone="muted"
                    label={t("row.remove")}
                    onPress={actions.remove}
                />
            </Row>
            <PrintedRow row={row} crop={crop} onPress={onViewPhoto} />
            <Suggestions row={row} field={suggestedField} onTake={actions.take} />
            <RowFields
                {...{ row, missing, priced, focus }}
                onPick={actions.pick}
                onChange={actions.change}
                onFocus={actions.unfold}
                onSubmit={actions.submit}
            />
            {options.length > 0 && (
                <ChipWrap style={styles.options}>
                    {options.map((option) => (
                        <Chip key={option.label} {...option} icon={option.selected ? "check" : option.icon} />
                    ))}
                </ChipWrap>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    head: { marginTop: -spacing.xs, marginBottom: -spacing.xxs, marginRight: -spacing.sm },
    state: { flex: 1 },
    options: { marginVertical: -spacing.xs },
});
