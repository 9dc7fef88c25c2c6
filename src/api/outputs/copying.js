// "Save a copy". An output and its copies are twins, and a folder gets no second one.
import { newId } from '../../device/ids';
import { AppError } from '../../utilities/errors';
import { isDownload, isUnsaved } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { settle } from './attempts';
import { inspectAll } from './checking';
import { folderOf, isSameFolder, locked, requireIntact } from './files';
import { openRoute } from './routes';
import { save } from './saving';
import { removeEntries } from './staging';

const DETAILS = [
    'fileName',
    'width',
    'height',
    'format',
    'quality',
    'sourceName',
    'sourceBytes',
    'presetName',
];

const originalId = (entry) => entry.copyOf ?? entry.id;

// Resolves to `{ saved }` or `{ already }`: the id of the entry in that folder.
async function copyOne(entry, route) {
    if (route.failure) throw route.failure;
    const { destination } = route;
    const listTwins = () => history.list().filter((other) => originalId(other) === originalId(entry));
    // A copy to this folder that was interrupted.
    const waiting = listTwins().find(
        (twin) => isUnsaved(twin) && isSameFolder(locations.meantFor(twin), destination),
    );
    if (waiting) await settle(waiting.id);

    const twins = await inspectAll(listTwins(), { mayFetch: true });
    const here = twins.filter((twin) => !isUnsaved(twin.entry) && isSameFolder(twin.entry, destination));
    // The app cannot tell whether a download arrived, so Save downloads it again.
    const download = here.find((twin) => isDownload(twin.entry) && !twin.problem);
    if (download) {
        await folderOf(destination).put(download.content, download.entry);
        return { saved: download.entry.id };
    }
    const present = here.find(({ problem, isCopy }) => !problem && !isCopy);
    if (present) return { already: present.entry.id };
    // A file that cannot be looked at may well be there.
    if (here.some(({ problem }) => problem === 'folderUnavailable')) throw new AppError('folderUnavailable');

    const source =
        twins.find(({ problem, content }) => content && !problem) ??
        twins.find((twin) => twin.entry.id === entry.id);
    const details = {
        ...Object.fromEntries(DETAILS.map((name) => [name, entry[name]])),
        copyOf: originalId(entry),
    };
    const id = waiting?.id ?? newId();
    const failure = await save(route, id, !waiting && { content: requireIntact(source), details });
    if (!failure) return { saved: id };
    // The original is safe, so a failed copy waits only if it may have reached the folder.
    if (!waiting && failure.kind !== 'stalled') await removeEntries([history.find(id)]);
    throw failure;
}

export async function copy(ids, destination) {
    const route = await openRoute(destination, { mayFallBack: false });
    const outcome = { saved: [], already: [], failures: [] };
    for (const { id, bytes } of ids.map(history.find).filter(Boolean)) {
        try {
            const { saved, already } = await locked(() =>
                history.find(id) ? copyOne(history.find(id), route) : {},
            );
            if (saved) outcome.saved.push(history.find(saved));
            if (already) outcome.already.push(history.find(already));
        } catch (error) {
            outcome.failures.push({ error: await diagnose(error, 'saveFailed', bytes) });
        }
    }
    return outcome;
}
