import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Row, Text } from "@/components/base";
import FollowButton from "@/components/community/FollowButton";
import RecordPanel from "@/components/community/RecordPanel";
import Avatar from "@/components/entities/Avatar";
import Disclaimer from "@/components/entities/Disclaimer";

export default function AuthorHeader({ author, style }) {
    const { t } = useTranslation("community");
    return (
        <View style={[styles.header, style]}>
            <Row gap="md">
                <Avatar name={author.displayName} size={64} />
                <View style={styles.names}>
                    <Text role="heading" aria-level={2} variant="heading">
                        {author.displayName}
                    </Text>
                    <Text tone="muted">{t("author.followers", { count: author.followers })}</Text>
                </View>
            </Row>
            <FollowButton author={author} />
            <RecordPanel title={t("record.title")} record={author.record} rule={t("record.slipRule")} />
            <Disclaimer />
        </View>
    );
}

const styles = StyleSheet.create({ header: { gap: spacing.md }, names: { flex: 1 } });
