import { ActivityIndicator, View } from 'react-native';

import { colors } from '../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import ErrorText from './ErrorText';
import LocationCard from './LocationCard';
import Sheet from './Sheet';

// Pictures, Documents and the recent custom folders, with the props from `useLocationList`.
// `note` says what a choice will change, and `busyNote` replaces the list while it is applied.
export default function LocationSheet({
    title,
    note,
    busyNote,
    onChangeFolder,
    rows,
    problem,
    isApplying,
    onChoose,
    onPick,
    onForget,
    onOpenSettings,
    onClose,
}) {
    if (isApplying && busyNote) {
        return (
            <Sheet title={title} onClose={onClose}>
                <View aria-live="polite" className="items-center gap-3 py-10">
                    <ActivityIndicator size="large" color={colors.raspberry} />
                    <AppText className="text-center">{busyNote}</AppText>
                </View>
            </Sheet>
        );
    }

    const latest = rows.find((row) => row.location === 'custom');
    return (
        <Sheet title={title} onClose={onClose}>
            <AppText size="small" tone="muted" className="text-center">
                {note}
            </AppText>
            <ErrorText>{problem}</ErrorText>
            {rows.map((row) => {
                const isCustom = row.location === 'custom';
                const isPicked = row.canPick && row.folderUri !== null;
                return (
                    <LocationCard
                        key={row.key}
                        row={row}
                        testID={isCustom && row !== latest ? 'location-recent' : `location-${row.location}`}
                        onPress={() => onChoose(row)}
                        onChangeFolder={
                            isPicked && !isCustom && onChangeFolder && (() => onChangeFolder(row))
                        }
                        onForget={isPicked && isCustom && !row.isDefault && (() => onForget(row.folderUri))}
                        onOpenSettings={onOpenSettings}
                    />
                );
            })}
            {latest.canPick && (
                <Button
                    label={latest.folderUri ? 'Choose another folder' : 'Choose a folder'}
                    icon="create-new-folder"
                    look="tinted"
                    testID="location-pick"
                    onPress={() => onPick({ location: 'custom' })}
                />
            )}
        </Sheet>
    );
}
