// Follows a lossless WEBP's data, to find where its picture ends (RFC 9649).
import { damaged } from './bytes';

const LENGTH_CODE_ORDER = [17, 18, 0, 1, 2, 3, 4, 5, 16, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];
const TRANSFORM = { subtractGreen: 2, palette: 3 };
const FIRST_CACHE_SYMBOL = 280;
const SYMBOLS_PER_SLICE = 512;

// The 120 neighbours that have distance codes of their own, nearest first, as [columns, rows] back.
const NEIGHBOURS = Array.from({ length: 128 }, (_, index) => [(index % 16) - 7, index >> 4])
    .filter(([x, y]) => y > 0 || x > 0)
    .sort(([x, y], [u, v]) => x * x + y * y - u * u - v * v || Math.abs(x) - Math.abs(u) || u - x);

function openBits(bytes) {
    const end = bytes.length * 8;
    let at = 0;

    function number(bitCount) {
        if (at + bitCount > end) throw damaged();
        let result = 0;
        for (let done = 0; done < bitCount; done++, at++)
            result |= ((bytes[at >> 3] >> (at & 7)) & 1) << done;
        return result;
    }

    // A code with one symbol takes no bits.
    function symbol({ counts, symbols }) {
        if (symbols.length === 1) return symbols[0];
        for (let length = 1, rank = 0, shorter = 0; length < 16 && at < end; length++) {
            rank = rank * 2 + ((bytes[at >> 3] >> (at++ & 7)) & 1);
            const count = counts[length];
            if (rank < count) return symbols[shorter + rank];
            rank -= count;
            shorter += count;
        }
        throw damaged();
    }

    return { number, symbol, position: () => Math.ceil(at / 8) };
}

function prefixCode(lengths) {
    const byLength = Array.from({ length: 16 }, () => []);
    lengths.forEach((length, symbol) => length > 0 && byLength[length].push(symbol));
    return { counts: byLength.map((symbols) => symbols.length), symbols: byLength.flat() };
}

function readCode({ number, symbol }, symbolCount) {
    const lengths = new Uint8Array(symbolCount);
    if (number(1)) {
        const hasSecond = number(1);
        lengths[number(number(1) ? 8 : 1)] = 1;
        if (hasSecond) lengths[number(8)] = 1;
        return prefixCode(lengths);
    }
    const lengthLengths = new Uint8Array(LENGTH_CODE_ORDER.length);
    LENGTH_CODE_ORDER.slice(0, 4 + number(4)).forEach((length) => (lengthLengths[length] = number(3)));
    const lengthCode = prefixCode(lengthLengths);
    let remaining = number(1) ? 2 + number(2 + 2 * number(3)) : symbolCount;
    for (let at = 0, previous = 8; at < symbolCount && remaining > 0; remaining--) {
        const length = symbol(lengthCode);
        const repeats = length < 16 ? 1 : number([2, 3, 7][length - 16]) + [3, 3, 11][length - 16];
        if (length > 0 && length < 16) previous = length;
        lengths.fill(length > 0 && length <= 16 ? previous : 0, at, (at += repeats));
    }
    return prefixCode(lengths);
}

// A copy's length or distance.
function readAmount(number, prefix) {
    if (prefix < 4) return prefix + 1;
    const extraBits = (prefix - 2) >> 1;
    return ((2 + (prefix & 1)) << extraBits) + number(extraBits) + 1;
}

// Holds an image's pixels, with the cache of recent colours that its symbols may refer to.
function createCanvas(width, height, cacheBits) {
    const pixels = new Int32Array(width * height);
    const cache = new Int32Array(1 << cacheBits);
    let filled = 0;
    const put = (pixel) =>
        (pixels[filled++] = cache[Math.imul(pixel, 0x1e35a7bd) >>> (32 - cacheBits)] = pixel);
    function repeat(count, distanceCode) {
        const [x, y] = NEIGHBOURS[distanceCode - 1] ?? [distanceCode - NEIGHBOURS.length, 0];
        for (let done = 0; done < count; done++) put(pixels[filled - Math.max(1, x + y * width)]);
    }
    return { pixels, put, repeat, putCached: (slot) => put(cache[slot]) };
}

// A smaller image, with one pixel for each square tile of the picture.
async function readTiles(bits, width, height, role, pace) {
    const shift = bits.number(3) + 2;
    const [columns, rows] = [width, height].map((side) => Math.ceil(side / 2 ** shift));
    return { shift, columns, pixels: await readImage(bits, columns, rows, role, pace) };
}

// The picture may use other codes in each tile. Only the image that says which is worth keeping.
async function readImage(bits, width, height, role, pace) {
    const { number, symbol } = bits;
    const cacheBits = number(1) ? number(4) : 0;
    const tiles =
        role === 'picture' && number(1) ? await readTiles(bits, width, height, 'groups', pace) : null;
    const canvas = role === 'groups' ? createCanvas(width, height, cacheBits) : null;
    const symbolCounts = [FIRST_CACHE_SYMBOL + (cacheBits && 1 << cacheBits), 256, 256, 256, 40];
    const groups = [];
    for (let tile = 0; tile < (tiles?.pixels.length ?? 1); tile++) {
        while (groups.length <= (tiles ? (tiles.pixels[tile] >> 8) & 0xffff : 0)) {
            groups.push(symbolCounts.map((count) => readCode(bits, count)));
            await pace();
        }
        if (tile % SYMBOLS_PER_SLICE === 0) await pace();
    }

    for (let done = 0, symbolCount = 0; done < width * height; done++) {
        const tile =
            tiles && ((done / width) >> tiles.shift) * tiles.columns + ((done % width) >> tiles.shift);
        const codes = groups[tiles ? (tiles.pixels[tile] >> 8) & 0xffff : 0];
        const first = symbol(codes[0]);
        if (first < 256) {
            const pixel =
                (first << 8) | (symbol(codes[1]) << 16) | symbol(codes[2]) | (symbol(codes[3]) << 24);
            canvas?.put(pixel);
        } else if (first < FIRST_CACHE_SYMBOL) {
            const count = readAmount(number, first - 256);
            const distanceCode = readAmount(number, symbol(codes[4]));
            canvas?.repeat(count, distanceCode);
            done += count - 1;
        } else {
            canvas?.putCached(first - FIRST_CACHE_SYMBOL);
        }
        if (++symbolCount % SYMBOLS_PER_SLICE === 0 || canvas) await pace();
    }
    return canvas?.pixels;
}

// How many of `bytes` the picture takes. Throws if they run out first.
export async function measureLossless(bytes, pace) {
    const bits = openBits(bytes);
    const { number } = bits;
    number(8);
    let width = number(14) + 1;
    const height = number(14) + 1;
    number(4);
    for (const seen = new Set(); number(1);) {
        const transform = number(2);
        if (seen.has(transform)) throw damaged();
        seen.add(transform);
        if (transform === TRANSFORM.palette) {
            const colourCount = number(8) + 1;
            await readImage(bits, colourCount, 1, 'transform', pace);
            // With few colours, several pixels share one.
            width = Math.ceil(width / 2 ** [16, 4, 2].filter((most) => colourCount <= most).length);
        } else if (transform !== TRANSFORM.subtractGreen) {
            await readTiles(bits, width, height, 'transform', pace);
        }
    }
    await readImage(bits, width, height, 'picture', pace);
    return bits.position();
}
