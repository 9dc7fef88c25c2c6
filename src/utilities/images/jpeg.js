import { damaged, tagAt, viewOf } from './bytes';
import { readOrientation } from './orientation';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP1 = 0xe1;
const APP2 = 0xe2;

const isFrame = (marker) => marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);
// Stuffed zeros, padding and restart markers belong to the compressed data.
const isData = (marker) => marker === 0x00 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd7);
// What a progressive file has between scans: tables, the next scan, comments and metadata.
const mayFollowScan = (marker) =>
    [0xc4, 0xcc, START_OF_SCAN, 0xdb, 0xdc, 0xdd, 0xfe].includes(marker) ||
    (marker >= 0xe0 && marker <= 0xef);

async function nextMarker(scanner, offset) {
    for (let position = offset; ;) {
        const bytes = await scanner.from(position, 2);
        const last = bytes.length - 1;
        for (let at = bytes.indexOf(0xff); at !== -1 && at < last; at = bytes.indexOf(0xff, at + 1)) {
            if (!isData(bytes[at + 1])) return { marker: bytes[at + 1], body: position + at + 2 };
        }
        position += last;
    }
}

const segmentLength = async (scanner, body) => viewOf(await scanner.at(body, 2)).getUint16(0);

async function readHeader(scanner) {
    const header = {};
    for (let offset = 2; ;) {
        const { marker, body } = await nextMarker(scanner, offset);
        if (marker === END_OF_IMAGE) throw damaged();
        offset = body + (await segmentLength(scanner, body));
        if (marker === START_OF_SCAN) return { ...header, dataStart: offset };

        if (isFrame(marker)) {
            const frame = viewOf(await scanner.at(body, 8));
            Object.assign(header, { height: frame.getUint16(3), width: frame.getUint16(5) });
        } else if (
            marker === APP1 &&
            !header.exifChunk &&
            tagAt(await scanner.at(body + 2, 4), 0) === 'Exif'
        ) {
            header.orientation = readOrientation(await scanner.at(body + 2, Math.max(0, offset - body - 2)));
            header.exifChunk = { start: body - 2, end: offset };
        } else if (marker === APP2 && tagAt(await scanner.at(body + 2, 4), 0) === 'ICC_') {
            header.hasProfile = true;
        }
    }
}

// Stops at the first end marker, so the video or gain map that may follow is never read.
async function assertWhole(scanner, { dataStart }) {
    for (let offset = dataStart; ;) {
        const { marker, body } = await nextMarker(scanner, offset);
        if (marker === END_OF_IMAGE) return;
        if (!mayFollowScan(marker)) throw damaged();
        offset = body + (await segmentLength(scanner, body));
    }
}

export default { matches: (start) => tagAt(start, 0, 3) === '\xff\xd8\xff', readHeader, assertWhole };
