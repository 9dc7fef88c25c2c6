import { Inflate } from 'fflate';

import { damaged, MAX_PARTS, tagAt, unlessDamaged, viewOf } from './bytes';
import { readOrientation } from './orientation';

const TAIL_BYTES = 64 * 1024;
// Deflate expands up to 1032 times, so small bites keep every step short.
const BITE_BYTES = 512;
const CHECKSUM_BITE_BYTES = 32 * 1024;
const ZLIB_HEADER_BYTES = 2;
const END_CHUNK = Uint8Array.of(0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82);

// Calls `visit` with each chunk, up to and including the first of type `lastType`.
async function walkChunks(scanner, lastType, visit) {
    for (let start = 8; ;) {
        scanner.step();
        const head = await scanner.from(start, 8);
        const type = String.fromCharCode(head[4], head[5], head[6], head[7]);
        const end = start + 12 + head[0] * 2 ** 24 + ((head[1] << 16) | (head[2] << 8) | head[3]);
        if (!/^[a-z]{4}$/i.test(type)) throw damaged();
        visit({ type, start, end });
        if (type === lastType) return true;
        start = end;
    }
}

// Some editors write EXIF after the pixels. Looking at the file's end saves walking all of it.
async function findTrailingExif(scanner) {
    const tailStart = Math.max(0, scanner.size - TAIL_BYTES);
    const tail = await scanner.at(tailStart, scanner.size - tailStart);
    for (let at = tail.indexOf(0x58, 5); at !== -1; at = tail.indexOf(0x58, at + 1)) {
        if (!/^eXIf(II|MM)$/.test(tagAt(tail, at - 1, 6))) continue;
        const end = at + 3 + viewOf(tail).getUint32(at - 5);
        if (end + 4 > tail.length) continue;
        return {
            orientation: readOrientation(tail.subarray(at + 3, end)),
            exifChunk: { start: tailStart + at - 5, end: tailStart + end + 4 },
        };
    }
    return {};
}

async function readHeader(scanner) {
    const start = await scanner.at(0, 26);
    if (tagAt(start, 12) !== 'IHDR') throw damaged();
    const header = {
        width: viewOf(start).getUint32(16),
        height: viewOf(start).getUint32(20),
        bitDepth: start[24],
        hasAlpha: (start[25] & 4) !== 0,
    };
    await walkChunks(scanner, 'IDAT', (chunk) => {
        if (chunk.type === 'tRNS') header.hasAlpha = true;
        if (chunk.type === 'eXIf') header.exifChunk = chunk;
    });
    if (!header.exifChunk) return { ...header, ...(await findTrailingExif(scanner)) };
    const exif = await scanner.copy(header.exifChunk.start + 8, header.exifChunk.end - 4);
    return { ...header, orientation: readOrientation(exif) };
}

const assertFinished = (scanner, header, visit = () => {}) =>
    walkChunks(scanner, 'IEND', (chunk) => {
        if (chunk.end > scanner.size) throw damaged();
        visit(chunk);
    });

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    return crc;
});

async function matchesChecksum(scanner, { start, end }) {
    let crc = -1;
    for (let offset = start + 4; offset < end - 4; offset += CHECKSUM_BITE_BYTES) {
        const bytes = await scanner.at(offset, Math.min(CHECKSUM_BITE_BYTES, end - 4 - offset));
        for (let at = 0; at < bytes.length; at++) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[at]) & 255];
        await scanner.pace();
    }
    return ~crc === viewOf(await scanner.at(end - 4, 4)).getInt32(0);
}

// A file can stop between two pixel chunks, which shows only in the compressed stream they carry.
async function assertStreamEnds(scanner, chunks) {
    const inflater = new Inflate(() => {});
    function inflate(bytes, isLast) {
        try {
            inflater.push(bytes, isLast);
        } catch {
            throw damaged();
        }
    }
    let headerBytes = ZLIB_HEADER_BYTES;
    for (const { start, end } of chunks) {
        const skipped = Math.min(headerBytes, end - start - 12);
        headerBytes -= skipped;
        for (let at = start + 8 + skipped; at < end - 4; at += BITE_BYTES) {
            inflate(await scanner.at(at, Math.min(BITE_BYTES, end - 4 - at)), false);
            await scanner.pace();
        }
    }
    inflate(new Uint8Array(0), true);
}

async function assertWhole(scanner, header) {
    const chunks = [];
    const isFinished = await unlessDamaged(assertFinished(scanner, header, (chunk) => chunks.push(chunk)));
    if (isFinished) return undefined;
    if (chunks.length === 0 || chunks.length >= MAX_PARTS) throw damaged();

    // Zeros or other data may have filled the rest of the last chunk.
    if (!(await matchesChecksum(scanner, chunks.at(-1)))) chunks.pop();
    const pixelChunks = chunks.filter(({ type }) => type === 'IDAT');
    if (pixelChunks.length === 0) throw damaged();
    await assertStreamEnds(scanner, pixelChunks);
    return { length: chunks.at(-1).end, ending: END_CHUNK };
}

export default {
    matches: (start) => tagAt(start, 0, 8) === '\x89PNG\r\n\x1a\n',
    readHeader,
    assertFinished,
    assertWhole,
};
