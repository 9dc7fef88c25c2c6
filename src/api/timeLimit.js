import { AppError } from '../utilities/errors';

const LIMIT_SECONDS = 60;

// A card or a cloud folder can leave a call unanswered for good, and everything behind it would wait.
// Ticks are counted, not the clock, so that time spent suspended does not run the limit out.
export function withinTime(call) {
    let timer;
    const limit = new Promise((resolve, reject) => {
        let seconds = 0;
        timer = setInterval(() => ++seconds >= LIMIT_SECONDS && reject(new AppError('stalled')), 1000);
    });
    return Promise.race([call, limit]).finally(() => clearInterval(timer));
}
