// The Resize tab's options and notices. No code here differs between platforms, so one runs it.
import { file, photo, photos, quarters } from '../../support/pictures';
import { install } from '../../support/user';

async function openCustom(app) {
    await app.tap('size-open');
    await app.tap('size-custom');
    await app.seeCount('size-apply', 1);
}

async function confirm(app, summary) {
    await app.tap('size-apply');
    await app.seeCount('size-apply', 0);
    await app.seeSummary(summary);
}

const fieldsOf = (app) => [app.valueOf('width-input'), app.valueOf('height-input')];

const mixed = async () => [await photo('wide.jpg', 400, 100), await photo('tall.jpg', 300, 400)];

test('the first run offers Instagram Post, JPG 85, the lock and Pictures', async () => {
    const app = await install();
    for (const text of ['Instagram Post', '1080×1350', '85', 'Crops to fill', 'Pictures'])
        await app.see(text);
    await app.chooseSize(300, 200);
    await app.see('Fits the whole image inside');
    await app.toggle('keep-aspect');
    await app.see('Stretches to the exact size');
});

test('the search field narrows the presets', async () => {
    const app = await install();
    await app.tap('size-open');
    await app.type('preset-search', 'fb');
    await app.see('Facebook Cover\n851×315');
    await app.seeCount('preset-instagram-post', 0);
    await app.type('preset-search', 'myspace');
    await app.see('No preset matches');
});

test('the form refuses a size outside the rule, and changes nothing until it is confirmed', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await openCustom(app);
    await app.tap('fit-crop');
    await app.type('height-input', '300');
    for (const typed of ['0', '10001', 'abc', '12.5', '-4', '']) {
        await app.type('width-input', '10000');
        await app.seeNo('1–10000 px');
        await app.type('width-input', typed);
        await app.see('1–10000 px');
        expect(app.isDisabled('size-apply')).toBe(true);
    }
    await app.tap('sheet-close');
    await app.seeSummary(/^1080×1350/);
    await app.eventually(() => !app.isDisabled('resize-start'));
});

test('a number that the link worked out never replaces one that the user gave', async () => {
    const app = await install();
    await app.chooseSize(1000, 1000);
    await app.addPhotos([await photo('one.jpg', 400, 300)]);
    await openCustom(app);
    expect(fieldsOf(app)).toEqual(['1000', '750']);
    await confirm(app, '1000×750');
    await openCustom(app);
    await app.tap('fit-crop');
    await confirm(app, '1000×1000');
});

test('Crop to fill gives back numbers typed under the link, but not abandoned text', async () => {
    const app = await install();
    await app.addPhotos([await photo('one.jpg', 400, 300)]);
    await openCustom(app);
    for (const [typed, kept] of [
        ['100', '100'],
        ['99999', '1080'],
        ['', '1080'],
    ]) {
        await app.type('width-input', typed);
        await app.type('height-input', '120');
        await app.tap('fit-crop');
        expect(fieldsOf(app)).toEqual([kept, '120']);
        expect(await app.count('ratio-linked')).toBe(0);
        await app.tap('fit-inside');
        expect(fieldsOf(app)).toEqual(['160', '120']);
    }
});

test('with linked fields the output is the two numbers shown, and the typed one outlasts the photo', async () => {
    const app = await install();
    await app.addPhotos([await photo('pixel.jpg', 510, 384)]);
    await app.chooseSize(500);
    await app.seeSummary('500×376 · JPG\n');
    await app.resize();
    await app.done();
    await app.seeSummary('500 wide');
    await app.addPhotos([await photo('tall.jpg', 300, 400)]);
    await app.seeSummary('500×667 · JPG · 1\u00a0enlarged');
    await app.resize();
    expect(app.folder('pictures').names()).toEqual(['pixel_500x376.jpg', 'tall_500x667.jpg']);
});

test('with several images the fields are a box, of which either side can be Any', async () => {
    const app = await install();
    await app.addPhotos(await mixed());
    await app.chooseSize(160, 120);
    await app.seeSummary(/^up to 160×120 · JPG\n/);
    await app.resize();
    for (const [side, summary] of [
        ['height', /^160 wide · JPG/],
        ['width', /^120 high · JPG/],
    ]) {
        await app.resizeAgain();
        await openCustom(app);
        await app.tap(`${side}-any`);
        await confirm(app, summary);
        await app.resize();
    }
    const sizes = (await app.history()).map(({ width, height }) => `${width}×${height}`).reverse();
    expect(sizes).toEqual(['160×40', '90×120', '160×40', '160×213', '480×120', '90×120']);
    expect(await app.saved('tall_160x213.jpg')).toMatchObject({ width: 160, height: 213 });

    // A stretch needs both sides, and typing in the open one ends Any.
    await app.resizeAgain();
    await app.toggle('keep-aspect');
    await app.seeSummary(/^160×120/);
    await app.toggle('keep-aspect');
    await app.chooseSize(50);
    await app.seeSummary('up to 50×120');
});

test('the last custom size and its mode outlast a preset and a restart', async () => {
    const app = await install();
    await openCustom(app);
    await app.tap('fit-crop');
    await app.type('width-input', '2000');
    await app.type('height-input', '2000');
    await confirm(app, /^2000×2000/);
    await app.choosePreset('facebook-cover');
    await app.launch();
    await app.seeSummary(/^851×315/);
    await openCustom(app);
    await confirm(app, /^2000×2000/);
});

test('a custom size that format 2 stored is the last one, and a size that makes no sense is not used', async () => {
    const storeSize = (app, lastSize) => app.store('settings', JSON.stringify({ lastSize }));
    const app = await install({}, (device) =>
        storeSize(device, { width: 640, height: 480, cropsToFill: true }),
    );
    await app.seeSummary(/^640×480/);
    await app.choosePreset('tiktok');
    await openCustom(app);
    await confirm(app, /^640×480/);

    await app.phone.calm();
    storeSize(app, { presetId: 'gone', width: 0, height: 'tall', anySide: 'both' });
    await app.launch();
    await app.see('Instagram Post');
});

test('an output that grew says so', async () => {
    const app = await install();
    await app.addPhotos([await file('tiny.png', quarters(8, 8).png())]);
    await app.resize();
    await app.see(/\d+ B → \d+ KB, \d+% larger/);
});

test('a refusal names the file and its type, and goes at the next add or run', async () => {
    const app = await install();
    const scan = await file('scan.jpg', quarters(8, 8).tiff());
    await app.addPhotos([scan, await photo('one.jpg')], 1);
    await app.see('1 file left out\nscan.jpg\nNot a supported image (TIFF)');
    await app.addPhotos([await photo('two.jpg')]);
    await app.seeNo('left out');

    await app.addPhotos([scan], 0);
    await app.see('1 file left out');
    await app.resize();
    await app.done();
    await app.see('Add images to start');
    expect(await app.count('left-out')).toBe(0);
});

test('defaults from Settings apply at once and survive a restart', async () => {
    const app = await install();
    await app.tap('tab-settings');
    await app.tap('default-format-webp');
    await app.slide('default-quality', 40);
    await app.toggle('default-keep-aspect');
    await app.tap('tab-resize');
    await app.see('Stretches to the exact size');

    await app.eventually(async () => (await app.storage()).settings?.includes('"defaultKeepAspect":false'));
    await app.launch();
    await app.see('Stretches to the exact size');
    await app.resizeAndFinish([await photo('one.jpg')]);
    expect((await app.history())[0]).toMatchObject({ fileName: 'one_1080x1350.webp', quality: 40 });
});
