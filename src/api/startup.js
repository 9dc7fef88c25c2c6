// What has to happen once in each process, however often Android recreates the screens.
import { clearTemporaryFiles } from '../device/content';
import { startRenderer } from '../device/renderer';
import { becomeOnlyInstance } from '../device/singleInstance';
import { AppError } from '../utilities/errors';
import { createObservable } from '../utilities/observable';
import { outputs } from './outputs';
import { settings } from './settings';
import { withinTime } from './timeLimit';

const state = createObservable({ isReady: false, error: null });
let starting = null;

async function run() {
    state.set({ isReady: false, error: null });
    try {
        await becomeOnlyInstance();
        await withinTime(Promise.all([settings.load(), clearTemporaryFiles(), startRenderer()]));
    } catch (cause) {
        starting = null;
        const error =
            cause.kind === 'insecurePage'
                ? cause
                : new AppError('startFailed', { cause, detail: cause.message });
        return state.set({ isReady: false, error });
    }
    // The first screen does not wait for History.
    const repairing = outputs.start();
    state.set({ isReady: true, error: null });
    await repairing;
}

export const startup = {
    get: state.get,
    subscribe: state.subscribe,
    // Resolves when the repairs that follow a start have ended, too.
    start: () => (starting ??= run()),
};
