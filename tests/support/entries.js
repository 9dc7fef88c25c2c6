// A stored History entry with only the fields that every release has had.
const storedEntry = (index, changes) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    fileName: `IMG_2026_${index}_1080x1350.jpg`,
    fileUri: `file:///storage/emulated/0/Pictures/Image%20Resizer/IMG_2026_${index}_1080x1350.jpg`,
    width: 1080,
    height: 1350,
    format: 'jpg',
    quality: 85,
    bytes: 250000,
    sourceName: `IMG_2026_${index}.jpg`,
    sourceBytes: 2500000,
    presetName: 'Instagram Post',
    location: 'pictures',
    createdAt: new Date(Date.UTC(2026, 0, 1) + index * 60000).toISOString(),
    fileExists: true,
    ...changes,
});

module.exports = { storedEntry };
