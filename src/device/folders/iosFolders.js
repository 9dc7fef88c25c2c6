import { Directory } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { encodeName } from '../../utilities/fileNames';
import { DOCUMENTS_URI } from '../appFolders';
import { plainFolder } from './plainFolder';

// Folders inside the app's Documents are stored relative to it, since its path changes with updates.
export const OWN_DOCUMENTS = 'documents:';

// iOS ends access to a picked folder when the app closes.
const pickedThisLaunch = new Set();

// The picker reports /private/var for what the app knows as /var.
const withoutPrivate = (uri) => uri.replace('file:///private/', 'file:///');
const isOwn = (folderUri) => folderUri.startsWith(OWN_DOCUMENTS);
const directoryOf = (folderUri) =>
    isOwn(folderUri) ? folderUri.replace(OWN_DOCUMENTS, DOCUMENTS_URI) : folderUri;

export async function pickIosFolder(currentUri) {
    try {
        const { uri } = await Directory.pickDirectoryAsync(currentUri ? directoryOf(currentUri) : undefined);
        const ownRoot = withoutPrivate(DOCUMENTS_URI);
        if (withoutPrivate(uri).startsWith(ownRoot))
            return withoutPrivate(uri).replace(ownRoot, OWN_DOCUMENTS);
        pickedThisLaunch.add(uri);
        return uri;
    } catch (error) {
        if (error.code === 'ERR_FILE_PICKING_CANCELLED') return null;
        throw error;
    }
}

export function iosFolder(folderUri) {
    const directoryUri = directoryOf(folderUri);
    if (!directoryUri.startsWith('file:///')) throw new Error(`Not a folder: ${folderUri}`);
    const segments = decodeURIComponent(folderUri.replace(OWN_DOCUMENTS, '')).split('/').filter(Boolean);
    const topNames = { 'com~apple~CloudDocs': 'iCloud Drive', 'File Provider Storage': 'On My iPhone' };
    return {
        ...plainFolder(directoryUri),
        uri: folderUri,
        key: withoutPrivate(folderUri),
        name: isOwn(folderUri)
            ? ['Files', 'Offline Image Resizer', ...segments].join(' › ')
            : (topNames[segments.at(-1)] ?? segments.at(-1)),
        uriOf: (name) => folderUri + encodeName(name),
        async status() {
            if (!isOwn(folderUri) && !pickedThisLaunch.has(folderUri)) return 'confirm';
            return readDirectoryAsync(directoryUri).then(
                () => 'ready',
                () => 'lost',
            );
        },
    };
}
