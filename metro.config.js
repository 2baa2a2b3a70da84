const { getDefaultConfig } = require("expo/metro-config");

/** The Node modules that websocket-driver requires and that have no npm package of the same name. */
const POLYFILLS = new Map([
	["crypto", "react-native-quick-crypto"],
	["stream", "readable-stream"],
]);

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, moduleName, platform) => {
	const polyfill =
		context.originModulePath.includes("websocket-driver") && POLYFILLS.get(moduleName);
	return context.resolveRequest(context, polyfill || moduleName, platform);
};

module.exports = config;
