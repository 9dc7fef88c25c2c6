import { File } from 'expo-file-system';

import { AppError } from '../utilities/errors';
import { createPacer } from '../utilities/scheduling';
import { discard, hasRoomFor, scratchUri, withReader } from './content';

const PIECE_BYTES = 512 * 1024;

// Calls `work` with a temporary file once it has been made, then deletes it.
export async function withFile(making, work) {
    const uri = await making;
    try {
        return await work(uri);
    } finally {
        await discard(uri);
    }
}

// A temporary file of the bytes or ASCII text that `fill` hands to `append`.
export async function buildFile(extension, fill) {
    const file = new File(scratchUri(extension));
    let expected = 0;
    try {
        await fill((piece) => {
            file.write(piece, { append: true });
            expected += piece.length;
        });
        // Android writes once and ignores how much was taken.
        if (file.size !== expected) throw new AppError('noSpace');
        return file.uri;
    } catch (error) {
        await discard(file.uri);
        throw error;
    }
}

// `partsOf(file)` lists what the copy holds: bytes, or `{ start, end }` ranges of `content`.
// Reads and writes block the screen, so everything goes over in pieces.
export const editedCopy = (content, extension, partsOf) =>
    buildFile(extension, (append) =>
        withReader(content, async (file) => {
            // On iOS an append that does not fit raises an exception that JavaScript cannot catch.
            if (!(await hasRoomFor(file.size))) throw new AppError('noSpace');
            const pace = createPacer();
            for (const part of await partsOf(file)) {
                const { start, end } = ArrayBuffer.isView(part) ? { start: 0, end: part.length } : part;
                for (let at = start; at < end; at += PIECE_BYTES) {
                    const length = Math.min(PIECE_BYTES, end - at);
                    append(
                        ArrayBuffer.isView(part) ? part.slice(at, at + length) : await file.read(at, length),
                    );
                    await pace();
                }
            }
        }),
    );
