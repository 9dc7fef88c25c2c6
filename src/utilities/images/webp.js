import { damaged, tagAt, viewOf } from './bytes';
import { readOrientation } from './orientation';

const ALPHA_FLAG = 0x10;
const EXIF_FLAG = 0x08;

async function findExif(scanner, fileEnd) {
    for (let start = 12; start + 8 <= fileEnd;) {
        const head = await scanner.at(start, 8);
        const length = viewOf(head).getUint32(4, true);
        const end = start + 8 + length + (length % 2);
        if (tagAt(head, 0) === 'EXIF') {
            const orientation = readOrientation(await scanner.at(start + 8, length));
            return { orientation, exifChunk: { start, end: Math.min(end, fileEnd) } };
        }
        start = end;
    }
    return {};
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

async function assertWhole(scanner, { fileEnd }) {
    if (fileEnd > scanner.size) throw damaged();
}

export default {
    matches: (start) => tagAt(start, 0) === 'RIFF' && tagAt(start, 8) === 'WEBP',
    readHeader,
    assertWhole,
};
