import { outputs } from '../api/outputs';
import LocationSheet from '../components/LocationSheet';
import { reportOutcome } from '../state/toast';
import useLocationList from '../state/useLocationList';
import { countOf } from '../utilities/display';

// Sends outputs that are not saved yet to another folder than the one they were meant for.
export default function SaveElsewhere({ route }) {
    const { ids } = route.params;
    const images = countOf(ids.length, 'image');
    const list = useLocationList((destination) => reportOutcome(outputs.retry(ids, destination), 'saved'));
    return (
        <LocationSheet
            title="Save elsewhere"
            note={`Saves ${images}. Your save location stays as it is.`}
            busyNote={`Saving ${images}. This goes on if you close the sheet.`}
            {...list}
        />
    );
}
