import { Directory } from 'expo-file-system';

import { AppError } from '../../utilities/errors';
import { encodeName } from '../../utilities/fileNames';
import { DOCUMENTS_URI, withoutPrivate } from '../appFolders';
import { listDirectory, plainFolder } from './plainFolder';

// Folders inside the app's Documents are stored relative to it, since its path changes with updates.
export const OWN_DOCUMENTS = 'documents:';

// What Files calls the top folders.
const TOP_NAMES = new Map([
    ['com~apple~CloudDocs', 'iCloud Drive'],
    ['File Provider Storage', 'On My iPhone'],
]);
// What iCloud Drive leaves in place of a file that it has offloaded.
const PLACEHOLDER = /^\.(.+)\.icloud$/;

// iOS ends access to a picked folder when the app closes.
const pickedThisLaunch = new Set();

const isOwn = (folderUri) => folderUri.startsWith(OWN_DOCUMENTS);
const directoryOf = (folderUri) =>
    isOwn(folderUri) ? folderUri.replace(OWN_DOCUMENTS, DOCUMENTS_URI) : folderUri;

export async function pickIosFolder(location, currentUri) {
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

// The path below the top folder. Other providers' paths mean nothing to the user, so they give one name.
function nameOf(folderUri) {
    const segments = decodeURIComponent(folderUri.replace(OWN_DOCUMENTS, '')).split('/').filter(Boolean);
    if (isOwn(folderUri)) return ['Files', 'Offline Image Resizer', ...segments].join(' › ');
    const top = segments.findIndex((segment) => TOP_NAMES.has(segment));
    return top < 0 ? segments.at(-1) : segments.slice(top + 1).join(' › ') || TOP_NAMES.get(segments[top]);
}

export function iosFolder(folderUri) {
    const directoryUri = directoryOf(folderUri);
    if (!directoryUri.startsWith('file:///')) return null;
    const folder = plainFolder(directoryUri);
    return {
        ...folder,
        uri: folderUri,
        key: withoutPrivate(folderUri),
        name: nameOf(folderUri),
        goesWithApp: isOwn(folderUri),
        uriOf: (name) => folderUri + encodeName(name),
        async status() {
            if (!isOwn(folderUri) && !pickedThisLaunch.has(folderUri)) return 'confirm';
            return (await listDirectory(directoryUri)) ? 'ready' : 'lost';
        },
        async names() {
            const names = await listDirectory(directoryUri);
            if (!names) throw new AppError('folderUnavailable');
            return names.map((name) => name.replace(PLACEHOLDER, '$1'));
        },
        async find({ fileName }) {
            const found = await folder.find({ fileName });
            return (
                found ?? ((await folder.find({ fileName: `.${fileName}.icloud` })) && { isOffloaded: true })
            );
        },
    };
}
