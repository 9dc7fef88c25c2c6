import sharp from 'sharp';

import { look } from '../support/decoding';
import {
    claiming,
    cmyk,
    damagedKinds,
    greyKinds,
    opaqueKinds,
    stored,
    transparentKinds,
    unsupportedKinds,
} from '../support/kinds';
import { BLUE, cutOut, draw, file, noise, photo, QUARTERS, quarters, YELLOW } from '../support/pictures';
import { expectColour, expectQuarters, install } from '../support/user';

const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' };
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

// Resolves to each source's output, in order. `size` is `[width, height]` to stretch, or a preset's id.
async function convert(sources, size, format, options) {
    const app = await install(options);
    // The browser fetches its HEIC decoder from the app's own files when first needed.
    await app.setOnline(true);
    await app.addPhotos(sources);
    const queue = await app.texts('queue-item');
    await (Array.isArray(size) ? app.stretchTo(...size) : app.choosePreset(size));
    await app.tap(`format-${format}`);
    await app.resize();
    await app.see(`${sources.length} saved to`);
    const outputs = [];
    for (const entry of (await app.history()).reverse())
        outputs.push({ ...(await app.saved(entry.fileName)), name: entry.fileName });
    return { app, queue, outputs };
}

function forEach(outputs, check) {
    for (const output of outputs) {
        try {
            check(output);
        } catch (error) {
            throw new Error(`${output.name}: ${error.message}`);
        }
    }
}

test.each(['jpeg', 'png', 'webp'])('all eight orientations of %s come out upright', async (format) => {
    const sources = await Promise.all(ORIENTATIONS.map((orientation) => stored(orientation, format)));
    for (const size of [
        [150, 100],
        [40, 30],
    ]) {
        const { queue, outputs } = await convert(sources, size, 'png');
        expect(queue.filter((tile) => tile.includes('192×128'))).toHaveLength(8);
        forEach(outputs, expectQuarters);
    }
});

test('a preset crops the middle of the upright picture, whatever its orientation', async () => {
    // Only the middle third has the quarters.
    const middle = await quarters(1200, 1200).png().toBuffer();
    const framed = async () =>
        sharp(await sharp(middle).extend({ left: 600, right: 600, background: 'black' }).toBuffer());
    const sources = await Promise.all(
        ORIENTATIONS.map(async (orientation) => stored(orientation, 'jpeg', await framed())),
    );
    const { outputs } = await convert(sources, 'instagram-square', 'png');
    forEach(outputs, (image) => expectQuarters(image, 24));
});

test('odd-sized camera JPEGs fill a preset to the corners, at a slight and at a steep reduction', async () => {
    const sizes = [
        [1701, 1651],
        [1651, 2203],
        [2501, 2403],
        [4403, 4501],
    ];
    const sources = await Promise.all(sizes.map(([width, height]) => photo(`${width}.jpg`, width, height)));
    const { outputs } = await convert(sources, 'instagram-square', 'png');
    forEach(outputs, (image) => {
        expectQuarters(image);
        QUARTERS.forEach((colour, index) =>
            expectColour(image.at(0.495 + (index % 2) / 100, 0.495 + (index >> 1) / 100), colour, 12),
        );
    });
});

describe.each(Object.entries(FORMATS))('to %s', (format, decodedFormat) => {
    test('each opaque kind keeps its colours and loses its metadata', async () => {
        const { queue, outputs } = await convert(await opaqueKinds(), [90, 60], format);
        expect(queue.filter((tile) => !tile.includes('192×128'))).toEqual([]);
        forEach(outputs, (image) => {
            expect(image).toMatchObject({ format: decodedFormat, width: 90, height: 60, hasMetadata: false });
            expectQuarters(image);
        });
    });

    test(
        format === 'jpg' ? 'transparency turns white' : 'transparency is kept, with no dark fringe',
        async () => {
            const { outputs } = await convert(await transparentKinds(), [70, 50], format);
            forEach(outputs, (image) => {
                expectColour(image.at(0.5, 0.5), [...YELLOW, 255], 10);
                if (format === 'jpg') {
                    expectColour(image.at(0.1, 0.5), [255, 255, 255], 2);
                    expectColour(
                        image.at(0.9, 0.5),
                        BLUE.map((channel) => (channel + 255) / 2),
                    );
                    return;
                }
                expect(image.at(0.1, 0.5)[3]).toBe(0);
                expectColour(image.at(0.9, 0.5), [...BLUE, 128], 12);
                // Where clear black meets yellow, a half-covered pixel must still be yellow.
                const edge = [22, 23, 24]
                    .map((x) => image.at(x / 69, 0.5))
                    .filter(([, , , alpha]) => alpha > 60);
                if (!image.name.match(/lossy|cut-out/))
                    edge.forEach(([red]) => expect(red).toBeGreaterThan(200));
            });
        },
    );
});

test('grey and CMYK keep their tones', async () => {
    const printed = await cmyk();
    const { outputs } = await convert([printed, ...(await greyKinds())], [90, 60], 'png');
    // Inks reach fewer colours than the original had, and decoders differ in how they use the profile.
    const inks = await look(printed.bytes);
    for (const corner of [
        [0, 0],
        [1, 0],
        [0, 1],
        [1, 1],
    ])
        expectColour(outputs[0].at(...corner), inks.at(...corner), 36);
    forEach(outputs.slice(1), (image) => {
        expectColour(image.at(0, 0), [60, 60, 60]);
        expectColour(image.at(1, 1), [190, 190, 190]);
    });
});

test('a small logo enlarged to JPG is on white too', async () => {
    const { outputs } = await convert(
        [await file('logo.png', cutOut(30, 30).png())],
        'instagram-square',
        'jpg',
    );
    expectColour(outputs[0].at(0, 0), [255, 255, 255], 2);
    expectColour(outputs[0].at(0.5, 1), YELLOW);
});

test('one clear pixel in an opaque picture still turns white', async () => {
    const speck = draw(64, 64, (x, y) => (x === 21 && y === 42 ? [0, 0, 0, 0] : [250, 250, 250, 255]), 4);
    const { outputs } = await convert([await file('speck.png', speck.png())], [64, 64], 'jpg');
    expectColour(outputs[0].at(21 / 63, 42 / 63), [255, 255, 255]);
});

test('fine stripes reduced from 4000 to 300 pixels turn an even grey', async () => {
    const stripes = (period) => draw(4000, 400, (x) => Array(3).fill(x % period < period / 2 ? 0 : 255));
    const sources = await Promise.all(
        [2, 3, 4, 6].flatMap((period) => [
            file(`p${period}.png`, stripes(period).png()),
            file(`j${period}.jpg`, stripes(period).jpeg({ quality: 95 })),
        ]),
    );
    const { outputs } = await convert(sources, [300, 30], 'png');
    forEach(outputs, (image) => {
        const row = Array.from({ length: 290 }, (_, x) => image.at((x + 5) / 299, 0.5)[0]);
        const mean = row.reduce((sum, value) => sum + value) / row.length;
        // A single bilinear pass leaves a deviation of 70 and more.
        expect(Math.sqrt(row.reduce((sum, value) => sum + (value - mean) ** 2, 0) / row.length)).toBeLessThan(
            22,
        );
    });
});

test('enlargement is smooth', async () => {
    const { outputs } = await convert(
        [await file('ramp.png', draw(8, 8, (x) => Array(3).fill(x * 32)).png())],
        [400, 400],
        'png',
    );
    const row = Array.from({ length: 400 }, (_, x) => outputs[0].at(x / 399, 0.5)[0]);
    expect(Math.max(...row.slice(1).map((value, x) => Math.abs(value - row[x])))).toBeLessThanOrEqual(3);
    expect(row.at(-1) - row[0]).toBeGreaterThan(200);
});

test.each([29, 58, 100])('quality %i is the quality in the file', async (quality) => {
    const app = await install();
    await app.addPhotos([await photo('one.jpg')]);
    await app.slide('quality', quality);
    await app.resize();
    const luminanceTable = (jpeg) => [...jpeg.subarray(jpeg.indexOf('ffdb', 0, 'hex') + 5).subarray(0, 64)];
    const saved = await app.folder('pictures').read('one_1080x1350.jpg');
    expect(luminanceTable(saved)).toEqual(luminanceTable(await noise(16, 16).jpeg({ quality }).toBuffer()));
});

test("a file's name says nothing about its type", async () => {
    const { bytes } = await file('', cutOut(90, 60).png());
    const names = ['really-png.jpg', 'SHOUT.PNG', 'no-extension', '1000012345', 'v1.2'];
    const { outputs } = await convert(
        names.map((name) => ({ name, bytes })),
        [30, 20],
        'webp',
    );
    expect(outputs.map((image) => image.name)).toEqual(
        ['really-png', 'SHOUT', 'no-extension', '1000012345', 'v1.2'].map((base) => `${base}_30x20.webp`),
    );
    forEach(outputs, (image) => expect([image.format, image.at(0, 0)[3]]).toEqual(['webp', 0]));
});

describe('extreme shapes', () => {
    const solid = (width, height) =>
        file(
            `${width}by${height}.png`,
            sharp({ create: { width, height, channels: 3, background: `rgb(${YELLOW})` } }).png(),
        );
    const expectSolid = (width, height) => (image) => {
        expect([image.width, image.height]).toEqual([width, height]);
        [
            [0, 0],
            [1, 0],
            [0.5, 0.5],
            [0, 1],
            [1, 1],
        ].forEach((point) => expectColour(image.at(...point), [...YELLOW, 255], 3));
    };

    test.each([
        ['instagram-post', 1080, 1350],
        ['facebook-cover', 851, 315],
        [[1, 1], 1, 1],
        [[10000, 3], 10000, 3],
    ])('fill %j to the last pixel', async (size, width, height) => {
        const shapes = [
            [1, 1],
            [10000, 1],
            [1, 10000],
            [70000, 100],
            [3024, 4032],
            [4032, 3024],
        ];
        const { outputs } = await convert(
            await Promise.all(shapes.map((shape) => solid(...shape))),
            size,
            'png',
        );
        forEach(outputs, expectSolid(width, height));
    });

    test('a 10000×10000 output is whole', async () => {
        const { outputs } = await convert([await solid(50, 40)], [10000, 10000], 'jpg');
        forEach(outputs, expectSolid(10000, 10000));
    });
});

describe('bad files', () => {
    test('other types are refused by name, and the rest of the selection is kept', async () => {
        const app = await install();
        const refused = await unsupportedKinds();
        await app.addPhotos([...refused, await photo('good.jpg')], 1);
        for (const { name } of refused) await app.see(`${name}\nNot a supported image`);
    });

    test('the limits of 50 MB and 100 megapixels are exact', async () => {
        const app = await install();
        const { bytes } = await photo('');
        const weighing = (name, length) => ({ name, bytes: Buffer.concat([bytes], length) });
        const limit = 50 * 1024 * 1024;
        await app.addPhotos(
            [
                weighing('at.jpg', limit),
                weighing('over.jpg', limit + 1),
                await claiming('at.png', 10000, 10000),
                await claiming('over.png', 10001, 10000),
            ],
            2,
        );
        await app.see('over.jpg\nImage too large\nover.png\nImage too large');
    });

    test('damaged files fail in the run, and nothing of them is saved', async () => {
        const app = await install();
        await app.setOnline(true);
        const damaged = await damagedKinds();
        await app.addPhotos([...damaged, await photo('good.jpg')]);
        await app.resize();
        await app.seeCount('result-failed', damaged.length);
        expect(
            (await app.texts('result-failed')).filter(
                (row) => !row.includes('This image is damaged or incomplete'),
            ),
        ).toEqual([]);
        expect(await app.folder('pictures').names()).toEqual(['good_1080x1350.jpg']);
    });
});
