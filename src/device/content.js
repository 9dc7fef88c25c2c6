// "Content" is a file's bytes in the platform's own form: a URI here, a Blob in the browser.
import { Directory, File, FileMode } from 'expo-file-system';
import {
    deleteAsync,
    getFreeDiskStorageAsync,
    getInfoAsync,
    makeDirectoryAsync,
    readAsStringAsync,
} from 'expo-file-system/legacy';

import { AppError, orElse } from '../utilities/errors';
import { encodeName } from '../utilities/fileNames';
import { CACHE_URI, SCRATCH_URI, TEMPORARY_URI, withoutPrivate } from './appFolders';
import { newId } from './ids';

const SPARE_BYTES = 2 * 1024 * 1024;
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator'];

// Only for file:// content: a handle on a picked folder's file loses its descriptor to the collector.
export async function withReader(content, work) {
    const handle = new File(content).open(FileMode.ReadOnly);
    try {
        return await work({
            size: handle.size,
            async read(offset, length) {
                handle.offset = offset;
                return handle.readBytes(length);
            },
        });
    } finally {
        handle.close();
    }
}

export const readBytes = (content) => new File(content).bytes();

export const readText = (content) => new File(content).text();

// getInfoAsync leaves a granted folder's file open until the collector runs, so a byte is read instead.
const lookUp = (content) =>
    content.startsWith('content:')
        ? readAsStringAsync(content, { encoding: 'base64', position: 0, length: 1 }).then(() => true)
        : getInfoAsync(content).then((info) => info.exists && !info.isDirectory);

// Android reports a missing file outside the app's own folders as one that it may not read.
export const exists = (content) =>
    lookUp(content).catch((error) => (/isn't readable/.test(error.message) ? false : Promise.reject(error)));

// The legacy call hashes on a background thread, while File.md5 blocks the screen.
export async function fingerprint(content) {
    const { size, md5 } = await getInfoAsync(content, { md5: true });
    if (!md5) throw new AppError('fileMissing');
    return { bytes: size, digest: md5 };
}

const isIn = (folderUri, content) => withoutPrivate(content).startsWith(withoutPrivate(folderUri));

export const isInCache = (content) => isIn(CACHE_URI, content);

// Deletes one of the app's temporary files. Any other file is left alone, since a picker may hand over
// the user's own. The legacy call asks for the parent's permission, which iOS may refuse for `tmp/`.
async function deleteTemporary(content) {
    if (isInCache(content)) return deleteAsync(content, { idempotent: true });
    if (isIn(TEMPORARY_URI, content))
        (content.endsWith('/') ? new Directory(content) : new File(content)).delete();
}

// What cannot be deleted now goes at the next start.
export const discard = (content) => deleteTemporary(content).catch(orElse());

// A URI that no file has had before, which also keeps image caches from answering for it.
export function scratchUri(extension) {
    new Directory(SCRATCH_URI).create({ idempotent: true, intermediates: true });
    return `${SCRATCH_URI}${newId()}.${extension}`;
}

export async function createContent(data, extension) {
    const content = scratchUri(extension);
    const file = new File(content);
    try {
        file.write(data);
        // Android writes once and ignores how much was taken.
        if (typeof data !== 'string' && file.size !== data.length) throw new AppError('noSpace');
        return content;
    } catch (error) {
        await discard(content);
        throw error;
    }
}

// The gallery and the share sheet take a file's name from its path. The caller discards `folder`.
export async function namedCopy(content, name) {
    const folder = `${SCRATCH_URI}${newId()}/`;
    const copy = folder + encodeName(name);
    try {
        await makeDirectoryAsync(folder, { intermediates: true });
        await new File(content).copy(new File(copy));
        const [from, to] = await Promise.all([getInfoAsync(content), getInfoAsync(copy)]);
        if (from.size !== to.size) throw new AppError('saveFailed');
        return { folder, copy };
    } catch (error) {
        await discard(folder);
        throw error;
    }
}

// Paths.availableDiskSpace would count the blocks that Android reserves for itself.
export const hasRoomFor = async (bytes) => (await getFreeDiskStorageAsync()) > bytes + SPARE_BYTES;

export const clearTemporaryFiles = () =>
    Promise.all([SCRATCH_URI, ...LIBRARY_CACHES.map((name) => `${CACHE_URI}${name}/`)].map(discard));
