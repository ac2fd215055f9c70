import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Chip, Row } from "@/components/base";
import FigureTiles from "@/components/history/FigureTiles";
import Breakdown from "./Breakdown";
import ProfitCurve from "./ProfitCurve";

/** The report of one currency at a time, since amounts in two are never added. */
export default function Report({ reports, range, style }) {
    const [chosen, choose] = useState(null);
    const report = reports.find(({ currency }) => currency === chosen) ?? reports[0];

    return (
        <View style={[styles.report, style]}>
            {reports.length > 1 && (
                <Row wrap>
                    {reports.map(({ currency }) => (
                        <Chip
                            key={currency}
                            label={currency}
                            selected={currency === report.currency}
                            onPress={() => choose(currency)}
                        />
                    ))}
                </Row>
            )}
            <FigureTiles figures={report.total} currency={report.currency} />
            <ProfitCurve {...{ report, range }} />
            <Breakdown {...{ report, range }} />
        </View>
    );
}

const styles = StyleSheet.create({ report: { gap: spacing.md } });
