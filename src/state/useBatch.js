import { useIsFocused } from '@react-navigation/native';

import { batch } from '../api/batch';
import useObservable from './useObservable';

// A screen in the background need not redraw for every step of a run.
export default function useBatch() {
    return useObservable(batch, useIsFocused());
}
