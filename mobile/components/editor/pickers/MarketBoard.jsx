import { marketCode, parseMarket } from "@novanta/rules/markets/codes.js";
import { SCOPE_LABELS, sideName } from "@novanta/rules/markets/labels.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, Row, Text } from "@/components/base";
import ChipWrap from "../ChipWrap";
import { betGrid } from "../form/choices";
import { betOf } from "../form/rows";
import BetTiles from "./BetTiles";
import PickerList from "./PickerList";
import TypedPick from "./TypedPick";

/** One market's scopes and bets. `onOpen` gets the code of another scope, or null for the list of markets. */
export default function MarketBoard({ row, code, onOpen, onChoose, style }) {
    const { t, i18n } = useTranslation("editor");
    const { language } = i18n;
    const market = parseMarket(code);
    const ownLine = code === row.market ? betOf(row).line : null;

    const halfLabel = (half) => SCOPE_LABELS[half ?? "match"][language];
    const teamLabel = (side) => (side ? sideName(row, side, language) : t("pickers.market.bothTeams"));
    const scopes = (scope, values, labelOf) => (
        <ChipWrap>
            {[null, ...values].map((value) => (
                <Chip
                    key={String(value)}
                    label={labelOf(value)}
                    selected={market[scope] === value}
                    onPress={() => onOpen(marketCode({ ...market, [scope]: value }))}
                />
            ))}
        </ChipWrap>
    );

    return (
        <>
            <Row>
                <Text role="heading" aria-level={2} variant="figure" tone="primary" style={styles.title}>
                    {market.label[language]}
                </Text>
                <Chip icon="view-grid-outline" label={t("pickers.market.all")} onPress={() => onOpen(null)} />
            </Row>
            <PickerList style={style}>
                {market.byHalf && scopes("half", ["1h", "2h"], halfLabel)}
                {market.byTeam && scopes("team", SIDES, teamLabel)}
                <BetTiles row={row} {...betGrid(code, ownLine)} onChoose={onChoose} />
                <TypedPick {...{ code, ownLine, onChoose }} />
                {market.line && (
                    <Text variant="small" tone="muted" align="center">
                        {market.base === "handicap" ? t("pickers.market.homeLine") : t("pickers.market.otherLine")}
                    </Text>
                )}
            </PickerList>
        </>
    );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
