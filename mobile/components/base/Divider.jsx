import { StyleSheet } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";
import { colors } from "@/assets/themes/theme";

export default function Divider({ style }) {
    return <PaperDivider style={[styles.line, style]} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.hairline } });
