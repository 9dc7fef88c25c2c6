import { AppError, orElse, toAppError } from '../../utilities/errors';
import { freeName, nameKey, renamedFile } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { hasArrived, record, settle } from './attempts';
import { inspect } from './checking';
import { folderOf, locked, requireIntact } from './files';
import { isReserved, listNameKeys } from './names';

// Stores the change, or takes it back and throws: a rename that History forgot would lose track of its file.
async function changeForGood(entry, field, value) {
    if (await history.change(entry.id, { [field]: value })) return;
    await history.change(entry.id, { [field]: entry[field] });
    throw new AppError('renameNotStored');
}

// Where a folder cannot rename, the file is copied, and the old one goes once that is verified and recorded.
async function moveFile(id, fileName) {
    const content = requireIntact(await inspect(history.find(id)));
    const entry = history.find(id);
    const folder = folderOf(entry);
    if (await folder.find({ fileName })) throw new AppError('nameTaken');
    const attempt = { location: entry.location, folderUri: entry.folderUri, fileName };
    await changeForGood(entry, 'attempt', attempt);
    try {
        if (folder.rename) await folder.rename(entry.fileName, fileName);
        else await folder.put(content, { ...entry, fileName });
        if (!folder.rename && !(await hasArrived(entry, attempt))) throw new AppError('renameFailed');
    } catch (error) {
        // The attempt stays while the folder cannot tell, and a later check settles it.
        if (error.kind === 'stalled') throw new AppError('renameStalled');
        if (error.kind === 'nameTaken' || !(await hasArrived(entry, attempt))) {
            await history.change(id, { attempt: undefined });
            throw error;
        }
    }
    const isStored = await record(id, attempt);
    if (folder.rename) return;
    const isOldGone = isStored && (await folder.remove(entry.fileName).then(() => true, orElse(false)));
    if (!isOldGone) throw new AppError('renameLeftOld', { detail: entry.fileName });
}

// Storage that ignores letter case sees one name, so the file goes by way of another.
async function changeLetterCase(id, fileName, interim) {
    if ((await folderOf(history.find(id)).names()).includes(fileName)) throw new AppError('nameTaken');
    await moveFile(id, interim);
    await moveFile(id, fileName).catch((error) => {
        const cause = toAppError(error, 'renameFailed');
        throw history.find(id).fileName === fileName
            ? cause
            : new AppError('renameStopped', { cause, detail: interim });
    });
}

async function renameEntry(id, fileName) {
    if (!isUnsaved(history.find(id))) await settle(id);
    const entry = history.find(id);
    const destination = isUnsaved(entry) ? locations.meantFor(entry) : entry;
    // A waiting output's folder may be out of reach. Its save then finds a free name.
    const isListable = !isUnsaved(entry) || (await locations.status(destination)) === 'ready';
    const listed = isListable ? await listNameKeys(destination) : new Set();
    const isTaken = (name) => listed.has(nameKey(name)) || isReserved(name, destination, id);
    const isCaseOnly = nameKey(fileName) === nameKey(entry.fileName);
    if (!isCaseOnly && isTaken(fileName)) throw new AppError('nameTaken');

    if (isUnsaved(entry) || folderOf(entry).keepsOwnNames) await changeForGood(entry, 'fileName', fileName);
    else if (isCaseOnly) await changeLetterCase(id, fileName, freeName({ ...entry, fileName }, isTaken));
    else await moveFile(id, fileName);
}

export async function rename(id, typed) {
    const { fileName: oldName, format, bytes } = history.find(id);
    // A name that was left as it is need not pass the rules for typed ones.
    const fileName = `${typed}.${format}` === oldName ? oldName : renamedFile(typed, format);
    if (fileName === oldName) return;
    try {
        await locked(() => renameEntry(id, fileName));
    } catch (error) {
        throw await diagnose(error, 'renameFailed', bytes);
    }
}
