import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';

// A full screen under the raspberry header. `left` and `right` are the header's buttons.
export default function Page({ title, left, right, children, ...props }) {
    const { top } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-white" {...props}>
            <View className="border-b-[10px] border-mint bg-raspberry" style={{ paddingTop: top }}>
                <View className="min-h-[60px] flex-row items-center px-1">
                    <View className="flex-1 items-start">{left}</View>
                    <AppText
                        role="heading"
                        strong
                        size="title"
                        tone="white"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                        className="flex-[3] text-center"
                    >
                        {title}
                    </AppText>
                    <View className="flex-1 items-end">{right}</View>
                </View>
            </View>
            {children}
        </View>
    );
}
