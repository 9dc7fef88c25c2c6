import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { resizeSteps } from '../utilities/geometry';

// Runs `edit` on a URI or an image. The result is the caller's to release.
export async function transform(source, edit = () => {}) {
    const context = ImageManipulator.manipulate(source);
    try {
        edit(context);
        return await context.renderAsync();
    } finally {
        context.release();
    }
}

// Calls `work` with the image once it has loaded, then frees its bitmap.
export async function withImage(loading, work) {
    const image = await loading;
    try {
        return await work(image);
    } finally {
        image.release();
    }
}

export const resizeTo = (image, size) =>
    transform(image, (context) => resizeSteps(image, size).forEach((step) => context.resize(step)));

export const cropTo = (image, { x, y, width, height }) =>
    transform(image, (context) => context.crop({ originX: x, originY: y, width, height }));

// The box is square because iOS compares it with the size before rotation. It is cut so that both
// sides shrink by the whole factor; a pixel more and Android would sample at half of it.
export function decodeShrunk(uri, { width, height }, factor) {
    const [long, short] = [Math.max(width, height), Math.min(width, height)];
    const side = Math.floor(Math.min(long / factor, (Math.floor(short / factor) * long) / short));
    // The manipulator's reference reports pixels, where expo-image's reports points.
    return withImage(Image.loadAsync({ uri }, { maxWidth: side, maxHeight: side }), transform);
}
