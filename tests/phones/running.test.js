import { cutOff, file, noise, photo, photos } from '../support/pictures';
import { install } from '../support/user';

async function withQueue(files) {
    const app = await install();
    await app.stretchTo(40, 30);
    await app.addPhotos(files);
    return app;
}

test('the queue, the options and a run survive a remount', async () => {
    const app = await withQueue(await photos(3));
    await app.tap('format-webp');
    await app.recreateActivity();
    await app.seeCount('queue-item', 3);
    await app.see('40×30 · WEBP');

    const stall = app.phone.stall(/saveAsync/);
    await app.tap('resize-start');
    await app.eventually(() => stall.count > 0);
    await app.recreateActivity();
    await app.see('1 of 3');
    stall.release();
    await app.seeCount('result-ok', 3);
    await app.recreateActivity();
    await app.seeCount('result-ok', 3);
    expect(app.phone.awakeTags.size).toBe(0);
});

test.each([/loadAsync/, /renderAsync/, /saveAsync/])(
    'Cancel ends a run that is stuck in %s, and no output appears later',
    async (call) => {
        const app = await withQueue(await photos(3, 400, 300));
        const stall = app.phone.block(call);
        await app.tap('resize-start');
        await app.eventually(() => stall.count > 0);
        await app.tap('dialog-cancel');
        await app.tapLabel('Stop now');
        await app.done();
        await app.seeCount('queue-item', 3);

        stall.release();
        await app.eventually(() => app.phone.bitmaps.references === 0);
        await app.resize();
        expect(app.folder('pictures').names()).toEqual([1, 2, 3].map((number) => `photo${number}_40x30.jpg`));
    },
);

test('retries wait their turn, and each shows that it ran', async () => {
    const app = await withQueue([...(await photos(2)), cutOff(await file('cut.jpg', noise(80, 60).jpeg()))]);
    app.phone.encoderFormat = 'png';
    await app.resize();
    await app.seeCount('result-failed', 3);
    app.phone.encoderFormat = undefined;

    for (const name of ['photo1.jpg', 'photo2.jpg', 'cut.jpg']) await app.tapLabel(`Retry ${name}`);
    await app.seeCount('result-ok', 2);
    await app.see('Tried 2 times');
    expect(app.folder('pictures').names()).toEqual(['photo1_40x30.jpg', 'photo2_40x30.jpg']);
});

test('Done ends a retry that is stuck, and the next run works', async () => {
    const app = await withQueue(await photos(1));
    app.phone.encoderFormat = 'png';
    await app.resize();
    app.phone.encoderFormat = undefined;
    const stall = app.phone.stall(/saveAsync/);
    await app.tapLabel('Retry photo1.jpg');
    await app.eventually(() => stall.count > 0);
    await app.done();
    stall.matches = () => false;
    await app.resizeAndFinish([await photo('next.jpg')]);
    expect(app.folder('pictures').names()).toEqual(['next_40x30.jpg']);
});

test('a source that the system purged says to add it again', async () => {
    const app = await withQueue(await photos(1));
    app.purgeCache();
    await app.resize();
    await app.see('This photo is no longer available. Add it again');
});
