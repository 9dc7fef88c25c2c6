import { useIsFocused } from '@react-navigation/native';
import { startTransition, useMemo, useState } from 'react';

import useAndroidBack from './useAndroidBack';

// Multi-select over `entries`. It ends with Android's back button, on another tab, and when all it held is gone.
export default function useSelection(entries, isOnTab) {
    const [chosen, setChosen] = useState(null);
    const ids = useMemo(
        () => (chosen ? entries.filter((entry) => chosen.has(entry.id)).map((entry) => entry.id) : []),
        [entries, chosen],
    );
    const isActive = chosen !== null;
    if (isActive && (!isOnTab || (chosen.size > 0 && ids.length === 0))) setChosen(null);

    // These redraw every row, which a transition lets React spread over frames.
    const replace = (next) => startTransition(() => setChosen(next));
    const end = () => replace(null);
    useAndroidBack(useIsFocused() && isActive, end);

    const isAll = ids.length === entries.length;
    return {
        isActive,
        isAll,
        ids,
        has: (id) => chosen?.has(id),
        begin: () => replace(new Set()),
        end,
        toggleAll: () => replace(new Set(isAll ? [] : entries.map((entry) => entry.id))),
        toggle: (id) =>
            setChosen((before) => {
                const next = new Set(before);
                if (!next.delete(id)) next.add(id);
                return next;
            }),
    };
}
