// The browser has no HEIC decoder, so tiles, turns and colour profiles are the app's own work.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { takeLoggedFaults } from '../support/appLog';
import { lightToSrgb, look, meanDifference, openImage, srgbToLight } from '../support/decoding';
import { aperture, codePoints, iccProfile, mirror, tiledHeic, turn } from '../support/heicFiles';
import { opaqueKinds } from '../support/kinds';
import { BLUE, QUARTERS, YELLOW } from '../support/pictures';
import { expectColour, expectQuarters, install } from '../support/user';

const CORNERS = QUARTERS.map((_, index) => [index % 2, index >> 1]);
const fixture = (name) => fs.readFileSync(path.join(__dirname, '..', 'fixtures', name));
const isDecoder = (url) => String(url).includes('/heic-');

// Goes offline once the app has been left alone for long enough to fetch its decoder.
async function installAndIdle() {
    const app = await install({}, async (device) => {
        const { launch } = device;
        const isFetch = (request) => isDecoder(request.url());
        device.launch = () =>
            Promise.all([device.context.waitForEvent('requestfinished', isFetch), launch()]);
    });
    return app;
}

async function convert(app, files, ...size) {
    const sources = Object.entries(files).map(([name, bytes]) => ({ name: `${name}.heic`, bytes }));
    await app.addPhotos(sources);
    await (size.length === 1 ? app.choosePreset(...size) : app.chooseSize(...size));
    await app.tap('format-png');
    await app.resize();
    await app.see(`${sources.length} saved to`);
    await app.done();
    const outputs = {};
    for (const { sourceName, fileName } of (await app.history()).slice(0, sources.length))
        outputs[path.parse(sourceName).name] = await app.saved(fileName);
    return outputs;
}

test('offline, a first HEIC works, with its tiles in place however the file turns, mirrors or crops them', async () => {
    const app = await installAndIdle();
    const files = { cropped: tiledHeic({ properties: [aperture(100, 60)] }) };
    for (const quarters of [0, 1, 2, 3]) {
        files[`turn${quarters}`] = tiledHeic({ properties: [turn(quarters)] });
        for (const axis of [0, 1])
            files[`turn${quarters}mirror${axis}`] = tiledHeic({ properties: [turn(quarters), mirror(axis)] });
    }
    // At full size, with tiles shrunk by four, and with a crop that needs only some of them.
    for (const size of [[192, 192], [48, 48], ['facebook-cover']]) {
        const outputs = await convert(app, files, ...size);
        for (const [name, { width, height, data }] of Object.entries(outputs)) {
            const whole = (await openImage(files[name])).resize(width, height).ensureAlpha();
            const difference = meanDifference(data, await whole.raw().toBuffer());
            // One column of the magenta overhang in 48 would make it over 2.
            expect({ name, size, isClose: difference < 1.5, difference }).toMatchObject({ isClose: true });
        }
    }
});

// Linear light from BT.2020 to BT.709 primaries, as ITU-R BT.2407 gives it.
const FROM_BT2020 = [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
];
const fromBt2020 = (colour) =>
    FROM_BT2020.map((row) =>
        lightToSrgb(row.reduce((sum, weight, at) => sum + weight * srgbToLight(colour[at]), 0)),
    );

test('colours follow an ICC profile or code points, and premultiplied transparency', async () => {
    const { icc } = await sharp(
        (await opaqueKinds()).find(({ name }) => name === 'adobe.jpg').bytes,
    ).metadata();
    const files = {
        plain: tiledHeic(),
        adobe: tiledHeic({ properties: [iccProfile(icc)] }),
        bt2020: tiledHeic({ properties: [codePoints(9, 13)] }),
        linear: tiledHeic({ properties: [codePoints(1, 8)] }),
        video: tiledHeic({ properties: [codePoints(1, 1)] }),
        unspecified: tiledHeic({ properties: [codePoints(2, 2)] }),
        premultiplied: fixture('premultiplied.heic'),
        lostItsMetadata: fixture('quarters-rotated.heic').subarray(0, -100),
    };
    const outputs = await convert(await installAndIdle(), files, 96, 96);
    const adobe = await look(await (await openImage(files.adobe)).png().toBuffer());
    for (const corner of CORNERS) {
        const stored = outputs.plain.at(...corner).slice(0, 3);
        expectColour(outputs.adobe.at(...corner), adobe.at(...corner), 2);
        expectColour(outputs.bt2020.at(...corner), fromBt2020(stored), 2);
        expectColour(
            outputs.linear.at(...corner),
            stored.map((value) => lightToSrgb(value / 255)),
            2,
        );
        expectColour(outputs.video.at(...corner), stored, 0);
        expectColour(outputs.unspecified.at(...corner), stored, 0);
    }
    expect(adobe.at(0, 0)[0]).toBeGreaterThan(outputs.plain.at(0, 0)[0] + 20);
    expectQuarters(outputs.lostItsMetadata);
    expectColour(outputs.premultiplied.at(0.5, 0.5), [...YELLOW, 255]);
    expectColour(outputs.premultiplied.at(0.9, 0.5), [...BLUE, 128]);
});

// Each picture has eight patches: the quarters' colours, grey, and white at 1, 2 and 4 times its light.
test('a PQ or HLG picture keeps its colours, has a bright white, and still tells highlights apart', async () => {
    const hdr = (set, transfer) =>
        tiledHeic({ set, width: 256, height: 64, properties: [codePoints(9, transfer)] });
    const files = { pq: hdr('pq', 16), hlg: hdr('hlg', 18) };
    for (const output of Object.values(await convert(await installAndIdle(), files, 128, 128))) {
        const patches = Array.from({ length: 8 }, (_, index) => output.at((index + 0.5) / 8, 0.5));
        [...QUARTERS, [128, 128, 128]].forEach((colour, index) => expectColour(patches[index], colour));
        const [white, twice, fourTimes] = patches.slice(5).map((patch) => Math.min(...patch));
        expect(white).toBeGreaterThanOrEqual(230);
        expect(twice).toBeGreaterThan(white);
        expect(fourTimes).toBeGreaterThan(twice);
    }
});

test('a fault in a worker is logged, and not blamed on the photo', async () => {
    async function misspell(route) {
        const response = await route.fetch();
        await route.fulfill({
            response,
            body: (await response.text()).replaceAll('createImageBitmap', 'misspelt'),
        });
    }
    const app = await install({}, ({ context }) => context.route(isDecoder, misspell));
    await app.setOnline(true);
    await app.addPhotos([{ name: 'tiled.heic', bytes: tiledHeic() }]);
    await app.resize();
    await app.see('Something went wrong');
    expect(takeLoggedFaults()[0]).toContain('misspelt');
});

test('a decoder that could not be fetched is reported, and Retry works once it loads', async () => {
    const app = await install({}, ({ context }) => context.route(isDecoder, (route) => route.abort()));
    await app.addPhotos([{ name: 'tiled.heic', bytes: tiledHeic() }]);
    await app.resize();
    await app.see("The image decoder didn't load");
    await app.context.unroute(isDecoder);
    await app.setOnline(true);
    await app.tapLabel('Retry tiled.heic');
    await app.seeCount('result-ok', 1);
    expect(await app.folder('pictures').names()).toEqual(['tiled_1080x1350.jpg']);
});
