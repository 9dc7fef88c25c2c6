// What has to happen once in each process, however often Android recreates the screens.
import { clearTemporaryFiles } from '../device/content';
import { startRenderer } from '../device/renderer';
import { becomeOnlyInstance } from '../device/singleInstance';
import { AppError, toAppError } from '../utilities/errors';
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
        const { kind } = toAppError(cause, 'startFailed');
        const error =
            kind === 'insecurePage' ? cause : new AppError('startFailed', { cause, detail: cause.message });
        return state.set({ isReady: false, error });
    }
    // The first screen does not wait for History.
    const settling = outputs.start();
    state.set({ isReady: true, error: null });
    await settling;
}

export const startup = {
    get: state.get,
    subscribe: state.subscribe,
    // Resolves once interrupted saves are settled, too.
    start: () => (starting ??= run()),
};
