import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { clubColors, colors } from "@/assets/themes/theme";

const MARKS = { won: "M-4.5 0l3 3l6-6", lost: "M-3.5-3.5l7 7m0-7l-7 7" };
const POSTS = [
    { x: 0, y: 0, outcome: "won", avatar: clubColors[0] },
    { x: 24, y: 48, outcome: "lost", avatar: clubColors[6] },
    { x: 8, y: 96, outcome: "won", avatar: clubColors[4] },
];

export default function DrawnPosts({ style }) {
    return (
        <View aria-hidden style={style}>
            <Svg width="100%" height={148} viewBox="0 -5 244 148">
                {POSTS.map(({ x, y, outcome, avatar }) => (
                    <G key={y} transform={`translate(${x} ${y})`}>
                        <Rect width={220} height={42} rx={14} fill={colors.surface} opacity={0.7} />
                        <Circle cx={23} cy={21} r={13} fill={avatar} />
                        <Circle cx={23} cy={17.5} r={4} fill={colors.text} />
                        <Path d="M16 28.5a7 5.5 0 0 1 14 0z" fill={colors.text} />
                        <Rect x={46} y={13} width={88 - x} height={6} rx={3} fill={colors.muted} />
                        <Rect x={46} y={25} width={48 + 2 * x} height={5} rx={2.5} fill={colors.outlineVariant} />
                        <G transform="translate(197 21)">
                            <Circle r={10} fill={colors[outcome]} />
                            <Path d={MARKS[outcome]} fill="none" stroke={colors.surface} strokeWidth={2} />
                        </G>
                    </G>
                ))}
            </Svg>
        </View>
    );
}
