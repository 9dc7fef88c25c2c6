// Lays a transparent PNG on white, a row at a time.
import { Zlib } from 'fflate';

import { createScanner, damaged } from './bytes';
import { readHeader } from './inspect';
import { createPixelReader, listChunks, PNG_END, pngChunk, pngStart } from './pngChunks';

const COLOUR_CHUNKS = ['iCCP', 'cICP', 'sRGB', 'gAMA', 'cHRM'];
// Phones run this without a JIT, so rows are read as 32-bit words, whose four bytes are added at once.
const LOW_BITS = 0x7f7f7f7f;

// For each byte, the neighbour that is nearest to left + up − corner.
function nearestNeighbours(left, up, corner) {
    if (left === corner) return up;
    if (up === corner) return left;
    let nearest = 0;
    for (let shift = 0; shift < 32; shift += 8) {
        const a = (left >> shift) & 255;
        const b = (up >> shift) & 255;
        const c = (corner >> shift) & 255;
        const low = a < b ? a : b;
        const high = a + b - low;
        const threshold = c * 3 - a - b;
        nearest |= (threshold <= low ? high : high <= threshold ? low : c) << shift;
    }
    return nearest;
}

// A row holds the differences from what its filter predicts.
const PREDICTIONS = [
    () => 0,
    (left) => left,
    (left, up) => up,
    (left, up) => (left & up) + (((left ^ up) >> 1) & LOW_BITS),
    nearestNeighbours,
];

function undoFilter(predict, row, above, pixelWords) {
    if (!predict) throw damaged();
    for (let at = pixelWords, end = row.length; at < end; at++) {
        const own = row[at];
        const guess = predict(row[at - pixelWords], above[at], above[at - pixelWords]);
        row[at] = ((own & LOW_BITS) + (guess & LOW_BITS)) ^ ((own ^ guess) & ~LOW_BITS);
    }
}

// `rgba` begins with a blank pixel, and `rgb` with its filter byte. Of a 16-bit channel only the first byte is read.
function blendOntoWhite(rgba, rgb, channelBytes) {
    const pixelBytes = 4 * channelBytes;
    rgb.fill(255, 1);
    for (let from = pixelBytes, to = 1, end = rgb.length; to < end; from += pixelBytes, to += 3) {
        // Multiplying by this and shifting by 16 divides by 255.
        const alpha = rgba[from + 3 * channelBytes] * 257;
        if (alpha === 0) continue;
        rgb[to] = 255 - (((255 - rgba[from]) * alpha + 32896) >> 16);
        rgb[to + 1] = 255 - (((255 - rgba[from + channelBytes]) * alpha + 32896) >> 16);
        rgb[to + 2] = 255 - (((255 - rgba[from + 2 * channelBytes]) * alpha + 32896) >> 16);
    }
}

// `file` is an RGBA PNG of 8 or 16 bits that is not interlaced, as Android writes them.
// `append` gets an RGB PNG with the same colour profile, uncompressed since that is quicker.
export async function flattenOntoWhite(file, append) {
    const { width, height, pixelBits } = await readHeader(file);
    if (![32, 64].includes(pixelBits)) throw damaged();
    const scanner = createScanner(file);
    const chunks = await listChunks(scanner, 'IEND');
    append(pngStart({ width, height, hasAlpha: false }));
    for (const { type, start, end } of chunks) {
        if (COLOUR_CHUNKS.includes(type)) append((await scanner.at(start, end - start)).slice());
    }

    const readInto = createPixelReader(scanner, chunks);
    const packer = new Zlib({ level: 0 }, (bytes) => append(pngChunk('IDAT', bytes)));
    const channelBytes = pixelBits / 32;
    // A blank pixel leads each row, so the filters need no case for the left edge.
    let [row, above] = [0, 1].map(() => new Int32Array((1 + width) * channelBytes));
    const [filter, flatRow] = [new Uint8Array(1), new Uint8Array(1 + width * 3)];
    for (let y = 0; y < height; y++) {
        const rgba = new Uint8Array(row.buffer);
        await readInto(filter);
        await readInto(rgba.subarray(4 * channelBytes));
        undoFilter(PREDICTIONS[filter[0]], row, above, channelBytes);
        blendOntoWhite(rgba, flatRow, channelBytes);
        packer.push(flatRow, y === height - 1);
        [row, above] = [above, row];
        await scanner.pace();
    }
    append(PNG_END);
}
