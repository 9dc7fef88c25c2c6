// Small generated files of each kind that people have. All show the same upright picture.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { withPngChunk } from './decoding';
import { jpegWithRestarts, MAKER_TRAILER, withoutLast, zeroedFrom } from './fileEdits';
import { cutOff, cutOut, draw, file, noise, quarters } from './pictures';

export const UPRIGHT = { width: 192, height: 128 };

const upright = () => quarters(UPRIGHT.width, UPRIGHT.height);
const transparent = () => cutOut(UPRIGHT.width, UPRIGHT.height);
const fixture = (name) => ({ name, bytes: fs.readFileSync(path.join(__dirname, '..', 'fixtures', name)) });
const BEST = { jpeg: { quality: 98, chromaSubsampling: '4:4:4' }, png: {}, webp: { lossless: true } };

// The pixels as a camera would store them under each EXIF orientation.
export async function stored(orientation, format, picture = upright()) {
    const mirrored = await picture.flop([2, 4, 5, 7].includes(orientation)).png().toBuffer();
    const turned = sharp(mirrored).rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1]);
    return file(
        `turn${orientation}-${format}.${format}`,
        turned.withMetadata({ orientation }).toFormat(format, BEST[format]),
    );
}

async function withExifAtEnd() {
    const { exif } = await sharp((await stored(6, 'png')).bytes).metadata();
    const png = await upright().rotate(270).png().toBuffer();
    const tiff = exif.toString('latin1', 0, 4) === 'Exif' ? exif.subarray(6) : exif;
    return { name: 'late-exif.png', bytes: withPngChunk(png, 'eXIf', tiff, png.length - 12) };
}

async function animation(format) {
    const frames = await Promise.all([upright(), upright().negate()].map((frame) => frame.png().toBuffer()));
    return file(
        `animated-${format}.${format}`,
        sharp(frames, { join: { animated: true } }).toFormat(format, BEST[format]),
    );
}

async function followedBy(name, trailer) {
    return { name, bytes: Buffer.concat([await upright().jpeg(BEST.jpeg).toBuffer(), trailer]) };
}

// A profile with Adobe RGB's primaries and gamma, made by editing sharp's P3 profile.
async function adobeRgb() {
    const { icc } = await sharp(await upright().withIccProfile('p3').png().toBuffer()).metadata();
    const primaries = {
        rXYZ: [0.6097, 0.3111, 0.0195],
        gXYZ: [0.2053, 0.6257, 0.0609],
        bXYZ: [0.1492, 0.0632, 0.7446],
    };
    for (const [tag, values] of Object.entries(primaries)) {
        const start = icc.readUInt32BE(icc.indexOf(tag) + 4) + 8;
        values.forEach((value, index) => icc.writeInt32BE(Math.round(value * 65536), start + index * 4));
    }
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'resizer-profile-'));
    fs.writeFileSync(path.join(folder, 'wide.icc'), icc);
    const picture = await file(
        'adobe.jpg',
        upright().withIccProfile(path.join(folder, 'wide.icc')).jpeg(BEST.jpeg),
    );
    fs.rmSync(folder, { recursive: true });
    return picture;
}

export const opaqueKinds = async () =>
    Promise.all([
        file('progressive.jpg', upright().jpeg({ ...BEST.jpeg, progressive: true })),
        file('p3.jpg', upright().withIccProfile('p3').jpeg(BEST.jpeg)),
        adobeRgb(),
        file(
            'gps.jpg',
            upright()
                .withExif({
                    IFD0: { Make: 'Camera' },
                    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
                })
                .jpeg(BEST.jpeg),
        ),
        followedBy(
            'motion.jpg',
            Buffer.concat([Buffer.from('ftypmp42'), await noise(80, 80).raw().toBuffer()]),
        ),
        followedBy('gain-map.jpg', await noise(48, 32).greyscale().jpeg().toBuffer()),
        file('palette.png', upright().png({ palette: true })),
        file('deep.png', upright().toColourspace('rgb16').png()),
        file('interlaced.png', upright().png({ progressive: true })),
        file('screenshot.png', upright().ensureAlpha().png()),
        withExifAtEnd(),
        file('lossy.webp', upright().webp({ quality: 95 })),
        file('lossless.webp', upright().webp(BEST.webp)),
        animation('webp'),
        animation('gif'),
        fixture('quarters-rotated.heic'),
        fixture('quarters-p3.heic'),
    ]);

// Every pixel is there, but the file does not end as its format says.
export async function unfinishedKinds() {
    const bare = async (name, making, count, trailer = Buffer.alloc(0)) => ({
        name,
        bytes: Buffer.concat([withoutLast(await making, count), trailer]),
    });
    const bytesOf = async (making) => (await making).bytes;
    return Promise.all([
        bare('no-end.jpg', upright().jpeg(BEST.jpeg).toBuffer(), 2),
        bare(
            'no-end-progressive.jpg',
            upright()
                .jpeg({ ...BEST.jpeg, progressive: true })
                .toBuffer(),
            2,
        ),
        bare('panorama.jpg', jpegWithRestarts(upright(), 98), 2, MAKER_TRAILER),
        bare('no-end-turned.jpg', bytesOf(stored(6, 'jpeg')), 2, MAKER_TRAILER),
        bare('no-end-png.png', upright().png().toBuffer(), 12),
        bare('no-end-turned-png.png', bytesOf(withExifAtEnd()), 12),
        bare('short-animation.webp', bytesOf(animation('webp')), 10),
        bare('stray-byte.gif', upright().gif().toBuffer(), 1, Buffer.of(0, 0x3b)),
        bare('short-animation-gif.gif', bytesOf(animation('gif')), 10),
    ]);
}

export const transparentKinds = () =>
    Promise.all([
        file('rgba.png', transparent().png()),
        file('rgba-deep.png', transparent().toColourspace('rgb16').png()),
        file('rgba-palette.png', transparent().png({ palette: true })),
        file('rgba-lossy.webp', transparent().webp({ quality: 95 })),
        file('rgba-lossless.webp', transparent().webp(BEST.webp)),
        fixture('cut-out.heic'),
    ]);

const greys = () =>
    draw(UPRIGHT.width, UPRIGHT.height, (x) => Array(3).fill(x * 2 < UPRIGHT.width ? 60 : 190));

export const greyKinds = () =>
    Promise.all([
        file('grey.jpg', greys().toColourspace('b-w').jpeg()),
        file('grey-png.png', greys().toColourspace('b-w').png()),
    ]);

export const cmyk = () =>
    file('cmyk.jpg', upright().withIccProfile('cmyk').toColourspace('cmyk').jpeg(BEST.jpeg));

export const unsupportedKinds = () =>
    Promise.all([
        { name: 'empty.jpg', bytes: Buffer.alloc(0) },
        { name: 'notes.png', bytes: Buffer.from('just some text') },
        { name: 'invoice.pdf', bytes: Buffer.from('%PDF-1.7\n%%EOF') },
        {
            name: 'logo.svg',
            bytes: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        },
        file('scan.tiff', upright().tiff()),
        file('new.avif', upright().avif({ effort: 0 })),
    ]);

export async function damagedKinds() {
    const busy = () => noise(UPRIGHT.width, UPRIGHT.height);
    const whole = await Promise.all([
        file('cut.jpg', busy().jpeg()),
        file('cut-progressive.jpg', busy().jpeg({ progressive: true })),
        file('cut.png', busy().png()),
        file('cut.webp', busy().webp()),
        file('cut.gif', busy().gif()),
    ]);
    const [jpeg, , , webp] = whole.map(({ bytes }) => bytes);
    return [
        ...whole.map((picture) => cutOff(picture)),
        cutOff(fixture('quarters-p3.heic'), 0.95),
        { name: 'header-only.jpg', bytes: jpeg.subarray(0, 40) },
        { name: 'zeroed.jpg', bytes: zeroedFrom(jpeg, jpeg.length >> 1) },
        { name: 'zeroed.webp', bytes: zeroedFrom(webp, webp.length >> 1) },
        {
            name: 'garbage.jpg',
            bytes: Buffer.concat([jpeg.subarray(0, 2000), await busy().raw().toBuffer(), jpeg.subarray(-2)]),
        },
    ];
}

// A PNG that claims a size without holding the pixels.
export async function claiming(name, width, height) {
    const png = await upright().png().toBuffer();
    const header = Buffer.from(png.subarray(16, 29));
    header.writeUInt32BE(width, 0);
    header.writeUInt32BE(height, 4);
    return {
        name,
        bytes: withPngChunk(Buffer.concat([png.subarray(0, 8), png.subarray(33)]), 'IHDR', header, 8),
    };
}
