import { expose } from "./damage/lens.js";
import { PRINT_DAMAGE } from "./damage/mechanism.js";
import { PAPER_DAMAGE, blurRow } from "./damage/paper.js";
import { frameScene, fromCanvas } from "./damage/scene.js";
import { HELD_OUT_RECEIPTS, PRACTICE_RECEIPTS, SCREENS } from "./layouts/index.js";
import { seededRandom } from "../random.js";
import { writeTicket } from "./ticket.js";
import { typeset } from "./typeset.js";
import { addSubstituteClause, wordSelection } from "./wording.js";

export const LAYOUTS = { ...PRACTICE_RECEIPTS, ...SCREENS, ...HELD_OUT_RECEIPTS };

const PALETTES = {
    paper: { ground: "#f1eee6", ink: "#26242a", quiet: "#26242a", accent: "#26242a" },
    light: { ground: "#ffffff", ink: "#1c1e21", quiet: "#868c94", accent: "#0b7a55" },
    dark: { ground: "#1b2a41", ink: "#f2f5f8", quiet: "#8d9bb0", accent: "#2f9bf0" },
};

/**
 * Prints `{ type, stake, systemK, selections }` and gives `{ image, label }`: a JPEG, and what it says.
 * A selection is `{ home, away, kickoff, league, market, pick, line, player, odds, banker, group, groupOdds }`.
 * `blur: { row, part }` blurs the selection at that index, or only its "odds".
 */
export async function printSlip(slip, options = {}) {
    const { language = "it", layout = language === "it" ? "agency" : "shop", seed = 1, damage = [], blur } = options;
    const { set: buildLines, screen, oddsFormats, getWording = wordSelection } = LAYOUTS[layout];
    const { font = screen ? "roboto" : "roboto-mono", oddsFormat = oddsFormats[0] } = options;
    const random = seededRandom(seed);

    const selections = slip.selections.map((selection) => ({
        ...addSubstituteClause(getWording(selection, language, random), selection, language),
        ...selection,
    }));
    const worded = { type: selections.length > 1 ? "multiple" : "single", stake: 10, ...slip, selections };
    const style = screen
        ? {
              palette: PALETTES[random.pick(["light", "dark"])],
              columns: random.int(42, 52),
              leading: random.between(1.45, 1.8),
          }
        : {
              palette: PALETTES.paper,
              columns: random.int(44, 50),
              leading: random.between(1.15, 1.5),
              dashed: random.chance(0.7),
          };
    const sheet = typeset(
        buildLines(writeTicket(worded, { language, oddsFormat }), random),
        { ...style, font },
        random,
    );

    damage.forEach((name) => PRINT_DAMAGE[name]?.(sheet, random));
    if (blur) blurRow(sheet, blur);
    damage.forEach((name) => PAPER_DAMAGE[name]?.(sheet, random));
    const image = screen
        ? await fromCanvas(sheet.canvas)
              .resize(random.pick([560, 750, 1080]))
              .jpeg({ quality: 80 })
              .toBuffer()
        : await expose(await frameScene(sheet, damage, random), damage, random);
    return { image, label: { kind: screen ? "screenshot" : "paper", language, layout, font, damage, blur, ...worded } };
}
