const { setTimeout: sleep } = require('node:timers/promises');

const POLL_MS = 15;
// Only so that a broken test ends; nothing passes or fails by being quick.
const MAX_POLLS = 6000;

// Resolves to the first truthy result of `check`.
async function until(check, describe = () => 'Never true') {
    // Made now, so that its stack leads to the test's line.
    const origin = new Error();
    for (let poll = 0; poll < Number(process.env.MAX_POLLS ?? MAX_POLLS); poll++) {
        const result = await check();
        if (result) return result;
        await sleep(POLL_MS);
    }
    const message = await describe();
    const frames = origin.stack.split('\n').filter((line) => /\.test\.js|user\.js/.test(line));
    throw Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n') });
}

module.exports = { until };
