// Finds where a JPEG's picture ends by counting its blocks, for files that do not say.
import { bigEndian, damaged } from './bytes';
import { createSkipper } from './jpegBlocks';
import {
    END_OF_IMAGE,
    HUFFMAN_TABLES,
    isFrame,
    isRestart,
    nextMarker,
    nextSegment,
    RESTART_INTERVAL,
    START_OF_SCAN,
    withinInterval,
    withinScan,
} from './jpegMarkers';

const PROGRESSIVE_FRAME = 0xc2;
const BITE_BYTES = 16 * 1024;
const UNITS_PER_BITE = 1024;
// A unit has at most 10 blocks of 64 coefficients, each of at most 32 bits.
const MAX_UNIT_BITS = 10 * 64 * 32;

function readFrame(marker, data) {
    // Later kinds of frame are lossless or arithmetic, which phones cannot decode.
    if (marker > PROGRESSIVE_FRAME) throw damaged();
    const components = Array.from({ length: bigEndian(data, 5, 1) }, (_, index) => {
        const sampling = data[7 + index * 3];
        const missing = new Uint8Array(64).fill(1);
        return { id: data[6 + index * 3], across: sampling >> 4, down: sampling & 15, missing };
    });
    if (components.some(({ across, down }) => !across || !down)) throw damaged();
    return {
        components,
        isProgressive: marker === PROGRESSIVE_FRAME,
        // In units of the least sampled component, and not yet rounded up.
        columns: bigEndian(data, 3, 2) / (8 * Math.max(...components.map(({ across }) => across))),
        rows: bigEndian(data, 1, 2) / (8 * Math.max(...components.map(({ down }) => down))),
    };
}

function readTables(data, tables) {
    for (let at = 0; at + 17 <= data.length;) {
        const end = at + 17 + data.subarray(at + 1, at + 17).reduce((sum, count) => sum + count);
        tables[data[at]] = data.slice(at + 1, end);
        at = end;
    }
}

// A unit is one block in a scan of one component, and otherwise each component's blocks for one area.
function readScan(data, frame, tables) {
    const parts = Array.from({ length: data[0] }, (_, index) => {
        const component = frame?.components.find(({ id }) => id === data[1 + index * 2]);
        if (!component) throw damaged();
        const choice = data[2 + index * 2];
        const blockCount = data[0] > 1 ? component.across * component.down : 1;
        return { component, blockCount, dc: tables[choice >> 4], ac: tables[0x10 | (choice & 15)] };
    });
    if (parts.length === 0) throw damaged();
    const [first, last, precision] = frame.isProgressive ? data.subarray(-3) : [0, 63, 0];
    const { across, down } = parts.length > 1 ? { across: 1, down: 1 } : parts[0].component;
    const count = (units) => Math.ceil(units - 1e-9);
    return {
        parts,
        first,
        last,
        isRefining: precision >> 4 > 0,
        isFinal: (precision & 15) === 0,
        unitCount: count(frame.columns * across) * count(frame.rows * down),
    };
}

// Every scan up to the one that gives the last bit of the last coefficient.
async function listScans(scanner) {
    const [scans, tables] = [[], {}];
    let [frame, interval] = [null, 0];
    for (let offset = 2; ;) {
        const { marker, start, end } = await nextSegment(scanner, offset, withinScan);
        const data = await scanner.at(start, end - start);
        offset = end;
        if (marker === END_OF_IMAGE) throw damaged();
        if (isFrame(marker)) frame = readFrame(marker, data);
        if (marker === HUFFMAN_TABLES) readTables(data, tables);
        if (marker === RESTART_INTERVAL) interval = bigEndian(data, 0, 2);
        if (marker !== START_OF_SCAN) continue;

        const scan = { ...readScan(data, frame, tables), start: end, interval };
        scans.push(scan);
        if (scan.isFinal)
            scan.parts.forEach(({ component }) => component.missing.fill(0, scan.first, scan.last + 1));
        if (frame.components.every(({ missing }) => !missing.includes(1))) return scans;
    }
}

// The compressed data at the start of `bytes`, without the zero that follows each 0xFF.
function unstuff(bytes) {
    const data = new Uint8Array(bytes.length);
    for (let at = 0, length = 0; ;) {
        const found = bytes.indexOf(0xff, at);
        const isStuffed = found !== -1 && bytes[found + 1] === 0;
        const stop = found === -1 ? bytes.length : found + (isStuffed ? 1 : 0);
        data.set(bytes.subarray(at, stop), length);
        length += stop - at;
        at = stop + 1;
        if (!isStuffed) return { data: data.subarray(0, length), isLast: stop < BITE_BYTES - 1 };
    }
}

function stuffedLength(data, length) {
    let total = length;
    for (let at = data.indexOf(0xff); at !== -1 && at < length; at = data.indexOf(0xff, at + 1)) total++;
    return total;
}

// Steps over the units from `unit` up to `endUnit`, and resolves to the offset after them.
async function skipUnits(scanner, start, skippers, unit, endUnit) {
    for (let offset = start, at = 0, next = unit; ; at &= 7) {
        await scanner.pace();
        const { data, isLast } = unstuff(
            await scanner.at(offset, Math.min(BITE_BYTES, scanner.size - offset)),
        );
        const bitCount = data.length * 8;
        const safeBits = isLast ? bitCount : bitCount - MAX_UNIT_BITS;
        for (const stop = Math.min(endUnit, next + UNITS_PER_BITE); next < stop && at <= safeBits; next++) {
            for (let block = 0; block < skippers.length; block++) at = skippers[block](data, at, next);
        }
        if (at > bitCount) throw damaged();
        if (next === endUnit) return offset + stuffedLength(data, Math.ceil(at / 8));
        offset += stuffedLength(data, at >> 3);
    }
}

// Restart markers split a scan into intervals. Unless every block is needed, all but the last are only counted.
async function skipScan(scanner, scan, nonZero, needsEveryBlock) {
    const skippers = scan.parts.flatMap((part) =>
        Array(part.blockCount).fill(createSkipper(part, scan, nonZero)),
    );
    const interval = scan.interval || scan.unitCount;
    for (let offset = scan.start, unit = 0; ; unit += interval) {
        if (unit + interval >= scan.unitCount)
            return skipUnits(scanner, offset, skippers, unit, scan.unitCount);
        if (needsEveryBlock) offset = await skipUnits(scanner, offset, skippers, unit, unit + interval);
        const { marker, body } = await nextMarker(scanner, offset, withinInterval);
        if (!isRestart(marker) || (marker & 7) !== (unit / interval) % 8) throw damaged();
        offset = body;
    }
}

// The offset after the picture's last block. Throws if the data stops before that.
export async function findPictureEnd(scanner) {
    const scans = await listScans(scanner);
    const last = scans.at(-1);
    const nonZero = last.first > 0 ? new Int32Array(last.unitCount * 2) : null;
    // A refining scan can be followed only by knowing what the earlier ones left.
    const buildsOn = (scan) =>
        last.isRefining &&
        last.first > 0 &&
        scan.first > 0 &&
        scan.parts[0].component === last.parts[0].component;
    for (const scan of scans.slice(0, -1).filter(buildsOn)) await skipScan(scanner, scan, nonZero, true);
    return skipScan(scanner, last, nonZero, false);
}
