import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppText from './AppText';

// It covers the title and leaves the header's buttons free.
const config = {
    notice: ({ text1, isVisible }) => (
        <View
            role="alert"
            aria-live="polite"
            aria-hidden={!isVisible}
            testID="toast"
            className="mx-14 rounded-[10px] bg-charcoal px-4 py-3"
        >
            <AppText tone="white">{text1}</AppText>
        </View>
    ),
};

export default function AppToast() {
    const { top } = useSafeAreaInsets();
    return <Toast config={config} type="notice" topOffset={top + 6} />;
}
