// The queue and the run. They live here, not in React, so that they outlive any screen.
//
// State: `{ items, phase }`. An item's `status` is 'queued', 'processing', 'done' (with `entryId`)
// or 'failed' (with `error`). `phase` is 'idle', 'running', 'stopping' after Cancel, or 'finished'
// while Results shows.
import { createPreview } from '../../device/renderer';
import { optionsForQueue } from '../../utilities/geometry';
import { MAX_QUEUE_LENGTH } from '../../utilities/limits';
import { createObservable } from '../../utilities/observable';
import { createLane } from '../../utilities/scheduling';
import { discardSources, importFiles } from '../imports';
import { outputs } from '../outputs';
import { runBatch } from './pipeline';

const state = createObservable({ items: [], phase: 'idle' });
const inOrder = createLane();
let runOptions = null;

const items = () => state.get().items;
const change = (fields) => state.set({ ...state.get(), ...fields });
const isCancelled = () => state.get().phase === 'stopping';
const freeSlots = () => MAX_QUEUE_LENGTH - items().length;

const onChange = (id, fields) =>
    change({ items: items().map((item) => (item.id === id ? { ...item, ...fields } : item)) });

function removeWhere(isGone) {
    discardSources(items().filter(isGone));
    change({ items: items().filter((item) => !isGone(item)) });
}

export const batch = {
    get: state.get,
    subscribe: state.subscribe,
    freeSlots,
    preview: (item, ...rest) => createPreview(item.content, ...rest),

    add: (files) =>
        inOrder(async () => {
            const { items: added, ...outcome } = await importFiles(files, freeSlots());
            change({ items: [...items(), ...added] });
            return outcome;
        }),

    remove: (id) => removeWhere((item) => item.id === id),

    async run(options) {
        const saver = await outputs.openSaver(isCancelled);
        runOptions = optionsForQueue(options, items());
        change({ phase: 'running' });
        await runBatch(items(), runOptions, saver, { onChange, isCancelled }).finally(() =>
            change({ phase: 'finished' }),
        );
    },

    cancel: () => state.get().phase === 'running' && change({ phase: 'stopping' }),

    async retry(id) {
        const chosen = items().filter((item) => item.id === id);
        await runBatch(chosen, runOptions, await outputs.openSaver(isCancelled), { onChange, isCancelled });
    },

    // Images that a cancelled run never reached stay in the queue.
    close() {
        removeWhere((item) => item.status !== 'queued');
        change({ phase: 'idle' });
        outputs.tidy();
    },
};
