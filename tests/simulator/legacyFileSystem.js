// The native half of expo-file-system/legacy: FileSystemLegacyModule.kt and .swift.
import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import { allowedPath, documentUriOf, isContentUri, resolveUri, rowAt, treeUriOf, uniquePath } from './access';
import { PRIMARY, toUri } from './disk';
import { addMediaRow } from './mediaStore';

const EXTENSIONS = { 'image/jpeg': /\.jpe?g$/i, 'image/png': /\.png$/i, 'image/webp': /\.webp$/i };

export function createLegacyFileSystem(phone, bridge) {
    const { disk } = phone;

    function folderAt(uri) {
        const path = checkedPath(uri, 'readable');
        if (!disk.isFolder(path)) throw new Error(`Uri '${uri}' doesn't exist or isn't a directory`);
        return path;
    }

    // A document that is missing is refused in the same words as one with no grant.
    function checkedPath(uri, ability) {
        const { path, isAllowed } = resolveUri(phone, uri);
        if (!isAllowed || (isContentUri(uri) && !disk.stat(path)))
            throw new Error(`Location '${uri}' isn't ${ability}.`);
        return path;
    }

    return {
        getInfoAsync: (uri, options) =>
            bridge.async('getInfoAsync', () => {
                const { path, isAllowed } = resolveUri(phone, uri);
                if (phone.isAndroid) checkedPath(uri, 'readable');
                if (!isAllowed || !disk.stat(path)) return { exists: false, isDirectory: false };
                if (disk.isFolder(path)) return { exists: true, isDirectory: true };
                const md5 = options.md5 ? createHash('md5').update(disk.read(path)).digest('hex') : undefined;
                return { exists: true, isDirectory: false, size: disk.stat(path).size, md5 };
            }),

        readAsStringAsync: (uri, { encoding, position = 0, length = Infinity }) =>
            bridge.async('readAsStringAsync', () =>
                disk
                    .read(checkedPath(uri, 'readable'))
                    .subarray(position, position + length)
                    .toString(encoding),
            ),

        writeAsStringAsync: (uri, text, { encoding, append }) =>
            bridge.async('writeAsStringAsync', () =>
                disk.write(checkedPath(uri, 'writable'), Buffer.from(text, encoding), { append }),
            ),

        // The provider adds an extension that suits the type, and dodges a clash (AOSP FileUtils). From
        // Android 11 the gallery lists the file as the provider's, so the app cannot reach it by its path.
        createSAFFileAsync: (uri, name, mimeType) =>
            bridge.async('createSAFFileAsync', () => {
                const folder = checkedPath(uri, 'writable');
                const path = uniquePath(
                    phone,
                    folder,
                    EXTENSIONS[mimeType]?.test(name) ? name : `${name}.txt`,
                );
                disk.assertWritable(path);
                disk.plant(path, '');
                if (folder.includes('/Pictures/')) addMediaRow(phone, path, false);
                return documentUriOf(uri, path);
            }),

        // A provider's refusal is not reported. Outside Caches and Documents, iOS asks whether "<path>/.."
        // can be written, which a file's cannot.
        deleteAsync: (uri, { idempotent }) =>
            bridge.async('deleteAsync', () => {
                const path = allowedPath(phone, uri);
                if (path.includes(`${disk.home}/tmp/`) && disk.isFile(path))
                    throw new Error(`File '${uri}/..' is not writable`);
                if (!idempotent && !disk.stat(path)) throw new Error(`File '${uri}' could not be found`);
                if (isContentUri(uri) && disk.readOnly.has(posix.dirname(path))) return;
                if (isContentUri(uri)) phone.mediaRows.delete(rowAt(phone, path)?.id);
                disk.remove(path);
            }),

        // Replaces what is there, on both systems.
        moveAsync: ({ from, to }) =>
            bridge.async('moveAsync', () => disk.move(allowedPath(phone, from), allowedPath(phone, to))),

        // Streams, so a pipe works too.
        copyAsync: ({ from, to }) =>
            bridge.async('copyAsync', () =>
                disk.write(allowedPath(phone, to), disk.read(checkedPath(from, 'readable'))),
            ),

        makeDirectoryAsync: (uri) =>
            bridge.async('makeDirectoryAsync', () => void disk.makeFolder(allowedPath(phone, uri))),

        getFreeDiskStorageAsync: () => bridge.async('getFreeDiskStorageAsync', () => disk.freeBytes),

        readDirectoryAsync: (uri) =>
            bridge.async('readDirectoryAsync', () => {
                if (isContentUri(uri)) throw new Error('Unsupported scheme');
                const path = folderAt(uri);
                return disk
                    .list(path)
                    .filter((name) => resolveUri(phone, toUri(`${path}/${name}`)).isAllowed);
            }),

        readSAFDirectoryAsync: (uri) =>
            bridge.async('readSAFDirectoryAsync', () => {
                const path = folderAt(uri);
                return disk.list(path).map((name) => documentUriOf(uri, `${path}/${name}`));
            }),

        // Cancelling resolves with `granted: false`. The user accepts the suggested folder unless told otherwise.
        requestDirectoryPermissionsAsync: (initialUri) =>
            bridge.async('requestDirectoryPermissionsAsync', () => {
                phone.prompts.push('folder');
                phone.pickerStartedAt = initialUri;
                const { folder = `${PRIMARY}/${initialUri?.endsWith('Documents') ? 'Documents' : 'Work'}` } =
                    phone.answers;
                if (!folder) return { granted: false };
                if (isContentUri(folder)) return { granted: true, directoryUri: folder };
                disk.makeFolder(folder);
                phone.grants.add(treeUriOf(folder));
                return { granted: true, directoryUri: treeUriOf(folder) };
            }),
    };
}
