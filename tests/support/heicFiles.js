// Builds tiled HEIC files, as phones write them, from tiles that tests/fixtures/make-heic.js encoded.
const TILE_SETS = require('../fixtures/heic-tiles.json');

const numbers = (byteCount, ...values) =>
    Buffer.concat(
        values.map((value) => {
            const bytes = Buffer.alloc(byteCount);
            bytes.writeUIntBE(value, 0, byteCount);
            return bytes;
        }),
    );

function box(type, ...parts) {
    const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return Buffer.concat([numbers(4, 8 + data.length), Buffer.from(type), data]);
}

const fullBox = (type, version, ...parts) => box(type, [version, 0, 0, 0], ...parts);

// Properties for `tiledHeic`.
const turn = (quarters) => box('irot', [quarters]);
const mirror = (axis) => box('imir', [axis]);
const aperture = (width, height) => box('clap', numbers(4, width, 1, height, 1, 0, 1, 0, 1));
const iccProfile = (icc) => box('colr', 'prof', icc);
const codePoints = (primaries, transfer) => box('colr', 'nclx', numbers(2, primaries, transfer, 6), [0x80]);

// The tiles of `set` fill the grid in turn. `beforeMeta` is further bytes of the file.
function tiledHeic({ set = 'quarters', width = 192, height = 128, properties = [], beforeMeta = [] } = {}) {
    const { side, config, tiles } = TILE_SETS[set];
    const [columns, rows] = [Math.ceil(width / side), Math.ceil(height / side)];
    const ids = Array.from({ length: columns * rows }, (_, index) => index + 2);
    const data = [
        Buffer.from([0, 0, rows - 1, columns - 1, ...numbers(2, width, height)]),
        ...ids.map((_, index) => Buffer.from(tiles[index % tiles.length], 'base64')),
    ];
    const size = (...sides) => fullBox('ispe', 0, numbers(4, ...sides));
    const item = (id, type) => box('infe', [2, 0, 0, id === 1 ? 0 : 1], numbers(2, id, 0), `${type}\0`);
    const essential = (id, indexes) => [
        ...numbers(2, id),
        indexes.length,
        ...indexes.map((index) => index | 0x80),
    ];
    const locations = (start) =>
        data.map(({ length }, index) => {
            const offset = start + data.slice(0, index).reduce((sum, part) => sum + part.length, 0);
            return Buffer.concat([numbers(2, index + 1, 0, 1), numbers(4, offset, length)]);
        });
    const head = (dataStart) =>
        Buffer.concat([
            box('ftyp', 'heic\0\0\0\0mif1heic'),
            Buffer.from(beforeMeta),
            fullBox(
                'meta',
                0,
                fullBox('hdlr', 0, numbers(4, 0), 'pict', Buffer.alloc(13)),
                fullBox('pitm', 0, numbers(2, 1)),
                fullBox('iloc', 0, [0x44, 0], numbers(2, data.length), ...locations(dataStart)),
                fullBox(
                    'iinf',
                    0,
                    numbers(2, data.length),
                    item(1, 'grid'),
                    ...ids.map((id) => item(id, 'hvc1')),
                ),
                fullBox('iref', 0, box('dimg', numbers(2, 1, ids.length, ...ids))),
                box(
                    'iprp',
                    box(
                        'ipco',
                        box('hvcC', Buffer.from(config, 'base64')),
                        size(side, side),
                        size(width, height),
                        ...properties,
                    ),
                    fullBox(
                        'ipma',
                        0,
                        numbers(4, data.length),
                        essential(1, [3, ...properties.map((_, index) => index + 4)]),
                        ...ids.map((id) => essential(id, [1, 2])),
                    ),
                ),
            ),
        ]);
    return Buffer.concat([head(head(0).length + 8), box('mdat', ...data)]);
}

module.exports = { aperture, box, codePoints, iccProfile, mirror, tiledHeic, turn };
