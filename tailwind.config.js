const { colors, fonts } = require('./src/styles/tokens');

module.exports = {
    content: ['./App.js', './src/{components,screens}/**/*.js'],
    presets: [require('nativewind/preset')],
    // The app is light only; the default would follow the browser's dark mode.
    darkMode: 'class',
    theme: { extend: { colors, fontFamily: { body: [fonts.body], strong: [fonts.strong] } } },
};
