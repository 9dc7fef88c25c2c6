// Android's JPEG encoder turns transparency black, so the app lays the picture on white itself.
import sharp from 'sharp';

import { appFiles } from '../../simulator/folders';
import { look } from '../../support/decoding';
import { cutOut, draw, file, noise, YELLOW } from '../../support/pictures';
import { onlyOutput, start } from '../../support/rendering';
import { expectColour } from '../../support/user';

test('a transparent photo of over 5 MB becomes a JPG on white', async () => {
    const { phone, api } = await start();
    const size = { width: 1200, height: 1200 };
    const picture = noise(size.width, size.height, 4);
    const source = await file('grain.png', picture.clone().png({ compressionLevel: 0 }));
    expect(await api.resize([source], size)).toMatchObject([{ status: 'done' }]);
    const rgba = await picture.raw().toBuffer();
    const onWhite = rgba.map((value, at) => 255.5 - ((255 - value) * rgba[at | 3]) / 255);
    const expected = sharp(onWhite, { raw: { ...size, channels: 4 } })
        .removeAlpha()
        .jpeg();
    expect(onlyOutput(phone).equals(await expected.toBuffer())).toBe(true);
    // The picture, and the halves that lead to its quarter-size copy.
    expect(phone.bitmaps.peak).toBe((1200 ** 2 + 600 ** 2 + 300 ** 2) * 4);
});

test('a transparent picture in Display P3 keeps its colours', async () => {
    const { phone, api } = await start();
    await api.resize([await file('p3.png', cutOut(90, 60).withIccProfile('p3').png())], { quality: 100 });
    const output = await look(onlyOutput(phone));
    expectColour(output.at(0, 0), [255, 255, 255], 2);
    expectColour(output.at(0.5, 0.5), YELLOW);
});

test('one clear pixel in an opaque picture still turns white', async () => {
    const { phone, api } = await start();
    const speck = draw(64, 64, (x, y) => (x === 21 && y === 42 ? [0, 0, 0, 0] : [250, 250, 250, 255]), 4);
    await api.resize([await file('speck.png', speck.png())], { width: 64, height: 64 });
    expectColour((await look(onlyOutput(phone))).at(21 / 63, 42 / 63), [255, 255, 255]);
});

test('a picture that the encoder wrote short is never flattened and saved', async () => {
    const { phone, api } = await start();
    const items = await api.pick([await file('grain.png', noise(40, 30, 4).png())]);
    // Enough for the JPG, but not for the PNG that it is made from.
    phone.encoderLimit = 3000;
    expect(await api.run(items)).toMatchObject([{ status: 'failed', error: { kind: 'encodeFailed' } }]);
    expect(appFiles(phone).temporary).toHaveLength(items.length);
    expect(phone.bitmaps.references).toBe(0);
});

// A minute's work.
(process.env.LONG ? describe : describe.skip)('at 10000×10000', () => {
    const size = { width: 10000, height: 10000 };
    const largest = () =>
        file(
            'huge.png',
            cutOut(30, 30)
                .resize({ ...size, kernel: 'nearest' })
                .png(),
        );

    test('it works with one whole bitmap at a time', async () => {
        const { phone, api } = await start();
        await api.resize([await largest()], size);
        expect(phone.bitmaps.peak).toBe((10000 ** 2 + 5000 ** 2 + 2500 ** 2) * 4);
        const output = await look(onlyOutput(phone));
        expectColour(output.at(0, 1), [255, 255, 255], 2);
        expectColour(output.at(0.5, 1), YELLOW);
    });

    test('a phone that cannot load the flattened picture says that memory is short', async () => {
        const { phone, api } = await start();
        phone.beforeCall = () => phone.encodes.length === 2 && (phone.bitmaps.limit = 1e8);
        expect(await api.resize([await largest()], size)).toMatchObject([{ error: { kind: 'outOfMemory' } }]);
    });
});
