import { useTranslation } from "react-i18next";
import { Chip, Divider, Panel, SwitchRow, Text } from "@/components/base";
import ChipWrap from "@/components/editor/ChipWrap";
import { chosenSizes, coversOf, formatSystemSize, sizesOf, stakeFieldOf } from "@/components/editor/form/draft";
import NumberField from "@/components/editor/NumberField";
import { useFormat } from "@/hooks/useFormat";
import { toggled } from "@/utils/lists";

/** A system's sizes, the named covers that fit it, and with several sizes how the stake is shared. */
export default function SystemPanel({ draft, review, currency, onChange, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const sizes = sizesOf(draft);
    const ks = chosenSizes(draft);
    const stakeField = stakeFieldOf(draft);
    const count = sizes.reduce((sum, { chosen, combinations }) => sum + (chosen ? combinations : 0), 0);

    return (
        <Panel
            title={t("system.title")}
            tone={ks.length === 0 ? "attention" : null}
            note={t("system.count", { count, number: format.number(count) })}
            style={style}
        >
            <ChipWrap>
                {sizes.map(({ k, chosen }) => (
                    <Chip
                        key={k}
                        label={formatSystemSize(draft, k)}
                        icon={chosen ? "check" : null}
                        selected={chosen}
                        onPress={() => onChange({ sizes: toggled(ks, k) })}
                    />
                ))}
                {coversOf(draft).map((cover) => (
                    <Chip
                        key={cover.name}
                        label={cover.name}
                        selected={stakeField === "unitStake" && String(cover.sizes) === String(ks)}
                        onPress={() => onChange({ sizes: cover.sizes, sizeStakes: null })}
                    />
                ))}
            </ChipWrap>
            <Text variant="small" tone="muted">
                {t("system.hint")}
            </Text>
            {stakeField !== "stake" && (
                <>
                    <Divider />
                    <SwitchRow
                        title={t("system.ownStakes")}
                        subtitle={`${t("system.total")} ${format.money(review.stake, currency)}`}
                        value={stakeField === "sizeStakes"}
                        onValueChange={(apart) => onChange({ sizeStakes: apart ? {} : null })}
                    />
                </>
            )}
            {stakeField === "sizeStakes" &&
                ks.map((k) => (
                    <NumberField
                        key={k}
                        kind="amount"
                        label={t("system.sizeStake", { size: formatSystemSize(draft, k) })}
                        prefix={format.currency(currency)}
                        value={draft.sizeStakes[k] ?? ""}
                        flagged={!draft.sizeStakes[k]}
                        onChangeText={(text) => onChange({ sizeStakes: { ...draft.sizeStakes, [k]: text } })}
                    />
                ))}
        </Panel>
    );
}
