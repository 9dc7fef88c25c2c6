const SLICE_MS = 12;

// Await the returned function inside a long loop: it lets a frame through once a slice is used up.
export function createPacer() {
    let sliceStart = Date.now();
    return async () => {
        if (Date.now() - sliceStart < SLICE_MS) return;
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStart = Date.now();
    };
}

// Tasks given to the returned function run one after another. A failure goes to its own caller only.
export function createLane() {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
}
