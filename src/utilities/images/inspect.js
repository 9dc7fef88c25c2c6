import { AppError } from '../errors';
import { createScanner, damaged } from './bytes';
import gif from './gif';
import heic from './heic';
import jpg from './jpeg';
import { uprightSize } from './orientation';
import png from './png';
import webp from './webp';

const PARSERS = { jpg, png, webp, gif, heic };
const HEADER_WINDOW_BYTES = 64 * 1024;
const BODY_WINDOW_BYTES = 512 * 1024;

// A DataView throws RangeError when a length in the file points past the data.
const isBadData = (error) => error.kind === 'damaged' || error.name === 'RangeError';

// Type, upright size and transparency, from the file's own bytes. A known type whose header
// cannot be read comes back as 0×0, so that it can be queued and then fail with its reason.
export async function readHeader(file) {
    const scanner = createScanner(file, HEADER_WINDOW_BYTES);
    const start = await scanner.at(0, Math.min(64, file.size));
    const type = Object.keys(PARSERS).find((name) => PARSERS[name].matches(start));
    if (!type) throw new AppError('unsupported');
    try {
        const {
            orientation = 1,
            hasAlpha = false,
            exifChunk,
            ...stored
        } = await PARSERS[type].readHeader(scanner);
        if (![stored.width, stored.height].every((side) => Number.isInteger(side) && side > 0))
            throw damaged();
        return {
            ...stored,
            ...uprightSize(stored, orientation),
            type,
            orientation,
            hasAlpha,
            exifChunk: orientation === 1 ? undefined : exifChunk,
        };
    } catch (error) {
        if (!isBadData(error)) throw error;
        return { type, width: 0, height: 0 };
    }
}

// Phone decoders fill the missing part of a cut-off file with grey, so the app checks for itself.
// Resolves to `{ length, ending }` when the picture is whole but decoders need the file mended: its first
// `length` bytes, then the bytes of `ending`.
export async function assertWhole(file, header) {
    if (!header.width) throw damaged();
    try {
        const mend = await PARSERS[header.type].assertWhole(createScanner(file, BODY_WINDOW_BYTES), header);
        return mend?.ending && mend;
    } catch (error) {
        throw isBadData(error) ? damaged() : error;
    }
}
