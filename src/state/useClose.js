import { useNavigation } from '@react-navigation/native';

// Closes this dialog or sheet. Once it is gone, a late call must not close the screen under it.
export default function useClose() {
    const navigation = useNavigation();
    return () => navigation.isFocused() && navigation.goBack();
}
