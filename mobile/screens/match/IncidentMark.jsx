import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors } from "@/assets/themes/theme";
import { Icon } from "@/components/base";

const CARDS = { yellow: ["attention"], second_yellow: ["attention", "redCard"], red: ["redCard"] };
const ICONS = {
    goal: { name: "soccer" },
    own_goal: { name: "soccer", tone: "lost" },
    assist: { name: "shoe-cleat", tone: "muted" },
    substitution: { name: "swap-vertical", tone: "info" },
    came_on: { name: "arrow-up-bold", tone: "won" },
    went_off: { name: "arrow-down-bold", tone: "lost" },
    penalty_awarded: { name: "whistle", tone: "attention" },
    penalty_missed: { name: "close-circle-outline", tone: "lost" },
    penalty_cancelled: { name: "monitor-eye", tone: "info" },
};

/** The sign of a goal, a card, a substitution or a penalty. */
export default function IncidentMark({ type, size = 18, style }) {
    const { t } = useTranslation("match");
    const label = t(`incidents.${type}`);
    if (!CARDS[type]) return <Icon {...ICONS[type]} {...{ size, label, style }} />;

    const card = { width: size * 0.66, height: size * 0.9, marginHorizontal: -size * 0.16 };
    return (
        <View accessible role="img" aria-label={label} style={[styles.cards, { width: size, height: size }, style]}>
            {CARDS[type].map((tone) => (
                <View key={tone} style={[styles.card, card, { backgroundColor: colors[tone] }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cards: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
    card: { borderRadius: 2.5, borderWidth: 0.5, borderColor: colors.surface },
});
