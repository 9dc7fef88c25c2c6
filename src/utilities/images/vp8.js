// Follows a lossy WEBP's data without making pixels, to find where its picture ends (RFC 6386).
import { damaged, viewOf } from './bytes';
import { MODE_ODDS, TOKEN_ODDS, UPDATE_ODDS } from './vp8Odds';

const FRAME_HEADER_BYTES = 10;
const BANDS = [0, 1, 2, 3, 6, 4, 5, 6, 6, 6, 6, 6, 6, 6, 6, 7, 0];
const EXTRA_BIT_ODDS = [
    [173, 148, 140],
    [176, 155, 140, 135],
    [180, 157, 141, 134, 130],
    [254, 254, 243, 230, 196, 177, 153, 140, 133, 130, 129],
];
const BLOCK = { lumaAfterMean: 0, mean: 1, chroma: 2, luma: 3 };
const MODE = { dc: 0, tm: 1, vertical: 2, horizontal: 3 };

// The arithmetic decoder. `bit(odds)` takes the chance of a zero, in 256ths.
function openPartition(bytes, start, end) {
    let [at, value, range, spare] = [start, 0, 255, -8];

    function bit(odds) {
        if (spare < 0) {
            if (at >= end) throw damaged();
            value = (value << 8) | bytes[at++];
            spare += 8;
        }
        const split = 1 + (((range - 1) * odds) >> 8);
        const result = value >> spare >= split ? 1 : 0;
        if (result) value -= split << spare;
        range = result ? range - split : split;
        for (; range < 128; spare--) range <<= 1;
        return result;
    }

    function number(bitCount) {
        let result = 0;
        for (let done = 0; done < bitCount; done++) result = (result << 1) | bit(128);
        return result;
    }

    const optional = (count, bitCount, fallback) =>
        Array.from({ length: count }, () => (number(1) ? number(bitCount) : fallback));

    return { bit, number, optional, position: () => at };
}

function readSegmentOdds({ number, optional }) {
    if (!number(1)) return null;
    const [hasMap, hasLevels] = [number(1), number(1)];
    if (hasLevels) {
        number(1);
        optional(4, 8);
        optional(4, 7);
    }
    return hasMap ? optional(3, 8, 255) : null;
}

// Colour space, filter and quantiser settings are read only to get past them.
function readSettings(partition) {
    const { bit, number, optional } = partition;
    number(2);
    const segmentOdds = readSegmentOdds(partition);
    number(10);
    if (number(1) && number(1)) optional(8, 7);
    const partitionCount = 1 << number(2);
    number(7);
    optional(5, 5);
    number(1);
    const tokenOdds = TOKEN_ODDS.map((odds, index) => (bit(UPDATE_ODDS[index]) ? number(8) : odds));
    return { segmentOdds, partitionCount, tokenOdds, skipOdds: number(1) ? number(8) : null };
}

// Rows of macroblocks take their tokens from these in turn. The last one has the rest of the data.
function openTokenPartitions(bytes, sizesAt, count) {
    let start = sizesAt + (count - 1) * 3;
    return Array.from({ length: count }, (_, index) => {
        const declared = () => viewOf(bytes).getUint32(sizesAt + index * 3, true) & 0xffffff;
        const first = start;
        start = index === count - 1 ? bytes.length : Math.min(bytes.length, first + declared());
        return openPartition(bytes, first, start);
    });
}

function readBlockMode(bit, at) {
    for (let branch = 0; branch < 3; branch++) if (!bit(MODE_ODDS[at + branch])) return branch;
    if (!bit(MODE_ODDS[at + 3])) return bit(MODE_ODDS[at + 4]) ? 4 + bit(MODE_ODDS[at + 5]) : 3;
    if (!bit(MODE_ODDS[at + 6])) return 6;
    return bit(MODE_ODDS[at + 7]) ? 8 + bit(MODE_ODDS[at + 8]) : 7;
}

// Returns whether the macroblock has a block of mean values, as it does when one mode covers it.
function skipModes(bit, above, left) {
    const hasMean = bit(145);
    if (hasMean) {
        const isLater = bit(156);
        const modes = isLater ? [MODE.horizontal, MODE.tm] : [MODE.dc, MODE.vertical];
        const mode = modes[bit(isLater ? 128 : 163)];
        above.fill(mode);
        left.fill(mode);
    }
    for (let block = hasMean ? 16 : 0; block < 16; block++) {
        const mode = readBlockMode(bit, (above[block & 3] * 10 + left[block >> 2]) * 9);
        above[block & 3] = left[block >> 2] = mode;
    }
    if (bit(142) && bit(114)) bit(183);
    return hasMean;
}

function skipLargeValue(bit, odds, at) {
    if (!bit(odds[at + 3])) {
        if (bit(odds[at + 4])) bit(odds[at + 5]);
    } else if (bit(odds[at + 6])) {
        const high = bit(odds[at + 8]);
        EXTRA_BIT_ODDS[high * 2 + bit(odds[at + 9 + high])].forEach((extra) => bit(extra));
    } else if (bit(odds[at + 7])) {
        bit(165);
        bit(145);
    } else {
        bit(159);
    }
}

// Returns 1 if the block has any token, which sets the odds for its neighbours.
function skipBlock(bit, odds, kind, context) {
    const first = kind === BLOCK.lumaAfterMean ? 1 : 0;
    const base = kind * 264;
    let at = base + first * 33 + context * 11;
    let index = first;
    while (index < 16 && bit(odds[at])) {
        while (!bit(odds[at + 1])) {
            if (++index === 16) return 1;
            at = base + BANDS[index] * 33;
        }
        const isLarge = bit(odds[at + 2]);
        if (isLarge) skipLargeValue(bit, odds, at);
        bit(128);
        at = base + BANDS[++index] * 33 + 11 + isLarge * 11;
    }
    return index > first ? 1 : 0;
}

// `above` and `left` flag the neighbours that had tokens: four luma, two of each chroma, and the mean.
function skipTokens(bit, odds, hasMean, above, left) {
    function skipPlane(kind, first, side) {
        for (let y = first; y < first + side; y++) {
            for (let x = first; x < first + side; x++)
                above[x] = left[y] = skipBlock(bit, odds, kind, above[x] + left[y]);
        }
    }
    if (hasMean) skipPlane(BLOCK.mean, 8, 1);
    skipPlane(hasMean ? BLOCK.lumaAfterMean : BLOCK.luma, 0, 4);
    skipPlane(BLOCK.chroma, 4, 2);
    skipPlane(BLOCK.chroma, 6, 2);
}

const createEdge = () => ({ modes: new Uint8Array(4), tokens: new Uint8Array(9) });

// How many of `bytes` the picture takes. Throws if they run out first.
export async function measureLossy(bytes, pace) {
    const view = viewOf(bytes);
    const [columnCount, rowCount] = [6, 8].map((at) => Math.ceil((view.getUint16(at, true) & 0x3fff) / 16));
    const modesEnd = FRAME_HEADER_BYTES + ((view.getUint32(0, true) & 0xffffff) >> 5);
    const { bit, ...modes } = openPartition(bytes, FRAME_HEADER_BYTES, Math.min(modesEnd, bytes.length));
    const { segmentOdds, partitionCount, tokenOdds, skipOdds } = readSettings({ bit, ...modes });
    const partitions = openTokenPartitions(bytes, modesEnd, partitionCount);
    const columns = Array.from({ length: columnCount }, createEdge);

    for (let row = 0; row < rowCount; row++) {
        const left = createEdge();
        for (let column = 0; column < columnCount; column++) {
            const above = columns[column];
            if (segmentOdds) bit(segmentOdds[1 + bit(segmentOdds[0])]);
            const isEmpty = skipOdds !== null && bit(skipOdds);
            const hasMean = skipModes(bit, above.modes, left.modes);
            if (isEmpty) [above, left].forEach(({ tokens }) => tokens.fill(0, 0, hasMean ? 9 : 8));
            else
                skipTokens(
                    partitions[row % partitionCount].bit,
                    tokenOdds,
                    hasMean,
                    above.tokens,
                    left.tokens,
                );
            if (column % 8 === 0) await pace();
        }
    }
    return partitions.at(-1).position();
}
