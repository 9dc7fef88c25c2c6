import { damaged, tagAt, viewOf } from './bytes';
import { readOrientation } from './orientation';

const TAIL_BYTES = 64 * 1024;

// Calls `visit` with each chunk, up to and including the first of type `lastType`.
export async function walkChunks(scanner, lastType, visit = () => {}) {
    for (let start = 8; ;) {
        const head = await scanner.at(start, 8);
        const length = viewOf(head).getUint32(0);
        const chunk = { type: tagAt(head, 4), start, end: start + length + 12 };
        if (!/^[a-z]{4}$/i.test(chunk.type)) throw damaged();
        await visit(chunk, () => scanner.at(chunk.start + 8, length));
        if (chunk.type === lastType) return;
        start = chunk.end;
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
    await walkChunks(scanner, 'IDAT', async (chunk, readData) => {
        if (chunk.type === 'tRNS') header.hasAlpha = true;
        if (chunk.type !== 'eXIf') return;
        Object.assign(header, { orientation: readOrientation(await readData()), exifChunk: chunk });
    });
    return header.exifChunk ? header : { ...header, ...(await findTrailingExif(scanner)) };
}

export default {
    matches: (start) => tagAt(start, 0, 8) === '\x89PNG\r\n\x1a\n',
    readHeader,
    assertWhole: (scanner) =>
        walkChunks(scanner, 'IEND', ({ end }) => {
            if (end > scanner.size) throw damaged();
        }),
};
