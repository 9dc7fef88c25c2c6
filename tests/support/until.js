const { setTimeout: sleep } = require('node:timers/promises');

const POLL_MS = 15;
// Only so that a broken test ends; nothing passes or fails by being quick.
const MAX_POLLS = 6000;

// Resolves to the first truthy result of `check`.
async function until(check, describe = () => `Never true: ${check}`) {
    for (let poll = 0; poll < Number(process.env.MAX_POLLS ?? MAX_POLLS); poll++) {
        const result = await check();
        if (result) return result;
        await sleep(POLL_MS);
    }
    throw new Error(await describe());
}

module.exports = { until };
