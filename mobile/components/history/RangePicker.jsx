import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { alpha, colors, radius } from "@/assets/themes/theme";
import { Button, Chip, ChipRow, Text } from "@/components/base";
import DayButton from "@/components/calendar/DayButton";
import MonthGrid from "@/components/calendar/MonthGrid";
import Sheet from "@/components/modals/Sheet";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { addMonths, monthRange, monthStart } from "@/utils/calendar";
import { rangeText } from "./describe";

const yearOf = (day) => day.slice(0, 4);

const shortcutsOn = (today) => ({
    thisMonth: { from: monthStart(today), to: today },
    lastMonth: monthRange(addMonths(today, -1)),
    season: { from: `${yearOf(addMonths(today, -6))}-07-01`, to: today },
    thisYear: { from: `${yearOf(today)}-01-01`, to: today },
    lastYear: { from: `${yearOf(today) - 1}-01-01`, to: `${yearOf(today) - 1}-12-31` },
});

function Day({ day, from, to, onChoose }) {
    const format = useFormat();
    const isEnd = day === from || day === to;
    const tone = day > useClock().today ? "outline" : "text";
    return (
        <View
            style={[
                styles.day,
                day >= from && day <= to && styles.band,
                day === from && styles.first,
                day === to && styles.last,
            ]}
        >
            <DayButton day={day} selected={isEnd} onChoose={onChoose} style={styles.button}>
                <Text variant={isEnd ? "strong" : "body"} tone={isEnd ? "onPrimary" : tone} maxFontSizeMultiplier={1.3}>
                    {format.date(day, "dayOfMonth")}
                </Text>
            </DayButton>
        </View>
    );
}

/** A sheet where two taps, in either order, mark the ends of a range. One tap is that day alone. */
export default function RangePicker({ range, onChoose, onClose, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const [ends, setEnds] = useState(range ? [range.from, range.to] : []);
    const [month, setMonth] = useState(monthStart(range?.to ?? today));
    const [from, to = from] = ends;
    const mark = (day) => setEnds(ends.length === 1 ? [from, day].sort() : [day]);
    const label = from ? t("range.show", { range: rangeText({ from, to }, { format, today }) }) : t("range.hint");
    const footer = <Button label={label} disabled={!from} onPress={() => onChoose({ from, to })} />;

    return (
        <Sheet visible title={t("range.title")} {...{ onClose, footer, style }}>
            <ChipRow>
                {Object.entries(shortcutsOn(today)).map(([name, days]) => (
                    <Chip key={name} label={t(`range.${name}`)} onPress={() => onChoose(days)} />
                ))}
            </ChipRow>
            <MonthGrid
                month={month}
                onMonth={setMonth}
                renderDay={(day) => <Day {...{ day, from, to }} onChoose={mark} />}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    day: { flexGrow: 1, marginVertical: 1 },
    button: { flexGrow: 1 },
    band: { backgroundColor: alpha(colors.primary, 0.16) },
    first: { borderTopLeftRadius: radius.field, borderBottomLeftRadius: radius.field },
    last: { borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field },
});
