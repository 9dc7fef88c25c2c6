import { treeUriOf } from '../../simulator/access';
import { CARD, PRIMARY } from '../../simulator/disk';
import { addMediaRow } from '../../simulator/mediaStore';
import { opaqueKinds, stored } from '../../support/kinds';
import { file, photo, photos, quarters } from '../../support/pictures';
import { expectQuarters, install } from '../../support/user';

const storeSettings = (settings) => (device) => device.store('settings', JSON.stringify(settings));

test.each([30, 32, 34])(
    'API %i saves, renames and deletes in Pictures with no prompt of its own',
    async (apiLevel) => {
        const app = await install({ apiLevel });
        app.phone.answers.permission = 'denied';
        await app.addPhotos(await photos(2));
        app.phone.prompts = [];
        await app.resize();
        await app.see('2 saved to Pictures › Image Resizer');
        await app.done();
        await app.openHistory(2);
        await app.rename(0, 'banner');
        await app.dialogClosed();
        await app.remove(1);
        expect(app.prompts()).toEqual([]);
        expect([...app.phone.mediaRows.values()].map((row) => row.path)).toEqual([
            `${PRIMARY}/Pictures/Image Resizer/banner.jpg`,
        ]);
    },
);

test.each([28, 34])('API %i ignores another folder named like the album', async (apiLevel) => {
    const decoy = `${PRIMARY}/DCIM/Image Resizer/other.jpg`;
    const app = await install({ apiLevel }, ({ phone }) => {
        phone.disk.plant(decoy, 'x');
        addMediaRow(phone, decoy, true);
    });
    await app.resizeAndFinish(await photos(2));
    expect(app.folder('pictures').names()).toHaveLength(2);
    expect(app.phone.disk.filesUnder(`${PRIMARY}/DCIM`)).toEqual([decoy]);
});

test('Pictures is recorded where the system put it, not where the app expected it', async () => {
    const app = await install({}, ({ phone }) => (phone.picturesRoot = '/storage/sdcard0'));
    await app.resizeAndFinish(await photos(2));
    await app.launch();
    await app.openHistory(2);
    await app.remove(0);
    expect(app.folder('/storage/sdcard0/Pictures/Image Resizer').names()).toEqual(['photo1_1080x1350.jpg']);
});

test("a name held by another app's hidden picture is refused in Rename", async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('one.jpg')]);
    app.folder('pictures').write('banner.jpg', 'not ours');
    await app.openHistory(1);
    await app.rename(0, 'banner');
    await app.see('Name already used');
    expect(String(app.folder('pictures').read('banner.jpg'))).toBe('not ours');
});

test('Documents is asked for once, starting there, and shows the folder really picked', async () => {
    const app = await install({}, storeSettings({ defaultLocation: 'documents' }));
    app.phone.answers.folder = `${PRIMARY}/Clients/Spring`;
    await app.resizeAndFinish([await photo('one.jpg')]);
    expect(app.phone.pickerStartedAt).toMatch(/primary%3ADocuments$/);
    await app.launch();
    await app.see('Documents (Clients › Spring)');
    await app.resizeAndFinish([await photo('two.jpg')]);
    expect(app.prompts()).toEqual(['folder']);
    expect(app.folder(`${PRIMARY}/Clients/Spring`).names()).toHaveLength(2);
});

test('a lost Documents grant is asked for again, and Pictures takes over if that is refused', async () => {
    const app = await install();
    await app.setDefaultLocation('documents');
    app.phone.grants.clear();
    await app.resizeAndFinish([await photo('one.jpg')]);
    expect(app.folder('documents').names()).toEqual(['one_1080x1350.jpg']);

    app.phone.grants.clear();
    app.cancelFolderPicker();
    await app.resizeAndFinish(await photos(2));
    await app.see('Documents is unavailable, so images went to Pictures instead');
    expect(app.folder('pictures').names()).toHaveLength(2);
    expect(app.prompts()).toEqual(['folder', 'folder', 'folder']);
});

test('a stored folder with no grant falls back, keeps the setting, and can be chosen again', async () => {
    const customFolderUri = treeUriOf(`${PRIMARY}/Work`);
    const app = await install({}, storeSettings({ defaultLocation: 'custom', customFolderUri }));
    app.folder('custom').create();
    await app.resizeAndFinish([await photo('one.jpg')]);
    expect(app.prompts()).toEqual([]);
    expect(JSON.parse(app.storage().settings).customFolderUri).toBe(customFolderUri);

    await app.tapLabel('Choose again');
    await app.see('Folder unavailable. Tap to reconnect');
    await app.tap('location-custom');
    await app.seeCount('sheet-close', 0);
    await app.seeNo('went to Pictures');
    await app.resizeAndFinish([await photo('two.jpg')]);
    expect(app.folder('custom').names()).toEqual(['two_1080x1350.jpg']);
});

test.each([CARD, `${CARD}/Posts`])(
    'a card folder (%s) works again once the card is put back',
    async (path) => {
        const app = await install();
        app.phone.answers.folder = path;
        await app.setDefaultLocation('custom');
        await app.see('Custom folder (SD card');
        await app.resizeAndFinish([await photo('one.jpg')]);

        app.phone.disk.move(CARD, '/pocket');
        await app.resizeAndFinish([await photo('two.jpg')]);
        await app.openHistory(2);
        await app.see('Folder unavailable');

        app.phone.disk.move('/pocket', CARD);
        await app.launch();
        await app.resizeAndFinish([await photo('three.jpg')]);
        expect(app.folder(path).names()).toEqual(['one_1080x1350.jpg', 'three_1080x1350.jpg']);
        expect(app.folder('pictures').names()).toEqual(['two_1080x1350.jpg']);
        expect((await app.history()).every((entry) => entry.fileExists)).toBe(true);
    },
);

test("a cloud provider's folder is refused, with how to pick another", async () => {
    const app = await install();
    app.phone.answers.folder = 'content://com.example.cloud/tree/abc123';
    await app.tap('location-change');
    await app.tap('location-custom');
    await app.see('choose this phone or its SD card');
    expect(app.storage().settings).toBeUndefined();
});

test('a folder chosen for one launch leaves the default folder alone', async () => {
    const app = await install();
    await app.setDefaultLocation('custom');
    app.phone.answers.folder = `${PRIMARY}/Once`;
    await app.tap('location-change');
    await app.tapLabel('Change folder for Custom folder');
    await app.see('Custom folder (Once)');
    await app.resizeAndFinish([await photo('one.jpg')]);
    expect(app.folder(`${PRIMARY}/Once`).names()).toHaveLength(1);
    await app.launch();
    await app.see('Custom folder (Work)');
});

test('a selection made while Android had closed the app arrives on the next start', async () => {
    const picked = await photos(2);
    const app = await install({}, ({ phone }) => (phone.interruptedPick = picked));
    await app.seeCount('queue-item', 2);
});

test('Android 7 turns PNG upright too, and says why it cannot open HEIC', async () => {
    const app = await install({ apiLevel: 24 });
    await app.addPhotos([await stored(6, 'png'), (await opaqueKinds()).at(-1)]);
    await app.stretchTo(30, 20);
    await app.resize();
    await app.see('HEIC needs Android 9 or later');
    expectQuarters(await app.saved('turn6-png_30x20.jpg'));
});

test('opaque pictures skip the flattening', async () => {
    const app = await install();
    await app.stretchTo(400, 400);
    await app.resizeAndFinish([
        await photo('photo.jpg'),
        await file('screenshot.png', quarters(800, 800).ensureAlpha().png()),
    ]);
    expect(app.phone.encodes.map(({ format, width }) => `${format} ${width}`)).toEqual([
        'jpeg 400',
        'webp 100',
        'jpeg 400',
    ]);
});

test('the back button ends multi-select', async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('one.jpg')]);
    await app.openHistory(1);
    await app.tapLabel('Select');
    await app.see('0 selected');
    expect(app.pressBack()).toBe(true);
    await app.seeCount('history-menu', 1);
});
