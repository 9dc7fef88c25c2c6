import { describeBytes, describeDay, describeSaving, shortenName } from '../../src/utilities/display';
import { outputName, renamedFile } from '../../src/utilities/fileNames';
import { parseDimension } from '../../src/utilities/limits';
import { nameFromLink, parseLink } from '../../src/utilities/links';
import { describeLocation } from '../../src/utilities/locations';
import { describePlan } from '../../src/utilities/messages/outcomes';
import { searchPresets } from '../../src/utilities/presets';

const SIZE = { width: 80, height: 60 };

test.each([
    ['IMG_0001.HEIC', 'IMG_0001'],
    ['my.trip.2026.jpeg', 'my.trip.2026'],
    ['Screenshot 10.15.32', 'Screenshot 10.15.32'],
    ['a/b\\c:d*e?"<>|.png', 'abcde'],
    ['.hidden.png', 'hidden'],
    ['cafe\u0301\u200e.jpg', 'café'],
    ['???.jpg', 'image'],
    ['.jpg', 'image'],
    ['', 'image'],
])('%j is named after %j', (source, base) => {
    expect(outputName(source, SIZE, 'jpg')).toBe(`${base}_80x60.jpg`);
});

test.each([
    ['banner', 'banner.jpg'],
    [' banner.JPEG ', 'banner.jpg'],
    ['banner.png', 'banner.png.jpg'],
    ['x'.repeat(100), `${'x'.repeat(100)}.jpg`],
])('typing %j in Rename gives %j', (typed, fileName) => {
    expect(renamedFile(typed, 'jpg')).toBe(fileName);
});

test.each([
    ['.jpg', 'nameEmpty'],
    ['x'.repeat(101), 'nameTooLong'],
    ['写'.repeat(100), 'nameTooHeavy'],
    ['..', 'nameHidden'],
    ...[...'/\\:*?"<>|'].map((mark) => [`a${mark}b`, 'nameForbidden']),
])('typing %j in Rename is %s', (typed, kind) => {
    expect(() => renamedFile(typed, 'jpg')).toThrow(kind);
});

test('a dimension is a whole number from 1 to 10000, in the digits of any keypad', () => {
    expect(['1', ' 800 ', '0800', '１０８０', '١٠٨٠', '۱۰۸۰', '10000'].map(parseDimension)).toEqual([
        1, 800, 800, 1080, 1080, 1080, 10000,
    ]);
    expect(['', '0', '10001', '-1', '1e3', '0x10', '8.5', '1,080', '80px'].map(parseDimension)).toEqual(
        Array(9).fill(null),
    );
});

test.each([
    [['1080 x 1080', '1080×1080px', '1080 1080', '1080px by 1080px'], ['instagram-square']],
    [
        ['IG', 'insta'],
        ['instagram-post', 'instagram-square', 'story-reel'],
    ],
    [
        ['fb', 'Facebook '],
        ['facebook-cover', 'facebook-post'],
    ],
    [['  COVER ', 'FB cover', '851', '851 x', '315 '], ['facebook-cover']],
    [['reels', 'ig stories'], ['story-reel']],
    [
        ['1080x1920', '1920'],
        ['story-reel', 'tiktok'],
    ],
    [['x post', 'twitter 1600'], ['x-post']],
    [['1920x1080', 'myspace'], []],
])('searching %j finds %j', (queries, ids) => {
    for (const query of queries)
        expect(searchPresets(query).flatMap(({ presets }) => presets.map(({ id }) => id))).toEqual(ids);
});

test('only http and https links are taken', () => {
    expect(parseLink(' HTTPS://Example.com/a b.png\n')).toBe('https://example.com/a%20b.png');
    for (const typed of ['example.com/a.png', 'file:///a.png', 'javascript:1', 'http://', 'http://a b/']) {
        expect(() => parseLink(typed)).toThrow('invalidUrl');
    }
    expect(nameFromLink('https://example.com/%E5%86%99+a&b.png?x=1')).toBe('写+a&b.png');
});

test('sizes and savings read plainly', () => {
    expect([1023, 1024, 1048570, 52428800].map(describeBytes)).toEqual([
        '1023 B',
        '1 KB',
        '1.0 MB',
        '50.0 MB',
    ]);
    expect(describeSaving(1000, 250)).toBe('1000 B → 250 B, 75% smaller');
    expect(describeSaving(100, 135)).toBe('100 B → 135 B, 35% larger');
    expect(describeSaving(10240000, 1)).toMatch(/99% smaller$/);
});

test('days turn at local midnight', () => {
    const now = new Date(2027, 2, 1, 0, 5);
    expect(describeDay(new Date(2027, 2, 1, 0, 0), now)).toBe('Today');
    expect(describeDay(new Date(2027, 1, 28, 23, 59), now)).toBe('Yesterday');
    expect(describeDay(new Date(2027, 1, 27, 23, 59), now)).toMatch(/27.*2027/);
});

test('a location names its real folder', () => {
    expect(describeLocation({ location: 'pictures', folderName: 'Pictures › Image Resizer' })).toBe(
        'Pictures › Image Resizer',
    );
    expect(describeLocation({ location: 'documents', folderName: 'Work' })).toBe('Work (Documents)');
    expect(describeLocation({ location: 'custom', folderName: 'Work' })).toBe('Work');
    expect(describeLocation({ location: 'pictures', folderName: 'Photos' })).toBe('Pictures (Photos)');
});

test('a plan names three folders and counts the rest', () => {
    const files = [...'ABCDEA'].map((name) => ({ location: 'custom', folderUri: name, folderName: name }));
    expect(
        describePlan({ files, changed: [], offloaded: [], unreachable: [], onlyCopies: [] }).effects,
    ).toEqual(["6 files will also be deleted from A, B, C and 2 other folders. This can't be undone."]);
});

test.each([
    ['phone_iphone6_8mp_landscape_0412_1600x1200_12.webp', 'phone_iphone6_…_0412_1600x1200_12.webp'],
    [`${'🎉'.repeat(40)}_1.jpg`, `${'🎉'.repeat(14)}…${'🎉'.repeat(5)}_1.jpg`],
    ['IMG_0001_851x315.jpg', 'IMG_0001_851x315.jpg'],
    ['صورة_851x315.jpg', '\u200eصورة\u200e_851x315.jpg'],
    ['no extension', 'no extension'],
])('inside a sentence, %s keeps its size and what differs', (name, shortened) => {
    expect(shortenName(name)).toBe(shortened);
});
