import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo stubs this module's JavaScript; the simulator replaces only what is below it.
jest.unmock('expo-file-system/legacy');
