import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { observeIsAppActive } from "@/src/device/app-state";
import { observeIsOnline } from "@/src/device/connectivity";
import { nativeNetwork } from "./native/system-modules";

test.each([
	["background", "active", true],
	["active", "inactive", false],
	["active", "background", false],
] as const)(
	"a change from %s to %s sets isAppActive to %s",
	(initialState, state, expectedValue) => {
		AppState.currentState = initialState;
		const isAppActive = observeIsAppActive();

		jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

		expect(isAppActive.getValue()).toBe(expectedValue);
	},
);

test("isOnline becomes false when the app starts without a network", async () => {
	nativeNetwork.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });

	const isOnline = observeIsOnline();

	await waitFor(() => expect(isOnline.getValue()).toBe(false));
});

test.each([
	[{ isConnected: false, isInternetReachable: false }, false],
	[{ isConnected: true, isInternetReachable: false }, true],
	[{ isConnected: false, type: "UNKNOWN" }, true],
])("the network event %j sets isOnline to %s", (state, expectedValue) => {
	const isOnline = observeIsOnline();

	nativeNetwork.addListener.mock.lastCall[1](state);

	expect(isOnline.getValue()).toBe(expectedValue);
});
