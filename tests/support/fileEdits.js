// What happens to real files on their way to the app.
const sharp = require('sharp');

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

module.exports = { MAKER_TRAILER, jpegWithRestarts, withoutLast, zeroedFrom };
