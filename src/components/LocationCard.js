import { LOCATION_NAMES } from '../utilities/locations';
import AppText from './AppText';
import Button from './Button';
import ChoiceCard from './ChoiceCard';
import Icon from './Icon';
import IconButton from './IconButton';

const ICONS = { pictures: 'photo-library', documents: 'description', custom: 'folder' };

const STATUS_TEXT = {
    unset: 'Tap to choose a folder',
    ask: 'Needs access. Tap to allow it',
    blocked: 'Needs access, which is turned off in the system settings',
    confirm: 'Needs access. Tap to confirm the folder',
    lost: 'Folder unavailable. Tap to reconnect',
};

// A custom folder goes by its own name, over its path. Pictures and Documents show theirs beneath.
function namesOf({ location, folderName, isDownload }) {
    if (isDownload)
        return [LOCATION_NAMES[location], "This browser can't open folders, so files are downloaded"];
    const title = (location === 'custom' && folderName?.split(' › ').at(-1)) || LOCATION_NAMES[location];
    return [title, folderName?.toLowerCase() !== title.toLowerCase() && folderName];
}

// `onChangeFolder` and `onForget` are given only where they are on offer.
export default function LocationCard({ row, onChangeFolder, onForget, onOpenSettings, ...props }) {
    const [title, path] = namesOf(row);
    const action =
        (row.status === 'blocked' && { label: 'Open settings', onPress: onOpenSettings }) ||
        (onChangeFolder && {
            label: 'Change folder',
            'aria-label': `Change folder for ${title}`,
            onPress: onChangeFolder,
        });

    return (
        <ChoiceCard
            title={title}
            leading={<Icon name={ICONS[row.location]} size={28} />}
            isSelected={row.isSelected}
            trailing={
                onForget && (
                    <IconButton
                        icon="close"
                        label={`Forget ${path || title}`}
                        color="muted"
                        onPress={onForget}
                    />
                )
            }
            footer={action && <Button look="link" className="border-t border-divider" {...action} />}
            {...props}
        >
            {Boolean(path) && (
                <AppText size="small" tone="muted">
                    {path}
                </AppText>
            )}
            {row.goesWithApp && (
                <AppText size="small" tone="muted">
                    Removing this app also removes what is saved here
                </AppText>
            )}
            {STATUS_TEXT[row.status] && (
                <AppText size="small" tone={row.status === 'unset' ? 'muted' : 'berry'}>
                    {STATUS_TEXT[row.status]}
                </AppText>
            )}
        </ChoiceCard>
    );
}
