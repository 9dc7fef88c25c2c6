// Runs every image in the folder IMAGE_CORPUS to every format, and compares the result with sharp's.
// A manifest.json there, of `{ file, width, height, alpha }`, is checked too.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { inksAsPng, lightToSrgb, look, meanDifference, openImage } from '../support/decoding';
import { install } from '../support/user';

const folder = process.env.IMAGE_CORPUS;
const names = folder
    ? fs.readdirSync(folder).filter((name) => /\.(jpe?g|png|webp|gif|hei[cf])$/i.test(name))
    : [];
const manifestPath = path.join(folder ?? '', 'manifest.json');
const manifest = folder && fs.existsSync(manifestPath) ? JSON.parse(fs.readFileSync(manifestPath)) : [];
const BOX = 300;
// Compared this small, filters and compression wash out, while a turn, a tint or a blank part does not.
const COMPARED = { width: 24, height: 24, fit: 'fill' };

// What is left of them, out of 255, for every kind of file.
const TOLERANCE = 4;

const asRaw = async (image) => {
    const { data, info } = await image
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    return { data, raw: { width, height, channels: 4 } };
};

async function small({ data, raw }, background) {
    const flat = await asRaw(sharp(data, { raw }).flatten({ background }));
    return (await asRaw(sharp(flat.data, { raw }).resize(COMPARED))).data;
}

// Chromium follows a gamma chunk, as the PNG specification asks. sharp, and so the simulators, do not.
function applyGamma({ data, raw }, bytes) {
    const at = bytes.indexOf('gAMA');
    if (PLATFORM !== 'browser' || at === -1 || bytes.includes('sRGB') || bytes.includes('iCCP'))
        return { data, raw };
    const exponent = 100_000 / bytes.readUInt32BE(at + 4);
    const shown = (value) => Math.round(lightToSrgb((value / 255) ** exponent));
    return { raw, data: data.map((value, index) => (index % 4 === 3 ? value : shown(value))) };
}

async function describeSource(name) {
    const bytes = fs.readFileSync(path.join(folder, name));
    const { format, space, icc } = await sharp(bytes).metadata();
    // For inks with no profile Chromium uses the plain formula, where sharp assumes a printing press.
    const readable = space === 'cmyk' && !icc && PLATFORM === 'browser' ? await inksAsPng(bytes) : bytes;
    // Decoded in full first: sharp's shortcut for JPEG and WEBP would shift the picture by a few pixels.
    const { data, raw } = await asRaw(await openImage(readable, { autoOrient: true }));
    const scale = BOX / Math.max(raw.width, raw.height);
    const expected = { width: Math.round(raw.width * scale), height: Math.round(raw.height * scale) };
    // The reference takes the output's size first, since enlarging a tiny picture blurs it for good.
    const resized = await asRaw(sharp(data, { raw }).resize({ ...expected, fit: 'fill', kernel: 'linear' }));
    const reference = format === 'png' ? applyGamma(resized, bytes) : resized;
    return {
        name,
        bytes,
        upright: raw,
        expected,
        onWhite: await small(reference, 'white'),
        onBlack: await small(reference, 'black'),
    };
}

(folder ? describe : describe.skip)('the corpus', () => {
    const sources = [];
    beforeAll(async () => {
        for (const name of names) sources.push(await describeSource(name));
        if (PLATFORM === 'browser') return;
        process.stdout.write(
            `${PLATFORM}: the simulator decodes with sharp, so it cannot judge a real phone's colour profiles, CMYK, ` +
                'Ultra HDR or HEIC decoding. They are on the device checklist in docs/testing.md.\n',
        );
    });

    test.each([
        ['jpg', 'pictures'],
        ['png', 'documents'],
        ['webp', 'custom'],
    ])('to %s in %s: size, orientation, colour and transparency', async (format, location) => {
        const app = await install();
        await app.setOnline(true);
        await app.chooseLocation(location);
        await app.addPhotos(sources);
        const tiles = await app.texts('queue-item');
        await app.chooseSize(BOX, BOX);
        await app.tap(`format-${format}`);
        await app.resize();
        await app.see(`${sources.length} saved to`);

        const history = await app.history();
        const faults = [];
        for (const [index, source] of sources.entries()) {
            const listed = manifest.find((item) => item.file === source.name);
            const { width, height } = listed ?? source.upright;
            const bytes = await app
                .folder(location)
                .read(history.find((entry) => entry.sourceName === source.name).fileName);
            const output = await look(bytes);
            const pixels = await asRaw(sharp(bytes));
            const isTransparent = output.data.some((value, at) => at % 4 === 3 && value < 250);
            const differences = [
                meanDifference(await small(pixels, 'white'), source.onWhite),
                meanDifference(
                    await small(pixels, 'black'),
                    format === 'jpg' ? source.onWhite : source.onBlack,
                ),
            ];
            const checks = {
                'size in the queue': tiles[index].includes(`${width}×${height}`),
                size: output.width === source.expected.width && output.height === source.expected.height,
                format: output.format === format.replace('jpg', 'jpeg'),
                ...(PLATFORM === 'browser' && { metadata: !output.hasMetadata }),
                transparency: !listed || isTransparent === (listed.alpha && format !== 'jpg'),
                [`pixels (${differences.map(Math.round)})`]: Math.max(...differences) <= TOLERANCE,
            };
            faults.push(
                ...Object.keys(checks).flatMap((check) => (checks[check] ? [] : `${source.name}: ${check}`)),
            );
        }
        expect(sources.length).toBeGreaterThan(0);
        expect(faults).toEqual([]);
    });
});
