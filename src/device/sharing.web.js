import { download } from './browser/download';

// A browser with no share sheet downloads the file instead.
export async function shareFile(content, name, type) {
    const file = new File([await content.arrayBuffer()], name, { type });
    if (!navigator.canShare?.({ files: [file] })) return download(file, name);
    return navigator.share({ files: [file] }).catch((error) => {
        if (error.name !== 'AbortError') throw error;
    });
}
