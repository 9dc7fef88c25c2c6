import { damaged, endsInZeros, joined, tagAt, viewOf } from './bytes';
import { readOrientation } from './orientation';
import { measureLossy } from './vp8';
import { measureLossless } from './vp8l';

const ALPHA_FLAG = 0x10;
const EXIF_FLAG = 0x08;
const FIRST_CHUNK = 12;
const FRAME_HEADER_BYTES = 16;
const MEASURES = { 'VP8 ': measureLossy, VP8L: measureLossless };
// An encoder's last bytes and its padding make up to this many zeros.
const SPARE_ZEROS = 4;

const isFrame = ({ type }) => type === 'ANMF';

// Lists whole chunks, and stops after one that `isLast` or where they give out. `end` leaves out padding.
async function listChunks(scanner, offset, limit, isLast = () => false) {
    const chunks = [];
    for (let start = offset; start + 8 <= limit;) {
        scanner.step();
        const head = await scanner.from(start, 8);
        const chunk = { type: tagAt(head, 0), start, end: start + 8 + viewOf(head).getUint32(4, true) };
        if (head[3] === 0 || chunk.end > limit) break;
        chunks.push(chunk);
        if (isLast(chunk)) break;
        start = chunk.end + (chunk.end % 2);
    }
    return chunks;
}

async function findExif(scanner, limit) {
    const isExif = (chunk) => chunk?.type === 'EXIF';
    const last = (await listChunks(scanner, FIRST_CHUNK, limit, isExif)).at(-1);
    if (!isExif(last)) return {};
    return {
        orientation: readOrientation(await scanner.copy(last.start + 8, last.end)),
        exifChunk: { start: last.start, end: Math.min(last.end + (last.end % 2), limit) },
    };
}

async function readHeader(scanner) {
    // The smallest lossless file is shorter than the other two layouts' headers.
    const start = await scanner.from(0, 25);
    const view = viewOf(start);
    const fileEnd = view.getUint32(4, true) + 8;
    const layout = tagAt(start, 12);

    if (layout === 'VP8L') {
        const bits = view.getUint32(21, true);
        const hasAlpha = ((bits >> 28) & 1) === 1;
        return { fileEnd, width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1, hasAlpha };
    }
    if (layout === 'VP8 ' && tagAt(start, 23, 3) === '\x9d\x01\x2a') {
        return {
            fileEnd,
            width: view.getUint16(26, true) & 0x3fff,
            height: view.getUint16(28, true) & 0x3fff,
        };
    }
    if (layout !== 'VP8X') throw damaged();
    return {
        fileEnd,
        width: (view.getUint32(23, true) >>> 8) + 1,
        height: (view.getUint32(26, true) >>> 8) + 1,
        // An animation's first frame may not cover the canvas, whatever the flag says.
        hasAlpha: (start[20] & (ALPHA_FLAG | 0x02)) !== 0,
        ...(start[20] & EXIF_FLAG ? await findExif(scanner, Math.min(fileEnd, scanner.size)) : {}),
    };
}

async function assertFinished(scanner, { fileEnd }) {
    if (fileEnd > scanner.size) throw damaged();
}

// The data of a still picture, or of an animation's first frame.
async function findPicture(scanner, chunks) {
    const frame = chunks.find(isFrame);
    const parts = frame ? await listChunks(scanner, frame.start + 8 + FRAME_HEADER_BYTES, frame.end) : chunks;
    const picture = parts.find(({ type }) => Object.hasOwn(MEASURES, type));
    if (!picture) throw damaged();
    return picture;
}

// A flat area can end a picture in thousands of zeros. Those stop where the picture does; filler goes on.
async function assertNotFilled(scanner, { type, start, end }) {
    if (!(await endsInZeros(scanner, end, SPARE_ZEROS + 1))) return;
    const used = start + 8 + (await MEASURES[type](await scanner.copy(start + 8, end), scanner.pace));
    if (end - used > SPARE_ZEROS && (await endsInZeros(scanner, used, SPARE_ZEROS + 1))) throw damaged();
}

async function assertWhole(scanner, { fileEnd }) {
    const chunks = await listChunks(scanner, FIRST_CHUNK, Math.min(fileEnd, scanner.size));
    await assertNotFilled(scanner, await findPicture(scanner, chunks));
    if (fileEnd <= scanner.size && chunks.at(-1).end >= fileEnd - 1) return undefined;

    // Only metadata or later frames are missing, but decoders insist on the length at the file's start.
    const { end } = isFrame(chunks.at(-1)) ? chunks.find(isFrame) : chunks.at(-1);
    const ending = joined([new Uint8Array(4), await scanner.copy(8, end), new Uint8Array(end % 2)]);
    viewOf(ending).setUint32(0, ending.length - 4, true);
    return { length: 4, ending };
}

export default {
    matches: (start) => tagAt(start, 0) === 'RIFF' && tagAt(start, 8) === 'WEBP',
    readHeader,
    assertFinished,
    assertWhole,
};
