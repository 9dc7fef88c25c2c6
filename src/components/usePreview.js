import { useEffect, useEffectEvent, useState } from 'react';

import { toAppError } from '../utilities/errors';

// The URI that `load(isWanted)` produces, loaded again when `key` changes and released on the way out.
// Null while loading or when `key` is null, and false after a failure.
export default function usePreview(key, load) {
    const [shown, setShown] = useState(null);
    const loadLatest = useEffectEvent(load);

    useEffect(() => {
        if (key === null) return undefined;
        let isWanted = true;
        const loading = loadLatest(() => isWanted).catch((error) => {
            // Logged only: the run or the row tells the user why.
            toAppError(error, 'damaged');
            if (isWanted) setShown({ key, uri: false });
        });
        loading.then((preview) => isWanted && preview && setShown({ key, uri: preview.uri }));
        return () => {
            isWanted = false;
            loading.then((preview) => preview?.release());
            setShown(null);
        };
    }, [key]);

    return shown?.key === key ? shown.uri : null;
}
