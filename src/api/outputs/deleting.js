// A plan says what will happen, for a dialog to show. It is made from the disk, never from what a check
// remembered, and running it deletes no file that it does not name.
import { AppError, orElse, toAppError } from '../../utilities/errors';
import { isDownload, isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { inspectAll } from './checking';
import { folderOf, inGroups, locate, locked, requireIntact } from './files';
import { heldInApp, removeEntries } from './staging';

export async function planDelete(ids, { alsoFiles }) {
    const entries = ids.map(history.find).filter(Boolean);
    const saved = entries.filter((entry) => !isUnsaved(entry));
    // Without Photos access its pictures count as out of reach.
    const inPhotos = alsoFiles && saved.find((entry) => entry.folderUri && folderOf(entry).askToRead);
    if (inPhotos) await folderOf(inPhotos).askToRead().catch(orElse());

    const findings = await inspectAll(alsoFiles ? saved : await heldInApp(saved).catch(orElse(saved)));
    const those = (matches) => findings.filter(matches).map(({ entry }) => entry);
    const files = (matches) => those((found) => alsoFiles && !isDownload(found.entry) && matches(found));
    return {
        entries,
        files: files(({ problem, content, isCopy }) => !problem && content && !isCopy),
        changed: files(({ problem }) => problem === 'fileChanged'),
        offloaded: files(({ isOffloaded }) => isOffloaded),
        unreachable: files(({ problem, isCopy }) => problem === 'folderUnavailable' || (isCopy && !problem)),
        // A download may never have arrived, and a picture may have been deleted from Photos.
        onlyCopies: [
            ...entries.filter(isUnsaved),
            ...those(
                ({ entry, problem, isCopy }) => isCopy && (isDownload(entry) || problem === 'fileMissing'),
            ),
        ],
    };
}

// Resolves to the failures, as `{ id, name, error }`.
async function deleteFiles(files) {
    const failures = [];
    const fail = ({ id, fileName }, error, kind) =>
        failures.push({ id, name: fileName, error: toAppError(error, kind) });
    const together = [];
    await inGroups(files, async (file) => {
        try {
            // Read again, since it may have been edited while the dialog was open.
            const found = await locate(file);
            if (found.problem === 'fileMissing') return;
            if (found.isCopy) throw new AppError('photosKept');
            requireIntact(found);
            if (folderOf(file).removeTogether) together.push(file);
            else await folderOf(file).remove(file.fileName);
        } catch (error) {
            fail(file, error, 'deleteFailed');
        }
    });
    if (together.length > 0) {
        const removing = folderOf(together[0]).removeTogether(together);
        await removing.catch((error) => together.forEach((file) => fail(file, error, 'photosKept')));
    }
    return failures;
}

// An entry whose file could not be deleted stays. Resolves to those failures.
export const runPlan = ({ entries, files }) =>
    locked(async () => {
        const failures = await deleteFiles(files);
        const staying = new Set(failures.map(({ id }) => id));
        const going = entries.filter(({ id }) => !staying.has(id)).map(({ id }) => history.find(id));
        if (!(await removeEntries(going.filter(Boolean)))) throw new AppError('removalNotStored');
        return failures;
    });

export async function planClear() {
    await history.loaded();
    return planDelete(
        history.list().map(({ id }) => id),
        { alsoFiles: false },
    );
}

export async function clear(plan) {
    const failures = await runPlan(plan);
    if (!history.get().isWhole)
        await history.removeUnread().catch((error) => Promise.reject(toAppError(error, 'removalNotStored')));
    return failures;
}
