import { View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';

// Each notice is `{ message, action, onDismiss }`, and stays until its cause is gone or it is dismissed.
export default function Banners({ notices }) {
    return notices.map(({ message, action, onDismiss }) => (
        <View
            key={message}
            role="alert"
            testID="banner"
            className="flex-row border-b border-divider bg-blush pl-4"
        >
            <View className={`flex-1 items-start justify-center pr-2 pt-3 ${action ? '' : 'pb-3'}`}>
                <AppText size="small" tone="charcoal" className="max-w-full">
                    {message}
                </AppText>
                {action && <Button look="link" className="-ml-2" {...action} />}
            </View>
            {onDismiss && <IconButton icon="close" label="Dismiss" color="charcoal" onPress={onDismiss} />}
        </View>
    ));
}
