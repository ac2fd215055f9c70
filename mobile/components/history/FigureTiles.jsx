import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { sizes, spacing, type } from "@/assets/themes/theme";
import { NumberTile, Row } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

const VARIANTS = ["value", "heading", "figure", "subheading", "strong"];
const FIGURE_WIDTH_EM = 0.62;

const toneOf = (value) => (value < 0 ? "lost" : "primary");

/** A function that tells whether a text fits one of three tiles in a row, at a variant of the theme's type. */
function useFits() {
    const page = Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.gutter;
    const room = (page - 2 * spacing.sm) / 3 - 2 * spacing.md;
    return (text, variant) => type[variant].fontSize * FIGURE_WIDTH_EM * text.length <= room;
}

/** Profit, ROI and hit rate, for a report's total or one of its rows. A tap tells how each is worked out. */
export default function FigureTiles({ figures, currency, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const fits = useFits();
    const { profit, staked, roi, hitRate, won, lost } = figures;
    const profitText = (digits) => format.money(profit, currency, { signed: true, digits });
    const showsCents = Math.abs(profit) < 10 || fits(profitText(2), "figure");
    const tiles = [
        ["profit", profitText(showsCents ? 2 : 0), toneOf(profit)],
        ["roi", format.percent(roi, { digits: Math.abs(roi) < 100 ? 1 : 0 }), toneOf(roi)],
        ["hitRate", format.percent(hitRate), "primary"],
    ];
    const variant = VARIANTS.find((size) => tiles.every(([, value]) => fits(value, size))) ?? "label";
    const exact = { profit: profitText(2), staked: format.money(staked, currency), won, total: won + lost };

    return (
        <Row align="stretch" style={style}>
            {tiles.map(([name, value, tone]) => (
                <NumberTile
                    key={name}
                    label={t(`figures.${name}`)}
                    explanation={t(`explanations.${name}`, exact)}
                    {...{ value, tone, variant }}
                />
            ))}
        </Row>
    );
}
