const isIos = process.env.EXPO_OS === "ios";
const keychainItems = new Map();

export const nativeCarrelSystem = {
	pickerDirectoryUri: isIos ? "file:///mock/tmp/app-Inbox/" : undefined,
	getDeviceLocale: jest.fn(() => "en-GB"),
	flushFileAsync: jest.fn(),
};

export const nativeDocumentPicker = { getDocumentAsync: jest.fn() };

export const nativeLocalAuthentication = {
	supportedAuthenticationTypesAsync: jest.fn(),
	authenticateAsync: jest.fn(),
};

export const nativeCarrelKeyboard = {
	addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
	setShortcutsAsync: jest.fn(),
};

export const nativeNetwork = {
	addListener: jest.fn(),
	getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
};

export const nativePrint = { printToFileAsync: jest.fn() };

export const nativeScreenCapture = {
	preventScreenCapture: jest.fn(),
	enableAppSwitcherProtection: isIos ? jest.fn() : undefined,
};

export const nativeSecureStore = {
	WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: isIos ? 3 : undefined,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: isIos ? 6 : undefined,
	canUseBiometricAuthentication: jest.fn(() => false),
	getValueWithKeyAsync: jest.fn(
		async (key, options) => keychainItems.get(`${options.keychainService}/${key}`) ?? null,
	),
	setValueWithKeyAsync: jest.fn(async (value, key, options) =>
		keychainItems.set(`${options.keychainService}/${key}`, value),
	),
	deleteValueWithKeyAsync: jest.fn(async (key, options) =>
		keychainItems.delete(`${options.keychainService}/${key}`),
	),
};

export const nativeSharing = { shareAsync: jest.fn() };

export const nativeWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

export const nativeWebBrowser = {
	openBrowserAsync: jest.fn(async () => ({ type: isIos ? "cancel" : "opened" })),
	dismissBrowser: isIos ? jest.fn(async () => ({ type: "dismiss" })) : undefined,
};
