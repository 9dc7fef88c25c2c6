// Android's JPEG encoder turns transparency black, and its image libraries cannot lay one picture on another.
// Their SVG renderer can, so the picture goes into an SVG with a white ground and never through JavaScript.
import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { assertFinished, readHeader } from '../utilities/images/inspect';
import { withReader } from './content';
import { withCachedPng } from './imageCache';
import { cropTo, resizeTo, transform, withImage } from './imageSteps';
import { buildFile, explainWrite, withFile } from './scratchFiles';

// Each strip crosses to JavaScript as one string, of under 3 MB.
const STRIP_PIXELS = 500_000;

// On a full disk the encoder leaves a short file, whose missing rows a decoder would fill without complaint.
const readFinished = (uri) =>
    withReader(uri, async (file) => {
        const header = await readHeader(file);
        await assertFinished(file, header);
        return header;
    }).catch(async (error) => Promise.reject(await explainWrite(error)));

const save = (loading, options) => withImage(loading, async (image) => (await image.saveAsync(options)).uri);

// Screenshots have an alpha channel but no transparency, and a WEBP's header claims alpha only if it is used.
// What a quarter-size copy can miss is under 8 of 255 on a lone pixel.
async function hasTransparency(image) {
    const quarter = { width: Math.ceil(image.width / 4), height: Math.ceil(image.height / 4) };
    const saving = save(resizeTo(image, quarter), { format: 'webp', compress: 0 });
    return (await withFile(saving, readFinished)).hasAlpha;
}

const base64Of = (image, area) =>
    withFile(save(cropTo(image, area), { format: 'png' }), async (uri) => {
        await readFinished(uri);
        return new File(uri).base64();
    });

function svgOnWhite(image) {
    const { width, height } = image;
    const size = `width="${width}" height="${height}"`;
    const rowsPerStrip = Math.ceil(STRIP_PIXELS / width);
    return buildFile('svg', async (appendBytes) => {
        const append = (text) => appendBytes(new TextEncoder().encode(text));
        append(
            `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ${size}>` +
                `<rect ${size} fill="#fff"/>`,
        );
        for (let y = 0; y < height; y += rowsPerStrip) {
            const rows = Math.min(rowsPerStrip, height - y);
            const png = await base64Of(image, { x: 0, y, width, height: rows });
            append(
                `<image y="${y}" width="${width}" height="${rows}" xlink:href="data:image/png;base64,${png}"/>`,
            );
        }
        append('</svg>');
    });
}

// Returns a new reference, opaque on white.
export async function onWhite(image) {
    if (!(await hasTransparency(image))) return transform(image);
    return withFile(svgOnWhite(image), (uri) =>
        withImage(Image.loadAsync({ uri }), (drawing) =>
            withCachedPng(drawing, (png) => readFinished(png).then(() => transform(png))),
        ),
    );
}
