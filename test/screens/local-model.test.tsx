import { fireEvent, fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { createVaultWithModel, IMPORTED_MODEL_NAME, pauseNextCopy } from "../ai/local/test-model";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestVault } from "../support/test-vault";

test("without a model, the screen gives the file size that suits the device", async () => {
	const app = await createTestVault();
	app.device.conditions.setActive("noModel", true);

	await renderUnlockedApp(app, "/settings/model");

	expect(await screen.findByText("No model yet")).toBeOnTheScreen();
	expect(screen.getByText("Up to 2.4 GB")).toBeOnTheScreen();
});

test("an import continues after leaving the screen", async () => {
	const app = await createTestVault();
	app.device.chooseFile.mockResolvedValue({ name: "model.gguf", bytes: createSampleGguf() });
	const breakpoint = pauseNextCopy({ services: await renderUnlockedApp(app, "/settings") });
	await pressButton(/On-device model/);
	// `pressButton` would await the paused import.
	fireEvent.press(await screen.findByRole("button", { name: "Import a model file" }));
	await screen.findByRole("progressbar", { name: "Import progress" });

	await pressButton("Back");
	await pressButton(/Importing…/);
	breakpoint.resumeExecution();

	expect(await screen.findByRole("radio", { name: IMPORTED_MODEL_NAME })).toBeChecked();
});

test("a refused file raises an alert with the cause", async () => {
	const app = await createTestVault();
	app.device.chooseFile.mockResolvedValue({ name: "brief.pdf", bytes: encodeUtf8("%PDF-1.7") });
	await renderUnlockedApp(app, "/settings/model");

	await pressButton("Import a model file");

	expect(await screen.findByRole("alert")).toHaveTextContent(/This is not a GGUF model file/);
});

test("the system model can be selected while a model is imported", async () => {
	await renderUnlockedApp(await createVaultWithModel(), "/settings/model");

	await fireEventAsync.press(await screen.findByRole("radio", { name: "Sample model" }));

	expect(screen.getByRole("radio", { name: "Sample model" })).toBeChecked();
});

test("confirming removal returns to the no-model state", async () => {
	const app = await createVaultWithModel();
	app.device.conditions.setActive("noModel", true);
	await renderUnlockedApp(app, "/settings/model");

	await pressButton("Remove model");
	await pressButton("Remove");

	expect(await screen.findByText("No model yet")).toBeOnTheScreen();
});
