import { getStringAsync, getUrlAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

// On iOS a link can be copied as a URL alone, with no text.
export const readClipboard = async () =>
    (await getStringAsync()) || (Platform.OS === 'ios' && (await getUrlAsync())) || '';

export const openSystemSettings = () => Linking.openSettings();
