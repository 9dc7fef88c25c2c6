// Decodes a share of a HEIC file's tiles. Several of these workers split one picture between them.
import { toAppError } from '../../utilities/errors';
import { decodeFactor, planResize } from '../../utilities/geometry';
import { bitmapWithProfile, profileChunk } from './colourProfile';
import { withHeic } from './libheif';
import { serve } from './workers';

// How far past the crop a resizing filter reads, in decoded pixels.
const FILTER_REACH = 4;

function tilesOf({ x, y, columns, rows, tileWidth: width, tileHeight: height }) {
    return Array.from({ length: columns * rows }, (_, index) => {
        const [column, row] = [index % columns, Math.floor(index / columns)];
        return { x: x + column * width, y: y + row * height, width, height, tile: { column, row } };
    });
}

const isWithin = (distance, one, other) =>
    one.x < other.x + other.width + distance &&
    other.x < one.x + one.width + distance &&
    one.y < other.y + other.height + distance &&
    other.y < one.y + one.height + distance;

// Shrinking each tile on its own leaves no seam as long as the factor divides every length.
function shrinkFactor(size, target, { width, height }) {
    let factor = decodeFactor(size, target);
    while ([size.width, size.height, width, height].some((length) => length % factor)) factor /= 2;
    return factor;
}

async function shrink(pixels, factor) {
    if (factor === 1) return pixels;
    const [width, height] = [pixels.width / factor, pixels.height / factor];
    const bitmap = await createImageBitmap(pixels);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    // 'medium' goes by halves, so that every pixel counts.
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return context.getImageData(0, 0, width, height);
}

// Gives `parts`, placed in a picture that is `factor` times smaller than the upright `size`.
async function decodeShare(picture, { header, target, mode, share, shareCount }) {
    const size = { width: picture.width, height: picture.height };
    const areas = header.tileCount > 1 ? tilesOf(picture.grid()) : [{ x: 0, y: 0, ...size }];
    const factor = shrinkFactor(size, target, areas[0]);
    const { crop } = planResize(size, target, mode);
    const declaration = profileChunk(picture.profile);
    const wanted = areas.filter((area) => isWithin(FILTER_REACH * factor, area, crop));
    const parts = [];
    for (const { x, y, tile } of wanted.filter((_, index) => index % shareCount === share)) {
        const pixels = await shrink(picture.decode(tile), factor);
        const image = await (declaration
            ? bitmapWithProfile(pixels, declaration)
            : createImageBitmap(pixels));
        parts.push({ image, x: x / factor, y: y / factor });
    }
    return { output: { parts, size, factor }, transfer: parts.map(({ image }) => image) };
}

serve({
    decode: (job) =>
        withHeic(job.source, (picture) => decodeShare(picture, job)).catch((error) => {
            throw toAppError(error, 'damaged');
        }),
});
