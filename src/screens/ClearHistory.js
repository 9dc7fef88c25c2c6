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
            <AppText className="text-center">Every entry is removed from History.</AppText>
            {!isWhole && <AppText className="text-center">{"What couldn't be read is cleared too."}</AppText>}
        </PlanDialog>
    );
}
