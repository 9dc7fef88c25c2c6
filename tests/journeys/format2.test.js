// What the release of commit 23ffbdb stored opens whole. tests/fixtures/record-format2.js made it.
import { confirmOnIos, IS_IOS, pathOf } from '../support/saving';
import { readFixture, restoreFixture } from '../support/storedFormats';
import { install } from '../support/user';

const FOLDERS = ['pictures', 'documents', ...['Work', 'pulled', 'removed'].map(pathOf)];
const stored = readFixture(`format2-${PLATFORM}`);

async function userFiles(device) {
    const files = {};
    for (const place of FOLDERS)
        for (const name of await device.folder(place).names())
            files[`${place}/${name}`] = (await device.folder(place).read(name)).toString('base64');
    return files;
}

test('open writes, removed entries, a notice and a patch give the same rows, and no file goes', async () => {
    expect(JSON.parse(stored.keys.settings).folderNotice).toMatchObject({ kind: 'folderLost' });
    expect(JSON.parse(stored.keys.history)[0]).toMatchObject({ isRemoved: true, writes: { length: 1 } });
    expect(stored.pagedEntries).toMatchObject([{ isRemoved: true }, {}, { writes: { length: 1 } }]);

    let before;
    const app = await install({ height: 2000 }, async (device) => {
        await restoreFixture(device, stored);
        before = await userFiles(device);
    });
    // The second launch opens what the first one made of it.
    for (let launch = 0; launch < 2; launch++) {
        expect(await app.texts('run-summary')).toEqual([expect.stringMatching(/40×30[^]*Work/)]);
        await app.openHistory(6);
        if (IS_IOS) await app.tapLabel('Reconnect edited_40x30.jpg');
        await app.see('File changed');
        await app.seeNo('unavailable');
        expect(await app.texts('history-row')).toEqual(
            [
                /killed[^]*Not saved yet to Work\s+The save was interrupted/,
                /pulled[^]*Pictures(?![^]*File)/,
                /new-name[^]*Documents(?![^]*File )/,
                /edited[^]*File changed/,
                /reused(?![^]*File)/,
                /reused[^]*File moved or deleted/,
            ].map((row) => expect.stringMatching(row)),
        );
        expect(await userFiles(app)).toEqual(before);
        await app.launch();
    }

    await app.openHistory(6);
    await app.tap('retry-all');
    await confirmOnIos(app);
    await app.see('1 saved to Work');
    expect(await userFiles(app)).toEqual({
        ...before,
        [`${pathOf('Work')}/killed_40x30_1.jpg`]: expect.any(String),
    });
});
