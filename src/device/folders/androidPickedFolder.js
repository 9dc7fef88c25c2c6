import {
    deleteAsync,
    readAsStringAsync,
    StorageAccessFramework,
    writeAsStringAsync,
} from 'expo-file-system/legacy';

import { AppError } from '../../utilities/errors';
import { encodeName, extensionOf } from '../../utilities/fileNames';
import { mimeOf } from '../../utilities/formats';
import { exists } from '../content';

// Only this provider's URIs spell out "volume:path/name"; a cloud provider's say nothing about names.
const DEVICE_STORAGE = 'content://com.android.externalstorage.documents';
const DOCUMENTS_HINT = `${DEVICE_STORAGE}/document/primary%3ADocuments`;
// A revoked grant, a deleted folder and a removed card all give one of these.
const FOLDER_LOST = /isn't readable|doesn't exist/;
// A multiple of three, so that a full chunk has a known length in base64.
const CHUNK_BYTES = 3 * 256 * 1024;

const documentId = (uri) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
const nameOf = (uri) => documentId(uri).replace(/^[^:]*:|.*\//g, '');

// The same for every route to one folder. Shared storage ignores letter case.
export const androidFolderKey = (volume, path) => `${volume}:${path}`.toLowerCase();

// The legacy picker, because the newer one crashes if Android recreates the app behind it.
export async function pickAndroidFolder(location, currentUri) {
    const currentHint = currentUri?.replace('/tree/', '/document/');
    const { granted, directoryUri } = await StorageAccessFramework.requestDirectoryPermissionsAsync(
        currentHint ?? (location === 'documents' ? DOCUMENTS_HINT : null),
    );
    if (!granted) return null;
    if (!directoryUri.startsWith(`${DEVICE_STORAGE}/tree/`)) throw new AppError('folderUnsupported');
    return directoryUri;
}

// The only asynchronous way to write to a granted folder is as base64, which JavaScript just passes on.
async function copyInto(fileUri, content) {
    for (let position = 0; ; position += CHUNK_BYTES) {
        const chunk = await readAsStringAsync(content, { encoding: 'base64', position, length: CHUNK_BYTES });
        await writeAsStringAsync(fileUri, chunk, { encoding: 'base64', append: position > 0 });
        if (chunk.length < (CHUNK_BYTES / 3) * 4) return;
    }
}

// The call does not report a refusal.
async function removeDocument(fileUri) {
    await deleteAsync(fileUri);
    if (await exists(fileUri)) throw new AppError('deleteFailed');
}

// A folder granted through the Storage Access Framework. It has no rename. Only the legacy calls are
// used, because the newer ones block the screen while the folder's provider answers.
export function androidPickedFolder(uri) {
    if (!uri.startsWith(`${DEVICE_STORAGE}/tree/`)) return null;
    const folderId = documentId(uri);
    const [, volume, path] = folderId.match(/^([^:]*):?(.*)$/);
    // Older versions show Documents as a volume of its own.
    const segments = [volume === 'home' && 'Documents', ...path.split('/')].filter(Boolean);
    const isOnCard = volume !== 'primary' && volume !== 'home';
    const uriOf = (name) => `${uri}/document/${encodeName(`${folderId}${path && '/'}${name}`)}`;
    const list = () =>
        StorageAccessFramework.readDirectoryAsync(uri).catch((error) =>
            FOLDER_LOST.test(error.message) ? null : Promise.reject(error),
        );

    return {
        uri,
        key: androidFolderKey(isOnCard ? volume : 'primary', segments.join('/')),
        name: (isOnCard ? ['SD card', ...segments] : segments).join(' › ') || 'Phone storage',
        uriOf,
        status: async () => ((await list()) ? 'ready' : 'lost'),
        async names() {
            const fileUris = await list();
            if (!fileUris) throw new AppError('folderUnavailable');
            return fileUris.map(nameOf);
        },
        find: async ({ fileName }) => ((await exists(uriOf(fileName))) ? { content: uriOf(fileName) } : null),
        async put(content, { fileName: name }) {
            const fileUri = await StorageAccessFramework.createFileAsync(
                uri,
                name,
                mimeOf(extensionOf(name)),
            );
            if (nameOf(fileUri) === name) return copyInto(fileUri, content);
            // The name was in use, and the provider made an empty "photo (1).jpg".
            await removeDocument(fileUri);
            throw new AppError('nameTaken');
        },
        remove: (name) => removeDocument(uriOf(name)),
    };
}
