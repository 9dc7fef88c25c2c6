import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const ICONS = { Resize: 'crop', History: 'history', Settings: 'settings' };

export default function TabBar({ state, navigation, insets }) {
    return (
        <View
            role="tablist"
            className="flex-row border-t border-divider bg-white"
            style={{ paddingBottom: insets.bottom }}
        >
            {state.routes.map(({ key, name }, index) => {
                const isActive = index === state.index;
                return (
                    <View
                        key={key}
                        className={`my-1 flex-1 border-divider px-1.5 ${index > 0 ? 'border-l' : ''}`}
                    >
                        <Tappable
                            role="tab"
                            aria-label={name}
                            aria-selected={isActive}
                            testID={`tab-${name.toLowerCase()}`}
                            onPress={() => navigation.navigate(name)}
                            className={`min-h-[54px] items-center justify-center rounded-[5px] active:opacity-70 ${isActive ? 'bg-field' : 'bg-white'}`}
                        >
                            <View
                                className={`h-7 w-7 items-center justify-center rounded-full ${isActive ? 'bg-raspberry' : 'bg-black'}`}
                            >
                                <Icon name={ICONS[name]} size={18} color="white" />
                            </View>
                            <AppText
                                size="small"
                                strong={isActive}
                                tone={isActive ? 'berry' : 'black'}
                                maxFontSizeMultiplier={1.4}
                            >
                                {name}
                            </AppText>
                        </Tappable>
                    </View>
                );
            })}
        </View>
    );
}
