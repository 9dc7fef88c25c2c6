// Whatever is stored, the app starts, or says what failed.
import { storedEntry } from '../support/entries';
import { photo } from '../support/pictures';
import { IS_BROWSER, installSmall, withOutputs } from '../support/saving';
import { install } from '../support/user';

const NOTICE = "Part of History couldn't be read";
const good = storedEntry(1, { fileName: 'good.jpg' });

test.each([
    ['history', '[{"id":"cut off', 1],
    ['history', JSON.stringify([null, 7, { id: 'x' }, good]), 2],
    ['settings', '{oops', 1],
    ['settings', '{"defaultFormat":"bmp","defaultQuality":"high","defaultLocation":"moon"}', 1],
])('%s holding %s gives a working app, and is kept aside', async (key, text, rowCount) => {
    const app = await install({}, (device) => device.store(key, text));
    await app.resizeAndFinish([await photo('new.jpg')]);
    await app.openHistory(rowCount);
    expect((await app.screenText()).includes(NOTICE)).toBe(key === 'history');
    const aside = Object.entries(await app.storage()).filter(([name]) =>
        name.startsWith(`${key}.unreadable.`),
    );
    expect(aside.map(([, value]) => value)).toEqual([text]);
});

test('History that is wholly unreadable does not say that the rest is here', async () => {
    const app = await install({}, (device) => device.store('history', '[{"id":'));
    await app.tap('tab-history');
    await app.see("History couldn't be read. No file was touched.");
    expect(await app.screenText()).not.toContain('The rest');
});

test('malformed folder URIs and locations count as folders that are out of reach', async () => {
    const uris = [
        '%E0%A4%A',
        'content://com.android.externalstorage.documents/tree/%',
        'folder://x/%/',
        'file:///%',
    ];
    const entries = uris.map((folderUri, index) =>
        storedEntry(index, { folderUri, location: index ? 'custom' : 'moon' }),
    );
    const app = await installSmall({}, (device) => device.store('history', JSON.stringify(entries)), {
        defaultLocation: 'custom',
        customFolderUri: uris[0],
        documentsFolderUri: uris[1],
        recentFolderUris: uris,
    });
    await app.openHistory(4);
    await app.see('Folder unavailable');
    await app.tap('tab-settings');
    await app.tap('default-location');
    await app.seeCount('location-recent', 3);
    await app.tap('location-pictures');
    await app.see('Default save location\nPictures');
});

// Runs where the app runs.
function breakTimes() {
    const { toLocaleTimeString } = Date.prototype;
    globalThis.mendTimes = () => Object.assign(Date.prototype, { toLocaleTimeString });
    Object.assign(Date.prototype, { toLocaleTimeString: () => JSON.parse('No time zone data') });
}

test('a screen that cannot be drawn says why, and can be tried again', async () => {
    const { app } = await withOutputs(1);
    const inApp = (work) => (IS_BROWSER ? app.page.evaluate(work) : work());
    const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
    await inApp(breakTimes);
    try {
        await app.tap('history-select');
        await app.see(/This screen couldn't be shown\n.*\n.*No time/);
    } finally {
        await inApp(() => void globalThis.mendTimes());
        logging.mockRestore();
    }
    await app.tap('start-retry');
    await app.openHistory(1);
});
