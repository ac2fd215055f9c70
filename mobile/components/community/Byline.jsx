import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Badge, Row, Text, Touchable } from "@/components/base";
import Avatar from "@/components/entities/Avatar";
import BrandMark from "@/components/entities/BrandMark";
import { useGo } from "@/hooks/useGo";
import FollowButton from "./FollowButton";
import PostedAt from "./PostedAt";

const FACE = 38;

/** Who published a post, and when: an author to open or follow, or the team. */
export default function Byline({ post, style }) {
    const { t } = useTranslation("community");
    const go = useGo();
    const { author } = post;
    const Who = author ? Touchable : View;

    return (
        <Row style={style}>
            <Who onPress={author ? () => go("Author", { authorId: author.id }) : undefined} style={styles.who}>
                {author ? <Avatar name={author.displayName} size={FACE} /> : <BrandMark size={FACE} />}
                <View style={styles.names}>
                    <Text variant="strong" numberOfLines={1}>
                        {author ? author.displayName : t("pick.byline")}
                    </Text>
                    <PostedAt post={post} />
                </View>
            </Who>
            {author ? (
                <FollowButton compact key={author.id} author={author} />
            ) : (
                <View>
                    <Badge label={t("pick.label")} />
                </View>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    who: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.target },
    names: { flex: 1 },
});
