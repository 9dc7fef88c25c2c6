// Runs every image in the folder IMAGE_CORPUS to every format, and compares the result with sharp's.
// A manifest.json there, of `{ file, width, height, alpha }`, is checked too.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { look, meanDifference, openImage } from '../support/decoding';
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

// Decoded in full first: sharp's shortcut for JPEG and WEBP would shift the picture by a few pixels.
async function small(image, background) {
    const { data, info } = await image
        .flatten({ background })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return sharp(data, { raw: { width, height, channels } }).resize(COMPARED).ensureAlpha().raw().toBuffer();
}

async function describeSource(name) {
    const bytes = fs.readFileSync(path.join(folder, name));
    const image = await openImage(bytes, { autoOrient: true });
    const { autoOrient, space } = await image.metadata();
    const scale = BOX / Math.max(autoOrient.width, autoOrient.height);
    const tolerance = Math.max(
        4,
        // A tiny source is enlarged, so its filter still shows.
        scale > 4 ? 6 : 0,
        // CMYK has no single right conversion.
        space === 'cmyk' ? 12 : 0,
        // Chromium follows a PNG's gamma chunk, and sharp does not.
        PLATFORM === 'browser' && bytes.includes('gAMA') ? 45 : 0,
    );
    return {
        name,
        bytes,
        tolerance,
        upright: autoOrient,
        expected: {
            width: Math.round(autoOrient.width * scale),
            height: Math.round(autoOrient.height * scale),
        },
        onWhite: await small(image.clone(), 'white'),
        onBlack: await small(image.clone(), 'black'),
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

    test.each(['jpg', 'png', 'webp'])('to %s: size, orientation, colour and transparency', async (format) => {
        const app = await install();
        await app.setOnline(true);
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
                .folder('pictures')
                .read(history.find((entry) => entry.sourceName === source.name).fileName);
            const output = await look(bytes);
            const image = await openImage(bytes);
            const isTransparent = output.data.some((value, at) => at % 4 === 3 && value < 250);
            const differences = [
                meanDifference(await small(image.clone(), 'white'), source.onWhite),
                meanDifference(
                    await small(image.clone(), 'black'),
                    format === 'jpg' ? source.onWhite : source.onBlack,
                ),
            ];
            const checks = {
                'size in the queue': tiles[index].includes(`${width}×${height}`),
                size: output.width === source.expected.width && output.height === source.expected.height,
                format: output.format === format.replace('jpg', 'jpeg'),
                metadata: !output.hasMetadata,
                transparency: !listed || isTransparent === (listed.alpha && format !== 'jpg'),
                [`pixels (${differences.map(Math.round)})`]: Math.max(...differences) <= source.tolerance,
            };
            faults.push(
                ...Object.keys(checks).flatMap((check) => (checks[check] ? [] : `${source.name}: ${check}`)),
            );
        }
        expect(sources.length).toBeGreaterThan(0);
        expect(faults).toEqual([]);
    });
});
