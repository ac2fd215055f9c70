import { colors, sizes } from "@/assets/themes/theme";
import { initialsOf } from "@/utils/initials";
import Initials from "./Initials";

export default function Avatar({ name, size = sizes.target, style }) {
    return (
        <Initials
            letters={initialsOf(name)}
            size={size}
            fill={colors.tertiaryContainer}
            tone="onTertiaryContainer"
            style={style}
        />
    );
}
