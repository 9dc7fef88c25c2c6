// App storage: where an output waits until a folder has it, and what is removed from there.
import { fingerprint } from '../../device/content';
import { newId } from '../../device/ids';
import { freeName } from '../../utilities/fileNames';
import { isUnsaved, UNSAVED } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { inspectWhole } from '../inspecting';
import { locations } from '../locations';
import { hasSameBytes, inGroups, locate, stagedContent, stagingFor, stagingRoot } from './files';
import { namesWaitingFor } from './names';
import { releaseStaged, settle } from './writes';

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

// Puts an output in app storage and lists it as not saved yet. Resolves to its entry's id. A temporary
// file is used up; one whose `details` give a digest belongs to another entry, and is copied.
export async function stage(content, details, meantFor) {
    const id = newId();
    const staging = stagingFor(id);
    const fileName = freeName(details.fileName, namesWaitingFor(meantFor));
    try {
        const print = details.digest ? {} : await fingerprint(content);
        await (details.digest ? staging.put : staging.take)(content, fileName);
        if (details.digest && !(await hasSameBytes(await staging.open(fileName), details)))
            throw new Error('The copy differs');
        listAsUnsaved(id, { ...details, ...print, fileName, meantFor });
        return id;
    } catch (error) {
        const failure = await explain(error, 'saveFailed', details.bytes);
        await releaseStaged(id);
        throw failure;
    }
}

// Takes entries out of History, and then their files out of app storage. The caller holds the lock.
// With `isUnwanted`, a whole file that one of their open writes turns up later is not listed either.
export async function removeEntries(entries, { isUnwanted }) {
    for (const { id } of entries.filter((entry) => entry.writes && isUnwanted)) await settle(id);
    const fieldsOf = ({ id }) => {
        const writes = history
            .record(id)
            ?.writes?.map((write) => Object.assign(write, isUnwanted && { mayList: false }));
        return [id, { isRemoved: true, writes }];
    };
    if (!(await history.changeEach(new Map(entries.map(fieldsOf))))) return;
    const copies = entries.some((entry) => entry.keptAs) && locations.receivingFolder()?.copies;
    const kept = new Set(copies ? await copies.names().catch(() => []) : []);
    const holding = entries.filter((entry) => isUnsaved(entry) || entry.writes || kept.has(entry.keptAs));
    // Whatever stays goes at the next start.
    await inGroups(holding, ({ id, keptAs }) =>
        Promise.allSettled([releaseStaged(id), kept.has(keptAs) && copies.remove(keptAs)]),
    );
}

async function hasSavedTwin({ digest }) {
    const twins = history
        .get()
        .entries.filter((entry) => entry.digest === digest && entry.fileExists && !isUnsaved(entry));
    return (await inGroups(twins, locate)).some(({ problem }) => !problem);
}

// An output that was staged but never recorded. Its source is no longer known.
async function listOrphan(id) {
    const content = await stagedContent(id);
    // One that was cut short goes; one that could not be read is tried again next time.
    const header =
        content &&
        (await inspectWhole(content).catch((error) =>
            ['damaged', 'unsupported'].includes(error.kind) ? null : Promise.reject(error),
        ));
    const print = header && (await fingerprint(content));
    if (!header || (history.get().isWhole && (await hasSavedTwin(print)))) return releaseStaged(id);
    const [fileName] = await stagingFor(id).names();
    const { type: format, width, height } = header;
    const source = { sourceName: fileName, sourceBytes: print.bytes, presetName: null, quality: 100 };
    listAsUnsaved(id, { fileName, format, width, height, ...source, ...print });
}

// At start-up, with the lock held.
export async function sortOutStaged() {
    for (const id of await stagingRoot.names()) {
        if (!history.record(id)) await listOrphan(id).catch(() => {});
        else if (await history.store()) await releaseStaged(id);
    }
    await history.store();
}
