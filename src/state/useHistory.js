import { useIsFocused } from '@react-navigation/native';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import useObservable from './useObservable';

// Redraws when entries or their files change, so `history.find` and `outputs.problemOf` are current too.
export default function useHistory() {
    // A screen in the background need not redraw for every file of a run.
    const isFocused = useIsFocused();
    useObservable(outputs, isFocused);
    return useObservable(history, isFocused);
}
