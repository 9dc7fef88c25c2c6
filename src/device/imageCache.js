// expo-image keeps whatever it loads in a disk cache: on iOS the whole source, with its GPS data.
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import { AppError } from '../utilities/errors';
import { createLane } from '../utilities/scheduling';
import { CACHE_URI } from './appFolders';
import { discard } from './content';
import { newId } from './ids';

// Android's writeToCacheAsync goes by way of such a file, which a kill leaves behind.
const SEED_PREFIX = 'expo-image-cache-seed';

// Keeps one image's clearing from taking the file that the next is using.
const oneAtATime = createLane();

// A failure is made up for by the next image, or the next start.
export const emptyImageCache = () => oneAtATime(() => Image.clearDiskCache()).catch(() => {});

export async function removeImageLeftovers() {
    const names = await readDirectoryAsync(CACHE_URI).catch(() => []);
    const seeds = names.filter((name) => name.startsWith(SEED_PREFIX));
    await Promise.all([emptyImageCache(), ...seeds.map((name) => discard(CACHE_URI + name))]);
}

// Calls `work` with a PNG file of an expo-image reference. On Android nothing else draws an SVG to pixels.
export const withCachedPng = (image, work) =>
    oneAtATime(async () => {
        const key = newId();
        await Image.writeToCacheAsync(image, key);
        const path = await Image.getCachePathAsync(key);
        if (!path) throw new AppError('encodeFailed');
        return work(`file://${path}`);
    });
