import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "@/assets/themes/theme";
import FormScroller from "@/components/base/FormScroller";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { usePageInsets } from "@/hooks/usePageInsets";
import Backdrop from "./Backdrop";
import TopBar from "./TopBar";

/**
 * The shell of every screen. `header` stays under the top bar, `footer` stays above the keyboard, and `floating`
 * hovers at the bottom right. With `scroll={false}` the child is a list that takes its padding from `usePageInsets`.
 * Other props go to the top bar.
 */
export default function Page({ header, footer, floating, scroll = true, scrollRef, children, style, ...topBar }) {
    const safeArea = useSafeAreaInsets();
    const insets = usePageInsets({ floating: Boolean(floating) });
    const bottom = useKeyboardShown() ? spacing.md : insets.bottom;

    return (
        <View style={styles.fill}>
            <Backdrop />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View
                    role="main"
                    style={[styles.fill, styles.column, { paddingTop: Math.max(safeArea.top, spacing.md) }]}
                >
                    <TopBar {...topBar} />
                    {header ? <View style={styles.header}>{header}</View> : null}
                    {scroll ? (
                        <FormScroller
                            ref={scrollRef}
                            tabIndex={0}

                            contentContainerStyle={[
                                styles.content,
                                insets.content,
                                footer && styles.aboveFooter,
                                style,
                            ]}
                        >
                            {children}
                        </FormScroller>
                    ) : (
                        <View style={[styles.fill, style]}>{children}</View>
                    )}
                    {floating ? (
                        <View style={[styles.floating, { bottom: footer ? 0 : bottom }]}>{floating}</View>
                    ) : null}
                </View>
                {footer ? (
                    <View style={[styles.footer, { paddingBottom: bottom + (insets.inTabs ? spacing.sm : 0) }]}>
                        <View style={[styles.column, styles.footerContent]}>{footer}</View>
                    </View>
                ) : null}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
    header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.sm },
    content: { flexGrow: 1, gap: spacing.md },
    aboveFooter: { paddingBottom: spacing.lg },
    floating: { position: "absolute", right: spacing.gutter, marginBottom: spacing.md },
    footer: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.hairline },
    footerContent: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, gap: spacing.sm },
});
