const { getDefaultConfig } = require('@react-native/metro-config');
const { buildReaderPage } = require('./scripts/readerPage.mjs');

buildReaderPage();

module.exports = getDefaultConfig(__dirname);
