import * as fc from 'fast-check';
import sharp from 'sharp';

import { draw, file, quarters } from '../support/pictures';
import { expectColour, install } from '../support/user';

async function chooseCustom(app, width, height, mode) {
    await app.tap('size-open');
    await app.tap('size-custom');
    if (mode) await app.tap(mode);
    await app.type('width-input', String(width));
    await app.type('height-input', String(height));
    await app.tap('size-apply');
    await app.seeCount('sheet-close', 0);
}

// Red rises across the central square and green rises down it. Only what lies outside it is blue.
function marked(width, height) {
    const side = Math.min(width, height);
    return draw(width, height, (x, y) => {
        const [across, down] = [
            (x + 0.5 - (width - side) / 2) / side,
            (y + 0.5 - (height - side) / 2) / side,
        ];
        return Math.min(across, down) < 0 || Math.max(across, down) > 1
            ? [0, 0, 255]
            : [across * 200, down * 200, 0];
    });
}

const SHAPES = [
    [160, 120],
    [120, 160],
    [128, 128],
    [192, 108],
    [101, 333],
    [640, 97],
    [150, 149],
    [1100, 1030],
];
const ENCODINGS = [
    ['jpg', (picture) => picture.jpeg({ quality: 95 })],
    ['png', (picture) => picture.png()],
    ['webp', (picture) => picture.webp({ lossless: true })],
    // Stored on its side, as a phone does.
    ['jpg', (picture) => picture.rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 95 })],
    ['jpg', (picture) => picture.jpeg({ quality: 95, progressive: true })],
];

test('with Crop to fill, mixed photos are each exactly 1000×1000, and the centre of their source', async () => {
    const sources = await Promise.all(
        SHAPES.map(([width, height], index) => {
            const [extension, encode] = ENCODINGS[index % ENCODINGS.length];
            return file(`sku${index}.${extension}`, encode(marked(width, height)));
        }),
    );
    const app = await install();
    await app.addPhotos(sources);
    await chooseCustom(app, 1000, 1000, 'fit-crop');
    await app.see('1000×1000 · JPG · 7\u00a0enlarged');
    await app.eventually(
        async () => `${await app.texts('queue-output')}` === `${Array(8).fill('1000×1000')}`,
    );
    await app.resize();

    const names = await app.folder('pictures').names();
    expect(names).toEqual(sources.map(({ name }) => `${name.split('.')[0]}_1000x1000.jpg`));
    for (const name of names) {
        const image = await app.saved(name);
        expect(image).toMatchObject({ width: 1000, height: 1000 });
        for (const x of [0.06, 0.5, 0.94]) {
            for (const y of [0.06, 0.94]) expectColour(image.at(x, y), [x * 200, y * 200, 0]);
        }
    }
});

test("for any sources, size and mode, a tile's size is its file's", async () => {
    const side = (max) => fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max }));
    const size = (max) => fc.tuple(side(max), side(max));
    const samples = fc.sample(fc.tuple(fc.array(size(300), { minLength: 4, maxLength: 4 }), size(200)), {
        seed: 10,
        numRuns: process.env.LONG ? 36 : 6,
    });
    const app = await install();
    let keepsAspect = true;

    for (const [round, [shapes, [width, height]]] of samples.entries()) {
        // A single image links the fields, so each mode is tried with one and with several.
        const mode = ['fit-inside', 'fit-crop', null][round % 3];
        const queued = shapes.slice(0, round % 2 ? 1 : undefined);
        if (keepsAspect !== Boolean(mode)) await app.toggle('keep-aspect');
        keepsAspect = Boolean(mode);
        await chooseCustom(app, width, height, mode);
        await app.addPhotos(
            await Promise.all(
                queued.map((shape, index) => file(`${round}-${index}.png`, quarters(...shape).png())),
            ),
        );
        const shown = await app.texts('queue-output');
        await app.resize();
        await app.done();
        await app.seeCount('queue-item', 0);

        const names = (await app.folder('pictures').names()).filter((name) => name.startsWith(`${round}-`));
        const written = await Promise.all(
            names.map(async (name) => sharp(await app.folder('pictures').read(name)).metadata()),
        );
        expect(written.map((image) => `${image.width}×${image.height}`)).toEqual(shown);
        if (mode !== 'fit-inside') expect(shown).toEqual(queued.map(() => `${width}×${height}`));
    }
});
