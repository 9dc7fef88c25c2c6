// A page of older History that is damaged, or cannot be read.
import { storedEntry } from '../support/entries';
import { installSmall } from '../support/saving';

const NOTICE = "Part of History couldn't be read";
const PAGE = 'older.1.json';

// Runs in the page, before the app has made its database.
function storeInBrowser([key, text]) {
    const request = indexedDB.open('resizer-files');
    request.onupgradeneeded = () =>
        request.result.createObjectStore('files').put(new TextEncoder().encode(text).buffer, key);
    return new Promise((resolve) => (request.onsuccess = () => resolve(request.result.close())));
}

// Runs in the page.
function failPageReads() {
    const { prototype } = window.IDBObjectStore;
    const { get } = prototype;
    prototype.get = function (key) {
        if (String(key).startsWith('history/') && !sessionStorage.isMended)
            throw new DOMException('', 'UnknownError');
        return get.call(this, key);
    };
}

const withPage = (entries, prepare) =>
    installSmall({}, async (device) => {
        const text = JSON.stringify(entries);
        await device.store('history', JSON.stringify([storedEntry(9)]));
        await device.page.evaluate(storeInBrowser, [`history/${PAGE}`, text]);
        await prepare?.(device);
    });

test('one bad field hides no other entry, and History says so', async () => {
    const app = await withPage([storedEntry(3), storedEntry(2, { width: 'wide' }), storedEntry(1)]);
    await app.openHistory(3);
    await app.see(NOTICE);
});

test('a page that cannot be read is reported, and does not come back after Clear history', async () => {
    const app = await withPage([storedEntry(1)], ({ context }) => context.addInitScript(failPageReads));
    await app.openHistory(1);
    await app.see(NOTICE);
    await app.tap('tab-settings');
    await app.tap('clear-history');
    await app.see("What couldn't be read is cleared too.");
    await app.tap('dialog-confirm');
    await app.dialogClosed();

    await app.page.evaluate('sessionStorage.isMended = true');
    await app.launch();
    await app.tap('tab-history');
    await app.see('History\nNo resized images yet');
});
