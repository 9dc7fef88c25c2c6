import { outputs } from '../api/outputs';
import LocationSheet from '../components/LocationSheet';
import useLocationList from '../state/useLocationList';
import useLocations from '../state/useLocations';

export default function ChooseAgain({ route }) {
    const { lost } = route.params;
    const { labelOf } = useLocations();
    const list = useLocationList((where) => outputs.replaceFolder(lost, where), lost);
    return <LocationSheet title="Choose again" note={`Takes the place of ${labelOf(lost)}.`} {...list} />;
}
