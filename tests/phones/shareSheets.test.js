import { IS_IOS, ONE, select, TWO, withOutputs } from '../support/saving';

const sharedNames = (app) => app.shared().map(({ name }) => name);

test('a second tap while a sheet is open neither fails nor skips a file', async () => {
    const { app } = await withOutputs(2);
    const sheet = app.phone.stall('shareAsync');
    await select(app, [0, 1]);
    await app.tap('selection-share');
    await app.eventually(() => sheet.count);
    await app.tap('dialog-confirm');
    await app.eventually(() => app.phone.refusedSheets);
    sheet.release();
    await app.see(`Share 2 of 2\n${ONE}\nStop`);
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    expect(sharedNames(app)).toEqual([TWO, ONE]);
});

test('a dismissed sheet, which phones report as shared, leads on to the next', async () => {
    const { app } = await withOutputs(2);
    app.phone.answers.dismissesShare = true;
    await select(app, [0, 1]);
    await app.tap('selection-share');
    await app.see('Share 2 of 2');
    app.phone.answers.dismissesShare = false;
    await app.tap('dialog-confirm');
    await app.dialogClosed();
    expect(sharedNames(app)).toEqual([ONE]);
});

test('a sheet that fails is named at the end', async () => {
    const { app } = await withOutputs(2);
    app.phone.beforeCall = (name) => {
        if (name !== 'shareAsync') return;
        app.phone.beforeCall = null;
        throw new Error('No activity');
    };
    await select(app, [0, 1]);
    await app.tap('selection-share');
    await app.see('Share 2 of 2');
    await app.tap('dialog-confirm');
    await app.see(`1 file not shared\n${TWO}\nCouldn't share the file`);
});

if (IS_IOS) {
    test('a sheet that never appeared leaves Share working, for one file and for several', async () => {
        const { app } = await withOutputs(2);
        app.phone.isInTransition = true;
        await app.fromMenu(0, 'Share');
        await app.eventually(() => app.phone.refusedSheets === 1);
        await select(app, [0, 1]);
        await app.tap('selection-share');
        await app.eventually(() => app.phone.refusedSheets === 2);

        app.phone.isInTransition = false;
        await app.tap('dialog-confirm');
        await app.see('Share 2 of 2');
        await app.tap('dialog-cancel');
        await app.fromMenu(1, 'Share');
        await app.eventually(() => app.shared().length === 2);
        expect(sharedNames(app)).toEqual([TWO, ONE]);
    });
}
