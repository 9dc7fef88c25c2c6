import { Unzlib } from 'fflate';

import { createPacer } from '../scheduling';
import { createScanner, damaged } from './bytes';
import { walkChunks } from './png';

// Deflate expands up to 1032 times, so small bites keep every step short.
const BITE_BYTES = 512;
const WINDOW_BYTES = 256 * 1024;

// Phones run this without a JIT, so rows are held as 32-bit words and four bytes are added at once.
const LOW_BITS = 0x7f7f7f7f;
const HIGH_BITS = 0x80808080 | 0;

function undoSub(row, above, step) {
    for (let x = step, end = row.length; x < end; x++) {
        const own = row[x];
        const left = row[x - step];
        row[x] = ((own & LOW_BITS) + (left & LOW_BITS)) ^ ((own ^ left) & HIGH_BITS);
    }
}

function undoUp(row, above, step) {
    for (let x = step, end = row.length; x < end; x++) {
        const own = row[x];
        const up = above[x];
        row[x] = ((own & LOW_BITS) + (up & LOW_BITS)) ^ ((own ^ up) & HIGH_BITS);
    }
}

function undoAverage(row, above, step) {
    for (let x = step, end = row.length; x < end; x++) {
        const own = row[x];
        const left = row[x - step];
        const up = above[x];
        const mean = (left & up) + (((left ^ up) >> 1) & LOW_BITS);
        row[x] = ((own & LOW_BITS) + (mean & LOW_BITS)) ^ ((own ^ mean) & HIGH_BITS);
    }
}

function undoPaeth(row, above, step) {
    for (let x = step, end = row.length; x < end; x++) {
        const left = row[x - step];
        const up = above[x];
        const corner = above[x - step];
        // Where two neighbours agree the third is the prediction, which settles most bytes at once.
        let guess = left ^ up ^ corner;
        const leftDiffers = left ^ corner;
        const upDiffers = up ^ corner;
        for (
            let shift = 0;
            shift < 32 && leftDiffers >>> shift !== 0 && upDiffers >>> shift !== 0;
            shift += 8
        ) {
            const c = (corner >> shift) & 255;
            const a = (left >> shift) & 255;
            const b = (up >> shift) & 255;
            const low = a < b ? a : b;
            const high = a + b - low;
            const threshold = c * 3 - a - b;
            const chosen = threshold <= low ? high : high <= threshold ? low : c;
            guess ^= (a ^ b ^ c ^ chosen) << shift;
        }
        const own = row[x];
        row[x] = ((own & LOW_BITS) + (guess & LOW_BITS)) ^ ((own ^ guess) & HIGH_BITS);
    }
}

const UNDO_FILTER = [() => {}, undoSub, undoUp, undoAverage, undoPaeth];

// Streams a non-interlaced RGBA PNG of 8 or 16 bits, which is what the phone's encoder writes.
// `onRow` gets each row as little-endian RGBA words, valid until it returns.
export async function readRgbaRows(file, { width, height, bitDepth }, onRow) {
    const step = bitDepth / 8;
    const rowBytes = width * step * 4;
    // One blank pixel leads each row, so the filters need no case for the left edge.
    let [row, above] = [0, 1].map(() => new Int32Array((width + 1) * step));
    const narrowed = new Uint8Array(width * 4);
    const pace = createPacer();
    let undoFilter = null;
    let filled = 0;
    let rowCount = 0;

    function finishRow() {
        undoFilter(row, above, step);
        if (step === 2) {
            const wide = new Uint8Array(row.buffer, 8);
            for (let at = 0; at < narrowed.length; at++) narrowed[at] = wide[at * 2];
        }
        onRow(step === 2 ? new Int32Array(narrowed.buffer) : row.subarray(1));
        [row, above, undoFilter, filled] = [above, row, null, 0];
        rowCount += 1;
    }

    async function take(bytes) {
        for (let at = 0; at < bytes.length && rowCount < height;) {
            if (!undoFilter) undoFilter = UNDO_FILTER[bytes[at++]];
            if (!undoFilter) throw damaged();
            const part = bytes.subarray(at, at + rowBytes - filled);
            new Uint8Array(row.buffer).set(part, step * 4 + filled);
            at += part.length;
            filled += part.length;
            if (filled < rowBytes) continue;
            finishRow();
            await pace();
        }
    }

    const inflated = [];
    const inflater = new Unzlib((bytes) => inflated.push(bytes));
    await walkChunks(createScanner(file, WINDOW_BYTES), 'IEND', async ({ type }, readData) => {
        const data = type === 'IDAT' ? await readData() : [];
        for (let at = 0; at < data.length; at += BITE_BYTES) {
            try {
                inflater.push(data.subarray(at, at + BITE_BYTES));
            } catch {
                throw damaged();
            }
            for (const bytes of inflated.splice(0)) await take(bytes);
        }
    });
    if (rowCount < height) throw damaged();
}
