import { MAX_DIMENSION } from './limits';

// Keeps floating-point noise from adding a whole pixel.
const NOISE = 1e-6;
// A reduced decode is often a pixel or two larger than the target, and resampling by so little only blurs.
const NEGLIGIBLE_SURPLUS = 1.004;
// A panorama's thumbnail is no longer than this many times the side asked for.
const MAX_THUMBNAIL_SIDES = 3;

const roundToPixel = (length) => Math.max(1, Math.round(length));

const upTo = (most, value) => Math.max(0, Math.min(most, value));

// 'fill' crops to the size, 'fit' keeps the whole image inside it. A preset always fills.
export function fitMode({ keepAspect, presetId, cropsToFill }) {
    if (!keepAspect) return 'stretch';
    return presetId || cropsToFill ? 'fill' : 'fit';
}

export const linkedHeight = (source, width) => roundToPixel((width * source.height) / source.width);

export const linkedWidth = (source, height) => roundToPixel((height * source.width) / source.height);

const hasRatioOf = (source, { width, height }) =>
    height === linkedHeight(source, width) || width === linkedWidth(source, height);

// In 'fit' a side may be null, for "Any".
export function outputSize(source, { width, height }, mode, fieldsAreLinked = false) {
    // With linked fields the user has seen both numbers, so rounding must not change either.
    const isAsShown = fieldsAreLinked && width && height && hasRatioOf(source, { width, height });
    if (mode !== 'fit' || isAsShown) return { width, height };
    const scale = Math.min(
        (width ?? MAX_DIMENSION) / source.width,
        (height ?? MAX_DIMENSION) / source.height,
    );
    return { width: roundToPixel(source.width * scale), height: roundToPixel(source.height * scale) };
}

// The largest part of the source that has the target's shape.
function cropFor(source, target) {
    const { x = 0.5, y = 0.5 } = source.cropPosition ?? {};
    const width = Math.min(source.width, (source.height * target.width) / target.height);
    const height = Math.min(source.height, (source.width * target.height) / target.width);
    return { x: (source.width - width) * x, y: (source.height - height) * y, width, height };
}

// What `options` make of one source. The tiles, the summary and the renderers all take their numbers from here.
// `source.cropPosition` is `{ x, y }`, each a share of the room on that axis, and the centre if absent.
// `kept` is the part of the upright source that reaches the output, in pixels that need not be whole.
export function planOutput(source, options) {
    const mode = fitMode(options);
    const target = outputSize(source, options, mode, options.fieldsAreLinked);
    const whole = { x: 0, y: 0, width: source.width, height: source.height };
    return {
        mode,
        target,
        kept: mode === 'fill' ? cropFor(source, target) : whole,
        isEnlarged: target.width > source.width || target.height > source.height,
        isStretched: mode === 'stretch' && !hasRatioOf(source, target),
    };
}

// The whole picture in its own shape, large enough to cover a square of `side`.
export function planThumbnail({ width, height }, side) {
    const [long, short] = [Math.max(width, height), Math.min(width, height)];
    const box = Math.ceil(Math.min(long, (side * long) / short, side * MAX_THUMBNAIL_SIDES));
    return planOutput({ width, height }, { width: box, height: box, keepAspect: true });
}

// The queue as a whole: the size that every output has, or else the box that they all fit in.
// A source whose header could not be read has no size, and gives no output.
export function planQueue(sources, options) {
    const plans = sources.filter((source) => source.width > 0).map((source) => planOutput(source, options));
    const sizes = new Set(plans.map(({ target }) => `${target.width} ${target.height}`));
    const { width, height } = sizes.size === 1 ? plans[0].target : options;
    return {
        size: { width, height },
        isExact: sizes.size === 1 || fitMode(options) !== 'fit',
        enlargedCount: plans.filter((plan) => plan.isEnlarged).length,
        stretchedCount: plans.filter((plan) => plan.isStretched).length,
    };
}

// The custom fields follow one image's ratio. For several they are a box.
export const optionsForQueue = (options, sourceCount) => ({ ...options, fieldsAreLinked: sourceCount === 1 });

// One axis of `inWholePixels`: `length` pixels from `start`, of the `available` ones, become `goal` pixels.
function wholeSpan(start, length, available, goal, allowedSurplus) {
    if (length >= goal) {
        const size = length <= goal * allowedSurplus ? goal : Math.round(length);
        const from = upTo(available - size, Math.round(start + (length - size) / 2 - NOISE));
        return { from, size, scaled: goal, trimFrom: 0 };
    }
    // Enlarging magnifies a rounded crop into visible stretch, so more is taken and trimmed afterwards.
    const from = Math.floor(start + NOISE);
    const size = Math.ceil(start + length - NOISE) - from;
    const scaled = Math.max(goal, Math.round((size * goal) / length));
    return {
        from,
        size,
        scaled,
        trimFrom: upTo(scaled - goal, Math.round(((start - from) * goal) / length)),
    };
}

// A plan's `kept` on a `decoded` picture, which may be smaller than its `source`:
// take `crop` from it, resize that to `scaled`, and keep `trim` of the result.
export function inWholePixels({ mode, target, kept }, source, decoded) {
    const surplus = mode === 'fill' && decoded.width < source.width ? NEGLIGIBLE_SURPLUS : 1;
    function along(axis, side) {
        const toDecoded = (length) => (length * decoded[side]) / source[side];
        return wholeSpan(toDecoded(kept[axis]), toDecoded(kept[side]), decoded[side], target[side], surplus);
    }
    const [across, down] = [along('x', 'width'), along('y', 'height')];
    return {
        crop: { x: across.from, y: down.from, width: across.size, height: down.size },
        scaled: { width: across.scaled, height: down.scaled },
        trim: { x: across.trimFrom, y: down.trimFrom, ...target },
    };
}

// The most a JPEG decoder can shrink while decoding (1, 2, 4 or 8) and still cover the target.
export function decodeFactor(source, target) {
    const covers = (factor) =>
        Math.floor(source.width / factor) >= target.width &&
        Math.floor(source.height / factor) >= target.height;
    return [8, 4, 2].find(covers) ?? 1;
}

// One bilinear pass skips pixels beyond 2×, so larger reductions go by halves. The last size is `to`.
export function resizeSteps(from, to) {
    const halve = (length, goal) => (length > 2 * goal ? Math.ceil(length / 2) : length);
    const steps = [];
    let { width, height } = from;
    while (width > 2 * to.width || height > 2 * to.height) {
        width = halve(width, to.width);
        height = halve(height, to.height);
        steps.push({ width, height });
    }
    return [...steps, { width: to.width, height: to.height }];
}
