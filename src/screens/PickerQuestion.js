import { View } from 'react-native';

import { locations } from '../api/locations';
import AppText from '../components/AppText';
import StripedDialog from '../components/StripedDialog';
import useAndroidBack from '../state/useAndroidBack';
import useObservable from '../state/useObservable';
import { describeQuestion } from '../utilities/messages/outcomes';

// Explains a folder picker that the user did not ask for. It is no route: it lies over whichever
// screen `children` show, and outlives them when Android recreates the Activity.
export default function PickerQuestion({ children }) {
    const { question } = useObservable(locations);
    const decline = () => question.answer(false);
    useAndroidBack(Boolean(question), decline);
    const words = question && describeQuestion(question.kind, locations.labelOf(question.destination));

    return (
        <>
            <View aria-hidden={Boolean(question)} collapsable={false} className="flex-1">
                {children}
            </View>
            {question && (
                <View className="absolute inset-0">
                    <StripedDialog
                        title={words.title}
                        onClose={decline}
                        cancel={{ label: 'Not now' }}
                        confirm={{ label: 'Continue', onPress: () => question.answer(true) }}
                    >
                        <AppText className="text-center">{words.reason}</AppText>
                    </StripedDialog>
                </View>
            )}
        </>
    );
}
