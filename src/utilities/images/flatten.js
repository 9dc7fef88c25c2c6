import { viewOf } from './bytes';
import { readRgbaRows } from './pngRows';

const BMP_HEADER_BYTES = 54;
const BATCH_BYTES = 512 * 1024;

export const flattenedBytes = ({ width, height }) => BMP_HEADER_BYTES + width * height * 4;

function bmpHeader(size) {
    const header = new Uint8Array(BMP_HEADER_BYTES);
    const view = viewOf(header);
    header.set([0x42, 0x4d]);
    view.setUint32(2, flattenedBytes(size), true);
    view.setUint32(10, BMP_HEADER_BYTES, true);
    view.setUint32(14, 40, true);
    view.setInt32(18, size.width, true);
    // A negative height puts the top row first, so rows can be written as they arrive.
    view.setInt32(22, -size.height, true);
    view.setUint16(26, 1, true);
    view.setUint16(28, 32, true);
    return header;
}

// RGBA words in, opaque BGRA words out.
function blendOntoWhite(row, target, start) {
    for (let x = 0, end = row.length; x < end; x++) {
        const pixel = row[x];
        const alpha = pixel >>> 24;
        if (alpha === 0) {
            target[start + x] = -1;
        } else if (alpha === 255) {
            target[start + x] = (pixel & ~0xff00ff) | ((pixel & 255) << 16) | ((pixel >> 16) & 255);
        } else {
            // How far each channel is from white, times alpha, divided by 255 with rounding.
            const red = (~pixel & 255) * alpha + 128;
            const green = ((~pixel >> 8) & 255) * alpha + 128;
            const blue = ((~pixel >> 16) & 255) * alpha + 128;
            target[start + x] = ~(
                (((red + (red >> 8)) >> 8) << 16) |
                ((green + (green >> 8)) & 0xff00) |
                ((blue + (blue >> 8)) >> 8)
            );
        }
    }
}

export async function hasTransparentPixel(file, header) {
    let found = false;
    if (!header.hasAlpha) return found;
    await readRgbaRows(file, header, (row) => {
        found ||= row.some((pixel) => pixel >>> 24 !== 255);
    });
    return found;
}

// Lays an RGBA PNG on white and hands `write` the result in pieces, as a BMP: it needs no compressing.
export async function flattenOntoWhite(file, header, write) {
    const batch = new Int32Array(header.width * Math.ceil(BATCH_BYTES / 4 / header.width));
    let used = 0;
    const flush = () => {
        write(new Uint8Array(batch.buffer).slice(0, used * 4));
        used = 0;
    };
    write(bmpHeader(header));
    await readRgbaRows(file, header, (row) => {
        blendOntoWhite(row, batch, used);
        used += row.length;
        if (used === batch.length) flush();
    });
    if (used > 0) flush();
}
