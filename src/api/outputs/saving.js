// Getting staged outputs into a folder, or into Pictures when that folder fails.
import { AppError } from '../../utilities/errors';
import { freeName, nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { hurryingWhen } from '../timeLimit';
import { folderOf, locate, locked, requireIntact } from './files';
import { dropCopies, handOver } from './handOver';
import { namesIn, namesWaitingFor } from './names';
import { stage } from './staging';
import { adopt, carryOut, recordWrite, releaseStaged, settle } from './writes';

const MAX_NAME_ATTEMPTS = 100;

async function writeAs(entry, content, where, fileName) {
    const folder = folderOf(where);
    const write = { ...where, fileName, startedAt: Date.now(), mayRemove: true, mayList: true };
    await recordWrite(entry.id, write);
    const found = await carryOut(entry.id, write, async () =>
        folder.send
            ? handOver(entry, content, folder, fileName)
            : { folderUri: (await folder.put(content, fileName)) ?? folder.uri },
    );
    await adopt(entry.id, write, found);
    await releaseStaged(entry.id);
}

// A writer lists its folder once, so a full folder costs no more per file than an empty one.
function writerFor(where) {
    const folder = folderOf(where);
    let listed;
    return async (entry, content) => {
        listed ??= await namesIn(folder);
        const waiting = namesWaitingFor(where, entry.id);
        const taken = { has: (key) => listed.has(key) || waiting.has(key) };
        for (let attempt = 0; attempt < MAX_NAME_ATTEMPTS; attempt++) {
            const fileName = freeName(entry.fileName, taken);
            listed.add(nameKey(fileName));
            // The listing may be minutes old.
            if (await folder.open?.(fileName)) continue;
            try {
                return await writeAs(entry, content, where, fileName);
            } catch (error) {
                if (error.kind === 'nameTaken') continue;
                if (error.kind !== 'stalled') listed.delete(nameKey(fileName));
                throw error;
            }
        }
        throw new AppError('saveFailed');
    };
}

// Resolves, once `where` has been asked for, to `deliver(id)`, whose caller holds the lock. Each
// location is asked for once, however many files follow. A failure is recorded on the entry and returned.
export async function openDelivery(where, { mayFallBack, isCancelled = () => false }) {
    const chosen = await locations.open(where);
    const canFallBack = mayFallBack && where.location !== 'pictures';
    const writers = {};
    const writerIn = (location) =>
        (writers[location] ??= locations
            .open(locations.whereOf(location), { isFallback: true })
            .then((ready) => ready && writerFor(ready)));
    let writeToChosen = chosen && writerFor(chosen);
    let trouble = 'folderLost';

    async function writeInstead(location, noticeKind, entry, content) {
        const write = await writerIn(location);
        if (!write) throw new AppError('permissionDenied');
        await write(entry, content);
        locations.showNotice(noticeKind, chosen ?? where);
    }

    async function write(entry, content) {
        try {
            if (!writeToChosen)
                throw new AppError(where.location === 'pictures' ? 'permissionDenied' : 'folderUnavailable');
            await writeToChosen(entry, content);
            if (!writers.documents) locations.endNotice(chosen);
        } catch (error) {
            const failure = await explain(error, 'saveFailed', entry.bytes);
            if (failure.kind === 'photosRejected' && mayFallBack)
                return writeInstead('documents', failure.kind, entry, content);
            if (!canFallBack || failure.kind === 'noSpace' || (failure.kind === 'stalled' && isCancelled()))
                throw failure;
            if (writeToChosen && (await locations.status(chosen)) === 'ready') trouble = 'folderRefused';
            writeToChosen = null;
            await writeInstead('pictures', trouble, entry, content);
        }
    }

    // Prompts come now, while the user's tap still counts; a browser allows them only then.
    if (!chosen && canFallBack) await writerIn('pictures');

    return async (id) => {
        const entry = history.find(id);
        if (!entry || !isUnsaved(entry)) return null;
        try {
            await write(entry, requireIntact(await locate(entry)));
            return null;
        } catch (error) {
            const failure = await explain(error, 'saveFailed', entry.bytes);
            await history.change(id, { saveError: failure.kind, meantFor: chosen ?? where });
            return failure;
        }
    };
}

// For one run. `save` resolves to the new entry's id, and throws only if the output was not even kept.
export async function openSaver(isCancelled = () => false) {
    const deliver = await openDelivery(locations.get().current, { mayFallBack: true, isCancelled });
    // Read again, since the user may have answered a prompt with another folder.
    const meantFor = locations.get().current;
    return {
        save: (content, details) =>
            locked(() =>
                hurryingWhen(isCancelled, async () => {
                    const id = await stage(content, details, meantFor);
                    await deliver(id);
                    return id;
                }),
            ),
    };
}

// Each goes to the folder it was meant for, or all to `elsewhere`.
export async function retry(ids, elsewhere) {
    if (elsewhere) locations.remember(elsewhere);
    const outcome = { saved: [], already: [], failures: [] };
    const deliveries = new Map();
    const waiting = [];
    for (const entry of ids.map(history.find).filter((found) => found && isUnsaved(found))) {
        const where = elsewhere ?? entry.meantFor ?? locations.get().current;
        // A copy that fell back would only land beside its original.
        const mayFallBack = !entry.copyOf;
        const key = [where.location, where.folderUri, mayFallBack].join();
        if (!deliveries.has(key)) deliveries.set(key, await openDelivery(where, { mayFallBack }));
        waiting.push([entry, deliveries.get(key)]);
    }
    for (const [{ id, fileName }, deliver] of waiting) {
        // An interrupted save may turn out to be whole, now that its folder can be reached.
        const error = await locked(() => settle(id).then(() => deliver(id)));
        if (error) outcome.failures.push({ name: fileName, error });
        else if (history.find(id)) outcome.saved.push(history.find(id));
    }
    await dropCopies(ids).catch(() => {});
    return outcome;
}
