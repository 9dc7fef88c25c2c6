import { Linking } from 'react-native';

export { getStringAsync as readClipboard } from 'expo-clipboard';

export const openSystemSettings = () => Linking.openSettings();
