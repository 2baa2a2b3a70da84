import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { addTestProject, createTestProject, createTestVault } from "../support/test-vault";

test("unlocking returns to the tab that was selected", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings");
	await pressButton("Lock now");

	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Unlock");

	expect(await screen.findByRole("tab", { name: "Settings" })).toBeSelected();
});

test("the project switcher changes the active project", async () => {
	const app = await createTestProject({ name: "Case A" });
	await addTestProject(app.vault, { name: "Case B" });
	await renderUnlockedApp(app, "/research");

	await pressButton("Switch project: Case B");
	await fireEventAsync.press(await screen.findByRole("radio", { name: "Case A" }));

	expect(await screen.findByRole("button", { name: "Switch project: Case A" })).toBeOnTheScreen();
});

test("an unknown link shows the not-found screen", async () => {
	await renderUnlockedApp(await createTestVault(), "/unknown");

	expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
