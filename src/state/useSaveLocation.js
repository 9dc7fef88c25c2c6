import { currentChoice, defaultChoice, describeFolder, makeDefault, temporaryChoice } from '../api/folders';
import { describeLocation } from '../utilities/locations';
import useObservable from './useObservable';
import useSettings from './useSettings';

export default function useSaveLocation({ ofDefault = false } = {}) {
    useSettings();
    const temporary = useObservable(temporaryChoice);
    const choice = ofDefault ? defaultChoice() : currentChoice();
    const label = describeLocation(describeFolder(choice.location, choice));
    return { choice, label, isTemporary: temporary !== null, makeDefault: () => makeDefault(choice) };
}
