import sharp from 'sharp';

import { inksAsPng, look, meanDifference } from '../support/decoding';
import { applePng } from '../support/fileEdits';
import {
    claiming,
    cmyk,
    damagedKinds,
    greyKinds,
    opaqueKinds,
    stored,
    transparentKinds,
    unfinishedKinds,
    unsupportedKinds,
} from '../support/kinds';
import { BLUE, cutOut, draw, file, noise, photo, QUARTERS, quarters, YELLOW } from '../support/pictures';
import { expectColour, expectQuarters, install } from '../support/user';

const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' };
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

const inBrowser = PLATFORM === 'browser' ? test : () => {};
// For code that the two phones share.
const exceptOnIos = PLATFORM === 'ios' ? () => {} : test;
const inLongRun = process.env.LONG ? test : test.skip;

const CORNERS = QUARTERS.map((_, index) => [index % 2, index >> 1]);

// Resolves to each source's output, in order. `size` is `[width, height]` to stretch, or a preset's id.
async function convert(sources, size, format) {
    const app = await install();
    // The browser may not have been idle long enough to fetch its HEIC decoder.
    await app.setOnline(true);
    await app.addPhotos(sources);
    const tiles = await app.texts('queue-item');
    await (Array.isArray(size) ? app.stretchTo(...size) : app.choosePreset(size));
    await app.tap(`format-${format}`);
    // Near the edge of a wide profile, compression's small errors become large ones.
    if (format === 'jpg') await app.slide('quality', 100);
    await app.resize();
    await app.see(`${sources.length} saved to`);
    const entries = (await app.history()).reverse();
    return Promise.all(
        entries.map(async ({ fileName }, index) => ({
            ...(await app.saved(fileName)),
            name: fileName,
            tile: tiles[index],
        })),
    );
}

// One run for several tests. Each of `groups` makes sources, and the result gives the outputs of one group.
function sharedRun(size, format, groups) {
    let running;
    async function run() {
        const sources = await Promise.all(Object.values(groups).map((make) => make()));
        const outputs = await convert(sources.flat(), size, format);
        return Object.fromEntries(
            Object.keys(groups).map((name, at) => [name, outputs.splice(0, sources[at].length)]),
        );
    }
    return async (group) => (await (running ??= run()))[group];
}

const MISLEADING_NAMES = ['really-png.jpg', 'SHOUT.PNG', 'no-extension', '1000012345', 'v1.2'];

const turned = () =>
    Promise.all(
        Object.values(FORMATS).flatMap((format) =>
            ORIENTATIONS.map((orientation) => stored(orientation, format)),
        ),
    );

async function misnamed() {
    const { bytes } = await file('', cutOut(90, 60).png());
    return MISLEADING_NAMES.map((name) => ({ name, bytes }));
}

const oddSized = () =>
    Promise.all(
        [
            [1701, 1651],
            [1651, 2203],
            [2501, 2403],
            [4403, 4501],
        ].map(([width, height]) =>
            file(
                `${width}.jpg`,
                quarters(2, 2)
                    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
                    .jpeg({ quality: 92 }),
            ),
        ),
    );

const KINDS = { opaque: opaqueKinds, transparent: transparentKinds };
// At this size a JPEG is decoded at a quarter of its own.
const SMALL = [46, 30];
const smallRuns = {
    jpg: sharedRun(SMALL, 'jpg', { ...KINDS, unfinished: unfinishedKinds }),
    png: sharedRun(SMALL, 'png', { ...KINDS, turned, grey: greyKinds, cmyk: async () => [await cmyk()] }),
    webp: sharedRun(SMALL, 'webp', { ...KINDS, misnamed }),
};

function forEach(outputs, check) {
    for (const output of outputs) {
        try {
            check(output);
        } catch (error) {
            throw new Error(`${output.name}: ${error.message}`);
        }
    }
}

test('all eight orientations of JPEG, PNG and WEBP come out upright', async () => {
    const outputs = await smallRuns.png('turned');
    expect(outputs).toHaveLength(24);
    forEach(outputs, (image) => {
        expect(image.tile).toContain('192×128');
        expectQuarters(image);
    });
});

test('odd-sized camera JPEGs fill a preset to the corners, at a slight and at a steep reduction', async () => {
    const outputs = await convert(await oddSized(), 'instagram-square', 'png');
    forEach(outputs, (image) => {
        expectQuarters(image);
        QUARTERS.forEach((colour, index) =>
            expectColour(image.at(0.495 + (index % 2) / 100, 0.495 + (index >> 1) / 100), colour, 12),
        );
    });
});

describe.each(Object.entries(FORMATS))('to %s', (format, decodedFormat) => {
    test('each opaque kind keeps its colours', async () => {
        forEach(await smallRuns[format]('opaque'), (image) => {
            expect(image.tile).toContain('192×128');
            expect(image).toMatchObject({ format: decodedFormat, width: 46, height: 30 });
            // The simulated encoders could write no metadata, so for phones this is on the device checklist.
            if (PLATFORM === 'browser') expect(image.hasMetadata).toBe(false);
            expectQuarters(image);
        });
    });

    test(
        format === 'jpg' ? 'transparency turns white' : 'transparency is kept, with no dark fringe',
        async () => {
            forEach(await smallRuns[format]('transparent'), (image) => {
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
                const edge = [14, 15, 16]
                    .map((x) => image.at(x / 45, 0.5))
                    .filter(([, , , alpha]) => alpha > 60);
                if (!image.name.match(/lossy|cut-out/))
                    edge.forEach(([red]) => expect(red).toBeGreaterThan(200));
            });
        },
    );
});

test('a picture that is all there is resized, however its file ends', async () => {
    forEach(await smallRuns.jpg('unfinished'), (image) => expectQuarters(image));
});

test('grey keeps its tones', async () => {
    forEach(await smallRuns.png('grey'), (image) => {
        expectColour(image.at(0, 0), [60, 60, 60]);
        expectColour(image.at(1, 1), [190, 190, 190]);
    });
});

// A screenshot of the file in a plain <img>, which involves none of the app's code.
async function shownByChromium(bytes) {
    const { page } = await install();
    await page.setContent(`<img src="data:image/jpeg;base64,${bytes.toString('base64')}">`);
    return page.locator('img').screenshot();
}

// The simulated phones decode with sharp, which cannot be its own judge.
inBrowser('CMYK looks as it does in the browser itself, and follows its profile', async () => {
    const { bytes } = await cmyk();
    const [output] = await smallRuns.png('cmyk');
    // Colour engines disagree on inks, so the output answers to the browser's own, to within rounding.
    const viewed = await look(await shownByChromium(bytes));
    CORNERS.forEach((corner) => expectColour(output.at(...corner), viewed.at(...corner), 2));

    // Whatever the engine, it must be nearer to LittleCMS, in sharp, than to inks read with no profile.
    const distanceTo = (image) =>
        meanDifference(...[output, image].map(({ at }) => CORNERS.flatMap((corner) => at(...corner))));
    expect(distanceTo(await look(bytes))).toBeLessThan(distanceTo(await look(await inksAsPng(bytes))));
});

test('a small logo enlarged to JPG is on white too', async () => {
    const outputs = await convert([await file('logo.png', cutOut(30, 30).png())], 'instagram-square', 'jpg');
    expectColour(outputs[0].at(0, 0), [255, 255, 255], 2);
    expectColour(outputs[0].at(0.5, 1), YELLOW);
});

test('fine stripes reduced from 4000 to 300 pixels are as even as a mipmap filter makes them', async () => {
    const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
    const deviation = (values) =>
        Math.sqrt(mean(values.map((value) => value ** 2)) - mean(values) ** 2 + 1e-9);
    const columns = Array.from({ length: 290 }, (_, index) => index + 5);
    const stripe = (x, period) => (x % period < period / 2 ? 0 : 255);
    // The textbook filter: average blocks of 8 pixels, as a JPEG decoder's 1/8 scale does, then interpolate.
    // It leaves deviations of 0, 9, 0 and 19 for these periods. One bilinear pass leaves 70 and more.
    function mipmapped(column, period) {
        const block = (index) => mean(Array.from({ length: 8 }, (_, x) => stripe(index * 8 + x, period)));
        const position = ((column + 0.5) * 500) / 300 - 0.5;
        const [left, weight] = [Math.floor(position), position % 1];
        return block(left) * (1 - weight) + block(left + 1) * weight;
    }
    const periods = [2, 3, 4, 6];
    const stripes = (period) => draw(4000, 64, (x) => Array(3).fill(stripe(x, period)));
    const sources = await Promise.all(
        periods.flatMap((period) => [
            file(`png${period}.png`, stripes(period).png()),
            file(`jpg${period}.jpg`, stripes(period).jpeg({ quality: 95 })),
        ]),
    );
    forEach(await convert(sources, [300, 5], 'png'), (image) => {
        const reference = columns.map((column) => mipmapped(column, Number(image.name[3])));
        const row = columns.map((column) => image.at(column / 299, 0.5)[0]);
        // Each of the four passes may round by half a level.
        expect(Math.abs(mean(row) - mean(reference))).toBeLessThanOrEqual(2);
        expect(deviation(row)).toBeLessThanOrEqual(deviation(reference) + 2);
    });
});

test('enlargement is smooth', async () => {
    const outputs = await convert(
        [await file('ramp.png', draw(8, 8, (x) => Array(3).fill(x * 32)).png())],
        [400, 400],
        'png',
    );
    const row = Array.from({ length: 400 }, (_, x) => outputs[0].at(x / 399, 0.5)[0]);
    expect(Math.max(...row.slice(1).map((value, x) => Math.abs(value - row[x])))).toBeLessThanOrEqual(3);
    expect(row.at(-1) - row[0]).toBeGreaterThan(200);
});

test.each([58, 100])('quality %i is the quality in the file', async (quality) => {
    const app = await install();
    await app.addPhotos([await photo('one.jpg')]);
    await app.slide('quality', quality);
    await app.resize();
    const luminanceTable = (jpeg) => [...jpeg.subarray(jpeg.indexOf('ffdb', 0, 'hex') + 5).subarray(0, 64)];
    const saved = await app.folder('pictures').read('one_1080x1350.jpg');
    expect(luminanceTable(saved)).toEqual(luminanceTable(await noise(16, 16).jpeg({ quality }).toBuffer()));
});

test("a file's name says nothing about its type", async () => {
    const outputs = await smallRuns.webp('misnamed');
    expect(outputs.map((image) => image.name)).toEqual(
        ['really-png', 'SHOUT', 'no-extension', '1000012345', 'v1.2'].map((base) => `${base}_46x30.webp`),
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
        [...CORNERS, [0.5, 0.5]].forEach((point) => expectColour(image.at(...point), [...YELLOW, 255], 3));
    };

    // The camera sizes are those whose scale to the preset falls just short of a whole pixel.
    test.each([
        ['instagram-post', 1080, 1350, [4032, 3024]],
        ['facebook-cover', 851, 315, [3024, 4032]],
        [[1, 1], 1, 1, [756, 1008]],
        [[10000, 3], 10000, 3, [1008, 756]],
    ])('fill %j to the last pixel', async (size, width, height, camera) => {
        const shapes = [[1, 1], [10000, 1], [1, 10000], [70000, 20], camera];
        const outputs = await convert(await Promise.all(shapes.map((shape) => solid(...shape))), size, 'png');
        forEach(outputs, expectSolid(width, height));
    });

    inLongRun('a 10000×10000 output is whole', async () => {
        const outputs = await convert([await solid(50, 40)], [10000, 10000], 'jpg');
        forEach(outputs, expectSolid(10000, 10000));
    });
});

describe('bad files', () => {
    test("Apple's own variant of PNG is resized on iOS, and refused as unsupported elsewhere", async () => {
        const app = await install();
        const icon = { name: 'icon.png', bytes: await applePng(quarters(80, 100)) };
        await app.addPhotos([icon], PLATFORM === 'ios' ? 1 : 0);
        if (PLATFORM !== 'ios') return app.see('Not a supported image (Apple PNG)');
        await app.resize();
        expectQuarters(await app.saved('icon_1080x1350.jpg'));
    });

    exceptOnIos('other types are refused by name, and the rest of the selection is kept', async () => {
        const app = await install();
        const refused = await unsupportedKinds();
        await app.addPhotos([...refused, await photo('good.jpg')], 1);
        for (const { name } of refused) await app.see(`${name}\nNot a supported image`);
    });

    exceptOnIos('the limits of 50 MB and 100 megapixels are exact', async () => {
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
