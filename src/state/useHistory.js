import { useIsFocused } from '@react-navigation/native';

import { unreachableFolders } from '../api/fileCheck';
import { entries } from '../api/history';
import useObservable from './useObservable';

export default function useHistory() {
    // A screen in the background need not redraw for every file of a run.
    const all = useObservable(entries, useIsFocused());
    const unreachable = useObservable(unreachableFolders);
    const find = (id) => all.find((entry) => entry.id === id);

    // Why an entry's file cannot be used, as an error kind, or null.
    function problemOf(entry) {
        if (unreachable.has(entry.folderUri)) return 'folderUnavailable';
        return entry.fileExists && entry.folderUri ? null : 'fileMissing';
    }

    return { entries: all, find, problemOf };
}
