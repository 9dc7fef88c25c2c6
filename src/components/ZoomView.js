import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import ScaledImage from './ScaledImage';

const MAX_ZOOM = 6;
// 64 MB. Android cannot draw a bitmap of over 100 MB.
const MAX_DECODED_PIXELS = 16_000_000;

export default function ZoomView({ uri, width, height, label }) {
    const [frame, setFrame] = useState(null);
    const detail = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
    return (
        <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            {uri !== null && frame && (
                <ResumableZoom maxScale={MAX_ZOOM}>
                    <ScaledImage
                        uri={uri}
                        alt={label}
                        picture={{ width, height }}
                        longSide={Math.floor(Math.max(width, height) * detail)}
                        {...fitContainer(width / height, frame)}
                    />
                </ResumableZoom>
            )}
        </View>
    );
}
