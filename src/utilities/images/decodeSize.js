import { decodeFactor } from '../geometry';

// 24 MB, which leaves room for the crop and the output within 40 MB.
const MAX_WHOLE_FACTOR_PIXELS = 6_000_000;

// The longer side at which a phone should decode a photo, or null for its full size. Never below the target.
// It is a half, a quarter or an eighth, or else the size that just covers the target and needs no resizing.
export function decodeSide(source, { target, mode }, avoidsResizing) {
    const [long, short] = [Math.max(source.width, source.height), Math.min(source.width, source.height)];
    const factor = decodeFactor(source, target);
    const isLarge = (long * short) / factor ** 2 > MAX_WHOLE_FACTOR_PIXELS;
    // A fitted output would often come out a pixel off, and resampling by a pixel blurs.
    if (mode !== 'fit' && (isLarge || (avoidsResizing && mode === 'fill'))) {
        const side = Math.ceil(
            Math.max((target.width * long) / source.width, (target.height * long) / source.height),
        );
        if (side < long) return side;
    }
    if (factor === 1) return null;
    // Cut so that both sides shrink by the whole factor; a pixel more and Android would sample at half of it.
    return Math.floor(Math.min(long / factor, (Math.floor(short / factor) * long) / short));
}
