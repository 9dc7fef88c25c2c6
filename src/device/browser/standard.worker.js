import { decodeFactor } from '../../utilities/geometry';
import { uprightSize, withoutExifChunk } from '../../utilities/images/orientation';
import { drawWith, encode, joinTiles } from './drawing';
import { serve } from './workers';

// A full-size frame is quicker than a bitmap, but has coarser colour detail, which a reduction hides.
// With a colour profile it is slower.
const MIN_FRAME_REDUCTION = 1.4;

// Decodes a JPEG to a frame, at a half, quarter or eighth of its size if asked.
async function decodeFrame(data, stored, wantedFactor) {
    const decoder = new ImageDecoder({
        data,
        transfer: [data.buffer],
        type: 'image/jpeg',
        desiredWidth: Math.ceil(stored.width / wantedFactor),
        desiredHeight: Math.ceil(stored.height / wantedFactor),
    });
    try {
        const { image } = await decoder.decode();
        return { image, factor: 8 / Math.round((8 * image.displayWidth) / stored.width) };
    } finally {
        decoder.close();
    }
}

async function decode({ source, header, plan: { target } }) {
    const data = header.exifChunk ? withoutExifChunk(source, header) : source;
    const orientation = header.exifChunk ? header.orientation : 1;
    const factor = decodeFactor(header, target);
    const reduction = Math.min(header.width / target.width, header.height / target.height);
    const isFrameBetter = factor > 1 || (reduction >= MIN_FRAME_REDUCTION && !header.hasProfile);
    if (header.type === 'jpg' && isFrameBetter && self.ImageDecoder) {
        return {
            ...(await decodeFrame(data, uprightSize(header, orientation), factor)),
            size: header,
            orientation,
        };
    }
    const image = await createImageBitmap(new Blob([data]));
    return {
        image,
        size: uprightSize({ width: image.width, height: image.height }, orientation),
        orientation,
    };
}

serve({ draw: drawWith(decode), drawTiled: drawWith(joinTiles), encode });
