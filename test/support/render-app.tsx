import { configure, fireEventAsync } from "@testing-library/react-native";
import { renderRouter, screen, waitFor } from "expo-router/testing-library";
import { ServicesContext } from "@/contexts/services-context";
import { VaultSession } from "@/src/session/vault-session";
import { createTestServices, PASSPHRASE } from "./test-device";

configure({ asyncUtilTimeout: 20_000 });

/** Launches the app's real routes on `device`. */
export function renderApp(device, initialUrl = "/") {
	const services = createTestServices(device);
	renderRouter("./app", {
		initialUrl,
		wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
	});
	// `renderRouter` installs fake timers, with which queries would not wait for real cryptography.
	jest.useRealTimers();
	// Storage finishes outside any `act` scope, so React must schedule updates as it does in the app.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	return services;
}

/** Locks a vault from `createTestVault` or `createTestProject`, launches the app and unlocks it. */
export async function renderUnlockedApp({ device, session }, initialUrl = "/") {
	await session.lockVault();
	const services = renderApp(device, initialUrl);
	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Unlock");
	// `toBeNull` would print the whole fiber tree for each failed poll, which takes a second.
	await waitFor(() => expect(screen.queryByText("Welcome back")).not.toBeOnTheScreen());
	return services;
}

/** Like `renderUnlockedApp`, and returns the app's vault, through which a test can write as sync does. */
export async function renderAppWithVault(app, initialUrl) {
	const unlock = jest.spyOn(VaultSession.prototype, "unlockWithPassphrase");
	try {
		await renderUnlockedApp(app, initialUrl);
		return await unlock.mock.results[0].value;
	} finally {
		unlock.mockRestore();
	}
}

export async function pressButton(name) {
	await fireEventAsync.press(await screen.findByRole("button", { name }));
}

export async function fillField(label, text) {
	await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
