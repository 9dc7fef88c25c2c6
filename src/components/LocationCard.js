import { LOCATION_NAMES } from '../utilities/locations';
import AppText from './AppText';
import Button from './Button';
import ChoiceCard from './ChoiceCard';
import Icon from './Icon';

const ICONS = { pictures: 'photo-library', documents: 'description', custom: 'folder' };

const STATUS_TEXT = {
    ready: 'Ready',
    unset: 'Tap to choose a folder',
    ask: 'Needs access. Tap to allow it',
    blocked: 'Needs access, which is turned off in the system settings',
    confirm: 'Needs access. Tap to confirm the folder',
    lost: 'Folder unavailable. Tap to reconnect',
};

// `folder` is undefined until its status is known.
export default function LocationCard({
    location,
    folder,
    isSelected,
    onChoose,
    onPickAnother,
    onOpenSettings,
}) {
    const { status, canPick, folderName } = folder ?? {};
    const name = LOCATION_NAMES[location];
    const action =
        (status === 'blocked' && { label: 'Open settings', onPress: onOpenSettings }) ||
        (canPick &&
            status !== 'unset' && {
                label: 'Change folder',
                'aria-label': `Change folder for ${name}`,
                onPress: onPickAnother,
            });
    const realFolder =
        folder?.location === 'downloads'
            ? "This browser can't open folders, so files are downloaded"
            : folderName;

    return (
        <ChoiceCard
            title={name}
            leading={<Icon name={ICONS[location]} size={28} />}
            isSelected={isSelected}
            testID={`location-${location}`}
            onPress={onChoose}
            footer={action && <Button look="link" className="border-t border-divider" {...action} />}
        >
            {realFolder && <AppText size="small">{realFolder}</AppText>}
            <AppText size="small" tone={{ ready: 'success', unset: 'muted' }[status] ?? 'berry'}>
                {STATUS_TEXT[status] ?? ' '}
            </AppText>
        </ChoiceCard>
    );
}
