import fs from 'node:fs';
import path from 'node:path';

import { assertWhole, readHeader } from '../../src/utilities/images/inspect';
import { aperture, box, tiledHeic, turn } from '../support/heicFiles';

const fixture = (name) => fs.readFileSync(path.join(__dirname, '..', 'fixtures', name));
const fileOf = (bytes) => ({
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
});

async function verdict(bytes) {
    const file = fileOf(bytes);
    return assertWhole(file, await readHeader(file)).then(
        () => 'whole',
        (error) => error.kind,
    );
}

const FILES = [
    ['tiled', tiledHeic()],
    ['plain', fixture('quarters-p3.heic')],
    ['transparent', fixture('cut-out.heic')],
];

test('the header gives the upright size, and the tiles that can be decoded one by one', async () => {
    const header = (options) => readHeader(fileOf(tiledHeic(options)));
    expect(await header()).toMatchObject({ width: 192, height: 128, tileCount: 6, hasAlpha: false });
    expect(await header({ properties: [turn(1)] })).toMatchObject({ width: 128, height: 192, tileCount: 6 });
    expect(await header({ properties: [aperture(100, 60)] })).toMatchObject({ width: 100, tileCount: 1 });
    expect(await readHeader(fileOf(fixture('cut-out.heic')))).toMatchObject({ hasAlpha: true, tileCount: 1 });
});

describe.each(FILES)('a %s file', (_, bytes) => {
    const lengths = Array.from({ length: bytes.length - 66 }, (_, index) => 64 + index);

    test('is whole, whatever follows it', async () => {
        for (const trailer of [Buffer.alloc(0), Buffer.alloc(999), box('mpvd', 'video').subarray(0, 10)])
            expect(await verdict(Buffer.concat([bytes, trailer]))).toBe('whole');
    });

    test('is damaged wherever it is cut, also when zeros fill the rest', async () => {
        const verdicts = new Set();
        for (const length of lengths) {
            verdicts.add(await verdict(bytes.subarray(0, length)));
            verdicts.add(await verdict(Buffer.from(bytes).fill(0, length)));
        }
        expect([...verdicts]).toEqual(['damaged']);
    });
});

test('a tile lost to zeros is damage, though later ones are there', async () => {
    const bytes = tiledHeic({ set: 'photo', width: 4032, height: 3024 });
    expect(await verdict(bytes)).toBe('whole');
    const start = bytes.length >> 1;
    expect(await verdict(Buffer.from(bytes).fill(0, start, start + (bytes.length >> 5)))).toBe('damaged');
});

test('a file that lost only the metadata after its picture is whole, and is padded to its length', async () => {
    const file = fileOf(fixture('quarters-rotated.heic').subarray(0, -100));
    expect(await assertWhole(file, await readHeader(file))).toEqual([
        { start: 0, end: file.size },
        new Uint8Array(100),
    ]);
});

test('a flood of boxes is refused without reading it all', async () => {
    const flood = (count) => Buffer.alloc(count * 8, box('free'));
    const file = fileOf(tiledHeic({ beforeMeta: flood(2_000_000) }));
    const read = jest.fn(file.read);
    expect(await readHeader({ ...file, read })).toMatchObject({ type: 'heic', width: 0 });
    expect(Math.max(...read.mock.calls.map(([offset]) => offset))).toBeLessThan(2 ** 20);
    expect(await verdict(tiledHeic({ properties: [flood(200_000)] }))).toBe('damaged');
    expect(await verdict(tiledHeic({ beforeMeta: flood(1000), properties: [flood(1000)] }))).toBe('whole');
});
