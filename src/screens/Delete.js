import { useState } from 'react';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import { settings } from '../api/settings';
import FileName from '../components/FileName';
import PlanDialog from '../components/PlanDialog';
import usePlan from '../state/usePlan';
import { countOf } from '../utilities/display';

export default function Delete({ route }) {
    const { ids } = route.params;
    const alsoFiles = settings.get().deleteFileWithEntry;
    const [onlyName] = useState(() => ids.length === 1 && history.find(ids[0])?.fileName);
    const { run, ...dialog } = usePlan(() => outputs.planDelete(ids, { alsoFiles }), outputs.delete);

    async function removeEntries() {
        const failedIds = dialog.failures.map(({ id }) => id);
        return outputs.delete(await outputs.planDelete(failedIds, { alsoFiles: false }));
    }

    return (
        <PlanDialog
            title={`Delete ${countOf(ids.length, 'image')}?`}
            confirmLabel="Delete"
            onRemoveEntries={() => run(removeEntries)}
            {...dialog}
        >
            {onlyName && <FileName isWhole strong name={onlyName} className="text-center" />}
        </PlanDialog>
    );
}
