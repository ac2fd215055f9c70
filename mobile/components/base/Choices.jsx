import Chip from "./Chip";

/** Chips of which one is chosen, to put in a Row or a ChipRow. `labelOf(option)` words each. */
export default function Choices({ options, value, labelOf, onChange, style }) {
    return options.map((option) => (
        <Chip
            key={option}
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
            style={style}
        />
    ));
}
