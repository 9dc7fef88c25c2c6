import { AppError, toAppError } from '../../utilities/errors';
import { createLane } from '../../utilities/scheduling';

function nextReply(worker, failureKind) {
    return new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        // Only an exception in the worker's code comes with a message.
        worker.onerror = ({ message }) => reject(message ? new Error(message) : new AppError(failureKind));
    });
}

// The page's side of a worker that calls `serve`. It runs one task at a time.
export function connectWorker(createWorker) {
    const oneAtATime = createLane();
    let worker = null;

    // A worker that failed to load or crashed is replaced on the next call.
    const withWorker = (work) =>
        oneAtATime(async () => {
            try {
                if (!worker) await nextReply((worker = await createWorker()), 'decoderUnavailable');
                return await work();
            } catch (error) {
                worker?.terminate();
                worker = null;
                throw error;
            }
        });

    return {
        load: () => withWorker(() => {}),
        async run(task, input, transfer = []) {
            const { output, failure } = await withWorker(() => {
                worker.postMessage({ task, input }, transfer);
                return nextReply(worker, 'outOfMemory');
            });
            if (failure) throw new AppError(failure);
            return output;
        },
    };
}

// An array that cannot be allocated is a RangeError, known by its wording.
const kindOf = (error) =>
    /allocation failed|out of memory/i.test(error.message)
        ? 'outOfMemory'
        : toAppError(error, 'encodeFailed').kind;

// The worker's side. Each of `tasks` takes an input and resolves to `{ output, transfer }`.
export function serve(tasks) {
    self.onmessage = ({ data: { task, input } }) =>
        tasks[task](input).then(
            ({ output, transfer }) => self.postMessage({ output }, transfer),
            (error) => self.postMessage({ failure: kindOf(error) }),
        );
    self.postMessage({});
}
