import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { startApp } from './src/api/startup';
import { storageFailures } from './src/api/storedValue';
import AppToast from './src/components/AppToast';
import TabBar from './src/components/TabBar';
import { TapPatch } from './src/components/Tappable';
import Delete from './src/screens/Delete';
import History from './src/screens/History';
import PresetPicker from './src/screens/PresetPicker';
import Preview from './src/screens/Preview';
import Progress from './src/screens/Progress';
import Rename from './src/screens/Rename';
import Resize from './src/screens/Resize';
import Results from './src/screens/Results';
import SaveLocation from './src/screens/SaveLocation';
import Settings from './src/screens/Settings';
import Share from './src/screens/Share';
import UrlImport from './src/screens/UrlImport';
import { showError } from './src/state/toast';
import { MAX_PAGE_WIDTH } from './src/styles/tokens';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Contained, so that toasts stay above them on iOS.
const OVERLAY = { presentation: 'containedTransparentModal', animation: 'fade' };
const ROOT_STYLE = { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, marginHorizontal: 'auto' };

function Tabs() {
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="Resize" component={Resize} />
            <Tab.Screen name="History" component={History} />
            <Tab.Screen name="Settings" component={Settings} />
        </Tab.Navigator>
    );
}

function Screens() {
    return (
        <NavigationContainer documentTitle={{ enabled: false }} onReady={SplashScreen.hide}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="Results" component={Results} />
                <Stack.Screen name="Preview" component={Preview} />
                <Stack.Group screenOptions={OVERLAY}>
                    <Stack.Screen name="PresetPicker" component={PresetPicker} />
                    <Stack.Screen name="SaveLocation" component={SaveLocation} />
                    <Stack.Screen name="UrlImport" component={UrlImport} />
                    <Stack.Screen name="Progress" component={Progress} />
                    <Stack.Screen name="Rename" component={Rename} />
                    <Stack.Screen name="Delete" component={Delete} />
                    <Stack.Screen name="Share" component={Share} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}

export default function App() {
    const [areFontsLoaded, fontError] = useFonts({
        DMSans_400Regular,
        DMSans_700Bold,
        ...MaterialIcons.font,
    });
    const [isStarted, setIsStarted] = useState(false);

    useEffect(() => {
        startApp().then(() => setIsStarted(true));
        return storageFailures.subscribe(() => showError({ kind: 'storageFailed' }));
    }, []);

    if (!isStarted || !(areFontsLoaded || fontError)) return null;
    return (
        <>
            <GestureHandlerRootView style={ROOT_STYLE}>
                <ActionSheetProvider>
                    <SafeAreaProvider>
                        <StatusBar style="light" />
                        <Screens />
                        <AppToast />
                    </SafeAreaProvider>
                </ActionSheetProvider>
            </GestureHandlerRootView>
            <TapPatch />
        </>
    );
}
