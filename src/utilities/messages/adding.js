export const ADDING_MESSAGES = {
    // Adding and resizing
    unsupported: 'Not a supported image',
    tooLarge: 'Image too large',
    queueFull: 'Queue limit 100 images',
    invalidDimension: '1–10000 px',
    pickFailed: "Couldn't load those photos. Try adding fewer at a time",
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
    downloadFailed: "Couldn't keep the downloaded image",
    http: ({ status }) => `Couldn't download (HTTP ${status})`,
};

export const FIT_DESCRIPTIONS = {
    fill: 'Crops to fill the size, without distortion',
    fit: 'Fits the whole image inside the size',
    stretch: 'Stretches to the exact size',
};
