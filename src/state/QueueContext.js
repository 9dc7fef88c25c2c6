import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';

import { discardSources, importFiles, takeInterruptedPick } from '../api/importing';
import { MAX_QUEUE_LENGTH } from '../utilities/limits';
import { createObservable } from '../utilities/observable';
import { createLane } from '../utilities/scheduling';
import { showError } from './toast';
import useObservable from './useObservable';

const QueueContext = createContext(null);

// Kept outside React state so that overlapping additions each see the true length.
function createQueue() {
    const store = createObservable([]);
    const inOrder = createLane();
    const freeSlots = () => MAX_QUEUE_LENGTH - store.get().length;
    return {
        store,
        freeSlots,
        // Resolves to the files that were refused.
        add: (files) =>
            inOrder(async () => {
                const { items, refusals, isOverLimit } = await importFiles(files, freeSlots());
                if (items.length > 0) store.set([...store.get(), ...items]);
                if (isOverLimit) showError({ kind: 'queueFull' });
                return refusals;
            }),
        update: (id, changes) =>
            store.set(store.get().map((item) => (item.id === id ? { ...item, ...changes } : item))),
        removeWhere(isGone) {
            discardSources(store.get().filter(isGone));
            store.set(store.get().filter((item) => !isGone(item)));
        },
    };
}

export function QueueProvider({ children }) {
    const [queue] = useState(createQueue);

    useEffect(() => {
        takeInterruptedPick().then(queue.add, () => showError({ kind: 'pickFailed' }));
    }, [queue]);

    return <QueueContext value={queue}>{children}</QueueContext>;
}

export const useQueue = () => useContext(QueueContext);

// A screen in the background need not redraw for every step of a run.
export const useQueueItems = () => useObservable(useQueue().store, useIsFocused());
