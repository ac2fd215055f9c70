import { createRequire } from "node:module";
import { GlobalFonts } from "@napi-rs/canvas";

const require = createRequire(import.meta.url);
const ICON_DIRECTORY = "@expo/vector-icons/build/vendor/react-native-vector-icons";
// The icons that betting apps show beside text. Those that look like a character, such as a bare cross, are left out.
const ICON_NAME =
    /^((progress-)?clock(-time-\w+)?|timer|soccer|tshirt-\w+|(check|close|plus|minus|play|help|alert)-circle|check(-bold)?|checkbox-(blank|marked)(-circle)?|radiobox-\w+|(chevron|menu)-(up|down)|trash-can|delete|share(-variant)?|export-variant|content-copy|information|bell|star|chart-(line|bar)|signal|wifi|battery|lock|flag|shield(-\w+)?|trophy|television|flash|fire|account|home|cog|magnify|pencil|refresh|calendar|ticket|gift)(-outline)?$/;

const ICONS = Object.entries(require(`${ICON_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`))
    .filter(([name]) => ICON_NAME.test(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint));
GlobalFonts.registerFromPath(require.resolve(`${ICON_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`), "training-icons");

/** Apps mark an open selection with an empty ring, which is rounder and larger than the letter O. */
function drawStatusRing(context, size, random) {
    Object.assign(context, { strokeStyle: context.fillStyle, lineWidth: size * random.between(0.04, 0.1) });
    context.beginPath();
    context.arc(size / 2, 0, size * random.between(0.38, 0.46), 0, 2 * Math.PI);
    context.stroke();
}

/** Draws a random icon of `size` pixels from `left`, level with the text of `style`. */
export function drawIcon(context, { left, size }, { baseline, capHeight }, random) {
    context.save();
    context.translate(left, baseline - capHeight / 2);
    context.scale(0.75, 1);
    if (random.chance(0.2)) {
        drawStatusRing(context, size, random);
    } else {
        Object.assign(context, { font: `${Math.round(size)}px "training-icons"`, textBaseline: "middle" });
        context.fillText(random.pick(ICONS), 0, 0);
    }
    context.restore();
}
