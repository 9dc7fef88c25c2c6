// A HEIF file is a list of items (pictures, tiles, metadata), which its `meta` box describes.
import { bigEndian, damaged, tagAt } from './bytes';

const MAX_META_BYTES = 4 * 1024 * 1024;
const IN_FILE = 0;

// Gives a function that reads the next big-endian number of so many bytes.
function numbersIn(bytes) {
    let end = 0;
    return (length) => bigEndian(bytes, (end += length) - length, length);
}

// `available` is how many bytes remain in the parent; a size of zero takes them all.
function boxAt(bytes, available) {
    const declared = bigEndian(bytes, 0, 4);
    const headBytes = declared === 1 ? 16 : 8;
    const size = declared === 1 ? bigEndian(bytes, 8, 8) : declared || available;
    if (size < headBytes) throw damaged();
    return { type: tagAt(bytes, 4), headBytes, size };
}

function childrenOf(bytes, countPart) {
    const children = [];
    for (let start = 0; start + 8 <= bytes.length;) {
        countPart();
        const { type, headBytes, size } = boxAt(bytes.subarray(start), bytes.length - start);
        if (start + size > bytes.length) throw damaged();
        children.push({ type, data: bytes.subarray(start + headBytes, start + size) });
        start += size;
    }
    return children;
}

export const find = (boxes, type) => boxes.find((box) => box.type === type)?.data;

export function need(boxes, type) {
    const data = find(boxes, type);
    if (!data) throw damaged();
    return data;
}

async function readMeta(scanner) {
    for (let start = 0; ;) {
        scanner.countPart();
        const available = scanner.size - start;
        const { type, headBytes, size } = boxAt(await scanner.from(start, 16), available);
        if (type === 'meta') {
            if (size > MAX_META_BYTES) throw damaged();
            return childrenOf((await scanner.at(start, size)).subarray(headBytes + 4), scanner.countPart);
        }
        start += size;
    }
}

// Calls `read` as often as `count` says, and counts each call towards the limit on a file's parts.
function repeat(count, countPart, read) {
    const values = [];
    while (values.length < count) {
        countPart();
        values.push(read());
    }
    return values;
}

// Each item's id, with its property boxes.
function readProperties(boxes, countPart) {
    const all = childrenOf(need(boxes, 'ipco'), countPart);
    const next = numbersIn(need(boxes, 'ipma'));
    const [version, flags] = [next(1), next(3)];
    // The top bit marks an essential property, and indexes start at 1.
    const nextProperty = () => all[(flags & 1 ? next(2) & 0x7fff : next(1) & 0x7f) - 1];
    return new Map(
        repeat(next(4), countPart, () => [
            next(version === 0 ? 2 : 4),
            repeat(next(1), countPart, nextProperty).filter(Boolean),
        ]),
    );
}

// Each item's id, with the ranges of the file that hold it. An item kept inside `meta` has none.
function readExtents(locations, countPart) {
    const next = numbersIn(locations);
    const [version, , lengths] = [next(1), next(3), next(2)];
    const [offsetBytes, lengthBytes, baseBytes, indexBytes] = [12, 8, 4, 0].map(
        (shift) => (lengths >> shift) & 15,
    );
    const idBytes = version < 2 ? 2 : 4;
    return new Map(
        repeat(next(idBytes), countPart, () => {
            const [id, method] = [next(idBytes), next(version === 0 ? 0 : 2) & 15];
            const [, base] = [next(2), next(baseBytes)];
            const extents = repeat(next(2), countPart, () => {
                next(version === 0 ? 0 : indexBytes);
                return { start: base + next(offsetBytes), length: next(lengthBytes) };
            });
            return [id, method === IN_FILE ? extents : []];
        }),
    );
}

function readReferences(references, countPart) {
    if (!references) return [];
    const idBytes = references[0] === 0 ? 2 : 4;
    return childrenOf(references.subarray(4), countPart).map(({ type, data }) => {
        const next = numbersIn(data);
        return { type, from: next(idBytes), to: repeat(next(2), countPart, () => next(idBytes)) };
    });
}

function typeOf(id, information, countPart) {
    for (const { data } of childrenOf(information.subarray(information[0] === 0 ? 6 : 8), countPart)) {
        const idBytes = data[0] < 3 ? 2 : 4;
        if (numbersIn(data.subarray(4))(idBytes) === id) return tagAt(data, 6 + idBytes);
    }
    return null;
}

export async function readItems(scanner) {
    const { countPart } = scanner;
    const meta = await readMeta(scanner);
    const primary = need(meta, 'pitm');
    const properties = readProperties(childrenOf(need(meta, 'iprp'), countPart), countPart);
    return {
        primaryId: numbersIn(primary.subarray(4))(primary[0] === 0 ? 2 : 4),
        propertiesOf: (id) => properties.get(id) ?? [],
        extents: readExtents(need(meta, 'iloc'), countPart),
        references: readReferences(find(meta, 'iref'), countPart),
        isGrid: (id) => typeOf(id, need(meta, 'iinf'), countPart) === 'grid',
    };
}
