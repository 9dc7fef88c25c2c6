import { deflateSync } from 'node:zlib';
import sharp from 'sharp';

import { flattenOntoWhite } from '../../src/utilities/images/flatten';
import { withPngChunk } from '../support/decoding';
import { cutOut, noise } from '../support/pictures';

async function flattened(png) {
    const pieces = [];
    const read = async (offset, length) => new Uint8Array(png.subarray(offset, offset + length));
    await flattenOntoWhite({ size: png.length, read }, (bytes) => pieces.push(Buffer.from(bytes)));
    return Buffer.concat(pieces);
}

// Noise whose rows take the five filters in turn.
async function everyFilter(width, height, space) {
    const plain = await noise(width, height, 4).toColourspace(space).png().toBuffer();
    const rowBytes = 1 + width * (space === 'rgb16' ? 8 : 4);
    const rows = (await noise(rowBytes, height).raw().toBuffer()).subarray(0, rowBytes * height);
    for (let y = 0; y < height; y++) rows[y * rowBytes] = (y + 4) % 5;
    return withPngChunk(
        Buffer.concat([plain.subarray(0, 33), plain.subarray(-12)]),
        'IDAT',
        deflateSync(rows),
    );
}

test.each([
    ['one pixel', () => everyFilter(1, 1, 'srgb')],
    ['every filter', () => everyFilter(301, 203, 'srgb')],
    ['16 bits', () => everyFilter(90, 70, 'rgb16')],
    ['very long rows', () => everyFilter(30000, 5, 'srgb')],
    ['flat areas', () => cutOut(700, 500).png({ adaptiveFiltering: true }).toBuffer()],
])('each pixel is the exact blend with white, for %s', async (name, make) => {
    const png = await make();
    const isDeep = (await sharp(png).metadata()).depth === 'ushort';
    const rgba = isDeep
        ? (await sharp(png).toColourspace('rgb16').raw({ depth: 'ushort' }).toBuffer()).filter(
              (_, at) => at % 2,
          )
        : await sharp(png).raw().toBuffer();
    const exact = rgba
        .map((value, at) => 255 - Math.round(((255 - value) * rgba[at | 3]) / 255))
        .filter((_, at) => at % 4 < 3);
    expect(
        (
            await sharp(await flattened(png))
                .raw()
                .toBuffer()
        ).equals(exact),
    ).toBe(true);
});
