import { clubColors } from "@/assets/themes/theme";
import { getClubInitials } from "@/utils/initials";
import { crestUrl } from "@/utils/pictures";
import Initials from "./Initials";

function colorOf(name) {
    const hash = [...name].reduce((sum, letter) => (sum * 131 + letter.codePointAt(0)) % 9973, 7);
    return clubColors[hash % clubColors.length];
}

/** A club's badge: its crest if there is one, else its initials on a colour that its name always gives. */
export default function Monogram({ id, name, size = 24, style }) {
    return (
        <Initials
            letters={getClubInitials(name)}
            size={size}
            fill={colorOf(name)}
            tone="white"
            picture={crestUrl(id)}
            style={style}
        />
    );
}
