import { act, screen } from "expo-router/testing-library";
import { openTab } from "@/components/navigation/tabs";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestVault } from "../support/test-vault";

async function openForm(buttonNames) {
	await renderUnlockedApp(await createTestVault(), "/settings");
	for (const name of buttonNames) await pressButton(name);
}

test.each([
	["Pairing code", [/^Nearby devices/, "Pair a device"]],
	["Current passphrase", ["Change passphrase"]],
	["Search service address", [/^Search service/]],
	["API key", [/^Cloud keys/, /^OpenAI/]],
])("opening another tab asks before it discards the text in %s", async (label, buttonNames) => {
	await openForm(buttonNames);
	await fillField(label, "typed text");

	await act(async () => openTab("/research"));

	expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("saving the search service returns to Settings without a question", async () => {
	await openForm([/^Search service/]);
	await fillField("Search service address", " https://search.example.org/ ");

	await pressButton("Save");

	expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
