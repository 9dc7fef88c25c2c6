import { AppError } from '../utilities/errors';
import { freeName, nameKey, renamedFile } from '../utilities/fileNames';
import { explain } from './failures';
import { requireOwnFile } from './fileCheck';
import { inFileLane } from './fileLane';
import { findEntry } from './history';
import { placeOf, putVerified } from './places';
import { adoptStray, settleStrays, withStray } from './strays';
import { takenNames } from './takenNames';

// Where a place cannot rename, the old file goes only after the new one is verified and recorded.
async function moveTo(id, content, fileName) {
    const entry = findEntry(id);
    const { folderUri, location } = entry;
    const place = placeOf(entry);
    if (await place.open(fileName)) throw new AppError('nameTaken');
    const stray = { folderUri, location, fileName };
    await withStray(id, stray, async () => {
        if (place.rename) {
            await place.rename(entry.fileName, fileName);
            await adoptStray(id, stray, place);
        } else {
            await putVerified(place, content, fileName, entry);
            await adoptStray(id, stray, place, {
                leftBehind: { folderUri, location, fileName: entry.fileName },
            });
            await settleStrays(id);
        }
    });
}

async function rename(id, fileName) {
    await settleStrays(id);
    const entry = findEntry(id);
    if (fileName === entry.fileName) return;
    let content = await requireOwnFile(entry);
    const taken = await takenNames(placeOf(entry));
    if (nameKey(fileName) === nameKey(entry.fileName)) {
        // Storage that ignores letter case sees one name, so the file goes by way of another.
        await moveTo(id, content, freeName(fileName, taken));
        content = await requireOwnFile(findEntry(id));
    } else if (taken.has(nameKey(fileName))) {
        throw new AppError('nameTaken');
    }
    await moveTo(id, content, fileName);
}

export async function renameEntry(id, typedName) {
    const { format, bytes } = findEntry(id);
    const fileName = renamedFile(typedName, format);
    try {
        await inFileLane(() => rename(id, fileName));
    } catch (error) {
        throw await explain(error, 'renameFailed', bytes);
    }
}

// True where the entry's file is the app's copy of a picture that another app now holds.
export const isLibraryCopy = (entry) => Boolean(placeOf(entry)?.library);
