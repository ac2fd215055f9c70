import Icon from "./Icon";
import ListRow from "./ListRow";

const MARKS = {
    checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
    radio: { on: "radiobox-marked", off: "radiobox-blank" },
};

/** A ListRow that is ticked as a whole. With `role="radio"` it is one choice among several. */
export default function CheckRow({ checked, onChange, role = "checkbox", ...row }) {
    const mark = <Icon name={MARKS[role][checked ? "on" : "off"]} size={24} tone={checked ? "primary" : "outline"} />;
    return <ListRow role={role} aria-checked={checked} onPress={() => onChange(!checked)} trailing={mark} {...row} />;
}
