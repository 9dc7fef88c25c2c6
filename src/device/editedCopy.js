import { File } from 'expo-file-system';

import { AppError } from '../utilities/errors';
import { createPacer } from '../utilities/scheduling';
import { discard, scratchUri, withReader } from './content';

const PIECE_BYTES = 512 * 1024;

// A temporary file of `parts`, each either bytes or a `{ start, end }` range of `content`.
// Reads and writes block the screen, so ranges go over in pieces.
export async function editedCopy(content, parts, extension) {
    const copy = new File(scratchUri(extension));
    const pace = createPacer();
    let expected = 0;
    const append = (bytes) => {
        copy.write(bytes, { append: true });
        expected += bytes.length;
    };
    try {
        await withReader(content, async (file) => {
            for (const part of parts) {
                if (part instanceof Uint8Array) append(part);
                for (let at = part.start; at < part.end; at += PIECE_BYTES) {
                    append(await file.read(at, Math.min(PIECE_BYTES, part.end - at)));
                    await pace();
                }
            }
        });
        // Android writes once and ignores how much was taken.
        if (copy.size !== expected) throw new AppError('noSpace');
        return copy.uri;
    } catch (error) {
        await discard(copy.uri);
        throw error;
    }
}
