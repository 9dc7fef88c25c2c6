// iPhone photos are in Display P3. Outputs are judged as a viewer shows them, with their profile applied.
import sharp from 'sharp';

import { look } from '../../support/decoding';
import { BLUE, cutOut, file, photo, quarters, YELLOW } from '../../support/pictures';
import { onlyOutput, start } from '../../support/rendering';
import { expectColour, expectQuarters } from '../../support/user';

const widePhoto = (width, height) =>
    file('p3.jpg', quarters(width, height).withIccProfile('p3').jpeg({ quality: 98 }));

test.each([
    ['needs no resizing', 160, false],
    ['is resized in its own colour space', 200, false],
    ['is resized in extended sRGB', 200, true],
])('a WEBP has the colours of a P3 photo that %s', async (name, width, drawsExtendedSrgb) => {
    const { phone, api } = await start();
    Object.assign(phone, { drawsExtendedSrgb });
    await api.resize([await widePhoto(width, width * 0.75)], { format: 'webp', quality: 95 });
    expect(phone.calls.some((call) => call.name === 'resize')).toBe(width !== 160);
    expectQuarters(await look(onlyOutput(phone)));
});

test('a WEBP with a profile keeps its transparency', async () => {
    const { phone, api } = await start();
    const source = await file('p3.png', cutOut(90, 60).withIccProfile('p3').png());
    await api.resize([source], { format: 'webp', quality: 95 });
    const output = await look(onlyOutput(phone));
    expectColour(output.at(0.5, 0.5), [...YELLOW, 255]);
    expectColour(output.at(0.9, 0.5), [...BLUE, 128]);
});

test('an sRGB photo is encoded once on its way to WEBP', async () => {
    const { phone, api } = await start();
    await api.resize([await photo('plain.jpg')], { format: 'webp' });
    expect(phone.encodes.filter(({ width }) => width > 1)).toMatchObject([{ format: 'webp' }]);
});

test('a P3 photo cropped to a PNG has 8 bits a channel', async () => {
    const { phone, api } = await start();
    const cover = { presetId: 'facebook-cover', keepAspect: true, width: 851, height: 315, format: 'png' };
    await api.resize([await widePhoto(1008, 1344)], cover);
    expect(await sharp(onlyOutput(phone)).metadata()).toMatchObject({ depth: 'uchar', width: 851 });
    expectQuarters(await look(onlyOutput(phone)));
});
