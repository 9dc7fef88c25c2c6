const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers listed after it.
const LAYERS = [['screens'], ['components', 'state'], ['api'], ['device'], ['utilities']];

const upwardImports = LAYERS.flatMap((folders, depth) =>
    folders.flatMap((folder) =>
        LAYERS.slice(0, depth)
            .flat()
            .map((above) => ({ target: `./src/${folder}`, from: `./src/${above}` })),
    ),
);

module.exports = defineConfig([
    { ignores: ['dist/', '.tmp/', '.expo/', 'android/', 'ios/'] },
    expo,
    {
        settings: {
            'import/resolver': { node: { extensions: ['.js', '.android.js', '.ios.js', '.web.js'] } },
        },
        rules: {
            'import/named': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...upwardImports,
                        {
                            target: './src/components',
                            from: ['./src/state', './src/api'],
                            message: 'Components get their data as props.',
                        },
                        { target: './src/state', from: './src/components' },
                        { target: './src/screens', from: './src/screens', message: 'Navigate instead.' },
                    ],
                },
            ],
        },
    },
    {
        files: ['src/utilities/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
        },
    },
    {
        files: ['App.js', 'src/**'],
        ignores: ['**/*.web.js', 'src/device/browser/**'],
        rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'] },
    },
    {
        files: ['*.config.js', 'scripts/**', 'tests/**', 'bench/**'],
        languageOptions: { globals: { ...globals.node, ...globals.jest, PLATFORM: 'readonly' } },
        // Jest maps this module to each platform's device.
        rules: { 'import/no-unresolved': ['error', { ignore: ['/support/device$'] }] },
    },
]);
