// "Content" is a file's bytes in the platform's own form: a Blob here, a URI on phones.
export const readBytes = async (content) => new Uint8Array(await content.arrayBuffer());

export const readText = (content) => content.text();

export const withReader = (content, work) =>
    work({ size: content.size, read: (offset, length) => readBytes(content.slice(offset, offset + length)) });

export async function fingerprint(content) {
    const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', await content.arrayBuffer()));
    return { bytes: content.size, digest: btoa(String.fromCharCode(...hash)) };
}

export const createContent = async (data) => new Blob([data]);

// The browser frees Blobs by itself, and names a full disk in its errors.
export const discard = async () => {};
export const clearTemporaryFiles = async () => {};
export const hasRoomFor = async () => true;
