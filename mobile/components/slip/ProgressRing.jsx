import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { alpha, colors } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import { wonCount } from "./describe";

/** How many of a slip's selections are won. */
export default function ProgressRing({ slip, style }) {
    const { t } = useTranslation("slips");
    const won = wonCount(slip);
    const total = slip.selections.length;
    const fill = (won / total) * 100;
    const lost = slip.status === "lost";

    return (
        <View accessible role="img" aria-label={t("card.progress", { won, total })} style={style}>
            <AnimatedCircularProgress
                key={slip.id}
                size={50}
                width={5}
                rotation={0}
                lineCap="round"
                prefill={fill}
                fill={fill}
                tintColor={lost ? colors.outline : colors.won}
                backgroundColor={lost ? alpha(colors.lost, 0.3) : colors.glassStrong}
            >
                {() => (
                    <Text variant={total < 10 ? "label" : "tiny"} maxFontSizeMultiplier={1.1}>
                        {won}/{total}
                    </Text>
                )}
            </AnimatedCircularProgress>
        </View>
    );
}
