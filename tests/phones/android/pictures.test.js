// Pictures on Android: the gallery's album.
import { PRIMARY } from '../../simulator/disk';
import { addMediaRow } from '../../simulator/mediaStore';
import { opaqueKinds, stored } from '../../support/kinds';
import { file, photo, photos, quarters } from '../../support/pictures';
import { installSmall, ONE, withOutputs } from '../../support/saving';
import { expectQuarters } from '../../support/user';

test.each([30, 34])('API %i saves, renames and deletes with no prompt of its own', async (apiLevel) => {
    const app = await installSmall({ apiLevel });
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
});

test.each([28, 34])('API %i ignores another folder named like the album', async (apiLevel) => {
    const decoy = `${PRIMARY}/DCIM/Image Resizer/other.jpg`;
    const app = await installSmall({ apiLevel }, ({ phone }) => {
        phone.disk.plant(decoy, 'x');
        addMediaRow(phone, decoy, true);
    });
    await app.resizeAndFinish(await photos(2));
    expect(app.folder('pictures').names()).toHaveLength(2);
    expect(app.phone.disk.filesUnder(`${PRIMARY}/DCIM`)).toEqual([decoy]);
});

test('a file is recorded where the system put it, not where the app expected it', async () => {
    const app = await installSmall({}, ({ phone }) => (phone.picturesRoot = '/storage/sdcard0'));
    await app.resizeAndFinish(await photos(2));
    await app.launch();
    await app.openHistory(2);
    await app.remove(0);
    expect(app.folder('/storage/sdcard0/Pictures/Image Resizer').names()).toEqual([ONE]);
});

test("a name held by another app's hidden picture is refused in Rename", async () => {
    const { app, folder } = await withOutputs(1, 'pictures');
    folder.write('banner.jpg', 'not ours');
    await app.rename(0, 'banner');
    await app.see('Name already used');
    expect(String(folder.read('banner.jpg'))).toBe('not ours');
});

test('storage access withdrawn between launches: rows say so, and Reconnect leads to the settings', async () => {
    const { app } = await withOutputs(1, 'pictures', { apiLevel: 28 });
    app.phone.permissions.storage = 'blocked';
    await app.launch();
    await app.openHistory(1);
    const { openSettings } = require('react-native').Linking;
    openSettings.mockClear();
    await app.tapLabel(`Reconnect ${ONE}`);
    await app.eventually(() => openSettings.mock.calls.length === 1);

    app.background();
    app.phone.permissions.storage = 'granted';
    app.foreground();
    await app.seeNo('Folder unavailable');
    expect(app.screenText()).not.toContain('File moved');
});

test('Android 7 turns PNG upright too, and says why it cannot open HEIC', async () => {
    const app = await installSmall({ apiLevel: 24 }, null, { defaultKeepAspect: false });
    await app.addPhotos([await stored(6, 'png'), (await opaqueKinds()).at(-1)]);
    await app.resize();
    await app.see('HEIC needs Android 9 or later');
    expectQuarters(await app.saved('turn6-png_40x30.jpg'));
});

test('opaque pictures skip the flattening', async () => {
    const app = await installSmall({}, null, {
        lastSize: { width: 400, height: 400 },
        defaultKeepAspect: false,
    });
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
