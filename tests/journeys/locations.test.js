// The contract that every location keeps on every platform.
import { photo, photos } from '../support/pictures';
import { installSmall, IS_IOS, leaveAndReturn, ONE, TWO } from '../support/saving';
import { expectQuarters } from '../support/user';

// Android's versions differ only in how they reach Pictures.
const CASES = [
    ...(PLATFORM === 'android' ? [28, 29] : []).map((apiLevel) => ['pictures', { apiLevel }]),
    ...['pictures', 'documents', 'custom'].map((location) => [location, {}]),
];

const AWKWARD = ['a[1] #2 100% %41', "it's a+b & c,d", '🎉 夏の写真 café'];

describe.each(CASES)('%s %j', (location, options) => {
    async function setUp() {
        const app = await installSmall(options, null, { defaultLocation: location });
        return { app, folder: app.folder(location) };
    }

    test('saves, renames, shares, checks and deletes, across a restart', async () => {
        const { app, folder } = await setUp();
        await app.resizeAndFinish(await photos(2));
        const bytes = await folder.read(TWO);
        expectQuarters(await app.saved(TWO, location));
        expect((await app.history())[0]).toMatchObject({ location, bytes: bytes.length });

        await app.launch();
        await app.openHistory(2);
        if (IS_IOS && location === 'custom') {
            await app.tapLabel(`Reconnect ${TWO}`);
            await app.seeNo('Folder unavailable');
        }
        for (const name of ["50% [off] #1 + it's 🎉.jpg", "50% [OFF] #1 + it's 🎉.jpg"]) {
            await app.rename(0, name);
            await app.dialogClosed();
            await app.see(name);
            if (!folder.isAddOnly) expect(await folder.names()).toEqual([name, ONE]);
        }
        await app.fromMenu(0, 'Share');
        const shared = await app.eventually(async () => (await app.shared())[0]);
        expect(shared).toEqual({ name: "50% [OFF] #1 + it's 🎉.jpg", mimeType: 'image/jpeg', bytes });

        await app.remove(0);
        expect(await folder.names()).toEqual([ONE]);
        await folder.remove(ONE);
        await leaveAndReturn(app);
        await app.see('File moved or deleted');
    });

    test('keeps awkward names, cuts long ones, overwrites nothing, and asks at most once', async () => {
        const { app, folder } = await setUp();
        await folder.write('CAT_40x30.JPG', 'not ours');
        const cats = [await photo('cat.jpg'), await photo('cat.png')];
        const others = [...AWKWARD, 'x'.repeat(246), '写'.repeat(80)].map((base) => photo(`${base}.jpg`));
        await app.addPhotos([...cats, ...(await Promise.all(others))]);
        const promptCount = (await app.prompts()).length;
        await app.resize();
        await app.done();
        await app.resizeAndFinish(cats);

        // Photos cannot be listed, and names there need not be unique.
        const suffixes = folder.isAddOnly ? ['', '_1', '_2', '_3'] : ['_1', '_2', '_3', '_4'];
        const expected = [
            ...suffixes.map((suffix) => `cat_40x30${suffix}.jpg`),
            ...[...AWKWARD, 'x'.repeat(219), '写'.repeat(73)].map((base) => `${base}_40x30.jpg`),
        ].sort();
        expect(await folder.names()).toEqual([...expected, 'CAT_40x30.JPG'].sort());
        expect(String(await folder.read('CAT_40x30.JPG'))).toBe('not ours');
        expect((await app.history()).map((entry) => entry.fileName).sort()).toEqual(expected);
        expect((await app.prompts()).length - promptCount).toBeLessThanOrEqual(1);
    });

    // Neither Photos nor the app's Documents can be deleted.
    if (IS_IOS && location !== 'custom') return;

    test('works again after its folder is deleted and recreated', async () => {
        const { app, folder } = await setUp();
        await app.resizeAndFinish(await photos(1));
        await folder.destroy();
        await folder.create();
        await app.resizeAndFinish(await photos(1));
        expect(await folder.names()).toEqual([(await app.history())[0].fileName]);
        await app.openHistory(2);
        await app.see('File moved or deleted');
    });
});
