import { useTranslation } from "react-i18next";
import { ListRow, Panel, Row } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { fixtureText } from "@/components/slip/describe";
import { useGo } from "@/hooks/useGo";

/** A way into each match of a post, to study it before copying. */
export default function Matches({ post, style }) {
    const { t } = useTranslation("community");
    const go = useGo();
    const matches = new Map(post.selections.map(({ match }) => [match.id, match]));

    return (
        <Panel title={t("post.matches", { count: matches.size })} style={style}>
            {[...matches.values()].map((match) => (
                <ListRow
                    key={match.id}
                    leading={
                        <Row gap="xxs">
                            <Monogram name={match.home.name} />
                            <Monogram name={match.away.name} />
                        </Row>
                    }
                    title={fixtureText(match)}
                    subtitle={match.league.name}
                    onPress={() => go("Match", { matchId: match.id })}
                />
            ))}
        </Panel>
    );
}
