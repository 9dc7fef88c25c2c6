import { AppError } from '../errors';
import { createScanner, damaged, unlessDamaged } from './bytes';
import gif from './gif';
import heic from './heic';
import jpg from './jpeg';
import { uprightSize } from './orientation';
import { nameOtherType } from './otherTypes';
import png from './png';
import webp from './webp';

const PARSERS = { jpg, png, webp, gif, heic };
const HEADER_WINDOW_BYTES = 64 * 1024;

const isSide = (length) => Number.isInteger(length) && length > 0;

// Type, upright size and transparency, from the file's own bytes. A known type whose header
// cannot be read comes back as 0×0, so that it can be queued and then fail with its reason.
export async function readHeader(file) {
    const scanner = createScanner(file, HEADER_WINDOW_BYTES);
    const start = await scanner.from(0, Math.min(64, file.size));
    const type = Object.keys(PARSERS).find((name) => PARSERS[name].matches(start.subarray(0, 64)));
    if (!type) throw new AppError('unsupported', { detail: nameOtherType(start) });

    const found = await unlessDamaged(PARSERS[type].readHeader(scanner));
    if (!isSide(found?.width) || !isSide(found.height)) return { type, width: 0, height: 0 };
    const { orientation = 1, hasAlpha = false, exifChunk, ...stored } = found;
    return {
        ...stored,
        ...uprightSize(stored, orientation),
        type,
        orientation,
        hasAlpha,
        exifChunk: orientation === 1 ? undefined : exifChunk,
    };
}

// Phone decoders fill the missing part of a cut-off file with grey, so the app checks for itself.
// A picture can be whole in a file that decoders refuse. This then resolves to the pieces of a mended
// copy: bytes, and `{ start, end }` ranges of the file.
export async function assertWhole(file, header) {
    if (!header.width) throw damaged();
    return PARSERS[header.type].assertWhole(createScanner(file), header);
}

// The header of one of the app's own outputs, which must be whole with no mending.
export async function readOutputHeader(file) {
    const header = await readHeader(file);
    // A WEBP states its length, so nothing has to be guessed from its zeros.
    const isShort = header.fileEnd ? header.fileEnd > file.size : await assertWhole(file, header);
    if (isShort) throw damaged();
    return header;
}
