import { outputs } from '../api/outputs';
import LocationSheet from '../components/LocationSheet';
import { reportOutcome } from '../state/toast';
import useLocationList from '../state/useLocationList';
import { countOf } from '../utilities/display';

export default function SaveCopy({ route }) {
    const { ids } = route.params;
    const images = countOf(ids.length, 'image');
    const list = useLocationList((destination) => reportOutcome(outputs.copy(ids, destination), 'copied'));
    return (
        <LocationSheet
            title="Save a copy to"
            note={`Copies ${images}. Your save location stays as it is.`}
            busyNote={`Copying ${images}. This goes on if you close the sheet.`}
            {...list}
        />
    );
}
