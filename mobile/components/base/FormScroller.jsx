import { useImperativeHandle, useRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { spacing } from "@/assets/themes/theme";

function revealFocusedField(scroller) {
    const field = TextInput.State.currentlyFocusedInput();
    const content = scroller?.getInnerViewRef();
    if (!field || !content?.contains(field)) return;

    const frame = scroller.getNativeScrollRef().getBoundingClientRect();
    const covered = field.getBoundingClientRect().bottom + spacing.xxl - frame.bottom;
    if (covered > 0) scroller.scrollTo({ y: frame.top - content.getBoundingClientRect().top + covered });
}

/** A ScrollView that keeps the focused field in view when the keyboard shrinks it. Android's does so by itself. */
export default function FormScroller({ ref, ...props }) {
    const scroller = useRef(null);
    useImperativeHandle(ref, () => scroller.current);

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={Platform.OS === "ios" ? () => revealFocusedField(scroller.current) : undefined}
            {...props}
        />
    );
}
