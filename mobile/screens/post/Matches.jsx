import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider, Panel } from "@/components/base";
import MatchRow from "@/components/match/MatchRow";

/** A way into each match of a post, to study it before copying. */
export default function Matches({ post, style }) {
    const { t } = useTranslation("community");
    const matches = new Map(post.selections.map(({ match }) => [match.id, match]));

    return (
        <Panel title={t("post.matches", { count: matches.size })} style={style}>
            {[...matches.values()].map((match) => (
                <View key={match.id}>
                    <Divider />
                    <MatchRow withDate match={match} />
                </View>
            ))}
        </Panel>
    );
}
