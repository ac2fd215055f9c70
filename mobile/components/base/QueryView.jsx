import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { useStale } from "@/hooks/useStale";
import FailedState from "./FailedState";
import PremiumLock from "./PremiumLock";
import SignInPrompt from "./SignInPrompt";
import Skeleton from "./Skeleton";
import StaleBanner from "./StaleBanner";

const PANELS = [112, 168, 112].map((height, index) => <Skeleton key={index} height={height} />);

// These answers say that the cached data is no longer the user's to see.
const WITHDRAWN = [401, 403, 404];

/**
 * Draws a query: its `skeleton` while loading, its failure, or `children(data)`, under a banner when stale.
 * `inset` adds the page's gutters to those states, for a page that does not scroll.
 */
export default function QueryView({ query, skeleton = PANELS, inset = false, children, style }) {
    const { t } = useTranslation();
    const stale = useStale(query);
    const { data, error, dataUpdatedAt, refetch } = query;
    const frame = [inset && styles.inset, style];

    if (error?.reason === "sign_in_required") return <SignInPrompt style={frame} />;
    if (error?.reason === "premium_required") return <PremiumLock title={t("premium.locked")} style={frame} />;
    if (error && (data === undefined || WITHDRAWN.includes(error.status))) {
        return <FailedState error={error} onRetry={refetch} style={frame} />;
    }
    if (data === undefined) {
        return (
            <View accessible role="progressbar" aria-label={t("states.loading")} style={[styles.loading, frame]}>
                {skeleton}
            </View>
        );
    }
    return (
        <>
            {stale && <StaleBanner updatedAt={dataUpdatedAt} onRetry={refetch} style={frame} />}
            {children(data)}
        </>
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
    loading: { gap: spacing.md },
});
