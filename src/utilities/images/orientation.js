import { joined, tagAt, viewOf } from './bytes';
import { readTiffTags } from './tiff';

const ORIENTATION_TAG = 0x0112;

// EXIF orientation, 1 to 8. Broken metadata counts as upright: the pixels may be fine.
export function readOrientation(exif) {
    const orientation = readTiffTags(tagAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif).get(
        ORIENTATION_TAG,
    );
    return orientation >= 1 && orientation <= 8 ? orientation : 1;
}

export const uprightSize = ({ width, height }, orientation) =>
    orientation >= 5 ? { width: height, height: width } : { width, height };

// Turn clockwise by `degrees`, then mirror left to right.
export const uprightTurn = (orientation) => ({
    degrees: [0, 0, 180, 180, 90, 90, 270, 270][orientation - 1],
    mirrored: [2, 4, 5, 7].includes(orientation),
});

// As far as the flag that says a WEBP has EXIF.
export const WEBP_START_BYTES = 21;

// Where decoders disagree on whether to follow EXIF, its chunk is cut out and the app turns the image itself.
// Lists what remains of a file that begins with `start`: bytes, and `{ start, end }` ranges of the file.
export function partsWithoutExif(start, size, { type, exifChunk }) {
    const head = new Uint8Array(start.subarray(0, type === 'webp' ? WEBP_START_BYTES : 0));
    if (type === 'webp') {
        viewOf(head).setUint32(4, viewOf(head).getUint32(4, true) - (exifChunk.end - exifChunk.start), true);
        head[20] &= ~0x08;
    }
    return [head, { start: head.length, end: exifChunk.start }, { start: exifChunk.end, end: size }];
}

export function withoutExifChunk(bytes, header) {
    const [head, ...ranges] = partsWithoutExif(bytes, bytes.length, header);
    return joined([head, ...ranges.map(({ start, end }) => bytes.subarray(start, end))]);
}
