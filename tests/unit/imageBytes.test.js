import * as fc from 'fast-check';
import sharp from 'sharp';

import { assertWhole, readHeader } from '../../src/utilities/images/inspect';
import { exifDisguise } from '../../src/utilities/images/orientation';
import { openImage, withPngChunk } from '../support/decoding';
import { mended } from '../support/fileEdits';
import { opaqueKinds, stored, transparentKinds, UPRIGHT } from '../support/kinds';
import { noise, quarters } from '../support/pictures';

const RUNS = { seed: 20270106, numRuns: process.env.LONG ? 30000 : 3000 };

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

test('a cut-off file is whole only if it still shows the same picture', () => {
    const pixelsOf = async (bytes) => (await openImage(bytes, { failOn: 'none' })).raw().toBuffer();
    return fc.assert(
        fc.asyncProperty(fc.constantFrom(...samples), fc.nat(), async ({ bytes }, length) => {
            const cut = bytes.subarray(0, length % bytes.length);
            if ((await verdictOf(inspect(cut))) !== 'whole') return;
            const mend = await assertWhole(fileOf(cut), await readHeader(fileOf(cut)));
            expect((await pixelsOf(mended(cut, mend))).equals(await pixelsOf(bytes))).toBe(true);
        }),
        { ...RUNS, numRuns: RUNS.numRuns / 3 },
    );
});

test('a JPEG header is found behind 300 KB of metadata, and its end across read windows', async () => {
    const jpeg = await noise(1500, 1000).jpeg({ quality: 95, progressive: true }).toBuffer();
    const segment = Buffer.concat([Buffer.from('ffe5ea60', 'hex'), Buffer.alloc(59998, 0xff)]);
    const padded = Buffer.concat([jpeg.subarray(0, 2), ...Array(5).fill(segment), jpeg.subarray(2)]);
    expect(await inspect(padded)).toMatchObject({ type: 'jpg', width: 1500, height: 1000 });
});

test('a fault while parsing is not taken for damage', async () => {
    const bytes = await noise(8, 8).jpeg().toBuffer();
    const faulty = { size: bytes.length, read: async () => new Uint8Array(-1) };
    await expect(assertWhole(faulty, await inspect(bytes))).rejects.toMatchObject({ name: 'RangeError' });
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
    '%s with its EXIF disguised is a valid file with no orientation',
    async (format) => {
        const { bytes } = await stored(6, format);
        const header = await inspect(bytes);
        bytes.set(exifDisguise(header), header.exifChunk.start);
        const plain = sharp(bytes);
        expect((await plain.metadata()).orientation).toBeUndefined();
        expect((await plain.raw().toBuffer({ resolveWithObject: true })).info).toMatchObject({
            width: 128,
            height: 192,
        });
    },
);
