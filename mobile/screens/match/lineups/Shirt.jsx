import { colors } from "@/assets/themes/theme";
import Initials from "@/components/entities/Initials";
import { initialsOf } from "@/utils/initials";
import { SIDE_TONES } from "@/utils/sides";

const KITS = {
    home: { fill: colors.primaryContainer, tone: "onPrimaryContainer" },
    away: { fill: colors.tertiaryContainer, tone: "onTertiaryContainer" },
};

/** A player's initials in his side's colour. */
export default function Shirt({ player: { name, side }, style }) {
    const trim = { borderColor: colors[SIDE_TONES[side]] };
    return <Initials letters={initialsOf(name)} size={38} {...KITS[side]} style={[trim, style]} />;
}
