import { memo } from 'react';
import { View } from 'react-native';

import { describeBytes, describeSize } from '../utilities/display';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';

function QueueTile({ item, number, side, isNearView, loadPreview, onRemove }) {
    const size = item.width ? describeSize(item) : 'Size unknown';
    return (
        <View
            testID="queue-item"
            className="overflow-hidden rounded-[20px]"
            style={{ width: side, height: side }}
        >
            <Thumbnail subject={isNearView ? item : null} loadPreview={loadPreview} side={side} radius={20} />
            <View
                aria-hidden
                className="absolute left-2 top-2 h-[30px] min-w-[30px] items-center justify-center rounded-full bg-mint px-1"
            >
                <AppText strong size="small" tone="charcoal" allowFontScaling={false}>
                    {number}
                </AppText>
            </View>
            <View
                accessible
                aria-label={`${item.name}, ${size}, ${describeBytes(item.bytes)}`}
                className="absolute inset-x-0 bottom-0 flex-row flex-wrap justify-center gap-x-2 bg-black/70 px-1 py-1"
            >
                <AppText strong size="small" tone="white" maxFontSizeMultiplier={1.4}>
                    {size}
                </AppText>
                <AppText size="small" tone="white" maxFontSizeMultiplier={1.4}>
                    {describeBytes(item.bytes)}
                </AppText>
            </View>
            <Tappable
                role="button"
                aria-label={`Remove ${item.name}`}
                onPress={() => onRemove(item.id)}
                className="absolute right-0 top-0 h-12 w-12 items-center justify-center active:opacity-70"
            >
                <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-black/70">
                    <Icon name="close" size={20} color="white" />
                </View>
            </Tappable>
        </View>
    );
}

export default memo(QueueTile);
