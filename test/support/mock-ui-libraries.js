require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

// The router's testing library installs Reanimated's mock, which lacks what the bottom sheet calls.
jest.mock("react-native-reanimated/mock", () => {
	const { useState } = require("react");
	const reanimated = jest.requireActual("react-native-reanimated/mock");
	const makeMutable = reanimated.useSharedValue;
	return {
		...reanimated,
		makeMutable,
		useSharedValue: (initialValue) => useState(() => makeMutable(initialValue))[0],
		useReducedMotion: () => false,
	};
});
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// The test renderer has no native views, and the sheet warns when its scroll view lacks a tag.
jest.mock("@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle", () => ({
	findNodeHandle: () => 1,
}));
