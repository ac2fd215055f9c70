import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Divider, Panel, Touchable } from "@/components/base";
import Legs from "./Legs";
import SlipHeading from "./SlipHeading";

/**
 * A slip in a list; `onPress(slip)` makes it a button. `header` and `children` sit above and below that button, so
 * they may hold their own. `title` and `badge` go to SlipHeading, `matchId` and `rows` to Legs.
 */
function SlipCard({ slip, title, badge, matchId, rows = 4, header, onPress, children, style }) {
    const Body = onPress ? Touchable : View;
    return (
        <Panel style={style}>
            {header}
            <Body onPress={onPress && (() => onPress(slip))} style={styles.body}>
                <SlipHeading {...{ slip, title, badge }} />
                <Divider />
                <Legs {...{ slip, matchId, rows }} />
            </Body>
            {children}
        </Panel>
    );
}

export default memo(SlipCard);

const styles = StyleSheet.create({ body: { gap: spacing.sm } });
