import 'react-native-gesture-handler/jestSetup';

// No gesture can be simulated, and these take a third of all compiling. The browser suites run the real ones.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({
    ...require('../../node_modules/react-native-zoom-toolkit/lib/module/utils/fitContainer'),
    ResumableZoom: ({ children }) => children,
}));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo stubs this module's JavaScript; the simulator replaces only what is below it.
jest.unmock('expo-file-system/legacy');

// The preset's clock is a mock, which would keep a record of every reading.
performance.now = () => Date.now();
