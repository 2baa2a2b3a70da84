import { screen } from "expo-router/testing-library";
import { SAMPLE_PROVIDER_KEY, SAMPLE_PROVIDER_URLS } from "@/dev/fakes/http-cloud-provider";
import { connectProvider, loadModelList, selectProviderModel } from "@/src/actions/providers";
import { updateSettings } from "@/src/actions/settings";
import { addProtectedEntity } from "../network/gateway-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { loadBranch, PASSAGE, startTestBranch } from "../support/test-branch";
import { createTestProject } from "../support/test-vault";

test("a refused key shows the provider's message", async () => {
	await renderUnlockedApp(await createTestProject(), "/settings/cloud/openai");

	await fillField("API key", "mistyped-key");
	await pressButton("Test and save");

	expect(await screen.findByText(/did not accept the key \(401\)\. It said/)).toBeOnTheScreen();
});

describe("Ollama with a saved key", () => {
	const address = SAMPLE_PROVIDER_URLS.ollama;

	async function openProvider() {
		const app = await createTestProject();
		await connectProvider(app.vault, "ollama", { address, key: SAMPLE_PROVIDER_KEY });
		const { provider } = await loadModelList(app.vault, "ollama");
		await selectProviderModel(app.vault, provider, "sample-small");
		await renderUnlockedApp(app, "/settings/cloud");
		await pressButton(/^Ollama/);
	}

	test("says that the key does not follow a new address", async () => {
		await openProvider();

		await fillField("Server address", `${address}/new`);

		expect(await screen.findByText(/never sent to a new address/)).toBeOnTheScreen();
	});

	test("shows the address as it was stored", async () => {
		await openProvider();

		await fillField("Server address", `${address}/api/generate`);
		await pressButton("Test and save");

		expect(await screen.findByDisplayValue(address)).toBeOnTheScreen();
	});

	test("closes after its removal, even with unsaved input", async () => {
		await openProvider();
		await fillField("API key", "half-typed");

		for (const label of ["Remove Ollama", "Remove"]) await pressButton(label);

		expect(await screen.findByText("A server that you run")).toBeOnTheScreen();
	});
});

test("a protected name typed into the review can become a placeholder", async () => {
	const app = await createTestProject({ text: PASSAGE });
	const { vault } = app;
	await addProtectedEntity(app, "Harlow Mills");
	await connectProvider(vault, "openai", { address: "", key: SAMPLE_PROVIDER_KEY });
	await selectProviderModel(vault, (await loadModelList(vault, "openai")).provider, "sample-small");
	await updateSettings(vault, { allowCloud: true });
	await renderUnlockedApp(app, `/branches/${await startTestBranch(app, { modelRoute: "cloud" })}`);

	await fillField("Words to send", "Defend Harlow Mills.");
	await pressButton("Use placeholders");

	expect(await screen.findByDisplayValue("Defend [Party 1].")).toBeOnTheScreen();
});

test.each([
	[false, 2],
	[true, 1],
])(
	"with privileged %s, a branch without a model offers %i settings",
	async (privileged, expectedCount) => {
		const app = await createTestProject({ text: PASSAGE, privileged });
		app.device.conditions.setActive("noModel", true);
		const { branch } = await loadBranch(app.vault, await startTestBranch(app));

		await renderUnlockedApp(app, `/branches/${branch.id}`);

		await screen.findByRole("button", { name: privileged ? "Model settings" : "Cloud settings" });
		expect(screen.getAllByRole("button", { name: / settings$/ })).toHaveLength(expectedCount);
	},
);

test("Settings shows a saved key that is not in use", async () => {
	const app = await createTestProject();
	await connectProvider(app.vault, "openai", { address: "", key: SAMPLE_PROVIDER_KEY });

	await renderUnlockedApp(app, "/settings");

	expect(await screen.findByText("Not in use")).toBeOnTheScreen();
});
