import { settings } from '../api/settings';
import useObservable from './useObservable';

export default function useSettings() {
    return useObservable(settings);
}
