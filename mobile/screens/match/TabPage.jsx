import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { usePageInsets } from "@/hooks/usePageInsets";

export default function TabPage({ label, children, style }) {
    const { content } = usePageInsets();
    return (
        <ScrollView
            role="tabpanel"
            aria-label={label}
            tabIndex={0}
            contentContainerStyle={[styles.page, content, style]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({ page: { gap: spacing.md } });
