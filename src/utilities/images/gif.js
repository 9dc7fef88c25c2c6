import { damaged, endsInZeros, littleEndian, tagAt } from './bytes';

const EXTENSION = 0x21;
const FRAME = 0x2c;
const TRAILER = 0x3b;
const MAX_CODE_BITS = 12;
// Real data often ends in one zero byte, and seldom in two.
const SUSPECT_ZEROS = 3;

const paletteBytes = (flags) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

async function readHeader(scanner) {
    const start = await scanner.at(0, 13);
    return {
        width: littleEndian(start, 6, 2),
        height: littleEndian(start, 8, 2),
        hasAlpha: true,
        dataStart: 13 + paletteBytes(start[10]),
    };
}

// Data comes in blocks of up to 255 bytes, until an empty one. Gives the offset after that, or the file's end.
async function skipBlocks(scanner, offset) {
    let position = offset;
    while (position < scanner.size) {
        const bytes = await scanner.from(position, 1);
        let at = 0;
        for (; at < bytes.length && bytes[at] !== 0; at += bytes[at] + 1) {
            if (bytes[at] < 64) scanner.countPart();
        }
        if (at < bytes.length) return position + at + 1;
        position += at;
    }
    return position;
}

// Takes a frame's LZW data a byte at a time, and returns how many pixels it has made so far.
function createPixelCounter(colourBits) {
    const clear = 1 << colourBits;
    const lengths = new Uint16Array(1 << MAX_CODE_BITS).fill(1, 0, clear);
    let [codeBits, free, previous] = [colourBits + 1, clear + 2, 0];
    let [held, heldBits, pixelCount] = [0, 0, 0];
    return (byte) => {
        held |= byte << heldBits;
        for (heldBits += 8; heldBits >= codeBits;) {
            const code = held & ((1 << codeBits) - 1);
            held >>= codeBits;
            heldBits -= codeBits;
            if (previous > 0 && free < lengths.length) lengths[free++] = previous + 1;
            if (free === 1 << codeBits && codeBits < MAX_CODE_BITS) codeBits++;
            if (code === clear) [codeBits, free] = [colourBits + 1, clear + 2];
            previous = code < free ? lengths[code] : 0;
            pixelCount += previous;
        }
        return pixelCount;
    };
}

// The offset after the block that holds a frame's last pixel.
async function findLastPixel(scanner, dataStart, pixelCount) {
    const [colourBits] = await scanner.at(dataStart, 1);
    if (colourBits >= MAX_CODE_BITS) throw damaged();
    const count = createPixelCounter(colourBits);
    for (let offset = dataStart + 1; ;) {
        const [length] = await scanner.from(offset, 1);
        if (length === 0) throw damaged();
        const last = (await scanner.at(offset + 1, length)).findIndex((byte) => count(byte) >= pixelCount);
        // Zeros that fill the rest of a block make pixels too.
        if (last !== -1 && (await endsInZeros(scanner, offset + last + 2, SUSPECT_ZEROS))) throw damaged();
        offset += 1 + length;
        if (last !== -1) return offset;
    }
}

// The first frame's start, and the ranges of the file before it that leave out any stray bytes.
async function findFrame(scanner, offset) {
    const ranges = [{ start: 0, end: offset }];
    for (let start = offset; ; start = ranges.at(-1).end) {
        scanner.countPart();
        const [introducer] = await scanner.from(start, 1);
        if (introducer === FRAME) return { start, ranges };
        if (introducer === TRAILER) throw damaged();
        if (introducer === EXTENSION) ranges.at(-1).end = await skipBlocks(scanner, start + 2);
        else ranges.push({ start: start + 1, end: start + 1 });
    }
}

// Only the first frame is resized, so a decoder is given nothing after it.
async function assertWhole(scanner, { dataStart }) {
    const { start, ranges } = await findFrame(scanner, dataStart);
    const frame = await scanner.at(start, 10);
    const pixelsStart = start + 10 + paletteBytes(frame[9]);
    const blocksEnd = await skipBlocks(scanner, pixelsStart + 1);
    const [next] = blocksEnd < scanner.size ? await scanner.at(blocksEnd, 1) : [];
    if (next === TRAILER && ranges.length === 1) return undefined;

    const end = [EXTENSION, FRAME, TRAILER].includes(next)
        ? blocksEnd - 1
        : await findLastPixel(scanner, pixelsStart, littleEndian(frame, 5, 2) * littleEndian(frame, 7, 2));
    return [...ranges.filter((range) => range.end > range.start), { start, end }, Uint8Array.of(0, TRAILER)];
}

export default { matches: (start) => /^GIF8[79]a$/.test(tagAt(start, 0, 6)), readHeader, assertWhole };
