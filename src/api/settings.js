// The defaults, and what else is remembered across launches. docs/stored-data.md lists the fields.
import keyValue from '../device/keyValue';
import { createObservable } from '../utilities/observable';
import { DEFAULT_SETTINGS, salvageSettings } from '../utilities/records';
import { createLane } from '../utilities/scheduling';
import { readStored, reportStorageFailure } from './storage';

const KEY = 'settings';
const state = createObservable(DEFAULT_SETTINGS);
const inOrder = createLane();
let isWritable = false;

export const settings = {
    get: state.get,
    subscribe: state.subscribe,

    async load() {
        const stored = await readStored(KEY, salvageSettings);
        isWritable = stored.isWritable;
        state.set(stored.value);
    },

    // Applies at once. A write that fails is reported, and the change stays in use.
    async change(fields) {
        state.set({ ...state.get(), ...fields });
        if (!isWritable) return reportStorageFailure();
        await inOrder(() => keyValue.setItem(KEY, JSON.stringify(state.get()))).catch(reportStorageFailure);
    },
};
