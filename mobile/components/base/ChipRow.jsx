import { createContext, useCallback, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";

/** Provides `scrollToChip(layout)` to the chips of a ChipRow. Null outside one. */
export const ChipRowContext = createContext(null);

/** A horizontally scrolling row of chips that spans the page. It scrolls a selected chip fully into view. */
export default function ChipRow({ children, style }) {
    const scrollRef = useRef(null);
    const viewport = useRef({ offset: 0, width: 0 });
    const selectedLayout = useRef(null);

    const scrollToChip = useCallback((layout) => {
        selectedLayout.current = layout;
        const { offset, width } = viewport.current;
        if (!layout || width === 0) return;
        const minOffset = layout.x + layout.width + spacing.gutter - width;
        const maxOffset = layout.x - spacing.gutter;
        const x = Math.min(Math.max(offset, minOffset), maxOffset);
        if (x !== offset) scrollRef.current?.scrollTo({ x });
    }, []);

    // The order of layout events is unspecified, so a chip's can precede this one.
    function handleLayout({ nativeEvent }) {
        viewport.current.width = nativeEvent.layout.width;
        scrollToChip(selectedLayout.current);
    }

    function handleScroll({ nativeEvent }) {
        viewport.current.offset = nativeEvent.contentOffset.x;
    }

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={handleLayout}
            onScroll={handleScroll}
            style={[styles.row, style]}
            contentContainerStyle={styles.chips}
        >
            <ChipRowContext value={scrollToChip}>{children}</ChipRowContext>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
