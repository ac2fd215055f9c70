import { colors, sizes } from "@/assets/themes/theme";
import { initialsOf } from "@/utils/initials";
import { portraitUrl } from "@/utils/pictures";
import Initials from "./Initials";

/** A person's initials, or a footballer's portrait if there is one. */
export default function Avatar({ name, playerId, size = sizes.target, style }) {
    return (
        <Initials
            letters={initialsOf(name)}
            size={size}
            fill={colors.tertiaryContainer}
            tone="onTertiaryContainer"
            picture={portraitUrl(playerId)}
            round
            style={style}
        />
    );
}
