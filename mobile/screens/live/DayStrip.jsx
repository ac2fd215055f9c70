import { memo, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import { useDeferredMount } from "@/hooks/useDeferredMount";
import { useFormat } from "@/hooks/useFormat";
import DayButton from "@/components/calendar/DayButton";

const GAP = 5;
const WIDE_MIN_WIDTH = 420;
const VISIBLE_DAY_COUNTS = { narrow: 5, wide: 7 };

const Day = memo(function Day({ day, selected, hasSlips, onChoose }) {
    const format = useFormat();
    return (
        <DayButton {...{ day, selected, hasSlips, onChoose }} style={styles.day}>
            <Text variant="tiny" tone={selected ? "onPrimary" : "muted"} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {format.weekday(day)}
            </Text>
            <Text variant="figure" tone={selected ? "onPrimary" : "text"} maxFontSizeMultiplier={1.3}>
                {format.date(day, "dayOfMonth")}
            </Text>
            {hasSlips && <View style={[styles.slipMark, selected && styles.onSelected]} />}
        </DayButton>
    );
});

function DayStrip({ days, day: selectedDay, slipDays, onChoose, style }) {
    const scroller = useRef(null);
    const centred = useRef(null);
    const [width, setWidth] = useState(0);
    const rendersOffscreenDays = useDeferredMount();
    const visibleCount = width > WIDE_MIN_WIDTH ? VISIBLE_DAY_COUNTS.wide : VISIBLE_DAY_COUNTS.narrow;
    const step = (width + GAP) / visibleCount;
    const selectedIndex = days.indexOf(selectedDay);
    const offset = (selectedIndex - (visibleCount - 1) / 2) * step;

    useEffect(() => {
        scroller.current.scrollTo({ x: offset, animated: centred.current === days });
        if (width > 0) centred.current = days;
    }, [days, offset, width]);

    function renderDay(day, index) {
        const isOffscreen = Math.abs(index - selectedIndex) > VISIBLE_DAY_COUNTS.wide / 2;
        if (isOffscreen && !rendersOffscreenDays) return <View key={day} style={styles.placeholder} />;
        return (
            <Day key={day} day={day} selected={day === selectedDay} hasSlips={slipDays.has(day)} onChoose={onChoose} />
        );
    }

    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={step}
            decelerationRate="fast"
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
            onContentSizeChange={() => scroller.current?.scrollTo({ x: offset, animated: false })}
            style={[styles.strip, width === 0 && styles.unmeasured, style]}
            contentContainerStyle={[styles.days, { width: days.length * step - GAP }]}
        >
            {days.map(renderDay)}
        </ScrollView>
    );
}

export default memo(DayStrip);

const styles = StyleSheet.create({
    strip: { flex: 1 },
    unmeasured: { opacity: 0 },
    days: { gap: GAP },
    day: { flex: 1, minHeight: sizes.button, backgroundColor: colors.glass },
    placeholder: { flex: 1, borderWidth: 1, borderColor: "transparent" },
    slipMark: {
        position: "absolute",
        bottom: spacing.xxs,
        width: spacing.md,
        height: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.info,
    },
    onSelected: { backgroundColor: colors.onPrimary },
});
