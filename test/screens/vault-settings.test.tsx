import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { getStatus } from "../support/test-session";
import { createTestVault, launchApp } from "../support/test-vault";

async function renderSettings() {
	const app = await createTestVault();
	await renderUnlockedApp(app, "/settings");
	return app.device;
}

test("Auto-lock accepts a time that is not a preset", async () => {
	const device = await renderSettings();
	await pressButton(/^Auto-lock/);
	await pressButton("One minute less");
	await pressButton("Save");
	await screen.findByRole("button", { name: /4 minutes/ });

	device.clock.advanceTime(240_000);

	expect(await screen.findByText("Locked after 4 minutes away")).toBeOnTheScreen();
});

test("a denied biometric permission links to the system settings", async () => {
	const device = await renderSettings();
	device.conditions.setActive("permissionDenied", true);

	await fireEventAsync.press(await screen.findByRole("switch", { name: "Unlock with Face ID" }));
	await pressButton(/Open settings/);

	expect(device.systemUi.openSettings).toHaveBeenCalled();
});

test("Change passphrase stores the new passphrase", async () => {
	const device = await renderSettings();
	await pressButton("Change passphrase");
	await fillField("Current passphrase", PASSPHRASE);
	await fillField("New passphrase", "lantern orchid gravel");
	await fillField("Type it again", "lantern orchid gravel");

	await pressButton("Save new passphrase");
	await screen.findByText("Passphrase changed");

	const { session } = await launchApp(device);
	await session.unlockWithPassphrase("lantern orchid gravel");
	expect(getStatus(session)).toBe("unlocked");
});

test("the vault can be erased on a full disk", async () => {
	const device = await renderSettings();
	device.conditions.setActive("diskFull", true);

	await pressButton("Erase and start over");
	await fillField("Confirmation", "erase everything");
	await pressButton("Erase");

	expect(await screen.findByText("Create your vault")).toBeOnTheScreen();
});
