import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { alpha, colors, spacing } from "@/assets/themes/theme";
import { Badge, Callout, Text } from "@/components/base";
import SlipCard from "@/components/slip/SlipCard";
import { useGo } from "@/hooks/useGo";
import Byline from "./Byline";

const NOTE_LINES = 3;

/** A published slip or a curated pick. `whole` shows all of it; otherwise it is shortened, and opens its own screen. */
export default function PostCard({ post, whole = false, byline = <Byline post={post} />, children, style }) {
    const { t } = useTranslation("community");
    const go = useGo();
    const curated = post.kind === "curated";

    const header = (
        <>
            {byline}
            {curated && (
                <View style={styles.words}>
                    <Text variant="figure">{post.title}</Text>
                    {post.note ? (
                        <Text tone="muted" numberOfLines={whole ? undefined : NOTE_LINES}>
                            {post.note}
                        </Text>
                    ) : null}
                </View>
            )}
        </>
    );

    return (
        <SlipCard
            slip={post}
            header={header}
            badge={post.unverified ? <Badge tone="muted" label={t("post.unverified")} /> : undefined}
            rows={whole ? Infinity : undefined}
            onPress={whole ? undefined : () => go("Post", { postId: post.id })}
            style={[curated && styles.curated, style]}
        >
            {post.late && <Callout icon="clock-alert-outline" tone="attention" text={t(`late.${post.late}`)} />}
            {children}
        </SlipCard>
    );
}

const styles = StyleSheet.create({
    words: { gap: spacing.xs, marginBottom: spacing.xs },
    curated: { borderColor: alpha(colors.primary, 0.6) },
});
