// A card or a cloud folder can leave a call unanswered for good, and everything behind it would wait.
import { AppError } from '../utilities/errors';

const LIMIT_SECONDS = 60;
const HURRIED_SECONDS = 3;

let isHurried = () => false;

// Gives up on `call` with the kind 'stalled'. That error's `outcome` settles if the call ever does.
// Ticks are counted, not the clock, so that time spent suspended does not run the limit out.
export function withinTime(call) {
    let timer;
    const stall = new Promise((resolve, reject) => {
        let seconds = 0;
        timer = setInterval(() => {
            if (++seconds < (isHurried() ? HURRIED_SECONDS : LIMIT_SECONDS)) return;
            reject(new AppError('stalled', { outcome: call.catch(() => {}) }));
        }, 1000);
    });
    return Promise.race([call, stall]).finally(() => clearInterval(timer));
}

// While `task` runs, the limit is short whenever `isCancelled()` holds.
export function hurryingWhen(isCancelled, task) {
    isHurried = isCancelled;
    return task().finally(() => (isHurried = () => false));
}
