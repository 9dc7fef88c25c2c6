import * as fc from 'fast-check';

import {
    decodeFactor,
    inWholePixels,
    linkedHeight,
    outputSize,
    planOutput,
    planQueue,
    resizeSteps,
} from '../../src/utilities/geometry';
import { readSize, searchPresets } from '../../src/utilities/presets';

const RUNS = { seed: 20270106, numRuns: 20000 };
// Small sides are where rounding goes wrong, so they get their own share of the runs.
const sizeUpTo = (max) => {
    const side = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max }));
    return fc.record({ width: side, height: side });
};
const [sources, targets] = [sizeUpTo(70000), sizeUpTo(10000)];
const holds = (...args) => fc.assert(fc.property(...args), RUNS);

const isInside = ({ x, y, width, height }, outer) =>
    [x, y, width, height].every(Number.isInteger) &&
    x >= 0 &&
    y >= 0 &&
    width >= 1 &&
    height >= 1 &&
    x + width <= outer.width &&
    y + height <= outer.height;

const share = fc.oneof(fc.constantFrom(0, 0.5, 1), fc.double({ min: 0, max: 1, noNaN: true }));
const positions = fc.record({ x: share, y: share });
const FILL = { keepAspect: true, cropsToFill: true };
const FIT = { keepAspect: true };
const STRETCH = { keepAspect: false };
const AXES = [
    ['x', 'width'],
    ['y', 'height'],
];
const factors = fc.constantFrom(1, 2, 8);
const reduced = ({ width, height }, factor) => ({
    width: Math.ceil(width / factor),
    height: Math.ceil(height / factor),
});

test('any plan crops inside what was decoded, and ends at exactly the target', () =>
    holds(
        sources,
        targets,
        fc.constantFrom(FILL, FIT, STRETCH),
        positions,
        factors,
        (source, size, mode, cropPosition, factor) => {
            const plan = planOutput({ ...source, cropPosition }, { ...size, ...mode });
            const decoded = reduced(source, factor);
            const { crop, scaled, trim } = inWholePixels(plan, source, decoded);
            const isExact = trim.width === plan.target.width && trim.height === plan.target.height;
            return isInside(crop, decoded) && isInside(trim, scaled) && isExact;
        },
    ));

test("the kept part is the largest of the output's shape, at its share of the room", () =>
    holds(sources, targets, fc.option(positions), (source, size, cropPosition) => {
        const { kept } = planOutput({ ...source, cropPosition }, { ...size, ...FILL });
        const scale = Math.max(size.width / source.width, size.height / source.height);
        return AXES.every(([axis, side]) => {
            const start = (source[side] - size[side] / scale) * (cropPosition?.[axis] ?? 0.5);
            return Math.abs(kept[axis] - start) < 1e-6 && Math.abs(kept[side] - size[side] / scale) < 1e-6;
        });
    }));

test('whole pixels move an edge of the kept part by at most a pixel, of the source or the output', () =>
    holds(sources, targets, positions, (source, size, cropPosition) => {
        const plan = planOutput({ ...source, cropPosition }, { ...size, ...FILL });
        const { crop, scaled, trim } = inWholePixels(plan, source, source);
        return AXES.every(([axis, side]) => {
            const inSource = (at) =>
                crop[axis] + ((trim[axis] + at * size[side]) * crop[side]) / scaled[side];
            const finerPixel = Math.min(1, plan.kept[side] / size[side]);
            return [0, 1].every(
                (at) => Math.abs(inSource(at) - plan.kept[axis] - at * plan.kept[side]) <= finerPixel,
            );
        });
    }));

test('a reduced decode that is a pixel too large is cropped, not resampled', () => {
    const source = { width: 8064, height: 6048 };
    const plan = planOutput(source, { width: 1080, height: 1920, ...FILL });
    expect(inWholePixels(plan, source, { width: 2561, height: 1921 }).crop).toMatchObject(plan.target);
});

test('with one side set to Any, the other is exact unless that would pass 10000', () =>
    holds(
        sources,
        targets,
        fc.shuffledSubarray(['width', 'height'], { minLength: 2 }),
        fc.boolean(),
        (source, size, [given, any], fieldsAreLinked) => {
            const { target } = planOutput(source, { ...size, [any]: null, ...FIT, fieldsAreLinked });
            const inRatio = (size[given] * source[any]) / source[given];
            if (inRatio > 10000) return target[any] === 10000 && target[given] <= size[given];
            return (
                target[given] === size[given] && Math.abs(target[any] - Math.max(1, inRatio)) <= 0.5 + 1e-6
            );
        },
    ));

test('only a change of shape counts as a stretch', () => {
    const queue = [
        { width: 4080, height: 3072 },
        { width: 3000, height: 4000 },
    ];
    expect(planQueue(queue, { width: 500, height: 376, ...STRETCH }).stretchedCount).toBe(1);
    expect(planQueue(queue, { width: 500, height: 376, ...FILL }).stretchedCount).toBe(0);
});

test('a queue keeps a side of Any until every output has one size', () => {
    const sizeOf = (queue) => planQueue(queue, { width: 1600, height: null, ...FIT }).size;
    const [wide, tall] = [
        { width: 400, height: 300 },
        { width: 300, height: 400 },
    ];
    expect(sizeOf([])).toEqual({ width: 1600, height: null });
    expect(sizeOf([wide, tall])).toEqual({ width: 1600, height: null });
    expect(sizeOf([wide, wide])).toEqual({ width: 1600, height: 1200 });
});

test('a fitted output stays in its box, touches it, and keeps its ratio', () =>
    holds(sources, targets, (source, box) => {
        const { width, height } = outputSize(source, box, 'fit');
        const scale = Math.min(box.width / source.width, box.height / source.height);
        const isNear = (length, exact) => length === 1 || Math.abs(length - exact) <= 0.5;
        return (
            isInside({ x: 0, y: 0, width, height }, box) &&
            (width === box.width || height === box.height) &&
            isNear(width, source.width * scale) &&
            isNear(height, source.height * scale)
        );
    }));

test('linked fields give the two numbers shown', () =>
    holds(sources, targets, (source, { width }) => {
        const shown = { width, height: linkedHeight(source, width) };
        const output = outputSize(source, shown, 'fit', true);
        return output.width === shown.width && output.height === shown.height;
    }));

test('no step reduces by more than half, and the last is the target', () =>
    holds(sources, targets, (source, target) => {
        const sizes = [source, ...resizeSteps(source, target)];
        const isGentle = sizes
            .slice(1)
            .every(
                (size, index) =>
                    size.width * 2 >= sizes[index].width && size.height * 2 >= sizes[index].height,
            );
        return isGentle && sizes.at(-1).width === target.width && sizes.at(-1).height === target.height;
    }));

test('a shrunk decode still covers the target', () =>
    holds(sources, targets, (source, target) => {
        const factor = decodeFactor(source, target);
        return (
            factor === 1 || (source.width / factor >= target.width && source.height / factor >= target.height)
        );
    }));

test.each([
    [4000, 3000, 1080, 1350, { x: 800, y: 0, width: 2400, height: 3000 }],
    [4032, 3024, 1080, 1350, { x: 806, y: 0, width: 2419, height: 3024 }],
    [3024, 4032, 851, 315, { x: 0, y: 1456, width: 3024, height: 1119 }],
])('%i×%i to %i×%i', (width, height, toWidth, toHeight, crop) => {
    const plan = planOutput({ width, height }, { width: toWidth, height: toHeight, ...FILL });
    expect(inWholePixels(plan, { width, height }, { width, height }).crop).toEqual(crop);
});

test('in a batch the formula stands, even where linked fields would differ', () => {
    expect(outputSize({ width: 4080, height: 3072 }, { width: 500, height: 376 }, 'fit')).toEqual({
        width: 499,
        height: 376,
    });
});

test.each([
    ['no images', [], { size: { width: 100, height: 100 }, isExact: false, enlargedCount: 0 }],
    [
        'one ratio',
        [
            [400, 200],
            [40, 20],
            [0, 0],
        ],
        { size: { width: 100, height: 50 }, isExact: true, enlargedCount: 1 },
    ],
    [
        'two ratios',
        [
            [400, 200],
            [100, 100],
        ],
        { size: { width: 100, height: 100 }, isExact: false, enlargedCount: 0 },
    ],
])('a fitted queue of %s', (name, sizes, summary) => {
    const queue = sizes.map(([width, height]) => ({ width, height }));
    expect(planQueue(queue, { width: 100, height: 100, keepAspect: true })).toMatchObject(summary);
});

test.each([
    ['reels', ['story-reel']],
    ['Instagram stories', ['story-reel']],
    ['thumbnails', ['youtube-thumbnail']],
    ['twitter', ['x-post', 'x-header']],
    ['1080', ['instagram-post', 'instagram-square', 'story-reel', 'tiktok']],
    ['1080x1920', ['story-reel', 'tiktok']],
    ['851 × 315 px', ['facebook-cover']],
])('searching for "%s"', (query, ids) => {
    expect(searchPresets(query).flatMap(({ presets }) => presets.map(({ id }) => id))).toEqual(ids);
});

test('any stored size reads as a valid one', () =>
    fc.assert(
        fc.property(
            fc.record({ presetId: fc.jsonValue(), width: fc.jsonValue(), height: fc.jsonValue() }),
            (stored) => {
                const { width, height } = readSize(stored, true).sizing;
                return [width, height].every((side) => Number.isInteger(side) && side >= 1 && side <= 10000);
            },
        ),
        { ...RUNS, numRuns: 500 },
    ));
