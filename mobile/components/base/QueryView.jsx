import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { useStale } from "@/hooks/useStale";
import FailedState from "./FailedState";
import PremiumLock from "./PremiumLock";
import SignInPrompt from "./SignInPrompt";
import SkeletonPanel from "./SkeletonPanel";
import StaleBanner from "./StaleBanner";

const DEFAULT_SKELETON = [3, 4].map((rowCount) => <SkeletonPanel key={rowCount} rowCount={rowCount} />);

// After a response with one of these statuses, cached data must not be shown.
const CACHE_INVALIDATING_STATUSES = [401, 403, 404];

/**
 * Renders `query`: its `skeleton` while loading, its failure, or `children(data)`, under a banner when stale.
 * `inset` adds the page's gutters to those states, for a page that does not scroll.
 */
export default function QueryView({ query, skeleton = DEFAULT_SKELETON, inset = false, children, style }) {
    const { t } = useTranslation();
    const stale = useStale(query);
    const { data, error, dataUpdatedAt, refetch } = query;
    const stateStyle = [inset && styles.inset, style];

    if (error?.reason === "sign_in_required") return <SignInPrompt style={stateStyle} />;
    if (error?.reason === "premium_required") return <PremiumLock title={t("premium.locked")} style={stateStyle} />;
    if (error && (data === undefined || CACHE_INVALIDATING_STATUSES.includes(error.status))) {
        return <FailedState error={error} onRetry={refetch} style={stateStyle} />;
    }
    if (data === undefined) {
        return (
            <View accessible role="progressbar" aria-label={t("states.loading")} style={[styles.loading, stateStyle]}>
                {skeleton}
            </View>
        );
    }
    return (
        <>
            {stale && <StaleBanner updatedAt={dataUpdatedAt} onRetry={refetch} style={stateStyle} />}
            {children(data)}
        </>
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
    loading: { gap: spacing.md },
});
