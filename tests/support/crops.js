// Sources for moved crops, and the judge of their outputs, which works each crop out for itself.
import sharp from 'sharp';

import { look, meanDifference, openImage } from './decoding';
import { mirror, tiledHeic, turn } from './heicFiles';
import { stored } from './kinds';
import { noise } from './pictures';

const SHARES = [0, 0.2, 0.85, 1];
const FORMATS = ['jpeg', 'png', 'webp'];

// Two with room across, for a reduced and a full decode. Two with room down, for a reduced decode and an enlargement.
export const CROP_SIZES = [
    [16, 30],
    [56, 100],
    [30, 10],
    [400, 150],
];

// Each has a `share` of the room to move its crop by.
export async function cropSources() {
    const blotches = await noise(6, 4).resize(192, 128).png().toBuffer();
    const turned = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((orientation) =>
        ['jpeg', FORMATS[1 + (orientation % 2)]].map((format) =>
            stored(orientation, format, sharp(blotches)),
        ),
    );
    const tiled = [[], [turn(2)], [turn(1), mirror(0)], [turn(3)]].map((properties, index) => ({
        name: `tiled${index}.heic`,
        bytes: tiledHeic({ properties }),
    }));
    const sources = [...(await Promise.all(turned)), ...tiled];
    return sources.map((source, index) => ({ ...source, share: SHARES[(index + (index >> 2)) % 4] }));
}

// The output must match best within half a pixel of its share, which is what whole pixels allow.
export async function expectCrop(output, { name, bytes, share }) {
    const FINE = 4;
    const { width, height, data } = await look(output);
    const upright = await (
        await openImage(bytes, { autoOrient: true })
    )
        .png()
        .toBuffer({ resolveWithObject: true });
    const scale = Math.max(width / upright.info.width, height / upright.info.height);
    // Four steps to a pixel of the source or the output, whichever is coarser.
    const zoom = FINE * Math.min(1, scale);
    const [across, down] = [upright.info.width, upright.info.height].map((side) => Math.round(side * zoom));
    const part = { width: Math.round((width * zoom) / scale), height: Math.round((height * zoom) / scale) };
    const fine = await sharp(upright.data)
        .resize(across, down, { fit: 'fill' })
        .png({ compressionLevel: 0 })
        .toBuffer();
    const room = Math.max(across - part.width, down - part.height);

    async function differenceAt(start) {
        const [left, top] = across > part.width ? [start, 0] : [0, start];
        const crop = sharp(fine)
            .extract({ left, top, ...part })
            .resize(width, height, { fit: 'fill' });
        return meanDifference(data, await crop.ensureAlpha().raw().toBuffer());
    }
    async function bestOf(pixelShifts) {
        const starts = pixelShifts.map((shift) => Math.round(room * share) + shift * FINE);
        return Math.min(
            ...(await Promise.all(starts.filter((at) => at >= 0 && at <= room).map(differenceAt))),
        );
    }
    const [near, far] = await Promise.all([bestOf([-0.5, 0, 0.5]), bestOf([-1, 1])]);
    // A crop that lies within one of a HEIC's flat quarters matches equally well a pixel away.
    expect(near < 5 && near <= far + 0.1 ? null : { name, near, far }).toBeNull();
}
