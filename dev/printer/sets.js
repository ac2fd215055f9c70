import { inventFixtures, inventSlip } from "./invent.js";
import { HELD_OUT_RECEIPTS, PRACTICE_RECEIPTS, SCREENS } from "./layouts/index.js";
import { LAYOUTS, printSlip } from "./print.js";
import { seededRandom } from "../random.js";

// The set lists these twice, because most receipts are monospaced.
const HELD_OUT_MONOSPACED_FONTS = [
    "biz-udmincho",
    "departure-mono",
    "fusion-pixel-12px-monospaced-sc",
    "lxgw-wenkai-mono-tc",
];
const TYPES = ["single", "multiple", "multiple", "multiple", "multiple", "system", "builder", "mixed"];
const EVERYDAY_DAMAGE = [
    "tilt",
    "perspective",
    "sideways",
    "upsideDown",
    "shadow",
    "fading",
    "creases",
    "curl",
    "penMarks",
    "busyTable",
    "softFocus",
    "noise",
];

/** The reader is built on the practice set. The held-out set shares no font or layout with it, and adds new damage. */
export const SETS = {
    practice: {
        seed: "practice",
        layouts: [PRACTICE_RECEIPTS, PRACTICE_RECEIPTS, PRACTICE_RECEIPTS, SCREENS].flatMap(Object.keys),
        paperFonts: [
            "roboto-mono",
            "courier-prime",
            "inconsolata",
            "vt323",
            "share-tech-mono",
            "dejavu-mono",
            "ubuntu-mono",
            "dotgothic16",
            "arimo",
            "tinos",
            "roboto-condensed",
            "ibm-plex-mono",
            "anonymous-pro",
            "cousine",
            "overpass-mono",
            "pt-mono",
            "nunito-sans",
            "source-sans-3",
            "poppins",
            "titillium-web",
            "archivo-narrow",
            "fira-mono",
            "noto-sans-mono",
            "red-hat-mono",
            "source-code-pro",
            "pt-sans-narrow",
            "inter",
            "dm-mono",
            "geist-mono",
            "lekton",
            "sometype-mono",
            "spline-sans-mono",
            "unifontex",
            "hind",
            "public-sans",
            "asap-condensed",
            "encode-sans-condensed",
            "atkinson-hyperlegible-mono",
            "biz-udgothic",
            "monaspace-neon",
            "bai-jamjuree",
            "commissioner",
            "funnel-sans",
            "libre-franklin",
            "open-sauce-sans",
            "recursive",
            "wix-madefor-text",
        ],
        screenFonts: ["roboto", "open-sans", "lato", "montserrat", "barlow", "roboto-condensed"],
        addedDamage: [
            "stain",
            "wornPrintHead",
            "glare",
            "crumpling",
            "shake",
            "compression",
            "thermalDots",
            "showThrough",
            "rollEndStripe",
            "dimLight",
            "feedSlip",
            "receiptStack",
            "coloredLight",
            "overexposure",
            "smudgedLens",
            "digitalZoom",
            "skewedFeed",
            "rolledEnds",
            "penLoops",
            "windowLight",
            "terrazzo",
            "twistBlur",
        ],
    },
    "held-out": {
        seed: "held-out-4",
        layouts: Object.keys(HELD_OUT_RECEIPTS),
        paperFonts: [
            ...HELD_OUT_MONOSPACED_FONTS,
            ...HELD_OUT_MONOSPACED_FONTS,
            "almarai",
            "biryani",
            "k2d",
            "pathway-extreme",
            "tajawal",
            "tasa-orbiter",
        ],
        addedDamage: ["voltageSag", "fingerprints", "backlight", "perforatedTable", "barrelDistortion", "ghosting"],
    },
};

/** Every slip of a set is on these matches. */
export const SET_FIXTURES = inventFixtures("2027-01-10");

/** Prints a set's slip number `index`, always the same one. */
export function printFromSet(name, index) {
    const { seed, layouts, paperFonts, screenFonts, addedDamage } = SETS[name];
    const random = seededRandom(`${seed} ${index}`);
    const layout = layouts[index % layouts.length];
    const { languages, oddsFormats, screen, types = TYPES, markets, maxSystemSize } = LAYOUTS[layout];
    const writing = { language: random.pick(languages), oddsFormat: random.pick(oddsFormats) };
    const slip = inventSlip(SET_FIXTURES, { ...writing, types, markets, maxSystemSize }, random);
    const options = { ...writing, layout, seed: random.int(0, 1e9) };
    if (screen) return printSlip(slip, { ...options, font: random.pick(screenFonts) });

    const damage = [
        ...random.shuffle(EVERYDAY_DAMAGE).slice(0, random.int(1, 3)),
        ...random.shuffle(addedDamage).slice(0, 1),
    ];
    const row = random.int(0, slip.selections.length - 1);
    const blur = random.chance(0.15)
        ? { row, part: random.pick(["odds", undefined]), strength: random.between(0.09, 0.25) }
        : undefined;
    return printSlip(slip, { ...options, font: random.pick(paperFonts), damage, blur });
}
