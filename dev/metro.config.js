const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// src/, server/dev/buildings.json and node_modules are outside this project directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
