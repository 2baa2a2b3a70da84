import { screen } from "expo-router/testing-library";
import { AppError } from "@/src/services/app-error";
import { finishTestRecording, startTestRecording } from "../actions/recording-fixture";
import { pressButton, renderUnlockedApp } from "../support/render-app";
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
