import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { QueryView, Skeleton, Text } from "@/components/base";

const SKELETON = [0, 1, 2, 3, 4].map((key) => <Skeleton key={key} height={48} />);

/** The items that a search found, each drawn by `children`, or the `empty` text. */
export default function Results({ query, empty, children, style }) {
    const nothing = (
        <Text tone="muted" align="center" style={styles.nothing}>
            {empty}
        </Text>
    );
    return (
        <QueryView query={query} skeleton={SKELETON} style={style}>
            {(items) => (items.length > 0 ? items.map(children) : nothing)}
        </QueryView>
    );
}

const styles = StyleSheet.create({ nothing: { padding: spacing.lg } });
