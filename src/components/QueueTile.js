import { memo } from 'react';
import { View } from 'react-native';

import { describeBytes, describeSize } from '../utilities/display';
import { planOutput } from '../utilities/geometry';
import AppText from './AppText';
import CropPreview, { cropAxis } from './CropPreview';
import Icon from './Icon';
import Tappable from './Tappable';

const INSET = 4;
const MAX_PICTURE_HEIGHT = 160;
const MOVE_ICONS = { x: 'swap-horiz', y: 'swap-vert' };

const Caption = (props) => <AppText size="tiny" tone="muted" maxFontSizeMultiplier={1.5} {...props} />;

const OutputLine = ({ icon, ...props }) => (
    <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-0.5">
        {icon && <Icon name={icon} size={13} color="berry" />}
        <AppText
            strong
            size="small"
            tone="berry"
            maxFontSizeMultiplier={1.5}
            className="max-w-full"
            {...props}
        />
    </View>
);

// Unseen. It measures how wide a tile must be for its output size at the user's text size.
export const TileGauge = ({ onMeasure }) => (
    <View
        aria-hidden
        className="absolute px-0.5 opacity-0"
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && onMeasure(nativeEvent.layout.width)}
    >
        <OutputLine icon="arrow-forward">0001×0001</OutputLine>
    </View>
);

function QueueTile({ item, sizing, number, width, isNearView, loadPreview, onCrop, onRemove }) {
    const plan = item.width > 0 ? planOutput(item, sizing) : null;
    const sourceSize = plan ? describeSize(item) : 'Size unknown';
    const outputSize = plan ? describeSize(plan.target) : 'Damaged';
    const fileSize = describeBytes(item.bytes);
    const changes = `${plan?.isEnlarged ? ', enlarged' : ''}${plan?.isStretched ? ', stretched' : ''}`;
    const box = { width: width - 2 * INSET, height: Math.min(Math.round(width * 0.85), MAX_PICTURE_HEIGHT) };
    const axis = plan && cropAxis(item, plan);
    return (
        <View testID="queue-item" className="rounded-[14px] bg-field" style={{ width }}>
            <Tappable
                role="button"
                disabled={!axis}
                aria-label={`${item.name}, ${sourceSize}, ${fileSize}. Output: ${outputSize}${changes}${axis ? '. Move crop' : ''}`}
                testID="queue-open"
                onPress={() => onCrop(item.id)}
                className="items-center px-0.5 pb-1.5 active:opacity-70"
            >
                <View className="min-h-8 justify-center px-7">
                    <Caption className="text-center">{fileSize}</Caption>
                </View>
                <View className="mb-1 items-center justify-center" style={box}>
                    {!plan && <Icon name="broken-image" color="muted" />}
                    {plan && isNearView && (
                        <CropPreview source={item} plan={plan} box={box} loadPreview={loadPreview} />
                    )}
                    {axis && isNearView && (
                        <View className="absolute bottom-0 right-0 rounded-full bg-raspberry p-[3px]">
                            <Icon name={MOVE_ICONS[axis]} size={18} color="white" />
                        </View>
                    )}
                </View>
                <Caption>{sourceSize}</Caption>
                <OutputLine
                    icon={plan && (plan.isEnlarged ? 'open-in-full' : 'arrow-forward')}
                    testID="queue-output"
                >
                    {outputSize}
                </OutputLine>
                {plan?.isStretched && <Caption tone="berry">Stretched</Caption>}
            </Tappable>
            <View
                aria-hidden
                className="absolute left-1 top-1 h-6 min-w-6 items-center justify-center rounded-full bg-mint px-0.5"
            >
                <AppText strong size="tiny" tone="charcoal" allowFontScaling={false}>
                    {number}
                </AppText>
            </View>
            <Tappable
                role="button"
                aria-label={`Remove ${item.name}`}
                testID="queue-remove"
                onPress={() => onRemove(item.id)}
                className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-70"
            >
                <View className="h-6 w-6 items-center justify-center rounded-full bg-charcoal">
                    <Icon name="close" size={16} color="white" />
                </View>
            </Tappable>
        </View>
    );
}

export default memo(QueueTile);
