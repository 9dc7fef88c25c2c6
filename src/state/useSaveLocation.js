import { locations } from '../api/locations';
import useLocations from './useLocations';
import useSaveNotices from './useSaveNotices';

// Where the next run goes.
export default function useSaveLocation() {
    const { current, isTemporary, labelOf } = useLocations();
    return {
        notices: useSaveNotices(),
        warning: null,
        label: labelOf(current),
        isTemporary,
        makeDefault: () => locations.setDefault(current),
    };
}
