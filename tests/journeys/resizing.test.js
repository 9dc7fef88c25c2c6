import { file, photo, photos, quarters } from '../support/pictures';
import { install } from '../support/user';

const seeSummary = (app, wanted) =>
    app.eventually(
        async () => (await app.texts('run-summary'))[0]?.match(wanted),
        async () => `The summary is ${await app.texts('run-summary')}`,
    );

test('the first run offers Instagram Post, JPG 85, the lock and Pictures', async () => {
    const app = await install();
    for (const text of ['Instagram Post', '1080×1350', '85', 'Crops to fill', 'Pictures'])
        await app.see(text);
    await app.chooseSize(300, 200);
    await app.see('Fits the whole image inside');
    await app.toggle('keep-aspect');
    await app.see('Stretches to the exact size');
});

test('presets are searched by name, plural and number', async () => {
    const app = await install();
    await app.tap('size-open');
    await app.type('preset-search', '  COVER ');
    await app.seeCount('preset-instagram-post', 0);
    expect((await app.texts('preset-facebook-cover'))[0]).toContain('851×315');
    await app.type('preset-search', 'reels');
    await app.seeCount('preset-story-reel', 1);
    await app.type('preset-search', '1080');
    await app.seeCount('preset-tiktok', 1);
    await app.type('preset-search', 'myspace');
    await app.see('No preset matches');
});

test('while the form holds a size outside the rule, it shows the range and cannot be used', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await app.tap('size-open');
    await app.tap('size-custom');
    for (const typed of ['0', '10001', 'abc', '12.5', '-4', '']) {
        await app.type('width-input', '10000');
        await app.seeNo('1–10000 px');
        await app.type('width-input', typed);
        await app.see('1–10000 px');
        expect(await app.isDisabled('size-apply')).toBe(true);
    }
    await app.tap('sheet-close');
    await app.seeCount('sheet-close', 0);
    await app.eventually(async () => !(await app.isDisabled('resize-start')));
    await seeSummary(app, '1080×1350');
});

test('the Custom form changes nothing until it is confirmed', async () => {
    const app = await install();
    await app.addPhotos([await photo('one.jpg')]);
    await app.tap('size-open');
    await app.tap('size-custom');
    await app.type('width-input', '300');
    await app.tap('fit-crop');
    await app.tap('sheet-close');
    await app.resize();
    expect(await app.folder('pictures').names()).toEqual(['one_1080x1350.jpg']);
});

test('Crop to fill frees the fields, and gives back what was typed while they were linked', async () => {
    const app = await install();
    await app.addPhotos([await photo('one.jpg', 400, 300)]);
    const seeFields = (wanted) =>
        app.eventually(
            async () => `${await app.valueOf('width-input')} ${await app.valueOf('height-input')}` === wanted,
        );
    await app.tap('size-open');
    await app.tap('size-custom');
    await app.type('width-input', '100');
    await app.type('height-input', '120');
    await seeFields('160 120');
    await app.tap('fit-crop');
    await seeFields('100 120');
    await app.seeCount('ratio-linked', 0);
    await app.tap('fit-inside');
    await seeFields('100 75');
});

test('after a swap of photos, the screen shows the size that is written', async () => {
    const app = await install();
    await app.addPhotos([await photo('wide.jpg', 1200, 900)]);
    await app.chooseSize(800);
    await seeSummary(app, '800×600 · JPG\n');
    await app.tap('queue-remove');
    await seeSummary(app, 'up to 800×600');
    await app.addPhotos([await photo('tall.jpg', 300, 400)]);
    await seeSummary(app, '450×600 · JPG · 1\u00a0enlarged');
    expect(await app.texts('queue-output')).toEqual(['450×600']);
    expect(await app.screenText()).not.toContain('800×600');
    await app.resize();
    expect(await app.folder('pictures').names()).toEqual(['tall_450x600.jpg']);
});

test('the last size is kept across launches, and a stored size that makes no sense is not used', async () => {
    const app = await install();
    await app.tap('size-open');
    await app.tap('size-custom');
    await app.tap('fit-crop');
    await app.type('width-input', '640');
    await app.tap('size-apply');
    await app.eventually(async () => (await app.storage()).settings?.includes('640'));
    await app.launch();
    await seeSummary(app, /^640×1350/);
    await app.see('Crops to fill');

    await app.store('settings', JSON.stringify({ lastSize: { presetId: 'gone', width: 0, height: 'tall' } }));
    await app.launch();
    await app.see('Instagram Post');
});

test('with linked fields the output is the two numbers shown', async () => {
    const app = await install();
    await app.addPhotos([await photo('pixel.jpg', 4080, 3072)]);
    await app.chooseSize(500);
    await app.see('500×376');
    await app.resize();
    expect(await app.saved('pixel_500x376.jpg')).toMatchObject({ width: 500, height: 376 });
});

test('with several images the fields are a box, and each keeps its own ratio', async () => {
    const app = await install();
    await app.addPhotos([await photo('wide.jpg', 400, 100), await photo('tall.jpg', 100, 400)]);
    await app.chooseSize(200, 120);
    await seeSummary(app, /^up to 200×120 · JPG\n/);
    await app.resize();
    expect(await app.folder('pictures').names()).toEqual(['tall_30x120.jpg', 'wide_200x50.jpg']);
});

test('an output that grew says so', async () => {
    const app = await install();
    await app.addPhotos([await file('tiny.png', quarters(8, 8).png())]);
    await app.resize();
    await app.see(/\d+ B → \d+ KB, \d+% larger/);
});

test('the queue holds 100 images, says how many were left out, and can be cleared', async () => {
    const app = await install();
    await app.addPhotos(await photos(90, 16, 12));
    await app.addPhotos(await photos(20, 16, 12), 10);
    await app.see('10 files left out\nQueue limit 100 images');
    await app.tapLabel('Dismiss');
    await app.tap('add-gallery');
    await app.see('Queue limit 100 images');
    await app.tapLabel('Remove photo90.jpg');
    await app.seeCount('queue-item', 99);
    await app.tap('queue-clear');
    await app.see('Add images to start');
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

test('Cancel keeps finished outputs and leaves the rest in the queue', async () => {
    const app = await install();
    await app.addPhotos(await photos(60, 1600, 1200));
    await app.tap('format-webp');
    await app.tap('resize-start');
    await app.see(/([2-9]|\d\d) of 60/);
    await app.tap('dialog-cancel');
    await app.see('left in the queue');
    const saved = await app.folder('pictures').names();
    expect(saved.length).toBeGreaterThanOrEqual(2);
    await app.done();
    await app.seeCount('queue-item', 60 - saved.length);
    expect((await app.history()).map((entry) => entry.fileName).sort()).toEqual(saved);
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

test('a double tap on Resize runs the batch once', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await app.doubleTap('resize-start');
    await app.see('2 saved to Pictures');
    await app.done();
    expect(await app.folder('pictures').names()).toEqual(['photo1_1080x1350.jpg', 'photo2_1080x1350.jpg']);
});
