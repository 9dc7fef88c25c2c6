import { ADDING_MESSAGES } from './adding';
import { SAVING_MESSAGES } from './saving';

export { FIT_DESCRIPTIONS } from './adding';

// By error kind: the words, or a function of the error that gives them.
const MESSAGES = new Map(Object.entries({ ...ADDING_MESSAGES, ...SAVING_MESSAGES }));

export function messageFor(error) {
    const message = MESSAGES.get(error.kind) ?? 'Something went wrong. Try again';
    return typeof message === 'function' ? message(error) : message;
}
