// Every change to an output's file. saving.js has the steps of a save, and is the place to start reading.
//
// In the user's folders the app deletes only the files of a confirmed plan (deleting.js), the old name
// during a rename (renaming.js), and its own half-written file (attempts.js).
import { createPreview } from '../../device/renderer';
import { shareFile } from '../../device/sharing';
import { AppError, orElse } from '../../utilities/errors';
import { mimeOf } from '../../utilities/formats';
import { isUnsaved } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { settle } from './attempts';
import { asNow, check, inspect, news, problemOf, readRows } from './checking';
import { copy } from './copying';
import { clear, planClear, planDelete, runPlan } from './deleting';
import { folderOf, locked, stagedContent } from './files';
import { findFolder, findFolderOf } from './lostFolders';
import { rename } from './renaming';
import { retry } from './retrying';
import { openRoute } from './routes';
import { saveAsMeant } from './saving';
import { matchStagedFiles, removeUnneeded } from './staging';

export const outputs = {
    get: news.get,
    subscribe: news.subscribe,
    problemOf,
    asNow,
    keepsOwnName: (entry) => !isUnsaved(entry) && Boolean(folderOf(entry).keepsOwnNames),

    // Loads History and settles what an interruption left. A step that fails is tried at the next start.
    start() {
        const loading = history.load();
        return locked(async () => {
            await loading;
            for (const { id } of history.list().filter((entry) => entry.attempt))
                await settle(id).catch(orElse());
            await matchStagedFiles().catch(orElse());
            await removeUnneeded().catch(orElse());
        });
    },

    check,
    readRows,
    // For Preview, which fetches an offloaded picture.
    open: async (id) => history.find(id) && inspect(history.find(id), { mayFetch: true }),

    // A run opens one route, and saves each of its outputs by it.
    openRoute: () => openRoute(locations.get().current, { mayFallBack: true }),
    save: (route, id, output) => locked(() => saveAsMeant(route, id, output)),
    // Access that these regain may bring other rows back.
    retry: (ids, elsewhere) => retry(ids, elsewhere).finally(() => void check()),
    findFolder: (lost) => findFolder(lost).finally(check),
    findFolderOf: (entry) => findFolderOf(entry).finally(check),

    copy,
    rename,
    planDelete,
    delete: runPlan,
    planClear,
    clear,

    // Resolves to `{ uri, release }` or null. Only a full preview, which has no `side`, fetches from iCloud.
    async preview(entry, side, isWanted) {
        const content = isUnsaved(entry)
            ? await stagedContent(entry.id)
            : (await folderOf(entry).find(entry, { mayFetch: !side }))?.content;
        return content ? createPreview(content, side, isWanted) : null;
    },

    // Resolves to whether it was shared. No lock is held, because a sheet may never report back.
    async share(id) {
        const entry = history.find(id);
        const { content, problem } = await inspect(entry, { mayFetch: true });
        if (!content) throw new AppError(problem ?? 'fileOffloaded');
        return shareFile(content, entry.fileName, mimeOf(entry.format)).catch(async (error) => {
            throw await diagnose(error, 'shareFailed', entry.bytes);
        });
    },
};
