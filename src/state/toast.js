import Toast from 'react-native-toast-message';

import { toAppError } from '../utilities/errors';
import { messageFor } from '../utilities/messages';
import { describeOutcome, describeTakeOver } from '../utilities/messages/outcomes';

const MIN_MS = 4000;
const MS_PER_CHARACTER = 90;

export const showToast = (text) =>
    Toast.show({
        type: 'notice',
        text1: text,
        visibilityTime: Math.max(MIN_MS, text.length * MS_PER_CHARACTER),
    });

export const showError = (error) => showToast(messageFor(toAppError(error)));

// Says what finding a lost folder changed.
export const reportFound = ({ change }) => change && showToast(describeTakeOver(change));

// Says how a copy or a retry ended, wherever the user is by then.
export const reportOutcome = (work, verb) =>
    work.then((outcome) => describeOutcome(outcome, verb)).then((text) => text && showToast(text), showError);
