import { file, photo, photos, quarters } from '../support/pictures';
import { install } from '../support/user';

test('the first run offers Instagram Post, JPG 85, the lock and Pictures', async () => {
    const app = await install();
    for (const text of ['Instagram Post', '1080×1350', '85', 'Crops to fill', 'Pictures'])
        await app.see(text);
    await app.chooseSize(300, 200);
    await app.see('Fits the whole image inside');
    await app.toggle('keep-aspect');
    await app.see('Stretches to the exact size');
});

test('presets are searched by name', async () => {
    const app = await install();
    await app.tap('size-open');
    await app.type('preset-search', '  COVER ');
    await app.seeCount('preset-instagram-post', 0);
    expect((await app.texts('preset-facebook-cover'))[0]).toContain('851×315');
    await app.type('preset-search', 'myspace');
    await app.see('No preset has that name');
});

test('a size outside the rule shows the range and disables Resize', async () => {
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
    await app.see('1–10000 px');
    expect(await app.isDisabled('resize-start')).toBe(true);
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
    await app.resize();
    expect(await app.folder('pictures').names()).toEqual(['tall_30x120.jpg', 'wide_200x50.jpg']);
});

test('an output that grew says so', async () => {
    const app = await install();
    await app.addPhotos([await file('tiny.png', quarters(8, 8).png())]);
    await app.resize();
    await app.see(/\d+ B → \d+ KB, \d+% larger/);
});

test('the queue holds 100 images, and an image can be taken out', async () => {
    const app = await install();
    await app.addPhotos(await photos(101, 16, 12), 100);
    // A phone's picker stops at the limit by itself, so the message comes with the next try.
    if (PLATFORM !== 'browser') await app.tap('add-gallery');
    await app.see('Queue limit 100 images');
    await app.tapLabel('Remove photo1.jpg');
    await app.seeCount('queue-item', 99);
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
