import { ScrollView, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

// `confirm` and `cancel` are Button props. A `list` scrolls by itself, below the children.
export default function StripedDialog({ title, onClose, confirm, cancel, list, children }) {
    return (
        <Overlay onClose={onClose} className="items-center justify-center py-4">
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                className="max-h-full w-3/4 min-w-[296px] max-w-[400px] bg-white"
            >
                <View className="h-10 border-b-[10px] border-mint bg-raspberry" />
                <ScrollView
                    className="grow-0"
                    contentContainerClassName="gap-3 px-4 pt-4"
                    keyboardShouldPersistTaps="handled"
                >
                    <AppText role="heading" strong size="large" className="text-center">
                        {title}
                    </AppText>
                    {children}
                </ScrollView>
                {list}
                <View className="flex-row gap-2.5 p-4">
                    <Button
                        label="Cancel"
                        look="grey"
                        testID="dialog-cancel"
                        className="flex-1"
                        onPress={onClose}
                        {...cancel}
                    />
                    {confirm && <Button testID="dialog-confirm" className="flex-1" {...confirm} />}
                </View>
                <View className="h-10 border-t-[10px] border-mint bg-raspberry" />
            </View>
        </Overlay>
    );
}
