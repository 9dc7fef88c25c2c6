// Generated test pictures. Each has four coloured quarters, which show orientation, colour and blank areas.
const sharp = require('sharp');

const RED = [200, 40, 40];
const GREEN = [40, 160, 60];
const BLUE = [40, 70, 200];
const YELLOW = [230, 200, 50];
const QUARTERS = [RED, GREEN, BLUE, YELLOW];

function draw(width, height, pixelAt, channels = 3) {
    const data = Buffer.alloc(width * height * channels);
    for (let y = 0, at = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            const pixel = pixelAt(x, y);
            for (let channel = 0; channel < channels; channel++) data[at++] = pixel[channel];
        }
    }
    return sharp(data, { raw: { width, height, channels } });
}

const quarters = (width, height) =>
    draw(width, height, (x, y) => QUARTERS[(x * 2 >= width) + 2 * (y * 2 >= height)]);

const CLEAR = [0, 0, 0, 0];
const SOLID = [...YELLOW, 255];
const HALF = [...BLUE, 128];

// Left to right: a clear third that hides black, a solid yellow third, and a half-transparent blue third.
const cutOut = (width, height) =>
    draw(width, height, (x) => (x * 3 < width ? CLEAR : x * 3 < width * 2 ? SOLID : HALF), 4);

const jpegs = new Map();

async function photo(name, width = 160, height = 120) {
    const key = `${width}x${height}`;
    if (!jpegs.has(key)) jpegs.set(key, quarters(width, height).jpeg({ quality: 92 }).toBuffer());
    return { name, bytes: await jpegs.get(key) };
}

const photos = (count, width, height) =>
    Promise.all(Array.from({ length: count }, (_, index) => photo(`photo${index + 1}.jpg`, width, height)));

const file = async (name, pipeline) => ({ name, bytes: await pipeline.toBuffer() });

const cutOff = ({ name, bytes }, share = 0.7) => ({
    name,
    bytes: bytes.subarray(0, Math.floor(bytes.length * share)),
});

// Repeatable noise, which keeps most of a file in its compressed data.
function noise(width, height, channels = 3) {
    let state = 1;
    const next = () => (state = (state * 48271) % 2147483647) & 255;
    return draw(width, height, () => [next(), next(), next(), next()], channels);
}

// Noise at three scales, which compresses about as a photo does.
async function photoLike(width, height) {
    const layer = (cell) =>
        noise(Math.ceil(width / cell), Math.ceil(height / cell))
            .resize(width, height, { fit: 'fill' })
            .raw()
            .toBuffer();
    const [broad, medium, fine] = await Promise.all([300, 24, 3].map(layer));
    const data = broad.map((value, at) => value * 0.7 + medium[at] * 0.2 + fine[at - (at % 3)] * 0.1);
    return sharp(data, { raw: { width, height, channels: 3 } });
}

module.exports = {
    BLUE,
    QUARTERS,
    YELLOW,
    cutOff,
    cutOut,
    draw,
    file,
    noise,
    photo,
    photoLike,
    photos,
    quarters,
};
