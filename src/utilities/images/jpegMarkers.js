import { bigEndian } from './bytes';

export const HUFFMAN_TABLES = 0xc4;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;
export const RESTART_INTERVAL = 0xdd;

export const isFrame = (marker) => marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);
export const isRestart = (marker) => (marker & 0xf8) === 0xd0;

// What may follow 0xFF without ending a stretch of compressed data.
export const withinInterval = (marker) => marker === 0;
export const withinScan = (marker) => marker === 0 || (marker & 0xf8) === 0xd0;

// The next marker that is not `isData`, and where its body starts. Padding counts against the scanner's limit.
export async function nextMarker(scanner, offset, isData = () => false) {
    for (let position = offset; ;) {
        const bytes = await scanner.from(position, 2);
        const last = bytes.length - 1;
        for (let at = bytes.indexOf(0xff); at !== -1 && at < last; at = bytes.indexOf(0xff, at + 1)) {
            const marker = bytes[at + 1];
            if (isData(marker)) continue;
            if (marker !== 0 && marker !== 0xff) return { marker, body: position + at + 2 };
            scanner.countPart();
        }
        position += last;
    }
}

// The next segment's marker, and the range of its data. Bare markers have none.
export async function nextSegment(scanner, offset, isData) {
    const { marker, body } = await nextMarker(scanner, offset, isData);
    scanner.countPart();
    if (marker === END_OF_IMAGE || isRestart(marker)) return { marker, start: body, end: body };
    const length = bigEndian(await scanner.at(body, 2), 0, 2);
    return { marker, start: body + 2, end: body + Math.max(2, length) };
}
