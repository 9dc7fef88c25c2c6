// App storage: where an output waits until a folder has it, and what is removed from there.
import { fingerprint } from '../../device/content';
import { privateFolder } from '../../device/folders/privateFolder';
import { keptCopies } from '../../device/locations';
import { orElse } from '../../utilities/errors';
import { freeName } from '../../utilities/fileNames';
import { isUnsaved, UNSAVED } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { inspectWhole } from '../inspecting';
import { folderOf, inGroups, stagedContent, stagingFor } from './files';
import { isReserved } from './names';

function addUnsaved(id, details) {
    const staging = stagingFor(id);
    return history.add({
        ...details,
        id,
        createdAt: new Date().toISOString(),
        location: UNSAVED,
        folderName: null,
        folderUri: staging.uri,
        fileUri: staging.uriOf(details.fileName),
        fileExists: true,
    });
}

// Lists an output as not saved yet, puts it in app storage, and resolves to its content there.
// A rendered file is moved. A copy's content is another entry's file, and stays.
export async function stage(id, { content, details }, meantFor) {
    const fileName = freeName(details, (name) => isReserved(name, meantFor));
    try {
        // First, so that a staged output always knows where it was meant to go.
        await addUnsaved(id, { ...details, ...(await fingerprint(content)), fileName, meantFor });
        return await stagingFor(id)[details.copyOf ? 'put' : 'take'](content, fileName);
    } catch (error) {
        const failure = await diagnose(error, 'saveFailed', history.find(id)?.bytes);
        await history.remove([id]);
        throw failure;
    }
}

// Those entries that have a file in app storage: staged, or kept as a copy of what went to Photos or Downloads.
export async function heldInApp(entries) {
    const kept = new Set(await keptCopies.names());
    return entries.filter((entry) => isUnsaved(entry) || kept.has(entry.keptAs));
}

// Takes entries out of History and their files out of app storage. Resolves to whether History was stored.
// The caller holds the lock.
export async function removeEntries(entries) {
    const isStored = await history.remove(entries.map(({ id }) => id));
    await inGroups(await heldInApp(entries).catch(orElse([])), (entry) =>
        (isUnsaved(entry) ? stagingFor(entry.id).removeAll() : keptCopies.remove(entry.keptAs)).catch(
            orElse(),
        ),
    );
    // On a full phone, that may have made the room to store it.
    return isStored || history.store();
}

// A staged output whose entry is lost or unreadable. Its source is no longer known.
async function listOrphan(id) {
    const content = await stagedContent(id);
    if (!content || history.wasRemoved(id)) return stagingFor(id).removeAll();
    const { type: format, width, height } = await inspectWhole(content);
    const print = await fingerprint(content);
    const [fileName] = await stagingFor(id).names();
    const source = { sourceName: fileName, sourceBytes: print.bytes, presetName: null, quality: 100 };
    await addUnsaved(id, { fileName, format, width, height, ...source, ...print });
}

// At start-up: every staged file gets an entry, and every unsaved entry has its file.
export async function matchStagedFiles() {
    for (const { id } of history.list().filter(isUnsaved)) {
        // The app was killed before it could stage the file, or after deleting it.
        if (!(await stagedContent(id))) await history.remove([id]);
    }
    for (const id of await privateFolder('unsaved').names()) {
        if (!history.find(id)) await listOrphan(id).catch(orElse());
    }
}

// At start-up: removes what no entry needs, which only a whole and stored History can tell.
export async function removeUnneeded() {
    if (!history.get().isWhole || !(await history.store())) return;
    for (const entry of (await privateFolder('unsaved').names()).map(history.find)) {
        if (entry && !isUnsaved(entry)) await stagingFor(entry.id).removeAll();
    }
    const keeping = (await heldInApp(history.list())).filter((entry) => !isUnsaved(entry));
    const needed = new Set(keeping.map((entry) => entry.keptAs));
    const readBack = keeping.length > 0 && (await folderOf(keeping[0]).readBackAll?.(keeping));
    for (const entry of readBack || []) needed.delete(entry.keptAs);
    await inGroups(
        (await keptCopies.names()).filter((name) => !needed.has(name)),
        keptCopies.remove,
    );
}
