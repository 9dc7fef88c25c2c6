// Real pixels for the simulated phones. A bitmap is `{ width, height, data, hasAlpha, isDeep }` in RGBA.
import sharp from 'sharp';

import { openImage } from '../support/decoding';

export const pipelineOf = ({ width, height, data }) =>
    sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });

export async function toBitmap(pipeline, like) {
    const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { hasAlpha: like.hasAlpha, isDeep: like.isDeep, width: info.width, height: info.height, data };
}

// A phone's decoder accepts a cut-off file and fills in the rest. `sizeFor(upright)` asks for a scaled decode.
export async function decode(bytes, { followsExif, sizeFor }) {
    const image = await openImage(bytes, { failOn: 'none', unlimited: true });
    const { format, hasAlpha, depth, autoOrient, orientation } = await image.metadata();
    if (followsExif(format)) image.autoOrient();
    // A JPEG decoder's scaling averages blocks of pixels; the linear kernel is the nearest that sharp has.
    if (sizeFor) image.resize({ ...sizeFor(autoOrient), fit: 'fill', kernel: 'linear' });
    const bitmap = await toBitmap(image.toColourspace('srgb'), { hasAlpha, isDeep: depth === 'ushort' });
    return { ...bitmap, wasTurned: followsExif(format) && orientation > 1 };
}

// Bitmap.createScaledBitmap: four source pixels for each new one, however large the reduction.
export function resizeBilinear(source, width, height) {
    const { data: from, width: fromWidth, height: fromHeight } = source;
    const data = Buffer.allocUnsafe(width * height * 4);
    const samples = (count, available) =>
        Array.from({ length: count }, (_, index) => {
            const at = Math.min(available - 1, Math.max(0, ((index + 0.5) * available) / count - 0.5));
            return { low: Math.floor(at), high: Math.ceil(at), weight: at - Math.floor(at) };
        });
    const columns = samples(width, fromWidth);
    let out = 0;
    for (const row of samples(height, fromHeight)) {
        for (let x = 0; x < width; x++, out += 4) {
            const { low, high, weight } = columns[x];
            const a = (row.low * fromWidth + low) * 4;
            const b = (row.low * fromWidth + high) * 4;
            const c = (row.high * fromWidth + low) * 4;
            const d = (row.high * fromWidth + high) * 4;
            // Android's bitmaps are premultiplied, so colours count by their alpha.
            const wa = (1 - weight) * (1 - row.weight) * from[a + 3];
            const wb = weight * (1 - row.weight) * from[b + 3];
            const wc = (1 - weight) * row.weight * from[c + 3];
            const wd = weight * row.weight * from[d + 3];
            const alpha = wa + wb + wc + wd;
            for (let k = 0; k < 3; k++) {
                const sum = from[a + k] * wa + from[b + k] * wb + from[c + k] * wc + from[d + k] * wd;
                data[out + k] = alpha ? sum / alpha + 0.5 : 0;
            }
            data[out + 3] = alpha + 0.5;
        }
    }
    return { ...source, width, height, data };
}

export function encode(bitmap, { format, quality, background }) {
    const image = pipelineOf(bitmap);
    if (format === 'jpeg') return image.flatten({ background }).jpeg({ quality }).toBuffer();
    if (!bitmap.hasAlpha) image.removeAlpha();
    if (format === 'webp') return image.webp({ quality: Math.max(1, quality), effort: 0 }).toBuffer();
    // A 16-bit source stays 16-bit in a phone's PNG (inferred).
    return image
        .toColourspace(bitmap.isDeep ? 'rgb16' : 'srgb')
        .png({ adaptiveFiltering: true })
        .toBuffer();
}
