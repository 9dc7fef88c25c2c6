import { View } from 'react-native';

import AppText from './AppText';
import Tappable from './Tappable';

// One of a few `choices`, each `{ value, label, testID }`, side by side.
export default function Segments({ label, choices, value, onChange, fillsRow = false }) {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className="flex-row overflow-hidden rounded-[10px] bg-field"
        >
            {choices.map((choice) => {
                const isChosen = choice.value === value;
                return (
                    <Tappable
                        key={choice.label}
                        role="radio"
                        aria-label={choice.label}
                        aria-checked={isChosen}
                        testID={choice.testID}
                        onPress={() => onChange(choice.value)}
                        className={`min-h-12 min-w-16 items-center justify-center px-2 active:opacity-70 ${fillsRow ? 'flex-1' : ''} ${isChosen ? 'bg-raspberry' : 'bg-field'}`}
                    >
                        <AppText strong tone={isChosen ? 'white' : 'charcoal'} className="text-center">
                            {choice.label}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}
