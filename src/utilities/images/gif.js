import { damaged, endsInZeros, joined, tagAt, viewOf } from './bytes';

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
        width: viewOf(start).getUint16(6, true),
        height: viewOf(start).getUint16(8, true),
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
            if (bytes[at] < 64) scanner.step();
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

// The first frame's start, and the ranges of the extensions before it. Stray bytes may lie between them.
async function findFrame(scanner, offset) {
    const extensions = [];
    for (let start = offset; ;) {
        scanner.step();
        const [introducer] = await scanner.from(start, 1);
        if (introducer === FRAME) return { start, extensions };
        if (introducer === TRAILER) throw damaged();
        const end = introducer === EXTENSION ? await skipBlocks(scanner, start + 2) : start + 1;
        if (introducer === EXTENSION) extensions.push([start, end]);
        start = end;
    }
}

// Only the first frame is resized, so a decoder is given nothing after it.
async function assertWhole(scanner, { dataStart }) {
    const { start, extensions } = await findFrame(scanner, dataStart);
    const frame = viewOf(await scanner.at(start, 10));
    const pixelsStart = start + 10 + paletteBytes(frame.getUint8(9));
    const blocksEnd = await skipBlocks(scanner, pixelsStart + 1);
    const [next] = blocksEnd < scanner.size ? await scanner.at(blocksEnd, 1) : [];
    const length = [EXTENSION, FRAME, TRAILER].includes(next)
        ? blocksEnd - 1
        : await findLastPixel(
              scanner.anew(),
              pixelsStart,
              frame.getUint16(5, true) * frame.getUint16(7, true),
          );
    const ending = Uint8Array.of(0, TRAILER);

    const hasStrayBytes = extensions.reduce((at, [first, end]) => at + end - first, dataStart) < start;
    if (!hasStrayBytes) return next === TRAILER ? undefined : { length, ending };
    const pieces = [];
    for (const [first, end] of [...extensions, [start, length]]) pieces.push(await scanner.copy(first, end));
    return { length: dataStart, ending: joined([...pieces, ending]) };
}

export default { matches: (start) => /^GIF8[79]a$/.test(tagAt(start, 0, 6)), readHeader, assertWhole };
