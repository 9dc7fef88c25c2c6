import { locations } from '../api/locations';
import useLocations from './useLocations';

// Where the next run goes.
export default function useSaveLocation() {
    const { current, isTemporary, labelOf } = useLocations();
    return { label: labelOf(current), isTemporary, makeDefault: () => locations.setDefault(current) };
}
