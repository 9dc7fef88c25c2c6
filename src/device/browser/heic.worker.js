// Decodes a share of a HEIC file's tiles. Several of these workers split one picture between them.
import { decodeFactor, inWholePixels } from '../../utilities/geometry';
import { bitmapMakerFor } from './colourProfile';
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

// Averages squares of an opaque picture, two channels to a word. A canvas takes ten times as long.
function shrink(pixels, factor) {
    if (factor === 1) return pixels;
    const shrunk = new ImageData(pixels.width / factor, pixels.height / factor);
    const [from, to] = [pixels, shrunk].map(({ data }) => new Int32Array(data.buffer));
    const { width, height } = pixels;
    const shift = 2 * Math.log2(factor);
    const half = 0x10001 << (shift - 1);
    for (let top = 0, out = 0; top < height; top += factor) {
        for (let left = 0; left < width; left += factor) {
            let [redBlue, greenAlpha] = [half, half];
            for (let y = top; y < top + factor; y++) {
                for (let at = y * width + left, end = at + factor; at < end; at++) {
                    redBlue += from[at] & 0xff00ff;
                    greenAlpha += (from[at] >> 8) & 0xff00ff;
                }
            }
            to[out++] = ((redBlue >> shift) & 0xff00ff) | (((greenAlpha >> shift) & 0xff00ff) << 8);
        }
    }
    return shrunk;
}

// Gives `tiles`, placed in a picture that is `factor` times smaller than the upright `size`.
async function decodeShare(picture, { header, plan, share, shareCount }) {
    const size = { width: picture.width, height: picture.height };
    const areas = header.tileCount > 1 ? tilesOf(picture.grid()) : [{ x: 0, y: 0, ...size }];
    const factor = header.hasAlpha ? 1 : shrinkFactor(size, plan.target, areas[0]);
    const { crop } = inWholePixels(plan, header, size);
    const wanted = areas.filter((area) => isWithin(FILTER_REACH * factor, area, crop));
    const own = wanted.filter((_, index) => index % shareCount === share);
    const toBitmap = await bitmapMakerFor(picture.profile);
    const images = await Promise.all(
        own.map(async ({ tile }) => toBitmap(shrink(picture.decode(tile), factor))),
    );
    const tiles = own.map(({ x, y }, index) => ({ image: images[index], x: x / factor, y: y / factor }));
    return { output: { tiles, size, factor }, transfer: images };
}

serve({ decode: (job) => withHeic(job.source, (picture) => decodeShare(picture, job)) });
