import * as fc from 'fast-check';
import sharp from 'sharp';

import { flattenOntoWhite, hasTransparentPixel } from '../../src/utilities/images/flatten';
import { assertWhole, readHeader } from '../../src/utilities/images/inspect';
import { withoutExifChunk } from '../../src/utilities/images/orientation';
import { withPngChunk } from '../support/decoding';
import { opaqueKinds, stored, transparentKinds, UPRIGHT } from '../support/kinds';
import { draw, noise, quarters } from '../support/pictures';

const RUNS = { seed: 20270106, numRuns: 6000 };

// A loop that never ends would have to keep reading.
function fileOf(bytes) {
    let reads = 0;
    return {
        size: bytes.length,
        async read(offset, length) {
            if (++reads > 1000) throw new Error('Endless reading');
            return new Uint8Array(bytes.subarray(offset, offset + length));
        },
    };
}

async function inspect(bytes) {
    const header = await readHeader(fileOf(bytes));
    await assertWhole(fileOf(bytes), header);
    return header;
}

const verdictOf = (work) =>
    work.then(
        () => 'whole',
        (error) => error.kind ?? Promise.reject(error),
    );

const edits = fc.array(
    fc.tuple(fc.oneof(fc.nat(700), fc.nat()), fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255))),
    { minLength: 1, maxLength: 8 },
);

function mutate(bytes, changes) {
    const copy = Buffer.from(bytes);
    for (const [at, value] of changes) copy[at % copy.length] = value;
    return copy;
}

let samples;
beforeAll(async () => {
    samples = [
        ...(await opaqueKinds()),
        ...(await transparentKinds()),
        ...(await Promise.all(['jpeg', 'png', 'webp'].map((format) => stored(6, format)))),
    ];
});

test('every kind reads as whole, at its upright size', async () => {
    for (const { name, bytes } of samples)
        expect({ name, ...(await inspect(bytes)) }).toMatchObject({ name, ...UPRIGHT });
});

test('mutated input gives a result or a known error', () =>
    fc.assert(
        fc.asyncProperty(fc.constantFrom(...samples), edits, async ({ bytes }, changes) => {
            expect(['whole', 'damaged', 'unsupported']).toContain(
                await verdictOf(inspect(mutate(bytes, changes))),
            );
        }),
        RUNS,
    ));

test('a file cut off before the end of its picture is never whole', () => {
    // These have more after the picture, or after its first frame.
    const endingWithPicture = samples.filter(({ name }) => !/motion|gain-map|gif/.test(name));
    return fc.assert(
        fc.asyncProperty(fc.constantFrom(...endingWithPicture), fc.nat(), async ({ bytes }, length) => {
            expect(['damaged', 'unsupported']).toContain(
                await verdictOf(inspect(bytes.subarray(0, length % bytes.length))),
            );
        }),
        RUNS,
    );
});

test('a JPEG header is found behind 300 KB of metadata, and its end across read windows', async () => {
    const jpeg = await noise(1500, 1000).jpeg({ quality: 95, progressive: true }).toBuffer();
    const segment = Buffer.concat([Buffer.from('ffe5ea60', 'hex'), Buffer.alloc(59998, 0xff)]);
    const padded = Buffer.concat([jpeg.subarray(0, 2), ...Array(5).fill(segment), jpeg.subarray(2)]);
    expect(await inspect(padded)).toMatchObject({ type: 'jpg', width: 1500, height: 1000 });
});

test('broken EXIF costs only the orientation', async () => {
    const png = withPngChunk(
        await quarters(4, 2).png().toBuffer(),
        'eXIf',
        Buffer.from('4d4d002affffffff', 'hex'),
    );
    expect(await inspect(png)).toMatchObject({ width: 4, height: 2, orientation: 1 });
});

test.each(['jpeg', 'png', 'webp'])(
    '%s without its EXIF chunk is a valid file with no orientation',
    async (format) => {
        const { bytes } = await stored(6, format);
        const plain = sharp(withoutExifChunk(bytes, await inspect(bytes)));
        expect((await plain.metadata()).orientation).toBeUndefined();
        expect((await plain.raw().toBuffer({ resolveWithObject: true })).info).toMatchObject({
            width: 128,
            height: 192,
        });
    },
);

describe('flattening onto white', () => {
    async function flatten(png) {
        const pieces = [];
        await flattenOntoWhite(fileOf(png), await readHeader(fileOf(png)), (piece) => pieces.push(piece));
        return Buffer.concat(pieces);
    }

    // Smooth, striped and noisy bands make the encoder use every row filter.
    const varied = (width, height, seed) =>
        draw(
            width,
            height,
            (x, y) => {
                const bands = [
                    x * 3,
                    y * 5,
                    x * y + seed,
                    (x + y) * 2,
                    (x * x * seed) ^ (y * 7),
                    ((x * 7 + y * 9) >> 1) + ((x * y * seed) % 5),
                ];
                return [0, 1, 2, 3].map((channel) => (bands[(y >> 2) % 6] * (channel + 1)) & 255);
            },
            4,
        );

    test('matches the exact blend for any size and depth', () =>
        fc.assert(
            fc.asyncProperty(
                fc.integer({ min: 1, max: 70 }),
                fc.integer({ min: 1, max: 70 }),
                fc.nat(99),
                fc.boolean(),
                async (width, height, seed, isDeep) => {
                    const pixels = await varied(width, height, seed).raw().toBuffer();
                    const png = await varied(width, height, seed)
                        .toColourspace(isDeep ? 'rgb16' : 'srgb')
                        .png({ adaptiveFiltering: true })
                        .toBuffer();
                    const expected = Buffer.alloc(pixels.length, 255);
                    for (let at = 0; at < pixels.length; at += 4) {
                        for (const channel of [0, 1, 2])
                            expected[at + 2 - channel] =
                                255 - Math.round(((255 - pixels[at + channel]) * pixels[at + 3]) / 255);
                    }
                    const bmp = await flatten(png);
                    expect([bmp.readUInt32LE(2), bmp.readInt32LE(18), bmp.readInt32LE(22)]).toEqual([
                        bmp.length,
                        width,
                        -height,
                    ]);
                    expect(bmp.subarray(54).equals(expected)).toBe(true);
                },
            ),
            { ...RUNS, numRuns: 200 },
        ));

    test('mutated or cut-off pixel data gives a result or a known error', async () => {
        const png = await varied(40, 40, 3).png({ adaptiveFiltering: true }).toBuffer();
        const header = await readHeader(fileOf(png));
        await fc.assert(
            fc.asyncProperty(edits, fc.nat(png.length * 2), async (changes, length) => {
                const broken = fileOf(mutate(png, changes).subarray(0, length));
                expect(['whole', 'damaged']).toContain(
                    await verdictOf(flattenOntoWhite(broken, header, () => {})),
                );
            }),
            { ...RUNS, numRuns: 2000 },
        );
    });

    test.each([
        [255, false],
        [254, true],
    ])('alpha %i on one pixel: transparent is %s', async (alpha, expected) => {
        const png = await draw(9, 9, (x, y) => [1, 2, 3, x + y === 16 ? alpha : 255], 4)
            .png()
            .toBuffer();
        expect(await hasTransparentPixel(fileOf(png), await readHeader(fileOf(png)))).toBe(expected);
    });
});
