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

// Presets that contain every typed word, grouped by platform.
export function searchPresets(query) {
    const words = query.toLowerCase().split(/\s+/);
    const matches = PRESETS.filter(({ platform, name }) =>
        words.every((word) => `${platform} ${name}`.toLowerCase().includes(word)),
    );
    return [...new Set(matches.map((preset) => preset.platform))].map((platform) => ({
        platform,
        presets: matches.filter((preset) => preset.platform === platform),
    }));
}
