import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import BrandMark from "./BrandMark";

/** The mark over a page's title. The mark gives its room to the keyboard. */
export default function BrandHeading({ title, children, style }) {
    const typing = useKeyboardShown();
    return (
        <View style={[styles.heading, style]}>
            {!typing && <BrandMark size={68} />}
            <Text role="heading" variant="title" align="center">
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ heading: { alignItems: "center", gap: spacing.sm } });
