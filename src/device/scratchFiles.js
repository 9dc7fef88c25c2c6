import { File, FileMode } from 'expo-file-system';

import { AppError, orElse, toAppError } from '../utilities/errors';
import { createPacer } from '../utilities/scheduling';
import { discard, hasRoomFor, scratchUri, withReader } from './content';

// Reads and writes block the screen, so a file is copied this much at a time.
const BITE_BYTES = 512 * 1024;

// Calls `work` with a temporary file once it has been made, then deletes it.
export async function withFile(making, work) {
    const uri = await making;
    try {
        return await work(uri);
    } finally {
        await discard(uri);
    }
}

// A temporary file of the bytes that `fill` hands to `append`.
// A handle reports a full disk, where File.write loses bytes on Android and crashes an append on iOS.
export async function buildFile(extension, fill) {
    const file = new File(scratchUri(extension));
    try {
        file.write('');
        const handle = file.open(FileMode.WriteOnly);
        await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
        return file.uri;
    } catch (error) {
        const failure = toAppError(error, 'encodeFailed');
        // iOS describes the error in the phone's language, so the disk is asked while it is still full.
        const isFull = failure.kind !== 'unexpected' && !(await hasRoomFor(0).catch(orElse(true)));
        await discard(file.uri);
        throw isFull ? new AppError('noSpace', { cause: error }) : failure;
    }
}

// `piecesOf(file)` lists what the copy holds: bytes, and `{ start, end }` ranges of `content`.
export const editedCopy = (content, extension, piecesOf) =>
    buildFile(extension, (append) =>
        withReader(content, async (file) => {
            const pace = createPacer();
            for (const piece of await piecesOf(file)) {
                const { start = 0, end = piece.length } = piece;
                for (let at = start; at < end; at += BITE_BYTES) {
                    const stop = Math.min(end, at + BITE_BYTES);
                    append(
                        ArrayBuffer.isView(piece) ? piece.slice(at, stop) : await file.read(at, stop - at),
                    );
                    await pace();
                }
            }
        }),
    );
