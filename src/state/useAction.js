import { useRef, useState } from 'react';

import { toAppError } from '../utilities/errors';
import { showError } from './toast';

// Wraps async work for a button: a second tap is ignored while it runs, and a failure is shown.
export default function useAction(action, onError = showError) {
    const isRunning = useRef(false);
    const [isBusy, setIsBusy] = useState(false);

    async function run(...args) {
        if (isRunning.current) return;
        isRunning.current = true;
        setIsBusy(true);
        try {
            await action(...args);
        } catch (error) {
            onError(toAppError(error));
        } finally {
            isRunning.current = false;
            setIsBusy(false);
        }
    }

    return [run, isBusy];
}
