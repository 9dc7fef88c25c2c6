import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { linkedHeight, linkedWidth } from '../utilities/geometry';
import { parseDimension } from '../utilities/limits';
import { messageFor } from '../utilities/messages';
import AppText from './AppText';
import Button from './Button';
import FormField from './FormField';
import Icon from './Icon';

const LINKS = { width: ['height', linkedHeight], height: ['width', linkedWidth] };

const validate = (typed) => parseDimension(typed) !== null || messageFor({ kind: 'invalidDimension' });

// With a `linkedSource`, typing in one field recomputes the other. `onChange` gets the text as typed.
export default function CustomSizeForm({ initial, linkedSource, hint, onChange, onApply }) {
    const { control, setValue, trigger, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: initial,
    });
    const [width, height] = useWatch({ control, name: ['width', 'height'] });
    const report = useEffectEvent(onChange);

    useEffect(() => {
        report({ width, height });
        trigger();
    }, [width, height, trigger]);

    const field = (name, label) => (
        <FormField
            control={control}
            name={name}
            label={label}
            testID={`${name}-input`}
            suffix="px"
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
            onSubmitEditing={handleSubmit(onApply)}
            rules={{
                validate,
                onChange({ target }) {
                    const [other, compute] = LINKS[name];
                    const length = parseDimension(target.value);
                    if (linkedSource && length) setValue(other, String(compute(linkedSource, length)));
                },
            }}
        />
    );

    return (
        <>
            <View className="flex-row items-start gap-2">
                {field('width', 'Width')}
                <View
                    className="mt-9"
                    role="img"
                    aria-label={linkedSource ? 'Ratio linked' : 'by'}
                    testID={linkedSource ? 'ratio-linked' : undefined}
                >
                    <Icon name={linkedSource ? 'link' : 'close'} color={linkedSource ? 'berry' : 'muted'} />
                </View>
                {field('height', 'Height')}
            </View>
            <AppText size="small" tone="muted">
                {hint}
            </AppText>
            <Button
                label="Use this size"
                testID="size-apply"
                disabled={![width, height].every(parseDimension)}
                onPress={handleSubmit(onApply)}
            />
        </>
    );
}
