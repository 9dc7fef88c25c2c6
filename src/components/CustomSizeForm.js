import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { fitMode, linkedHeight, linkedWidth, planOutput } from '../utilities/geometry';
import { parseDimension } from '../utilities/limits';
import { FIT_DESCRIPTIONS, messageFor } from '../utilities/messages';
import AppText from './AppText';
import Button from './Button';
import FormField from './FormField';
import Icon from './Icon';
import Segments from './Segments';

const LINKS = { width: ['height', linkedHeight], height: ['width', linkedWidth] };
const MODES = [
    { value: false, label: 'Fit inside', testID: 'fit-inside' },
    { value: true, label: 'Crop to fill', testID: 'fit-crop' },
];

const validate = (typed) => parseDimension(typed) !== null || messageFor({ kind: 'invalidDimension' });
const asText = ({ width, height }) => ({ width: String(width), height: String(height) });

// Starts from `sizing`, and changes nothing until `onApply`. With Fit inside and an `onlySource`,
// the fields are linked: they hold that image's output size, and typing in one recomputes the other.
export default function CustomSizeForm({ sizing, onlySource, onInvalidChange, onApply }) {
    const [cropsToFill, setCropsToFill] = useState(sizing.cropsToFill);
    const optionsFor = (size, crops) => ({
        ...sizing,
        ...size,
        presetId: null,
        cropsToFill: crops,
        fieldsAreLinked: true,
    });
    const shownFor = (size, crops) =>
        onlySource ? planOutput(onlySource, optionsFor(size, crops)).target : size;
    const mode = fitMode(optionsFor(sizing, cropsToFill));
    const isLinked = Boolean(onlySource) && mode === 'fit';

    const { control, setValue, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: asText(shownFor(sizing, cropsToFill)),
    });
    const [width, height] = useWatch({ control, name: ['width', 'height'] }).map(parseDimension);
    const isInvalid = !width || !height;
    const fill = (texts) =>
        Object.entries(texts).forEach(([name, text]) => setValue(name, text, { shouldValidate: true }));
    // What the user typed, before the link changed it.
    const typed = useRef({});

    useEffect(() => {
        onInvalidChange(isInvalid);
        return () => onInvalidChange(false);
    }, [isInvalid, onInvalidChange]);

    function chooseMode(crops) {
        if (crops === cropsToFill) return;
        setCropsToFill(crops);
        if (crops) fill(typed.current);
        else if (!isInvalid) fill(asText(shownFor({ width, height }, false)));
    }

    function follow(name, text) {
        typed.current[name] = text;
        const [other, compute] = LINKS[name];
        const length = parseDimension(text);
        if (isLinked && length) fill({ [other]: String(compute(onlySource, length)) });
    }

    const apply = handleSubmit((texts) =>
        onApply({ width: parseDimension(texts.width), height: parseDimension(texts.height), cropsToFill }),
    );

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
            onSubmitEditing={apply}
            rules={{ validate }}
            onTyped={(text) => follow(name, text)}
        />
    );

    return (
        <>
            {sizing.keepAspect && (
                <Segments
                    label="How images take the size"
                    choices={MODES}
                    value={cropsToFill}
                    onChange={chooseMode}
                    fillsRow
                />
            )}
            <View className="flex-row items-start gap-2">
                {field('width', 'Width')}
                <View
                    className="mt-9"
                    role="img"
                    aria-label={isLinked ? 'Ratio linked' : 'by'}
                    testID={isLinked ? 'ratio-linked' : undefined}
                >
                    <Icon name={isLinked ? 'link' : 'close'} color={isLinked ? 'berry' : 'muted'} />
                </View>
                {field('height', 'Height')}
            </View>
            <AppText size="small" tone="muted">
                {isLinked ? "Linked to the image's ratio" : FIT_DESCRIPTIONS[mode]}
            </AppText>
            <Button label="Use this size" testID="size-apply" disabled={isInvalid} onPress={apply} />
        </>
    );
}
