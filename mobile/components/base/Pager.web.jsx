import { Children, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

const TRACK = {
    display: "flex",
    flex: 1,
    minHeight: 0,
    overflow: "auto hidden",
    scrollSnapType: "x mandatory",
    scrollbarWidth: "none",
    overscrollBehaviorX: "contain",
};
const PAGE = { display: "flex", flex: "0 0 100%", minWidth: 0, scrollSnapAlign: "start", scrollSnapStop: "always" };

const pageIn = ({ scrollLeft, clientWidth }) => Math.round(scrollLeft / clientWidth);

/** The pager on CSS scroll snapping, since react-native-pager-view has no web build. */
export default function Pager({ index, onSwipe, children, style }) {
    const track = useRef(null);

    function align() {
        const { current } = track;
        if (current && pageIn(current) !== index) current.scrollTo({ left: index * current.clientWidth });
    }

    function follow({ currentTarget }) {
        // A screen that lies under another has no width.
        if (currentTarget.clientWidth > 0 && pageIn(currentTarget) !== index) onSwipe(pageIn(currentTarget));
    }

    useEffect(align, [index]);

    return (
        <View onLayout={align} style={[styles.pager, style]}>
            <div ref={track} onScroll={follow} style={TRACK}>
                {Children.map(children, (page, position) => (
                    <div inert={position !== index} aria-hidden={position !== index} style={PAGE}>
                        {page}
                    </div>
                ))}
            </div>
        </View>
    );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
