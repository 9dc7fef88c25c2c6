import { useEffect, useEffectEvent, useState } from 'react';

import { showError } from './toast';
import useClose from './useClose';
import useDialogWork from './useDialogWork';

// PlanDialog's props. The plan is made once, when the dialog opens, so what it shows is what runs.
// `runPlan` resolves to its failures.
export default function usePlan(makePlan, runPlan) {
    const close = useClose();
    const [plan, setPlan] = useState(null);
    const [failures, setFailures] = useState([]);

    function fail(error) {
        showError(error);
        close();
    }

    const start = useEffectEvent(() => makePlan().then(setPlan, fail));
    useEffect(() => void start(), []);

    const [run, isBusy] = useDialogWork(async (work) => {
        const failed = await work();
        if (failed.length > 0) setFailures(failed);
        return failed.length === 0;
    }, fail);

    return { plan, failures, isBusy, run, onConfirm: () => run(() => runPlan(plan)), onClose: close };
}
