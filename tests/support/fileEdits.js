// What happens to real files on their way to the app.
const zlib = require('node:zlib');
const sharp = require('sharp');

const { withPngChunk } = require('./decoding');

const withoutLast = (bytes, count) => bytes.subarray(0, bytes.length - count);

const zeroedFrom = (bytes, offset) => Buffer.from(bytes).fill(0, offset);

// Laid out like the block that some phones put after a panorama. It starts with zeros and has no marker.
const MAKER_TRAILER = Buffer.from(
    '\0\0\x01\x0a\x0e\0\0\0Capture_Time_1700000000000HEAD\x18\0\0\0TAIL',
    'latin1',
);

// sharp writes no restart markers, so this joins separately encoded strips, which is what they delimit.
async function jpegWithRestarts(picture, quality = 90) {
    const STRIP_ROWS = 16;
    const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const pieces = [];
    for (let strip = 0; strip * STRIP_ROWS < height; strip++) {
        const rows = Math.min(STRIP_ROWS, height - strip * STRIP_ROWS);
        const pixels = data
            .subarray(strip * STRIP_ROWS * width * channels)
            .subarray(0, rows * width * channels);
        const jpeg = await sharp(pixels, { raw: { width, height: rows, channels } })
            .jpeg({ quality, optimiseCoding: false })
            .toBuffer();
        const scan = jpeg.indexOf('ffda000c', 0, 'hex');
        if (strip === 0) {
            const interval = Buffer.from('ffdd00040000', 'hex');
            interval.writeUInt16BE(Math.ceil(width / 16), 4);
            jpeg.writeUInt16BE(height, jpeg.indexOf('ffc00011', 0, 'hex') + 5);
            pieces.push(jpeg.subarray(0, scan), interval, jpeg.subarray(scan, -2));
        } else {
            pieces.push(Buffer.from([0xff, 0xd0 + ((strip - 1) % 8)]), jpeg.subarray(scan + 14, -2));
        }
    }
    return Buffer.concat([...pieces, Buffer.from('ffd9', 'hex')]);
}

// As Xcode rewrites an opaque PNG: a CgBI chunk comes first, and the pixels are BGRA with no zlib header.
async function applePng(picture) {
    const png = await picture.ensureAlpha().png().toBuffer();
    const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
    const bgra = data.map((value, at) => (at % 2 ? value : data[at ^ 2]));
    const rows = Array.from({ length: info.height }, (_, y) => [
        Buffer.of(0),
        bgra.subarray(y * info.width * 4, (y + 1) * info.width * 4),
    ]);
    const empty = Buffer.concat([png.subarray(0, 33), png.subarray(-12)]);
    const filled = withPngChunk(empty, 'IDAT', zlib.deflateRawSync(Buffer.concat(rows.flat())));
    return withPngChunk(filled, 'CgBI', Buffer.from('50002002', 'hex'), 8);
}

// The file that assertWhole's pieces describe.
const mended = (bytes, pieces) =>
    pieces
        ? Buffer.concat(
              pieces.map((piece) => ('start' in piece ? bytes.subarray(piece.start, piece.end) : piece)),
          )
        : bytes;

// Image views read only the header here, so a small photo can stand for a large one.
function withJpegSize({ name, bytes }, width, height) {
    const copy = Buffer.from(bytes);
    copy.writeUInt16BE(height, copy.indexOf('ffc00011', 0, 'hex') + 5);
    copy.writeUInt16BE(width, copy.indexOf('ffc00011', 0, 'hex') + 7);
    return { name, bytes: copy };
}

module.exports = { MAKER_TRAILER, applePng, mended, jpegWithRestarts, withJpegSize, withoutLast, zeroedFrom };
