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
const BODY_WINDOW_BYTES = 256 * 1024;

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

async function runCheck(check, file, header) {
    const checking = header.width && check?.(createScanner(file, BODY_WINDOW_BYTES), header);
    const outcome = checking ? await unlessDamaged(checking) : null;
    if (outcome === null) throw damaged();
    return outcome;
}

// Phone decoders fill the missing part of a cut-off file with grey, so the app checks for itself.
// Resolves to `{ length, ending }` when the picture is whole but decoders need the file mended: its first
// `length` bytes, then the bytes of `ending`.
export async function assertWhole(file, header) {
    const mend = await runCheck(PARSERS[header.type].assertWhole, file, header);
    return mend?.ending && mend;
}

// For the app's own outputs, which must need no mending: the file goes on to its format's ending.
export async function assertFinished(file, header) {
    await runCheck(PARSERS[header.type].assertFinished, file, header);
}
