import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import { fillField, pressButton } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";

async function launchProductionEntry() {
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
	require("@/index");
	const App = registerComponent.mock.calls.find(([name]) => name === "main")?.[1]();
	if (!App) throw new Error('index.tsx did not register the component "main"');
	await renderAsync(<App />);
}

test(`the production entry creates, locks and unlocks a vault on ${Platform.OS}`, async () => {
	await launchProductionEntry();

	await pressButton("Create your vault");
	await fillField("Passphrase", PASSPHRASE);
	await fillField("Type it again", PASSPHRASE);
	await pressButton("Create vault");
	await pressButton("Lock now");
	await fillField("Passphrase", PASSPHRASE);
	expect(screen.queryByRole("button", { name: "Lock now" })).not.toBeOnTheScreen();
	await pressButton("Unlock");

	expect(await screen.findByRole("button", { name: "Lock now" })).toBeOnTheScreen();
});
