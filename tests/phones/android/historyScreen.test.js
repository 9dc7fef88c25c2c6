// The parts of History that are the same code on every platform.
import { storedEntry } from '../../support/entries';
import { photos } from '../../support/pictures';
import {
    installSmall,
    leaveAndReturn,
    ONE,
    select,
    TWO,
    withOutputs,
    withStored,
} from '../../support/saving';

const march = (day, hour) => new Date(2027, 2, day, hour);

test('rows are grouped by day, in order after the clock was set back, and the days move on', async () => {
    const stored = [march(9, 12), march(10, 12), march(1, 12), march(10, 11)].map((moment, index) =>
        storedEntry(index, { fileName: `f${index}.jpg`, createdAt: moment.toISOString() }),
    );
    const app = await withStored(stored);
    await app.takeOverClock();
    await app.setTime(march(10, 23).getTime());
    await app.openHistory(4);
    await app.see(/Today\nf1\.jpg[^]*f3\.jpg[^]*Yesterday\nf0\.jpg[^]*2027\nf2\.jpg/);
    expect((await app.texts('history-row'))[0]).toMatch(/1080×1350 · JPG · 244 KB\s+\d+:\d\d.* · Pictures/);

    await app.skipTime(2 * 60 * 60 * 1000);
    await app.see('Yesterday\nf1.jpg');
    // A sleeping phone runs no timers.
    await app.setTime(march(12, 8).getTime());
    await leaveAndReturn(app);
    await app.see('2027\nf1.jpg');
});

test('Preview marks a file that goes while it is open, and closes with its entry', async () => {
    const { app, folder } = await withOutputs(2);
    await app.tap('history-open', 0);
    await app.see(`${TWO}\n40×30 · JPG`);
    await app.seeCount('preview-details', 1);
    await folder.remove(TWO);
    await leaveAndReturn(app);
    await app.see('File moved or deleted\nThere is nothing to show');
    await app.tapLabel('Delete');
    await app.see('No saved file is deleted');
    await app.tap('dialog-confirm');
    await app.seeCount('history-row', 1);
    expect(await folder.names()).toEqual([ONE]);
});

test('a Results card opens Preview, and a delete there returns to Results', async () => {
    const app = await installSmall();
    await app.addPhotos(await photos(2));
    await app.resize();
    await app.tap('result-open', 1);
    await app.seeCount('preview-details', 1);
    await app.tapLabel('Delete');
    await app.see(`Delete 1 image?\n${TWO}\n1 file will also be deleted from Pictures`);
    await app.tap('dialog-confirm');
    await app.see(/1 saved to Pictures.*\n2 of 2 processed · 1 deleted/);
    expect(await app.count('result-failed')).toBe(0);
    expect(await app.folder('pictures').names()).toEqual([ONE]);
});

test('Delete asks first, and spares the file when Settings says so', async () => {
    const { app, folder } = await withOutputs(3);
    await select(app, [0, 2]);
    await app.tap('selection-delete');
    await app.see('2 files will also be deleted from Documents');
    await app.tap('dialog-cancel');
    await app.tap('selection-delete');
    await app.tap('dialog-confirm');
    await app.seeCount('history-menu', 1);
    expect(await folder.names()).toEqual([TWO]);

    await app.tap('tab-settings');
    await app.toggle('delete-file');
    await app.openHistory(1);
    await app.fromMenu(0, 'Delete');
    await app.see('No saved file is deleted');
    await app.tap('dialog-confirm');
    await app.see('No resized images yet');
    expect(await folder.names()).toEqual([TWO]);
});

test('Select all takes the rows that are out of view too', async () => {
    const app = await withStored(Array.from({ length: 300 }, (_, index) => storedEntry(300 - index)));
    await app.tap('tab-history');
    await app.tap('history-select');
    await app.tap('select-all');
    await app.see('300 selected');
    await app.tap('history-open', 1);
    await app.see('299 selected');
    await app.tap('selection-delete');
    await app.tap('dialog-confirm');
    await app.seeCount('history-menu', 1);
    await app.see('IMG_2026_299_');
});

test('Clear history asks first, deletes no saved file, and ends select mode', async () => {
    const { app, folder } = await withOutputs(2, 'pictures');
    await select(app, []);
    await app.tap('tab-settings');
    await app.tap('clear-history');
    await app.see('No saved file is deleted');
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    await app.tap('tab-history');
    await app.see('History\nNo resized images yet');
    expect(await app.count('selection-delete')).toBe(0);
    expect(await app.history()).toEqual([]);
    expect(await folder.names()).toEqual([ONE, TWO]);
});
