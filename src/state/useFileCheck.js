import { useCallback, useRef } from 'react';

import { outputs } from '../api/outputs';
import useOnReturn from './useOnReturn';

// Rows that scroll past faster than this are not read.
const SETTLE_MS = 200;

// On each return, every folder is listed and the files of the rows on screen are read, which shows an edit.
// A row calls the returned function with its id when it appears, and that call's result when it goes.
export default function useFileCheck() {
    const rows = useRef({ shown: new Set(), unread: new Set(), timer: null });

    const readSoon = useCallback((ids) => {
        const { unread, timer } = rows.current;
        ids.forEach((id) => unread.add(id));
        clearTimeout(timer);
        rows.current.timer = setTimeout(() => {
            outputs.readRows([...unread]);
            unread.clear();
        }, SETTLE_MS);
    }, []);

    useOnReturn(
        useCallback(() => {
            outputs.check();
            readSoon(rows.current.shown);
        }, [readSoon]),
    );

    return useCallback(
        (id) => {
            const { shown, unread } = rows.current;
            shown.add(id);
            readSoon([id]);
            return () => [shown, unread].forEach((ids) => ids.delete(id));
        },
        [readSoon],
    );
}
