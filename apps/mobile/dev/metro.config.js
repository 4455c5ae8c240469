const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This directory is the project root, so Metro must be told about the code outside it.
config.watchFolders = [
  '../src',
  '../assets',
  '../node_modules',
  '../../../packages',
  '../../../node_modules',
]
  .map((directory) => path.resolve(__dirname, directory))
  .filter(require('node:fs').existsSync);

module.exports = config;
