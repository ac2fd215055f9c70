import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";
import { colors, type } from "@/assets/themes/theme";
import { Panel, Row, Text } from "@/components/base";
import { dayText, rangeText } from "@/components/history/describe";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import { nearestTo, plot } from "./plot";

const HEIGHT = 132;
const STROKE_WIDTH = 2.5;

/** Draws `points` in the profit colour above the y coordinate `zeroY`, and in the loss colour below it. */
function Chart({ points, zeroY, width, selectedPoint }) {
    const idPrefix = useId().replace(/\W/g, "");
    const path = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    const marker = selectedPoint ?? points.at(-1);
    const markerColor = marker.profit < 0 ? colors.lost : colors.primary;
    const verticalGradient = { gradientUnits: "userSpaceOnUse", x1: 0, x2: 0, y1: 0, y2: HEIGHT };

    return (
        <Svg width={width} height={HEIGHT} style={styles.chart}>
            <Defs>
                <LinearGradient id={`${idPrefix}fill`} {...verticalGradient}>
                    <Stop offset={0} stopColor={colors.primary} stopOpacity={0.38} />
                    <Stop offset={zeroY / HEIGHT} stopColor={colors.muted} stopOpacity={0.03} />
                    <Stop offset={1} stopColor={colors.lost} stopOpacity={0.3} />
                </LinearGradient>
                <LinearGradient id={`${idPrefix}stroke`} {...verticalGradient}>
                    <Stop offset={(zeroY + STROKE_WIDTH / 2) / HEIGHT} stopColor={colors.primary} />
                    <Stop offset={(zeroY + STROKE_WIDTH) / HEIGHT} stopColor={colors.lost} />
                </LinearGradient>
            </Defs>
            <Path d={`${path}V${zeroY}Z`} fill={`url(#${idPrefix}fill)`} />
            <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.outline} strokeDasharray="3 4" />
            <Path
                d={path}
                fill="none"
                stroke={`url(#${idPrefix}stroke)`}
                strokeWidth={STROKE_WIDTH}
                strokeLinejoin="round"
                strokeLinecap="round"
            />
            {selectedPoint && <Line x1={marker.x} x2={marker.x} y1={0} y2={HEIGHT} stroke={colors.border} />}
            <Circle cx={marker.x} cy={marker.y} r={5} fill={markerColor} stroke={colors.surface} strokeWidth={2} />
        </Svg>
    );
}

/** Cumulative profit for each day of `range`. Touching the chart shows the nearest day's value. */
export default function ProfitCurve({ report: { curve, total, currency }, range, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const [width, setWidth] = useState(0);
    const [touchX, setTouchX] = useState(null);

    const days = { from: range.from ?? curve[0].day, to: range.to ?? curve.at(-1).day };
    const { points, zero } = plot(curve, days, { width, height: HEIGHT });
    const selectedPoint = touchX === null ? null : nearestTo(touchX, points.slice(1));
    const signed = (amount) => format.money(amount, currency, { signed: true });
    const trackTouch = ({ nativeEvent }) => setTouchX(nativeEvent.locationX);
    const clearTouch = () => setTouchX(null);
    const note = selectedPoint
        ? `${dayText(selectedPoint.day, { format, today })} · ${signed(selectedPoint.profit)}`
        : t("curve.note", {
              count: total.slips,
              staked: format.money(total.staked, currency, { digits: total.staked < 10 ? 2 : 0 }),
          });

    return (
        <Panel title={t("curve.title")} note={note} style={style}>
            <Row gap="xs" align="flex-start">
                <View
                    accessible
                    role="img"
                    aria-label={t("curve.summary", {
                        profit: signed(total.profit),
                        range: rangeText(days, { format, today }),
                    })}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={trackTouch}
                    onResponderMove={trackTouch}
                    onResponderRelease={clearTouch}
                    onResponderTerminate={clearTouch}
                    style={styles.box}
                >
                    {width > 0 && <Chart zeroY={zero} {...{ points, width, selectedPoint }} />}
                </View>
                <Text variant="caption" tone="muted" style={{ marginTop: zero - type.caption.lineHeight / 2 }}>
                    {format.money(0, currency, { digits: 0 })}
                </Text>
            </Row>
            <Row spread>
                {Object.entries(days).map(([end, day]) => (
                    <Text key={end} variant="caption" tone="muted">
                        {dayText(day, { format, today })}
                    </Text>
                ))}
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({
    box: { flex: 1, height: HEIGHT },
    chart: { pointerEvents: "none" },
});
