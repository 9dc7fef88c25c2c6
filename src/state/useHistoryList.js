import { useDeferredValue } from 'react';

import useHistory from './useHistory';

const FEW_ROWS = 10;

// History for its list. A run or a delete can bring a screenful of new rows into view, and those
// follow a moment later, built between frames. Any other change shows at once.
export default function useHistoryList() {
    const latest = useHistory();
    const deferred = useDeferredValue(latest);
    const { length } = latest.entries;
    return length > FEW_ROWS && length !== deferred.entries.length ? deferred : latest;
}
