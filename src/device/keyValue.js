import AsyncStorage from '@react-native-async-storage/async-storage';

// The library drops the code by which the platform's errors are told from the app's faults.
const withCode = (error) => Promise.reject(Object.assign(new Error(error.message), { code: 'ERR_DATABASE' }));

export default {
    getItem: (key) => AsyncStorage.getItem(key).catch(withCode),
    setItem: (key, text) => AsyncStorage.setItem(key, text).catch(withCode),
};
