import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { colors } from "@/assets/themes/theme";

export default function Spinner({ tone = "primary", ...props }) {
    const { t } = useTranslation();
    return <ActivityIndicator accessibilityLabel={t("states.loading")} color={colors[tone]} {...props} />;
}
