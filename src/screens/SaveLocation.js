import { locations } from '../api/locations';
import LocationSheet from '../components/LocationSheet';
import useLocationList from '../state/useLocationList';
import useLocations from '../state/useLocations';

export default function SaveLocation() {
    const list = useLocationList(locations.useForNow, useLocations().current);
    return <LocationSheet title="Save location" note="Applies until you close the app." {...list} />;
}
