import { startTransition, useEffect, useState } from 'react';

const STEP = 12;

// The `{ items, sizing }` that tiles show. A long queue follows in the background, and grows a few tiles at
// a time: React cannot slice a commit, and a phone lays out every new view within it.
export default function useDrawnQueue(items, sizing) {
    const [drawn, setDrawn] = useState(() => ({ items: items.slice(0, STEP), sizing }));
    useEffect(() => {
        if (drawn.items === items && drawn.sizing === sizing) return;
        const length = drawn.items.length + STEP;
        startTransition(() =>
            setDrawn({ items: length >= items.length ? items : items.slice(0, length), sizing }),
        );
    }, [items, sizing, drawn]);
    return Math.max(items.length, drawn.items.length) <= STEP ? { items, sizing } : drawn;
}
