// Finding a lost folder: one action, behind "Choose again" and Reconnect on every screen.
import { AppError, orElse } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { locations } from '../locations';
import { folderOf, inGroups, isSameFolder, locate } from './files';

// `found` takes the place of `lost` wherever that was set, and takes the rows whose files it holds.
// Resolves to what changed, or to null if the two are one folder.
export async function takeOver(lost, found, { mustHoldFiles } = {}) {
    if (lost.folderUri === found.folderUri) return null;
    const { folderUri } = found;
    const saved = history.list().filter((entry) => !isUnsaved(entry) && isSameFolder(entry, lost));
    const findings = await inGroups(saved, (entry) => locate({ ...entry, folderUri }, { list: () => [] }));
    const held = saved.filter((entry, index) => !findings[index].problem);
    if (mustHoldFiles && held.length === 0)
        throw new AppError('folderWrong', { detail: locations.labelOf(found) });

    const { current, byDefault } = locations.get();
    const waiting = history.list().filter(({ meantFor }) => meantFor && isSameFolder(meantFor, lost));
    locations.replace(lost, folderUri);
    const { folderName } = locations.describe(found);
    await history.changeEach(
        new Map([
            ...held.map(({ id, fileName }) => [
                id,
                { folderUri, folderName, fileUri: folderOf(found).uriOf(fileName), fileExists: true },
            ]),
            ...waiting.map(({ id, meantFor }) => [id, { meantFor: { ...meantFor, folderUri } }]),
        ]),
    );
    return {
        lost: locations.labelOf(lost),
        found: locations.labelOf(found),
        wasDefault: isSameFolder(byDefault, lost),
        wasCurrent: isSameFolder(current, lost),
        fileCount: held.length,
    };
}

// Resolves to `{ found, change }`, which are null if the user cancelled.
export async function findFolder(lost, options) {
    if ((await locations.status(lost)) === 'blocked') throw new AppError('accessBlocked');
    const found = await locations.connect(lost);
    return { found, change: found && (await takeOver(lost, found, options)) };
}

// From a History row, where a folder that holds none of the files was picked by mistake.
export async function findFolderOf(entry) {
    const { location, folderUri } = entry;
    const { askToRead } = folderOf(entry);
    if (!askToRead) return findFolder({ location, folderUri }, { mustHoldFiles: true });
    await askToRead().catch(orElse());
    if ((await locate(entry)).problem === 'folderUnavailable') throw new AppError('accessBlocked');
    return { found: { location, folderUri }, change: null };
}
