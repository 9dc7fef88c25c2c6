import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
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

import { startup } from './src/api/startup';
import { storageFailures } from './src/api/storage';
import AppToast from './src/components/AppToast';
import FailurePage from './src/components/FailurePage';
import RenderGuard from './src/components/RenderGuard';
import TabBar from './src/components/TabBar';
import { TapPatch } from './src/components/Tappable';
import ClearHistory from './src/screens/ClearHistory';
import Crop from './src/screens/Crop';
import DefaultLocation from './src/screens/DefaultLocation';
import Delete from './src/screens/Delete';
import History from './src/screens/History';
import PickerQuestion from './src/screens/PickerQuestion';
import PresetPicker from './src/screens/PresetPicker';
import Preview from './src/screens/Preview';
import Progress from './src/screens/Progress';
import Rename from './src/screens/Rename';
import Resize from './src/screens/Resize';
import Results from './src/screens/Results';
import SaveCopy from './src/screens/SaveCopy';
import SaveElsewhere from './src/screens/SaveElsewhere';
import SaveLocation from './src/screens/SaveLocation';
import Settings from './src/screens/Settings';
import Share from './src/screens/Share';
import UrlImport from './src/screens/UrlImport';
import { showError } from './src/state/toast';
import useObservable from './src/state/useObservable';
import { MAX_PAGE_WIDTH } from './src/styles/tokens';
import { AppError } from './src/utilities/errors';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// From iOS 26 a swipe anywhere goes back, which would end Results by accident and fight Preview's pan.
const PAGE = { headerShown: false, fullScreenGestureEnabled: false };
// Contained, so that toasts stay above them on iOS.
const OVERLAY = { presentation: 'containedTransparentModal', animation: 'fade' };
const ROOT_STYLE = { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, marginHorizontal: 'auto' };

const OVERLAYS = {
    PresetPicker,
    Crop,
    UrlImport,
    Progress,
    SaveLocation,
    DefaultLocation,
    SaveCopy,
    SaveElsewhere,
    Rename,
    Delete,
    ClearHistory,
    Share,
};

// The pages to reopen when Android recreates the Activity. A dialog's unconfirmed state goes with it.
let openPages;
function rememberPages(state) {
    const routes = state?.routes.filter(({ name }) => !(name in OVERLAYS));
    openPages = routes && { routes };
}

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
        <NavigationContainer
            documentTitle={{ enabled: false }}
            initialState={openPages}
            onStateChange={rememberPages}
            onReady={SplashScreen.hide}
        >
            <Stack.Navigator screenOptions={PAGE}>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="Results" component={Results} />
                <Stack.Screen name="Preview" component={Preview} />
                <Stack.Group screenOptions={OVERLAY}>
                    {Object.entries(OVERLAYS).map(([name, component]) => (
                        <Stack.Screen key={name} name={name} component={component} />
                    ))}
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
    const { isReady, error } = useObservable(startup);
    // Stays up while the start is tried again, since the splash screen is gone by then.
    const [failure, setFailure] = useState(null);
    if (error && error !== failure) setFailure(error);

    useEffect(() => {
        startup.start();
        return storageFailures.subscribe(() => showError(new AppError('storageFailed')));
    }, []);

    if (!(isReady || failure) || !(areFontsLoaded || fontError)) return null;
    return (
        <>
            <GestureHandlerRootView style={ROOT_STYLE}>
                <SafeAreaProvider>
                    <StatusBar style="light" />
                    {isReady ? (
                        <RenderGuard onRetry={() => rememberPages(null)}>
                            <PickerQuestion>
                                <Screens />
                            </PickerQuestion>
                        </RenderGuard>
                    ) : (
                        <FailurePage error={failure} isBusy={!error} onRetry={startup.start} />
                    )}
                    <AppToast />
                </SafeAreaProvider>
            </GestureHandlerRootView>
            <TapPatch />
        </>
    );
}
