import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

// It covers the title and leaves the header's buttons free.
function Notice({ text1, isVisible }) {
    useAnnouncement(isVisible && text1);
    return (
        <View
            role="alert"
            aria-live="polite"
            aria-hidden={!isVisible}
            testID="toast"
            className="mx-14 rounded-[10px] bg-charcoal px-4 py-3"
        >
            <AppText tone="white">{text1}</AppText>
        </View>
    );
}

const config = { notice: (props) => <Notice {...props} /> };

export default function AppToast() {
    const { top } = useSafeAreaInsets();
    return <Toast config={config} type="notice" topOffset={top + 6} />;
}
