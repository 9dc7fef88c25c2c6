import * as ImagePicker from 'expo-image-picker';

const toFiles = (result) =>
    (result?.assets ?? []).map(({ uri, fileName }) => ({ content: uri, name: fileName }));

export const isGalleryAllowed = async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).granted;

// Prompts only the first time: the system picker works whatever the answer.
export async function askForGalleryOnce() {
    const { status, granted } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === 'undetermined'
        ? (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted
        : granted;
}

// `limit` must be at least 1, since 0 means no limit. These options copy the original bytes.
export const pickFromGallery = async (limit) =>
    toFiles(
        await ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['images'],
            quality: 1,
            preferredAssetRepresentationMode: 'current',
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: limit,
        }),
    );

// Android may close the app behind the picker, and hands over that selection on the next start.
export const takeInterruptedPick = async () => toFiles(await ImagePicker.getPendingResultAsync());
