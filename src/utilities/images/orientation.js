import { strToU8 } from 'fflate';

import { tagAt } from './bytes';
import { pngChunk } from './pngChunks';
import { readTiffTags } from './tiff';

const ORIENTATION_TAG = 0x0112;
export const MAX_EXIF_BYTES = 64 * 1024;

// From the EXIF data in a range of the file: 1 to 8. Broken metadata counts as upright, as the pixels may be fine.
export async function readOrientation(scanner, start, end) {
    const exif = await scanner.at(start, Math.min(MAX_EXIF_BYTES, end - start));
    const tags = readTiffTags(tagAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif);
    const orientation = tags.get(ORIENTATION_TAG);
    return orientation >= 1 && orientation <= 8 ? orientation : 1;
}

export const uprightSize = ({ width, height }, orientation) =>
    orientation >= 5 ? { width: height, height: width } : { width, height };

// Turn clockwise by `degrees`, then mirror left to right.
export const uprightTurn = (orientation) => ({
    degrees: [0, 0, 180, 180, 90, 90, 270, 270][orientation - 1],
    mirrored: [2, 4, 5, 7].includes(orientation),
});

// Decoders disagree on whether to follow EXIF, so the app hides it and turns the picture itself.
// Written over the start of the EXIF chunk, these bytes make it one that decoders skip.
export function exifDisguise({ type, exifChunk: { start, end } }) {
    if (type === 'png') return pngChunk('juNk', new Uint8Array(end - start - 12));
    return strToU8(type === 'webp' ? 'JUNK' : '\xff\xfe', true);
}
