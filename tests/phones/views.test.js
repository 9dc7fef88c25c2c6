// Where a phone's views differ from a browser's: decoding, taps, writing direction and speech.
import { AccessibilityInfo, I18nManager, PixelRatio, StyleSheet } from 'react-native';

import { decodedByViews } from '../simulator/imageViews';
import { withJpegSize } from '../support/fileEdits';
import { stored } from '../support/kinds';
import { photo, photos } from '../support/pictures';
import { install } from '../support/user';

const PIXEL_RATIO = 3;

let pixelRatio;
beforeEach(() => (pixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(PIXEL_RATIO)));
afterEach(() => {
    pixelRatio.mockRestore();
    I18nManager.isRTL = false;
});

const decodesOnce = (app, isReady) =>
    app.eventually(async () => {
        const decodes = await decodedByViews(app.phone, PIXEL_RATIO);
        return isReady(decodes) && decodes;
    });

const nativeView = (app, matches) =>
    app.findAll((node) => typeof node.type === 'string' && matches(node.props))[0];

test('100 queued 48 MP photos hold under 30 MB of thumbnails, and none is cached', async () => {
    const app = await install();
    await app.addPhotos((await photos(100)).map((small) => withJpegSize(small, 8064, 6048)));
    const atTop = await decodesOnce(app, ({ length }) => length >= 9);
    app.scrollQueue(3500);
    const below = await decodesOnce(
        app,
        (now) => now.length >= atTop.length && !now.some(({ uri }) => uri === atTop[0].uri),
    );
    for (const decodes of [atTop, below]) {
        expect(decodes.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(30_000_000);
        expect(decodes.filter(({ isCached }) => isCached)).toEqual([]);
    }
});

test('a turned photo is decoded at just the size of its tile, which is marked if that fails', async () => {
    const app = await install();
    await app.addPhotos([withJpegSize(await stored(6, 'jpeg'), 4000, 3000)]);
    expect(await decodesOnce(app, ({ length }) => length > 0)).toMatchObject([
        { width: 120 * PIXEL_RATIO, height: 160 * PIXEL_RATIO },
    ]);
    nativeView(app, (props) => props.enforceEarlyResizing).props.onError({
        nativeEvent: { error: 'Failed' },
    });
    await app.see('No preview');
});

test('only the source part of a name can be shortened', async () => {
    const app = await install();
    await app.addPhotos([await photo('صورة المنتج.jpg')]);
    await app.chooseSize(40);
    await app.resize();
    await app.see('صورة المنتج_40x30.jpg');
    const parts = nativeView(app, (props) => props.testID === 'file-name').findAllByType('Text');
    expect(parts.map(({ props }) => [props.children, props.numberOfLines])).toEqual([
        ['صورة المنتج', 1],
        ['_40x30.jpg', undefined],
    ]);
});

test('a second tap on the same spot is ignored for a moment, in either writing direction, and one elsewhere is not', async () => {
    const app = await install();
    await app.addPhotos(await photos(5));
    app.takeOverClock({ isRunning: false });
    const { fireEvent, screen } = require('@testing-library/react-native/pure');
    const removeAt = (pageX, number) =>
        fireEvent.press(screen.getByLabelText(`Remove photo${number}.jpg`), {
            nativeEvent: { pageX, pageY: 100 },
        });
    // I18nUtil.kt swaps `left` and `right` as it does `start` and `end`.
    const seePatchAt = (x) =>
        app.eventually(() => {
            const style = StyleSheet.flatten(
                nativeView(app, (props) => props.testID === 'tap-patch')?.props.style ?? {},
            );
            const fromLeft = I18nManager.isRTL ? (style.end ?? style.right) : (style.start ?? style.left);
            return fromLeft + style.width / 2 === x;
        });

    removeAt(100, 1);
    await seePatchAt(100);
    removeAt(106, 2);
    I18nManager.isRTL = true;
    removeAt(220, 3);
    await seePatchAt(220);
    app.skipTime(400);
    removeAt(220, 4);
    await app.seeCount('queue-item', 2);
    expect(screen.queryByLabelText('Remove photo2.jpg')).not.toBeNull();
});

test('iOS is told to say refusals, errors and toasts, which Android says by itself', async () => {
    const app = await install();
    const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    await app.addPhotos([{ name: 'notes.txt', bytes: Buffer.from('hello') }], 0);
    await app.see('1 file left out');
    await app.importLink('nonsense');
    await app.see('Enter a link');
    require('../../src/state/toast').showToast('2 copies saved');
    await app.see('2 copies saved');
    const messages = [
        '1 file left out',
        'Enter a link that starts with http:// or https://',
        '2 copies saved',
    ];
    await app.eventually(
        () => `${spoken()}` === `${app.phone.isAndroid ? [] : messages}`,
        () => `Spoken: ${spoken()}`,
    );
});
