// Brings a PQ or HLG picture (ITU-R BT.2100) into the ordinary range. The browser's own conversion leaves
// room for the brightest light that the signal could hold, and so turns white grey.
export const [PQ, HLG] = [16, 18];
// Light is counted in diffuse whites, of 203 cd/m² (ITU-R BT.2408).
const WHITE_NITS = 203;
// Light up to here is kept as it is, and all that is brighter shares the rest. White comes out at 237.
const KNEE = 0.7;
const LIGHT_STEPS = 8191;

function fromPq(signal) {
    const root = signal ** (1 / 78.84375);
    return (Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root)) ** (16384 / 2610);
}

const fromHlg = (signal) =>
    signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;

const toSrgb = (light) => 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

const tableOf = (curve, steps) => Float32Array.from({ length: steps + 1 }, (_, step) => curve(step / steps));

const LIGHT_TABLES = { [PQ]: tableOf(fromPq, 255), [HLG]: tableOf(fromHlg, 255) };
const SRGB_TABLE = tableOf(toSrgb, LIGHT_STEPS);

// Rewrites the pixels with sRGB's curve, if the H.273 code `transfer` is one of the two.
export function toOrdinaryRange({ data }, transfer) {
    const lightOf = LIGHT_TABLES[transfer];
    if (!lightOf) return;
    for (let at = 0; at < data.length; at += 4) {
        const [red, green, blue] = [lightOf[data[at]], lightOf[data[at + 1]], lightOf[data[at + 2]]];
        const nits = transfer === PQ ? 10000 : 1000 * (0.2627 * red + 0.678 * green + 0.0593 * blue) ** 0.2;
        const peak = (Math.max(red, green, blue) * nits) / WHITE_NITS;
        const dimming = peak > KNEE ? (1 - (1 - KNEE) ** 2 / (peak + 1 - 2 * KNEE)) / peak : 1;
        const gain = (LIGHT_STEPS * dimming * nits) / WHITE_NITS;
        for (let channel = at; channel < at + 3; channel++)
            data[channel] = SRGB_TABLE[Math.round(lightOf[data[channel]] * gain)];
    }
}
