import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { fitMode, linkedHeight, linkedWidth, outputSize } from '../utilities/geometry';
import { parseDimension } from '../utilities/limits';
import { FIT_DESCRIPTIONS, messageFor } from '../utilities/messages';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Segments from './Segments';
import TextField from './TextField';

const OTHER_SIDE = { width: 'height', height: 'width' };
const LINKED_LENGTH = { width: linkedWidth, height: linkedHeight };
const MODES = [
    { value: false, label: 'Fit inside', testID: 'fit-inside' },
    { value: true, label: 'Crop to fill', testID: 'fit-crop' },
];

// Starts from `custom`, as readSize gives it, and changes nothing until `onApply`. With Fit inside and an
// `onlySource` the fields are linked: typing in one makes the other the "Any" side, which shows that image's length.
export default function CustomSizeForm({ custom, keepAspect, onlySource, onInvalidChange, onApply }) {
    // Only what the user gave. A length that follows from the link is never put here.
    const [typed, setTyped] = useState({ width: custom.width, height: custom.height });
    const [cropsToFill, setCropsToFill] = useState(custom.cropsToFill);
    const [anySide, setAnySide] = useState(custom.anySide);
    const given = { width: parseDimension(typed.width), height: parseDimension(typed.height) };
    const mode = fitMode({ keepAspect, cropsToFill });
    const isLinked = Boolean(onlySource) && mode === 'fit';
    const isAny = (side) => mode === 'fit' && side === anySide;

    function shown(side) {
        const other = given[OTHER_SIDE[side]];
        if (isAny(side)) return isLinked && other ? LINKED_LENGTH[side](onlySource, other) : '';
        const isLinkedBox = isLinked && !anySide && given[side] && other;
        return isLinkedBox ? outputSize(onlySource, given, mode, true)[side] : typed[side];
    }

    const isWrong = (side) => !parseDimension(shown(side)) && !(isAny(side) && shown(side) === '');
    const isInvalid = isWrong('width') || isWrong('height');
    useEffect(() => {
        onInvalidChange(isInvalid);
        return () => onInvalidChange(false);
    }, [isInvalid, onInvalidChange]);

    // The side's number waits behind "Any". Text that is no size is dropped.
    function makeAny(side) {
        setAnySide(side);
        if (!given[side]) setTyped((texts) => ({ ...texts, [side]: custom[side] }));
    }

    function type(side, text) {
        setTyped((texts) => ({ ...texts, [side]: text }));
        if (isLinked) makeAny(OTHER_SIDE[side]);
        else if (side === anySide) setAnySide(null);
    }

    function apply() {
        const [width, height] = [given.width ?? custom.width, given.height ?? custom.height];
        if (!isInvalid) onApply({ presetId: null, width, height, cropsToFill, anySide });
    }

    const field = (side, label) => (
        <View className="flex-1">
            <TextField
                label={label}
                testID={`${side}-input`}
                value={String(shown(side))}
                placeholder={isAny(side) && !isLinked ? 'Any' : undefined}
                error={isWrong(side) && messageFor({ kind: 'invalidDimension' })}
                suffix="px"
                inputMode="numeric"
                selectTextOnFocus
                onChangeText={(text) => type(side, text)}
                onSubmitEditing={apply}
            />
            {mode === 'fit' && !isLinked && (
                <Button
                    role="checkbox"
                    aria-checked={isAny(side)}
                    label={`Any ${side}`}
                    icon={isAny(side) ? 'check-box' : 'check-box-outline-blank'}
                    look="link"
                    testID={`${side}-any`}
                    className="-ml-2 self-start"
                    onPress={() => (isAny(side) ? setAnySide(null) : makeAny(side))}
                />
            )}
        </View>
    );

    const effect = isAny(anySide)
        ? `Each image's ${anySide} follows from its own ratio`
        : FIT_DESCRIPTIONS[mode];
    return (
        <>
            {keepAspect && (
                <Segments
                    label="How images take the size"
                    choices={MODES}
                    value={cropsToFill}
                    onChange={setCropsToFill}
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
                {isLinked ? "Linked to the image's ratio" : effect}
            </AppText>
            <Button label="Use this size" testID="size-apply" disabled={isInvalid} onPress={apply} />
        </>
    );
}
