import { tagAt, viewOf } from './bytes';

const ENTRY_BYTES = 12;

// The tags of a TIFF's first directory, as far as `tiff` holds it, each with the first 16 bits of its value.
export function readTiffTags(tiff) {
    const tags = new Map();
    if (tiff.length < 8) return tags;
    const view = viewOf(tiff);
    const littleEndian = tagAt(tiff, 0, 2) === 'II';
    const directory = view.getUint32(4, littleEndian);
    if (directory + 2 > tiff.length) return tags;

    const end = Math.min(tiff.length, directory + 2 + view.getUint16(directory, littleEndian) * ENTRY_BYTES);
    for (let entry = directory + 2; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES)
        tags.set(view.getUint16(entry, littleEndian), view.getUint16(entry + 8, littleEndian));
    return tags;
}
