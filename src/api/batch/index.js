// The queue and the run. They live here, not in React, so that they outlive any screen.
//
// State: `{ items, phase, isAdding, leftOut }`.
// - An item's `status` is 'queued', 'processing', 'done' (with `entryId`) or 'failed' (with `error`, and
//   `retryCount` once it has been tried again). The batch owns each item's content until the item is done or removed.
// - `phase` is 'idle', 'running', 'stopping' after Cancel, or 'finished' while Results shows.
// - `leftOut` is what the last add did not take: `{ refusals, overLimitCount }`, `{ error }` or null.
import { createPreview } from '../../device/renderer';
import { AppError, toAppError } from '../../utilities/errors';
import { optionsForQueue } from '../../utilities/geometry';
import { MAX_QUEUE_LENGTH } from '../../utilities/limits';
import { createObservable } from '../../utilities/observable';
import { createLane } from '../../utilities/scheduling';
import { imports } from '../imports';
import { outputs } from '../outputs';
import { createAttempt } from './attempt';

const state = createObservable({ items: [], phase: 'idle', isAdding: false, leftOut: null });
const awaitedAdds = new Set();
const retries = new Set();
const inRetryOrder = createLane();
// `{ options, attempt }` from Resize until Done.
let currentRun = null;

const items = () => state.get().items;
const findItem = (id) => items().find((item) => item.id === id);
const change = (fields) => state.set({ ...state.get(), ...fields });
const room = () => MAX_QUEUE_LENGTH - items().length;

function changeItem(id, fields) {
    change({ items: items().map((item) => (item.id === id ? { ...item, ...fields } : item)) });
}

function removeWhere(isGone) {
    imports.discard(items().filter(isGone));
    change({ items: items().filter((item) => !isGone(item)) });
}

// Another add may have taken some of the room meanwhile.
function enqueue(outcome) {
    const [fitting, extra] = [outcome.items.slice(0, room()), outcome.items.slice(room())];
    const { refusals } = outcome;
    const overLimitCount = outcome.overLimitCount + extra.length;
    imports.discard(extra);
    if (fitting.length > 0) change({ items: [...items(), ...fitting], leftOut: null });
    if (refusals.length + overLimitCount > 0) change({ leftOut: { refusals, overLimitCount } });
}

async function add(load) {
    if (room() === 0) throw new AppError('queueFull');
    const ticket = {};
    awaitedAdds.add(ticket);
    change({ isAdding: true, leftOut: null });
    try {
        const outcome = await load(room());
        if (awaitedAdds.has(ticket)) enqueue(outcome);
        else await imports.discard(outcome.items);
    } catch (error) {
        if (awaitedAdds.has(ticket)) throw error;
    } finally {
        awaitedAdds.delete(ticket);
        change({ isAdding: awaitedAdds.size > 0 });
    }
}

// Ends any retries, and queues again the items that `stays` picks.
function endRun(stays) {
    if (!currentRun) return;
    retries.forEach((attempt) => attempt.leave());
    retries.clear();
    currentRun = null;
    removeWhere((item) => !stays(item));
    const queued = items().map(({ entryId, retryCount, ...item }) => ({
        ...item,
        status: 'queued',
        error: null,
    }));
    change({ items: queued, phase: 'idle' });
    outputs.tidy();
}

const keepFailure = (error) => change({ leftOut: { error } });

export const batch = {
    get: state.get,
    subscribe: state.subscribe,
    preview: (item, ...rest) => createPreview(item.content, ...rest),

    // `load(room)` is one of the ways in that `imports` offers.
    add,
    // The same, for a picker: with no dialog to show a failure in, it goes to `leftOut`.
    addPicked: (load) => add(load).catch(keepFailure),

    // For each mount of the app's screens, since Android may have ended them behind the picker.
    recoverPick: () => imports.fromInterruptedPick(room()).then(enqueue, keepFailure),

    // A picker may never answer. Whatever arrives later is dropped.
    stopAdding() {
        awaitedAdds.clear();
        change({ isAdding: false });
    },

    dismissLeftOut: () => change({ leftOut: null }),

    remove(id) {
        removeWhere((item) => item.id === id);
        // There is room again, so the word about the limit goes.
        const { error, refusals = [] } = state.get().leftOut ?? {};
        if (error && error.kind !== 'queueFull') return;
        change({ leftOut: refusals.length > 0 ? { refusals, overLimitCount: 0 } : null });
    },

    moveCrop: (id, cropPosition) => changeItem(id, { cropPosition }),

    clear() {
        removeWhere(() => true);
        change({ leftOut: null });
    },

    async run(options) {
        const attempt = createAttempt(changeItem);
        const saver = await attempt.open();
        // A prompt can stay open for long, and across a remount.
        if (currentRun || items().length === 0) return;
        currentRun = { options: optionsForQueue(options, items().length), attempt };
        change({ phase: 'running', leftOut: null });
        await attempt.run(items(), currentRun.options, saver).finally(() => change({ phase: 'finished' }));
    },

    cancel() {
        if (state.get().phase !== 'running') return;
        currentRun.isCancelled = true;
        currentRun.attempt.cancel();
        change({ phase: 'stopping' });
    },

    // The item reads 'processing' at once, and waits its turn behind earlier retries.
    async retry(id) {
        const item = findItem(id);
        if (item?.status !== 'failed') return;
        const { options } = currentRun;
        const attempt = createAttempt(changeItem);
        retries.add(attempt);
        changeItem(id, { status: 'processing', retryCount: (item.retryCount ?? 0) + 1 });
        // A save that was given up on may still go through.
        await item.error.outcome;
        await inRetryOrder(async () => {
            if (findItem(id)?.status === 'processing' && retries.has(attempt))
                await attempt.run([item], options, await attempt.open());
        })
            .catch((error) => changeItem(id, { status: 'failed', error: toAppError(error, 'saveFailed') }))
            .finally(() => retries.delete(attempt));
    },

    // Done. After Cancel, every image that gave no output stays in the queue.
    close() {
        const wasCancelled = currentRun?.isCancelled;
        endRun((item) => wasCancelled && item.status !== 'done');
    },

    resizeAgain: () => endRun(() => true),
};
