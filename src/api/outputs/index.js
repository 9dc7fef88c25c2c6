import { openDestination } from '../destination';
import { previewOfEntry } from '../previews';
import { saveOutput } from '../saving';

export const outputs = {
    async openSaver() {
        const destination = await openDestination();
        return { save: (content, details) => saveOutput(content, details, destination) };
    },
    tidy: async () => {},
    preview: previewOfEntry,
};
