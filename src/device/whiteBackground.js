// Android's JPEG encoder turns transparency black, and its image libraries cannot lay one picture on another.
// So the pixels go through JavaScript, by way of PNG files.
import { flattenOntoWhite } from '../utilities/images/flatten';
import { readHeader } from '../utilities/images/inspect';
import { withReader } from './content';
import { resizeTo, save, transform, withImage } from './imageSteps';
import { buildFile, withFile } from './scratchFiles';

// Screenshots have an alpha channel but no transparency, and a WEBP's header claims alpha only if it is used.
// What a quarter-size copy can miss is under 8 of 255 on a lone pixel.
async function isOpaque(image) {
    const quarter = { width: Math.ceil(image.width / 4), height: Math.ceil(image.height / 4) };
    const saving = save(resizeTo(image, quarter), { format: 'webp', compress: 0 });
    return (await withFile(saving, (uri) => withReader(uri, readHeader))).hasAlpha === false;
}

const flatCopy = (uri) =>
    buildFile('png', (append) => withReader(uri, (file) => flattenOntoWhite(file, append)));

// Releases `image`, and does so before its flat copy is loaded.
export async function onWhite(image) {
    const { opaque, uri } = await withImage(image, async () =>
        (await isOpaque(image)) ? { opaque: await transform(image) } : image.saveAsync({ format: 'png' }),
    );
    return opaque ?? withFile(withFile(uri, flatCopy), transform);
}
