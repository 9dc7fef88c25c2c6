export const ADDING_MESSAGES = {
    // Adding and resizing
    unsupported: ({ detail }) => `Not a supported image${detail ? ` (${detail})` : ''}`,
    tooLarge: 'Image too large',
    queueFull: 'Queue limit 100 images',
    invalidDimension: '1–10000 px',
    pickFailed: "One photo couldn't be loaded, so none were added. It may be stored only in the cloud",
    filePickFailed: "Couldn't open those files. If it happens again, close and reopen the app",
    pickInterrupted: 'Android closed the app while you were choosing. Add the photos again',
    unreadable: "Couldn't read this file",
    sourceGone: 'This photo is no longer available. Add it again',
    damaged: 'This image is damaged or incomplete',
    heicUnavailable: 'HEIC needs Android 9 or later',
    decoderUnavailable: "The image decoder didn't load. Check the connection and retry",
    outOfMemory: 'Not enough memory for an image this size',
    encodeFailed: "Couldn't create the resized image",
    formatUnavailable: "This browser can't create that format",

    // URL import
    invalidUrl: 'Enter a link that starts with http:// or https://',
    pasteFailed: 'Nothing to paste. Copy a link first, or type it',
    offline: "You're offline — URL import needs a connection",
    notImageLink: 'Link is not an image',
    timeout: 'Download timed out',
    cutOff: 'The download was cut off. Try again',
    redirectLoop: 'The link redirects in a loop',
    downloadFailed: "Couldn't keep the downloaded image",
    http: ({ status }) => `Couldn't download (HTTP ${status})`,
};

// A smaller line, where the cause may be another than the message names.
export function hintForLink({ kind, detail }, isBrowser) {
    if (kind === 'notImageLink') return `The server sent ${detail || 'no content type'}.`;
    if (kind !== 'offline') return null;
    return `If you are online, check the link.${isBrowser ? ' The site may also block web apps, or redirect in a loop.' : ''}`;
}

export const FIT_DESCRIPTIONS = {
    fill: 'Crops to fill the size, without distortion',
    fit: 'Fits the whole image inside the size',
    stretch: 'Stretches to the exact size',
};
