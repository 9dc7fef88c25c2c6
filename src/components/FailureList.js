import { View } from 'react-native';

import { messageFor } from '../utilities/messages';
import AppText from './AppText';
import ErrorText from './ErrorText';
import FileName from './FileName';

const MAX_SHOWN = 3;

// The first few of `[{ name, error }]`, and how many more there are.
export default function FailureList({ failures }) {
    return (
        <>
            {failures.slice(0, MAX_SHOWN).map(({ name, error }, index) => (
                <View key={index}>
                    <FileName isWhole strong size="small" name={name} />
                    <ErrorText>{messageFor(error)}</ErrorText>
                </View>
            ))}
            {failures.length > MAX_SHOWN && (
                <AppText size="small" tone="muted">{`and ${failures.length - MAX_SHOWN} more`}</AppText>
            )}
        </>
    );
}
