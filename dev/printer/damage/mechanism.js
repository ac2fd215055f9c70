import { createCanvas } from "@napi-rs/canvas";

// 80 mm of paper at 8 dots per mm.
const THERMAL_DOT_COUNT = 640;
const THERMAL_INK_THRESHOLD = 175;
const SKEW_STRIP_HEIGHT = 8;
const FULL_LOAD_INK_SHARE = 0.12;

/** Redraws the sheet as the 1-bit raster of a thermal head, with uneven heat from dot to dot. */
function rasterizeToDots({ canvas, pen: context, ground }, random) {
    const raster = createCanvas(THERMAL_DOT_COUNT, Math.round((canvas.height * THERMAL_DOT_COUNT) / canvas.width));
    const rasterContext = raster.getContext("2d");
    rasterContext.drawImage(canvas, 0, 0, raster.width, raster.height);
    const pixels = rasterContext.getImageData(0, 0, raster.width, raster.height);
    for (let offset = 0; offset < pixels.data.length; offset += 4) {
        const alpha = pixels.data[offset + 1] < THERMAL_INK_THRESHOLD ? random.int(150, 255) : 0;
        pixels.data.set([38, 36, 42, alpha], offset);
    }
    rasterContext.putImageData(pixels, 0, 0);
    context.fillStyle = ground;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(raster, 0, 0, canvas.width, canvas.height);
}

/** Compresses a few bands vertically, as a slipping feed roller does, and moves the span boxes to match. */
function compressFeedBands({ canvas, pen: context, spans }, random) {
    const { width, height } = canvas;
    for (let y = random.int(100, 400); y < height - 200; y += random.int(200, 450)) {
        const bandHeight = random.int(30, 70);
        const lostHeight = Math.round(bandHeight * random.between(0.2, 0.35));
        const copy = createCanvas(width, height - y);
        copy.getContext("2d").drawImage(canvas, 0, -y);
        const restHeight = copy.height - bandHeight;
        context.drawImage(copy, 0, 0, width, bandHeight, 0, y, width, bandHeight - lostHeight);
        context.drawImage(copy, 0, bandHeight, width, restHeight, 0, y + bandHeight - lostHeight, width, restHeight);

        const mapY = (sourceY) => sourceY - lostHeight * Math.min(1, Math.max(0, (sourceY - y) / bandHeight));
        for (const span of spans) {
            const { box } = span;
            span.box = { ...box, y: mapY(box.y), height: mapY(box.y + box.height) - mapY(box.y) };
        }
    }
}

/** Slopes the lines and lets them wander sideways, as a loosely loaded roll does, and moves the span boxes to match. */
function skewPrint({ canvas, pen: context, ground, spans }, random) {
    const { width, height } = canvas;
    const slope = random.pick([-1, 1]) * random.between(0.008, 0.02);
    const [amplitude, wavelength] = [random.between(10, 22), random.between(900, 1600)];
    const getShiftX = (y) => amplitude * Math.sin((2 * Math.PI * y) / wavelength);
    const getShiftY = (x) => slope * (x - width / 2);

    const sloped = createCanvas(width, height);
    const slopedContext = sloped.getContext("2d");
    slopedContext.setTransform(1, slope, 0, 1, 0, getShiftY(0));
    slopedContext.drawImage(canvas, 0, 0);
    context.fillStyle = ground;
    context.fillRect(0, 0, width, height);
    for (let y = 0; y < height; y += SKEW_STRIP_HEIGHT) {
        context.drawImage(sloped, 0, y, width, SKEW_STRIP_HEIGHT, getShiftX(y), y, width, SKEW_STRIP_HEIGHT);
    }

    for (const span of spans) {
        const { box } = span;
        const rise = Math.abs(slope) * box.width;
        const y = box.y + getShiftY(box.x + box.width / 2) - rise / 2;
        span.box = { ...box, x: box.x + getShiftX(box.y), y, height: box.height + rise };
    }
}

/** Fades each dot row by the share of the head that it fires, as a weak power supply with mains ripple does. */
function fadeDenseRows({ canvas, pen: context, ground }, random) {
    const { width, height } = canvas;
    const { data } = context.getImageData(0, 0, width, height);
    const [maxOpacity, ripplePeriod] = [random.between(0.4, 0.55), random.between(9, 17)];
    context.save();
    context.fillStyle = ground;
    for (let y = 0; y < height; y++) {
        const row = data.subarray(4 * width * y, 4 * width * (y + 1));
        const inkShare = row.filter((value) => value < THERMAL_INK_THRESHOLD).length / row.length;
        const ripple = 0.7 + 0.3 * Math.sin((2 * Math.PI * y) / ripplePeriod);
        context.globalAlpha = maxOpacity * ripple * Math.min(1, inkShare / FULL_LOAD_INK_SHARE);
        context.fillRect(0, y, width, 1);
    }
    context.restore();
}

/** Damage done by the printer. It precedes `blurRow`, whose grey levels a 1-bit raster would erase. */
export const PRINT_DAMAGE = {
    thermalDots: rasterizeToDots,
    feedSlip: compressFeedBands,
    skewedFeed: skewPrint,
    voltageSag: fadeDenseRows,
};
