import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import PagedList from "@/components/analysis/PagedList";
import { Badge, EmptyState, QueryView, Row, Text } from "@/components/base";
import NoMatches from "@/components/calendar/NoMatches";
import { useAccount } from "@/context/account";
import Fixture from "./Fixture";
import Tools from "./Tools";

function Summary({ day: { date, count, leagues }, onChooseDay, onShowAll }) {
    const { t } = useTranslation("analysis");
    const { premium, usage } = useAccount().profile;

    if (leagues.length === 0) return <NoMatches day={date} onChoose={onChooseDay} />;
    if (count === 0) {
        const action = { label: t("fixtures.showAll"), variant: "tonal", onPress: onShowAll };
        return <EmptyState icon="filter-variant" title={t("fixtures.filtered")} action={action} />;
    }
    return (
        <Row spread wrap style={styles.summary}>
            <Text role="heading" aria-level={2} variant="strong">
                {t("matches", { count })}
            </Text>
            {!premium && (
                <Badge label={t("freeLeft", usage.matches)} tone={usage.matches.left > 0 ? "info" : "attention"} />
            )}
        </Row>
    );
}

export default function Fixtures({ query, onChooseDay, onShowAll, style }) {
    const header = (
        <View style={styles.header}>
            <Tools />
            <QueryView query={query}>{(day) => <Summary {...{ day, onChooseDay, onShowAll }} />}</QueryView>
        </View>
    );

    return (
        <PagedList
            query={query}
            keyExtractor={({ match }) => match.id}
            renderItem={({ item }) => <Fixture fixture={item} />}
            ListHeaderComponent={header}
            style={style}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.sm },
    summary: { paddingHorizontal: spacing.xs },
});
