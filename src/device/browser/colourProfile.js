// The browser applies a colour profile only to a file that it decodes, so pixels go through a PNG.
import { gzipSync, strToU8, zlibSync } from 'fflate';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const STORED = { level: 0 };
// Code points of H.273.
const SRGB = { primaries: 1, transfer: 13 };
const UNSPECIFIED = 2;
// Viewers show a still picture with one of video's ordinary curves as if it had sRGB's.
const VIDEO_TRANSFERS = [1, UNSPECIFIED, 6, 14, 15];

const bigEndian = (value) => [value >>> 24, value >>> 16, value >>> 8, value];

function chunk(type, data) {
    const body = new Uint8Array(4 + data.length);
    body.set(strToU8(type));
    body.set(data, 4);
    // fflate gives its CRC-32 only in gzip's trailer.
    const checksum = gzipSync(body, STORED).slice(-8, -4).reverse();
    return [Uint8Array.from(bigEndian(data.length)), body, checksum];
}

// The PNG chunk that declares `profile`, or null when it is sRGB.
function profileChunk(profile) {
    if (!profile) return null;
    if (profile.icc) return chunk('iCCP', [...strToU8('icc\0\0'), ...zlibSync(profile.icc)]);
    const primaries = profile.primaries === UNSPECIFIED ? SRGB.primaries : profile.primaries;
    const transfer = VIDEO_TRANSFERS.includes(profile.transfer) ? SRGB.transfer : profile.transfer;
    if (primaries === SRGB.primaries && transfer === SRGB.transfer) return null;
    return chunk('cICP', [primaries, transfer, 0, 1]);
}

function asPng({ width, height, data }, declaration) {
    const rowBytes = width * 4;
    const rows = new Uint8Array((1 + rowBytes) * height);
    for (let y = 0; y < height; y++)
        rows.set(data.subarray(y * rowBytes, (y + 1) * rowBytes), y * (1 + rowBytes) + 1);
    return new Blob([
        SIGNATURE,
        ...chunk('IHDR', [...bigEndian(width), ...bigEndian(height), 8, 6, 0, 0, 0]),
        ...declaration,
        ...chunk('IDAT', zlibSync(rows, STORED)),
        ...chunk('IEND', []),
    ]);
}

// Turns each ImageData of `pictures`, whose numbers are in `profile`, into a bitmap of the right colours.
export function toBitmaps(pictures, profile) {
    const declaration = profileChunk(profile);
    return Promise.all(
        pictures.map((pixels) => createImageBitmap(declaration ? asPng(pixels, declaration) : pixels)),
    );
}
