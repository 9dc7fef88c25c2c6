import { createFolder, receiver } from '../../device/locations';
import { withinTime } from '../timeLimit';

// Calls that wait for the user, such as `ask`, have no time limit.
const TIMED = [
    'status',
    'names',
    'open',
    'dodgesOf',
    'put',
    'remove',
    'rename',
    'sight',
    'send',
    'openSent',
    'listSent',
];
const folders = new Map();

function build(uri) {
    try {
        const folder = createFolder(uri);
        const timed = TIMED.filter((name) => folder[name]).map((name) => [
            name,
            (...args) => withinTime(folder[name](...args)),
        ]);
        return { ...folder, ...Object.fromEntries(timed) };
    } catch {
        // A stored URI that makes no sense is one more folder that cannot be reached.
        return { key: uri, status: async () => 'lost', open: async () => null };
    }
}

export function folderAt(uri) {
    if (!folders.has(uri)) folders.set(uri, build(uri));
    return folders.get(uri);
}

// Photos or Downloads, where the platform has one: it takes pictures, but is no folder of files.
export const receivingFolder = () => receiver && folderAt(receiver.uri);

export const statusOf = async ({ folderUri }) =>
    folderUri
        ? folderAt(folderUri)
              .status()
              .catch(() => 'lost')
        : 'unset';
