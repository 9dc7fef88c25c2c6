import { View } from 'react-native';

import AppText from './AppText';

// A label and a line of detail, with a control at the end.
export default function SettingRow({ label, detail, children }) {
    return (
        <View className="min-h-[60px] flex-row items-center gap-3 border-b border-divider py-1.5">
            <View className="flex-1">
                <AppText strong>{label}</AppText>
                {detail && (
                    <AppText size="small" tone="muted">
                        {detail}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}
