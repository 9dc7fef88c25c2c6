// The queue and the run. They live here, not in React, so that they outlive any screen.
//
// State: `{ items, phase, isAdding, leftOut }`.
// - An item's `status` is 'queued', 'processing', 'done' (with `entryId`) or 'failed' (with `error`, and
//   `retryCount` once it has been tried again). The batch owns an item's content for as long as it has the item.
// - `phase` is 'idle', 'running', 'stopping' after Cancel, or 'finished' while Results shows.
// - `leftOut` is what the last add did not take: `{ refusals, overLimitCount }`, `{ error }` or null.
import { newId } from '../../device/ids';
import { createPreview } from '../../device/renderer';
import { AppError, toAppError } from '../../utilities/errors';
import { optionsForQueue } from '../../utilities/geometry';
import { MAX_QUEUE_LENGTH } from '../../utilities/limits';
import { createObservable } from '../../utilities/observable';
import { createLane } from '../../utilities/scheduling';
import { history } from '../history';
import { imports } from '../imports';
import { outputs } from '../outputs';
import { runBatch } from './pipeline';

// On Android the picker copies on the one thread that resizing and saving need too.
const STILL_FINISHING = { error: { kind: 'pickFinishing' } };

const state = createObservable({ items: [], phase: 'idle', isAdding: false, leftOut: null });
const awaitedAdds = new Set();
// `{ options, inRetryOrder, isCancelled, hasEnded }` from Resize until Done.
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
        if (state.get().leftOut === STILL_FINISHING) change({ leftOut: null });
    }
}

// Takes items through the pipeline. A native call may never return, so the work can be abandoned: from
// when `isAbandoned()` holds, it starts no save and reports nothing.
function resize(chosen, route, { isCancelled, isAbandoned }) {
    async function save(item, output) {
        if (isAbandoned()) throw new AppError('cancelled');
        const entryId = newId();
        changeItem(item.id, { entryId });
        await outputs.save(route, entryId, output);
    }
    function onChange(id, fields) {
        if (isAbandoned()) return;
        changeItem(id, fields);
        if (state.get().phase === 'stopping') finish();
    }
    return runBatch(chosen, currentRun.options, { save, onChange, isCancelled });
}

// Leads to Results. An item that is still under way counts as done if its output is in History by now.
function finish() {
    currentRun.hasEnded = true;
    const { id, entryId } = items().find((item) => item.status === 'processing') ?? {};
    changeItem(id, { status: history.find(entryId) ? 'done' : 'queued' });
    change({ phase: 'finished' });
}

// Leaves Results, and queues again the items that `stays` picks.
function leaveRun(stays) {
    if (!currentRun) return;
    currentRun = null;
    removeWhere((item) => !stays(item));
    const queued = items().map(({ entryId, retryCount, ...item }) => ({
        ...item,
        status: 'queued',
        error: null,
    }));
    change({ items: queued, phase: 'idle' });
}

const keepFailure = (error) => change({ leftOut: { error: toAppError(error) } });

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
        change({ isAdding: false, leftOut: STILL_FINISHING });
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
        const route = await outputs.openRoute();
        // A prompt can stay open for long, and across a remount.
        if (currentRun || items().length === 0) return;
        const run = { options: optionsForQueue(options, items().length), inRetryOrder: createLane() };
        currentRun = run;
        change({ phase: 'running', leftOut: null });
        // Not awaited, so that a run which is stuck for good does not keep Resize from starting another.
        resize(items(), route, { isCancelled: () => run.isCancelled, isAbandoned: () => run.hasEnded })
            .catch(toAppError)
            .then(() => run.hasEnded || finish());
    },

    // The first call stops after the current item, and a second one without it.
    cancel() {
        const { phase } = state.get();
        if (phase === 'stopping') finish();
        if (phase !== 'running') return;
        currentRun.isCancelled = true;
        change({ phase: 'stopping' });
    },

    // The item reads 'processing' at once, and waits its turn behind earlier retries.
    async retry(id) {
        const item = findItem(id);
        if (item?.status !== 'failed') return;
        const run = currentRun;
        const isOver = () => currentRun !== run;
        changeItem(id, { status: 'processing', retryCount: (item.retryCount ?? 0) + 1 });
        await run.inRetryOrder(async () => {
            const route = !isOver() && (await outputs.openRoute());
            if (!isOver()) await resize([item], route, { isCancelled: isOver, isAbandoned: isOver });
        });
    },

    // Done. After Cancel, every image that gave no output stays in the queue.
    close() {
        const wasCancelled = currentRun?.isCancelled;
        leaveRun((item) => wasCancelled && item.status !== 'done');
    },

    resizeAgain: () => leaveRun(() => true),
};
