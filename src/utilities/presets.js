import { fitMode } from './geometry';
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

// The stored `lastSize` is `{ presetId, width, height, cropsToFill, anySide }`: the preset in use, if any, and
// the last custom size. This gives that `custom` size and the `sizing` of a run. Nonsense gives the first preset.
export function readSize(stored, keepAspect) {
    const hasCustom = [stored?.width, stored?.height].every(
        (side) => Number.isInteger(side) && parseDimension(side),
    );
    const preset = findPreset(stored?.presetId) ?? (hasCustom ? null : PRESETS[0]);
    const last = hasCustom ? stored : preset;
    const cropsToFill = last.cropsToFill === true;
    const anySide = ['width', 'height'].includes(last.anySide) ? last.anySide : null;
    const custom = { width: last.width, height: last.height, cropsToFill, anySide };

    const { width, height } = preset ?? custom;
    const sizing = { presetId: preset?.id ?? null, width, height, cropsToFill, keepAspect };
    if (anySide && fitMode(sizing) === 'fit') sizing[anySide] = null;
    return { custom, sizing };
}

const SHORT_NAMES = new Map([
    ['ig', 'instagram'],
    ['fb', 'facebook'],
    ['yt', 'youtube'],
]);

// "IG stories 1080 x 1920px" gives instagram, stor and 1080×1920.
const searchWords = (query) =>
    query
        .normalize('NFKC')
        .toLowerCase()
        .replace(/(\d)\s*px/g, '$1')
        .trim()
        .replace(/(\d)(?:\s*(?:[x×*,]|by)\s*|\s+)(?=\d|$)/g, '$1×')
        .split(/[\s/,]+/)
        .map((word) => SHORT_NAMES.get(word) ?? word.replace(/^(.{4,}?)(ie?s?|s)$/, '$1'));

// Presets whose platform, name or size holds every typed word, grouped by platform.
export function searchPresets(query) {
    const words = searchWords(query);
    const matches = PRESETS.filter(({ platform, name, width, height }) =>
        words.every((word) => `${platform} ${name} ${width}×${height}`.toLowerCase().includes(word)),
    );
    return [...new Set(matches.map((preset) => preset.platform))].map((platform) => ({
        platform,
        presets: matches.filter((preset) => preset.platform === platform),
    }));
}
