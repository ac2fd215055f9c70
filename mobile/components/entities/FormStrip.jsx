import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/themes/theme";
import Row from "@/components/base/Row";
import Text from "@/components/base/Text";

const FILLS = { W: colors.won, D: colors.muted, L: colors.lost };

/** A run of results, from a string such as "WWDLW". */
export default function FormStrip({ form, size = 22, style }) {
    const { t } = useTranslation();
    const results = [...form];
    if (results.length === 0) return null;

    return (
        <Row
            accessible
            role="img"
            aria-label={results.map((result) => t(`form.words.${result}`)).join(", ")}
            gap="xs"
            style={style}
        >
            {results.map((result, index) => (
                <View
                    key={index}
                    style={[styles.result, { width: size, height: size, backgroundColor: FILLS[result] }]}
                >
                    <Text variant="badge" tone="surface" allowFontScaling={false}>
                        {t(`form.letters.${result}`)}
                    </Text>
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    result: { alignItems: "center", justifyContent: "center", borderRadius: radius.sm },
});
