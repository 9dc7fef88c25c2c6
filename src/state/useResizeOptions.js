import { useMemo } from 'react';

import { parseDimension } from '../utilities/limits';
import { createObservable } from '../utilities/observable';
import { findPreset, PRESETS } from '../utilities/presets';
import useObservable from './useObservable';
import useSettings from './useSettings';

const chosen = createObservable({ size: { presetId: PRESETS[0].id } });
const choose = (fields) => chosen.set({ ...chosen.get(), ...fields });

// Follows a default from Settings, until the user overrides it. A new default ends the override.
const overridable = (name, defaultValue) => [
    chosen.get()[name]?.defaultValue === defaultValue ? chosen.get()[name].value : defaultValue,
    (value) => choose({ [name]: { value, defaultValue } }),
];

export default function useResizeOptions() {
    const settings = useSettings();
    const { size } = useObservable(chosen);
    const [keepAspect, setKeepAspect] = overridable('keepAspect', settings.defaultKeepAspect);
    const [format, setFormat] = overridable('format', settings.defaultFormat);
    const [quality, setQuality] = overridable('quality', settings.defaultQuality);

    const options = useMemo(() => {
        const { width, height } = findPreset(size.presetId) ?? size;
        const presetId = size.presetId ?? null;
        return {
            presetId,
            width: parseDimension(width),
            height: parseDimension(height),
            keepAspect,
            format,
            quality,
        };
    }, [size, keepAspect, format, quality]);
    const isValid = options.width !== null && options.height !== null;
    const setSize = (typed) => choose({ size: typed });

    return { options, isValid, size, setSize, setKeepAspect, setFormat, setQuality };
}
