import { AppError } from './errors';

// File systems allow 255 bytes. The rest is room for the marks that Android (".pending-…-")
// and Chromium (".crswap") add to a name while they write the file.
export const MAX_NAME_BYTES = 235;
const MAX_TYPED_CHARACTERS = 100;
const CLASH_SUFFIX_BYTES = '_99999'.length;

const FORBIDDEN = /[/\\:*?"<>|\u0000-\u001f\u007f]/gu;
// Direction marks and zero-width spaces arrive with pasted text; browsers refuse them in names.
const INVISIBLE = /[\u0080-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ud800-\udfff]/gu;
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{2,5}$/i;

const byteLength = (text) => new TextEncoder().encode(text).length;

const tidy = (text) => text.normalize('NFC').replace(INVISIBLE, '').trim();

function cutToBytes(text, limit) {
    let used = 0;
    return [...text].filter((character) => (used += byteLength(character)) <= limit).join('');
}

// Two names with one key may be one file on a phone's storage.
export const nameKey = (name) => name.normalize('NFC').toLowerCase();

export const baseName = (fileName) => fileName.replace(EXTENSION, '');

export const extensionOf = (fileName) => fileName.slice(baseName(fileName).length + 1);

export function outputName(sourceName, { width, height }, format) {
    const ending = `_${width}x${height}.${format}`;
    const base = baseName(tidy(sourceName))
        .replace(FORBIDDEN, '')
        .replace(/^[.\s]+/, '');
    return (cutToBytes(base, MAX_NAME_BYTES - CLASH_SUFFIX_BYTES - ending.length).trim() || 'image') + ending;
}

// The output's name, or the first of name_1, name_2… that is not taken. Only a number after the app's own
// <W>x<H> is counted on from: the one in SKU_114.jpg belongs to a product.
export function freeName({ fileName, width, height }, isTaken) {
    const numbered = baseName(fileName).match(`^([^]*_${width}x${height})_([1-9]\\d{0,4})$`);
    const [, base, last] = numbered ?? [null, baseName(fileName), 0];
    let candidate = fileName;
    for (let number = Number(last) + 1; isTaken(candidate); number++) {
        const ending = `_${number}.${extensionOf(fileName)}`;
        candidate = cutToBytes(base, MAX_NAME_BYTES - ending.length) + ending;
    }
    return candidate;
}

// The file name for what the user typed in Rename. Throws when it breaks a rule.
export function renamedFile(typed, format) {
    const ownExtension = new RegExp(`\\.${format === 'jpg' ? 'jpe?g' : format}$`, 'i');
    const base = tidy(typed).replace(ownExtension, '').trim();
    const fileName = `${base}.${format}`;
    if (!base) throw new AppError('nameEmpty');
    if ([...base].length > MAX_TYPED_CHARACTERS) throw new AppError('nameTooLong');
    if (base.match(FORBIDDEN)) throw new AppError('nameForbidden');
    if (base.startsWith('.')) throw new AppError('nameHidden');
    if (byteLength(fileName) > MAX_NAME_BYTES) throw new AppError('nameTooHeavy');
    return fileName;
}

// Java's URI parser rejects [ and ], and Android's type detection fails on ' ( ) and the like.
export const encodeName = (name) =>
    encodeURIComponent(name).replace(
        /[!'()*~]/g,
        (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    );
