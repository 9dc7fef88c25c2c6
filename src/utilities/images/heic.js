import { damaged, tagAt, viewOf } from './bytes';

const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];
const MAX_META_BYTES = 4 * 1024 * 1024;
const NCLX_DISPLAY_P3 = 12;

// `available` is how many bytes remain in the parent; a size of zero takes them all.
function boxAt(bytes, available) {
    const view = viewOf(bytes);
    const declared = view.getUint32(0);
    const headBytes = declared === 1 ? 16 : 8;
    const size = declared === 1 ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : declared || available;
    if (size < headBytes || size > available) throw damaged();
    return { type: tagAt(bytes, 4), headBytes, size };
}

function childrenOf(bytes) {
    const children = [];
    for (let start = 0; start + 8 <= bytes.length;) {
        const { type, headBytes, size } = boxAt(bytes.subarray(start), bytes.length - start);
        children.push({ type, data: bytes.subarray(start + headBytes, start + size) });
        start += size;
    }
    return children;
}

const find = (boxes, type) => boxes.find((box) => box.type === type)?.data;

function need(boxes, type) {
    const data = find(boxes, type);
    if (!data) throw damaged();
    return data;
}

async function findTopBox(scanner, type) {
    for (let start = 0; ;) {
        const box = boxAt(
            await scanner.from(start, Math.max(8, Math.min(16, scanner.size - start))),
            scanner.size - start,
        );
        if (box.type === type) return { start: start + box.headBytes, length: box.size - box.headBytes };
        start += box.size;
    }
}

// Indexes into the property list that apply to one item.
function propertyIndexes(associations, itemId) {
    const view = viewOf(associations);
    const idBytes = associations[0] === 0 ? 2 : 4;
    const indexBytes = associations[3] & 1 ? 2 : 1;
    for (let at = 8; at < associations.length;) {
        const id = idBytes === 2 ? view.getUint16(at) : view.getUint32(at);
        const count = view.getUint8(at + idBytes);
        const first = at + idBytes + 1;
        const indexAt = (_, n) =>
            (indexBytes === 2 ? view.getUint16(first + n * 2) & 0x7fff : view.getUint8(first + n) & 0x7f) - 1;
        if (id === itemId) return Array.from({ length: count }, indexAt);
        at = first + count * indexBytes;
    }
    throw damaged();
}

// A profile is known by its red primary, whose X is 0.515 in Display P3 and 0.436 in sRGB.
function isDisplayP3({ type, data }) {
    if (type !== 'colr') return false;
    if (tagAt(data, 0) === 'nclx') return viewOf(data).getUint16(4) === NCLX_DISPLAY_P3;
    const profile = data.subarray(4);
    const view = viewOf(profile);
    for (let tag = 132; tag + 12 <= profile.length; tag += 12) {
        if (tagAt(profile, tag) !== 'rXYZ') continue;
        return Math.abs(view.getInt32(view.getUint32(tag + 4) + 8) / 65536 - 0.515) < 0.01;
    }
    return false;
}

// Encoders pad odd sizes and declare the real picture as a clean aperture.
function storedSize(properties) {
    const aperture = find(properties, 'clap');
    const view = viewOf(aperture ?? need(properties, 'ispe'));
    if (!aperture) return { width: view.getUint32(4), height: view.getUint32(8) };
    const fraction = (at) => Math.round(view.getUint32(at) / view.getUint32(at + 4));
    return { width: fraction(0), height: fraction(8) };
}

async function readHeader(scanner) {
    const { start, length } = await findTopBox(scanner, 'meta');
    if (length > MAX_META_BYTES) throw damaged();
    const meta = childrenOf((await scanner.at(start, length)).subarray(4));
    const primary = need(meta, 'pitm');
    const primaryId = primary[0] === 0 ? viewOf(primary).getUint16(4) : viewOf(primary).getUint32(4);
    const propertyBoxes = childrenOf(need(meta, 'iprp'));
    const all = childrenOf(need(propertyBoxes, 'ipco'));
    const own = propertyIndexes(need(propertyBoxes, 'ipma'), primaryId).flatMap((index) => all[index] ?? []);
    const quarterTurns = (find(own, 'irot')?.[0] ?? 0) & 3;
    return {
        ...storedSize(own),
        orientation: [1, 8, 3, 6][quarterTurns],
        hasAlpha: all.some(({ type, data }) => type === 'auxC' && /auxid:1\b|alpha/.test(tagAt(data, 4, 64))),
        isDisplayP3: own.some(isDisplayP3),
    };
}

// AVIF shares the container, and differs only in its brands.
function matches(start) {
    if (tagAt(start, 4) !== 'ftyp') return false;
    const brands = tagAt(start, 8, Math.max(0, viewOf(start).getUint32(0) - 8)).match(/[^]{4}/g) ?? [];
    return brands.some((brand) => HEVC_BRANDS.includes(brand));
}

export default { matches, readHeader, assertWhole: (scanner) => findTopBox(scanner, 'mdat') };
