const { setImmediate: nextTurn, setTimeout: sleep } = require('node:timers/promises');

// With 0 a test looks after every turn of the event loop, as it would on a very busy machine.
const POLL_MS = Number(process.env.POLL_MS ?? 15);
// Both only so that a broken test ends; nothing passes or fails by being quick.
const PATIENCE_MS = 90_000;
const MAX_POLLS = 6000;

// Resolves to the first truthy result of `check`.
async function until(check, describe = () => 'Never true') {
    // Made now, so that its stack leads to the test's line.
    const origin = new Error();
    for (let poll = 0; poll < Number(process.env.MAX_POLLS ?? MAX_POLLS); poll++) {
        const result = await check();
        if (result) return result;
        await (POLL_MS ? sleep(POLL_MS) : nextTurn());
    }
    const message = await describe();
    const frames = origin.stack.split('\n').filter((line) => /\.test\.js|user\.js/.test(line));
    throw Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n') });
}

module.exports = { PATIENCE_MS, until };
