// The contract that every location keeps on every platform.
import { VARIANTS } from '../support/device';
import { photo, photos } from '../support/pictures';
import { expectQuarters, install } from '../support/user';

const LOCATIONS = ['pictures', 'documents', 'custom'];
const AWKWARD = [
    'two words',
    'a[1]',
    '100% %41',
    '#1',
    "it's",
    'a+b & c,d',
    '🎉 party',
    '夏の写真',
    'café',
    'x'.repeat(246),
    '写'.repeat(80),
];

describe.each(VARIANTS)('%s', (variant, options) => {
    describe.each(LOCATIONS)('%s', (location) => {
        async function setUp() {
            const app = await install(options);
            await app.setDefaultLocation(location);
            await app.stretchTo(40, 30);
            return { app, folder: app.folder(location) };
        }

        test('saves, shares, renames, checks and deletes, across a restart', async () => {
            const { app, folder } = await setUp();
            await app.resizeAndFinish(await photos(2));
            const bytes = await folder.read('photo2_40x30.jpg');
            expectQuarters(await app.saved('photo2_40x30.jpg', location));
            expect((await app.history())[0]).toMatchObject({ location, bytes: bytes.length });

            await app.launch();
            await app.openHistory(2);
            if (PLATFORM === 'ios' && location === 'custom') {
                await app.see('Folder unavailable');
                await app.tapLabel('Reconnect photo2_40x30.jpg');
                await app.seeNo('Folder unavailable');
            }
            for (const [typed, expected] of [
                ['banner.jpg', 'banner.jpg'],
                ['Banner', 'Banner.jpg'],
            ]) {
                await app.rename(0, typed);
                await app.dialogClosed();
                await app.see(expected);
                if (!folder.isAddOnly) expect(await folder.names()).toEqual([expected, 'photo1_40x30.jpg']);
            }
            await app.fromMenu(0, 'Share');
            const shared = await app.eventually(async () => (await app.shared())[0]);
            expect(shared).toEqual({ name: 'Banner.jpg', mimeType: 'image/jpeg', bytes });

            await app.remove(0);
            expect(await folder.names()).toEqual(['photo1_40x30.jpg']);
            await folder.remove('photo1_40x30.jpg');
            await app.tap('tab-settings');
            await app.openHistory(1);
            await app.see('File moved or deleted');
            await app.remove(0);
            await app.see('No resized images yet');
        });

        test('overwrites nothing: a clash of letter case, one name twice, the same batch twice', async () => {
            const { app, folder } = await setUp();
            await folder.write('CAT_40x30.JPG', 'not ours');
            const batch = [await photo('cat.jpg'), await photo('cat.png')];
            await app.resizeAndFinish(batch);
            await app.resizeAndFinish(batch);

            // Photos cannot be listed, and names there need not be unique.
            const suffixes = folder.isAddOnly ? ['', '_1', '_2', '_3'] : ['_1', '_2', '_3', '_4'];
            const expected = suffixes.map((suffix) => `cat_40x30${suffix}.jpg`);
            expect(await folder.names()).toEqual(['CAT_40x30.JPG', ...expected]);
            expect(String(await folder.read('CAT_40x30.JPG'))).toBe('not ours');
            expect((await app.history()).map((entry) => entry.fileName).reverse()).toEqual(expected);
        });

        test('keeps awkward names, and cuts long ones to fit', async () => {
            const { app, folder } = await setUp();
            await app.resizeAndFinish(await Promise.all(AWKWARD.map((base) => photo(`${base}.jpg`))));
            const bases = [...AWKWARD.slice(0, -2), 'x'.repeat(219), '写'.repeat(73)];
            const expected = bases.map((base) => `${base}_40x30.jpg`).sort();
            expect(await folder.names()).toEqual(expected);
            expect((await app.history()).map((entry) => entry.fileName).sort()).toEqual(expected);

            await app.tap('tab-history');
            await app.rename(0, "50% [off] #1 + it's 🎉");
            await app.dialogClosed();
            await app.fromMenu(0, 'Share');
            expect((await app.eventually(async () => (await app.shared())[0])).name).toBe(
                "50% [off] #1 + it's 🎉.jpg",
            );
            await app.remove(0);
            expect(await folder.names()).toHaveLength(AWKWARD.length - 1);
            expect(await app.screenText()).not.toContain('File moved or deleted');
        });

        // In Photos no other file can take an entry's name, and iOS's Documents cannot be deleted.
        if (PLATFORM === 'ios' && location === 'pictures') return;

        test("never renames or deletes someone else's file under an entry's name", async () => {
            const { app, folder } = await setUp();
            await app.resizeAndFinish(await photos(2));
            await app.openHistory(2);
            // Of the same size, so only the contents give it away.
            const theirs = Buffer.alloc((await folder.read('photo1_40x30.jpg')).length, 7);
            for (const name of await folder.names()) await folder.write(name, theirs);

            await app.remove(0);
            await app.seeCount('history-row', 1);
            await app.rename(0, 'mine');
            await app.see('File moved or deleted');
            expect(await folder.names()).toEqual(['photo1_40x30.jpg', 'photo2_40x30.jpg']);
            for (const name of await folder.names()) expect(await folder.read(name)).toEqual(theirs);
        });

        if (PLATFORM === 'ios' && location === 'documents') return;

        test('works again after its folder is deleted and recreated', async () => {
            const { app, folder } = await setUp();
            await app.resizeAndFinish([await photo('cat.jpg')]);
            await folder.destroy();
            await folder.create();
            await app.resizeAndFinish([await photo('cat.jpg')]);
            expect(await folder.names()).toEqual(['cat_40x30_1.jpg']);
            await app.openHistory(2);
            await app.see('File moved or deleted');
        });
    });

    test('a missing custom folder falls back to Pictures, and is used again when it returns', async () => {
        const app = await install(options);
        await app.setDefaultLocation('custom');
        await app.resizeAndFinish([await photo('first.jpg')]);
        const bytes = await app.folder('custom').read('first_1080x1350.jpg');
        await app.folder('custom').destroy();

        await app.addPhotos([await photo('second.jpg')]);
        await app.resize();
        await app.see(/is unavailable, so images went to Pictures instead\.\nChoose again/);
        await app.see('1 saved to Pictures');
        expect(await app.folder('pictures').names()).toEqual(['second_1080x1350.jpg']);
        await app.done();
        await app.see('images went to Pictures instead');
        await app.tapLabel('Dismiss');
        await app.seeNo('images went to Pictures instead');
        await app.openHistory(2);
        await app.see('Folder unavailable');
        expect((await app.history()).map((entry) => [entry.location, entry.fileExists])).toEqual([
            ['pictures', true],
            ['custom', true],
        ]);

        await app.folder('custom').write('first_1080x1350.jpg', bytes);
        await app.tap('tab-resize');
        await app.resizeAndFinish([await photo('third.jpg')]);
        expect(await app.folder('custom').names()).toEqual(['first_1080x1350.jpg', 'third_1080x1350.jpg']);
        await app.openHistory(3);
        await app.seeNo('Folder unavailable');
    });
});

test('"Change" lasts until the app closes, unless it is made the default', async () => {
    const app = await install();
    await app.chooseLocation('documents');
    await app.see(/Save to\nDocuments/);
    await app.launch();
    await app.see(/Save to\nPictures/);

    await app.chooseLocation('documents');
    await app.tapLabel('Make default');
    await app.seeNo('Make default');
    await app.eventually(async () =>
        (await app.storage()).settings?.includes('"defaultLocation":"documents"'),
    );
    await app.launch();
    await app.see(/Save to\nDocuments/);
});

test('cancelling the folder picker changes nothing', async () => {
    const app = await install();
    await app.cancelFolderPicker();
    await app.tap('location-change');
    await app.see('Tap to choose a folder');
    await app.tap('location-custom');
    await app.eventually(async () => (await app.prompts()).includes('folder'));
    await app.tap('sheet-close');
    await app.see(/Save to\nPictures/);
    expect((await app.storage()).settings).toBeUndefined();
});

test('a double tap on Resize runs the batch once', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await app.doubleTap('resize-start');
    await app.see('2 saved to Pictures');
    await app.done();
    expect(await app.folder('pictures').names()).toEqual(['photo1_1080x1350.jpg', 'photo2_1080x1350.jpg']);
});

test('Save and Save all copy to another location, and never twice', async () => {
    const app = await install();
    await app.addPhotos(await photos(2));
    await app.resize();
    const names = await app.folder('pictures').names();

    await app.tapLabel('Save photo1_1080x1350.jpg');
    await app.doubleTap('location-documents');
    await app.see('1 copied to Documents');
    expect(await app.folder('documents').names()).toEqual([names[0]]);

    await app.seeCount('sheet-close', 0);
    await app.tapLabel('Save all');
    await app.tap('location-pictures');
    await app.see('Already saved in Pictures');
    await app.seeCount('sheet-close', 0);
    await app.tapLabel('Save all');
    await app.tap('location-documents');
    await app.see('1 copied to Documents');
    for (const name of names)
        expect(await app.folder('documents').read(name)).toEqual(await app.folder('pictures').read(name));
    expect(await app.folder('documents').names()).toEqual(names);
    expect(await app.folder('pictures').names()).toEqual(names);
    expect(await app.history()).toHaveLength(4);
});

test.each(LOCATIONS)('100 saves to %s cause at most one prompt', async (location) => {
    const app = await install(VARIANTS[0][1]);
    await app.addPhotos(await photos(100, 16, 12));
    await app.stretchTo(8, 8);
    const promptsBefore = (await app.prompts()).length;
    await app.chooseLocation(location);
    await app.resize();
    await app.see('100 saved to');
    expect(await app.folder(location).names()).toHaveLength(100);
    expect((await app.prompts()).length - promptsBefore).toBeLessThanOrEqual(1);
});
