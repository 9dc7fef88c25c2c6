import { File } from 'expo-file-system';

import { AppError } from '../utilities/errors';
import { flattenedBytes, flattenOntoWhite, hasTransparentPixel } from '../utilities/images/flatten';
import { readHeader } from '../utilities/images/inspect';
import { discard, scratchUri, withReader } from './content';
import { resizeTo, transform, withImage } from './imageSteps';

// Saving as PNG is the only way to get at an image's pixels.
async function withPixels(image, work) {
    const { uri } = await image.saveAsync({ format: 'png' });
    return withReader(uri, async (file) => work(file, await readHeader(file))).finally(() => discard(uri));
}

// Screenshots have an alpha channel but no transparency. A quarter-size copy shows that for a sixteenth
// of the work, and what it can miss is under 8 of 255 on a lone pixel.
function hasTransparency(image) {
    const quarter = { width: Math.ceil(image.width / 4), height: Math.ceil(image.height / 4) };
    return withImage(resizeTo(image, quarter), (small) => withPixels(small, hasTransparentPixel));
}

// Android's JPEG encoder turns transparency black. Returns a new reference, opaque on white.
export async function onWhite(image) {
    if (!(await hasTransparency(image))) return transform(image);
    const flatUri = scratchUri('bmp');
    try {
        const flat = new File(flatUri);
        await withPixels(image, (file, header) =>
            flattenOntoWhite(file, header, (bytes) => flat.write(bytes, { append: true })),
        );
        // The decoder would fill a short file's missing rows without complaint.
        if (flat.size !== flattenedBytes(image)) throw new AppError('encodeFailed');
        return await transform(flatUri);
    } finally {
        await discard(flatUri);
    }
}
