// Puts what an earlier release stored (see tests/fixtures) on a device, before its first launch.
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';

const fromBase64 = (text) => Buffer.from(text, 'base64');

export function readFixture(name) {
    const file = path.join(__dirname, '..', 'fixtures', `${name}.json.br`);
    const stored = JSON.parse(zlib.brotliDecompressSync(fs.readFileSync(file)));
    const pages = Object.entries({ ...stored.files, ...stored.appFiles })
        .filter(([where]) => /(^|\/)history\//.test(where))
        .flatMap(([, text]) => JSON.parse(fromBase64(text)));
    return { ...stored, pagedEntries: pages, entries: [...JSON.parse(stored.keys.history), ...pages] };
}

// The app's own folder has another path on each iOS phone, as it has after an update.
function restorePhone({ phone }, { home, files, galleryPaths, photos, grants, permissions }) {
    const { addMediaRow } = require('../simulator/mediaStore');
    for (const [file, text] of Object.entries(files))
        phone.disk.plant(file.replace(home, phone.disk.home), fromBase64(text));
    galleryPaths.forEach((row) => addMediaRow(phone, row.path, row.isOwn));
    photos.forEach(({ id, name, bytes }) => phone.photos.set(id, { name, bytes: fromBase64(bytes) }));
    grants.forEach((grant) => phone.grants.add(grant));
    Object.assign(phone.permissions, permissions);
}

// Runs in the page.
async function restoreBrowser({ files, appFiles, handles }) {
    const bytesOf = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
    async function fill(database, name, values, convert) {
        const request = indexedDB.open(database);
        request.onupgradeneeded = () => request.result.createObjectStore(name);
        await new Promise((resolve) => (request.onsuccess = resolve));
        const converted = await Promise.all(Object.values(values).map(convert));
        const transaction = request.result.transaction(name, 'readwrite');
        Object.keys(values).forEach((key, index) => transaction.objectStore(name).put(converted[index], key));
        await new Promise((resolve) => (transaction.oncomplete = resolve));
        request.result.close();
    }
    await Promise.all(
        Object.entries(files).map(async ([where, text]) => {
            const [folderName, name] = where.split('/');
            const folder = await window.folderNamed(folderName);
            const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
            await stream.write(bytesOf(text));
            await stream.close();
        }),
    );
    await fill('resizer-files', 'files', appFiles, (text) => bytesOf(text).buffer);
    await fill('resizer-folders', 'handles', handles, (name) => window.folderNamed(name));
}

export async function restoreFixture(device, stored) {
    for (const [key, text] of Object.entries(stored.keys)) await device.store(key, text);
    if (device.phone) return restorePhone(device, stored);
    const { files, appFiles, handles } = stored;
    await device.page.evaluate(restoreBrowser, { files, appFiles, handles });
}
