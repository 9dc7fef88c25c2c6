import { appFiles } from '../../simulator/folders';
import { photo, photos } from '../../support/pictures';
import { install } from '../../support/user';

test('everything is still found after an update moves the container', async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('photos.jpg')]);
    await app.setDefaultLocation('documents');
    await app.resizeAndFinish([await photo('documents.jpg')]);
    app.phone.answers.folder = `/private${app.phone.disk.documents}/Clients`;
    await app.setDefaultLocation('custom');
    await app.resizeAndFinish([await photo('custom.jpg')]);

    app.phone.disk.moveContainer();
    await app.launch();
    await app.resizeAndFinish([await photo('after.jpg')]);
    expect(app.folder(`${app.phone.disk.documents}/Clients`).names()).toHaveLength(2);
    await app.openHistory(4);
    for (const row of [1, 2, 3]) {
        await app.fromMenu(row, 'Share');
        await app.eventually(() => app.shared().length === row);
    }
    expect(app.shared().map(({ name }) => name)).toEqual(
        ['custom', 'documents', 'photos'].map((base) => `${base}_1080x1350.jpg`),
    );
    expect(JSON.stringify(app.storage())).not.toContain('Containers');
});

test('a custom folder is confirmed once a launch, starting at that folder', async () => {
    const app = await install();
    await app.setDefaultLocation('custom');
    await app.launch();
    app.phone.prompts = [];
    await app.resizeAndFinish(await photos(2));
    await app.resizeAndFinish([await photo('more.jpg')]);
    expect(app.prompts().filter((prompt) => prompt === 'folder')).toHaveLength(1);
    expect(app.phone.pickerStartedAt).toMatch(/Work\/$/);
    expect(app.folder('custom').names()).toHaveLength(3);

    await app.launch();
    app.cancelFolderPicker();
    await app.resizeAndFinish([await photo('declined.jpg')]);
    await app.see('Custom folder (Work) is unavailable');
    expect(app.folder('pictures').names()).toEqual(['declined_1080x1350.jpg']);
});

test('WEBP that Photos refuses goes to Documents, with a notice', async () => {
    const app = await install({}, ({ phone }) => (phone.rejectsWebp = true));
    await app.tap('format-webp');
    await app.addPhotos([await photo('one.jpg')]);
    await app.resize();
    await app.see("Photos didn't accept WEBP");
    await app.see('1 saved to Documents');
    expect(app.folder('documents').names()).toEqual(['one_1080x1350.webp']);
    expect(appFiles(app.phone).photoCopies).toEqual([]);
});

test('Rename says that Photos keeps its own name', async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('one.jpg')]);
    await app.openHistory(1);
    await app.fromMenu(0, 'Rename');
    await app.see('No app can rename what is in Photos');
    expect(app.valueOf('rename-input')).toBe('one_1080x1350');
});

test.each([
    ['add-only access', { photosRead: 'blocked', photosAdd: 'granted' }, true],
    ['limited access', { photosRead: 'limited' }, true],
    ['a refused confirmation', { photosRead: 'granted' }, false],
])('with %s, Delete says the picture is still in Photos', async (what, permissions, confirmsDeletion) => {
    const app = await install({}, ({ phone }) => Object.assign(phone.permissions, permissions));
    app.phone.answers.confirmsDeletion = confirmsDeletion;
    await app.resizeAndFinish([await photo('one.jpg')]);
    await app.openHistory(1);
    await app.fromMenu(0, 'Delete');
    await app.tap('dialog-confirm');
    await app.see('one_1080x1350.jpg: Still in Photos');
    expect(await app.history()).toMatchObject([{ fileExists: true }]);
    expect(app.folder('pictures').names()).toHaveLength(1);
});

test('deleting several from Photos asks once, and drops the copies', async () => {
    const app = await install();
    await app.resizeAndFinish(await photos(3));
    await app.openHistory(3);
    await app.tapLabel('Select');
    for (const row of [0, 1, 2]) await app.tap('history-open', row);
    await app.tap('selection-delete');
    await app.tap('dialog-confirm');
    await app.see('No resized images yet');
    expect(app.prompts().filter((prompt) => prompt === 'delete')).toHaveLength(1);
    expect([...app.folder('pictures').names(), ...appFiles(app.phone).photoCopies]).toEqual([]);
});
