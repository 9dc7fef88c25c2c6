import { fillStorageAt, holdNextWrite, lockFile } from '../support/mishaps';
import { photo } from '../support/pictures';
import { installSmall, IS_IOS, ONE, withOutputs } from '../support/saving';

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
    expect(await folder.names()).toEqual(['THEIRS.jpg', ONE]);
});

test('saving a name unchanged does nothing, even one that could not be typed', async () => {
    const app = await installSmall({}, null, { defaultLocation: 'documents' });
    await app.resizeAndFinish([await photo(`${'x'.repeat(120)}.jpg`), await photo('a.jpg')]);
    await app.openHistory(2);
    await app.rename(0, 'a.jpg.jpg');
    await app.dialogClosed();
    for (const row of [0, 1]) {
        await app.fromMenu(row, 'Rename');
        await app.tap('dialog-confirm');
        await app.dialogClosed();
    }
    expect(await app.folder('documents').names()).toEqual(['a.jpg.jpg', `${'x'.repeat(120)}_40x30.jpg`]);
});

// iOS renames in one step. Elsewhere a picked folder gets a copy, and then loses the old file.
if (!IS_IOS) {
    test('storage that fills during a change of letter case: the message gives the name that is there', async () => {
        const { app, folder } = await withOutputs(1);
        await fillStorageAt(app, 'Photo1_40x30.jpg');
        await app.rename(0, 'Photo1_40x30');
        await app.see('The rename stopped part-way');
        const names = await folder.names();
        expect(names).toHaveLength(1);
        await app.see(`The file is now called ${names[0]}`);
        await app.seeCount('history-row', 1);
        expect((await app.texts('history-row'))[0]).toContain(names[0]);
    });

    test('an old file that will not go is reported', async () => {
        const { app, folder } = await withOutputs(1);
        await lockFile(app, ONE);
        await app.rename(0, 'banner');
        await app.see(`${ONE} is still there too`);
        expect(await folder.names()).toEqual(['banner.jpg', ONE]);
    });
}

test('a slow rename cannot be cancelled, since it would happen anyway', async () => {
    const { app, folder } = await withOutputs(1);
    const held = IS_IOS ? app.phone.stall(() => true) : await holdNextWrite(app, 'documents');
    await app.rename(0, 'banner');
    await app.eventually(() => app.isDisabled('dialog-cancel'));
    if (app.page) await app.page.mouse.click(5, 5);
    else app.pressBack();
    await held.reached?.();
    expect(await app.count('rename-input')).toBe(1);
    await held.release();
    await app.dialogClosed();
    expect(await folder.names()).toEqual(['banner.jpg']);
});
