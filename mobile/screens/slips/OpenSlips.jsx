import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import SilentFeedBanner from "@/components/match/SilentFeedBanner";
import { useGo } from "@/hooks/useGo";
import { slipsIn } from "@/utils/slipCache";
import AlertsOffer from "./AlertsOffer";
import DraftRow from "./DraftRow";
import NoOpenSlips from "./NoOpenSlips";
import SlipList from "./SlipList";

export default function OpenSlips({ query, style }) {
    const go = useGo();
    const hasSlips = slipsIn(query.data).length > 0;
    const header = (
        <>
            <DraftRow onPress={() => go("SlipEditor")} style={styles.above} />
            {hasSlips && <AlertsOffer style={styles.above} />}
        </>
    );
    return (
        <>
            {hasSlips && <SilentFeedBanner query={query} style={styles.banner} />}
            <SlipList query={query} header={header} empty={<NoOpenSlips />} style={style} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
    above: { marginBottom: spacing.md },
});
