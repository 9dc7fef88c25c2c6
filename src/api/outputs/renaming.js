import { AppError } from '../../utilities/errors';
import { freeName, nameKey, renamedFile } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { inspect } from './checking';
import { folderOf, isHandedOver, locked, requireIntact } from './files';
import { namesIn, namesWaitingFor } from './names';
import { adopt, carryOut, closeWrite, recordWrite, settle } from './writes';

// Where a folder cannot rename, the old file goes only after the new one is verified and recorded.
async function moveFile(id, content, fileName) {
    const entry = history.find(id);
    const { folderUri, location, fileName: oldName } = entry;
    const folder = folderOf(entry);

    if (await folder.open(fileName)) throw new AppError('nameTaken');

    const isByCopy = !folder.rename;
    const write = {
        folderUri,
        location,
        fileName,
        startedAt: Date.now(),
        mayRemove: isByCopy,
        mayList: isByCopy,
    };
    if (!(await recordWrite(id, write))) {
        await closeWrite(id, write);
        throw new AppError('storageFailed');
    }
    await carryOut(
        id,
        write,
        async () =>
            void (await (isByCopy ? folder.put(content, fileName) : folder.rename(oldName, fileName))),
    );
    const leftover = isByCopy && { ...write, fileName: oldName, mayRemove: false };
    const isStored = await adopt(id, write, {}, leftover);
    if (!leftover) return;
    try {
        if (!isStored) throw new AppError('storageFailed');
        await folder.remove(oldName);
        await closeWrite(id, leftover);
    } catch (cause) {
        // That lists the old file, if it is still there.
        await settle(id);
        throw new AppError('renameLeftOld', { cause, detail: oldName });
    }
}

async function renameFile(entry, content, fileName, taken) {
    if (nameKey(fileName) !== nameKey(entry.fileName)) return moveFile(entry.id, content, fileName);
    // Storage that ignores letter case sees one name, so the file goes by way of another.
    if ((await folderOf(entry).names()).includes(fileName)) throw new AppError('nameTaken');
    const interim = freeName(fileName, taken);
    await moveFile(entry.id, content, interim);
    try {
        await moveFile(entry.id, requireIntact(await inspect(history.find(entry.id))), fileName);
    } catch (cause) {
        throw history.find(entry.id).fileName === fileName
            ? cause
            : new AppError('renameStopped', { cause, detail: interim });
    }
}

async function takenNames(entry) {
    const where = isUnsaved(entry) ? entry.meantFor : entry;
    const isInReach = where && (!isUnsaved(entry) || (await locations.status(where)) === 'ready');
    const waiting = namesWaitingFor(isUnsaved(entry) ? null : where, entry.id);
    return new Set([...waiting, ...(isInReach ? await namesIn(folderOf(where)) : [])]);
}

async function renameEntry(id, fileName) {
    await settle(id);
    const entry = history.find(id);
    // In app storage a file's name is the entry's alone.
    const isEntryOnly = isUnsaved(entry) || isHandedOver(entry);
    const listing = takenNames(entry);
    // A file that is out of reach explains a failed listing best.
    const [found] = await Promise.all([isEntryOnly || inspect(entry), listing.catch(() => {})]);
    const content = isEntryOnly ? null : requireIntact(found);
    const taken = await listing;
    if (nameKey(fileName) !== nameKey(entry.fileName) && taken.has(nameKey(fileName)))
        throw new AppError('nameTaken');
    if (!isEntryOnly) return renameFile(entry, content, fileName, taken);
    if (await history.change(id, { fileName })) return;
    await history.change(id, { fileName: entry.fileName });
    throw new AppError('storageFailed');
}

export async function rename(id, typed) {
    const { fileName: oldName, format, bytes } = history.find(id);
    // A name that was left as it is need not pass the rules for typed ones.
    const fileName = `${typed}.${format}` === oldName ? oldName : renamedFile(typed, format);
    if (fileName === oldName) return;
    try {
        await locked(() => renameEntry(id, fileName));
    } catch (error) {
        throw await explain(error, 'renameFailed', bytes);
    }
}
