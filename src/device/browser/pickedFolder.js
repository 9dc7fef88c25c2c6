import { createStore, entries, get, set } from 'idb-keyval';

import { AppError, orElse } from '../../utilities/errors';
import { encodeName } from '../../utilities/fileNames';
import { newId } from '../ids';

// A folder's URI is folder://<id>/<name>/, the key of its handle in IndexedDB.
const storedHandles = createStore('resizer-folders', 'handles');
const handles = new Map();
const WRITE = { mode: 'readwrite' };
const REFUSALS = ['AbortError', 'SecurityError', 'NotAllowedError'];

async function handleOf(folderUri) {
    if (!handles.has(folderUri)) handles.set(folderUri, await get(folderUri, storedHandles));
    return handles.get(folderUri);
}

const unless = (errorNames, value) => (error) => {
    if (errorNames.includes(error.name)) return value;
    throw error;
};

// A folder picked again keeps its URI, so History finds its files.
async function uriFor(handle) {
    for (const [folderUri, known] of await entries(storedHandles)) {
        if (await known.isSameEntry(handle)) return folderUri;
    }
    return `folder://${newId()}/${encodeName(handle.name)}/`;
}

export async function pickBrowserFolder(location, currentUri) {
    const startIn =
        (currentUri && (await handleOf(currentUri))) || (location === 'custom' ? undefined : location);
    const handle = await window.showDirectoryPicker({ ...WRITE, startIn }).catch(unless(REFUSALS, null));
    if (!handle) return null;
    const folderUri = await uriFor(handle);
    await set(folderUri, handle, storedHandles);
    handles.set(folderUri, handle);
    return folderUri;
}

const knownFiles = new WeakMap();

// A deleted folder keeps its permission, and shows only when it is listed. Listing reads the whole
// folder, so a file seen in it before is tried first.
async function stillExists(handle) {
    const known = knownFiles.get(handle);
    if (known && (await handle.getFileHandle(known).catch(orElse(null)))) return true;
    try {
        for await (const { kind, name } of handle.values()) {
            if (kind !== 'file') continue;
            knownFiles.set(handle, name);
            break;
        }
        return true;
    } catch (error) {
        return unless(['NotFoundError'], false)(error);
    }
}

// It has no rename, because the browser's move() silently replaces a file.
export function pickedFolder(folderUri) {
    const directory = async () =>
        (await handleOf(folderUri)) ?? Promise.reject(new AppError('folderUnavailable'));
    const fileHandle = async (name, options) => (await directory()).getFileHandle(name, options);
    return {
        uri: folderUri,
        key: folderUri,
        name: decodeURIComponent(folderUri.split('/')[3] ?? ''),
        uriOf: (name) => folderUri + encodeName(name),
        async status() {
            const handle = await handleOf(folderUri);
            const permission = await handle?.queryPermission(WRITE);
            if (permission !== 'granted') return permission === 'prompt' ? 'ask' : 'lost';
            return (await stillExists(handle)) ? 'ready' : 'lost';
        },
        async ask() {
            const handle = await handleOf(folderUri);
            return (await handle.requestPermission(WRITE).catch(unless(REFUSALS))) === 'granted';
        },
        names: async () => Array.fromAsync((await directory()).keys()),
        find: ({ fileName }) =>
            fileHandle(fileName)
                .then(async (handle) => ({ content: await handle.getFile() }))
                .catch(unless(['NotFoundError', 'TypeMismatchError'], null)),
        async put(content, { fileName }) {
            // `create` also opens a file that appeared since the name was checked.
            const handle = await fileHandle(fileName, { create: true });
            if ((await handle.getFile()).size > 0) throw new AppError('nameTaken');
            const writable = await handle.createWritable();
            try {
                await writable.write(content);
                await writable.close();
            } catch (error) {
                await writable.abort().catch(orElse());
                throw error;
            }
        },
        remove: async (name) => (await directory()).removeEntry(name),
    };
}
