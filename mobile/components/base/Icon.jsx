import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "@/assets/themes/theme";

/** A Material Community icon. Screen readers skip it unless it has a `label`. */
export default function Icon({ name, size = 20, tone = "text", label, style }) {
    const access = label ? { role: "img", "aria-label": label } : { "aria-hidden": true };
    return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} style={style} {...access} />;
}
