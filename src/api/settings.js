import keyValue from '../device/keyValue';
import { createObservable } from '../utilities/observable';
import { DEFAULT_SETTINGS, salvageSettings } from '../utilities/records';
import { createLane } from '../utilities/scheduling';
import { readStored, reportStorageFailure } from './storedValue';

const KEY = 'settings';
const inOrder = createLane();
let isWritable = false;

export const settings = createObservable(DEFAULT_SETTINGS);

export async function loadSettings() {
    const stored = await readStored(KEY, salvageSettings);
    isWritable = stored.isWritable;
    settings.set(stored.value);
}

export function updateSettings(changes) {
    settings.set({ ...settings.get(), ...changes });
    if (!isWritable) return Promise.resolve(reportStorageFailure());
    return inOrder(() => keyValue.setItem(KEY, JSON.stringify(settings.get()))).catch(reportStorageFailure);
}
