import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { fonts } from "@/assets/themes/theme";
import FieldFrame from "./FieldFrame";
import Input from "./Input";
import Text from "./Text";

/** A labelled text input with its `error` beneath. `flagged` asks for attention. Other props are TextInput's. */
export default function Field({ label, error, hint, flagged, prefix, onFocus, onBlur, ref, style, ...props }) {
    const input = useRef(null);
    const [focused, setFocused] = useState(false);
    useImperativeHandle(ref, () => input.current);

    const track = (hasFocus, listener) => (event) => {
        setFocused(hasFocus);
        listener?.(event);
    };

    return (
        <FieldFrame
            {...{ label, error, hint, flagged, focused, style }}
            accessible={false}
            tabIndex={-1}
            onPress={() => input.current.focus()}
        >
            {prefix ? <Text variant="subheading">{prefix}</Text> : null}
            <Input
                ref={input}
                aria-label={label}
                aria-invalid={Boolean(error)}
                onFocus={track(true, onFocus)}
                onBlur={track(false, onBlur)}
                style={props.multiline ? styles.paragraph : styles.line}
                {...props}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: 22, fontFamily: fonts.semibold },
    paragraph: { minHeight: 72, textAlignVertical: "top" },
});
