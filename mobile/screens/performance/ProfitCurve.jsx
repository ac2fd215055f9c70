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

function Drawing({ points, zero, width, held }) {
    const fill = useId().replace(/\W/g, "");
    const last = points.at(-1);
    const color = last.profit < 0 ? colors.lost : colors.primary;
    const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    const dot = held ?? last;

    return (
        <Svg width={width} height={HEIGHT} style={styles.untouched}>
            <Defs>
                <LinearGradient id={fill} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={HEIGHT}>
                    <Stop offset={0} stopColor={color} stopOpacity={0.38} />
                    <Stop offset={zero / HEIGHT} stopColor={color} stopOpacity={0.03} />
                    <Stop offset={1} stopColor={color} stopOpacity={0.3} />
                </LinearGradient>
            </Defs>
            <Path d={`${line}V${zero}Z`} fill={`url(#${fill})`} />
            <Line x1={0} x2={width} y1={zero} y2={zero} stroke={colors.outline} strokeDasharray="3 4" />
            <Path d={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round" />
            {held && <Line x1={held.x} x2={held.x} y1={0} y2={HEIGHT} stroke={colors.border} />}
            <Circle cx={dot.x} cy={dot.y} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />
        </Svg>
    );
}

/** The profit so far on each day of the range. A finger on it reads out that day. */
export default function ProfitCurve({ report: { curve, total, currency }, range, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const [width, setWidth] = useState(0);
    const [fingerX, setFingerX] = useState(null);

    const days = { from: range.from ?? curve[0].day, to: range.to ?? curve.at(-1).day };
    const { points, zero } = plot(curve, days, { width, height: HEIGHT });
    const held = fingerX === null ? null : nearestTo(fingerX, points.slice(1));
    const signed = (amount) => format.money(amount, currency, { signed: true });
    const follow = ({ nativeEvent }) => setFingerX(nativeEvent.locationX);
    const release = () => setFingerX(null);
    const note = held
        ? `${dayText(held.day, { format, today })} · ${signed(held.profit)}`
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
                    onResponderGrant={follow}
                    onResponderMove={follow}
                    onResponderRelease={release}
                    onResponderTerminate={release}
                    style={styles.box}
                >
                    {width > 0 && <Drawing {...{ points, zero, width, held }} />}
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
    untouched: { pointerEvents: "none" },
});
