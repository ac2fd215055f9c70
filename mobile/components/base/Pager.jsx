import { Children, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";

/** Its children as pages, side by side. `onSwipe(index)` follows a swipe, and never a change of `index`. */
export default function Pager({ index, onSwipe, children, style }) {
    const pager = useRef(null);
    const shown = useRef(index);
    const [initialPage] = useState(index);

    useEffect(() => {
        if (shown.current === index) return;
        shown.current = index;
        pager.current.setPageWithoutAnimation(index);
    }, [index]);

    function select({ nativeEvent: { position } }) {
        if (shown.current === position) return;
        shown.current = position;
        onSwipe(position);
    }

    return (
        <PagerView ref={pager} initialPage={initialPage} onPageSelected={select} style={[styles.pager, style]}>
            {Children.map(children, (page, position) => (
                <View collapsable={false} aria-hidden={position !== index} style={styles.page}>
                    {page}
                </View>
            ))}
        </PagerView>
    );
}

const styles = StyleSheet.create({ pager: { flex: 1 }, page: { width: "100%", height: "100%" } });
