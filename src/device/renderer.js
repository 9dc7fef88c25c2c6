import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { AppError, orElse, toAppError } from '../utilities/errors';
import { inWholePixels, planThumbnail } from '../utilities/geometry';
import { decodeSide } from '../utilities/images/decodeSize';
import { readHeader } from '../utilities/images/inspect';
import { exifDisguise, uprightTurn } from '../utilities/images/orientation';
import { createLane } from '../utilities/scheduling';
import { CACHE_URI } from './appFolders';
import { discard, exists, withReader } from './content';
import { cropTo, decodeWithin, resizeTo, save, transform, withImage } from './imageSteps';
import { editedCopy, withFile } from './scratchFiles';
import { saveWebpWithProfile } from './webpColours';
import { onWhite } from './whiteBackground';

const isAndroid = Platform.OS === 'android';
// For other types the decoders skip pixels instead of averaging them, or decode every frame.
const SHRINKS_WELL = isAndroid ? ['jpg'] : ['jpg', 'heic'];
// Android reports a failed decode without its cause. In a whole file this large, it is memory.
const MEMORY_HUNGRY_PIXELS = 30_000_000;

const areaOf = ({ width, height }) => width * height;

// expo-image keeps whatever it loads on disk: on iOS the whole source, with its GPS data.
// A refusal is made up for by the next image, or the next start.
const emptyImageCache = () => Image.clearDiskCache().catch(orElse());

export const startRenderer = emptyImageCache;

// Xcode rewrites PNGs in a form that only Apple's decoder reads.
export function assertSupported(header) {
    if (header.isApplePng && isAndroid) throw new AppError('unsupported', { detail: 'Apple PNG' });
}

// For `.catch`. Sources wait in the cache, which the system may empty at any time. No decoder says so.
const unlessGone = (content, kind) => async (error) => {
    const isThere = await exists(content).catch(orElse(true));
    throw isThere ? toAppError(error, kind) : new AppError('sourceGone', { cause: error });
};

// For `.catch`, once the source is decoded. A bad file is then one of the app's own, and no fault of the image.
const afterDecoding = (kind) => (error) => {
    if (['damaged', 'unsupported'].includes(error.kind)) throw new AppError('encodeFailed', { cause: error });
    throw toAppError(error, /OutOfMemory|Failed to allocate/.test(error.message) ? 'outOfMemory' : kind);
};

// Lets `check` read the file, then gives it in the form that drawImage takes.
// `check` may resolve to the pieces of a mended copy, which the decoder then gets instead.
export const loadSource = (content, check) =>
    withReader(content, check).then((mend) => ({ content, mend }), unlessGone(content, 'unreadable'));

function decodeAndTurn(content, header) {
    const { degrees, mirrored } = uprightTurn(header.orientation);
    const [{ start }, disguise] = [header.exifChunk, exifDisguise(header)];
    const piecesOf = ({ size }) => [
        { start: 0, end: start },
        disguise,
        { start: start + disguise.length, end: size },
    ];
    return withFile(editedCopy(content, header.type, piecesOf), (copy) =>
        transform(copy, (context) => {
            if (degrees) context.rotate(degrees);
            if (mirrored) context.flip('horizontal');
        }),
    );
}

async function decode({ content, mend }, header, side) {
    if (mend) {
        const mending = editedCopy(content, header.type, () => mend);
        return withFile(mending, (mended) => decode({ content: mended }, header, side));
    }
    if (header.exifChunk && header.type !== 'jpg') return decodeAndTurn(content, header);
    return side ? decodeWithin(content, side) : transform(content);
}

function decodeFailureKind(header) {
    if (header.type === 'heic' && isAndroid && Platform.Version < 28) return 'heicUnavailable';
    return areaOf(header) > MEMORY_HUNGRY_PIXELS ? 'outOfMemory' : 'damaged';
}

// Releases the image it started from. A step that would change nothing is skipped, since it would copy.
const apply = (step, image, area) =>
    image.width === area.width && image.height === area.height
        ? image
        : withImage(image, () => step(image, area));

async function shape(decoded, { header, plan, format }) {
    const { crop, scaled, trim } = inWholePixels(plan, header, decoded);
    const needsWhite = isAndroid && format === 'jpg' && header.hasAlpha;
    // Flattening costs by the pixel, so it goes wherever there are fewest.
    const isWhiteFirst = areaOf(crop) < areaOf(trim);
    let image = await apply(cropTo, decoded, crop);
    if (needsWhite && isWhiteFirst) image = await onWhite(image);
    image = await apply(resizeTo, image, scaled);
    image = await apply(cropTo, image, trim);
    return needsWhite && !isWhiteFirst ? onWhite(image) : image;
}

function encode(image, { format, quality }) {
    // Android truncates compress × 100, which would turn 29, 57 and 58 into one less.
    const compress = Math.min(1, (quality + 0.01) / 100);
    const options = { format: format === 'jpg' ? 'jpeg' : format, compress };
    if (isAndroid || format !== 'webp') return save(image, options);
    return withImage(image, () => saveWebpWithProfile(image, options));
}

// `job` is `{ source, header, plan, format, quality }`, with a source from loadSource and a plan from planOutput.
// Resolves once the decoded source is freed, so that the next one can be decoded while this encodes.
// `encode()` gives a temporary file and frees the picture; call it exactly once.
export async function drawImage(job) {
    const { source, header, plan, format } = job;
    // iOS resizes wide colour to 16 bits a channel, which would double a PNG's size.
    const avoidsResizing = !isAndroid && format === 'png';
    const side = SHRINKS_WELL.includes(header.type) ? decodeSide(header, plan, avoidsResizing) : null;
    // As late as can be, since the cache is written after the load has answered.
    const forget = () => side && emptyImageCache();
    try {
        const decoded = await decode(source, header, side).catch(
            unlessGone(source.content, decodeFailureKind(header)),
        );
        const isHuge = areaOf(plan.target) > MEMORY_HUNGRY_PIXELS;
        const picture = await shape(decoded, job).catch(
            afterDecoding(isHuge ? 'outOfMemory' : 'encodeFailed'),
        );
        return { encode: () => encode(picture, job).catch(afterDecoding('encodeFailed')).finally(forget) };
    } catch (error) {
        await forget();
        throw error;
    }
}

const oneStillAtATime = createLane();

async function stillOf(content, header, side) {
    const plan = planThumbnail(header, side);
    const picture = await drawImage({ source: { content }, header, plan, format: 'png', quality: 100 });
    const uri = await picture.encode();
    return { uri, release: () => discard(uri) };
}

// Image views decode a file at their own size (see ScaledImage), so phones show the file itself.
// But Android's hold all of a GIF, so a queued one gets a small still. `isWanted` skips stale requests.
export async function createPreview(content, side, isWanted) {
    const mayBeGif = isAndroid && side && content.startsWith(CACHE_URI);
    const header = mayBeGif ? await withReader(content, readHeader) : null;
    if (header?.type !== 'gif') return { uri: content, release() {} };
    return oneStillAtATime(() => (isWanted() ? stillOf(content, header, side) : null));
}
