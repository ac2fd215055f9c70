import { MARKETS, MARKET_GROUPS } from "@novanta/rules/markets/table.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { SearchField, Text } from "@/components/base";
import { POPULAR_BETS, findMarkets } from "../form/choices";
import { onOwnMarket } from "../form/edits";
import BetTiles from "./BetTiles";
import KeepWords from "./KeepWords";
import PickerList from "./PickerList";
import Tiles from "./Tiles";

function Section({ title, children }) {
    return (
        <View>
            <Text role="heading" aria-level={2} variant="label" tone="primary" style={styles.heading}>
                {title}
            </Text>
            {children}
        </View>
    );
}

export default function MarketIndex({ row, onOpen, onChoose, style }) {
    const { t, i18n } = useTranslation("editor");
    const { language } = i18n;
    const [text, setText] = useState((row.market === "other" && row.pick) || "");
    const tileOf = (base) => ({ label: MARKETS[base].label[language], onPress: () => onOpen(base) });

    return (
        <>
            <SearchField label={t("pickers.market.search")} value={text} onChangeText={setText} maxLength={300} />
            <PickerList style={style}>
                {!text && (
                    <Section title={t("pickers.market.popular")}>
                        {POPULAR_BETS.map((bets) => (
                            <BetTiles key={bets[0].market} {...{ row, bets, onChoose }} />
                        ))}
                    </Section>
                )}
                {findMarkets(text, language).map(({ group, bases }) => (
                    <Section key={group} title={MARKET_GROUPS[group][language]}>
                        <Tiles columns={2} tiles={bases.map(tileOf)} />
                    </Section>
                ))}
                <KeepWords text={text} consequence={t("own.settle")} onKeep={(words) => onChoose(onOwnMarket(words))} />
            </PickerList>
        </>
    );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: spacing.xs } });
