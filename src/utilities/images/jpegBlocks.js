// Steps over a JPEG's 8×8 blocks without decoding them (ITU-T T.81, annexes F and G).
// A skipper takes the data and a position in bits, and returns the position after one block.
import { damaged } from './bytes';

// For each value of the next 16 bits: the code's length in the high byte, and its symbol in the low.
function lookupOf(definition) {
    if (!definition) throw damaged();
    const lookup = new Uint16Array(0x10000);
    for (let length = 1, code = 0, symbolAt = 16; length <= 16; length++) {
        for (let count = definition[length - 1]; count > 0; count--)
            lookup.fill((length << 8) | definition[symbolAt++], code, (code += 0x10000 >> length));
    }
    return lookup;
}

const next16Bits = (data, at) =>
    (((data[at >> 3] << 16) | (data[(at >> 3) + 1] << 8) | data[(at >> 3) + 2]) >> (8 - (at & 7))) & 0xffff;

function entryAt(lookup, data, at) {
    const entry = lookup[next16Bits(data, at)];
    if (entry === 0) throw damaged();
    return entry;
}

function dcSkipper({ dc }) {
    const lookup = lookupOf(dc);
    return (data, at) => {
        const entry = entryAt(lookup, data, at);
        return at + (entry >> 8) + (entry & 15);
    };
}

function sequentialSkipper(component) {
    const skipDc = dcSkipper(component);
    const lookup = lookupOf(component.ac);
    return (data, start) => {
        let at = skipDc(data, start);
        for (let index = 1; index < 64; index++) {
            // This runs for most of a file's bits, and without a JIT a call would double its cost.
            const byte = at >> 3;
            const bits = (data[byte] << 16) | (data[byte + 1] << 8) | data[byte + 2];
            const entry = lookup[(bits >> (8 - (at & 7))) & 0xffff];
            at += (entry >> 8) + (entry & 15);
            if (entry === 0) throw damaged();
            if ((entry & 255) === 0) break;
            index += (entry >> 4) & 15;
        }
        return at;
    };
}

function countBits(word) {
    const pairs = word - ((word >> 1) & 0x55555555);
    const fours = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
    return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

// `nonZero` has a bit for each coefficient, in two words a block.
function countNonZero(nonZero, word, first, last) {
    const countUpTo = (bits, from, to) =>
        from > 31 || to < 0
            ? 0
            : countBits(bits & (-1 << Math.max(0, from)) & (-1 >>> (31 - Math.min(31, to))));
    return countUpTo(nonZero[word], first, last) + countUpTo(nonZero[word + 1], first - 32, last - 32);
}

// A refining scan spends one bit on each coefficient that an earlier scan made non-zero.
function bandSkipper({ ac }, { first, last, isRefining }, nonZero) {
    const lookup = lookupOf(ac);
    let emptyBlocks = 0;
    return (data, start, block) => {
        const word = block * 2;
        let at = start;
        let index = first;
        for (; index <= last && emptyBlocks === 0; index++) {
            const entry = entryAt(lookup, data, at);
            const size = entry & 15;
            let zeros = (entry >> 4) & 15;
            at += (entry >> 8) + size;
            if (size === 0 && zeros < 15) {
                emptyBlocks = (1 << zeros) + (next16Bits(data, at) >> (16 - zeros));
                at += zeros;
                break;
            }
            if (!isRefining) index += zeros;
            for (; isRefining && index <= last; index++) {
                if ((nonZero[word + (index >> 5)] >> (index & 31)) & 1) at++;
                else if (zeros-- === 0) break;
            }
            if (size > 0 && index < 64) nonZero[word + (index >> 5)] |= 1 << (index & 31);
        }
        if (emptyBlocks === 0) return at;
        emptyBlocks--;
        return isRefining ? at + countNonZero(nonZero, word, index, last) : at;
    };
}

export function createSkipper(component, scan, nonZero) {
    if (scan.first > 0) return bandSkipper(component, scan, nonZero);
    if (scan.last > 0) return sequentialSkipper(component);
    return scan.isRefining ? (data, at) => at + 1 : dcSkipper(component);
}
