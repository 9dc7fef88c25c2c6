import { useMemo } from 'react';

import { settings } from '../api/settings';
import { createObservable } from '../utilities/observable';
import { readSize } from '../utilities/presets';
import useObservable from './useObservable';

// This launch's value for a setting, until that gets a new default. Outside React, so a remount loses no choice.
function choiceOver(name) {
    let byDefault = settings.get()[name];
    const choice = createObservable(byDefault);
    settings.subscribe(() => {
        if (settings.get()[name] === byDefault) return;
        byDefault = settings.get()[name];
        choice.set(byDefault);
    });
    return choice;
}

const chosenKeepAspect = choiceOver('defaultKeepAspect');
const chosenFormat = choiceOver('defaultFormat');
const sizeFormInvalid = createObservable(false);
// Apart from the rest, so that dragging its slider redraws nothing else.
export const chosenQuality = choiceOver('defaultQuality');

// `sizing` decides an output's size, and keeps its identity while that is unchanged.
export default function useResizeOptions() {
    const { lastSize } = useObservable(settings);
    const keepAspect = useObservable(chosenKeepAspect);
    const { sizing, custom } = useMemo(() => readSize(lastSize, keepAspect), [lastSize, keepAspect]);
    return {
        sizing,
        custom,
        format: useObservable(chosenFormat),
        isSizeFormInvalid: useObservable(sizeFormInvalid),
        setKeepAspect: chosenKeepAspect.set,
        setFormat: chosenFormat.set,
        // `{ presetId }` alone leaves the custom size as it is.
        setSize: (size) => settings.change({ lastSize: { ...lastSize, ...size } }),
        setIsSizeFormInvalid: sizeFormInvalid.set,
    };
}
