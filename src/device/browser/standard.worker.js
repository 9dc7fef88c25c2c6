import { decodeFactor } from '../../utilities/geometry';
import { uprightSize, withoutExifChunk } from '../../utilities/images/orientation';
import { serveRenders } from './drawing';

// Decodes a JPEG at a half, quarter or eighth where the browser can.
async function decodeShrunk(data, stored, wantedFactor) {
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

async function decode({ content, header, target }) {
    const bytes = new Uint8Array(await content.arrayBuffer());
    const data = header.exifChunk ? withoutExifChunk(bytes, header) : bytes;
    const orientation = header.exifChunk ? header.orientation : 1;
    const factor = decodeFactor(header, target);
    if (header.type === 'jpg' && factor > 1 && self.ImageDecoder) {
        return {
            ...(await decodeShrunk(data, uprightSize(header, orientation), factor)),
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

serveRenders(decode);
