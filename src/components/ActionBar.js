import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING = 8;

// The mint bar for a screen's main actions. With no tab bar below, it clears the home indicator itself.
export default function ActionBar({ isAtScreenEdge = false, above, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View
            className="bg-mint"
            style={{ padding: PADDING, paddingBottom: PADDING + (isAtScreenEdge ? bottom : 0) }}
        >
            {above}
            <View className="flex-row gap-2">{children}</View>
        </View>
    );
}
