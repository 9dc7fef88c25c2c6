import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const SMALLEST_WITH_WORDS = 60;

// The mark of a failure lies above a crop's shade.
function Placeholder({ hasFailed, width, height }) {
    return (
        <View
            testID={hasFailed ? 'no-preview' : undefined}
            className={`items-center justify-center overflow-hidden ${hasFailed ? 'z-10 bg-blush' : 'bg-field'}`}
            style={{ width, height }}
        >
            <Icon name={hasFailed ? 'broken-image' : 'image'} color={hasFailed ? 'berry' : 'muted'} />
            {hasFailed && Math.min(width, height) >= SMALLEST_WITH_WORDS && (
                <AppText size="tiny" tone="berry" allowFontScaling={false} className="text-center">
                    No preview
                </AppText>
            )}
        </View>
    );
}

// Draws the whole of a `picture` at `width` by `height` points, decoded with `longSide` pixels at most.
// An image view decodes at its own size, so it is laid out at the size to decode and then scaled into place.
// `uri` is what usePreview returns.
export default function ScaledImage({ uri, alt = '', picture, width, height, longSide }) {
    const [undecodable, setUndecodable] = useState();
    const hasFailed = uri === false || uri === undecodable;
    if (!uri || hasFailed) return <Placeholder hasFailed={hasFailed} width={width} height={height} />;

    // Square, because iOS compares the view with the picture's size before rotation.
    const side = longSide / PixelRatio.get();
    const shown = side / Math.max(picture.width, picture.height);
    return (
        <View className="overflow-hidden" style={{ width, height }}>
            {/* iOS would count a transform on the image view itself, and shrink the picture again. */}
            <View
                style={{
                    position: 'absolute',
                    left: (width - side) / 2,
                    top: (height - side) / 2,
                    transform: [
                        { scaleX: width / (picture.width * shown) },
                        { scaleY: height / (picture.height * shown) },
                    ],
                }}
            >
                {/* Uncached: a name can come to mean another file, and nothing should linger on disk.
                    Without early resizing iOS decodes at full size, as Android does for "fill". */}
                <Image
                    source={{ uri }}
                    accessibilityLabel={alt}
                    autoplay={false}
                    cachePolicy="none"
                    contentFit="contain"
                    enforceEarlyResizing
                    style={{ width: side, height: side }}
                    onError={() => setUndecodable(uri)}
                />
            </View>
        </View>
    );
}
