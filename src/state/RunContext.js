import { createContext, useContext, useRef, useState } from 'react';

import { runBatch } from '../api/batch';
import { openDestination } from '../api/destination';
import { useQueue } from './QueueContext';

const RunContext = createContext(null);

export function RunProvider({ children }) {
    const queue = useQueue();
    // 'running', 'stopping' after Cancel, or 'finished' when no run is under way.
    const [phase, setPhase] = useState('finished');
    const current = useRef({ options: null, isCancelled: false });

    const process = (items, destination) =>
        runBatch(items, current.current.options, destination, {
            onChange: queue.update,
            isCancelled: () => current.current.isCancelled,
        });

    const value = {
        phase,
        // `onStart` runs once every prompt has been answered.
        async start(options, onStart) {
            const destination = await openDestination();
            const items = queue.store.get();
            current.current = {
                options: { ...options, fieldsAreLinked: items.length === 1 },
                isCancelled: false,
            };
            setPhase('running');
            onStart();
            await process(items, destination).finally(() => setPhase('finished'));
        },
        cancel() {
            current.current.isCancelled = true;
            setPhase((now) => (now === 'running' ? 'stopping' : now));
        },
        async retry(item) {
            current.current.isCancelled = false;
            await process([item], await openDestination());
        },
        // Images that a cancelled run never reached stay in the queue.
        close: () => queue.removeWhere((item) => item.status !== 'queued'),
    };
    return <RunContext value={value}>{children}</RunContext>;
}

export const useRun = () => useContext(RunContext);
