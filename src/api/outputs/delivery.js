// Getting staged outputs into a folder, or into Pictures when that folder fails.
import { AppError } from '../../utilities/errors';
import { freeName, nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { folderOf, locate, requireIntact } from './files';
import { handOver } from './handOver';
import { namesIn, namesWaitingFor } from './names';
import { adopt, awaitStalled, carryOut, recordWrite, releaseStaged } from './writes';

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
        await awaitStalled(entry.id, folder);
        if (!isUnsaved(history.find(entry.id))) return;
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

// Resolves, once `where` has been asked for, to `deliver(id, content)`, whose caller holds the lock. Each
// location is asked for once, however many files follow. A failure is recorded on the entry and returned.
export async function openDelivery(where, { mayFallBack, isCancelled = () => false }) {
    const chosen = await locations.open(where);
    const isPictures = where.location === 'pictures';
    const canFallBack = mayFallBack && !isPictures;
    const outOfReach = new AppError(isPictures ? 'permissionDenied' : 'folderUnavailable');
    const writers = { chosen: chosen && writerFor(chosen) };
    const writerIn = (location) =>
        (writers[location] ??= locations
            .open(locations.whereOf(location), { isFallback: true })
            .then((ready) => ready && writerFor(ready)));
    // Why the chosen folder is not tried again. Each try could leave another half file there.
    let refusal = chosen ? null : outOfReach;

    // Resolves to the failure, if any.
    async function tryChosen(entry, content) {
        try {
            await writers.chosen(entry, content);
            // A notice that this very run raised stays.
            if (!writers.documents) locations.endNotice(chosen);
            return null;
        } catch (error) {
            const failure = await explain(error, 'saveFailed', entry.bytes);
            if (['noSpace', 'photosRejected'].includes(failure.kind)) return failure;
            if (failure.kind !== 'stalled' && (await locations.status(chosen)) !== 'ready')
                refusal = outOfReach;
            else if (failure.kind === 'stalled' || canFallBack) refusal = failure;
            return refusal ?? failure;
        }
    }

    // The location to use after `failure`, and the kind of notice that says so.
    function fallbackAfter({ kind }) {
        if (kind === 'photosRejected' && mayFallBack) return ['documents', kind];
        if (!canFallBack || kind === 'noSpace' || (kind === 'stalled' && isCancelled())) return [];
        return ['pictures', kind === 'folderUnavailable' ? 'folderLost' : 'folderRefused'];
    }

    async function write(entry, content) {
        const failure = refusal ?? (await tryChosen(entry, content));
        if (!failure) return;
        const [location, noticeKind] = fallbackAfter(failure);
        if (!location) throw failure;
        const writeInstead = await writerIn(location);
        if (!writeInstead) throw new AppError('permissionDenied');
        await writeInstead(entry, content);
        locations.showNotice(noticeKind, chosen ?? where);
    }

    // Prompts come now, while the user's tap still counts; a browser allows them only then.
    if (!chosen && canFallBack) await writerIn('pictures');

    // With no `content`, the staged file is looked up and checked first.
    return async (id, content) => {
        const entry = history.find(id);
        if (!entry || !isUnsaved(entry)) return null;
        try {
            await write(entry, content ?? requireIntact(await locate(entry)));
            return null;
        } catch (error) {
            const failure = await explain(error, 'saveFailed', entry.bytes);
            await history.change(id, { saveError: failure.kind, meantFor: chosen ?? where });
            return failure;
        }
    };
}
