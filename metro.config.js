const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// inlineRem keeps h-12 at 48 points on phones, where a rem is otherwise 14.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
