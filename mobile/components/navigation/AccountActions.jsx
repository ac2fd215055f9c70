import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import IconButton from "@/components/base/IconButton";
import Touchable from "@/components/base/Touchable";
import Avatar from "@/components/entities/Avatar";
import { useAccount } from "@/context/account";
import { useGate } from "@/hooks/useGate";
import { useGo } from "@/hooks/useGo";
import { initialsOf } from "@/utils/initials";

/** The assistant button beside the avatar. */
export default function AccountActions({ style }) {
    const { t } = useTranslation();
    const { profile } = useAccount();
    const { demand } = useGate();
    const go = useGo();

    return (
        <View style={[styles.actions, style]}>
            <IconButton
                icon="creation"
                variant="filled"
                label={t("topBar.assistant")}
                onPress={() => demand("assistant") && go("Assistant")}
            />
            {profile ? (
                <Touchable
                    aria-label={`${t("topBar.profile")}, ${initialsOf(profile.displayName)}`}
                    onPress={() => go("Profile")}
                >
                    <Avatar name={profile.displayName} />
                </Touchable>
            ) : (
                <IconButton icon="account-outline" label={t("topBar.account")} onPress={() => go("SignIn")} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", gap: spacing.sm } });
