// Every change to an output's file, the lock around those changes, and repair.
//
// An output is staged in app storage, written, verified and recorded, in that order. In the user's
// folders the app deletes only the files of a confirmed plan, the old name during a rename, and its
// own half-written file.
import { createPreview } from '../../device/renderer';
import { shareFile } from '../../device/sharing';
import { AppError } from '../../utilities/errors';
import { mimeOf } from '../../utilities/formats';
import { isUnsaved } from '../../utilities/locations';
import { explain } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { check, inspect, problemOf, unavailable, verify } from './checking';
import { copy } from './copying';
import { clear, planClear, planDelete, runPlan } from './deleting';
import { folderOf, isHandedOver, locked, stagedContent } from './files';
import { dropCopies } from './handOver';
import { rename } from './renaming';
import { openSaver, retry } from './saving';
import { sortOutStaged } from './staging';
import { repair } from './writes';

// Whatever fails here is left as it is, and tried again the next time.
const tidy = () => dropCopies().catch(() => {});

async function contentToShow(entry) {
    if (isUnsaved(entry)) return stagedContent(entry.id);
    if (!entry.folderUri || entry.isReplaced) return null;
    const folder = folderOf(entry);
    if (!folder.send) return folder.open(entry.fileName);
    // An image view can show a picture in Photos by its id.
    return (!entry.isChanged && (await folder.copies.open(entry.keptAs))) || entry.assetId;
}

// "Choose again": `found` takes over wherever `lost` was set, also for outputs that wait for it.
async function replaceFolder(lost, found) {
    locations.replace(lost, found);
    locations.remember(found);
    const waiting = history.get().entries.filter((entry) => locations.isSame(entry.meantFor, lost));
    if (waiting.length > 0)
        await history.changeEach(new Map(waiting.map(({ id }) => [id, { meantFor: found }])));
}

async function regainAccess(entry) {
    const lost = { location: entry.location, folderUri: entry.folderUri };
    if (entry.assetId) {
        await folderOf(entry).askToSee();
        if ((await inspect(entry)).problem === 'folderUnavailable') throw new AppError('accessBlocked');
        return;
    }
    const status = await locations.status(lost);
    if (status === 'blocked') throw new AppError('accessBlocked');
    const found = await locations.connect(lost);
    // A working folder behind Pictures or Documents is replaced only in Settings.
    const isInUse = lost.location === 'custom' || locations.isSame(lost, locations.whereOf(lost.location));
    if (found && isInUse) await replaceFolder(lost, found);
    if ((found || status === 'ask') && (await locations.status(lost)) !== 'ready')
        throw new AppError('folderUnavailable');
}

export const outputs = {
    get: unavailable.get,
    subscribe: unavailable.subscribe,
    problemOf,
    isHandedOver,

    // Loads History and repairs what an interruption left, ahead of any other file work.
    async start() {
        const loading = history.load();
        await locked(() => loading.then(sortOutStaged)).catch(() => {});
        await repair();
        await tidy();
    },
    tidy,
    check,
    verify,

    openSaver,
    // Access that a retry regained may also bring other rows back.
    retry: (ids, elsewhere) => retry(ids, elsewhere).finally(() => unavailable.get().size > 0 && check()),
    copy,
    rename,
    planDelete,
    delete: runPlan,
    planClear,
    clear,
    replaceFolder,
    reconnect: (entry) => regainAccess(entry).finally(check),

    // Resolves to `{ uri, release }` or null.
    async preview(entry, ...size) {
        const content = await contentToShow(entry);
        return content ? createPreview(content, ...size) : null;
    },

    // Resolves to whether it was shared. No lock is held, because a sheet may never report back.
    async share(id) {
        const entry = history.find(id);
        const { content, problem } = await inspect(entry);
        if (!content) throw new AppError(problem);
        return shareFile(content, entry.fileName, mimeOf(entry.format)).catch(async (error) => {
            throw await explain(error, 'shareFailed', entry.bytes);
        });
    },
};
