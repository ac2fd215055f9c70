import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Row, Text } from "@/components/base";
import Avatar from "@/components/entities/Avatar";
import DisplayNameSheet from "./DisplayNameSheet";

export default function Identity({ profile, style }) {
    const { t } = useTranslation("account");
    const [renaming, setRenaming] = useState(false);

    return (
        <Row gap="md" style={style}>
            <Avatar name={profile.displayName} size={60} />
            <View style={styles.names}>
                <Text variant="heading" numberOfLines={2}>
                    {profile.displayName}
                </Text>
                <Text variant="small" tone="muted" numberOfLines={1} ellipsizeMode="middle">
                    {profile.email}
                </Text>
            </View>
            <IconButton icon="pencil-outline" label={t("name.change")} onPress={() => setRenaming(true)} />
            {renaming && <DisplayNameSheet current={profile.displayName} onClose={() => setRenaming(false)} />}
        </Row>
    );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
