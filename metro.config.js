const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('escape-string-regexp');
const {withNativeWind} = require('nativewind/metro');

// An import from one of these directories fails the phone bundle.
const BLOCKED_DIRECTORIES = ['build', 'dev', 'e2e', 'server', 'test'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: BLOCKED_DIRECTORIES.map(
      name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
