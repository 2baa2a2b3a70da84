const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { addSyncStorage } = require("./server/sync-storage");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = addSyncStorage;

module.exports = config;
