import { Platform } from 'react-native';

import { AppError, toAppError } from '../utilities/errors';
import { inWholePixels } from '../utilities/geometry';
import { planDecode } from '../utilities/images/decodeSize';
import { partsWithoutExif, uprightTurn, WEBP_START_BYTES } from '../utilities/images/orientation';
import { exists, withReader } from './content';
import { emptyImageCache, removeImageLeftovers } from './imageCache';
import { cropTo, decodeWithin, resizeTo, transform, withImage } from './imageSteps';
import { editedCopy, withFile } from './scratchFiles';
import { onWhite } from './whiteBackground';

const isAndroid = Platform.OS === 'android';
// For other types the decoders skip pixels instead of averaging them, or decode every frame.
const SHRINKS_WELL = isAndroid ? ['jpg'] : ['jpg', 'heic'];
// Android reports a failed decode without its cause. In a whole file this large, it is memory.
const MEMORY_HUNGRY_PIXELS = 30_000_000;

function decodeAndTurn(content, header) {
    const { degrees, mirrored } = uprightTurn(header.orientation);
    const copying = editedCopy(content, header.type, async (file) =>
        partsWithoutExif(await file.read(0, WEBP_START_BYTES), file.size, header),
    );
    return withFile(copying, (plain) =>
        transform(plain, (context) => {
            if (degrees) context.rotate(degrees);
            if (mirrored) context.flip('horizontal');
        }),
    );
}

async function decode({ content, mend }, header, shrink) {
    if (mend) {
        const mending = editedCopy(content, header.type, () => [{ start: 0, end: mend.length }, mend.ending]);
        return withFile(mending, (mended) => decode({ content: mended }, header, shrink));
    }
    if (header.exifChunk && header.type !== 'jpg') return decodeAndTurn(content, header);
    return shrink ? decodeWithin(content, shrink) : transform(content);
}

// Sources wait in the cache, which the system may empty at any time. No decoder says so.
async function sourceFailure(content, error, kind) {
    const isThere = await exists(content).catch(() => true);
    return isThere ? toAppError(error, kind) : new AppError('sourceGone', { cause: error });
}

function decodeFailureKind({ type, width, height }) {
    if (type === 'heic' && isAndroid && Platform.Version < 28) return 'heicUnavailable';
    return width * height > MEMORY_HUNGRY_PIXELS ? 'outOfMemory' : 'damaged';
}

function renderFailure(cause) {
    if (cause.kind === 'noSpace') return cause;
    const isMemory = /OutOfMemory|Failed to allocate/.test(cause.message);
    const kind = isMemory ? 'outOfMemory' : 'encodeFailed';
    return cause instanceof AppError ? new AppError(kind, { cause }) : toAppError(cause, kind);
}

// Frees the bitmap it started from. A step that would change nothing is skipped, since it would copy.
const reshape = (image, step, area) =>
    image.width === area.width && image.height === area.height
        ? image
        : withImage(image, () => step(image, area));

const areaOf = ({ width, height }) => width * height;

const needsWhite = ({ header, format }) => isAndroid && format === 'jpg' && header.hasAlpha;

async function shape(decoded, job) {
    const { crop, scaled, trim } = inWholePixels(job.plan, job.header, decoded);
    const steps = [
        (image) => reshape(image, cropTo, crop),
        (image) => reshape(image, resizeTo, scaled),
        (image) => reshape(image, cropTo, trim),
    ];
    if (needsWhite(job)) {
        // Flattening costs by the pixel, so it goes wherever there are fewest.
        steps.splice(areaOf(crop) < areaOf(trim) ? 1 : steps.length, 0, (image) => withImage(image, onWhite));
    }
    let image = decoded;
    for (const step of steps) image = await step(image);
    return image;
}

async function draw(job, shrink) {
    const { source, header } = job;
    const decoded = await decode(source, header, shrink).catch(async (error) => {
        throw await sourceFailure(source.content, error, decodeFailureKind(header));
    });
    return shape(decoded, job).catch((error) => Promise.reject(renderFailure(error)));
}

// Android truncates compress × 100, which would turn 29, 57 and 58 into one less.
const encode = (image, { format, quality }) =>
    image
        .saveAsync({
            format: format === 'jpg' ? 'jpeg' : format,
            compress: Math.min(1, (quality + 0.01) / 100),
        })
        .then(
            ({ uri }) => uri,
            (error) => Promise.reject(renderFailure(error)),
        );

// Lets `check` read the file, then gives it in the form that drawImage takes. `check` may resolve to
// `{ length, ending }`: the decoder then gets the first `length` bytes, followed by `ending`.
export async function loadSource(content, check) {
    try {
        return { content, mend: await withReader(content, check) };
    } catch (error) {
        throw await sourceFailure(content, error, 'unreadable');
    }
}

// Resolves once the decoded source is freed, so that the next one can be decoded while this encodes.
// `encode()` gives a temporary file and frees the picture; call it exactly once.
export async function drawImage(job) {
    const { header, plan } = job;
    const shrink = SHRINKS_WELL.includes(header.type) ? planDecode(header, plan) : null;
    // As late as can be, since the cache is written after the load has answered.
    const forget = () => (shrink || needsWhite(job)) && emptyImageCache();
    const picture = await draw(job, shrink).catch(async (error) => {
        await forget();
        throw error;
    });
    return { encode: () => withImage(picture, (image) => encode(image, job)).finally(forget) };
}

export const startRenderer = removeImageLeftovers;

// Image views decode a file at their own size (see ScaledImage), so phones show the file itself.
export const createPreview = async (content) => ({ uri: content, release() {} });
