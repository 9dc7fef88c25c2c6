import { AppError } from '../errors';
import { createPacer } from '../scheduling';

export const damaged = () => new AppError('damaged');

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const tagAt = (bytes, offset, length = 4) =>
    String.fromCharCode(...bytes.subarray(offset, offset + length));

// Reads a file `{ size, read(offset, length) }` through a window, so small reads cost no native call.
export function createScanner(file, windowBytes) {
    const pace = createPacer();
    let start = 0;
    let held = new Uint8Array(0);

    // Everything held from `offset` on, which is at least `length` bytes.
    async function from(offset, length) {
        if (offset < 0 || offset + length > file.size) throw damaged();
        if (offset < start || offset + length > start + held.length) {
            await pace();
            held = await file.read(offset, Math.min(Math.max(length, windowBytes), file.size - offset));
            start = offset;
            if (held.length < length) throw damaged();
        }
        return held.subarray(offset - start);
    }

    return {
        size: file.size,
        from,
        at: async (offset, length) => (await from(offset, length)).subarray(0, length),
    };
}
