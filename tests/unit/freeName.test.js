import * as fc from 'fast-check';

import { freeName, MAX_NAME_BYTES, outputName } from '../../src/utilities/fileNames';

const SIZE = { width: 80, height: 60 };
const nextAfter = (fileName, ...others) =>
    freeName({ fileName, ...SIZE }, (name) => [fileName, ...others].includes(name));

test.each([
    [['a.jpg', 'a_1.jpg', 'a_3.jpg'], 'a_2.jpg'],
    [['a_80x60_1.jpg'], 'a_80x60_2.jpg'],
    [['SKU_114.jpg'], 'SKU_114_1.jpg'],
    [['frame_10x15_2.jpg'], 'frame_10x15_2_1.jpg'],
])('with %j taken, the next name is %s', (taken, next) => {
    expect(nextAfter(...taken)).toBe(next);
});

test('any source gives a valid name, with room for a clash', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (source) => {
            const next = nextAfter(outputName(source, SIZE, 'webp'));
            expect(next).toMatch(/^[^./\\:*?"<>|][^/\\:*?"<>|]*_80x60_1\.webp$/);
            expect(next.isWellFormed()).toBe(true);
            expect(Buffer.byteLength(next)).toBeLessThanOrEqual(MAX_NAME_BYTES);
        }),
        { seed: 1, numRuns: 1000 },
    );
});
