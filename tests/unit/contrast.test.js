import { colors } from '../../src/styles/tokens';

function luminance(hex) {
    const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')].map((byte) =>
        byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
    ['white', ['raspberry', 'charcoal']],
    ['berry', ['white', 'blush', 'field', 'mint']],
    ['muted', ['white', 'blush', 'field', 'divider', 'mint']],
    ['charcoal', ['mint', 'blush', 'divider', 'field']],
    ['success', ['white']],
])('%s text reaches 4.5 to 1 on %j', (text, grounds) => {
    for (const ground of grounds) {
        const [dark, light] = [text, ground].map((name) => luminance(colors[name])).sort((a, b) => a - b);
        expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
    }
});
