export const OUTPUT_FORMATS = ['jpg', 'png', 'webp'];

export const mimeOf = (format) => `image/${format === 'jpg' ? 'jpeg' : format}`;

export const usesQuality = (format) => format !== 'png';
