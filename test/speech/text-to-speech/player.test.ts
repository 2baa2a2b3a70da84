import { setImmediate } from "node:timers/promises";
import { startRecording } from "@/src/actions/capture-recording";
import { createTextToSpeechPlayer, cyclePlayerSpeed } from "@/src/actions/text-to-speech";
import { AppError } from "@/src/services/app-error";
import { openTestDocument } from "../../editor/scripted-page";
import { waitUntil } from "../../support/wait-until";

/** Opens a player whose utterances end only when the test settles them. */
async function openTestPlayer() {
	const app = await openTestDocument("It was late. Nobody came.\nThe end.");
	const utterances = [];
	app.services.textToSpeech.speakUtterance = (utterance, signal) =>
		new Promise((resolve, reject) => utterances.push({ ...utterance, signal, resolve, reject }));
	const player = await createTextToSpeechPlayer(app.vault, app.controller);
	const listener = { onSpeech: jest.fn(), onEnd: jest.fn() };
	player.openPlayer(listener);
	await setImmediate();
	return { ...app, player, listener, utterances };
}

async function finishUtterance(utterance) {
	utterance.resolve();
	await setImmediate();
}

function getHighlightedText(page) {
	const { range } = page.findLastMessage("runCommand").command;
	return range && page.state.doc.textBetween(range.from, range.to);
}

test("the sentences are spoken in order", async () => {
	const { utterances } = await openTestPlayer();

	await finishUtterance(utterances[0]);

	expect(utterances.map(({ text }) => text)).toEqual(["It was late.", "Nobody came."]);
});

test("each sentence is highlighted while it is spoken", async () => {
	const { utterances, page } = await openTestPlayer();

	await finishUtterance(utterances[0]);

	expect(getHighlightedText(page)).toBe("Nobody came.");
});

test("the player closes after the last sentence", async () => {
	const { utterances, page, listener } = await openTestPlayer();

	for (const index of [0, 1, 2]) await finishUtterance(utterances[index]);

	expect(listener.onEnd).toHaveBeenCalledTimes(1);
	expect(getHighlightedText(page)).toBeNull();
});

test("each pause resumes at the word that was being spoken", async () => {
	const { player, utterances } = await openTestPlayer();

	for (const wordOffset of [3, 4]) {
		utterances.at(-1).onWord(wordOffset);
		player.pausePlayback();
		player.resumePlayback();
	}

	expect(utterances.map(({ text }) => text)).toEqual(["It was late.", "was late.", "late."]);
});

test("an utterance that ends as it is skipped does not skip another", async () => {
	const { player, utterances } = await openTestPlayer();

	player.skipToNextSentence();
	await finishUtterance(utterances[0]);

	expect(utterances.at(-1).text).toBe("Nobody came.");
});

test("skipping while paused moves the highlight without an utterance", async () => {
	const { player, utterances, page } = await openTestPlayer();
	player.pausePlayback();

	player.skipToNextSentence();
	player.skipToNextSentence();
	player.skipToPreviousSentence();

	expect(getHighlightedText(page)).toBe("Nobody came.");
	expect(utterances).toHaveLength(1);
});

test("skipping back from the first sentence repeats it", async () => {
	const { player, utterances } = await openTestPlayer();
	utterances[0].onWord(3);

	player.skipToPreviousSentence();

	expect(utterances[1].text).toBe("It was late.");
});

test("a new speed applies from the current word", async () => {
	const { vault, player, utterances } = await openTestPlayer();
	utterances[0].onWord(3);

	await cyclePlayerSpeed(vault, player);

	expect(utterances[1]).toMatchObject({ text: "was late.", speed: 1.25 });
});

test("the next player keeps the speed", async () => {
	const { vault, controller, player } = await openTestPlayer();
	await cyclePlayerSpeed(vault, player);

	const nextPlayer = await createTextToSpeechPlayer(vault, controller);

	expect(nextPlayer.state.getValue().speed).toBe(1.25);
});

test.each([
	["focusing the page", ({ page }) => page.dispatchTransaction(page.state.tr)],
	["a change by the app", ({ controller }) => controller.applyChange((edit) => edit.delete(1, 4))],
])("%s ends playback", async (_description, interruptPlayback) => {
	const app = await openTestPlayer();

	await interruptPlayback(app);
	await setImmediate();

	expect(app.utterances[0].signal.aborted).toBe(true);
	expect(app.listener.onEnd).toHaveBeenCalledTimes(1);
});

test("leaving the app stops the utterance", async () => {
	const { device, utterances } = await openTestPlayer();

	device.isAppActive.setValue(false);
	expect(utterances[0].signal.aborted).toBe(true);
});

test("returning to the app does not resume playback", async () => {
	const { device, player } = await openTestPlayer();

	device.isAppActive.setValue(false);
	device.isAppActive.setValue(true);

	expect(player.state.getValue().isPlaying).toBe(false);
});

test("starting a recording pauses the player", async () => {
	const { vault, projectId, utterances } = await openTestPlayer();

	await startRecording(vault, projectId);

	expect(utterances[0].signal.aborted).toBe(true);
});

test("a paused player cannot resume during a recording", async () => {
	const { vault, projectId, player } = await openTestPlayer();
	player.pausePlayback();
	await startRecording(vault, projectId);
	await waitUntil(() => vault.audioFocus.activeRecording.getValue());

	player.resumePlayback();

	expect(player.state.getValue()).toMatchObject({
		isPlaying: false,
		failure: { code: "recordingInProgress" },
	});
});

test("an engine failure pauses at the same sentence", async () => {
	const { player, utterances, page } = await openTestPlayer();

	utterances[0].reject(new AppError("textToSpeechFailed", "the engine failed"));
	await setImmediate();

	expect(player.state.getValue()).toMatchObject({
		isPlaying: false,
		failure: { code: "textToSpeechFailed" },
	});
	expect(getHighlightedText(page)).toBe("It was late.");
});

test("a device without an offline voice is refused", async () => {
	const { device, vault, controller } = await openTestDocument("It was late.");
	device.conditions.setActive("noVoices", true);

	const creation = createTextToSpeechPlayer(vault, controller);

	await expect(creation).rejects.toMatchObject({ code: "noOfflineVoice" });
});

test("an empty document is refused", async () => {
	const { vault, controller } = await openTestDocument();

	const creation = createTextToSpeechPlayer(vault, controller);

	await expect(creation).rejects.toMatchObject({ code: "noTextToSpeak" });
});
