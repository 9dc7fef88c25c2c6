import { AppError, toAppError } from '../utilities/errors';
import { isUnsaved } from '../utilities/locations';
import { createPacer } from '../utilities/scheduling';
import { requireOwnFile, unreachableFolders } from './fileCheck';
import { inFileLane } from './fileLane';
import { entries, removeEntries } from './history';
import { placeOf } from './places';

// Whether "Also delete file" reaches a saved file. A download is beyond reach, and of a file that
// History shows as missing or unavailable only the entry goes.
export function willDeleteFile(entry) {
    const place = placeOf(entry);
    if (!place || !entry.fileExists || unreachableFolders.get().has(entry.folderUri)) return false;
    return !place.isPrivate || Boolean(entry.assetId);
}

// The ids of the assets that Photos still holds afterwards.
async function removeFromLibrary(chosen) {
    const inLibrary = chosen.filter((entry) => entry.assetId && willDeleteFile(entry));
    const assetIds = inLibrary.map((entry) => entry.assetId);
    if (assetIds.length === 0) return [];
    return placeOf(inLibrary[0])
        .library.remove(assetIds)
        .catch(() => assetIds);
}

async function removeFile(entry, alsoFiles) {
    const place = placeOf(entry);
    // What is in app storage cannot be reached without its entry, so it always goes too.
    if (isUnsaved(entry)) return place?.removeAll();
    if (place?.isPrivate) return (await place.open(entry.fileName)) && place.remove(entry.fileName);
    if (!alsoFiles || !willDeleteFile(entry)) return;
    try {
        await requireOwnFile(entry);
    } catch (error) {
        if (error.kind === 'fileMissing') return;
        throw error;
    }
    await place.remove(entry.fileName);
}

// An entry whose file could not be deleted stays. Resolves to those failures.
export const deleteEntries = (ids, { alsoFiles }) =>
    inFileLane(async () => {
        const idSet = new Set(ids);
        const chosen = entries.get().filter((entry) => idSet.has(entry.id));
        const keptAssets = alsoFiles ? await removeFromLibrary(chosen) : [];
        const pace = createPacer();
        const failures = [];
        for (const entry of chosen) {
            try {
                if (keptAssets.includes(entry.assetId)) throw new AppError('photosKept');
                await removeFile(entry, alsoFiles);
            } catch (error) {
                idSet.delete(entry.id);
                failures.push({ name: entry.fileName, error: toAppError(error, 'deleteFailed') });
            }
            await pace();
        }
        await removeEntries([...idSet]);
        return failures;
    });
