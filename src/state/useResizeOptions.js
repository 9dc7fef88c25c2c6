import { useMemo } from 'react';

import { settings } from '../api/settings';
import { createObservable } from '../utilities/observable';
import { readSize } from '../utilities/presets';
import useObservable from './useObservable';

// Outside React, like the queue, so that a remount loses no choice. Keyed by the default they override.
const overrides = createObservable({});
const sizeFormInvalid = createObservable(false);

// A new default ends the override.
settings.subscribe(() => {
    const standing = Object.entries(overrides.get()).filter(
        ([name, { over }]) => settings.get()[name] === over,
    );
    overrides.set(Object.fromEntries(standing));
});

const override = (name) => (value) =>
    overrides.set({ ...overrides.get(), [name]: { value, over: settings.get()[name] } });

const SETTERS = {
    setKeepAspect: override('defaultKeepAspect'),
    setFormat: override('defaultFormat'),
    setQuality: override('defaultQuality'),
    // `{ presetId }` alone leaves the custom size as it is.
    setSize: (size) => settings.change({ lastSize: { ...settings.get().lastSize, ...size } }),
    setIsSizeFormInvalid: sizeFormInvalid.set,
};

// `sizing` is the part of `options` that decides an output's size, and keeps its identity while that is unchanged.
export default function useResizeOptions() {
    const stored = useObservable(settings);
    const chosen = useObservable(overrides);
    const isSizeFormInvalid = useObservable(sizeFormInvalid);
    const valueOf = (name) => chosen[name]?.value ?? stored[name];

    const keepAspect = valueOf('defaultKeepAspect');
    const { sizing, custom } = useMemo(
        () => readSize(stored.lastSize, keepAspect),
        [stored.lastSize, keepAspect],
    );
    const options = { ...sizing, format: valueOf('defaultFormat'), quality: valueOf('defaultQuality') };

    return { options, sizing, custom, isSizeFormInvalid, ...SETTERS };
}
