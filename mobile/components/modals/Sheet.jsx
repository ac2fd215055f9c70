import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { FormScroller, IconButton, Row, Text } from "@/components/base";
import { useDialog } from "@/context/dialog";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useStore } from "@/utils/store";
import MessageHost from "./MessageHost";
import Overlay from "./Overlay";

const RISE = 240;
const CLOSING_DRAG = 90;

// Using `Easing` at module level would load Reanimated while the sheet is still closed.
const createSlideAnimation = () => withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) });

function useDragToClose(onClose) {
    const offset = useSharedValue(RISE);
    useEffect(() => offset.set(createSlideAnimation()), [offset]);

    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(spacing.sm)
        .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY }) => {
            offset.set(createSlideAnimation());
            if (translationY > CLOSING_DRAG) onClose();
        });
    return { drag, slide: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })) };
}

function Card({ title, onClose, footer, scroll = true, tall = !scroll, children, style }) {
    const { t } = useTranslation();
    const safeArea = useSafeAreaInsets();
    const paddingBottom = useKeyboardShown() ? 0 : Math.max(safeArea.bottom, spacing.md);
    const { drag, slide } = useDragToClose(onClose);

    return (
        <Animated.View style={[styles.card, tall && styles.fill, { paddingBottom }, slide]}>
            <GestureDetector gesture={drag}>
                <View collapsable={false} style={styles.head}>
                    <View style={styles.grip} />
                    <Row>
                        <Text role="heading" variant="heading" style={styles.fill}>
                            {title}
                        </Text>
                        <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
                    </Row>
                </View>
            </GestureDetector>
            {scroll ? (
                <FormScroller contentContainerStyle={[styles.content, style]}>{children}</FormScroller>
            ) : (
                <View style={[styles.fill, styles.content, style]}>{children}</View>
            )}
            {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
    );
}

/**
 * A bottom sheet, as high as its content. `tall` fixes its height, for content that changes as the user types.
 * With `scroll={false}` the child is a list of its own.
 */
export default function Sheet({ visible, ...card }) {
    // It would otherwise cover a screen that opens over its own, such as the paywall.
    const focused = useIsFocused();
    const { top } = useSafeAreaInsets();
    const isDialogOpen = Boolean(useStore(useDialog().current));
    if (!visible || !focused) return null;
    return (
        <Overlay label={card.title} inert={isDialogOpen} onClose={card.onClose}>
            <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top }]}>
                <Card {...card} />
            </KeyboardAvoidingView>
            <MessageHost inSheet />
        </Overlay>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
    card: {
        width: "100%",
        maxWidth: sizes.column,
        maxHeight: "92%",
        borderTopLeftRadius: radius.bar,
        borderTopRightRadius: radius.bar,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surfaceContainerLow,
    },
    head: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    grip: {
        alignSelf: "center",
        width: 36,
        height: 4,
        borderRadius: radius.pill,
        backgroundColor: colors.outlineVariant,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
