import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { ListRow } from "@/components/base";
import Crop from "./Crop";
import Flag from "./Flag";
import { missingOf } from "./form/rows";
import NumberField from "./NumberField";
import Suggestions from "./Suggestions";

/** Holds the rows of a bet builder within a larger slip, under their one price. `row` is the first of them. */
export default function BuilderFrame({ row, crop, priceRef, onChange, onTake, onViewPhoto, children, style }) {
    const { t } = useTranslation("editor");
    const flagged = missingOf(row).includes("groupOdds");
    const price = (
        <NumberField
            kind="odds"
            label={t("fields.odds")}
            aria-label={t("builder.odds")}
            value={row.groupOdds}
            flagged={flagged}
            onChangeText={(groupOdds) => onChange({ groupOdds })}
            style={styles.price}
        />
    );

    return (
        <View style={[styles.frame, flagged && styles.flagged, style]}>
            {children}
            <View ref={priceRef} collapsable={false} style={styles.foot}>
                {flagged && <Flag row={row} field="groupOdds" />}
                {flagged && crop && <Crop crop={crop} onPress={onViewPhoto} />}
                <ListRow
                    icon="link-variant"
                    title={t("slips:types.builder")}
                    subtitle={t("builder.hint")}
                    trailing={price}
                />
                {flagged && <Suggestions row={row} field="groupOdds" onTake={onTake} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        gap: spacing.xs,
        padding: spacing.xs,
        borderRadius: radius.panel + spacing.xs,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceContainerLow,
    },
    flagged: { borderColor: colors.attention },
    foot: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
    price: { width: 92 },
});
