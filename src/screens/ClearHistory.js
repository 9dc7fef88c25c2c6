import { outputs } from '../api/outputs';
import AppText from '../components/AppText';
import PlanDialog from '../components/PlanDialog';
import useHistory from '../state/useHistory';
import usePlan from '../state/usePlan';

export default function ClearHistory() {
    const { isWhole } = useHistory();
    const dialog = usePlan(outputs.planClear, outputs.clear);
    return (
        <PlanDialog title="Clear history?" confirmLabel="Clear" {...dialog}>
            {!isWhole && (
                <AppText className="text-center">{"The part that couldn't be read is cleared too."}</AppText>
            )}
        </PlanDialog>
    );
}
