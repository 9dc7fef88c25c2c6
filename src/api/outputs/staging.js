// App storage: where an output waits until a folder has it, and what is removed from there.
import { fingerprint } from '../../device/content';
import { newId } from '../../device/ids';
import { AppError } from '../../utilities/errors';
import { freeName } from '../../utilities/fileNames';
import { isUnsaved, UNSAVED } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { inspectWhole } from '../inspecting';
import { locations } from '../locations';
import { inGroups, stagedContent, stagingFor, stagingRoot } from './files';
import { namesWaitingFor } from './names';
import { releaseStaged, settle } from './writes';

// More would hold the screen still.
const REMOVED_AT_ONCE = 1000;

function listAsUnsaved(id, details) {
    const staging = stagingFor(id);
    history.add({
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

// Lists an output as not saved yet and puts it in app storage. Resolves to `{ id, staged }`. A temporary
// file is used up; one whose `details` give a digest belongs to another entry, and is copied.
export async function stage(content, details, meantFor) {
    const id = newId();
    const fileName = freeName(details.fileName, namesWaitingFor(meantFor));
    try {
        const print = details.digest ? {} : await fingerprint(content);
        listAsUnsaved(id, { ...details, ...print, fileName, meantFor });
        // First, so that a staged output always knows where it was meant to go.
        await history.store();
        return { id, staged: await stagingFor(id)[details.digest ? 'put' : 'take'](content, fileName) };
    } catch (error) {
        const failure = await explain(error, 'saveFailed', details.bytes);
        await history.change(id, { isRemoved: true });
        await releaseStaged(id);
        throw failure;
    }
}

// Takes entries out of History, and then their files out of app storage. The caller holds the lock.
// With `isUnwanted`, a whole file that one of their open writes turns up later is not listed either.
export async function removeEntries(entries, { isUnwanted }) {
    for (const { id } of entries.filter((entry) => entry.writes && isUnwanted)) await settle(id);

    // Changed in place, since a write that is still running is known by its object.
    const fieldsOf = ({ id }) => {
        const writes = history
            .record(id)
            ?.writes?.map((write) => Object.assign(write, isUnwanted && { mayList: false }));
        return [id, { isRemoved: true, writes }];
    };
    let isStored = true;
    for (let start = 0; start < entries.length; start += REMOVED_AT_ONCE) {
        isStored = await history.changeEach(
            new Map(entries.slice(start, start + REMOVED_AT_ONCE).map(fieldsOf)),
        );
    }
    if (!isStored) return;
    const copies = entries.some((entry) => entry.keptAs) && locations.receivingFolder()?.copies;
    const kept = new Set(copies ? await copies.names().catch(() => []) : []);
    const holding = entries.filter((entry) => isUnsaved(entry) || entry.writes || kept.has(entry.keptAs));
    // Whatever stays goes at the next start.
    await inGroups(holding, ({ id, keptAs }) =>
        Promise.allSettled([releaseStaged(id), kept.has(keptAs) && copies.remove(keptAs)]),
    );
}

// An output whose entry was lost. Its source is no longer known.
async function listOrphan(id) {
    const content = await stagedContent(id);
    try {
        if (!content) throw new AppError('damaged');
        const { type: format, width, height } = await inspectWhole(content);
        const print = await fingerprint(content);
        const [fileName] = await stagingFor(id).names();
        const source = { sourceName: fileName, sourceBytes: print.bytes, presetName: null, quality: 100 };
        listAsUnsaved(id, { fileName, format, width, height, ...source, ...print });
    } catch (error) {
        // Only a file that was cut short goes; one that could not be read is tried again next time.
        if (['damaged', 'unsupported'].includes(error.kind)) await releaseStaged(id);
    }
}

// At start-up, with the lock held.
export async function sortOutStaged() {
    // Such an entry was stored just before the app was killed.
    for (const entry of history.get().entries.filter(isUnsaved)) {
        const isUntried = entry.meantFor && !entry.writes && !entry.saveError;
        if (isUntried && !(await stagedContent(entry.id)))
            await history.change(entry.id, { isRemoved: true });
    }
    for (const id of await stagingRoot.names()) {
        if (!history.record(id)) await listOrphan(id);
        else if (await history.store()) await releaseStaged(id);
    }
    await history.store();
}
