import { appFiles } from '../simulator/folders';
import { VARIANTS } from '../support/device';
import { file, noise, photo, photos } from '../support/pictures';
import { install } from '../support/user';

// The phone on which Pictures needs a permission.
const ASKING = VARIANTS[0][1];
const PERMISSION = PLATFORM === 'android' ? 'storage' : 'photosAdd';

async function withRefusedOutputs() {
    const app = await install(ASKING);
    app.phone.answers.permission = 'denied';
    await app.addPhotos(await photos(2));
    await app.resize();
    return app;
}

test('a refused gallery permission shows its banner once asked, and adding still works', async () => {
    const app = await install(ASKING);
    app.phone.answers.permission = 'denied';
    await app.addPhotos([await photo('one.jpg')]);
    await app.see(/Photo access is off.*\nOpen settings/);
    await app.addPhotos([await photo('two.jpg')]);
    expect(app.prompts()).toHaveLength(1);
    await app.tapLabel('Open settings');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});

test('refused outputs are kept, and saved by Retry on Results or, after a restart, in History', async () => {
    const app = await withRefusedOutputs();
    await app.see('2 kept in the app until saved');
    expect(app.texts('result-failed')).toEqual(
        Array(2).fill(expect.stringMatching(/Save failed: permission denied[^]*Retry/)),
    );
    await app.see('Open settings');
    expect(app.folder('pictures').names()).toEqual([]);

    app.phone.permissions[PERMISSION] = 'granted';
    await app.tapLabel('Retry photo1_1080x1350.jpg');
    await app.seeCount('result-ok', 1);

    // The system may empty the cache at any time.
    app.phone.disk.filesUnder(app.phone.disk.cache).forEach((path) => app.phone.disk.remove(path));
    await app.launch();
    await app.openHistory(2);
    await app.see('Not saved yet');
    await app.tapLabel('Retry photo2_1080x1350.jpg');
    await app.seeNo('Not saved yet');
    expect(app.folder('pictures').names()).toEqual(['photo1_1080x1350.jpg', 'photo2_1080x1350.jpg']);
    await app.eventually(() => appFiles(app.phone).staged.length === 0);
});

test('a double tap on Save all saves each output once', async () => {
    const app = await withRefusedOutputs();
    app.phone.permissions[PERMISSION] = 'granted';
    await Promise.all([
        app.tapLabel('Save all'),
        app.tapLabel('Save all'),
        app.tapLabel('Retry photo1_1080x1350.jpg'),
    ]);
    await app.see('2 saved to Pictures');
    expect(app.folder('pictures').names()).toEqual(['photo1_1080x1350.jpg', 'photo2_1080x1350.jpg']);
});

test('an unsaved output can be renamed and shared, and deleting it comes with a warning', async () => {
    const app = await withRefusedOutputs();
    await app.done();
    await app.openHistory(2);
    await app.rename(0, 'kept');
    await app.dialogClosed();
    await app.fromMenu(0, 'Share');
    expect((await app.eventually(() => app.shared()[0])).name).toBe('kept.jpg');
    await app.fromMenu(0, 'Delete');
    await app.see('1 image not saved yet will be lost');
    await app.tap('dialog-cancel');
    await app.tap('tab-settings');
    await app.tap('clear-history');
    await app.see('2 images not saved yet will be lost');
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    expect(appFiles(app.phone).staged).toEqual([]);
});

describe.each(VARIANTS)('%s', (variant, options) => {
    test.each(['pictures', 'documents', 'custom'])(
        'a disk that fills at any point of a save to %s says so, and leaves nothing partial',
        async (location) => {
            const app = await install(options);
            const source = await file('busy.png', noise(200, 150).png());
            await app.chooseLocation(location);
            await app.stretchTo(200, 150);
            await app.resizeAndFinish([source]);
            const { bytes } = (await app.history())[0];

            // Room for part of the rendered file, then of the staged copy, then of the saved one.
            for (const share of [0.5, 1.5, 2.5]) {
                await app.addPhotos([source]);
                app.phone.disk.freeBytes = Math.round(bytes * share);
                await app.resize();
                expect(app.texts('result-failed')).toEqual([expect.stringContaining('Not enough storage')]);
                expect(app.folder(location).names()).toEqual(['busy_200x150.jpg']);
                await app.done();
            }
            expect(app.phone.pendingMediaRows).toBe(0);
            await app.eventually(() => appFiles(app.phone).temporary.length === 0);
            expect(appFiles(app.phone).staged.map((path) => app.phone.disk.read(path).length)).toEqual([
                bytes,
            ]);
        },
    );
});

test('a folder that vanishes during a run sends the rest to Pictures', async () => {
    const app = await install();
    await app.chooseLocation('custom');
    await app.addPhotos(await photos(3));
    let rescued;
    app.phone.beforeCall = (name) => {
        const isWriting = name === 'Directory.createFile' || name === 'File.copy';
        if (rescued || !isWriting || app.folder('custom').names().length === 0) return;
        rescued = app.folder('custom').names();
        app.folder('custom').destroy();
    };
    await app.resize();
    await app.see('images went to Pictures instead');
    expect([...rescued, ...app.folder('pictures').names()]).toEqual(
        [1, 2, 3].map((number) => `photo${number}_1080x1350.jpg`),
    );
});

test.each([
    ['a short file', { encoderLimit: 900 }],
    ['another format', { encoderFormat: 'png' }],
])('an encoder that returns %s is a failure, and Retry can succeed', async (what, quirk) => {
    const app = await install();
    Object.assign(app.phone, quirk);
    await app.addPhotos([await photo('one.jpg')]);
    await app.resize();
    await app.see("Couldn't create the resized image");
    expect(await app.history()).toEqual([]);

    Object.assign(app.phone, { encoderLimit: undefined, encoderFormat: undefined });
    await app.tapLabel('Retry one.jpg');
    await app.seeCount('result-ok', 1);
});

test('a size that the phone has no memory for says so', async () => {
    const app = await install();
    app.phone.bitmaps.limit = 2_000_000;
    await app.addPhotos([await photo('one.jpg')]);
    await app.resize();
    await app.see('Not enough memory for an image this size');
    expect(app.phone.bitmaps.references).toBe(0);
});

test('a bulk delete that partly fails names the file, and keeps its entry', async () => {
    const app = await install();
    await app.chooseLocation('documents');
    await app.resizeAndFinish(await photos(3));
    await app.openHistory(3);
    await app.tapLabel('Select');
    for (const row of [0, 1, 2]) await app.tap('history-open', row);
    let deletions = 0;
    app.phone.beforeCall = (name) => {
        if (name === 'File.delete' && ++deletions === 2) throw new Error('refused');
    };
    await app.tap('selection-delete');
    await app.tap('dialog-confirm');
    await app.see("1 file not deleted\nphoto2_1080x1350.jpg: Couldn't delete the file");
    expect(app.folder('documents').names()).toEqual(['photo2_1080x1350.jpg']);
    expect((await app.history()).map((entry) => entry.fileName)).toEqual(['photo2_1080x1350.jpg']);
});
