import { assertExpected } from './errors';

const SLICE_MS = 12;

// Not a timer: those stop while Android's Activity is paused, and crawl in a hidden browser tab.
// Phones have no MessageChannel, and there an idle callback is a plain task that waits for no frame.
function afterWaitingTasks(resume) {
    if (typeof MessageChannel === 'undefined') return requestIdleCallback(resume);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resume(port1.close());
    port2.postMessage(null);
}

// Await the returned function inside a long loop: it lets a frame through once a slice is used up.
export function createPacer() {
    let sliceStart = Date.now();
    return async () => {
        if (Date.now() - sliceStart < SLICE_MS) return;
        await new Promise(afterWaitingTasks);
        sliceStart = Date.now();
    };
}

// Tasks given to the returned function run one after another. A failure goes to its own caller only.
export function createLane() {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = Promise.allSettled([result]);
        return result;
    };
}

// For a read whose failure would cost much, and may be a passing one.
export const twice = (read) =>
    read().catch((error) => {
        assertExpected(error);
        return read();
    });
