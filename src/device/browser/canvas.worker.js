import { decodeFactor } from '../../utilities/geometry';
import { damaged } from '../../utilities/images/bytes';
import { exifDisguise, uprightSize } from '../../utilities/images/orientation';
import { drawWith, encode, joinTiles } from './drawing';
import { serve } from './workers';

// A full-size frame is quicker than a bitmap, but has coarser colour detail, which a reduction hides.
// With a colour profile it is slower.
const MIN_FRAME_REDUCTION = 1.4;

const asDamaged = (refusal) => Promise.reject(damaged(refusal));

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
        const { image } = await decoder.decode().catch(asDamaged);
        return { image, factor: 8 / Math.round((8 * image.displayWidth) / stored.width) };
    } finally {
        decoder.close();
    }
}

async function decode({ source, header, plan: { target } }) {
    // A mend may have dropped the chunk.
    if (header.exifChunk?.end <= source.length) source.set(exifDisguise(header), header.exifChunk.start);
    const orientation = header.exifChunk ? header.orientation : 1;
    const factor = decodeFactor(header, target);
    const reduction = Math.min(header.width / target.width, header.height / target.height);
    const isFrameBetter = factor > 1 || (reduction >= MIN_FRAME_REDUCTION && !header.hasProfile);
    if (header.type === 'jpg' && isFrameBetter && self.ImageDecoder) {
        const frame = await decodeFrame(source, uprightSize(header, orientation), factor);
        return { ...frame, size: header, orientation };
    }
    const image = await createImageBitmap(new Blob([source])).catch(asDamaged);
    return { image, size: uprightSize(image, orientation), orientation };
}

serve({ draw: drawWith(decode), drawTiled: drawWith(joinTiles), encode });
