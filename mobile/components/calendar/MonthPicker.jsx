import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout, Row, Text } from "@/components/base";
import { useAccount } from "@/context/account";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { calendarQuery } from "@/interfaces/routes/live";
import { monthRange, monthStart } from "@/utils/calendar";
import DayButton from "./DayButton";
import DayMarks from "./DayMarks";
import MonthGrid from "./MonthGrid";
import { useSlipMarks } from "@/hooks/useSlipMarks";

function Legend({ label, ...marks }) {
    return (
        <Row gap="xs">
            <DayMarks style={styles.key} {...marks} />
            <Text variant="caption" tone="muted">
                {label}
            </Text>
        </Row>
    );
}

function Cell({ day, selected, matchCount, hasSlips, onChoose }) {
    const format = useFormat();
    const hasMatches = matchCount > 0;
    const tone = hasMatches ? "text" : "outline";
    return (
        <DayButton {...{ day, selected, matchCount, hasSlips, onChoose }} style={styles.cell}>
            <Text
                variant={hasMatches || selected ? "strong" : "body"}
                tone={selected ? "onPrimary" : tone}
                maxFontSizeMultiplier={1.3}
            >
                {format.date(day, "dayOfMonth")}
            </Text>
            <DayMarks {...{ hasMatches, hasSlips, selected }} />
        </DayButton>
    );
}

export default function MonthPicker({ day: chosen, onChoose, style }) {
    const { t } = useTranslation("live");
    const { today } = useClock();
    const { signedIn } = useAccount();
    const [month, setMonth] = useState(monthStart(chosen));
    const { data, isError } = useQuery(calendarQuery(monthRange(month)));
    const { slipDays } = useSlipMarks(monthRange(month));
    const matchCounts = new Map(data?.days.map(({ day, matches }) => [day, matches]));
    const renderDay = (day) => (
        <Cell
            day={day}
            selected={day === chosen}
            matchCount={matchCounts.get(day)}
            hasSlips={slipDays.has(day)}
            onChoose={onChoose}
        />
    );

    return (
        <View style={[styles.picker, style]}>
            <MonthGrid month={month} onMonth={setMonth} renderDay={renderDay} />
            {isError && !data && <Callout icon="wifi-off" tone="attention" text={t("calendar.unmarked")} />}
            <Row spread>
                <View>
                    <Legend hasMatches label={t("calendar.matches")} />
                    {signedIn && <Legend hasSlips label={t("filters.onSlips")} />}
                </View>
                <Button compact variant="tonal" label={t("calendar.goToToday")} onPress={() => onChoose(today)} />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: spacing.xs },
    cell: { flexGrow: 1, paddingTop: spacing.xs },
    key: { width: spacing.lg, justifyContent: "center" },
});
