import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_ZOOM = 6;
// Android cannot draw a bitmap of over 100 MB, so larger pictures are decoded at the view's size.
const MAX_FULL_PIXELS = 16_000_000;

export default function ZoomView({ uri, width, height, label }) {
    const [frame, setFrame] = useState(null);
    return (
        <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            {uri && frame && (
                <ResumableZoom maxScale={MAX_ZOOM}>
                    <Image
                        source={{ uri }}
                        alt={label}
                        cachePolicy="none"
                        contentFit="contain"
                        allowDownscaling={width * height > MAX_FULL_PIXELS}
                        style={fitContainer(width / height, frame)}
                    />
                </ResumableZoom>
            )}
        </View>
    );
}
