// Stands in for global.css. While NODE_ENV is "test", nativewind leaves React Native's components unregistered.
const { readFileSync } = require('node:fs');
const { deserialize } = require('node:v8');

const { Platform } = require('react-native');
require('react-native-css-interop/dist/runtime/components');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

injectData(deserialize(readFileSync(`.cache/styles-${Platform.OS}`)));
