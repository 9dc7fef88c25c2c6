import { storedEntry } from '../support/entries';
import { photo, photos } from '../support/pictures';
import { install } from '../support/user';

async function withOutputs(count, location = 'documents') {
    const app = await install();
    await app.chooseLocation(location);
    await app.stretchTo(40, 30);
    await app.resizeAndFinish(await photos(count));
    await app.openHistory(count);
    return { app, folder: app.folder(location) };
}

async function select(app, rows) {
    await app.tapLabel('Select');
    for (const row of rows) await app.tap('history-open', row);
    await app.see(`${rows.length} selected`);
}

test('rows are grouped by local day, newest first', async () => {
    const daysAgo = (days) => new Date(new Date().setDate(new Date().getDate() - days)).toISOString();
    const stored = [0, 0, 1, 40].map((days, index) =>
        storedEntry(index, { fileName: `f${index}.jpg`, createdAt: daysAgo(days) }),
    );
    const app = await install({}, (device) => device.store('history', JSON.stringify(stored)));
    await app.openHistory(4);
    await app.see(/Today\nf[01]\.jpg[^]*f[01]\.jpg[^]*Yesterday\nf2\.jpg[^]*\d{4}\nf3\.jpg/);
    expect((await app.texts('history-row'))[0]).toMatch(/1080×1350 · JPG · 244 KB\s+\d+:\d\d.* · Pictures/);
});

test('a row opens its preview, where it can be deleted', async () => {
    const { app, folder } = await withOutputs(2);
    await app.tap('history-open', 0);
    await app.seeCount('preview-details', 1);
    expect((await app.texts('preview-details'))[0]).toContain('photo2_40x30.jpg');
    await app.tapLabel('Delete');
    await app.tap('dialog-confirm');
    await app.seeCount('history-row', 1);
    expect(await folder.names()).toEqual(['photo1_40x30.jpg']);
});

test('Rename explains each rule, and changes nothing', async () => {
    const { app, folder } = await withOutputs(1);
    await folder.write('THEIRS.jpg', 'not ours');
    await app.fromMenu(0, 'Rename');
    for (const [typed, message] of [
        ['   ', 'Enter a name'],
        ['x'.repeat(101), 'Use 100 characters or fewer'],
        ['a/b', "A name can't contain"],
        ['theirs', 'Name already used'],
    ]) {
        await app.type('rename-input', typed);
        await app.tap('dialog-confirm');
        await app.see(message);
    }
    expect(await folder.names()).toEqual(['THEIRS.jpg', 'photo1_40x30.jpg']);
});

test('Delete asks first, and spares the file when Settings says so', async () => {
    const { app, folder } = await withOutputs(2);
    await app.fromMenu(0, 'Delete');
    await app.see('1 file will also be deleted');
    await app.tap('dialog-cancel');
    await app.seeCount('history-row', 2);

    await app.tap('tab-settings');
    await app.toggle('delete-file');
    await app.openHistory(2);
    await app.remove(0);
    await app.seeCount('history-row', 1);
    expect(await folder.names()).toHaveLength(2);
});

test('Clear history asks first and deletes no saved file', async () => {
    const { app, folder } = await withOutputs(2, 'pictures');
    await app.tap('tab-settings');
    await app.tap('clear-history');
    await app.see('No saved file is deleted');
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    await app.launch();
    await app.tap('tab-history');
    await app.see('No resized images yet');
    expect(await folder.names()).toHaveLength(2);
});

test('selected rows are deleted together', async () => {
    const { app, folder } = await withOutputs(3);
    await select(app, [0, 2]);
    await app.tap('selection-delete');
    await app.tap('dialog-confirm');
    await app.seeCount('history-menu', 1);
    expect(await folder.names()).toEqual(['photo2_40x30.jpg']);
});

test('sharing several goes one sheet at a time, and names the files that failed', async () => {
    const { app, folder } = await withOutputs(3);
    await select(app, [0, 1, 2]);
    await folder.remove('photo2_40x30.jpg');
    await app.tap('selection-share');
    for (const step of ['Share 2 of 3', 'Share 3 of 3']) {
        await app.see(step);
        await app.tap('dialog-confirm');
    }
    await app.see(/Some files were not shared\nphoto2_40x30\.jpg: File moved or deleted/);
    expect((await app.shared()).map(({ name }) => name)).toEqual(['photo3_40x30.jpg', 'photo1_40x30.jpg']);
});

test('Share all on Results can stop between sheets', async () => {
    const app = await install();
    await app.addPhotos(await photos(3));
    await app.resize();
    await app.tapLabel('Share all');
    await app.see('Share 2 of 3');
    await app.tap('dialog-cancel');
    await app.tapLabel('Share photo3_1080x1350.jpg');
    await app.eventually(async () => (await app.shared()).length === 2);
    expect((await app.shared()).map(({ name }) => name)).toEqual([
        'photo1_1080x1350.jpg',
        'photo3_1080x1350.jpg',
    ]);
});

describe('stored data that cannot be used', () => {
    const good = storedEntry(1, { fileName: 'good.jpg' });

    test.each([
        ['history', '[{"id":"cut off', 1],
        ['history', '{"entries":[]}', 1],
        ['history', 'null', 1],
        ['history', JSON.stringify([null, 7, { id: 'x' }, good]), 2],
        ['settings', '{oops', 1],
        ['settings', '["jpg"]', 1],
        ['settings', '{"defaultFormat":"bmp","defaultQuality":"high","defaultLocation":7}', 1],
    ])('%s holding %s gives a working app, and is kept aside', async (key, text, rowCount) => {
        const app = await install({}, (device) => device.store(key, text));
        await app.resizeAndFinish([await photo('new.jpg')]);
        await app.launch();
        await app.openHistory(rowCount);
        await app.see('new_1080x1350.jpg');
        const aside = Object.entries(await app.storage()).filter(([name]) =>
            name.startsWith(`${key}.unreadable.`),
        );
        expect(aside.map(([, value]) => value)).toEqual([text]);
    });
});
