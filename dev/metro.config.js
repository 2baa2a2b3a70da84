const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { addSyncStorage } = require("./server/sync-storage");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// By default, Metro uses only one of two cores.
config.maxWorkers = availableParallelism();
config.server.enhanceMiddleware = addSyncStorage;

module.exports = config;
