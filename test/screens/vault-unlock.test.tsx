import { screen, waitFor } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { fillField, pressButton, renderApp, renderUnlockedApp } from "../support/render-app";
import { createLockedVault, failUnlock } from "../support/test-session";
import { createTestVault } from "../support/test-vault";

afterEach(() => jest.restoreAllMocks());

async function renderAfterFailedPrompt() {
	const { device } = await createLockedVault({ hasBiometricUnlock: true });
	device.conditions.setActive("permissionDenied", true);
	renderApp(device);
	await screen.findByText("That did not work. Use your passphrase instead.");
	device.conditions.setActive("permissionDenied", false);
	return device;
}

test("the lock screen counts down a lockout from before the launch", async () => {
	const { device, session } = await createLockedVault();
	await failUnlock(session, 5);
	renderApp(device);
	expect(await screen.findByRole("button", { name: "Unlock" })).toBeDisabled();

	device.clock.advanceTime(59_000);
	await screen.findByText("Try again in 1 second.");
	device.clock.advanceTime(1_000);

	expect(await screen.findByRole("button", { name: "Unlock", disabled: false })).toBeOnTheScreen();
});

test("returning from the background shows the biometric prompt again", async () => {
	const device = await renderAfterFailedPrompt();

	device.isAppActive.setValue(false);
	device.isAppActive.setValue(true);

	expect(await screen.findByRole("tab", { name: "Projects" })).toBeSelected();
});

test("the biometric button repeats a failed prompt", async () => {
	await renderAfterFailedPrompt();

	await pressButton("Use Face ID");

	expect(await screen.findByRole("tab", { name: "Projects" })).toBeSelected();
});

test("Lock now shows no biometric prompt", async () => {
	const { device } = await createLockedVault({ hasBiometricUnlock: true });
	const services = renderApp(device, "/settings");
	await screen.findByText("Lock now");
	const readBiometricKey = jest.spyOn(services.keychain, "readBiometricKey");
	device.isAppActive.setValue(false);
	device.isAppActive.setValue(true);

	await pressButton("Lock now");
	await screen.findByRole("button", { name: "Use Face ID" });
	await pressButton("Unlock");
	await screen.findByText("Type your passphrase.");

	expect(readBiometricKey).not.toHaveBeenCalled();
});

test("an auto-lock closes the keyboard", async () => {
	const app = await createTestVault();
	await renderUnlockedApp(app);
	jest.mocked(KeyboardController.dismiss).mockClear();

	app.device.clock.advanceTime(300_000);
	await screen.findByText("Locked after 5 minutes away");

	await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
});

test("Android's back button leaves the app from the lock screen", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings");
	jest.replaceProperty(Platform, "OS", "android");
	const addEventListener = jest.spyOn(BackHandler, "addEventListener");
	const exitApp = jest.spyOn(BackHandler, "exitApp");
	await pressButton("Lock now");
	await waitFor(() => expect(addEventListener).toHaveBeenCalled());

	const [, handleBack] = addEventListener.mock.lastCall;

	expect(handleBack(undefined)).toBe(true);
	expect(exitApp).toHaveBeenCalled();
});

test("a vault from a newer version says so and can be erased", async () => {
	const { device, services } = await createLockedVault();
	await services.database.runTransaction([{ sql: "PRAGMA user_version = 99" }]);
	renderApp(device);
	await screen.findByText(/saved by a newer version of Carrel/);

	await pressButton("Erase and start over");
	await fillField("Confirmation", "erase everything");
	await pressButton("Erase");

	expect(await screen.findByText("Create your vault")).toBeOnTheScreen();
});
