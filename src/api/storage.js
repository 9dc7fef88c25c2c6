import keyValue from '../device/keyValue';
import { assertExpected } from '../utilities/errors';
import { createObservable } from '../utilities/observable';
import { twice } from '../utilities/scheduling';

// Counts failed writes, so that the screen can report each one.
export const storageFailures = createObservable(0);

export const reportStorageFailure = () => storageFailures.set(storageFailures.get() + 1);

export function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch (error) {
        if (error instanceof SyntaxError) return undefined;
        throw error;
    }
}

// `salvage(parsed)` returns `{ value, isWhole }`. What is not whole is copied aside before the key is
// reused. When that fails, or the key cannot be read at all, `isWritable` is false: leave it alone.
export async function readStored(key, salvage) {
    let value = salvage(undefined).value;
    try {
        const text = await twice(() => keyValue.getItem(key));
        if (text === null) return { value, isWhole: true, isWritable: true };
        const salvaged = salvage(parseJson(text));
        value = salvaged.value;
        if (!salvaged.isWhole) {
            await keyValue.setItem(`${key}.unreadable.${Date.now()}`, text);
            await keyValue.setItem(key, JSON.stringify(value));
        }
        return { ...salvaged, isWritable: true };
    } catch (error) {
        assertExpected(error);
        return { value, isWhole: false, isWritable: false };
    }
}
