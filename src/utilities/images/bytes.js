import { AppError } from '../errors';
import { createPacer } from '../scheduling';

// The most segments, chunks, boxes or stray bytes in a file. A photo has dozens, and a 50 MB PNG about 6,400.
export const MAX_PARTS = 100_000;

export const damaged = (cause) => new AppError('damaged', { cause });

// What `work` resolves to, or null where it finds the data bad.
export const unlessDamaged = (work) =>
    work.catch((error) => (error.kind === 'damaged' ? null : Promise.reject(error)));

export const tagAt = (bytes, offset, length = 4) =>
    String.fromCharCode(...bytes.subarray(offset, offset + length));

export function bigEndian(bytes, offset, length) {
    if (offset + length > bytes.length) throw damaged();
    let value = 0;
    for (let at = offset; at < offset + length; at++) value = value * 256 + bytes[at];
    return value;
}

export function littleEndian(bytes, offset, length) {
    if (offset + length > bytes.length) throw damaged();
    return bytes.subarray(offset, offset + length).reduceRight((value, byte) => value * 256 + byte, 0);
}

export const toBigEndian = (value) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

// Reads a file `{ size, read(offset, length) }` through a window, so small reads cost no native call.
// Reading lets the screen draw now and then. A long loop that reads nothing awaits `pace()` for that.
export function createScanner(file, windowBytes = 256 * 1024) {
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

    function countPart() {
        if (++partCount > MAX_PARTS) throw damaged();
    }

    return { size: file.size, from, at, countPart, pace };
}

// Whether the `count` bytes before `end` are all zero, as in a download that never got that far.
export async function endsInZeros(scanner, end, count) {
    const BITE_BYTES = 1024;
    if (end < count) return false;
    for (let offset = end - count; offset < end; offset += BITE_BYTES) {
        if ((await scanner.at(offset, Math.min(BITE_BYTES, end - offset))).some(Boolean)) return false;
    }
    return true;
}
