// What iCloud has offloaded counts as present, and is fetched only when the user asks for it.
import { photos } from '../../support/pictures';
import { leaveAndReturn, ONE, withOutputs, withWorkFolder } from '../../support/saving';

const PROBLEM = /File moved|File changed|unavailable/;
const OFFLOADED = 'Stored only in iCloud';

test('with Optimise Storage, History is healthy and downloads nothing; Preview and Share fetch', async () => {
    const { app } = await withOutputs(3, 'pictures');
    const pictures = [...app.phone.photos.values()];
    await app.phone.calm();
    pictures.forEach((picture) => (picture.isInCloud = true));
    for (const isOnline of [true, false]) {
        app.setOnline(isOnline);
        await app.launch();
        const first = app.phone.calls.length;
        await app.openHistory(3);
        // Once for each thumbnail, and once as each row is read.
        await app.eventually(
            () =>
                app.phone.calls.slice(first).filter(({ name }) => name === 'Asset.getIsInCloud').length >= 6,
        );
        await app.phone.calm();
        expect(app.screenText()).not.toMatch(PROBLEM);
        expect(pictures.map(({ isInCloud }) => isInCloud)).toEqual([true, true, true]);
        // An image view would download a picture that it is given by id (PhotoLibraryAssetLoader.swift).
        expect(app.findAll(({ props }) => props.source?.uri?.startsWith('ph:'))).toEqual([]);
    }
    await app.fromMenu(0, 'Share');
    await app.see(OFFLOADED);
    await app.fromMenu(0, 'Delete');
    await app.see("1 file stored only in iCloud can't be checked, and is kept.");
    await app.tap('dialog-cancel');

    app.setOnline(true);
    await app.fromMenu(0, 'Share');
    expect((await app.eventually(() => app.shared()[0])).bytes).toEqual(pictures[2].bytes);
    await app.tap('history-open', 1);
    await app.eventually(() => !pictures[1].isInCloud);
    expect(pictures[0].isInCloud).toBe(true);
});

test('a file that iCloud Drive has offloaded is present, and its name is taken', async () => {
    const { app, work } = await withWorkFolder();
    await app.resizeAndFinish(await photos(1));
    work.remove(ONE);
    work.write(`.${ONE}.icloud`, 'placeholder');
    await app.resizeAndFinish(await photos(1));
    expect(work.names()).toEqual([`.${ONE}.icloud`, 'photo1_40x30_1.jpg']);

    await app.openHistory(2);
    await leaveAndReturn(app);
    await app.tap('history-open', 1);
    await app.see(OFFLOADED);
    await app.tapLabel('Back');
    await app.seeCount('history-row', 2);
    expect(app.screenText()).not.toMatch(PROBLEM);
    expect(await app.history()).toMatchObject([{ fileExists: true }, { fileExists: true }]);
});
