import { download } from './browser/download';

// The user dismissed the sheet, or an earlier one is still open.
const NOT_SHARED = ['AbortError', 'InvalidStateError'];

// Resolves to whether the file was shared. A browser with no share sheet downloads it instead.
export async function shareFile(content, name, type) {
    const file = new File([await content.arrayBuffer()], name, { type });
    try {
        await (navigator.canShare?.({ files: [file] })
            ? navigator.share({ files: [file] })
            : download(file, name));
        return true;
    } catch (error) {
        if (NOT_SHARED.includes(error.name)) return false;
        throw error;
    }
}
