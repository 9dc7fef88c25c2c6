import { Image } from 'expo-image';
import { PixelRatio, View } from 'react-native';

// Draws the whole of a `picture` at `width` by `height` points, decoded with `longSide` pixels at most.
// An image view decodes at its own size, so it is laid out at the size to decode and then scaled into place.
export default function ScaledImage({ uri, picture, width, height, longSide, ...imageProps }) {
    // Square, because iOS compares the view with the picture's size before rotation.
    const side = longSide / PixelRatio.get();
    const shown = side / Math.max(picture.width, picture.height);
    return (
        <View style={{ width, height }}>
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
                    cachePolicy="none"
                    contentFit="contain"
                    enforceEarlyResizing
                    style={{ width: side, height: side }}
                    {...imageProps}
                />
            </View>
        </View>
    );
}
