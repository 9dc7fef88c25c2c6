import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';

import { AppError } from '../../utilities/errors';
import { encodeName, extensionOf } from '../../utilities/fileNames';
import { mimeOf } from '../../utilities/formats';
import { createPacer } from '../../utilities/scheduling';
import { discard, namedCopy, withReader } from '../content';

// Only this provider's URIs spell out "volume:path/name"; a cloud provider's say nothing about names.
const DEVICE_STORAGE = 'content://com.android.externalstorage.documents';
const DOCUMENTS_HINT = `${DEVICE_STORAGE}/document/primary%3ADocuments`;
const CHUNK_BYTES = 1024 * 1024;

const documentId = (uri) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
const nameOf = (uri) => documentId(uri).replace(/^[^:]*:|.*\//g, '');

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

// Writes block the screen, so a large file goes in pieces.
async function copyInto(file, reader) {
    const pace = createPacer();
    for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) {
        file.write(await reader.read(offset, CHUNK_BYTES), { append: offset > 0 });
        await pace();
    }
}

// A folder granted through the Storage Access Framework. It has no rename.
export function androidPickedFolder(folderUri) {
    const folderId = documentId(folderUri);
    const [, volume, path] = folderId.match(/^([^:]*):?(.*)$/);
    const volumeNames = { primary: [], home: ['Documents'] }[volume] ?? ['SD card'];
    const uriOf = (name) => `${folderUri}/document/${encodeName(`${folderId}${path && '/'}${name}`)}`;

    async function write(source, name) {
        const file = new Directory(folderUri).createFile(name, mimeOf(extensionOf(name)));
        if (nameOf(file.uri) !== name) {
            // The provider dodged a clash with a name like "photo (1).jpg".
            file.delete();
            throw new AppError('nameTaken');
        }
        await withReader(source, (reader) => copyInto(file, reader));
    }

    return {
        folderUri,
        folderName: [...volumeNames, ...path.split('/')].filter(Boolean).join(' › ') || 'Phone storage',
        uriOf,
        // A revoked grant, a deleted folder and a removed card all look alike.
        status: async () => (new Directory(folderUri).exists ? 'ready' : 'lost'),
        names: async () => (await StorageAccessFramework.readDirectoryAsync(folderUri)).map(nameOf),
        open: async (name) => (new File(uriOf(name)).exists ? uriOf(name) : null),
        async put(content, name) {
            if (content.startsWith('file:')) return write(content, name);
            const { folder, copy } = await namedCopy(content, name);
            return write(copy, name).finally(() => discard(folder));
        },
        remove: async (name) => new File(uriOf(name)).delete(),
    };
}
