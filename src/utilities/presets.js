import { parseDimension } from './limits';

export const PRESETS = [
    ['instagram-post', 'Instagram', 'Instagram Post', 1080, 1350],
    ['instagram-square', 'Instagram', 'Instagram Square', 1080, 1080],
    ['story-reel', 'Instagram', 'Story/Reel', 1080, 1920],
    ['facebook-cover', 'Facebook', 'Facebook Cover', 851, 315],
    ['facebook-post', 'Facebook', 'Facebook Post', 1200, 630],
    ['linkedin-post', 'LinkedIn', 'LinkedIn Post', 1200, 627],
    ['linkedin-banner', 'LinkedIn', 'LinkedIn Banner', 1584, 396],
    ['x-post', 'X (Twitter)', 'X Post', 1600, 900],
    ['x-header', 'X (Twitter)', 'X Header', 1500, 500],
    ['tiktok', 'TikTok', 'TikTok', 1080, 1920],
    ['youtube-thumbnail', 'YouTube', 'YouTube Thumbnail', 1280, 720],
].map(([id, platform, name, width, height]) => ({ id, platform, name, width, height }));

export const findPreset = (id) => PRESETS.find((preset) => preset.id === id) ?? null;

// The size that a stored choice stands for. Anything that is not a known preset or a valid size gives the first.
export function readSize(stored) {
    const [width, height] = [stored?.width, stored?.height].map(
        (side) => Number.isInteger(side) && parseDimension(side),
    );
    const preset = findPreset(stored?.presetId) ?? (width && height ? null : PRESETS[0]);
    if (preset)
        return { presetId: preset.id, width: preset.width, height: preset.height, cropsToFill: false };
    return { presetId: null, width, height, cropsToFill: stored.cropsToFill === true };
}

// "Stories 1080x1920px" gives stor, 1080 and 1920.
const searchWords = (query) =>
    query
        .normalize('NFKC')
        .toLowerCase()
        .replace(/(\d)\s*(px|[x×*](?![a-z]))/g, '$1 ')
        .split(/[\s/,×]+/)
        .map((word) => word.replace(/^(.{4,}?)(ie?s?|s)$/, '$1'));

// Presets whose platform, name or size holds every typed word, grouped by platform.
export function searchPresets(query) {
    const words = searchWords(query);
    const matches = PRESETS.filter(({ platform, name, width, height }) =>
        words.every((word) => `${platform} ${name} ${width} ${height}`.toLowerCase().includes(word)),
    );
    return [...new Set(matches.map((preset) => preset.platform))].map((platform) => ({
        platform,
        presets: matches.filter((preset) => preset.platform === platform),
    }));
}
