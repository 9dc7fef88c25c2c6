// A plan says what will happen, for a dialog to show. Running it deletes no file that it does not name.
import { AppError, toAppError } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { locations } from '../locations';
import { inspectAll } from './checking';
import { folderOf, inGroups, isSameFile, locate, locked, requireIntact } from './files';
import { removeEntries } from './staging';
import { repair } from './writes';

// A download may never have arrived, and a picture may have been deleted from Photos.
async function findOnlyCopies(entries) {
    const unseen = entries.filter((entry) => entry.keptAs && (!entry.assetId || !entry.fileExists));
    const kept = new Set(unseen.length > 0 ? await locations.receivingFolder()?.copies.names() : []);
    return [
        ...entries.filter((entry) => isUnsaved(entry) && entry.fileExists),
        ...unseen.filter((entry) => kept.has(entry.keptAs)),
    ];
}

export async function planDelete(ids, { alsoFiles }) {
    // An output that looks unsaved may have reached its folder.
    await repair();
    const chosen = () => ids.map(history.find).filter(Boolean);
    const saved = alsoFiles
        ? chosen().filter(
              (entry) => entry.fileExists && !isUnsaved(entry) && (entry.assetId || !entry.keptAs),
          )
        : [];
    // Without access the pictures count as out of reach.
    if (saved.some((entry) => entry.assetId))
        await locations
            .receivingFolder()
            ?.askToSee()
            .catch(() => {});
    const findings = await inspectAll(saved);
    const those = (matches) => findings.filter(matches).map(({ entry }) => entry);
    return {
        entries: chosen(),
        files: those(({ problem, isCopy }) => !problem && !isCopy),
        changed: those(({ problem, isCopy }) => problem === 'fileChanged' && !isCopy),
        unreachable: those(({ problem, isCopy }) => problem === 'folderUnavailable' || isCopy),
        onlyCopies: await findOnlyCopies(chosen()),
    };
}

// Whether the file that the dialog named is still there. Throws if it is no longer that file.
async function isStillThere(planned) {
    const entry = history.find(planned.id);
    if (!entry) return false;
    if (!isSameFile(entry, planned) || entry.assetId !== planned.assetId) throw new AppError('fileChanged');
    const found = await locate(entry);
    if (found.isCopy) throw new AppError('photosKept');
    return found.problem !== 'fileMissing' && Boolean(requireIntact(found));
}

// An entry whose file could not be deleted stays. Resolves to those failures.
export const runPlan = ({ entries, files }) =>
    locked(async () => {
        const failures = [];
        const fail = ({ id, fileName }, error, kind) =>
            failures.push({ id, name: fileName, error: toAppError(error, kind) });
        const sent = [];
        await inGroups(files, async (entry) => {
            try {
                if (!(await isStillThere(entry))) return;
                if (entry.assetId) sent.push(entry);
                else await folderOf(entry).remove(entry.fileName);
            } catch (error) {
                fail(entry, error, 'deleteFailed');
            }
        });
        if (sent.length > 0) {
            const removing = folderOf(sent[0]).removeSent(sent.map((entry) => entry.assetId));
            await removing.catch((error) => sent.forEach((entry) => fail(entry, error, 'photosKept')));
        }
        const staying = new Set(failures.map(({ id }) => id));
        const going = entries.filter(({ id }) => !staying.has(id)).map(({ id }) => history.find(id));
        await removeEntries(going.filter(Boolean), { isUnwanted: true });
        return failures;
    });

export async function planClear() {
    await history.loaded();
    return planDelete(
        history.get().entries.map(({ id }) => id),
        { alsoFiles: false },
    );
}

export async function clear(plan) {
    if (!history.get().isWhole)
        await history.removeUnread().catch((error) => Promise.reject(toAppError(error, 'storageFailed')));
    return runPlan(plan);
}
