import { View } from 'react-native';

import { outputSize } from '../utilities/geometry';
import Thumbnail from './Thumbnail';

// The axis along which a plan's crop can move: 'x', 'y' or null.
export function cropAxis(source, { kept }) {
    const [across, down] = [source.width - kept.width, source.height - kept.height];
    if (Math.max(across, down) < 0.01) return null;
    return across > down ? 'x' : 'y';
}

// What `plan` makes of `source`, as large as fits `box`: stretched, or dimmed outside the part that is kept.
export default function CropPreview({ source, plan, box, loadPreview }) {
    const { width, height } = outputSize(plan.isStretched ? plan.target : source, box, 'fit');
    const { kept } = plan;
    const [across, down] = [width / source.width, height / source.height];
    // A wide border around the kept part dims the rest. A transform places it, since right-to-left
    // languages would mirror `left`.
    const borderWidth = Math.max(width, height);
    const shade = {
        borderWidth,
        width: kept.width * across + 2 * borderWidth,
        height: kept.height * down + 2 * borderWidth,
        transform: [
            { translateX: (kept.x + (kept.width - source.width) / 2) * across },
            { translateY: (kept.y + (kept.height - source.height) / 2) * down },
        ],
    };
    return (
        <View
            testID="crop-picture"
            className="items-center justify-center overflow-hidden"
            style={{ width, height }}
        >
            <Thumbnail subject={source} loadPreview={loadPreview} width={width} height={height} />
            {cropAxis(source, plan) && (
                <View className="absolute border-black/55" style={shade}>
                    <View testID="crop-kept" className="flex-1 border-[1.5px] border-white" />
                </View>
            )}
        </View>
    );
}
