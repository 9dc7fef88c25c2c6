// The native half of expo-file-system/legacy: FileSystemLegacyModule.kt and .swift.
import { createHash } from 'node:crypto';

import { allowedPath, documentUriOf, isContentUri, resolveUri, treeUriOf } from './access';
import { PRIMARY, toUri } from './disk';

export function createLegacyFileSystem(phone, bridge) {
    const { disk } = phone;

    function folderAt(uri) {
        const path = allowedPath(phone, uri);
        if (!disk.isFolder(path)) throw new Error(`Uri '${uri}' doesn't exist or isn't a directory`);
        return path;
    }

    return {
        getInfoAsync: (uri) =>
            bridge.async('getInfoAsync', () => {
                const path = allowedPath(phone, uri);
                if (!disk.isFile(path)) return { exists: false };
                const bytes = disk.read(path);
                return {
                    exists: true,
                    size: bytes.length,
                    md5: createHash('md5').update(bytes).digest('hex'),
                };
            }),

        deleteAsync: (uri, { idempotent }) =>
            bridge.async('deleteAsync', () => {
                const path = allowedPath(phone, uri);
                if (!idempotent && !disk.stat(path)) throw new Error(`File '${uri}' could not be found`);
                disk.remove(path);
            }),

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
