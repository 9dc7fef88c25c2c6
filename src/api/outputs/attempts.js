// Before a file is written or renamed, its entry stores the attempt: `{ location, folderUri, fileName }`.
// After a failure or a kill, the app looks under that one name and nowhere else. Callers hold the lock.
import { readBytes } from '../../device/content';
import { orElse } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { createPacer } from '../../utilities/scheduling';
import { history } from '../history';
import { locations } from '../locations';
import { withinTime } from '../timeLimit';
import { examine, folderOf, locate, stagingFor } from './files';
import { belongsToAnother } from './names';

const COMPARED_BYTES = 64 * 1024;

// Makes the attempted file the entry's own. Resolves to whether that was stored: until it is, the
// entry would come back unsaved at the next start, and so the staged file stays.
export async function record(id, { isInherited, ...attempt }) {
    const isStored = await history.change(id, {
        ...attempt,
        ...locations.describe(attempt),
        fileUri: folderOf(attempt).uriOf(attempt.fileName),
        fileExists: true,
        attempt: undefined,
        meantFor: undefined,
        saveError: undefined,
    });
    if (isStored) await stagingFor(id).removeAll().catch(orElse());
    return isStored;
}

async function isBeginningOf(part, whole) {
    const [partBytes, wholeBytes] = await withinTime(Promise.all([readBytes(part), readBytes(whole)]));
    if (partBytes.length >= wholeBytes.length) return false;
    const pace = createPacer();
    for (let at = 0; at < partBytes.length; at++) {
        if (partBytes[at] !== wholeBytes[at]) return false;
        if (at % COMPARED_BYTES === 0) await pace();
    }
    return true;
}

// Resolves to whether the whole output is under the attempted name. If only its beginning is, that is
// the app's own half-written file, and is removed. Throws if the folder cannot tell.
export async function hasArrived(entry, attempt) {
    const { problem, content } = await examine({ ...entry, ...attempt });
    if (problem === 'fileChanged' && !attempt.isInherited) {
        const own = await examine(entry);
        if (!own.problem && own.content && (await isBeginningOf(content, own.content)))
            await folderOf(attempt).remove(attempt.fileName);
    }
    return !problem && Boolean(content);
}

// Ends an interrupted attempt. An entry that has no file yet, or no longer, takes a whole one.
export async function settle(id, attempt = history.find(id)?.attempt) {
    if (!attempt) return;
    const entry = history.find(id);
    const isThere =
        (await hasArrived(entry, attempt)) && !belongsToAnother({ ...entry, ...attempt }, entry.digest);
    if (isThere && (isUnsaved(entry) || (await locate(entry)).problem)) await record(id, attempt);
    else await history.change(id, { attempt: undefined });
}
