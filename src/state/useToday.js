import { useCallback, useEffect, useState } from 'react';

import useOnReturn from './useOnReturn';

const lastMidnight = () => new Date().setHours(0, 0, 0, 0);

// The start of today. It moves on at midnight, and on a return, since a phone's timers sleep with it.
export default function useToday() {
    const [today, setToday] = useState(lastMidnight);
    const refresh = useCallback(() => setToday(lastMidnight()), []);
    useOnReturn(refresh);
    useEffect(() => {
        const timer = setTimeout(refresh, new Date(today).setHours(24, 0, 1) - Date.now());
        return () => clearTimeout(timer);
    }, [today, refresh]);
    return new Date(today);
}
