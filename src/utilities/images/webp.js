import { strToU8 } from 'fflate';

import { createScanner, damaged, endsInZeros, littleEndian, tagAt, toBigEndian } from './bytes';
import { readOrientation } from './orientation';

const [PROFILE_FLAG, ALPHA_FLAG, EXIF_FLAG, ANIMATION_FLAG] = [0x20, 0x10, 0x08, 0x02];
const FIRST_CHUNK = 12;
const AFTER_VP8X = 30;
const FRAME_HEADER_BYTES = 16;

const toLittleEndian = (value, length = 4) => toBigEndian(value).reverse().slice(0, length);

const isFrame = ({ type }) => type === 'ANMF';

// Lists whole chunks, and stops after one that `isLast` or where they give out. `end` leaves out padding.
async function listChunks(scanner, offset, limit, isLast = () => false) {
    const chunks = [];
    for (let start = offset; start + 8 <= limit;) {
        scanner.countPart();
        const head = await scanner.from(start, 8);
        const chunk = { type: tagAt(head, 0), start, end: start + 8 + littleEndian(head, 4, 4) };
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
    return { orientation: await readOrientation(scanner, last.start + 8, last.end), exifChunk: last };
}

async function readHeader(scanner) {
    // The smallest lossless file is shorter than the other two layouts' headers.
    const start = await scanner.from(0, 25);
    const fileEnd = littleEndian(start, 4, 4) + 8;
    const layout = tagAt(start, 12);

    if (layout === 'VP8L') {
        const bits = littleEndian(start, 21, 4);
        const hasAlpha = ((bits >> 28) & 1) === 1;
        return { fileEnd, width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1, hasAlpha };
    }
    if (layout === 'VP8 ' && tagAt(start, 23, 3) === '\x9d\x01\x2a') {
        const [width, height] = [26, 28].map((at) => littleEndian(start, at, 2) & 0x3fff);
        return { fileEnd, width, height };
    }
    if (layout !== 'VP8X') throw damaged();
    return {
        fileEnd,
        width: littleEndian(start, 24, 3) + 1,
        height: littleEndian(start, 27, 3) + 1,
        // An animation's first frame may not cover the canvas, whatever the flag says.
        hasAlpha: (start[20] & (ALPHA_FLAG | ANIMATION_FLAG)) !== 0,
        ...(start[20] & EXIF_FLAG ? await findExif(scanner, Math.min(fileEnd, scanner.size)) : {}),
    };
}

// The data of a still picture, or of an animation's first frame.
async function findPicture(scanner, chunks) {
    const frame = chunks.find(isFrame);
    const parts = frame ? await listChunks(scanner, frame.start + 8 + FRAME_HEADER_BYTES, frame.end) : chunks;
    const picture = parts.find(({ type }) => type === 'VP8 ' || type === 'VP8L');
    if (!picture) throw damaged();
    return picture;
}

// Lossy data begins with a header for each 16×16 block. Equal blocks make the bits of those repeat.
async function endsInEqualBlocks(scanner, dataStart) {
    const headersEnd = dataStart + 10 + (littleEndian(await scanner.at(dataStart, 3), 0, 3) >> 5);
    // Their last three bytes only close the coding.
    const bytes = await scanner.at(Math.max(0, headersEnd - 43), 40);
    const bits = Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
    return bits.slice(0, -1).includes(bits.slice(-24));
}

// A flat area ends lossy data in zeros, as an unfinished download does, but in under 2 bytes a block.
// Only an encoder's fastest setting spends more on it, though under half of the data.
async function isFilledWithZeros(scanner, { start, end }, { width, height }) {
    const blockCount = Math.ceil(width / 16) * Math.ceil(height / 16);
    if (!(await endsInZeros(scanner, end, 16 + 2 * blockCount))) return false;
    const isFlat = await endsInEqualBlocks(scanner, start + 8);
    return !isFlat || endsInZeros(scanner, end, (end - start) >> 1);
}

async function assertWhole(scanner, header) {
    const { fileEnd } = header;
    const chunks = await listChunks(scanner, FIRST_CHUNK, Math.min(fileEnd, scanner.size));
    const picture = await findPicture(scanner, chunks);
    // In lossless data only a decoder could tell filler from a flat picture.
    if (picture.type === 'VP8 ' && (await isFilledWithZeros(scanner, picture, header))) throw damaged();
    if (fileEnd <= scanner.size && chunks.at(-1).end >= fileEnd - 1) return undefined;

    // Only metadata or later frames are missing, but decoders insist on the length at the file's start.
    const { end } = isFrame(chunks.at(-1)) ? chunks.find(isFrame) : chunks.at(-1);
    return asFile([{ start: FIRST_CHUNK, end }, new Uint8Array(end % 2)]);
}

const chunkStart = (type, length) => Uint8Array.of(...strToU8(type, true), ...toLittleEndian(length));

function asFile(pieces) {
    const length = pieces.reduce((sum, piece) => sum + (piece.length ?? piece.end - piece.start), 4);
    return [chunkStart('RIFF', length), strToU8('WEBP', true), ...pieces];
}

// The pieces of a copy of a still picture that has the ICC `profile`: bytes, and ranges of `file`.
export async function withProfile(file, profile) {
    const scanner = createScanner(file);
    const { width, height, hasAlpha, fileEnd } = await readHeader(scanner);
    const isExtended = tagAt(await scanner.at(FIRST_CHUNK, 4), 0) === 'VP8X';
    return asFile([
        chunkStart('VP8X', 10),
        toLittleEndian(PROFILE_FLAG | (hasAlpha ? ALPHA_FLAG : 0)),
        ...[width, height].map((side) => toLittleEndian(side - 1, 3)),
        chunkStart('ICCP', profile.length),
        profile.slice(),
        new Uint8Array(profile.length % 2),
        { start: isExtended ? AFTER_VP8X : FIRST_CHUNK, end: fileEnd },
    ]);
}

export default {
    matches: (start) => tagAt(start, 0) === 'RIFF' && tagAt(start, 8) === 'WEBP',
    readHeader,
    assertWhole,
};
