import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { toAppError } from '../utilities/errors';
import { decodeFactor, planResize } from '../utilities/geometry';
import { uprightTurn, withoutExifChunk } from '../utilities/images/orientation';
import { createContent, discard, readBytes, withReader } from './content';
import { editedCopy } from './editedCopy';
import { cropTo, decodeShrunk, resizeTo, transform, withImage } from './imageSteps';
import { onWhite } from './whiteBackground';

const isAndroid = Platform.OS === 'android';
// For other types the decoders skip pixels instead of averaging them, or decode every frame.
const SHRINKS_WELL = isAndroid ? ['jpg'] : ['jpg', 'heic'];
// Android reports a failed decode without its cause. In a whole file this large, it is memory.
const MEMORY_HUNGRY_PIXELS = 30_000_000;

async function decodeAndTurn(content, header) {
    const { degrees, mirrored } = uprightTurn(header.orientation);
    const plain = await createContent(withoutExifChunk(await readBytes(content), header), header.type);
    return transform(plain, (context) => {
        if (degrees) context.rotate(degrees);
        if (mirrored) context.flip('horizontal');
    }).finally(() => discard(plain));
}

async function decode(content, header, target) {
    if (header.exifChunk && header.type !== 'jpg') return decodeAndTurn(content, header);
    const factor = SHRINKS_WELL.includes(header.type) ? decodeFactor(header, target) : 1;
    return factor === 1 ? transform(content) : decodeShrunk(content, header, factor);
}

function decodeFailure({ type, width, height }) {
    if (type === 'heic' && isAndroid && Platform.Version < 28) return 'heicUnavailable';
    return width * height > MEMORY_HUNGRY_PIXELS ? 'outOfMemory' : 'damaged';
}

// Frees the bitmap it started from. A step that would change nothing is skipped, since it would copy.
const reshape = (image, step, area) =>
    image.width === area.width && image.height === area.height
        ? image
        : withImage(image, () => step(image, area));

const areaOf = ({ width, height }) => width * height;

async function shape(decoded, { header, target, mode, format }) {
    const { crop, scaled, trim } = planResize(decoded, target, mode);
    const steps = [
        (image) => reshape(image, cropTo, crop),
        (image) => reshape(image, resizeTo, scaled),
        (image) => reshape(image, cropTo, trim),
    ];
    if (isAndroid && format === 'jpg' && header.hasAlpha) {
        // Flattening costs by the pixel, so it goes wherever there are fewest.
        steps.splice(areaOf(crop) < areaOf(target) ? 1 : steps.length, 0, (image) =>
            withImage(image, onWhite),
        );
    }
    let image = decoded;
    for (const step of steps) image = await step(image);
    return image;
}

// Android truncates compress × 100, which would turn 29, 57 and 58 into one less.
const encode = (image, { format, quality }) =>
    image.saveAsync({
        format: format === 'jpg' ? 'jpeg' : format,
        compress: Math.min(1, (quality + 0.01) / 100),
    });

// Lets `check` read the file, then gives it in the form that drawImage takes. `check` may resolve to
// `{ length, ending }`: the decoder then gets the first `length` bytes, followed by `ending`.
export const loadSource = async (content, check) => ({ content, mend: await withReader(content, check) });

function renderFailure(cause) {
    if (cause.kind === 'noSpace') return cause;
    const isMemory = /OutOfMemory|Failed to allocate/.test(cause.message);
    return toAppError(new Error(cause.message, { cause }), isMemory ? 'outOfMemory' : 'encodeFailed');
}

async function decodeMended({ content, mend }, header, target) {
    if (!mend) return decode(content, header, target);
    const mended = await editedCopy(content, [{ start: 0, end: mend.length }, mend.ending], header.type);
    return decode(mended, header, target).finally(() => discard(mended));
}

// Resolves once the decoded source is freed, so that the next one can be decoded while this encodes.
// `encode()` gives a temporary file and frees the picture; call it exactly once.
export async function drawImage(job) {
    const { source, header, target } = job;
    const decoded = await decodeMended(source, header, target).catch((error) => {
        throw toAppError(error, decodeFailure(header));
    });
    const picture = await shape(decoded, job).catch((error) => {
        throw renderFailure(error);
    });
    return {
        encode: () =>
            withImage(picture, (image) => encode(image, job)).then(
                ({ uri }) => uri,
                (error) => Promise.reject(renderFailure(error)),
            ),
    };
}

// expo-image keeps each shrunk decode on disk as a quality-90 JPEG, and would serve it next time.
export const forgetDecodes = () => Image.clearDiskCache();

export const startRenderer = async () => {};

// expo-image decodes a file at the size of its view, so phones show the file itself.
export const createPreview = async (content) => ({ uri: content, release() {} });
