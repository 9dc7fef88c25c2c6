// "Save a copy". An output and its copies are twins, and a folder gets no second one.
import { AppError } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { openDelivery } from './delivery';
import { folderOf, hasSameBytes, inGroups, isInFolder, locate, locked, originalId } from './files';
import { handOver } from './handOver';
import { removeEntries, stage } from './staging';
import { awaitStalled, settle } from './writes';

const DETAILS = [
    'fileName',
    'width',
    'height',
    'format',
    'quality',
    'bytes',
    'digest',
    'sourceName',
    'sourceBytes',
    'presetName',
];

const twinsOf = (entry) => history.records().filter((other) => originalId(other) === originalId(entry));

// The bytes as the app wrote them, from whichever twin still has them.
async function originalContent(entry, twins) {
    const intact = twins.find(({ problem }) => !problem);
    if (intact) return intact.content;
    const kept = entry.keptAs && (await folderOf(entry).copies.open(entry.keptAs));
    if (kept && (await hasSameBytes(kept, entry))) return kept;
    throw new AppError(twins.find(({ twin }) => twin.id === entry.id).problem);
}

// Resolves to `{ saved }` or `{ already }`: the id of the entry in that folder.
async function copyOne(id, where, deliver) {
    const folder = folderOf(where);
    for (const twin of twinsOf(history.find(id))) {
        await awaitStalled(twin.id, folder);
        await settle(twin.id);
    }
    const entry = history.find(id);
    const listed = twinsOf(entry).filter((twin) => !twin.isRemoved);
    const twins = await inGroups(listed, async (twin) => ({ twin, ...(await locate(twin)) }));
    const here = twins.filter(({ twin }) => isInFolder(twin, folder));
    const present = here.find(({ problem, isCopy }) => !problem && !isCopy);
    if (present) return { already: present.twin.id };
    // A file that cannot be looked at may well be there.
    if (!folder.send && here.some(({ problem }) => problem === 'folderUnavailable'))
        throw new AppError('folderUnavailable');

    const content = await originalContent(entry, twins);
    // A picture that cannot be seen where it was sent is sent again, under the same entry.
    const unseen = folder.send && here.find(({ problem }) => problem !== 'fileChanged')?.twin;
    if (unseen) {
        await history.change(unseen.id, {
            ...(await handOver(unseen, content, folder, unseen.fileName)),
            fileExists: true,
        });
        return { saved: unseen.id };
    }

    const waiting = twins.find(
        ({ twin, problem }) =>
            !problem && isUnsaved(twin) && (twin === entry || locations.isSame(twin.meantFor, where)),
    );
    const details = Object.fromEntries(DETAILS.map((name) => [name, entry[name]]));
    const { id: copyId } =
        waiting?.twin ?? (await stage(content, { ...details, copyOf: originalId(entry) }, where));
    const error = await deliver(copyId);
    if (!error) return { saved: copyId };
    // The original is safe, so a copy that failed need not wait in app storage.
    if (!waiting) await removeEntries([history.find(copyId)], { isUnwanted: false });
    throw error;
}

export async function copy(ids, where) {
    locations.remember(where);
    const deliver = await openDelivery(where, { mayFallBack: false });
    const outcome = { saved: [], already: [], failures: [] };
    for (const { id, fileName, bytes } of ids.map(history.find).filter(Boolean)) {
        try {
            const { saved, already } = await locked(() => copyOne(id, where, deliver));
            outcome[saved ? 'saved' : 'already'].push(history.find(saved ?? already));
        } catch (error) {
            outcome.failures.push({ name: fileName, error: await explain(error, 'saveFailed', bytes) });
        }
    }
    return outcome;
}
