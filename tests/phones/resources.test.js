// What the app costs a phone, in counts: pixels, bitmaps, files and native calls.
import { appFiles, folderOn } from '../simulator/folders';
import { VARIANTS } from '../support/device';
import { damagedKinds, stored, transparentKinds, unsupportedKinds } from '../support/kinds';
import { file, noise, photos, quarters } from '../support/pictures';
import { start } from '../support/rendering';
import { install } from '../support/user';

const INSTAGRAM_POST = { presetId: 'instagram-post', keepAspect: true, width: 1080, height: 1350 };

async function expectNothingLeft({ phone, eventually }) {
    await eventually(
        () => appFiles(phone).temporary.length === 0,
        () => appFiles(phone).temporary.join(),
    );
    expect(appFiles(phone).staged).toEqual([]);
    expect(phone.bitmaps).toMatchObject({ references: 0, live: 0 });
    expect(phone.decodeCache.size).toBe(0);
    expect(phone.awakeTags.size).toBe(0);
}

test('good and bad images leave no temporary file or image reference', async () => {
    const app = await install();
    const odd = [...(await damagedKinds()), ...(await transparentKinds()), await stored(6, 'png')];
    await app.addPhotos(await unsupportedKinds(), 0);
    await app.see('Not a supported image');
    await app.addPhotos([...odd, ...(await photos(3))]);
    await app.stretchTo(20, 20);
    await app.resize();
    await app.done();
    await expectNothingLeft(app);
});

test('a cancelled run keeps the screen awake while it lasts, and leaves only the waiting sources', async () => {
    const app = await install();
    await app.addPhotos(await photos(20));
    let wasAwake = false;
    app.phone.beforeCall = (name) => {
        if (name !== 'saveAsync' || app.phone.encodes.length !== 2) return;
        wasAwake = app.phone.awakeTags.size > 0;
        // Android's back button must act as Cancel.
        if (PLATFORM === 'android') app.pressBack();
        else app.tap('dialog-cancel');
    };
    await app.resize();
    // The third was being encoded, and may have been ahead of the current one.
    const saved = (await app.folder('pictures').names()).length;
    expect([1, 2, 3]).toContain(saved);
    await app.see(`${saved} of 20 processed · ${20 - saved} left in the queue`);
    expect(wasAwake).toBe(true);
    await app.done();
    await app.eventually(() => app.phone.bitmaps.references === 0);
    await app.eventually(() => appFiles(app.phone).temporary.length === 20 - saved);
    await app.launch();
    await expectNothingLeft(app);
});

test.each([
    [4000, 3000, 4],
    [4032, 3025, 4],
    [8000, 6000, 16],
])('a %i×%i JPEG is decoded at one part in %i, within 40 MB', async (width, height, share) => {
    const { phone, api } = await start();
    await api.resize(
        [await file('big.jpg', quarters(80, 60).resize(width, height, { kernel: 'nearest' }).jpeg())],
        INSTAGRAM_POST,
    );
    expect(phone.bitmaps.decodedPixels).toBeLessThanOrEqual(
        Math.ceil(width / Math.sqrt(share)) * Math.ceil(height / Math.sqrt(share)),
    );
    expect(phone.bitmaps.peak).toBeLessThan(40_000_000);
    expect(api.entries()).toMatchObject([{ width: 1080, height: 1350 }]);
});

test('resizing the same source again gives the same bytes', async () => {
    const { api } = await start();
    const items = await api.pick([await file('busy.jpg', noise(400, 300).jpeg())]);
    await api.run(items);
    await api.run(items);
    const [second, first] = api.entries();
    expect(second.digest).toBe(first.digest);
});

test('30 images need no more memory than one, plus the picture that is being encoded', async () => {
    const peaks = [];
    for (const count of [1, 30]) {
        const { phone, api } = await start();
        await api.resize(await photos(count));
        peaks.push(phone.bitmaps.peak);
    }
    expect(peaks[1]).toBeLessThanOrEqual(peaks[0] + 40 * 30 * 4);
});

test('adding reads headers only, and decodes nothing', async () => {
    const { phone, api } = await start();
    const heavy = await file('heavy.jpg', noise(1200, 900).jpeg({ quality: 95 }));
    await api.pick([heavy]);
    expect(heavy.bytes.length).toBeGreaterThan(800_000);
    expect(phone.bytesRead).toBeLessThanOrEqual(64 * 1024);
    expect(phone.bitmaps.decodedPixels).toBe(0);
});

describe.each(VARIANTS)('%s', (variant, options) => {
    test.each(['pictures', 'documents', 'custom'])(
        'a %s folder of 5,000 files takes no more calls than an empty one',
        async (location) => {
            const callCounts = [];
            for (const fileCount of [0, 5000]) {
                const { phone, api } = await start(options);
                await api.setDefault(location);
                const folder = folderOn(phone, location);
                folder.create();
                folder.fill(fileCount);
                const items = await api.pick(await photos(5));
                const before = phone.calls.length;
                await api.run(items);
                // History's writes merge when they overlap, so their number is a matter of timing.
                callCounts.push(
                    phone.calls.slice(before).filter(({ name }) => name !== 'AsyncStorage.set').length,
                );
                expect(folder.names()).toHaveLength(fileCount + 5);
            }
            expect(callCounts[1]).toBeLessThanOrEqual(callCounts[0]);
        },
    );
});
