import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createTestDevice, PASSPHRASE } from "../support/test-device";

async function fillSetupForm(passphrase, confirmation, conditionName = undefined) {
	const device = createTestDevice();
	if (conditionName) device.conditions.setActive(conditionName, true);
	renderApp(device);
	await pressButton("Create your vault");
	await fillField("Passphrase", passphrase);
	await fillField("Type it again", confirmation);
}

test.each([
	["Use at least 12 characters.", "short", "short"],
	["The two entries do not match.", PASSPHRASE, "another passphrase"],
])("setup refuses invalid entries: %s", async (expectedMessage, passphrase, confirmation) => {
	await fillSetupForm(passphrase, confirmation);

	await pressButton("Create vault");

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("setup shows the passphrase's strength", async () => {
	await fillSetupForm("passwordpassword", "");

	expect(await screen.findByText("Weak")).toBeOnTheScreen();
});

test("setup offers no opt-in on a device without biometrics", async () => {
	await fillSetupForm(PASSPHRASE, PASSPHRASE, "noBiometrics");

	expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
});

test("a failed biometric opt-in still creates the vault and says so", async () => {
	await fillSetupForm(PASSPHRASE, PASSPHRASE, "permissionDenied");
	await fireEventAsync.press(await screen.findByRole("switch", { name: "Unlock with Face ID" }));

	await pressButton("Create vault");

	expect(await screen.findByText(/quick unlock is off/)).toBeOnTheScreen();
	expect(await screen.findByRole("tab", { name: "Projects" })).toBeSelected();
});
