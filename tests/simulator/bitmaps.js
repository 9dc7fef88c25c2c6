// Real pixels for the simulated phones. A bitmap is `{ width, height, data, hasAlpha, isDeep, icc, gainMap }`.
// `data` is RGBA in the colours of the profile `icc`: neither phone converts to sRGB when it decodes
// (Glide's Downsampler.java with no preferred colour space, and ImageManipulatorUtils.swift).
import { inflateRawSync } from 'node:zlib';
import sharp from 'sharp';

import { openImage, withPngProfile } from '../support/decoding';

export const pipelineOf = ({ width, height, data }) =>
    sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });

export async function toBitmap(pipeline, like) {
    const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { ...like, width: info.width, height: info.height, data };
}

// Reads what `applePng` writes, which sharp cannot.
function openApplePng(bytes) {
    const [width, height] = [bytes.readUInt32BE(32), bytes.readUInt32BE(36)];
    const rows = inflateRawSync(bytes.subarray(bytes.indexOf('IDAT') + 4));
    const bgra = rows.filter((_, at) => at % (1 + width * 4) > 0);
    return pipelineOf({ width, height, data: bgra.map((value, at) => (at % 2 ? value : bgra[at ^ 2])) });
}

// A phone's decoder accepts a cut-off file and fills in the rest. `sizeFor(upright)` asks for a scaled decode.
export async function decode(bytes, { isAndroid, apiLevel }, sizeFor) {
    const isApplePng = !isAndroid && bytes.toString('latin1', 12, 16) === 'CgBI';
    const open = (ignoreIcc) =>
        isApplePng ? openApplePng(bytes) : openImage(bytes, { failOn: 'none', unlimited: true, ignoreIcc });
    const unconverted = await open(true);
    const { format, hasAlpha, depth, autoOrient, orientation, icc } = await unconverted.metadata();
    const keepsProfile = !icc || icc.toString('latin1', 16, 20) === 'RGB ';
    const image = keepsProfile ? unconverted : await open(false);
    // Glide reads EXIF outside JPEG only from Android 8.1 (RegistryFactory.java). iOS is taken not to in WEBP.
    const followsExif = format === 'jpeg' || (isAndroid ? apiLevel >= 27 : format !== 'webp');
    if (followsExif) image.autoOrient();
    // A JPEG decoder's scaling averages blocks of pixels; the linear kernel is the nearest that sharp has.
    if (sizeFor) image.resize({ ...sizeFor(autoOrient), fit: 'fill', kernel: 'linear' });
    // From Android 14 a gain map, which is a second JPEG after the first, stays with its bitmap (inferred).
    const mainEnd =
        isAndroid && apiLevel >= 34 && format === 'jpeg' ? bytes.indexOf('ffd9ffd8', 0, 'hex') : -1;
    return toBitmap(image.toColourspace('srgb'), {
        hasAlpha,
        isDeep: depth === 'ushort',
        icc: keepsProfile ? icc : undefined,
        gainMap: mainEnd === -1 ? undefined : bytes.subarray(mainEnd + 2),
        wasTurned: followsExif && orientation > 1,
    });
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

export async function encode(bitmap, { format, quality, background }) {
    const pixels = pipelineOf(bitmap);
    if (format === 'jpeg') pixels.flatten({ background });
    else if (!bitmap.hasAlpha) pixels.removeAlpha();
    if (format === 'png') {
        // A 16-bit bitmap stays 16-bit in a phone's PNG, and no PNG can hold extended sRGB (both inferred).
        if (bitmap.isExtended) pixels.withIccProfile('p3');
        else if (bitmap.isDeep) pixels.toColourspace('rgb16');
        return withPngProfile(await pixels.png({ adaptiveFiltering: true }).toBuffer(), bitmap.icc);
    }
    // sharp takes a profile without converting to it only from a file.
    const image = bitmap.icc
        ? sharp(
              withPngProfile(await pixels.png({ compressionLevel: 0 }).toBuffer(), bitmap.icc),
          ).keepIccProfile()
        : pixels;
    if (format === 'webp') return image.webp({ quality: Math.max(1, quality), effort: 0 }).toBuffer();
    return Buffer.concat([await image.jpeg({ quality }).toBuffer(), bitmap.gainMap ?? Buffer.alloc(0)]);
}
