// The browser applies a colour profile only to a file that it decodes, so pixels may have to go through a PNG.
import { strToU8, zlibSync } from 'fflate';

import { PNG_END, pngChunk, pngStart } from '../../utilities/images/pngChunks';
import { HLG, PQ, toOrdinaryRange } from './highRange';

// Code points of H.273.
const SRGB = { primaries: 1, transfer: 13 };
const UNSPECIFIED = 2;
// Viewers show a still picture with one of video's ordinary curves as if it had sRGB's.
// PQ and HLG are converted to it.
const SHOWN_AS_SRGB = [1, UNSPECIFIED, 6, 14, 15, PQ, HLG];

// The PNG chunk that declares a profile.
function declare({ icc, primaries, transfer }) {
    if (icc) return pngChunk('iCCP', [...strToU8('icc\0\0'), ...zlibSync(icc)]);
    return pngChunk('cICP', [
        primaries === UNSPECIFIED ? SRGB.primaries : primaries,
        SHOWN_AS_SRGB.includes(transfer) ? SRGB.transfer : transfer,
        0,
        1,
    ]);
}

function asPng({ width, height, data }, declaration) {
    const rowBytes = width * 4;
    const rows = new Uint8Array((1 + rowBytes) * height);
    for (let y = 0; y < height; y++)
        rows.set(data.subarray(y * rowBytes, (y + 1) * rowBytes), y * (1 + rowBytes) + 1);
    const pixels = pngChunk('IDAT', zlibSync(rows, { level: 0 }));
    return new Blob([pngStart({ width, height, hasAlpha: true }), declaration, pixels, PNG_END]);
}

// Every mix of six levels of red, green and blue.
function sampleColours() {
    const level = (index) => 51 * (Math.floor(index) % 6);
    const colours = Array.from({ length: 216 }, (_, n) => [level(n), level(n / 6), level(n / 36), 255]);
    return new ImageData(Uint8ClampedArray.from(colours.flat()), 216);
}

async function shownAs(source) {
    const bitmap = await createImageBitmap(source);
    const context = new OffscreenCanvas(bitmap.width, 1).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return context.getImageData(0, 0, bitmap.width, 1).data;
}

const inSpace = ({ data, width, height }, colorSpace) => new ImageData(data, width, height, { colorSpace });

// Most profiles equal a space that ImageData knows, which is several times quicker than a PNG.
async function findEqualSpace(declaration) {
    const samples = sampleColours();
    const wanted = await shownAs(asPng(samples, declaration));
    for (const space of ['srgb', 'display-p3']) {
        const shown = await shownAs(inSpace(samples, space));
        if (shown.every((value, at) => Math.abs(value - wanted[at]) <= 1)) return space;
    }
    return null;
}

// Resolves to a function that turns an ImageData, whose numbers are in `profile`, into a bitmap.
export async function bitmapMakerFor(profile) {
    const declaration = profile && declare(profile);
    const space = declaration ? await findEqualSpace(declaration) : 'srgb';
    return (pixels) => {
        toOrdinaryRange(pixels, profile?.transfer);
        return createImageBitmap(space ? inSpace(pixels, space) : asPng(pixels, declaration));
    };
}
