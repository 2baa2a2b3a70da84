import { fireEventAsync } from "@testing-library/react-native";
import { router } from "expo-router";
import { screen, waitFor } from "expo-router/testing-library";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestProject, createTestVault } from "../support/test-vault";

async function startPlayback() {
	const project = await createTestProject({ text: "It was late." });
	const services = await renderUnlockedApp(project, `/documents/${project.documentId}`);
	const speakUtterance = jest
		.spyOn(services.textToSpeech, "speakUtterance")
		.mockReturnValue(new Promise(() => undefined));
	await pressButton("Read aloud");
	await waitFor(() => expect(speakUtterance).toHaveBeenCalled());
	const [utterance, signal] = speakUtterance.mock.lastCall;
	return { clock: project.device.clock, utterance, signal };
}

test.each([
	["locking", (clock) => clock.advanceTime(5 * 60_000)],
	["opening another screen", () => router.push("/settings/voice")],
	["opening a sheet", () => pressButton("More")],
])("%s stops the voice", async (_description, interruptPlayback) => {
	const { clock, signal } = await startPlayback();

	await interruptPlayback(clock);

	await waitFor(() => expect(signal.aborted).toBe(true));
});

test("listening postpones the auto-lock", async () => {
	const { clock, utterance } = await startPlayback();

	clock.advanceTime(4 * 60_000);
	utterance.onWord(3);
	clock.advanceTime(4 * 60_000);
	await pressButton("Pause");

	expect(await screen.findByRole("button", { name: "Resume" })).toBeVisible();
});

test("the Personal Voice heads the list once it is allowed", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings/voice");

	await pressButton(/Use your Personal Voice/);

	await waitFor(() => expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("My voice"));
});

test("pressing a voice selects it", async () => {
	await renderUnlockedApp(await createTestVault(), "/settings/voice");

	await fireEventAsync.press(await screen.findByRole("radio", { name: "Moira" }));

	expect(await screen.findByRole("radio", { name: "Moira", checked: true })).toBeVisible();
});
