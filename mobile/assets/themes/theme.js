import { configureFonts } from "react-native-paper";
import scheme from "./scheme.json";

/** A "#RRGGBB" colour at an opacity from 0 to 1. */
export const alpha = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, "0");

const WHITE = "#FFFFFF";

export const colors = {
    ...scheme,
    white: WHITE,
    text: scheme.onSurface,
    muted: scheme.onSurfaceVariant,
    lost: scheme.error,
    info: scheme.tertiary,
    panel: alpha("#21281C", 0.96),
    glass: alpha(WHITE, 0.05),
    glassStrong: alpha(WHITE, 0.1),
    border: alpha(WHITE, 0.18),
    hairline: alpha(WHITE, 0.1),
    bar: alpha(scheme.surface, 0.88),
    scrim: alpha("#000000", 0.62),
    paper: "#EDECE4",
    redCard: "#E5484D",
    turf: "#1F3515",
    floodlight: "#8FAE62",
    floodlightCool: "#4F8572",
};

export const gradients = {
    pitch: ["#1C2D11", "#111A0C", scheme.surfaceContainerLowest],
    fade: [alpha(scheme.surfaceContainerLowest, 0), scheme.surfaceContainerLowest],
    highlight: ["#2F4717", "#1B3A34"],
};

/** Each keeps a contrast of 4.5 with white. */
export const clubColors = [
    "#2F5FB3",
    "#A8323A",
    "#85690F",
    "#17767A",
    "#6B3FA0",
    "#2C7A3D",
    "#B04E1A",
    "#44546A",
    "#8E2760",
    "#1D6596",
    "#5C6B1E",
    "#7A4A2B",
    "#4B4BB5",
    "#1B7A5A",
    "#8A3A9C",
    "#24407A",
    "#7D2434",
];

export const medalColors = [scheme.attention, "#C9CED6", "#DDA06B"];

export const fonts = {
    regular: "Inter-Regular",
    semibold: "Inter-SemiBold",
    bold: "Inter-Bold",
    mono: "SpaceMono-Bold",
};

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
});

export const type = {
    title: face(fonts.bold, 28, 34, -0.6),
    value: face(fonts.bold, 25, 30, -0.4),
    heading: face(fonts.bold, 20, 26, -0.2),
    figure: face(fonts.bold, 18, 24),
    subheading: face(fonts.semibold, 16, 22),
    body: face(fonts.regular, 15, 21),
    strong: face(fonts.semibold, 15, 21, -0.1),
    small: face(fonts.regular, 13, 18),
    label: face(fonts.semibold, 13, 18),
    caption: face(fonts.regular, 12, 16),
    badge: face(fonts.bold, 12, 16),
    tiny: face(fonts.semibold, 11, 14),
    mono: face(fonts.mono, 15, 21),
    monoSmall: face(fonts.mono, 13, 18),
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 14 };
export const radius = { sm: 8, tile: 12, field: 14, panel: 20, bar: 26, pill: 999 };
export const sizes = { target: 44, button: 50, tabBar: 66, column: 560 };
export const shadows = { floating: { boxShadow: `0 8px 24px ${alpha("#000000", 0.45)}` } };
export const springs = { snappy: { damping: 26, stiffness: 320, mass: 1 } };

// Importing Paper's MD3DarkTheme would load every one of its components at start-up.
export const paperTheme = {
    dark: true,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "normal" } }),
    colors: {
        ...scheme,
        surfaceDisabled: alpha(scheme.onSurface, 0.12),
        onSurfaceDisabled: alpha(scheme.onSurface, 0.38),
        shadow: colors.scrim,
        scrim: colors.scrim,
        backdrop: colors.scrim,
        elevation: {
            level0: "transparent",
            level1: scheme.surfaceContainerLow,
            level2: scheme.surfaceContainer,
            level3: scheme.surfaceContainerHigh,
            level4: scheme.surfaceContainerHigh,
            level5: scheme.surfaceContainerHighest,
        },
    },
};
