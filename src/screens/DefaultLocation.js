import { locations } from '../api/locations';
import LocationSheet from '../components/LocationSheet';
import { showToast } from '../state/toast';
import useLocationList from '../state/useLocationList';
import { LOCATION_NAMES } from '../utilities/locations';

// Picking has already put the folder behind its location. The default stays as it is.
const reportNewFolder = (destination) =>
    showToast(
        `${LOCATION_NAMES[destination.location]} now saves to ${locations.describe(destination).folderName}`,
    );

export default function DefaultLocation() {
    const list = useLocationList(locations.setDefault, locations.get().byDefault);
    return (
        <LocationSheet
            title="Default location"
            note="Applies from now on."
            onChangeFolder={(row) => list.onPick(row, reportNewFolder)}
            {...list}
        />
    );
}
