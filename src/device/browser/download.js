const LINK_LIFETIME_MS = 60_000;

export function download(content, name) {
    const href = URL.createObjectURL(content);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}
