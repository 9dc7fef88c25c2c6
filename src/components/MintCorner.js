import { View } from 'react-native';

const HEIGHT = 150;

// The triangle behind the queue, drawn as a border.
export default function MintCorner({ width }) {
    return (
        <View
            className="absolute right-0 top-0 border-l-transparent border-t-mint"
            style={{ borderLeftWidth: width, borderTopWidth: HEIGHT }}
        />
    );
}
