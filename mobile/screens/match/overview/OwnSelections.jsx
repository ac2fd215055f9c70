import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Text } from "@/components/base";
import SlipCard from "@/components/slip/SlipCard";
import { useGo } from "@/hooks/useGo";
import { slipsQuery } from "@/interfaces/routes/slips";
import { slipsIn } from "@/utils/slipCache";

/** The user's slips that hold this match, each with only its rows on it. */
export default function OwnSelections({ matchId, style }) {
    const { t } = useTranslation("match");
    const go = useGo();
    const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(slipsQuery({ matchId }));
    const slips = slipsIn(data);
    if (slips.length === 0) return null;

    return (
        <View style={[styles.slips, style]}>
            <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
                {t("overview.yours")}
            </Text>
            {slips.map((slip) => (
                <SlipCard key={slip.id} {...{ slip, matchId }} onPress={() => go("SlipDetail", { slipId: slip.id })} />
            ))}
            {hasNextPage && (
                <Button
                    variant="text"
                    label={t("overview.moreSlips")}
                    loading={isFetchingNextPage}
                    onPress={() => fetchNextPage()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ slips: { gap: spacing.sm }, title: { paddingHorizontal: spacing.md } });
