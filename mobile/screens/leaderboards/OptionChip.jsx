import { useState } from "react";
import { View } from "react-native";
import { Chip, Icon, ListRow } from "@/components/base";
import Sheet from "@/components/modals/Sheet";

/** A chip that shows the chosen option, and opens a sheet of the others. */
export default function OptionChip({ title, options, value, changed, labelOf, onChange, style }) {
    const [open, setOpen] = useState(false);

    function choose(option) {
        setOpen(false);
        onChange(option);
    }

    return (
        <>
            <Chip
                label={labelOf(value)}
                trailingIcon="chevron-down"
                selected={changed}
                onPress={() => setOpen(true)}
                style={style}
            />
            <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
                <View role="radiogroup" aria-label={title}>
                    {options.map((option) => (
                        <ListRow
                            key={String(option)}
                            role="radio"
                            aria-checked={option === value}
                            title={labelOf(option)}
                            trailing={option === value ? <Icon name="check" tone="primary" /> : null}
                            onPress={() => choose(option)}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
}
