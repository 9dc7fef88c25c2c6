import { View } from 'react-native';

import { outputSize } from '../utilities/geometry';
import Thumbnail from './Thumbnail';

// `source` in its real shape, as large as fits `box`. Whatever lies outside `kept` is dimmed.
export default function CropPreview({ source, kept, box, isNearView, loadPreview }) {
    const { width, height } = outputSize(source, box, 'fit');
    const left = (kept.x * width) / source.width;
    const top = (kept.y * height) / source.height;
    const isCropped = Math.max(left, top) >= 0.5;
    return (
        <View testID="queue-picture" style={{ width, height }}>
            <Thumbnail
                subject={isNearView ? source : null}
                loadPreview={loadPreview}
                width={width}
                height={height}
                radius={0}
            />
            {isCropped && (
                // Crops are centred, so the margins are equal, and one border draws them.
                <View
                    className="absolute inset-0 border-black/55"
                    style={{
                        borderLeftWidth: left,
                        borderRightWidth: left,
                        borderTopWidth: top,
                        borderBottomWidth: top,
                    }}
                >
                    <View testID="queue-crop" className="flex-1 border-[1.5px] border-white" />
                </View>
            )}
        </View>
    );
}
