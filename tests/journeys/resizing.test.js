import { cutOff, photo, photos } from '../support/pictures';
import { install } from '../support/user';

test('the queue holds 100 images, says how many were left out, and can be cleared', async () => {
    const app = await install();
    await app.addPhotos(await photos(90, 16, 12));
    await app.addPhotos(await photos(20, 16, 12), 10);
    await app.see('10 files left out\nQueue limit 100 images');
    await app.tapLabel('Dismiss');
    await app.tap('add-gallery');
    await app.see('Queue limit 100 images');
    await app.tapLabel('Remove photo90.jpg');
    await app.seeNo('Queue limit');
    await app.seeCount('queue-item', 99);
    await app.tap('queue-clear');
    await app.see('Add images to start');
});

test('Cancel keeps finished outputs, and leaves the failed and the rest in the queue', async () => {
    const app = await install();
    await app.addPhotos([cutOff(await photo('cut.jpg', 400, 300)), ...(await photos(59))]);
    await app.tap('format-webp');
    await app.tap('resize-start');
    await app.see(/([3-9]|\d\d) of 60/);
    await app.tap('dialog-cancel');
    await app.see('left in the queue');
    await app.seeCount('result-failed', 1);
    const saved = await app.folder('pictures').names();
    expect(saved.length).toBeGreaterThanOrEqual(2);
    await app.done();
    await app.seeCount('queue-item', 60 - saved.length);
    expect((await app.texts('queue-item'))[0]).toContain('400×300');
    expect((await app.history()).map((entry) => entry.fileName).sort()).toEqual(saved);
});

test('a double tap on Resize runs the batch once', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await app.doubleTap('resize-start');
    await app.see('2 saved to Pictures');
    await app.done();
    expect(await app.folder('pictures').names()).toEqual(['photo1_1080x1350.jpg', 'photo2_1080x1350.jpg']);
});
