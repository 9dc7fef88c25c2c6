import { useEffect, useEffectEvent, useState } from 'react';

// The URI that `load(isWanted)` produces, loaded again when `key` changes and released on the way out.
// Null while loading, after a failure, or when `key` is null.
export default function usePreview(key, load) {
    const [shown, setShown] = useState(null);
    const loadLatest = useEffectEvent(load);

    useEffect(() => {
        if (key === null) return undefined;
        let isWanted = true;
        // A picture that cannot be shown keeps its placeholder; the run or the row reports why.
        const loading = loadLatest(() => isWanted).catch(() => null);
        loading.then((preview) => isWanted && preview && setShown({ key, uri: preview.uri }));
        return () => {
            isWanted = false;
            loading.then((preview) => preview?.release());
            setShown(null);
        };
    }, [key]);

    return shown?.key === key ? shown.uri : null;
}
