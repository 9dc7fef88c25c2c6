// Reads images with sharp, which shares no code with the app.
const zlib = require('node:zlib');
const sharp = require('sharp');

let heifDecoder;

// Expo's TextDecoder, which the phone tests install, refuses an encoding that libheif asks for on load.
function loadHeifDecoder() {
    const installed = global.TextDecoder;
    global.TextDecoder = require('node:util').TextDecoder;
    const { HeifDecoder } = require('libheif-js/wasm-bundle');
    global.TextDecoder = installed;
    return new HeifDecoder();
}

function pngChunk(type, data) {
    const body = Buffer.concat([Buffer.from(type), data]);
    const chunk = Buffer.alloc(body.length + 8);
    chunk.writeUInt32BE(data.length);
    body.copy(chunk, 4);
    chunk.writeUInt32BE(zlib.crc32(body), body.length + 4);
    return chunk;
}

const AFTER_PNG_HEADER = 33;
const withPngChunk = (png, type, data, at = AFTER_PNG_HEADER) =>
    Buffer.concat([png.subarray(0, at), pngChunk(type, data), png.subarray(at)]);

const withPngProfile = (png, icc) =>
    icc ? withPngChunk(png, 'iCCP', Buffer.concat([Buffer.from('icc\0\0'), zlib.deflateSync(icc)])) : png;

// sharp has no HEVC decoder, so libheif makes the pixels and sharp applies the file's profile.
async function heicAsPng(bytes) {
    heifDecoder ??= loadHeifDecoder();
    const picture = heifDecoder.decode(new Uint8Array(bytes)).find((candidate) => candidate.is_primary());
    const [width, height] = [picture.get_width(), picture.get_height()];
    const { data } = await new Promise((resolve) =>
        picture.display({ data: new Uint8Array(width * height * 4) }, resolve),
    );
    picture.free();
    const { icc, hasAlpha } = await sharp(bytes).metadata();
    const pixels = sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
    const png = await (hasAlpha ? pixels : pixels.removeAlpha()).png({ compressionLevel: 0 }).toBuffer();
    return withPngProfile(png, icc);
}

const isHeic = (bytes) => bytes.toString('latin1', 4, 8) === 'ftyp' && bytes.subarray(0, 64).includes('hei');

const openImage = async (bytes, options) =>
    sharp(isHeic(bytes) ? await heicAsPng(bytes) : bytes, { limitInputPixels: false, ...options });

// A saved file as it really is. `at` takes fractions of the width and height, and gives RGBA.
async function look(bytes) {
    const { format, exif, xmp } = await sharp(bytes).metadata();
    const { data, info } = await sharp(bytes)
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const at = (x, y) => {
        const start = (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1))) * 4;
        return [...data.subarray(start, start + 4)];
    };
    return { format, width, height, data, at, hasMetadata: Boolean(exif || xmp) };
}

// A CMYK file as a PNG, by the formula for inks with no profile: red is (1 − cyan) × (1 − black), and so on.
async function inksAsPng(bytes) {
    const inks = sharp(bytes, { ignoreIcc: true }).pipelineColourspace('cmyk').toColourspace('cmyk');
    const { data, info } = await inks.raw().toBuffer({ resolveWithObject: true });
    const light = data.map((ink, at) => Math.round(((255 - ink) * (255 - data[at | 3])) / 255));
    return sharp(light, { raw: info }).removeAlpha().png().toBuffer();
}

// The sRGB curve of IEC 61966-2-1, between bytes and linear light from 0 to 1.
const srgbToLight = (byte) => (byte <= 10.31 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4);
const lightToSrgb = (light) =>
    255 * (light <= 0.0031308 ? Math.max(0, light) * 12.92 : 1.055 * Math.min(1, light) ** (1 / 2.4) - 0.055);

function meanDifference(one, other, channels = [0, 1, 2]) {
    let sum = 0;
    for (const channel of channels) {
        for (let at = channel; at < one.length; at += 4)
            sum += one[at] > other[at] ? one[at] - other[at] : other[at] - one[at];
    }
    return sum / ((one.length / 4) * channels.length);
}

module.exports = {
    inksAsPng,
    lightToSrgb,
    look,
    meanDifference,
    openImage,
    srgbToLight,
    withPngChunk,
    withPngProfile,
};
