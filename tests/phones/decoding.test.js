// What decoding costs a phone and leaves behind, in the renderer and in image views.
import sharp from 'sharp';

import { launchApi } from '../simulator/api';
import { decodedByViews } from '../simulator/imageViews';
import { appFiles } from '../simulator/folders';
import { takeLoggedFaults } from '../support/appLog';
import { look } from '../support/decoding';
import { withJpegSize, withoutLast } from '../support/fileEdits';
import { opaqueKinds, unfinishedKinds } from '../support/kinds';
import { cutOut, file, noise, photo, quarters } from '../support/pictures';
import { onlyOutput, start } from '../support/rendering';
import { expectQuarters } from '../support/user';

const STORY = { presetId: 'story', keepAspect: true, width: 1080, height: 1920 };
const PIXEL_RATIO = 3;
const onAndroid = PLATFORM === 'android' ? test : () => {};
const onIos = PLATFORM === 'ios' ? test : () => {};

describe('image views', () => {
    beforeEach(() => jest.spyOn(require('react-native').PixelRatio, 'get').mockReturnValue(PIXEL_RATIO));
    afterEach(() => require('react-native').PixelRatio.get.mockRestore());

    let loading;

    async function decodesOf(phone, componentName, props) {
        const { act, render } = require('@testing-library/react-native/pure');
        const Component = require(`../../src/components/${componentName}`).default;
        const view = render(require('react').createElement(Component, props));
        const layout = { width: 390, height: 600 };
        await act(async () => view.root.props.onLayout?.({ nativeEvent: { layout } }));
        await act(async () => loading);
        const decodes = await decodedByViews(phone, PIXEL_RATIO);
        view.unmount();
        return decodes;
    }

    async function thumbnailOf(picture, props) {
        const { phone, api } = await start();
        const [subject] = await api.pick([picture]);
        const { createPreview } = require('../../src/device/renderer');
        const decodes = await decodesOf(phone, 'Thumbnail', {
            subject,
            loadPreview: (item, ...size) => (loading = createPreview(item.content, ...size)),
            ...props,
        });
        return { phone, decodes };
    }

    test("a GIF's tile holds no more than its own pixels, and leaves no file", async () => {
        const gif = await file('moving.gif', quarters(720, 720).gif({ effort: 1 }));
        const { phone, decodes } = await thumbnailOf(gif, { width: 60, height: 60 });
        expect(decodes).toMatchObject([{ bytes: 180 * 180 * 4 }]);
        await phone.calm();
        expect(appFiles(phone).temporary).toHaveLength(1);
    });

    test.each([
        [1080, 1350, 1080],
        [10000, 10000, 4000],
    ])('zooming into %i×%i has it %i wide', async (width, height, decodedWidth) => {
        const { phone, api } = await start();
        const picture = withJpegSize(await photo('output.jpg'), width, height);
        const [{ content }] = await api.pick([picture]);
        phone.photos.set('ph://output', picture);
        for (const uri of phone.isAndroid ? [content] : [content, 'ph://output'])
            expect(await decodesOf(phone, 'ZoomView', { uri, width, height })).toMatchObject([
                { width: decodedWidth },
            ]);
    });
});

describe('bitmaps', () => {
    // Android decodes at a half, a quarter or an eighth first, and a quarter would have to be enlarged.
    test('a turned 48 MP photo is held at no more than the size that covers the target', async () => {
        const { phone, api } = await start();
        const big = quarters(80, 60).resize(8064, 6048, { kernel: 'nearest' });
        await api.resize([await file('big.jpg', big.withMetadata({ orientation: 3 }).jpeg())], STORY);
        const halfSize = 4032 * 3024 * 4;
        const covering = 2560 * 1920 * 4;
        expect(phone.bitmaps.peak).toBe(phone.isAndroid ? halfSize + covering : covering + 1080 * 1920 * 4);
        expect(phone.calls.filter(({ name }) => name === 'resize')).toEqual([]);
        expectQuarters(await look(await sharp(onlyOutput(phone)).rotate(180).png().toBuffer()));
    });

    onIos('a large reduction makes no bitmap between the source and the output', async () => {
        const { phone, api } = await start();
        await api.resize([await file('plan.png', quarters(800, 600).png())], { width: 40, height: 30 });
        expect(phone.bitmaps.allocated).toBe((800 * 600 + 40 * 30) * 4);
    });
});

describe('copies of a source', () => {
    const cached = (phone, items) => [
        ...phone.decodeCache.keys(),
        ...appFiles(phone).temporary.filter((path) => !items.some(({ content }) => content.endsWith(path))),
    ];
    const sources = async () => [
        await photo('shrunk.jpg'),
        await file('logo.png', cutOut(60, 40).png()),
        (await unfinishedKinds()).find(({ name }) => name === 'no-end-turned-png.png'),
    ];

    test('go with their item', async () => {
        const { phone, api } = await start();
        const items = await api.pick(await sources());
        for (const item of items) {
            expect(await api.run([item])).toMatchObject([{ status: 'done' }]);
            expect(cached(phone, items)).toEqual([]);
        }
    });

    test('go at the next start, after a kill', async () => {
        const { phone, api } = await start();
        const items = await api.pick(await sources());
        phone.beforeCall = (name) => {
            if (name === 'saveAsync') phone.fault ??= { at: phone.calls.length, kind: 'kill' };
        };
        await api.run(items).catch(() => {});
        expect(cached(phone, items)).not.toEqual([]);
        phone.beforeCall = null;
        await launchApi(phone);
        expect(cached(phone, [])).toEqual([]);
    });

    test.each(['before its check', 'before its decoding'])(
        'a source purged %s is gone, not damaged',
        async (when) => {
            const { phone, api } = await start();
            const items = await api.pick([await photo('one.jpg')]);
            if (when === 'before its check') phone.purgeCache();
            else phone.beforeCall = (name) => name === 'loadAsync' && phone.purgeCache();
            expect(await api.run(items)).toMatchObject([{ status: 'failed', error: { kind: 'sourceGone' } }]);
        },
    );
});

test('a disk that fills during a mend or a flattening is named', async () => {
    const picture = await file('grain.png', noise(1000, 1000, 4).png({ compressionLevel: 1 }));
    const sources = [
        {
            name: 'no-end.jpg',
            bytes: withoutLast(
                await noise(1500, 1200).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer(),
                2,
            ),
        },
    ];
    for (const source of PLATFORM === 'android' ? [...sources, picture] : sources) {
        const { phone, api } = await start();
        const items = await api.pick([source]);
        phone.disk.freeBytes = 3_000_000;
        const results = await api.run(items, { width: 1000, height: 1000 });
        expect(results).toMatchObject([{ status: 'failed', error: { kind: 'noSpace' } }]);
    }
});

onAndroid('a fault in the renderer is logged, and not blamed on the photo', async () => {
    const { api } = await start();
    const { Image } = require('expo-image');
    jest.spyOn(Image, 'loadAsync').mockImplementationOnce(() => Image.misspelt());
    expect(await api.resize([await photo('one.jpg')])).toMatchObject([{ error: { kind: 'unexpected' } }]);
    expect(takeLoggedFaults()).toEqual([expect.stringContaining('misspelt')]);
});

onAndroid('a JPG that its encoder follows with a gain map is saved', async () => {
    const { phone, api } = await start();
    const source = (await opaqueKinds()).find(({ name }) => name === 'gain-map.jpg');
    expect(await api.resize([source])).toMatchObject([{ status: 'done' }]);
    expect(onlyOutput(phone).includes('ffd9ffd8', 0, 'hex')).toBe(true);
});
