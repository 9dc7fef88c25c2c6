// The native halves of expo-image-manipulator and of expo-image's loader.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { allowedPath } from './access';
import { decode, encode, pipelineOf, resizeBilinear, toBitmap } from './bitmaps';
import { toUri } from './disk';
import { installImageView } from './imageViews';

const bytesOf = ({ width, height, isDeep }) => width * height * (isDeep ? 8 : 4);

// Told by the X of its red, which is 0.436 in sRGB and 0.515 in Display P3.
const isSrgb = (icc) => icc.readInt32BE(icc.readUInt32BE(icc.indexOf('rXYZ') + 4) + 8) < 0.45 * 65536;

// Glide samples by the largest power of two that both sides allow, then fits the box (Downsampler.java).
function glideSizes({ width, height }, box) {
    const scale = Math.min(1, box / width, box / height);
    const fitted = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const whole = Math.min(Math.floor(width / fitted.width), Math.floor(height / fitted.height));
    const sample = 2 ** Math.floor(Math.log2(whole));
    return { fitted, sampled: { width: Math.ceil(width / sample), height: Math.ceil(height / sample) } };
}

export function createImaging(phone, bridge) {
    const { disk, isAndroid } = phone;
    const memory = phone.bitmaps;
    const holders = new Map();
    installImageView(phone);

    // A bitmap counts as live while any reference or context holds it. Releasing frees nothing by itself
    // (ImageManipulatorContext.kt), so until a collection the phone may hold all that was `allocated`.
    function hold(bitmap) {
        if (!holders.has(bitmap)) {
            if (memory.live + bytesOf(bitmap) > memory.limit) throw new Error('java.lang.OutOfMemoryError');
            memory.live += bytesOf(bitmap);
            memory.allocated = (memory.allocated ?? 0) + bytesOf(bitmap);
            memory.peak = Math.max(memory.peak, memory.live);
        }
        holders.set(bitmap, (holders.get(bitmap) ?? 0) + 1);
        return bitmap;
    }

    function letGo(bitmap) {
        holders.set(bitmap, holders.get(bitmap) - 1);
        if (holders.get(bitmap) > 0) return;
        holders.delete(bitmap);
        memory.live -= bytesOf(bitmap);
    }

    // UIKit chooses the colour space, since ImageResizeTransformer.swift sets no range. For wide colour it is
    // reported to give 16 bits a channel, in the source's space or, with `drawsExtendedSrgb`, in extended sRGB.
    async function drawOnIos(bitmap, width, height) {
        const isWide = Boolean(bitmap.icc) && !isSrgb(bitmap.icc);
        const resizing = pipelineOf(bitmap).resize(width, height, { fit: 'fill' });
        const drawn = await toBitmap(resizing, {
            ...bitmap,
            hasAlpha: true,
            isDeep: bitmap.isDeep || isWide,
        });
        if (!isWide || !phone.drawsExtendedSrgb) return drawn;
        const png = await encode({ ...drawn, isDeep: false }, { format: 'png' });
        return toBitmap(sharp(png), { ...drawn, icc: undefined, isExtended: true });
    }

    // Turning a decoded picture upright draws it again (Downsampler.java, ImageFixOrientationTransformer.swift).
    function countTurning(bitmap) {
        if (bitmap.wasTurned) letGo(hold({ ...bitmap }));
        return bitmap;
    }

    async function load(uri, sizeFor) {
        try {
            const bytes = disk.read(allowedPath(phone, uri));
            if (isAndroid && phone.apiLevel < 28 && bytes.includes('ftyphei'))
                throw new Error('No HEIC decoder');
            const bitmap = hold(await decode(bytes, phone, sizeFor));
            memory.decodedPixels += bitmap.width * bitmap.height;
            return bitmap;
        } catch {
            // Neither names the cause (ImageManipulatorExceptions.kt, ImageManipulatorUtils.swift).
            throw new Error(isAndroid ? 'Could not load the image' : `File '${uri}' is not readable`);
        }
    }

    class SharedObject {
        isReleased = false;

        constructor() {
            memory.references += 1;
        }

        assertUsable() {
            if (this.isReleased) throw new Error('Cannot use shared object that was already released');
        }

        release() {
            if (this.isReleased) return;
            this.isReleased = true;
            memory.references -= 1;
            this.free();
        }
    }

    class ImageRef extends SharedObject {
        constructor(bitmap) {
            super();
            this.bitmap = hold(bitmap);
        }

        get width() {
            this.assertUsable();
            return this.bitmap.width;
        }

        get height() {
            this.assertUsable();
            return this.bitmap.height;
        }

        free() {
            letGo(this.bitmap);
        }

        // Android truncates the quality, blackens transparency, and ignores a failed write
        // (ImageManipulatorModule.kt). iOS throws, and leaves no file (ImageManipulatorUtils.swift).
        async saveAsync({ format, compress = 1 }) {
            this.assertUsable();
            const quality = isAndroid ? Math.trunc(compress * 100) : Math.round(compress * 100);
            const options = {
                format: phone.encoderFormat ?? format,
                quality,
                background: isAndroid ? 'black' : 'white',
            };
            // SDImageWebPCoder.m 0.14 keeps a bitmap's numbers, and embeds no profile.
            const icc = !isAndroid && format === 'webp' ? undefined : this.bitmap.icc;
            const bytes = await encode({ ...this.bitmap, icc }, options);
            return bridge.async('saveAsync', () => {
                const path = `${disk.cache}/ImageManipulator/${randomUUID()}.${format}`;
                phone.encodes.push({ format, quality, width: this.width, height: this.height });
                disk.makeFolder(`${disk.cache}/ImageManipulator`);
                if (!isAndroid && bytes.length > disk.freeBytes) throw new Error('Writing image data failed');
                disk.write(path, bytes.subarray(0, Math.min(disk.freeBytes, phone.encoderLimit ?? Infinity)));
                return { uri: toUri(path), width: this.width, height: this.height };
            });
        }
    }

    // Keeps its source and its latest result (ImageManipulatorContext.kt and .swift).
    class Context extends SharedObject {
        steps = [];
        held = [];

        constructor(source) {
            source.assertUsable?.();
            super();
            if (source.bitmap) this.held.push(hold(source.bitmap));
            this.source = source;
        }

        #add(name, step) {
            bridge.sync(name, () => this.steps.push(step));
            return this;
        }

        resize({ width, height }) {
            return this.#add('resize', (bitmap) =>
                isAndroid ? resizeBilinear(bitmap, width, height) : drawOnIos(bitmap, width, height),
            );
        }

        // Fractions are truncated, and Bitmap.createBitmap throws past the edge (CropTransformer.kt).
        crop({ originX, originY, width, height }) {
            const [left, top, ...size] = [originX, originY, width, height].map(Math.trunc);
            return this.#add('crop', (bitmap) =>
                toBitmap(pipelineOf(bitmap).extract({ left, top, width: size[0], height: size[1] }), bitmap),
            );
        }

        rotate(degrees) {
            return this.#add('rotate', (bitmap) => toBitmap(pipelineOf(bitmap).rotate(degrees), bitmap));
        }

        flip(direction) {
            return this.#add('flip', (bitmap) =>
                toBitmap(pipelineOf(bitmap)[direction === 'horizontal' ? 'flop' : 'flip'](), bitmap),
            );
        }

        renderAsync() {
            return bridge.async('renderAsync', async () => {
                if (this.held.length === 0) this.held.push(countTurning(await load(this.source)));
                const keptCount = this.source.bitmap ? 1 : 0;
                for (const step of this.steps) {
                    const result = hold(await step(this.held.at(-1)));
                    this.held.splice(keptCount, Infinity, result).forEach(letGo);
                }
                return new ImageRef(this.held.at(-1));
            });
        }

        free() {
            this.held.forEach(letGo);
        }
    }

    // Android: ImageLoadTask.kt. iOS: an ImageIO thumbnail whose longer side is the box (ImageLoader.swift).
    // Both keep the result on disk as a JPEG, and serve that for the same URI and size.
    // iOS keeps the source's own bytes too (ImageUtils.swift, originalStoreCacheType).
    async function loadScaled(uri, box) {
        const key = `${uri} ${box}`;
        if (phone.decodeCache.has(key)) return hold(await decode(await phone.decodeCache.get(key)(), phone));
        let sizes;
        const sampled = await load(
            uri,
            (upright) => (sizes = glideSizes(upright, box))[isAndroid ? 'sampled' : 'fitted'],
        );
        const { width, height } = sizes.fitted;
        const fitted = hold(
            sampled.width === width && sampled.height === height
                ? sampled
                : resizeBilinear(sampled, width, height),
        );
        letGo(sampled);
        if (isAndroid) countTurning(fitted);
        phone.decodeCache.set(key, () =>
            encode(fitted, { format: 'jpeg', quality: 90, background: 'black' }),
        );
        if (!isAndroid) phone.decodeCache.set(uri, 'the source');
        return fitted;
    }

    async function loadAsync({ uri }, { maxWidth, maxHeight }) {
        const bitmap = await loadScaled(uri, Math.min(maxWidth, maxHeight));
        const image = new ImageRef(bitmap);
        letGo(bitmap);
        return image;
    }

    return {
        ExpoImageManipulator: {
            manipulate: (source) => bridge.sync('manipulate', () => new Context(source)),
        },
        ExpoImage: {
            Image: ImageRef,
            loadAsync: (source, options) => bridge.async('loadAsync', () => loadAsync(source, options)),
            clearDiskCache: () => bridge.async('clearDiskCache', () => phone.decodeCache.clear()),
        },
    };
}
