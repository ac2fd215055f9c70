import { Platform, Switch } from "react-native";
import { colors } from "@/assets/themes/theme";
import { haptics } from "@/utils/haptics";
import ListRow from "./ListRow";

const TRACK = { false: colors.outlineVariant, true: colors.inversePrimary };
const WEB_THUMB = Platform.select({ web: { activeThumbColor: colors.onPrimaryContainer } });

/** A ListRow that ends in the platform's switch. */
export default function SwitchRow({ value, onValueChange, disabled = false, ...row }) {
    function change(next) {
        haptics.select();
        onValueChange(next);
    }

    const control = (
        <Switch
            accessibilityLabel={row.title}
            value={value}
            onValueChange={change}
            disabled={disabled}
            hitSlop={12}
            trackColor={TRACK}
            thumbColor={value ? colors.onPrimaryContainer : colors.muted}
            {...WEB_THUMB}
        />
    );
    return <ListRow {...row} trailing={control} />;
}
