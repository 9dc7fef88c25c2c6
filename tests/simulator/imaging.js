// The native halves of expo-image-manipulator and of expo-image's loader.
import { randomUUID } from 'node:crypto';

import { allowedPath } from './access';
import { decode, encode, pipelineOf, resizeBilinear, toBitmap } from './bitmaps';
import { toUri } from './disk';
import { installImageView } from './imageViews';

const bytesOf = ({ width, height }) => width * height * 4;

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
    const cacheFolder = `${disk.cache}/${isAndroid ? 'image_manager_disk_cache' : 'com.hackemist.SDImageCache'}`;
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

    // Glide reads EXIF outside JPEG only from Android 8.1 (RegistryFactory.java). iOS is taken not to in WEBP.
    const followsExif = (format) =>
        format === 'jpeg' || (isAndroid ? phone.apiLevel >= 27 : format !== 'webp');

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
            const bitmap = hold(await decode(bytes, { followsExif, sizeFor }));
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
            const bytes = await encode(this.bitmap, options);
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
            if (source.isDrawing) throw new Error('The drawable cannot be converted to a bitmap');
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
                isAndroid
                    ? resizeBilinear(bitmap, width, height)
                    : toBitmap(pipelineOf(bitmap).resize(width, height, { fit: 'fill' }), {
                          ...bitmap,
                          hasAlpha: true,
                      }),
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

    // As much as fits, as any write to a cache is.
    function writeToCache(path, bytes) {
        disk.makeFolder(cacheFolder);
        disk.write(path, bytes.subarray(0, disk.freeBytes));
    }

    // Android: ImageLoadTask.kt. iOS: an ImageIO thumbnail whose longer side is the box (ImageLoader.swift).
    // Both keep the result on disk as a JPEG, and serve that for the same URI and size.
    // iOS keeps the source's own bytes too (ImageUtils.swift, originalStoreCacheType).
    async function loadScaled(uri, box) {
        const key = `${uri} ${box}`;
        if (phone.decodeCache.has(key))
            return hold(await decode(await phone.decodeCache.get(key)(), { followsExif }));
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

    // On Android an SVG loads as a drawing, which holds its pictures but is no bitmap (SVGDrawableTranscoder.kt).
    async function loadAsync({ uri }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
        const isDrawing = isAndroid && uri.endsWith('.svg');
        const bitmap = await (isDrawing ? load(uri) : loadScaled(uri, Math.min(maxWidth, maxHeight)));
        const image = Object.assign(new ImageRef(bitmap), { isDrawing });
        letGo(bitmap);
        return image;
    }

    // ExpoImageModule.kt draws the reference, writes it as a PNG beside the cache without checking that it
    // fitted, and copies that in.
    async function writeToCacheAsync(image, key) {
        image.assertUsable();
        const bytes = await encode({ ...image.bitmap, hasAlpha: true, isDeep: false }, { format: 'png' });
        const seed = `${disk.cache}/expo-image-cache-seed${randomUUID()}.tmp`;
        await bridge.async('writeToCacheAsync', () => {
            letGo(hold({ ...image.bitmap }));
            writeToCache(seed, bytes.subarray(0, phone.cacheWriteLimit));
        });
        await bridge
            .async('writeToCacheAsync, copying', () => {
                writeToCache(`${cacheFolder}/${key}.0`, disk.read(seed));
            })
            .finally(() => phone.app.isAlive && disk.remove(seed));
    }

    return {
        ExpoImageManipulator: {
            manipulate: (source) => bridge.sync('manipulate', () => new Context(source)),
        },
        ExpoImage: {
            Image: ImageRef,
            loadAsync: (source, options) => bridge.async('loadAsync', () => loadAsync(source, options)),
            writeToCacheAsync,
            getCachePathAsync: (key) =>
                bridge.async('getCachePathAsync', () =>
                    disk.isFile(`${cacheFolder}/${key}.0`) ? `${cacheFolder}/${key}.0` : null,
                ),
            clearDiskCache: () =>
                bridge.async('clearDiskCache', () => {
                    phone.decodeCache.clear();
                    if (disk.stat(cacheFolder)) disk.remove(cacheFolder);
                }),
        },
    };
}
