import { useIsFocused, useNavigation } from '@react-navigation/native';

import { locations } from '../api/locations';
import { describeFallback } from '../utilities/messages/outcomes';
import useLocations from './useLocations';
import useOnReturn from './useOnReturn';

// The banner that says outputs went somewhere other than the chosen folder.
export default function useSaveNotices({ staysUnderDialogs = false } = {}) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { notice, labelOf } = useLocations();
    useOnReturn(locations.refresh);

    // Results lies over Resize, and a screen reader should meet the alert once.
    if (!notice || !(isFocused || staysUnderDialogs)) return [];
    const { kind, ...lost } = notice;
    return [
        {
            message: describeFallback(kind, labelOf(lost)),
            action: kind !== 'photosRejected' && {
                label: 'Choose again',
                onPress: () => navigation.navigate('ChooseAgain', { lost }),
            },
            onDismiss: locations.dismissNotice,
        },
    ];
}
