import { tagAt, viewOf } from './bytes';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

// EXIF orientation, 1 to 8. Broken metadata counts as upright: the pixels may be fine.
export function readOrientation(exif) {
    const tiff = tagAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif;
    if (tiff.length < 8) return 1;
    const view = viewOf(tiff);
    const littleEndian = tagAt(tiff, 0, 2) === 'II';
    const directory = view.getUint32(4, littleEndian);
    if (directory + 2 > tiff.length) return 1;

    const end = Math.min(tiff.length, directory + 2 + view.getUint16(directory, littleEndian) * ENTRY_BYTES);
    for (let entry = directory + 2; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
        if (view.getUint16(entry, littleEndian) !== ORIENTATION_TAG) continue;
        const orientation = view.getUint16(entry + 8, littleEndian);
        return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
    return 1;
}

export const uprightSize = ({ width, height }, orientation) =>
    orientation >= 5 ? { width: height, height: width } : { width, height };

// Turn clockwise by `degrees`, then mirror left to right.
export const uprightTurn = (orientation) => ({
    degrees: [0, 0, 180, 180, 90, 90, 270, 270][orientation - 1],
    mirrored: [2, 4, 5, 7].includes(orientation),
});

// Where decoders disagree on whether to follow EXIF, its chunk is cut out and the app turns the image itself.
export function withoutExifChunk(bytes, { type, exifChunk }) {
    const rest = new Uint8Array(bytes.length - (exifChunk.end - exifChunk.start));
    rest.set(bytes.subarray(0, exifChunk.start));
    rest.set(bytes.subarray(exifChunk.end), exifChunk.start);
    if (type === 'webp') {
        const riffLength = viewOf(bytes).getUint32(4, true) - (bytes.length - rest.length);
        viewOf(rest).setUint32(4, riffLength, true);
        rest[20] &= ~0x08;
    }
    return rest;
}
