import { screen } from "expo-router/testing-library";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject, createTestVault } from "../support/test-vault";

async function eraseAndSetUpAgain() {
	await fillField("Confirmation", "erase everything");
	await pressButton("Erase");
	await pressButton("Create your vault");
	await fillField("Passphrase", PASSPHRASE);
	await fillField("Type it again", PASSPHRASE);
	await pressButton("Create vault");
}

test("Erase is disabled without the confirmation", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings");

	await pressButton("Erase and start over");

	expect(await screen.findByRole("button", { name: "Erase" })).toBeDisabled();
});

test("erasing from Settings starts again at Projects", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings");

	await pressButton("Erase and start over");
	await eraseAndSetUpAgain();

	await screen.findByRole("heading", { name: "Projects" });
	expect(screen).toHavePathname("/");
});

test("erasing from the lock screen over a document starts again at Projects", async () => {
	const app = await createTestProject();
	await renderUnlockedApp(app, `/documents/${app.documentId}`);
	app.device.clock.advanceTime(6 * 60_000);

	await pressButton("Forgot your passphrase?");
	await eraseAndSetUpAgain();

	await screen.findByRole("heading", { name: "Projects" });
	expect(screen).toHavePathname("/");
});
