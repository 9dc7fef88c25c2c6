import { MAX_SOURCE_BYTES } from '../limits';
import { bigEndian, damaged, endsInZeros, tagAt } from './bytes';
import { find, need, readItems } from './heifItems';

const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];
// HEVC data never holds three zeros in a row.
const ZEROS_AT_END = 3;

// Encoders pad odd sizes and declare the real picture as a clean aperture.
function storedSize(properties) {
    const aperture = find(properties, 'clap');
    const word = (index) => bigEndian(aperture ?? need(properties, 'ispe'), index * 4, 4);
    if (!aperture) return { width: word(1), height: word(2) };
    return { width: Math.round(word(0) / word(1)), height: Math.round(word(2) / word(3)) };
}

// Other auxiliary pictures, such as depth and gain maps, play no part in the output.
const alphaIdsOf = ({ references, propertiesOf }) =>
    references
        .filter(({ type, from }) => {
            const auxiliary = type === 'auxl' && find(propertiesOf(from), 'auxC');
            return auxiliary && /auxid:1\b|alpha/.test(tagAt(auxiliary, 4, 64));
        })
        .map(({ from }) => from);

const partsOf = ({ references }, id) =>
    references.find(({ type, from }) => type === 'dimg' && from === id)?.to ?? [];

async function readHeader(scanner) {
    const items = await readItems(scanner);
    const own = items.propertiesOf(items.primaryId);
    const hasAlpha = alphaIdsOf(items).length > 0;
    // libheif applies an aperture and transparency rightly only to a picture that it decodes whole.
    const isTiled = items.isGrid(items.primaryId) && !hasAlpha && !find(own, 'clap');
    return {
        ...storedSize(own),
        orientation: [1, 8, 3, 6][(find(own, 'irot')?.[0] ?? 0) & 3],
        hasAlpha,
        tileCount: Math.max(1, isTiled ? partsOf(items, items.primaryId).length : 1),
    };
}

// Decoders refuse a file that lacks any item, so zeros stand in for those that were cut off.
function paddingFor({ extents }, size) {
    const end = [...extents.values()]
        .flat()
        .reduce((most, { start, length }) => Math.max(most, start + length), 0);
    if (end > MAX_SOURCE_BYTES) throw damaged();
    return end > size ? [{ start: 0, end: size }, new Uint8Array(end - size)] : undefined;
}

// Judges the main picture, its tiles and its transparency. A thumbnail or metadata after them may be lost.
async function assertWhole(scanner) {
    const items = await readItems(scanner);
    const needed = new Set([items.primaryId, ...alphaIdsOf(items)]);
    for (const id of needed) {
        const isCoded = find(items.propertiesOf(id), 'hvcC');
        const parts = isCoded ? [] : partsOf(items, id);
        if (!isCoded && parts.length === 0) throw damaged();
        parts.forEach((part) => needed.add(part));
        for (const { start, length } of items.extents.get(id) ?? []) {
            // A length of zero means the rest of the file.
            const end = length ? start + length : scanner.size;
            if (start >= end || end > scanner.size) throw damaged();
            if (isCoded && (await endsInZeros(scanner, end, ZEROS_AT_END))) throw damaged();
        }
    }
    return paddingFor(items, scanner.size);
}

// AVIF shares the container, and differs only in its brands.
function matches(start) {
    if (tagAt(start, 4) !== 'ftyp') return false;
    const brands = tagAt(start, 8, Math.max(0, bigEndian(start, 0, 4) - 8)).match(/[^]{4}/g) ?? [];
    return brands.some((brand) => HEVC_BRANDS.includes(brand));
}

export default { matches, readHeader, assertWhole };
