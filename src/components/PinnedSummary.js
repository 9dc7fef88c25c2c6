import { View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Tappable from './Tappable';

// What Resize will write, and where. Its text stops growing early, since it never scrolls away.
export default function PinnedSummary({ size, format, enlargedCount, folder, onPress, onChangeFolder }) {
    const facts = [size, format.toUpperCase(), enlargedCount > 0 && `${enlargedCount}\u00a0enlarged`];
    return (
        <View testID="run-summary" className="-mt-1 mb-1 flex-row items-center">
            <Tappable
                role="button"
                accessibilityHint="Shows the options"
                onPress={onPress}
                className="min-h-12 flex-1 justify-center pl-2 active:opacity-70"
            >
                <AppText strong size="small" tone="charcoal" maxFontSizeMultiplier={1.4}>
                    {facts.filter(Boolean).join(' · ')}
                </AppText>
                <AppText size="small" tone="charcoal" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                    {folder}
                </AppText>
            </Tappable>
            <Button
                label="Change"
                aria-label="Change save location"
                look="link"
                maxTextScale={1.4}
                testID="location-change"
                onPress={onChangeFolder}
            />
        </View>
    );
}
