import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { colors } from "@/assets/themes/theme";

const PAPER = `M44 12h112v166${"l-7 7l-7-7".repeat(8)}z`;
const ROWS = [50, 78, 106];
const BARS = [3, 1, 2, 1, 4, 1, 1, 3, 2, 1, 3, 1, 2, 4, 1, 2];

export default function DrawnSlip({ style }) {
    return (
        <Svg width="100%" height="100%" viewBox="0 0 200 200" style={style}>
            <G transform="rotate(-5 100 100)" fill={colors.outlineVariant}>
                <Path d={PAPER} fill={colors.paper} />
                <Rect x={76} y={24} width={48} height={7} rx={2} />
                <Path d="M54 40h92M54 134h92" stroke={colors.outline} strokeDasharray="3 3" />
                {ROWS.map((y, index) => (
                    <G key={y}>
                        <Circle cx={61} cy={y + 8} r={7} fill={colors.inversePrimary} />
                        <Path d={`M57.5 ${y + 8}l2.5 2.5l4.5-5`} fill="none" stroke={colors.paper} strokeWidth={1.8} />
                        <Rect x={74} y={y + 1} width={46 - 9 * (index % 2)} height={5} rx={2} />
                        <Rect x={74} y={y + 11} width={28 + 5 * index} height={4} rx={2} fill={colors.outline} />
                        <Rect x={130} y={y + 5} width={16} height={6} rx={2} />
                    </G>
                ))}
                {BARS.map((width, index) => (
                    <Rect key={index} x={61 + 5 * index} y={145} width={width} height={21} />
                ))}
            </G>
        </Svg>
    );
}
