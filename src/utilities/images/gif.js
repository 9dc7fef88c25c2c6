import { damaged, tagAt, viewOf } from './bytes';

const EXTENSION = 0x21;
const FRAME = 0x2c;
const TRAILER = 0x3b;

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

async function skipBlocks(scanner, offset) {
    for (let position = offset; ;) {
        const bytes = await scanner.from(position, 1);
        let at = 0;
        while (at < bytes.length && bytes[at] !== 0) at += bytes[at] + 1;
        if (at < bytes.length) return position + at + 1;
        position += at;
    }
}

// Some encoders leave out the trailer, so ending right after a frame counts as whole.
async function assertWhole(scanner, { dataStart }) {
    let hasFrame = false;
    for (let offset = dataStart; !(hasFrame && offset === scanner.size);) {
        const [introducer] = await scanner.at(offset, 1);
        if (introducer === TRAILER && hasFrame) return;
        if (introducer === EXTENSION) {
            offset = await skipBlocks(scanner, offset + 2);
        } else if (introducer === FRAME) {
            const descriptor = await scanner.at(offset, 10);
            offset = await skipBlocks(scanner, offset + 11 + paletteBytes(descriptor[9]));
            hasFrame = true;
        } else {
            throw damaged();
        }
    }
}

export default { matches: (start) => /^GIF8[79]a$/.test(tagAt(start, 0, 6)), readHeader, assertWhole };
