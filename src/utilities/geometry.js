const roundToPixel = (length) => Math.max(1, Math.round(length));

// 'fill' crops to the size, 'fit' keeps the whole image inside it. A preset always fills.
export function fitMode({ keepAspect, presetId, cropsToFill }) {
    if (!keepAspect) return 'stretch';
    return presetId || cropsToFill ? 'fill' : 'fit';
}

export const linkedHeight = (source, width) => roundToPixel((width * source.height) / source.width);

export const linkedWidth = (source, height) => roundToPixel((height * source.width) / source.height);

const hasRatioOf = (source, { width, height }) =>
    height === linkedHeight(source, width) || width === linkedWidth(source, height);

// With linked fields the user has seen both numbers, so rounding must not change either.
export function outputSize(source, { width, height }, mode, fieldsAreLinked = false) {
    if (mode !== 'fit' || (fieldsAreLinked && hasRatioOf(source, { width, height })))
        return { width, height };
    const scale = Math.min(width / source.width, height / source.height);
    return { width: roundToPixel(source.width * scale), height: roundToPixel(source.height * scale) };
}

// The most a JPEG decoder can shrink while decoding (1, 2, 4 or 8) and still cover the target.
export function decodeFactor(source, target) {
    const covers = (factor) =>
        Math.floor(source.width / factor) >= target.width &&
        Math.floor(source.height / factor) >= target.height;
    return [8, 4, 2].find(covers) ?? 1;
}

const centred = (outer, width, height) => ({
    x: Math.floor((outer.width - width) / 2),
    y: Math.floor((outer.height - height) / 2),
    width,
    height,
});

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

// Whole source pixels that hold `length`, with equal margins so that the crop stays centred.
function enclosingLength(length, available) {
    const whole = Math.min(available, Math.ceil(length - 1e-6));
    return whole + ((available - whole) % 2);
}

// Take `crop` from the source, resize it to `scaled`, and keep `trim` of that. All in whole pixels.
export function planResize(source, target, mode) {
    const plan = (crop, scaled) => ({ crop, scaled, trim: centred(scaled, target.width, target.height) });
    if (mode !== 'fill') return plan(centred(source, source.width, source.height), target);

    const scale = Math.max(target.width / source.width, target.height / source.height);
    const [width, height] = [target.width / scale, target.height / scale];
    if (scale <= 1) return plan(centred(source, roundToPixel(width), roundToPixel(height)), target);

    // Enlarging magnifies a rounded crop into visible stretch, so the surplus is trimmed afterwards.
    const crop = centred(
        source,
        enclosingLength(width, source.width),
        enclosingLength(height, source.height),
    );
    return plan(crop, {
        width: Math.max(target.width, Math.round(crop.width * scale)),
        height: Math.max(target.height, Math.round(crop.height * scale)),
    });
}

// What `options` make of one source. The tiles, the summary and the run all take their numbers from here.
// `kept` is the part of the source that reaches the output, in source pixels.
export function planOutput(source, options) {
    const mode = fitMode(options);
    const target = outputSize(source, options, mode, options.fieldsAreLinked);
    const { crop, scaled, trim } = planResize(source, target, mode);
    const [across, down] = [crop.width / scaled.width, crop.height / scaled.height];
    const kept = {
        x: crop.x + trim.x * across,
        y: crop.y + trim.y * down,
        width: trim.width * across,
        height: trim.height * down,
    };
    return { mode, target, kept, isEnlarged: target.width > source.width || target.height > source.height };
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
    };
}

// The custom fields follow one image's ratio. For several they are a box.
export const optionsForQueue = (options, sourceCount) => ({ ...options, fieldsAreLinked: sourceCount === 1 });
