// A worker of its own, so that the 2 MB decoder loads only when a HEIC file turns up.
import libheif from 'libheif-js/wasm-bundle';

import { drawWith } from './drawing';
import { serve } from './workers';

// Reused, because each decode frees the one before it.
const decoder = new libheif.HeifDecoder();

// libheif turns the picture upright, but leaves its colour profile to the caller.
async function decode({ source, header }) {
    const pictures = decoder.decode(source);
    try {
        const picture = pictures.find((candidate) => candidate.is_primary());
        const size = { width: picture.get_width(), height: picture.get_height() };
        const blank = new ImageData(size.width, size.height, {
            colorSpace: header.isDisplayP3 ? 'display-p3' : 'srgb',
        });
        const pixels = await new Promise((resolve) => picture.display(blank, resolve));
        return { image: await createImageBitmap(pixels), size };
    } finally {
        pictures.forEach((picture) => picture.free());
    }
}

serve({ draw: drawWith(decode) });
