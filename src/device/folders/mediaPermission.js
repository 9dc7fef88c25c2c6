import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

// The status and prompt of a folder that needs the media library. The empty list asks for no READ_MEDIA.
export const mediaPermission = ({ writeOnly }) => ({
    async status() {
        const { granted, canAskAgain } = await getPermissionsAsync(writeOnly, []);
        if (granted) return 'ready';
        return canAskAgain ? 'ask' : 'blocked';
    },
    ask: async () => (await requestPermissionsAsync(writeOnly, [])).granted,
});
