import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

// A large picture and its resized copy.
function Illustration() {
    return (
        <View aria-hidden className="h-[104px] w-[148px]">
            <View className="absolute left-0 top-0 h-[88px] w-[116px] items-center justify-end overflow-hidden rounded-[14px] bg-raspberry">
                <View className="absolute left-3 top-3 h-5 w-5 rounded-full bg-gold" />
                <View className="-mb-6">
                    <Icon name="terrain" size={100} color="white" />
                </View>
            </View>
            <View className="absolute bottom-0 right-0 h-[60px] w-[52px] items-center justify-center rounded-[10px] border-[3px] border-white bg-charcoal">
                <Icon name="crop" size={30} color="mint" />
            </View>
        </View>
    );
}

export default function EmptyState({ title, hint }) {
    return (
        <View className="items-center gap-1 px-6 py-4">
            <Illustration />
            <AppText strong size="large" className="mt-1 text-center">
                {title}
            </AppText>
            <AppText size="small" tone="muted" className="text-center">
                {hint}
            </AppText>
        </View>
    );
}
