import * as fc from 'fast-check';

import {
    decodeFactor,
    linkedHeight,
    outputSize,
    planOutput,
    planQueue,
    planResize,
    resizeSteps,
} from '../../src/utilities/geometry';
import { PRESETS, readSize, searchPresets } from '../../src/utilities/presets';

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

test('any plan crops inside the source and ends at exactly the target', () =>
    holds(sources, targets, fc.constantFrom('fill', 'fit', 'stretch'), (source, target, mode) => {
        const { crop, scaled, trim } = planResize(source, target, mode);
        return (
            isInside(crop, source) &&
            isInside(trim, scaled) &&
            trim.width === target.width &&
            trim.height === target.height
        );
    }));

test('a preset crop is centred, and distorts by no more than a pixel', () =>
    holds(sources, fc.constantFrom(...PRESETS), (source, preset) => {
        const { crop, scaled } = planResize(source, preset, 'fill');
        const scale = Math.max(preset.width / source.width, preset.height / source.height);
        return ['width', 'height'].every(
            (side, axis) =>
                Math.abs(crop[side] * scale - scaled[side]) <= 1 &&
                Math.abs(source[side] - crop[side] - 2 * [crop.x, crop.y][axis]) <= 1,
        );
    }));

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
    expect(planResize({ width, height }, { width: toWidth, height: toHeight }, 'fill').crop).toEqual(crop);
});

test('in a batch the formula stands, even where linked fields would differ', () => {
    expect(outputSize({ width: 4080, height: 3072 }, { width: 500, height: 376 }, 'fit')).toEqual({
        width: 499,
        height: 376,
    });
});

test("the part shown as kept is the centred window of the output's shape, to a source pixel", () =>
    holds(sources, targets, (source, size) => {
        const { kept } = planOutput(source, { ...size, keepAspect: true, cropsToFill: true });
        const scale = Math.max(size.width / source.width, size.height / source.height);
        return ['width', 'height'].every((side, axis) => {
            const margin = (source[side] - size[side] / scale) / 2;
            return (
                Math.abs([kept.x, kept.y][axis] - margin) <= 1 &&
                Math.abs(kept[side] - size[side] / scale) <= 1
            );
        });
    }));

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
    expect(planQueue(queue, { width: 100, height: 100, keepAspect: true })).toEqual(summary);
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
                const { width, height } = readSize(stored);
                return [width, height].every((side) => Number.isInteger(side) && side >= 1 && side <= 10000);
            },
        ),
        { ...RUNS, numRuns: 500 },
    ));
