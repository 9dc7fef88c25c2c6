import { File, FileMode } from 'expo-file-system';

import { AppError } from '../utilities/errors';
import { createPacer } from '../utilities/scheduling';
import { discard, hasRoomFor, scratchUri, withReader } from './content';

const PIECE_BYTES = 512 * 1024;

export const explainWrite = async (error) =>
    (await hasRoomFor(0).catch(() => true)) ? error : new AppError('noSpace', { cause: error });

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
        // iOS describes the error in the phone's language, so the disk is asked while it is still full.
        const failure = await explainWrite(error);
        await discard(file.uri);
        throw failure;
    }
}

// `partsOf(file)` lists what the copy holds: bytes, or `{ start, end }` ranges of `content`.
// Reads and writes block the screen, so everything goes over in pieces.
export const editedCopy = (content, extension, partsOf) =>
    buildFile(extension, (append) =>
        withReader(content, async (file) => {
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
