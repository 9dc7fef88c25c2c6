import { locations } from '../api/locations';
import LocationSheet from '../components/LocationSheet';
import useLocationList from '../state/useLocationList';
import useLocations from '../state/useLocations';

export default function DefaultLocation() {
    const list = useLocationList(locations.setDefault, useLocations().standard);
    return <LocationSheet title="Default location" note="Applies from now on." canReplaceFolders {...list} />;
}
