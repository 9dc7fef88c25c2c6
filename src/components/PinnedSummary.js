import { View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Tappable from './Tappable';

// It never scrolls away, so its text stops growing early.
const MAX_TEXT_SCALE = 1.3;

const Line = (props) => (
    <AppText size="small" tone="charcoal" maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
);
const Link = (props) => <Button look="link" maxTextScale={MAX_TEXT_SCALE} {...props} />;

// What Resize will write, and where. `location` is what useSaveLocation returns.
export default function PinnedSummary({ summary, location, onShowOptions, onChangeFolder }) {
    return (
        <View testID="run-summary" className="-mt-2">
            <Tappable
                role="button"
                testID="options-show"
                onPress={onShowOptions}
                className="mx-2 min-h-12 flex-row items-center gap-1 border-b border-black/10 active:opacity-70"
            >
                <Line strong className="flex-1">
                    {summary}
                </Line>
                <Icon name="tune" size={20} color="berry" />
                <Line strong size="body" tone="berry">
                    Options
                </Line>
            </Tappable>
            <View className="flex-row flex-wrap items-center justify-end pl-2">
                {location.warning ? (
                    <Line role="alert" strong className="grow basis-48 pt-2">
                        {location.warning}
                    </Line>
                ) : (
                    <Line numberOfLines={2} className="grow basis-24 py-1">
                        {location.label}
                    </Line>
                )}
                <View className="shrink flex-row flex-wrap justify-end">
                    {location.chooseAgain ? (
                        <Link label="Choose again" onPress={location.chooseAgain} />
                    ) : (
                        location.isTemporary && <Link label="Make default" onPress={location.makeDefault} />
                    )}
                    <Link
                        label="Change"
                        aria-label="Change save location"
                        testID="location-change"
                        onPress={onChangeFolder}
                    />
                </View>
            </View>
        </View>
    );
}
