import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

// The minimum height keeps a form usable in what the keyboard leaves of a small screen.
export default function Sheet({ title, onClose, onBack, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay onClose={onClose} className="justify-end">
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                className="h-3/4 min-h-[280px] overflow-hidden rounded-t-[40px] border-[3px] border-b-0 border-raspberry bg-white"
            >
                <View className="min-h-[60px] flex-row items-center border-b border-divider px-3">
                    <View className="w-12">
                        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
                    </View>
                    <AppText role="heading" strong size="large" className="flex-1 text-center">
                        {title}
                    </AppText>
                    <IconButton icon="expand-more" label="Close" testID="sheet-close" onPress={onClose} />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ gap: 10, padding: 16, paddingBottom: 16 + bottom }}
                >
                    {children}
                </ScrollView>
            </View>
        </Overlay>
    );
}
