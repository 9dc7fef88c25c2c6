import { bigEndian, littleEndian, tagAt } from './bytes';

const ENTRY_BYTES = 12;

// The tags of a TIFF's first directory, as far as `tiff` holds it, each with the first 16 bits of its value.
export function readTiffTags(tiff) {
    const tags = new Map();
    if (tiff.length < 8) return tags;
    const numberAt = tagAt(tiff, 0, 2) === 'II' ? littleEndian : bigEndian;
    const directory = numberAt(tiff, 4, 4);
    if (directory + 2 > tiff.length) return tags;

    const end = Math.min(tiff.length, directory + 2 + numberAt(tiff, directory, 2) * ENTRY_BYTES);
    for (let entry = directory + 2; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES)
        tags.set(numberAt(tiff, entry, 2), numberAt(tiff, entry + 8, 2));
    return tags;
}
