// Before a file is written or renamed, its entry records a write: `{ folderUri, location, fileName }`,
// a name under which a whole or half file may turn up. Settling a write is both the clean-up after a
// failure and the repair after the app was killed. It never removes a whole file.
//
// `mayRemove`: the beginning of the output under that name is the app's own half-written file.
// `mayList`: a whole one is the app's too, and gets an entry even when this entry has its file.
import { readBytes } from '../../device/content';
import { newId } from '../../device/ids';
import { AppError } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { createPacer } from '../../utilities/scheduling';
import { history } from '../history';
import { locations } from '../locations';
import { withinTime } from '../timeLimit';
import {
    folderOf,
    hasSameBytes,
    isInFolder,
    isSameFile,
    locate,
    locked,
    openFile,
    originalId,
    stagedContent,
    stagingFor,
} from './files';
import { findSent } from './handOver';

// A folder that stays away this long is taken to be gone, so that the staged copy can go.
const GIVE_UP_MS = 30 * 24 * 60 * 60 * 1000;
const COMPARED_BYTES = 64 * 1024;

// Writes whose call has not returned, and may still be running, each with a promise of its end.
const stalled = new Map();

const writesOf = (id) => history.record(id)?.writes ?? [];

// The `writes` field with `old` taken out and `next` put in; an empty one is not stored.
function swapped(id, old, next) {
    const writes = [...writesOf(id).filter((write) => write !== old), ...(next ? [next] : [])];
    return { writes: writes.length > 0 ? writes : undefined };
}

export const recordWrite = (id, write) => history.change(id, swapped(id, null, write));

export const closeWrite = (id, write) => history.change(id, swapped(id, write));

// The staged copy is also what a half file is recognised by, so it stays while a write is open.
export async function releaseStaged(id) {
    const entry = history.record(id);
    if (entry && (entry.writes || isUnsaved(entry))) return;
    await stagingFor(id)
        .removeAll()
        .catch(() => {});
}

async function dropWrite(id, write) {
    if (await closeWrite(id, write)) await releaseStaged(id);
}

// The fields of an entry that say where its file is.
function fieldsFor({ folderUri, location, fileName }, found) {
    const file = { folderUri, fileName, assetId: undefined, keptAs: undefined, ...found };
    return {
        ...file,
        ...locations.describe({ ...file, location }),
        fileUri: folderOf(file).uriOf(file.fileName),
        fileExists: true,
        ...{ isChanged: undefined, isReplaced: undefined, isRemoved: undefined },
        ...{ saveError: undefined, meantFor: undefined },
    };
}

// Makes the written file the entry's own. Resolves to whether that is stored.
export function adopt(id, write, found, next) {
    const fields = fieldsFor(write, found);
    // The name was free, so an older entry that has it has lost its file, and must not claim this one.
    const outdated = fields.keptAs
        ? []
        : history.records().filter((other) => other.id !== id && isSameFile(other, fields));
    return history.changeEach(
        new Map([
            ...outdated.map((other) => [
                other.id,
                { fileExists: false, isChanged: undefined, isReplaced: true },
            ]),
            [id, { ...fields, ...swapped(id, write, next) }],
        ]),
    );
}

// With no `whole` left to compare it with, only an empty file is known to be unfinished.
async function isBeginningOf(part, whole) {
    const [partBytes, wholeBytes] = await withinTime(
        Promise.all([readBytes(part), whole && readBytes(whole)]),
    );
    if (!wholeBytes) return partBytes.length === 0;
    const pace = createPacer();
    if (partBytes.length >= wholeBytes.length) return false;
    for (let start = 0; start < partBytes.length; start += COMPARED_BYTES) {
        const end = Math.min(partBytes.length, start + COMPARED_BYTES);
        for (let at = start; at < end; at++) if (partBytes[at] !== wholeBytes[at]) return false;
        await pace();
    }
    return true;
}

const isClaimed = (file, { digest }) =>
    history
        .get()
        .entries.some((other) => other.digest === digest && other.fileExists && isSameFile(other, file));

// A whole file that the system put under another name than the one asked for.
async function findDodged(entry, write, folder) {
    for (const fileName of (write.mayList && (await folder.dodgesOf?.(write.fileName))) || []) {
        if (isClaimed({ ...write, fileName }, entry)) continue;
        if (await hasSameBytes(await folder.open(fileName), entry)) return { fileName };
    }
    return null;
}

// Removes a half file, and resolves to the fields of a whole one, or null. Throws if it cannot tell.
async function clearUp(entry, write) {
    const folder = folderOf(write);
    if (folder.send) return findSent(entry, write);
    if (isUnsaved(write)) return null;
    const content = await openFile(folder, write.fileName);
    if (!content) return findDodged(entry, write, folder);
    if (await hasSameBytes(content, entry)) return {};
    if (!write.mayRemove) return null;
    const whole = (await stagedContent(entry.id)) ?? (await locate(entry)).content;
    if (await isBeginningOf(content, whole)) await folder.remove(write.fileName);
    return null;
}

async function settleWrite(id, write) {
    const entry = history.record(id);
    const found = await clearUp(entry, write);
    if (!found || (!found.keptAs && isClaimed({ ...write, ...found }, entry))) return dropWrite(id, write);
    if (entry.isRemoved && !write.mayList) return dropWrite(id, write);

    const { problem } = isUnsaved(entry) || found.keptAs ? { problem: 'fileMissing' } : await locate(entry);
    if (problem === 'fileMissing' || entry.isRemoved) {
        if (await adopt(id, write, found)) await releaseStaged(id);
        return;
    }
    // Out of reach, the entry's own file may as well have been renamed to this one.
    if (problem === 'folderUnavailable' && entry.folderUri === write.folderUri) return;
    if (write.mayList)
        history.add({
            ...entry,
            ...fieldsFor(write, found),
            id: newId(),
            copyOf: originalId(entry),
            writes: undefined,
        });
    await dropWrite(id, write);
}

// A write that cannot be settled now stays on its entry for the next time. The caller holds the lock.
export async function settle(id) {
    for (const write of writesOf(id).filter((open) => !stalled.has(open))) {
        await settleWrite(id, write).catch(
            () => Date.now() - write.startedAt > GIVE_UP_MS && dropWrite(id, write),
        );
    }
}

// Before an output goes to `folder` again: a write that is still running there would land beside the
// new one. It is waited for once, within the time limit, since a second file beats a lost one.
export async function awaitStalled(id, folder) {
    for (const write of writesOf(id).filter((open) => stalled.get(open) && isInFolder(open, folder))) {
        await withinTime(stalled.get(write)).catch(() => stalled.has(write) && stalled.set(write, null));
        await settle(id);
    }
}

export async function repair() {
    for (const { id } of history.records().filter((entry) => entry.writes)) await locked(() => settle(id));
}

// Runs `perform`, which makes the file of a recorded write, and checks the result. Resolves to what
// `adopt` needs. After a failure nothing partial stays, now or once the folder can be reached.
export async function carryOut(id, write, perform) {
    const entry = history.record(id);
    let hasEnded = false;
    try {
        const found = await perform();
        hasEnded = true;
        const folder = folderOf({ ...write, ...found });
        // A rename writes no bytes, and what was handed over may not be readable.
        if (!write.mayRemove || folder.send) return found;
        const content = await folder.open(write.fileName);
        if (content && (await hasSameBytes(content, entry))) return found;
        throw new AppError('saveFailed');
    } catch (error) {
        if (error.outcome && !hasEnded) {
            stalled.set(write, error.outcome);
            error.outcome.then(() => stalled.delete(write) && locked(() => settle(id)));
            throw error;
        }
        // A name that was taken is another file's, even if the bytes are the same.
        const found = error.kind === 'nameTaken' ? null : await clearUp(entry, write).catch(() => undefined);
        if (found) return found;
        // Unless the write ran to its end, a whole file that turns up there later is someone else's.
        const next = found === undefined && { ...write, mayList: write.mayList && hasEnded };
        await history.change(id, swapped(id, write, next));
        throw error;
    }
}
