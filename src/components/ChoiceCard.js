import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

// One option in a sheet. `children` go under its title, and `footer` under the whole option.
export default function ChoiceCard({ title, value, leading, isSelected, children, footer, ...props }) {
    return (
        <View
            className={`rounded-[10px] border bg-white ${isSelected ? 'border-raspberry' : 'border-divider'}`}
        >
            <Tappable
                role="radio"
                aria-checked={isSelected}
                className="min-h-[52px] flex-row items-center gap-3 px-3 py-2 active:opacity-70"
                {...props}
            >
                <View className="w-8 items-center">{leading}</View>
                <View className="flex-1">
                    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                        <AppText strong>{title}</AppText>
                        {value && <AppText tone="muted">{value}</AppText>}
                    </View>
                    {children}
                </View>
                {isSelected && <Icon name="check" color="berry" />}
            </Tappable>
            {footer}
        </View>
    );
}
