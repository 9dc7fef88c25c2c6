// Whether a picture's data is complete, whatever the end of its file looks like. sharp is the judge of mends.
import { deflateSync, inflateSync } from 'node:zlib';
import sharp from 'sharp';

import { MAX_PARTS } from '../../src/utilities/images/bytes';
import { assertWhole, readHeader, readOutputHeader } from '../../src/utilities/images/inspect';
import { withPngChunk } from '../support/decoding';
import { jpegWithRestarts, MAKER_TRAILER, mended, withoutLast, zeroedFrom } from '../support/fileEdits';
import { draw, noise, photoLike } from '../support/pictures';

const [WIDTH, HEIGHT] = [301, 203];
const SHARES = [0.3, 0.5, 0.7, 0.9, 0.98];

const textured = (x, y) => [x + ((x * y) % 23), (y * 3 + ((x * x) % 41)) & 255, (x ^ y) * 2, 255 - x / 2];
const busy = (channels) => draw(WIDTH, HEIGHT, textured, channels);
// As in a product photo. Encoders write the white as a run of zero bytes.
const flatBelow = () => draw(WIDTH, HEIGHT, (x, y) => (y < 60 ? textured(x, y) : [255, 255, 255]));

const fileOf = (bytes) => ({
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

// What the decoder would be given.
async function accepted(bytes) {
    const mend = await assertWhole(fileOf(bytes), await readHeader(fileOf(bytes)));
    return mended(bytes, mend);
}

const pixelsOf = (bytes) => sharp(bytes, { failOn: 'warning' }).ensureAlpha().raw().toBuffer();

async function expectSamePicture(bytes, original) {
    expect((await pixelsOf(await accepted(bytes))).equals(await pixelsOf(original))).toBe(true);
}

const expectDamaged = (bytes) => expect(accepted(bytes)).rejects.toMatchObject({ kind: 'damaged' });

async function expectCutsFail(bytes, trailer = MAKER_TRAILER) {
    for (const length of SHARES.map((share) => Math.floor(bytes.length * share))) {
        await expectDamaged(bytes.subarray(0, length));
        await expectDamaged(zeroedFrom(bytes, length));
        await expectDamaged(Buffer.concat([bytes.subarray(0, length), trailer]));
    }
}

const zerosAtEnd = (bytes) => bytes.length - 1 - bytes.findLastIndex((byte) => byte !== 0);

describe.each([
    ['baseline', () => busy().jpeg({ optimiseCoding: false }).toBuffer()],
    ['4:4:4', () => busy().jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer()],
    ['grey', () => busy().toColourspace('b-w').jpeg().toBuffer()],
    ['CMYK', () => busy().toColourspace('cmyk').jpeg().toBuffer()],
    ['restart intervals', () => jpegWithRestarts(busy())],
    ['progressive', () => busy().jpeg({ progressive: true, quality: 95 }).toBuffer()],
    ['progressive grey', () => busy().toColourspace('b-w').jpeg({ progressive: true }).toBuffer()],
    ['progressive by mozjpeg', () => busy().jpeg({ mozjpeg: true }).toBuffer()],
    ['several read windows', () => noise(700, 500).jpeg({ quality: 98 }).toBuffer()],
])('JPEG, %s', (name, make) => {
    let jpeg;
    beforeAll(async () => (jpeg = await make()));

    test('needs no end marker, whatever follows', async () => {
        for (const trailer of [Buffer.alloc(0), MAKER_TRAILER, Buffer.alloc(5000), jpeg, Buffer.of(0xff)])
            expect((await accepted(Buffer.concat([withoutLast(jpeg, 2), trailer]))).equals(jpeg)).toBe(true);
    });

    test('fails when cut off, by as little as one byte', async () => {
        await expectCutsFail(jpeg, Buffer.from('ffd8ffe1', 'hex'));
        await expectDamaged(withoutLast(jpeg, 3));
    });
});

describe('JPEG', () => {
    test('a progressive file that stops between two scans fails', async () => {
        const jpeg = await busy().jpeg({ progressive: true }).toBuffer();
        await expectDamaged(jpeg.subarray(0, jpeg.lastIndexOf('ffc4', -1, 'hex')));
    });

    test('zeros that encode a flat area are whole, and zeros in place of it are not', async () => {
        const jpeg = await flatBelow().jpeg().toBuffer();
        expect(zerosAtEnd(withoutLast(jpeg, 3))).toBeGreaterThan(100);
        await expectSamePicture(withoutLast(jpeg, 2), jpeg);
        await expectDamaged(zeroedFrom(jpeg, jpeg.length >> 1));
    });

    test('an end marker after a gap of zeros does not make it whole, and padding does not spoil it', async () => {
        const jpeg = await noise(WIDTH, HEIGHT).jpeg().toBuffer();
        await expectDamaged(Buffer.from(jpeg).fill(0, jpeg.length >> 1, jpeg.length - 2));
        const padded = Buffer.concat([withoutLast(jpeg, 2), Buffer.alloc(9000), jpeg.subarray(-2)]);
        expect(await accepted(padded)).toBe(padded);
    });
});

describe.each([
    ['RGB', () => noise(WIDTH, HEIGHT).png()],
    ['interlaced RGBA', () => noise(WIDTH, HEIGHT, 4).png({ progressive: true })],
    ['uncompressed', () => busy().png({ compressionLevel: 0 })],
])('PNG, %s', (name, make) => {
    let png;
    beforeAll(async () => (png = await make().toBuffer()));

    test('needs no end chunk, whatever follows', async () => {
        const bare = withoutLast(png, 12);
        for (const trailer of [Buffer.alloc(0), png.subarray(-12, -2), Buffer.alloc(5000), MAKER_TRAILER])
            expect((await accepted(Buffer.concat([bare, trailer]))).equals(png)).toBe(true);
    });

    test('fails when cut off, also between two pixel chunks', async () => {
        await expectCutsFail(png);
        await expectDamaged(png.subarray(0, png.lastIndexOf('IDAT') - 4));
        await expectDamaged(zeroedFrom(png, png.length - 30));
    });
});

test('a PNG of any layout and size needs all its rows, and no more', async () => {
    const layouts = [
        (picture) => picture.png({ progressive: true }),
        (picture) => picture.ensureAlpha().toColourspace('rgb16').png(),
        (picture) => picture.toColourspace('b-w').png(),
        (picture) => picture.ensureAlpha().toColourspace('b-w').png({ progressive: true }),
        (picture) => picture.png({ colours: 2, effort: 1 }),
        (picture) => picture.png({ colours: 16, effort: 1, progressive: true }),
    ];
    for (const layout of layouts) {
        for (const width of [1, 2, 5, 9, 16]) {
            const png = await layout(noise(width, 17 - width)).toBuffer();
            const start = png.indexOf('IDAT') - 4;
            const pixels = inflateSync(png.subarray(start + 8));
            const holding = (data) => withPngChunk(png.subarray(0, start), 'IDAT', deflateSync(data), start);
            await expectSamePicture(holding(pixels), png);
            await expectDamaged(holding(withoutLast(pixels, 1)));
        }
    }
});

const animation = async (format, options) =>
    sharp(await Promise.all([busy(), noise(WIDTH, HEIGHT)].map((frame) => frame.png().toBuffer())), {
        join: { animated: true },
    })
        .toFormat(format, options)
        .toBuffer();

describe('WEBP', () => {
    test.each([
        ['lossy', () => busy().webp()],
        ['lossy with a flat end', () => flatBelow().webp({ quality: 95 })],
        ['lossy with alpha', () => busy(4).webp()],
    ])('%s fails when cut off, or half filled with zeros', async (name, make) => {
        const webp = await make().toBuffer();
        await expectDamaged(withoutLast(webp, 2));
        await expectDamaged(zeroedFrom(webp, webp.length >> 1));
    });

    test('a lossless file is taken as it is, once its chunks are complete', async () => {
        const webp = await busy().webp({ lossless: true }).toBuffer();
        const filled = zeroedFrom(webp, webp.length >> 1);
        expect(await accepted(filled)).toBe(filled);
    });

    test('zeros that encode a flat area are whole, however many the encoder spends on it', async () => {
        const [width, height] = [320, 240];
        const zerosPerBlock = [];
        for (const picture of [await photoLike(width, height), noise(width, height)]) {
            for (const rows of [20, 80, 120, 200]) {
                const flatEnded = picture
                    .clone()
                    .extract({ left: 0, top: 0, width, height: rows })
                    .extend({ bottom: height - rows, background: 'white' });
                for (const options of [{ effort: 0, quality: 50 }, { effort: 0, quality: 90 }, {}]) {
                    const webp = await flatEnded.clone().webp(options).toBuffer();
                    expect(await accepted(webp)).toBe(webp);
                    zerosPerBlock.push(zerosAtEnd(webp) / ((width * height) / 256));
                }
            }
        }
        expect(Math.max(...zerosPerBlock)).toBeGreaterThan(3);
    });

    test('may lose its metadata, or the frames after its first', async () => {
        const tagged = await busy()
            .withExif({ IFD0: { Make: 'Camera' } })
            .webp()
            .toBuffer();
        for (const webp of [tagged, await animation('webp')]) {
            await expectSamePicture(withoutLast(webp, 50), webp);
            await expectSamePicture(
                zeroedFrom(webp, webp.lastIndexOf(webp === tagged ? 'EXIF' : 'ANMF')),
                webp,
            );
        }
    });
});

describe('GIF', () => {
    let gif;
    beforeAll(async () => (gif = await busy().gif({ effort: 1 }).toBuffer()));

    test('needs no ending, and may have stray bytes', async () => {
        const frame = gif.indexOf('2c00000000', 0, 'hex');
        for (const odd of [
            withoutLast(gif, 1),
            withoutLast(gif, 2),
            Buffer.concat([withoutLast(gif, 1), Buffer.of(0, 0x3b)]),
            Buffer.concat([withoutLast(gif, 2), Buffer.alloc(500)]),
            Buffer.concat([gif.subarray(0, frame), Buffer.of(0, 0), gif.subarray(frame)]),
        ])
            expect((await accepted(odd)).equals(gif)).toBe(true);
    });

    test('fails when cut off, also within its last block', async () => {
        await expectCutsFail(gif);
        for (const count of [8, 20, 60, 200]) await expectDamaged(zeroedFrom(gif, gif.length - count));
    });

    test('may lose the frames after its first', async () => {
        const moving = await animation('gif', { effort: 1 });
        await expectSamePicture(withoutLast(moving, 500), moving);
    });
});

test.each(['jpeg', 'png', 'webp'])("the app's own %s must have its ending", async (format) => {
    const bytes = await busy().toFormat(format).toBuffer();
    expect(await readOutputHeader(fileOf(bytes))).toMatchObject({ width: WIDTH });
    await expect(readOutputHeader(fileOf(withoutLast(bytes, 1)))).rejects.toMatchObject({ kind: 'damaged' });
});

// A fault can hide at one cut point in ten, so every type is cut all along its length.
describe('a sweep of cut points', () => {
    const CUT_COUNT = process.env.LONG ? 1000 : 100;
    const photo = async (format, options) =>
        (await photoLike(WIDTH, HEIGHT)).toFormat(format, options).toBuffer();

    test.each([
        ['JPEG', () => photo('jpeg')],
        ['progressive JPEG', () => photo('jpeg', { progressive: true })],
        ['JPEG with restart markers', async () => jpegWithRestarts(await photoLike(WIDTH, HEIGHT))],
        ['PNG', () => photo('png')],
        ['filtered PNG', () => photo('png', { adaptiveFiltering: true })],
        ['interlaced PNG', () => photo('png', { progressive: true })],
        ['PNG with a palette', () => photo('png', { palette: true, effort: 1 })],
        ['GIF', () => photo('gif', { effort: 1 })],
        // Zeros this near the end of a WEBP could be a flat area.
        ['lossy WEBP', () => photo('webp'), 2 * Math.ceil(WIDTH / 16) * Math.ceil(HEIGHT / 16) + 16],
        ['lossless WEBP', () => photo('webp', { lossless: true, effort: 0 }), Infinity],
    ])('finds every cut-off %s, also when zeros fill the rest', async (name, make, doubtfulBytes = 0) => {
        const bytes = await make();
        const passed = [];
        for (let cut = 1; cut < CUT_COUNT; cut++) {
            const length = Math.max(16, Math.floor((bytes.length * cut) / CUT_COUNT));
            const filled = bytes.length - length > doubtfulBytes ? [zeroedFrom(bytes, length)] : [];
            for (const edited of [bytes.subarray(0, length), ...filled]) {
                await accepted(edited).then(
                    () => passed.push(`${length} of ${edited.length}`),
                    (error) => expect(error.kind).toBe('damaged'),
                );
            }
        }
        expect(passed).toEqual([]);
    });
});

describe('a flood of parts', () => {
    const insert = (bytes, at, hex, count) =>
        Buffer.concat([
            bytes.subarray(0, at),
            Buffer.alloc((hex.length / 2) * count, hex, 'hex'),
            bytes.subarray(at),
        ]);
    const small = (format) => noise(8, 8).toFormat(format).toBuffer();

    async function webpWith(count) {
        const webp = insert(await noise(8, 8, 4).webp().toBuffer(), 30, '4a554e4b00000000', count);
        webp.writeUInt32LE(webp.length - 8, 4);
        return webp;
    }
    const emptyChunk = (type) => withPngChunk(Buffer.alloc(0), type, Buffer.alloc(0), 0).toString('hex');
    async function gifWith(hex, count) {
        const gif = await small('gif');
        return insert(gif, gif.indexOf('21f904', 0, 'hex'), hex, count);
    }

    test.each([
        ['JPEG segments', async (count) => insert(await small('jpeg'), 2, 'fffe0002', count)],
        ['JPEG padding', async (count) => insert(await small('jpeg'), 2, 'ff', count)],
        ['PNG chunks', async (count) => insert(await small('png'), 33, emptyChunk('juNk'), count)],
        [
            'empty PNG pixel chunks',
            async (count) => insert(await small('png'), 33, emptyChunk('IDAT'), count),
        ],
        ['WEBP chunks', webpWith],
        ['GIF extensions', (count) => gifWith('21fe00', count)],
        ['stray GIF bytes', (count) => gifWith('00', count)],
    ])('of %s is refused at the limit, and 5,000 are fine', async (name, make) => {
        await accepted(await make(5000));
        await expectDamaged(await make(MAX_PARTS + 1));
    });
});

describe('a refused type is named', () => {
    const tiffWith = (...tags) => {
        const tiff = Buffer.alloc(100);
        tiff.write('4d4d002a00000008', 'hex');
        tiff.writeUInt16BE(tags.length, 8);
        tags.forEach((tag, index) => tiff.writeUInt16BE(tag, 10 + index * 12));
        return tiff;
    };
    const text = (start) => Buffer.from(start, 'latin1');

    test.each([
        ['TIFF', () => noise(8, 8).tiff().toBuffer()],
        ['TIFF', () => tiffWith(0x010f)],
        ['RAW', () => tiffWith(0xc612)],
        ['RAW', () => tiffWith(0x010f, 0x014a)],
        ['RAW', () => text('\0\0\0\x18ftypcrx \0\0\0\x01crx isom')],
        ['AVIF', () => noise(8, 8).avif({ effort: 0 }).toBuffer()],
        ['PDF', () => text('%PDF-1.7\n')],
        ['SVG', () => text('<?xml version="1.0"?>\n<!-- drawn -->\n<svg width="9"/>')],
        [undefined, () => text('<!doctype html><html><svg width="9"/>')],
        [undefined, () => Buffer.alloc(0)],
    ])('%s', async (detail, make) => {
        await expect(readHeader(fileOf(await make()))).rejects.toMatchObject({ kind: 'unsupported', detail });
    });
});
