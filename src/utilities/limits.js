export const MAX_DIMENSION = 10000;
export const MAX_QUEUE_LENGTH = 100;
export const MAX_SOURCE_BYTES = 50 * 1024 * 1024;
export const MAX_SOURCE_PIXELS = 100_000_000;
export const DOWNLOAD_TIMEOUT_MS = 30_000;

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

// A typed width or height as a number, or null when it breaks the rule.
export function parseDimension(typed) {
    const digits = String(typed)
        .normalize('NFKC')
        .replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16)
        .trim();
    const value = Number(digits);
    return /^\d+$/.test(digits) && value >= 1 && value <= MAX_DIMENSION ? value : null;
}
