import { AppError } from '../../utilities/errors';
import { mimeOf } from '../../utilities/formats';
import { inWholePixels, resizeSteps } from '../../utilities/geometry';
import { uprightSize, uprightTurn } from '../../utilities/images/orientation';

// Past this a browser may hand back a blank canvas without an error.
const MAX_CANVAS_SIDE = 32767;
const MAX_KEPT_PIXELS = 4_000_000;

// This worker's latest output. The next of its size reuses it, as allocating costs as much as drawing.
let output = null;

function newCanvas({ width, height }, settings) {
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        ...settings,
        willReadFrequently: false,
    });
    if (!context) throw new AppError('outOfMemory');
    return context;
}

const free = (context) => Object.assign(context.canvas, { width: 0, height: 0 });

function outputCanvas({ width, height }, settings) {
    const kind = JSON.stringify([width, height, settings]);
    if (output?.kind === kind) {
        output.context.resetTransform();
        output.context.clearRect(0, 0, width, height);
    } else {
        if (output) free(output.context);
        output = {
            kind,
            context: newCanvas({ width, height }, settings),
            isWide: settings.colorSpace !== 'srgb',
        };
    }
    return output.context;
}

// Paints the upright image so that its `crop` covers `size`.
function paintCrop(context, { image, factor = 1, orientation = 1 }, source, crop, size) {
    const stored = uprightSize(source, orientation);
    const { degrees, mirrored } = uprightTurn(orientation);
    context.scale(size.width / crop.width, size.height / crop.height);
    context.translate(source.width / 2 - crop.x, source.height / 2 - crop.y);
    if (mirrored) context.scale(-1, 1);
    context.transform(...quarterTurn(degrees), 0, 0);
    context.translate(-stored.width / 2, -stored.height / 2);
    context.scale(factor, factor);
    if (image instanceof ImageBitmap) context.drawImage(image, 0, 0);
    else paintFrame(context, image);
}

// A decoded frame has its colours converted when drawn, so only the part on the canvas is handed over.
function paintFrame(context, frame) {
    const toFrame = context.getTransform().inverse();
    const corners = [
        { x: 0, y: 0 },
        { x: context.canvas.width, y: context.canvas.height },
    ].map((point) => toFrame.transformPoint(point));
    // From an even pixel, as colour is stored for pairs, and with a margin for the filter.
    function span(axis, available) {
        const [low, high] = corners.map((corner) => corner[axis]).sort((a, b) => a - b);
        const start = Math.max(0, Math.floor(low / 2) * 2 - 2);
        return [start, Math.min(available, Math.ceil(high / 2) * 2 + 2) - start];
    }
    const [[x, width], [y, height]] = [span('x', frame.displayWidth), span('y', frame.displayHeight)];
    const part = new VideoFrame(frame, {
        visibleRect: { x, y, width, height },
        displayWidth: width,
        displayHeight: height,
    });
    context.drawImage(part, x, y);
    part.close();
}

// Whole numbers, where rotate() would leave a rounding error that softens the edges.
function quarterTurn(degrees) {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.round(of((degrees * Math.PI) / 180)));
    return [cos, sin, -sin, cos];
}

// From a reduction of 2× to an enlargement of 4×, bilinear is both faster and sharper than the browser's
// cubic filter. Beyond that it skips pixels, or shows their squares.
const suitsBilinear = (from, to) =>
    [to.width / from.width, to.height / from.height].every((scale) => scale >= 0.5 && scale <= 4);

// `decoded` is `{ image, size, factor, orientation }`: `image` is `factor` times smaller than the
// upright `size`, and still has to be turned by `orientation`.
function draw(decoded, { header, plan, format }) {
    const { target } = plan;
    const { crop, scaled, trim } = inWholePixels(plan, header, decoded.size);
    const factor = decoded.factor ?? 1;
    // Display P3 is converted only when it is encoded, by which time the next source is decoding.
    const isWide = decoded.image.colorSpace?.primaries === 'smpte432';
    const settings = { alpha: header.hasAlpha, colorSpace: isWide ? 'display-p3' : 'srgb' };
    let from = { width: crop.width / factor, height: crop.height / factor };
    const steps = resizeSteps(from, scaled).filter(
        (step) => Math.max(step.width, step.height) <= MAX_CANVAS_SIDE,
    );

    return steps.reduce((previous, step) => {
        const size = { width: Math.ceil(step.width), height: Math.ceil(step.height) };
        const isLast = step === steps.at(-1);
        const context = isLast ? outputCanvas(target, settings) : newCanvas(size, settings);
        if (isLast && format === 'jpg' && header.hasAlpha) {
            context.fillStyle = 'white';
            context.fillRect(0, 0, target.width, target.height);
        }
        if (isLast) context.translate(-trim.x, -trim.y);
        context.imageSmoothingQuality = suitsBilinear(from, size) ? 'low' : 'high';

        if (previous) context.drawImage(previous.canvas, 0, 0, size.width, size.height);
        else paintCrop(context, decoded, decoded.size, crop, size);
        if (previous) free(previous);
        if (context.isContextLost?.()) throw new AppError('outOfMemory');
        from = size;
        return context;
    }, null);
}

// Puts the `tiles` of a HEIC together, and frees them.
export async function joinTiles({ header, tiled: { tiles, size, factor } }) {
    if (header.tileCount === 1) return { image: tiles[0].image, size, factor };
    const context = newCanvas({ width: size.width / factor, height: size.height / factor }, { alpha: false });
    for (const { image, x, y } of tiles) {
        context.drawImage(image, x, y);
        image.close();
    }
    return { image: context.canvas.transferToImageBitmap(), size, factor };
}

// The task that decodes a job's source and draws its output. Only the output outlives it.
export const drawWith = (decode) => async (job) => {
    const decoded = await decode(job);
    try {
        // Reading a pixel makes the browser carry out the drawing, which it would otherwise put off.
        draw(decoded, job).getImageData(0, 0, 1, 1);
        return {};
    } finally {
        decoded.image.close();
    }
};

function toSrgb({ canvas }) {
    const context = newCanvas(canvas, { alpha: false });
    context.drawImage(canvas, 0, 0);
    return context;
}

// The task that encodes what this worker drew last.
export async function encode({ format, quality }) {
    const context = output.isWide ? toSrgb(output.context) : output.context;
    const type = mimeOf(format);
    try {
        const blob = await context.canvas.convertToBlob({ type, quality: quality / 100 });
        // A browser that lacks an encoder answers with PNG.
        if (blob.type !== type) throw new AppError('formatUnavailable');
        return { output: blob };
    } finally {
        const isKept = context.canvas.width * context.canvas.height <= MAX_KEPT_PIXELS;
        if (output.isWide) free(context);
        if (!isKept) {
            free(output.context);
            output = null;
        }
    }
}
