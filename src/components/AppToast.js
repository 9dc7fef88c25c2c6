import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppText from './AppText';

const config = {
    notice: ({ text1 }) => (
        <View role="alert" aria-live="polite" className="mx-4 rounded-[10px] bg-charcoal px-4 py-3">
            <AppText tone="white">{text1}</AppText>
        </View>
    ),
};

export default function AppToast() {
    const { top } = useSafeAreaInsets();
    return <Toast config={config} type="notice" topOffset={top + 8} />;
}
