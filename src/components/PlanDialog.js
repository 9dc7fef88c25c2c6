import { countOf } from '../utilities/display';
import { describePlan } from '../utilities/messages/outcomes';
import AppText from './AppText';
import FailureList from './FailureList';
import StripedDialog from './StripedDialog';

// Asks before deleting or clearing, with the props from `usePlan`. Afterwards it lists what failed,
// and `onRemoveEntries`, if given, offers to leave those files and remove their entries.
export default function PlanDialog({
    title,
    confirmLabel,
    plan,
    failures,
    isBusy,
    onConfirm,
    onRemoveEntries,
    onClose,
    children,
}) {
    if (failures.length > 0) {
        return (
            <StripedDialog
                title={`${countOf(failures.length, 'file')} not deleted`}
                onClose={onClose}
                cancel={{ label: 'Close', disabled: isBusy }}
                confirm={onRemoveEntries && { label: 'Remove', isBusy, onPress: onRemoveEntries }}
            >
                <FailureList failures={failures} />
                {onRemoveEntries && (
                    <AppText className="text-center">
                        {failures.length === 1
                            ? 'Remove it from History anyway? The file stays.'
                            : 'Remove them from History anyway? The files stay.'}
                    </AppText>
                )}
            </StripedDialog>
        );
    }

    const { effects, losses } = plan ? describePlan(plan) : { effects: ['Checking the files…'], losses: [] };
    return (
        <StripedDialog
            title={title}
            onClose={onClose}
            cancel={{ disabled: isBusy }}
            confirm={{
                label: confirmLabel,
                ...(plan ? { isBusy, onPress: onConfirm } : { disabled: true, testID: 'dialog-waiting' }),
            }}
        >
            {children}
            {/* First, so that large text cannot push them out of view. */}
            {losses.map((loss) => (
                <AppText key={loss} strong tone="berry" className="text-center">
                    {loss}
                </AppText>
            ))}
            {effects.map((effect) => (
                <AppText key={effect} className="text-center">
                    {effect}
                </AppText>
            ))}
        </StripedDialog>
    );
}
