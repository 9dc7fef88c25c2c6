import { View } from 'react-native';

import Button from './Button';

// The ways to add images. "From files" shows only with an `onFiles`.
export default function AddButtons({ disabled, onGallery, onUrl, onFiles }) {
    const shared = { look: 'tinted', className: 'grow', disabled };
    return (
        <View className={`px-2 ${onFiles ? '' : 'pb-2'}`}>
            <View className="flex-row flex-wrap gap-2">
                <Button
                    label="Add from gallery"
                    icon="photo-library"
                    testID="add-gallery"
                    onPress={onGallery}
                    {...shared}
                />
                <Button label="Add from URL" icon="link" testID="add-url" onPress={onUrl} {...shared} />
            </View>
            {onFiles && (
                <Button
                    label="From files"
                    look="link"
                    testID="add-files"
                    className="self-center"
                    disabled={disabled}
                    onPress={onFiles}
                />
            )}
        </View>
    );
}
