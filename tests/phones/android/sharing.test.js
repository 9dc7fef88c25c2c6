import { photos } from '../../support/pictures';
import { installSmall, ONE, select, THREE, TWO, withOutputs } from '../../support/saving';

const sharedNames = async (app) => (await app.shared()).map(({ name }) => name);

test('a selection is shared one sheet at a time, skips a missing file, and ends select mode', async () => {
    const { app, folder } = await withOutputs(3);
    await select(app, [0, 1, 2]);
    await folder.remove(TWO);
    await app.tap('selection-share');
    await app.see(`Share 2 of 2\n${ONE}\n1 missing file skipped`);
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    expect(await sharedNames(app)).toEqual([THREE, ONE]);
    await app.seeCount('history-menu', 3);
    await app.see('File moved or deleted');
});

test('Share all on Results can stop between sheets', async () => {
    const app = await installSmall();
    await app.addPhotos(await photos(3));
    await app.resize();
    await app.tapLabel('Share all');
    await app.see('Share 2 of 3');
    await app.tap('dialog-cancel');
    await app.tapLabel(`Share ${THREE}`);
    await app.eventually(async () => (await app.shared()).length === 2);
    expect(await sharedNames(app)).toEqual([ONE, THREE]);
});
