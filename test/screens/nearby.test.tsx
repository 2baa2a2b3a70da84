import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { CODE_LIFETIME_MS } from "@/src/nearby/pairing-offer";
import { createDevices, createPairedDevices } from "../nearby/nearby-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestVault } from "../support/test-vault";

const PAIRING_URL = "/settings/nearby-pairing";

test("a search that finds nothing says so", async () => {
	await renderUnlockedApp(await createTestVault(), PAIRING_URL);

	expect(await screen.findByText("No devices found")).toBeOnTheScreen();
});

test("a denied permission leads to the system settings", async () => {
	const app = await createTestVault();
	app.device.conditions.setActive("permissionDenied", true);
	await renderUnlockedApp(app, PAIRING_URL);

	await pressButton("Open settings");

	expect(app.device.systemUi.openSettings).toHaveBeenCalled();
});

test("a wrong code for the discovered device is explained", async () => {
	const { client, offer } = await createDevices();
	offer.openOffer();
	await renderUnlockedApp(client, PAIRING_URL);
	await screen.findByDisplayValue("192.168.1.40");

	await fillField("Pairing code", "0000 0000 0000 0000");
	await pressButton("Pair");

	expect(await screen.findByText(/not the code on the other device/)).toBeOnTheScreen();
});

test("the host says when its code has expired", async () => {
	const app = await createTestVault();
	await renderUnlockedApp(app, "/settings/nearby");
	await fireEventAsync.press(await screen.findByRole("switch", { disabled: false }));
	await pressButton(/Show a pairing code/);

	app.device.clock.advanceTime(CODE_LIFETIME_MS);

	expect(await screen.findByText("This code has expired")).toBeOnTheScreen();
});

test("unpairing the last device returns to the setup card", async () => {
	await renderUnlockedApp((await createPairedDevices()).client, "/settings/nearby");

	await pressButton("Options for Desk");
	await pressButton("Unpair");
	await screen.findByText("Unpair “Desk”?");
	await pressButton("Unpair");

	expect(await screen.findByText("Use a stronger device")).toBeOnTheScreen();
});
