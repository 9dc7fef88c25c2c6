// libheif's C interface. Its JavaScript wrapper can neither decode one tile nor read a profile.
import libheif from 'libheif-js/wasm-bundle';

import { AppError } from '../../utilities/errors';

const COLOURSPACE_RGB = 1;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
const OUT_OF_MEMORY = 6;

// Where libheif writes its error, and what a call gives back.
const ERROR = libheif._malloc(16);
const RESULT = libheif._malloc(128);

const wordsAt = (pointer, count) => [...libheif.HEAPU32.subarray(pointer / 4, pointer / 4 + count)];
const bytesAt = (pointer, length) => libheif.HEAPU8.subarray(pointer, pointer + length);

function codeOf(name, ...inputs) {
    try {
        libheif[`_heif_${name}`](ERROR, ...inputs);
    } catch (error) {
        throw error instanceof WebAssembly.RuntimeError ? new AppError('damaged', { cause: error }) : error;
    }
    return wordsAt(ERROR, 1)[0];
}

// Gives the first word of the result, which is the pointer for a call that makes something.
function call(name, ...inputs) {
    const code = codeOf(name, ...inputs);
    if (code !== 0) throw new AppError(code === OUT_OF_MEMORY ? 'outOfMemory' : 'damaged');
    return wordsAt(RESULT, 1)[0];
}

// `{ icc }`, or the code points `{ primaries, transfer }` of H.273, or null.
function profileOf(handle) {
    const length = libheif._heif_image_handle_get_raw_color_profile_size(handle);
    if (length > 0) {
        const pointer = libheif._malloc(length);
        call('image_handle_get_raw_color_profile', handle, pointer);
        const icc = bytesAt(pointer, length).slice();
        libheif._free(pointer);
        return { icc };
    }
    if (codeOf('image_handle_get_nclx_color_profile', handle, RESULT) !== 0) return null;
    const [pointer] = wordsAt(RESULT, 1);
    const [, primaries, transfer] = wordsAt(pointer, 3);
    libheif._heif_nclx_color_profile_free(pointer);
    return { primaries, transfer };
}

// The upright grid. Its tiles overhang the picture, on the left or top if the file turns or mirrors it.
function gridOf(handle) {
    call('image_handle_get_image_tiling', handle, 1, RESULT);
    const [, columns, rows, tileWidth, tileHeight, width, height, top, left] = wordsAt(RESULT, 9);
    // libheif's offsets tell the side, but their size is that of the part inside the picture.
    const [x, y] = [left && width - columns * tileWidth, top && height - rows * tileHeight];
    return { x, y, columns, rows, tileWidth, tileHeight };
}

function unpremultiply(data) {
    for (let at = 0; at < data.length; at += 4) {
        for (let channel = 0; channel < 3; channel++) data[at + channel] *= 255 / data[at + 3];
    }
}

// Upright pixels of one tile, or of the whole picture.
function decode(handle, tile) {
    const format = [handle, RESULT, COLOURSPACE_RGB, CHROMA_RGBA, 0];
    const image = tile
        ? call('image_handle_decode_image_tile', ...format, tile.column, tile.row)
        : call('decode_image', ...format);
    try {
        const width = libheif._heif_image_get_primary_width(image);
        const pixels = new ImageData(width, libheif._heif_image_get_primary_height(image));
        const plane = libheif._heif_image_get_plane_readonly2(image, CHANNEL_INTERLEAVED, RESULT);
        const [stride] = wordsAt(RESULT, 1);
        for (let y = 0; y < pixels.height; y++)
            pixels.data.set(bytesAt(plane + y * stride, width * 4), y * width * 4);
        if (libheif._heif_image_handle_is_premultiplied_alpha(handle)) unpremultiply(pixels.data);
        return pixels;
    } finally {
        libheif._heif_image_release(image);
    }
}

// Calls `work` with the file's main picture, then frees all that libheif holds of it.
export async function withHeic(bytes, work) {
    const [file, context] = [libheif._malloc(bytes.length), libheif._heif_context_alloc()];
    let handle = 0;
    try {
        if (!file) throw new AppError('outOfMemory');
        libheif.HEAPU8.set(bytes, file);
        call('context_read_from_memory_without_copy', context, file, bytes.length, 0);
        handle = call('context_get_primary_image_handle', context, RESULT);
        return await work({
            width: libheif._heif_image_handle_get_width(handle),
            height: libheif._heif_image_handle_get_height(handle),
            profile: profileOf(handle),
            grid: () => gridOf(handle),
            decode: (tile) => decode(handle, tile),
        });
    } finally {
        libheif._heif_image_handle_release(handle);
        libheif._heif_context_free(context);
        libheif._free(file);
    }
}
