import { createContext, useContext, useMemo, useState } from 'react';

import { parseDimension } from '../utilities/limits';
import { findPreset, PRESETS } from '../utilities/presets';
import useSettings from './useSettings';

const ResizeOptionsContext = createContext(null);

// Follows a default from Settings, until the user overrides it. A new default ends the override.
function useOverride(defaultValue) {
    const [state, setState] = useState({ value: defaultValue, defaultValue });
    if (state.defaultValue !== defaultValue) setState({ value: defaultValue, defaultValue });
    return [state.value, (value) => setState({ value, defaultValue })];
}

export function ResizeOptionsProvider({ children }) {
    const settings = useSettings();
    // A preset's id, or the custom fields as typed.
    const [size, setSize] = useState({ presetId: PRESETS[0].id });
    const [keepAspect, setKeepAspect] = useOverride(settings.defaultKeepAspect);
    const [format, setFormat] = useOverride(settings.defaultFormat);
    const [quality, setQuality] = useOverride(settings.defaultQuality);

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

    const value = { options, isValid, size, setSize, setKeepAspect, setFormat, setQuality };
    return <ResizeOptionsContext value={value}>{children}</ResizeOptionsContext>;
}

export const useResizeOptions = () => useContext(ResizeOptionsContext);
