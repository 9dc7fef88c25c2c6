import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo stubs this module's JavaScript; the simulator replaces only what is below it.
jest.unmock('expo-file-system/legacy');

// React then records no stack for each element, which is a third of the cost of rendering.
Object.defineProperty(
    require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
    'recentlyCreatedOwnerStacks',
    { get: () => Infinity, set() {} },
);
// The preset's clock is a mock, which would keep a record of every reading.
performance.now = () => Date.now();
