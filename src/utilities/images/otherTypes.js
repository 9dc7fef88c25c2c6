import { tagAt } from './bytes';
import { readTiffTags } from './tiff';

const [MAKE_TAG, SUB_IMAGES_TAG, DNG_VERSION_TAG] = [0x010f, 0x014a, 0xc612];
const TEXT_BYTES = 2048;

const SIGNATURES = [
    // Canon's CR2 and CR3, Olympus, Panasonic and Fujifilm.
    ['RAW', /^(II\*\0[^]{4}CR|[^]{4}ftypcrx |IIR[OS]|MMOR|IIU\0|FUJIFILMCCD-RAW)/],
    ['TIFF', /^(II[*+]\0|MM\0[*+])/],
    ['AVIF', /^[^]{4}ftyp([^]{4}){0,8}avi[fs]/],
    ['PDF', /^%PDF-/],
    ['SVG', /^(\xef\xbb\xbf)?\s*(<[?!][^>]*>\s*)*<svg[\s>]/],
];

// DNG, and Nikon's and Sony's files, are TIFFs that keep the sensor's data beside a preview.
function isRaw(start) {
    const tags = readTiffTags(start);
    return tags.has(DNG_VERSION_TAG) || (tags.has(MAKE_TAG) && tags.has(SUB_IMAGES_TAG));
}

// What to call a file that the app cannot resize, from its first bytes. Undefined if it is nothing known.
export function nameOtherType(start) {
    const text = tagAt(start, 0, TEXT_BYTES);
    const [name] = SIGNATURES.find(([, signature]) => signature.test(text)) ?? [];
    return name === 'TIFF' && isRaw(start) ? 'RAW' : name;
}
