// CommonJS, because Tailwind's config reads this file too.
const colors = {
    raspberry: '#E41366',
    berry: '#B80F52',
    blush: '#FDE8F0',
    mint: '#94FEEC',
    gold: '#FFC93C',
    charcoal: '#342E37',
    muted: '#595959',
    success: '#0B6B5B',
    field: '#F5F5F5',
    divider: '#DDDDDD',
    white: '#FFFFFF',
    black: '#000000',
};

const fonts = { body: 'DMSans_400Regular', strong: 'DMSans_700Bold' };

// Tablets and desktop browsers show the phone layout, centred.
const MAX_PAGE_WIDTH = 560;

module.exports = { colors, fonts, MAX_PAGE_WIDTH };
