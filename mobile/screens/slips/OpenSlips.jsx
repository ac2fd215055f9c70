import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import SilentFeedBanner from "@/components/match/SilentFeedBanner";
import { slipsIn } from "@/utils/slipCache";
import AlertsOffer from "./AlertsOffer";
import NoOpenSlips from "./NoOpenSlips";
import SlipList from "./SlipList";

export default function OpenSlips({ query, style }) {
    const hasSlips = slipsIn(query.data).length > 0;
    const header = <>{hasSlips && <AlertsOffer style={styles.above} />}</>;
    return (
        <>
            {hasSlips && <SilentFeedBanner query={query} style={styles.banner} />}
            <SlipList query={query} header={header} empty={<NoOpenSlips />} style={style} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
    above: { marginBottom: spacing.md },
});
