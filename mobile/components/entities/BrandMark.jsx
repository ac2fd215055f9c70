import { StyleSheet, View } from "react-native";
import { colors } from "@/assets/themes/theme";
import Text from "@/components/base/Text";

export default function BrandMark({ size = 76, style }) {
    return (
        <View aria-hidden style={[styles.mark, { width: size, height: size, borderRadius: size * 0.29 }, style]}>
            <Text
                variant="title"
                tone="onPrimary"
                allowFontScaling={false}
                style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
            >
                {"90'"}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: "center", justifyContent: "center", backgroundColor: colors.primary },
});
