import { unzlibSync } from 'fflate';

import { bigEndian, createScanner, damaged, tagAt } from './bytes';
import { MAX_EXIF_BYTES, readOrientation } from './orientation';
import { checksumOf, createPixelReader, listChunks, PNG_END, PNG_SIGNATURE } from './pngChunks';

const BITE_BYTES = 32 * 1024;
const CHANNELS_BY_COLOUR_TYPE = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };
// Each pass of an interlaced picture: its first column and row, and the gaps between its columns and rows.
const INTERLACED_PASSES = [
    [0, 0, 8, 8],
    [4, 0, 8, 8],
    [0, 4, 4, 8],
    [2, 0, 4, 4],
    [0, 2, 2, 4],
    [1, 0, 2, 2],
    [0, 1, 1, 2],
];

// Some editors write EXIF after the pixels. Looking at the file's end saves walking all of it.
async function findTrailingExif(scanner) {
    const tailStart = Math.max(0, scanner.size - MAX_EXIF_BYTES);
    const tail = await scanner.at(tailStart, scanner.size - tailStart);
    for (let at = tail.indexOf(0x58, 5); at !== -1; at = tail.indexOf(0x58, at + 1)) {
        if (!/^eXIf(II|MM)$/.test(tagAt(tail, at - 1, 6))) continue;
        const end = tailStart + at + 7 + bigEndian(tail, at - 5, 4);
        if (end <= scanner.size) return { start: tailStart + at - 5, end };
    }
    return null;
}

async function readHeader(scanner) {
    const chunks = await listChunks(scanner, 'IDAT');
    const find = (wanted) => chunks.find(({ type }) => type === wanted);
    if (!find('IHDR') || !find('IDAT')) throw damaged();
    const fields = await scanner.at(find('IHDR').start + 8, 13);
    const header = {
        width: bigEndian(fields, 0, 4),
        height: bigEndian(fields, 4, 4),
        pixelBits: fields[8] * CHANNELS_BY_COLOUR_TYPE[fields[9]],
        isInterlaced: fields[12] === 1,
        hasAlpha: Boolean(fields[9] & 4 || find('tRNS')),
        isApplePng: Boolean(find('CgBI')),
    };
    const exifChunk = find('eXIf') ?? (await findTrailingExif(scanner));
    if (!exifChunk) return header;
    return {
        ...header,
        exifChunk,
        orientation: await readOrientation(scanner, exifChunk.start + 8, exifChunk.end),
    };
}

// The length of the inflated pixel data. Each row begins with a byte that names its filter.
function pixelBytes({ width, height, pixelBits, isInterlaced }) {
    return (isInterlaced ? INTERLACED_PASSES : [[0, 0, 1, 1]]).reduce((sum, [left, top, across, down]) => {
        const [columns, rows] = [Math.ceil((width - left) / across), Math.ceil((height - top) / down)];
        return columns > 0 ? sum + rows * (1 + Math.ceil((columns * pixelBits) / 8)) : sum;
    }, 0);
}

async function isIntact(scanner, { start, end }) {
    if (end > scanner.size) return false;
    let checksum = 0;
    for (let offset = start + 4; offset < end - 4; offset += BITE_BYTES) {
        checksum = checksumOf(await scanner.at(offset, Math.min(BITE_BYTES, end - 4 - offset)), checksum);
        await scanner.pace();
    }
    return checksum === bigEndian(await scanner.at(end - 4, 4), 0, 4);
}

async function assertWhole(scanner, header) {
    const chunks = await listChunks(scanner, 'IEND');
    const last = chunks.at(-1);
    if (last.type === 'IEND' && last.end <= scanner.size) return undefined;

    // Zeros or other data may have filled the rest of the last chunk.
    if (!(await isIntact(scanner, last))) chunks.pop();
    const readInto = createPixelReader(scanner, chunks);
    const bite = new Uint8Array(BITE_BYTES);
    for (let left = pixelBytes(header); left > 0; left -= BITE_BYTES) await readInto(bite.subarray(0, left));
    return [{ start: 0, end: chunks.at(-1).end }, PNG_END];
}

// The ICC profile of a PNG, if it has one for RGB.
export async function readRgbProfile(file) {
    const scanner = createScanner(file);
    const chunk = (await listChunks(scanner, 'IDAT')).find(({ type }) => type === 'iCCP');
    if (!chunk) return null;
    const data = await scanner.at(chunk.start + 8, chunk.end - chunk.start - 12);
    const profile = unzlibSync(data.subarray(data.indexOf(0) + 2));
    return tagAt(profile, 16) === 'RGB ' ? profile : null;
}

export default { matches: (start) => tagAt(start, 0, 8) === PNG_SIGNATURE, readHeader, assertWhole };
