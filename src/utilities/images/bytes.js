import { AppError } from '../errors';
import { createPacer } from '../scheduling';

export const damaged = () => new AppError('damaged');

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const tagAt = (bytes, offset, length = 4) =>
    String.fromCharCode(...bytes.subarray(offset, offset + length));

export function joined(pieces) {
    const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
    let at = 0;
    for (const piece of pieces) {
        whole.set(piece, at);
        at += piece.length;
    }
    return whole;
}

// Segments, chunks, boxes and stray bytes in one walk. A photo has dozens, and a 50 MB PNG about 6,400.
export const MAX_PARTS = 100_000;

// Reads a file `{ size, read(offset, length) }` through a window, so small reads cost no native call.
// Reading lets frames through, and so does `pace` in a loop that reads nothing.
export function createScanner(file, windowBytes) {
    const pace = createPacer();
    let start = 0;
    let held = new Uint8Array(0);
    let [readCount, partCount] = [0, 0];

    // Everything held from `offset` on, which is at least `length` bytes.
    async function from(offset, length) {
        if (offset < 0 || offset + length > file.size) throw damaged();
        if (offset < start || offset + length > start + held.length) {
            await pace();
            held = await file.read(offset, Math.min(Math.max(length, windowBytes), file.size - offset));
            start = offset;
            if (held.length < length) throw damaged();
        } else if (++readCount % 64 === 0) {
            await pace();
        }
        return held.subarray(offset - start);
    }

    const at = async (offset, length) => (await from(offset, length)).subarray(0, length);

    // A long range, read a window at a time.
    async function copy(first, end) {
        if (end < first || end > file.size) throw damaged();
        const bytes = new Uint8Array(end - first);
        for (let done = 0; done < bytes.length; done += windowBytes)
            bytes.set(await at(first + done, Math.min(windowBytes, bytes.length - done)), done);
        return bytes;
    }

    // Call it for each part that is walked.
    function step() {
        if (++partCount > MAX_PARTS) throw damaged();
    }

    return { size: file.size, from, at, copy, step, pace, anew: () => createScanner(file, windowBytes) };
}

// Whether the `count` bytes before `end` are all zero, as in a download that never got that far.
export const endsInZeros = async (scanner, end, count) =>
    end >= count && (await scanner.at(end - count, count)).every((byte) => byte === 0);

// What `work` resolves to, or null where it finds the data bad. A DataView throws RangeError when a
// length in the file points past the data.
export const unlessDamaged = (work) =>
    work.catch((error) =>
        error.kind === 'damaged' || error.name === 'RangeError' ? null : Promise.reject(error),
    );
