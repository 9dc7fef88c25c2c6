import { useState } from 'react';
import { View } from 'react-native';

import { batch } from '../api/batch';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Button from '../components/Button';
import CropPreview, { cropAxis } from '../components/CropPreview';
import FileName from '../components/FileName';
import Page from '../components/Page';
import Slider from '../device/Slider';
import useClose from '../state/useClose';
import useResizeOptions from '../state/useResizeOptions';
import { describeSize } from '../utilities/display';
import { planOutput } from '../utilities/geometry';

const CENTRE = { x: 0.5, y: 0.5 };
const ENDS = { x: ['Left', 'Right'], y: ['Top', 'Bottom'] };

// Moves the crop of the queue item `route.params.id`. The queue hears of it only on confirming.
export default function Crop({ route }) {
    const [item] = useState(() => batch.get().items.find(({ id }) => id === route.params.id));
    const [cropPosition, setCropPosition] = useState(item.cropPosition ?? CENTRE);
    const [box, setBox] = useState(null);
    const { sizing } = useResizeOptions();
    const close = useClose();

    const plan = planOutput({ ...item, cropPosition }, sizing);
    const axis = cropAxis(item, plan) ?? 'x';

    function apply() {
        batch.moveCrop(item.id, cropPosition);
        close();
    }

    return (
        <Page title="Move crop" role="dialog" aria-modal aria-label="Move crop" onAccessibilityEscape={close}>
            <View className="flex-1 bg-field p-3">
                <View
                    className="flex-1 items-center justify-center"
                    onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
                >
                    {box && <CropPreview source={item} plan={plan} box={box} loadPreview={batch.preview} />}
                </View>
            </View>
            <View className="px-4 py-2">
                <FileName strong name={item.name} />
                <AppText size="small" tone="muted">
                    The clear part becomes {describeSize(plan.target)}
                </AppText>
                <Slider
                    label={`Crop position, from ${ENDS[axis].join(' to ').toLowerCase()}`}
                    testID="crop-position"
                    autoFocus
                    min={0}
                    max={100}
                    value={Math.round(cropPosition[axis] * 100)}
                    onChange={(percent) => setCropPosition({ ...cropPosition, [axis]: percent / 100 })}
                />
                <View aria-hidden className="-mt-1 flex-row justify-between">
                    {ENDS[axis].map((end) => (
                        <AppText key={end} size="small" tone="muted">
                            {end}
                        </AppText>
                    ))}
                </View>
            </View>
            <ActionBar isAtScreenEdge>
                <Button label="Cancel" look="link" testID="dialog-cancel" className="grow" onPress={close} />
                <Button label="Use this crop" testID="crop-apply" className="grow" onPress={apply} />
            </ActionBar>
        </Page>
    );
}
