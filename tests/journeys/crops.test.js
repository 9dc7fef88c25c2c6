import * as fc from 'fast-check';
import sharp from 'sharp';

import { meanDifference, openImage } from '../support/decoding';
import { tiledHeic, turn } from '../support/heicFiles';
import { stored } from '../support/kinds';
import { draw, file } from '../support/pictures';
import { expectColour, install } from '../support/user';

// Red grows to the right and green downwards, so each pixel tells where it came from.
const graded = (width, height) => draw(width, height, (x, y) => [(x * 250) / width, (y * 250) / height, 90]);

test('one picking gives a post, a story and a cover, each with the moved crops', async () => {
    const app = await install();
    await app.addPhotos([
        await file('tall.png', graded(240, 480).png()),
        await file('wide.png', graded(480, 240).png()),
    ]);
    await app.see('Tap a photo to move its crop');
    await app.moveCrop(0, 0);
    await app.moveCrop(1, 100);
    await app.resize();

    await app.resizeAgain();
    await app.choosePreset('story-reel');
    await app.tap('queue-open');
    await app.see('The clear part becomes 1080×1920');
    await app.slide('crop-position', 100);
    await app.tap('dialog-cancel');
    await app.resize();

    await app.resizeAgain();
    await app.choosePreset('facebook-cover');
    await app.moveCrop(1, 100);
    await app.resize();

    // Left, top, right and bottom, as shares of the source.
    for (const [name, left, top, right, bottom] of [
        ['tall_1080x1350.jpg', 0, 0, 1, 0.625],
        ['wide_1080x1350.jpg', 0.6, 0, 1, 1],
        ['tall_1080x1920.jpg', 0, 0, 1, 0.889],
        ['wide_1080x1920.jpg', 0.719, 0, 1, 1],
        ['tall_851x315.jpg', 0, 0, 1, 0.185],
        ['wide_851x315.jpg', 0, 0.26, 1, 1],
    ]) {
        const image = await app.saved(name);
        expectColour(image.at(0, 0), [left * 250, top * 250]);
        expectColour(image.at(1, 1), [right * 250, bottom * 250]);
    }
});

// `part` is in shares of the upright picture. sharp crops in whole pixels, so it first gets plenty.
async function cutBySharp(bytes, part, size) {
    const side = 1000;
    const upright = (await openImage(bytes)).autoOrient().resize(side, side, { fit: 'fill' });
    const { data, info } = await upright.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const [left, top, right, bottom] = [part.x, part.y, part.x + part.width, part.y + part.height].map(
        (share) => Math.round(share * side),
    );
    return sharp(data, { raw: info })
        .extract({ left, top, width: right - left, height: bottom - top })
        .resize(...size, { fit: 'fill' })
        .toBuffer();
}

test('for any orientation, size and position, each file is the part that its tile showed', async () => {
    const size = (min, max) => fc.tuple(fc.integer({ min, max }), fc.integer({ min, max }));
    const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed: 17, numRuns });
    const sources = await Promise.all(
        sample(size(200, 600), 8).map((shape, index) => stored(index + 1, 'jpeg', graded(...shape))),
    );
    sources.push({ name: 'tiled.heic', bytes: tiledHeic({ properties: [turn(1)] }) });
    // The last round keeps the positions of those before it.
    const positions = [...sample(fc.tuple(...sources.map(() => fc.nat(100))), 2), []];
    // Wide and small enough for a reduced decode, tall and near the sources' size, and enlarged.
    const [small, middling, large] = [size(20, 70), size(100, 250), size(500, 900)].flatMap((range) =>
        sample(range, 1),
    );
    const sizes = [small.sort((a, b) => b - a), middling.sort((a, b) => a - b), large];

    const app = await install();
    // A browser fetches its HEIC decoder.
    await app.setOnline(true);
    await app.addPhotos(sources);
    await app.tap('format-png');
    await app.tap('size-open');
    await app.tap('size-custom');
    await app.tap('fit-crop');
    await app.tap('size-apply');

    for (const [round, target] of sizes.entries()) {
        await app.chooseSize(...target);
        for (const [tile, percent] of positions[round].entries()) await app.moveCrop(tile, percent);
        await app.seeCount('crop-picture', sources.length);
        const parts = await app.clearParts();
        expect(
            parts.filter(({ x, y, width, height }) => Math.abs(2 * (x + y) + width + height - 2) > 0.05)
                .length,
        ).toBeGreaterThan(2);
        await app.resize();
        for (const [index, { name, bytes }] of sources.entries()) {
            const { data } = await app.saved(`${name.split('.')[0]}_${target.join('x')}.png`);
            const difference = meanDifference(data, await cutBySharp(bytes, parts[index], target));
            // A crop that is off by one part in 40 differs by 2.
            expect(difference).toBeLessThan(2);
        }
        await app.resizeAgain();
    }
});
