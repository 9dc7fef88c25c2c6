// expo-image's native view, as far as what it decodes.
import { createElement, useEffect } from 'react';
import sharp from 'sharp';

import { allowedPath } from './access';

const core = require('expo-modules-core');

const requireView = core.requireNativeViewManager;
const mounted = new WeakMap();
// jest-expo searches the disk for each view that it is asked for.
const stubs = {};

export function installImageView(phone) {
    const views = new Set();
    mounted.set(phone, views);
    core.requireNativeViewManager = (name, ...rest) => {
        const View = (stubs[name] ??= requireView(name, ...rest));
        if (name !== 'ExpoImage') return View;
        return function ImageView(props) {
            useEffect(() => {
                views.add(props);
                return () => void views.delete(props);
            });
            return createElement(View, props);
        };
    };
}

const fitting = (picture, box, contentFit) =>
    (contentFit === 'cover' ? Math.max : Math.min)(box.width / picture.width, box.height / picture.height);

function decodeScale(phone, props, { upright, stored }, box) {
    const { contentFit = 'cover', allowDownscaling = true, enforceEarlyResizing, source } = props;
    // ExpoImageViewWrapper.kt, createDownsampleStrategy.
    if (phone.isAndroid)
        return allowDownscaling && !['fill', 'none'].includes(contentFit)
            ? fitting(upright, box, contentFit)
            : 1;
    // PhotoLibraryAssetLoader.swift asks Photos for the size that the view needs.
    if (source[0].uri.startsWith('ph://')) return fitting(upright, box, contentFit);
    // ImageView.swift. The thumbnail fits inside the view as the picture is stored (SDImageIOAnimatedCoder.m).
    return enforceEarlyResizing ? fitting(stored, box, 'contain') : 1;
}

// The size at which each image view on screen decodes its picture.
export function decodedByViews(phone, pixelRatio) {
    const decodes = [...mounted.get(phone)].map(async (props) => {
        const { uri } = props.source[0];
        const bytes = phone.photos.get(uri)?.bytes ?? phone.disk.read(allowedPath(phone, uri));
        const { autoOrient: upright, ...stored } = await sharp(bytes).metadata();
        const box = { width: props.style.width * pixelRatio, height: props.style.height * pixelRatio };
        const scale = Math.min(1, decodeScale(phone, props, { upright, stored }, box));
        const [width, height] = [upright.width, upright.height].map((side) => Math.round(side * scale));
        // Android holds a GIF's whole file, and two buffers of its full size (APNG4Android, GifDecoder.java).
        const isAnimation = phone.isAndroid && stored.format === 'gif';
        const held = isAnimation ? bytes.length + stored.width * stored.height * 8 : width * height * 4;
        return { uri, width, height, bytes: held, isCached: props.cachePolicy !== 'none' };
    });
    return Promise.all(decodes);
}
