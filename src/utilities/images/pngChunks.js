// Reads and writes the chunks that a PNG is made of.
import { strToU8, Unzlib } from 'fflate';

import { bigEndian, damaged, tagAt, toBigEndian } from './bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
// Deflate expands up to 1032 times, so small bites keep every step short.
const BITE_BYTES = 256;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    return crc;
});

// `before` is the checksum of the bytes that came earlier.
export function checksumOf(bytes, before = 0) {
    let crc = ~before;
    for (let at = 0, end = bytes.length; at < end; at++)
        crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[at]) & 255];
    return ~crc >>> 0;
}

export function pngChunk(type, data) {
    const chunk = new Uint8Array(12 + data.length);
    chunk.set([...toBigEndian(data.length), ...strToU8(type, true)]);
    chunk.set(data, 8);
    chunk.set(toBigEndian(checksumOf(chunk.subarray(4, -4))), 8 + data.length);
    return chunk;
}

export const PNG_END = pngChunk('IEND', []);

// The first bytes of an RGB or RGBA file with 8 bits a channel.
export function pngStart({ width, height, hasAlpha }) {
    const header = [...toBigEndian(width), ...toBigEndian(height), 8, hasAlpha ? 6 : 2, 0, 0, 0];
    return Uint8Array.of(...strToU8(PNG_SIGNATURE, true), ...pngChunk('IHDR', header));
}

// Stops after the first chunk of `lastType`, or where the chunks give out. The last one may be cut off.
export async function listChunks(scanner, lastType) {
    const chunks = [];
    for (let start = 8; start + 8 <= scanner.size && chunks.at(-1)?.type !== lastType;) {
        scanner.countPart();
        const head = await scanner.from(start, 8);
        const chunk = { type: tagAt(head, 4), start, end: start + 12 + bigEndian(head, 0, 4) };
        if (!/^[a-z]{4}$/i.test(chunk.type)) break;
        chunks.push(chunk);
        start = chunk.end;
    }
    return chunks;
}

// Gives a function that fills an array with the next of the inflated pixel data, and throws if that runs out.
export function createPixelReader(scanner, chunks) {
    const ranges = chunks
        .filter(({ type }) => type === 'IDAT')
        .map(({ start, end }) => ({ start: start + 8, end: end - 4 }))
        .reverse();
    let inflated = new Uint8Array(0);
    const inflater = new Unzlib((bytes) => (inflated = bytes));

    async function inflateMore() {
        const range = ranges.at(-1);
        if (!range) throw damaged();
        const bite = await scanner.at(range.start, Math.min(BITE_BYTES, range.end - range.start));
        range.start += bite.length;
        if (range.start === range.end) ranges.pop();
        try {
            inflater.push(bite);
        } catch (error) {
            // fflate numbers its complaints about the data.
            throw Number.isInteger(error.code) ? damaged(error) : error;
        }
        await scanner.pace();
    }

    return async (target) => {
        for (let filled = 0; filled < target.length;) {
            if (inflated.length === 0) await inflateMore();
            const taken = inflated.subarray(0, target.length - filled);
            target.set(taken, filled);
            filled += taken.length;
            inflated = inflated.subarray(taken.length);
        }
    };
}
