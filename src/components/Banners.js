import { View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';
import useAnnouncement from './useAnnouncement';

// Each notice is `{ message, action, otherAction, onDismiss }`, and stays until its cause is gone or it is dismissed.
export default function Banners({ notices }) {
    useAnnouncement(notices.map(({ message }) => message).join(' '));
    return notices.map(({ message, action, otherAction, onDismiss }) => (
        <View
            key={message}
            role="alert"
            testID="banner"
            className="flex-row border-b border-divider bg-blush pl-4"
        >
            <View className={`flex-1 justify-center pr-2 pt-3 ${action || otherAction ? '' : 'pb-3'}`}>
                <AppText size="small" tone="charcoal">
                    {message}
                </AppText>
                <View className="-ml-2 flex-row flex-wrap gap-x-2">
                    {action && <Button look="link" {...action} />}
                    {otherAction && <Button look="link" {...otherAction} />}
                </View>
            </View>
            {onDismiss && <IconButton icon="close" label="Dismiss" color="charcoal" onPress={onDismiss} />}
        </View>
    ));
}
