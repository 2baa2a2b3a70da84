import { screen } from "expo-router/testing-library";
import { AppError } from "@/src/services/app-error";
import { writeContent } from "@/src/stores/changes";
import { finishTestRecording, startTestRecording } from "../actions/recording-fixture";
import {
	fillField,
	pressButton,
	renderAppWithVault,
	renderUnlockedApp,
} from "../support/render-app";
import { createTestProject } from "../support/test-vault";

test("a denied microphone is explained, with a link to the system settings", async () => {
	const app = await createTestProject();
	app.device.conditions.setActive("permissionDenied", true);
	await renderUnlockedApp(app, "/research");

	await pressButton("Record");
	await pressButton("Open settings");

	expect(app.device.systemUi.openSettings).toHaveBeenCalled();
});

test("a tap starts a hands-free recording, which can be paused", async () => {
	await renderUnlockedApp(await createTestProject(), "/research");

	await pressButton("Record");
	await pressButton("Pause");

	expect(await screen.findByText("The microphone is off.")).toBeOnTheScreen();
});

test("a recording whose transcription failed opens with its player", async () => {
	const app = await startTestRecording(1_000);
	app.transcribeSegment.mockRejectedValue(new AppError("speechUnavailable", "no recognizer"));
	await finishTestRecording(app);
	await renderUnlockedApp(app, "/research");

	await pressButton(/^Recording, /);

	expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("an open transcript shows a correction from another device", async () => {
	const app = await startTestRecording(1_000);
	await finishTestRecording(app);
	const { sourceId } = app.recording;
	const vault = await renderAppWithVault(app, `/sources/${sourceId}`);
	await pressButton(/^Search this/);
	await fillField("Find", "turbine hall");
	const { segments } = await vault.store.loadContent("sources", sourceId);

	await vault.store.commitChanges([
		writeContent("sources", sourceId, {
			segments: [{ ...segments[0], text: "The turbine hall." }],
		}),
	]);

	expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
});
