import { locations } from '../api/locations';
import LocationSheet from '../components/LocationSheet';
import useLocationList from '../state/useLocationList';

export default function SaveLocation() {
    const list = useLocationList(locations.useForNow, locations.get().current);
    return <LocationSheet title="Save location" note="Applies until you close the app." {...list} />;
}
