import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

// One option in a sheet. `children` go under its title, `trailing` beside it, and `footer` under the whole option.
export default function ChoiceCard({
    title,
    value,
    leading,
    isSelected,
    children,
    trailing,
    footer,
    ...props
}) {
    return (
        <View
            className={`rounded-[10px] border bg-white ${isSelected ? 'border-raspberry' : 'border-divider'}`}
        >
            <View className="flex-row items-center">
                <Tappable
                    role="radio"
                    aria-checked={isSelected}
                    className="min-h-[52px] flex-1 flex-row items-center gap-3 px-3 py-2 active:opacity-70"
                    {...props}
                >
                    <View className="w-8 items-center">{leading}</View>
                    <View className="flex-1">
                        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                            <AppText strong className="max-w-full shrink">
                                {title}
                            </AppText>
                            {value && <AppText tone="muted">{value}</AppText>}
                        </View>
                        {children}
                    </View>
                    {isSelected && <Icon name="check" color="berry" />}
                </Tappable>
                {trailing}
            </View>
            {footer}
        </View>
    );
}
