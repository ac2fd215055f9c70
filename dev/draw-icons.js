// Draws the app's icons and splash mark: node dev/draw-icons.js
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { GlobalFonts, createCanvas } from "@napi-rs/canvas";

const assets = new URL("../mobile/assets/", import.meta.url);
const scheme = JSON.parse(await readFile(new URL("themes/scheme.json", assets), "utf8"));

GlobalFonts.registerFromPath(
    createRequire(assets).resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
    "Inter",
);

// Every picture is drawn on a square of 1,000 units.
const SIDE = 1000;

function drawGround(pen, cornerRadius) {
    const light = pen.createLinearGradient(0, 0, SIDE, SIDE);
    light.addColorStop(0, scheme.onPrimaryContainer);
    light.addColorStop(0.7, scheme.primary);
    pen.fillStyle = light;
    pen.roundRect(0, 0, SIDE, SIDE, cornerRadius);
    pen.fill();
}

function drawMark(pen, fontSize, ink) {
    Object.assign(pen, { font: `${fontSize}px Inter`, fillStyle: ink, letterSpacing: `${-fontSize / 40}px` });
    const { width, actualBoundingBoxAscent: height } = pen.measureText("90'");
    pen.fillText("90'", (SIDE - width) / 2 + fontSize / 30, (SIDE + height) / 2);
}

const PICTURES = {
    "icon.png": { pixels: 1024, cornerRadius: 0, fontSize: 470 },
    "splash.png": { pixels: 512, cornerRadius: 290, fontSize: 450 },
    "adaptive-icon.png": { pixels: 1024, fontSize: 300 },
    "notification-icon.png": { pixels: 96, fontSize: 600, ink: "#FFFFFF" },
};

for (const [name, { pixels, cornerRadius, fontSize, ink = scheme.onPrimary }] of Object.entries(PICTURES)) {
    const canvas = createCanvas(pixels, pixels);
    const pen = canvas.getContext("2d");
    pen.scale(pixels / SIDE, pixels / SIDE);
    if (cornerRadius !== undefined) drawGround(pen, cornerRadius);
    drawMark(pen, fontSize, ink);
    await writeFile(new URL(`images/${name}`, assets), await canvas.encode("png"));
}
