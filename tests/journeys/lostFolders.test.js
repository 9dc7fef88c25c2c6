// A revoked or missing folder falls back to Pictures, and finding it again is one action on every screen.
import { duringNextWrite } from '../support/mishaps';
import { photos } from '../support/pictures';
import {
    leaveAndReturn,
    ONE,
    pathOf,
    pickFolder,
    resizeAfterRestart,
    THREE,
    TWO,
    willPick,
    withWorkFolder,
    WORK,
} from '../support/saving';

const PINNED = 'Work is unavailable. Saving to Pictures';
const TAKEN_OVER = 'Other takes the place of Work as the default.';

test('the pinned line says that the folder is lost once photos are added, and follows its return', async () => {
    const { app, work } = await withWorkFolder();
    await app.see('Work');
    await work.destroy();
    await app.addPhotos(await photos(2));
    await app.see(`${PINNED}\nChoose again`);
    await work.create();
    await leaveAndReturn(app);
    await app.seeNo('unavailable');
    await app.resize();
    await app.see('2 saved to Work');
});

test('a folder lost during a run: Results says so, "Choose again" lasts, and a later run does not repeat it', async () => {
    const { app, work } = await withWorkFolder();
    const [first, second, third] = await photos(3);
    await duringNextWrite(app, WORK, () => work.destroy());
    await app.addPhotos([first, second]);
    await app.resize();
    await app.see('Work is unavailable, so 2 images went to Pictures instead.\nChoose again');
    await willPick(app, 'Other');
    await app.tapLabel('Choose again');
    await app.see(TAKEN_OVER);

    await resizeAfterRestart(app, [third]);
    await app.see('1 saved to Other');
    expect(await app.screenText()).not.toContain('Pictures');
    expect([await app.folder('pictures').names(), await app.folder(pathOf('Other')).names()]).toEqual([
        [ONE, TWO],
        [THREE],
    ]);
});

test('a run to another folder says nothing of the lost one', async () => {
    const { app, work } = await withWorkFolder();
    await work.destroy();
    await app.resizeAndFinish(await photos(1));
    await app.see(PINNED);
    await app.tap('location-change');
    await pickFolder(app, 'Other');
    await app.addPhotos(await photos(2));
    await app.resize();
    await app.see('2 saved to Other');
    expect(await app.screenText()).not.toMatch(/Pictures|unavailable/);
});

test('"Tap to reconnect" in Change replaces the lost default, and a cancelled "Choose again" does not look done', async () => {
    const { app, work } = await withWorkFolder();
    await work.destroy();
    await leaveAndReturn(app);
    const promptCount = (await app.prompts()).length;
    await app.cancelFolderPicker();
    await app.tapLabel('Choose again');
    await app.eventually(async () => (await app.prompts()).length > promptCount);
    await app.see(PINNED);

    await app.cancelFolderPicker(false);
    await willPick(app, 'Other');
    await app.tap('location-change');
    await app.see('Folder unavailable. Tap to reconnect');
    await app.tap('location-custom');
    await app.see(TAKEN_OVER);
    await resizeAfterRestart(app, await photos(1));
    await app.see('1 saved to Other');
});

test("Reconnect refuses another client's folder, and brings back the rows of a renamed one", async () => {
    const { app, work } = await withWorkFolder();
    await app.resizeAndFinish(await photos(2));
    const renamed = app.folder(pathOf('Other'));
    for (const name of [ONE, TWO]) await renamed.write(name, await work.read(name));
    await work.destroy();
    await app.folder(pathOf('Client B')).write(ONE, 'the same name, and another picture');
    await app.openHistory(2);
    const before = await app.storage();

    await willPick(app, 'Client B');
    await app.tapLabel(`Reconnect ${ONE}`);
    await app.see('Client B holds none of these files, so nothing was changed');
    expect(await app.storage()).toEqual(before);

    await willPick(app, 'Other');
    await app.tapLabel(`Reconnect ${TWO}`);
    await app.see(`${TAKEN_OVER} 2 files found there.`);
    await app.seeNo('Folder unavailable');
    await app.remove(0);
    expect(await renamed.names()).toEqual([ONE]);
});
