// Save and Save all on Results, for outputs that are saved already.
import { holdNextWrite, killDuringWrite, makeReadOnly } from '../support/mishaps';
import { photo, photos } from '../support/pictures';
import { confirmOnIos, installSmall, ONE, pathOf, pickFolder, TWO, willPick, WORK } from '../support/saving';

async function withResults(sources) {
    const app = await installSmall();
    await app.addPhotos(sources);
    await app.resize();
    return app;
}

async function saveAllTo(app, location, message) {
    await app.tap('save-all');
    await app.tap(`location-${location}`);
    await app.see(message);
    await app.seeCount('sheet-close', 0);
}

test('copies follow the latest folder, are never made twice, and change no setting', async () => {
    const app = await withResults(await photos(2));
    await app.tapLabel(`Save ${ONE}`);
    await pickFolder(app, 'Older');
    await app.tapLabel(`Save ${ONE}`);
    await pickFolder(app, 'Work');
    await app.see('1 copied to Work');

    await saveAllTo(app, 'custom', '1 copied to Work\n1 already saved in Work');
    await saveAllTo(app, 'pictures', 'Already saved in Pictures');
    expect(await app.folder(WORK).read(TWO)).toEqual(await app.folder('pictures').read(TWO));
    expect(await app.folder(WORK).names()).toEqual([ONE, TWO]);
    expect(await app.folder('pictures').names()).toEqual([ONE, TWO]);
    expect(await app.folder(pathOf('Older')).names()).toEqual([ONE]);

    await app.launch();
    expect(await app.texts('run-summary')).toEqual([expect.stringContaining('Pictures')]);
    await app.openHistory(5);
});

test('a picture deleted from Pictures is put back from its copy, not called already saved', async () => {
    const app = await withResults(await photos(1));
    await saveAllTo(app, 'documents', '1 copied to Documents');
    await app.folder('pictures').remove(ONE);
    await saveAllTo(app, 'pictures', '1 copied to Pictures');
    expect(await app.folder('pictures').names()).toEqual([ONE]);
});

test('a clash counts on from the number that the name has', async () => {
    const app = await withResults([await photo('a.jpg'), await photo('a.png')]);
    await app.folder(WORK).write('a_40x30_1.jpg', 'not ours');
    await app.tapLabel('Save a_40x30_1.jpg');
    await pickFolder(app, 'Work');
    expect(await app.folder(WORK).names()).toEqual(['a_40x30_1.jpg', 'a_40x30_2.jpg']);
});

test("a product's number is not counted on from", async () => {
    const app = await withResults(await photos(1));
    await app.tap('result-open');
    await app.tapLabel('Rename');
    await app.type('rename-input', 'SKU_114');
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    await app.tapLabel('Back');
    await app.folder(WORK).write('SKU_114.jpg', 'not ours');
    await app.tap('save-all');
    await pickFolder(app, 'Work');
    expect(await app.folder(WORK).names()).toEqual(['SKU_114.jpg', 'SKU_114_1.jpg']);
});

test('copies that fail after the sheet was closed give one short message', async () => {
    const app = await withResults(await photos(5));
    await app.tap('save-all');
    await willPick(app, 'Work');
    const held = await holdNextWrite(app, WORK);
    await app.tap('location-pick');
    await held.reached();
    await app.see('Copying 5 images');
    await app.tap('sheet-close');
    await app.folder(WORK).destroy();
    await held.release();
    await app.see('not copied');
    expect(await app.texts('toast')).toEqual([expect.stringMatching(/^5 not copied\. [^\n]+$/)]);
    expect(await app.count('result-ok')).toBe(5);
    await app.done();
    await app.openHistory(5);
});

test('a copy to a read-only folder fails, and does not fall back', async () => {
    const app = await withResults(await photos(1));
    await makeReadOnly(app, WORK);
    await app.tap('save-all');
    await pickFolder(app, 'Work');
    await app.see("1 not copied. Save failed: the file couldn't be written");
    expect(await app.folder('pictures').names()).toEqual([ONE]);
});

test("killed during a copy, Retry goes to the copy's folder", async () => {
    const app = await withResults(await photos(1));
    await app.tap('save-all');
    await willPick(app, 'Work');
    await killDuringWrite(app, WORK, () => app.tap('location-pick'));
    await app.openHistory(2);
    await app.tapLabel(`Retry ${ONE}`);
    await confirmOnIos(app);
    await app.seeNo('Not saved yet');
    expect([await app.folder(WORK).names(), await app.folder('pictures').names()]).toEqual([[ONE], [ONE]]);
    expect(await app.folder(WORK).read(ONE)).toEqual(await app.folder('pictures').read(ONE));
});
