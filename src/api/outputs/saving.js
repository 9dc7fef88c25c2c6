import { AppError, orElse } from '../../utilities/errors';
import { freeName, nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { hasArrived, record, settle } from './attempts';
import { examine, folderOf, requireIntact } from './files';
import { isReserved, listNameKeys } from './names';
import { openRoute } from './routes';
import { stage } from './staging';

// Android hides other apps' pictures, so each of their names shows only when it is tried.
const MAX_TRIES = 100;

// Saves a new `output` (`{ content, details }`) under the entry `id`, or with none, the entry that waits.
// Resolves to null, or to the failure for which it waits in the app. Throws if it could not even be
// staged. The caller holds the lock.
export async function save(route, id, output) {
    // Stage
    const content = output
        ? await stage(id, output, route.wanted)
        : requireIntact(await examine(history.find(id)));
    const entry = history.find(id);

    for (let tries = 0; tries < MAX_TRIES && !route.failure; tries++) {
        const { destination } = route;
        const folder = folderOf(destination);
        let attempt = null;
        try {
            // Name. The listing may be minutes old, so the folder is asked for this one name again.
            const nameKeys = (route.nameKeys ??= await listNameKeys(destination));
            const fileName = freeName(
                entry,
                (name) => nameKeys.has(nameKey(name)) || isReserved(name, destination, id),
            );
            nameKeys.add(nameKey(fileName));
            if (await folder.find({ fileName })) continue;
            attempt = { ...destination, fileName };
            await history.change(id, { attempt });

            // Write
            attempt = { ...attempt, ...(await folder.put(content, { ...entry, fileName })) };

            // Verify
            if (!(await hasArrived(entry, attempt))) throw new AppError('saveFailed');

            // Record
            await record(id, attempt);
            return null;
        } catch (error) {
            const failure = await diagnose(error, 'saveFailed', entry.bytes);
            if (!(await recover(route, id, attempt, failure)))
                return isUnsaved(history.find(id)) ? failure : null;
        }
    }
    return route.failure ?? new AppError('saveFailed');
}

// Clears up after a failed try, and resolves to whether another is worth it.
async function recover(route, id, attempt, failure) {
    if (failure.kind === 'nameTaken') {
        await history.change(id, { attempt: undefined });
        return true;
    }
    if (failure.kind === 'stalled') {
        route.failure = failure;
        return false;
    }
    // The whole file may be there after all.
    await settle(id, attempt).catch(orElse());
    route.nameKeys = null;
    const isLost =
        isUnsaved(history.find(id)) &&
        !['ready', 'unknown'].includes(await locations.status(route.destination));
    if (isLost) Object.assign(route, await openRoute(route.wanted, route));
    return isLost;
}

// A save to the folder that the output is meant for. Its failure is the cause that the row shows.
export async function saveAsMeant(route, id, output) {
    const failure = await save(route, id, output);
    if (failure) await history.change(id, { saveError: failure.kind });
    return failure;
}
