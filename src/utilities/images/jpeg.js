import { bigEndian, damaged, endsInZeros, tagAt, unlessDamaged } from './bytes';
import { END_OF_IMAGE, isFrame, nextSegment, START_OF_SCAN, withinScan } from './jpegMarkers';
import { findPictureEnd } from './jpegScans';
import { readOrientation } from './orientation';

const APP1 = 0xe1;
const APP2 = 0xe2;
// Real data often ends in one zero byte and seldom in two, and a maker's trailer may start with two.
const SUSPECT_ZEROS = 3;
// Before an end marker, only a long run is worth counting the blocks for.
const SUSPECT_GAP_BYTES = 4096;

// What a progressive file has between scans: tables, the next scan, comments and metadata.
const mayFollowScan = (marker) =>
    [0xc4, 0xcc, START_OF_SCAN, 0xdb, 0xdc, 0xdd, 0xfe].includes(marker) ||
    (marker >= 0xe0 && marker <= 0xef);

async function readHeader(scanner) {
    const header = {};
    for (let offset = 2; ;) {
        const { marker, start, end } = await nextSegment(scanner, offset);
        if (marker === END_OF_IMAGE) throw damaged();
        if (marker === START_OF_SCAN) return { ...header, dataStart: end };
        offset = end;

        if (isFrame(marker)) {
            const frame = await scanner.at(start, 6);
            Object.assign(header, { height: bigEndian(frame, 1, 2), width: bigEndian(frame, 3, 2) });
        } else if (marker === APP1 && !header.exifChunk && tagAt(await scanner.at(start, 4), 0) === 'Exif') {
            header.orientation = await readOrientation(scanner, start, end);
            header.exifChunk = { start: start - 4, end };
        } else if (marker === APP2 && tagAt(await scanner.at(start, 4), 0) === 'ICC_') {
            header.hasProfile = true;
        }
    }
}

// Stops at the first end marker, so the video or gain map that may follow is never read.
async function findEnding(scanner, { dataStart }) {
    for (let offset = dataStart; ;) {
        const { marker, start, end } = await nextSegment(scanner, offset, withinScan);
        if (marker === END_OF_IMAGE) return start - 2;
        if (!mayFollowScan(marker)) throw damaged();
        offset = end;
    }
}

async function assertWhole(scanner, header) {
    const ending = await unlessDamaged(findEnding(scanner, header));
    if (ending && !(await endsInZeros(scanner, ending, SUSPECT_GAP_BYTES))) return undefined;

    const length = await findPictureEnd(scanner);
    // Zeros decode as blocks too. Those of a flat area stop where the picture does; filler goes on.
    const beyond = length + SUSPECT_ZEROS;
    if (beyond <= scanner.size && (await endsInZeros(scanner, beyond, 2 * SUSPECT_ZEROS))) throw damaged();
    return ending ? undefined : [{ start: 0, end: length }, Uint8Array.of(0xff, END_OF_IMAGE)];
}

export default { matches: (start) => tagAt(start, 0, 3) === '\xff\xd8\xff', readHeader, assertWhole };
