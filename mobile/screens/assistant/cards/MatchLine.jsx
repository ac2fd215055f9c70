import { StyleSheet, View } from "react-native";
import { Row, Text } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useFormat } from "@/hooks/useFormat";
import LinkedLine from "./LinkedLine";

const SHORT_NOTE = 18;

export default function MatchLine({ home, away, time, kickoff, live, note, value, link, style }) {
    const format = useFormat();
    return (
        <LinkedLine link={link} value={value} tone={live ? "won" : "text"} style={style}>
            <Row gap="xxs">
                <Monogram id={home.id} name={home.name} size={22} />
                <Monogram id={away.id} name={away.name} size={22} />
            </Row>
            <View style={styles.names}>
                <Text variant="label">{`${home.name} – ${away.name}`}</Text>
                <Text variant="caption" tone="muted">
                    <Text variant="caption" tone={live ? "won" : "muted"}>
                        {kickoff ? `${time}, ${format.time(kickoff)}` : time}
                    </Text>
                    {note.length > SHORT_NOTE ? `\n${note}` : ` · ${note}`}
                </Text>
            </View>
        </LinkedLine>
    );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
