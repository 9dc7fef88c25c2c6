import { useCallback, useInsertionEffect, useRef } from 'react';

// One function for the component's life that calls the latest `callback`, so memoised rows stay put.
export default function useStableCallback(callback) {
    const latest = useRef(callback);
    useInsertionEffect(() => {
        latest.current = callback;
    });
    return useCallback((...args) => latest.current(...args), []);
}
