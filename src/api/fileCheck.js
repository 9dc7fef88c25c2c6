import { AppError } from '../utilities/errors';
import { nameKey } from '../utilities/fileNames';
import { createObservable } from '../utilities/observable';
import { createPacer } from '../utilities/scheduling';
import { inFileLane } from './fileLane';
import { entries, findEntry, updateEntries, updateEntry } from './history';
import { findOwnFile, hasSameBytes, placeAt } from './places';
import { settleAllStrays } from './strays';

// Never stored: a folder that is out of reach says nothing about its files.
export const unreachableFolders = createObservable(new Set());

function markReachable(folderUri, isReachable) {
    if (unreachableFolders.get().has(folderUri) !== isReachable) return;
    const folders = new Set(unreachableFolders.get());
    folders[isReachable ? 'delete' : 'add'](folderUri);
    unreachableFolders.set(folders);
}

// The entry's file. When it is not there, History shows that before the error is thrown.
export async function requireOwnFile(entry) {
    const content = await findOwnFile(entry).catch((error) => {
        if (error.kind === 'folderUnavailable') markReachable(entry.folderUri, false);
        throw error;
    });
    if (content) return content;
    await updateEntry(entry.id, { fileExists: false });
    throw new AppError('fileMissing');
}

// One listing answers for the whole folder. A file is opened only when the listing contradicts its entry.
async function findChanges(place, folderEntries, pace) {
    const listed = new Set((await place.names()).map(nameKey));
    const assetIds = folderEntries.map((entry) => entry.assetId).filter(Boolean);
    const goneAssets = new Set(await place.library?.findGone?.(assetIds));
    const changes = new Map();
    for (const entry of folderEntries) {
        await pace();
        const isGone = goneAssets.has(entry.assetId);
        if ((!isGone && listed.has(nameKey(entry.fileName))) === entry.fileExists) continue;
        const content = !isGone && (await place.open(entry.fileName));
        const fileExists = Boolean(content) && (await hasSameBytes(content, entry));
        if (fileExists !== entry.fileExists) changes.set(entry.id, { fileExists });
    }
    return changes;
}

async function checkFolder(folderUri, pace) {
    const place = placeAt(folderUri);
    const folderEntries = entries.get().filter((entry) => entry.folderUri === folderUri);
    const isReady = async () => (await place.status()) === 'ready';
    const changes = (await isReady()) && (await findChanges(place, folderEntries, pace));
    // Asked again, since a card pulled out during the check makes every file look deleted.
    const isReachable = Boolean(changes) && (changes.size === 0 || (await isReady()));
    markReachable(folderUri, isReachable);
    if (isReachable && changes.size > 0) await updateEntries(changes);
}

export async function checkFiles() {
    const pace = createPacer();
    await inFileLane(settleAllStrays);
    for (const folderUri of new Set(entries.get().map((entry) => entry.folderUri))) {
        // A folder at a time, so that a save or a rename never waits for the whole check.
        if (folderUri)
            await inFileLane(() => checkFolder(folderUri, pace)).catch(() => markReachable(folderUri, false));
    }
}

// Catches a file that was replaced under the same name, which a listing cannot show.
export const checkFile = (id) => inFileLane(() => requireOwnFile(findEntry(id))).catch(() => {});
