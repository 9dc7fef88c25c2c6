import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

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

// Encodes an image to a temporary file, and releases it.
export const save = (loading, options) =>
    withImage(loading, async (image) => (await image.saveAsync(options)).uri);

// iOS averages over any reduction, so only Android needs steps, each of which is a bitmap.
export function resizeTo(image, { width, height }) {
    const steps = Platform.OS === 'android' ? resizeSteps(image, { width, height }) : [{ width, height }];
    return transform(image, (context) => steps.forEach((step) => context.resize(step)));
}

export const cropTo = (image, { x, y, width, height }) =>
    transform(image, (context) => context.crop({ originX: x, originY: y, width, height }));

// The box is square because iOS compares it with the size before rotation.
// The manipulator's reference reports pixels, where expo-image's reports points.
export const decodeWithin = (uri, side) =>
    withImage(Image.loadAsync({ uri }, { maxWidth: side, maxHeight: side }), transform);
