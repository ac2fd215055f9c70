import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "@/assets/themes/theme";
import { Badge, Touchable } from "@/components/base";
import { useDialog } from "@/context/dialog";

const ICONS = { sample: "flask-outline", replay: "replay" };

/** Says so when the matches are not today's real ones. */
export default function OriginLabel({ origin, style }) {
    const { t } = useTranslation("live");
    const { inform } = useDialog();
    if (!ICONS[origin]) return null;

    const explain = () => inform({ title: t(`origin.${origin}.title`), message: t(`origin.${origin}.message`) });
    return (
        <Touchable onPress={explain} style={[styles.target, style]}>
            <Badge icon={ICONS[origin]} tone="onTertiaryContainer" label={t(`origin.${origin}.label`)} />
        </Touchable>
    );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.target, justifyContent: "center" } });
